import { createSlice } from '@reduxjs/toolkit';
import { locked, signedOut } from './session';

/** Whether the sync sheet is open. It outlives the page under it, which syncing may replace. */
const syncSheet = createSlice({
  name: 'syncSheet',
  initialState: false,
  reducers: { syncSheetOpened: () => true, syncSheetClosed: () => false },
  extraReducers: (builder) => builder.addCase(signedOut, () => false).addCase(locked, () => false),
});

export const { syncSheetOpened, syncSheetClosed } = syncSheet.actions;
export default syncSheet;
