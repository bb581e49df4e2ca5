const PATIENCE_MS = 4000;

/** The screens that wait to hear how a write went. After a few seconds they hear "queued". */
export const createWaiters = (clock) => {
  const byId = new Map();

  const wait = (id, { patienceMs = PATIENCE_MS } = {}) =>
    new Promise((resolve, reject) => {
      const cancel = clock.after(patienceMs, () => byId.get(id).resolve({ queued: true }));
      /** Stops "queued" from being said. */
      const hold = () => {
        cancel();
        byId.delete(id);
      };
      const ending = (settle) => (outcome) => {
        hold();
        settle(outcome);
      };
      byId.set(id, { hold, resolve: ending(resolve), reject: ending(reject) });
    });

  return {
    wait,
    get: (id) => byId.get(id),
    release: () => [...byId.values()].forEach(({ resolve }) => resolve({ queued: true })),
  };
};
