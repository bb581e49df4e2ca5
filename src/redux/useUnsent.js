import { useCallback } from 'react';
import { isConflict } from '../services/queue/items';
import useQueueItems from './useQueueItems';

/** Whether a record, such as `form:ID`, has writes waiting, and what stops them. */
const useUnsent = (record) => {
  const items = useQueueItems(
    useCallback((item) => !item.sent && item.record === record, [record]),
  );
  return {
    unsent: items.length > 0,
    conflict: items.find(isConflict),
    refusal: items.find(({ refusal }) => refusal)?.refusal,
  };
};

export default useUnsent;
