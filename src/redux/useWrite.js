import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { reads } from './reads';
import { syncSheetOpened } from './syncSheet';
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
        const outcome = await account.queue.send(write, arg, options).catch((error) => {
          // What the screen shows may be out of date.
          account.checkForChanges();
          throw error;
        });
        // The editor of a whole document asks by itself.
        if (outcome.conflict && !write.document) dispatch(syncSheetOpened());
        return outcome;
      }
      const { data } = await account.client.request(write.request(arg)).catch((error) => {
        const isCutOff = ['unreachable', 'notOurServer'].includes(error.code);
        throw isCutOff ? Object.assign(error, { code: 'needsConnection' }) : error;
      });
      // There is no preview of such a write, so screens must have the new lists before going on.
      await account.feed.ask().catch(() => {});
      await Promise.all(dispatch(reads.util.getRunningQueriesThunk()));
      return { data };
    },
    [account, dispatch, write],
  );
};

export default useWrite;
