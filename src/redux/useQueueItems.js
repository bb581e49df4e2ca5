import { useMemo, useSyncExternalStore } from 'react';
import { shallowEqual } from 'react-redux';
import useAccount from './useAccount';

const NONE = [];
const never = () => () => {};

/** The queue's items and receipts that a stable `isWanted` picks. Others cause no render. */
const useQueueItems = (isWanted) => {
  const items = useAccount()?.queue.items;
  const read = useMemo(() => {
    const last = { all: NONE, picked: NONE };
    return () => {
      const all = items?.all() ?? NONE;
      if (all !== last.all) {
        const picked = all.filter(isWanted);
        Object.assign(last, { all }, !shallowEqual(picked, last.picked) && { picked });
      }
      return last.picked;
    };
  }, [items, isWanted]);
  return useSyncExternalStore(items?.subscribe ?? never, read);
};

export default useQueueItems;
