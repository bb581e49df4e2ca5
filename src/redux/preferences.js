import { createSlice } from '@reduxjs/toolkit';

const preferences = createSlice({
  name: 'preferences',
  initialState: {
    language: null,
    orgId: null,
    formLanguages: null,
    hiddenColumns: null,
    hiddenSteps: null,
  },
  reducers: {
    preferencesChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { preferencesChanged } = preferences.actions;
export default preferences;
