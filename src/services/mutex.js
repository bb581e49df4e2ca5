/** Gives `lock(name, work)`, which runs work of the same name one at a time, in order. */
export const createLocks = () => {
  const tails = new Map();
  return (name, work) => {
    const result = (tails.get(name) ?? Promise.resolve()).then(work);
    tails.set(
      name,
      result.catch(() => {}),
    );
    return result;
  };
};

/**
 * Makes a function that runs `work` once at a time. Calls made during a run share the next one, so
 * each caller gets a run that began after its call.
 */
export const sharedRuns = (work) => {
  let last = Promise.resolve();
  let waiting = null;
  const start = () => {
    waiting = null;
    return work();
  };
  return () => {
    waiting ??= last.then(start, start);
    last = waiting;
    return waiting;
  };
};
