import { useEffect, useRef, useState } from 'react';
import { isRefusal } from '../../../api/ApiError';
import useAccount from '../../../redux/useAccount';

// Enough to share commits on the server, and few enough to leave room for other requests.
const AT_ONCE = 4;

/**
 * `send(write, args)` makes one write for each of many records, and gives `{ arg, data }` or
 * `{ arg, error }` for each. A refusal of one does not stop the rest, but a lost connection does, as
 * does leaving. `progress` is `{ done, total }` meanwhile.
 */
const useEachRecord = () => {
  const account = useAccount();
  const [progress, setProgress] = useState(null);
  const isOpen = useRef();
  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
    };
  }, []);

  const sendOne = (write, arg) =>
    account.client.request(write.request(arg)).then(
      ({ data }) => ({ arg, data }),
      (error) => (isRefusal(error) ? { arg, error } : Promise.reject(error)),
    );
  const send = async (write, args) => {
    const outcomes = [];
    try {
      while (outcomes.length < args.length && isOpen.current) {
        setProgress({ done: outcomes.length, total: args.length });
        const some = args.slice(outcomes.length, outcomes.length + AT_ONCE);
        outcomes.push(...(await Promise.all(some.map((arg) => sendOne(write, arg)))));
      }
      return outcomes;
    } finally {
      setProgress(null);
      account.checkForChanges();
    }
  };
  return { send, progress };
};

export default useEachRecord;
