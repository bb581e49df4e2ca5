import { afterModalCloses } from '../device/modals';

let state = { question: null, hosts: [] };
const listeners = new Set();

const update = (change) => {
  state = { ...state, ...change };
  listeners.forEach((listener) => listener());
};

/** The open question, and the hosts that could show it, innermost last. */
export const confirmations = {
  read: () => state,
  subscribe: (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  addHost: (host) => {
    update({ hosts: [...state.hosts, host] });
    return () => update({ hosts: state.hosts.filter((other) => other !== host) });
  },
};

/**
 * Asks `{ title, message, action, cancel }` and resolves to whether the user chose `action`.
 * It stands in for `Alert.alert`, which does nothing in a browser.
 */
export const confirm = (wording) =>
  new Promise((resolve) => {
    state.question?.answer(false);
    const answer = (agreed) => {
      update({ question: null });
      afterModalCloses(() => resolve(agreed));
    };
    update({ question: { ...wording, answer } });
  });
