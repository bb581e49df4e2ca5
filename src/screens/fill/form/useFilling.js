import { useMemo, useState, useSyncExternalStore } from 'react';
import { createSignal } from '../../../services/signal';
import { fillReducer, startFilling } from './fillState';
import { viewOfFilling } from './viewOfFilling';

const createStore = (start) => {
  const changed = createSignal();
  let state = startFilling(start);
  return {
    subscribe: changed.subscribe,
    state: () => state,
    dispatch: (step) => {
      const before = state;
      state = fillReducer(state, step);
      if (state !== before) changed.emit();
    },
  };
};

const withView = (store, viewOf) => {
  let state;
  let view;
  const current = () => {
    if (state !== store.state()) {
      state = store.state();
      view = viewOf(state);
    }
    return view;
  };
  return { subscribe: store.subscribe, dispatch: store.dispatch, current };
};

/**
 * A form being filled: `dispatch(step)` changes it, and `current()` gives its view. It lives outside
 * React's state, so that an answer draws only the parts that follow it with `usePartOf`.
 */
export const useFilling = (form, start) => {
  const [store] = useState(() => createStore(start));
  return useMemo(() => withView(store, viewOfFilling(form, start)), [store, form, start]);
};

/** What `pick` takes from the view, or all of it. `pick` must not make a new object. */
export const usePartOf = (filling, pick = (view) => view) =>
  useSyncExternalStore(filling.subscribe, () => pick(filling.current()));
