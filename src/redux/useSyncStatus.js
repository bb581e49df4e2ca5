import { useSyncExternalStore } from 'react';
import { isOffline } from '../device/network';
import useAccount from './useAccount';
import useSession from './useSession';

/** The one word for how things stand, the most pressing first. */
const stateOf = ({ entries, pause, progress, needAttention }, download, expired) => {
  if (expired) return 'signIn';
  if (pause?.reason === 'offline' || (entries.length === 0 && isOffline())) return 'offline';
  if (pause?.reason === 'unreachable') return 'offline';
  if (progress) return 'sending';
  if (needAttention > 0) return 'attention';
  if (entries.length > 0) return 'waiting';
  if (download.isRunning) return 'downloading';
  if (!download.error) return 'synced';
  return download.error.code === 'unreachable' ? 'offline' : 'outdated';
};

/** The queue's status, the download's, and the `state` that sums them up. Needs a signed-in user. */
const useSyncStatus = () => {
  const { queue, download } = useAccount();
  const queued = useSyncExternalStore(queue.subscribe, queue.status);
  const downloaded = useSyncExternalStore(download.subscribe, download.status);
  const { expired } = useSession();
  return { ...queued, download: downloaded, state: stateOf(queued, downloaded, expired) };
};

export default useSyncStatus;
