import { useMemo, useState, useSyncExternalStore } from 'react';

/** Deep enough for a text's spans. */
const DEPTH = 3;
/** A longer list, such as of choices, counts as changed when it is another list. */
const MAX_COMPARED = 500;

const isObject = (value) => typeof value === 'object' && value !== null;

const isAlike = (earlier, next, depth) => {
  if (Object.is(earlier, next)) return true;
  if (depth === 0 || !isObject(earlier) || !isObject(next) || next.length > MAX_COMPARED) {
    return false;
  }
  const keys = Object.keys(next);
  return (
    keys.length === Object.keys(earlier).length &&
    keys.every((key) => key in earlier && isAlike(earlier[key], next[key], depth - 1))
  );
};

/** Makes stores that keep their last result for as long as each new one holds the same. */
const createWatcher = () => {
  let latest;
  return (filling, read) => {
    let result = latest;
    const update = () => {
      const next = read();
      if (!isAlike(result, next, DEPTH)) result = next;
      latest = result;
      return result;
    };
    update();
    return { subscribe: (listener) => filling.watch(update, listener), current: () => result };
  };
};

/**
 * What `read(interview, first, second)` returns, kept up to date. The component draws again only when an
 * answer that `read` depends on changes its result. No argument may be new each time.
 */
const useWatched = (read, interview, first, second) => {
  const [watch] = useState(createWatcher);
  const { subscribe, current } = useMemo(
    () => watch(interview.filling, () => read(interview, first, second)),
    [watch, read, interview, first, second],
  );
  return useSyncExternalStore(subscribe, current);
};

export default useWatched;
