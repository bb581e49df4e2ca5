import { createSlice } from '@reduxjs/toolkit';
import { defaultServerUrl } from '../device/serverAddress';

const SIGNED_OUT = { user: null, tokens: null };

/** Who is signed in. A `user` with no `tokens` can go on working, but must sign in to send. */
const session = createSlice({
  name: 'session',
  initialState: { ...SIGNED_OUT, serverUrl: defaultServerUrl, lastEmail: '' },
  reducers: {
    signedIn: (_, { payload }) => ({ ...payload, lastEmail: payload.user.email }),
    tokensChanged: (state, { payload }) => ({ ...state, tokens: payload }),
    signedOut: (state) => ({ ...state, ...SIGNED_OUT }),
    changedInOtherTab: (_, { payload }) => payload,
  },
});

export const { signedIn, tokensChanged, signedOut, changedInOtherTab } = session.actions;
export default session;
