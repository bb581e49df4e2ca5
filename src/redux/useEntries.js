import { useEffect, useState } from 'react';
import useAccount from './useAccount';
import useQueueItems from './useQueueItems';

const changesEntries = ({ arg }) => Boolean(arg?.entryEffects);

/** A register's entries from the device, as a read's `{ data, error, refetch }`. They stay current. */
const useEntries = (register) => {
  const copies = useAccount()?.registers;
  const ownWrites = useQueueItems(changesEntries);
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState({});

  useEffect(() => {
    if (!register || !copies) return undefined;
    let isWanted = true;
    const show = (next) =>
      isWanted &&
      setResult((last) =>
        next.data && last.data === next.data ? last : { id: register.id, ...next },
      );
    const read = () =>
      copies.entriesOf(register).then(
        (data) => show({ data }),
        (error) => show({ error }),
      );
    read();
    const unsubscribe = copies.subscribe(read);
    return () => {
      isWanted = false;
      unsubscribe();
    };
  }, [copies, register, ownWrites, attempt]);

  const { data, error } = result.id === register?.id ? result : {};
  return { data, error, refetch: () => setAttempt(attempt + 1) };
};

export default useEntries;
