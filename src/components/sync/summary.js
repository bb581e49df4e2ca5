import { t } from '../../i18n';

/** The icon and theme tone of each sync state. */
export const LOOKS = {
  signIn: { icon: 'lock', tone: 'error' },
  offline: { icon: 'cloud-off', tone: 'warning' },
  sending: { icon: 'cloud-upload', tone: 'info' },
  attention: { icon: 'sync-problem', tone: 'error' },
  waiting: { icon: 'schedule', tone: 'warning' },
  downloading: { icon: 'cloud-download', tone: 'info' },
  outdated: { icon: 'cloud-off', tone: 'warning' },
  checking: { icon: 'cloud-queue', tone: 'info' },
  othersWaiting: { icon: 'cloud-queue', tone: 'warning' },
  onlineOnly: { icon: 'cloud-queue', tone: 'warning' },
  synced: { icon: 'cloud-done', tone: 'good' },
};

/** The sync status in a few words. */
export const summaryOf = ({ state, entries, progress, needAttention, othersWaiting }) => {
  if (state === 'sending') {
    const { done, total } = progress;
    return t('sync.state.sending', { number: Math.min(done + 1, total), total });
  }
  const count = { attention: needAttention, othersWaiting }[state] ?? entries.length;
  return count > 0 ? t(`sync.state.${state}`, { count }) : t(`sync.idle.${state}`);
};
