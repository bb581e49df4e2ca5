import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { reads } from './reads';
import useAccount from './useAccount';

/**
 * Gives a function that makes a declared write. It resolves to `{ data }` once the server has it,
 * or to `{ queued: true }` once it is safe on the device and the server is not answering promptly.
 * It throws an ApiError, and keeps nothing, if the server refuses while the user waits. A second
 * argument, `{ patienceMs }`, sets how long a slow server is waited for.
 */
const useWrite = (write) => {
  const account = useAccount();
  const dispatch = useDispatch();
  return useCallback(
    async (arg, options) => {
      if (!write.needsConnection) {
        return account.queue.send(write, arg, options).catch((error) => {
          // A conflict means that what the screen shows is out of date.
          if (error.status === 409) account.refreshReads(write.refreshes ?? []);
          throw error;
        });
      }
      const { data } = await account.client.request(write.request(arg)).catch((error) => {
        const isCutOff = ['unreachable', 'notOurServer'].includes(error.code);
        throw isCutOff ? Object.assign(error, { code: 'needsConnection' }) : error;
      });
      // There is no preview of such a write, so screens must have the new lists before going on.
      if (write.refreshes?.length) {
        account.refreshReads(write.refreshes);
        // RTK Query holds a refresh back until no read at all is under way.
        const running = () => dispatch(reads.util.getRunningQueriesThunk());
        while (running().length > 0) await Promise.all(running());
      }
      return { data };
    },
    [account, dispatch, write],
  );
};

export default useWrite;
