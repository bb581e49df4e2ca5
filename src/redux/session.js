import { createSlice } from '@reduxjs/toolkit';
import { defaultServerUrl } from '../device/serverAddress';
import { ownerOf } from '../services/outbox';

/**
 * Someone who is signed in on this device.
 * @typedef {object} Person
 * @property {string} owner The name under which the device files their work.
 * @property {string} serverUrl Their server.
 * @property {object} user As the server described them.
 * @property {object | null} tokens With none they can go on working, but must sign in to send.
 * @property {object} [pin] What is stored of their PIN. Only the current person can lack one.
 * @property {number} [wrongPins] Wrong tries since the last right one.
 */

const NOBODY = { people: [], current: null };

export const personOf = ({ people }, owner) => people.find((person) => person.owner === owner);

/** The person who is using the device, if anyone is. */
export const currentOf = (state) => personOf(state, state.current);

/** Takes a person off the device, and notes their session until the server has ended it. */
const signOut = (state, owner) => {
  const { serverUrl, tokens } = personOf(state, owner) ?? {};
  if (tokens) state.toEnd.push({ serverUrl, refreshToken: tokens.refreshToken });
  state.people = state.people.filter((person) => person.owner !== owner);
  if (state.current === owner) state.current = null;
};

const forgetToEnd = (state, ended) => {
  state.toEnd = state.toEnd.filter(({ refreshToken }) => refreshToken !== ended.refreshToken);
};

const change = (person, values) => person && Object.assign(person, values);

/** The people who are signed in, and the owner of the `current` one. */
const session = createSlice({
  name: 'session',
  initialState: { ...NOBODY, toEnd: [], serverUrl: defaultServerUrl, lastEmail: '' },
  reducers: {
    signedIn: (state, { payload: { serverUrl, user, tokens } }) => {
      const owner = ownerOf({ userId: user.id, serverUrl });
      // Signing in from outside is the way past a forgotten PIN, so only a renewal keeps it.
      const pin = state.current === owner ? currentOf(state).pin : undefined;
      // Without a PIN, the last person would have no way back in.
      if (!currentOf(state)?.pin) signOut(state, state.current);
      signOut(state, owner);
      forgetToEnd(state, tokens);
      state.people.push({ owner, serverUrl, user, tokens, pin });
      Object.assign(state, { current: owner, serverUrl, lastEmail: user.email ?? '' });
    },
    tokensChanged: (state, { payload: { owner, tokens } }) => {
      change(personOf(state, owner), { tokens });
    },
    signedOut: (state, { payload: owner }) => signOut(state, owner),
    sessionEnded: (state, { payload }) => forgetToEnd(state, payload),

    pinChosen: (state, { payload: pin }) => {
      change(currentOf(state), { pin });
    },
    locked: (state) => ({ ...state, current: null, lastEmail: '' }),
    wrongPinTyped: (state, { payload: owner }) => {
      const person = personOf(state, owner);
      change(person, { wrongPins: (person?.wrongPins ?? 0) + 1 });
    },
    unlocked: (state, { payload: owner }) => {
      const { serverUrl, user } = change(personOf(state, owner), { wrongPins: 0 }) ?? {};
      if (user) Object.assign(state, { current: owner, serverUrl, lastEmail: user.email ?? '' });
    },

    storageCleared: (state) => ({ ...state, ...NOBODY }),
    changedInOtherTab: (_, { payload }) => payload,
  },
});

export const { signedIn, tokensChanged, signedOut, sessionEnded } = session.actions;
export const { pinChosen, locked, wrongPinTyped, unlocked } = session.actions;
export const { storageCleared, changedInOtherTab } = session.actions;
export default session;
