const sumOf = (counts) => Object.values(counts ?? {}).reduce((sum, count) => sum + count, 0);

/** The one word for how things stand, the most pressing first. */
const stateOf = ({ queue, reopenedIds, others, download, appFiles, isExpired, isOffline }) => {
  const { entries, pause, progress, needAttention, isLoaded } = queue;
  if (isExpired) return 'signIn';
  if (['offline', 'unreachable'].includes(pause?.reason)) return 'offline';
  if (progress) return 'sending';
  if (needAttention > 0 || reopenedIds?.length > 0) return 'attention';
  if (entries.length > 0) return 'waiting';
  if (isOffline) return 'offline';
  if (download.isRunning) return 'downloading';
  if (download.error) return download.error.code === 'unreachable' ? 'offline' : 'outdated';
  if (!isLoaded || !reopenedIds || !others) return 'checking';
  if (!download.isCurrent || appFiles === 'storing') return 'downloading';
  if (sumOf(others) > 0) return 'othersWaiting';
  return appFiles === 'stored' ? 'synced' : 'onlineOnly';
};

/**
 * What the header, the banner and the sync sheet say. Only `synced` shows the tick. It promises that
 * no submitted record of anyone's is left on the device, and that the app's files and all the forms
 * that the server last named are on it.
 */
export const describeSync = (parts) => ({
  ...parts.queue,
  state: stateOf(parts),
  needAttention: parts.queue.needAttention + (parts.reopenedIds?.length ?? 0),
  othersWaiting: sumOf(parts.others),
  download: parts.download,
});
