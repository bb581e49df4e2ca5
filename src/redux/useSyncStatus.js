import { useSyncExternalStore } from 'react';
import { isOffline } from '../device/network';
import { appFiles } from '../device/serviceWorker';
import { describeSync } from '../services/syncStatus';
import useAccount from './useAccount';
import useOthersUnsent from './useOthersUnsent';
import useSession from './useSession';

/** The queue's status, the download's, and the `state` that sums them up. Needs a signed-in user. */
const useSyncStatus = () => {
  const { queue, drafts, download } = useAccount();
  return describeSync({
    queue: useSyncExternalStore(queue.subscribe, queue.status),
    reopenedIds: useSyncExternalStore(drafts.reopened.subscribe, drafts.reopened.ids),
    download: useSyncExternalStore(download.subscribe, download.status),
    appFiles: useSyncExternalStore(appFiles.subscribe, appFiles.state),
    others: useOthersUnsent(),
    isExpired: useSession().expired,
    isOffline: isOffline(),
  });
};

export default useSyncStatus;
