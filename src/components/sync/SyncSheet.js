import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import * as photoFiles from '../../device/photoFiles';
import { shareFile } from '../../device/share';
import useAttempt from '../../hooks/useAttempt';
import { hasText, t } from '../../i18n';
import { errorText } from '../../i18n/errorText';
import { formatAge } from '../../i18n/format';
import useAccount from '../../redux/useAccount';
import useDrafts from '../../redux/useDrafts';
import useSession from '../../redux/useSession';
import useSyncStatus from '../../redux/useSyncStatus';
import { rescueFiles } from '../../services/rescueFile';
import { space } from '../../themes';
import Button from '../Button';
import ErrorNotice from '../ErrorNotice';
import Notice from '../Notice';
import ProgressBar from '../ProgressBar';
import Sheet from '../Sheet';
import Text from '../Text';
import ReopenedRow from './ReopenedRow';
import { LOOKS, summaryOf } from './summary';
import SyncRow from './SyncRow';
import useStorageWarning from './useStorageWarning';
import useSyncAction from './useSyncAction';

/** Items that need the user come first, so that they are not buried under a long queue. */
const byUrgency = (entries) => [
  ...entries.filter(({ reason }) => reason),
  ...entries.filter(({ reason }) => !reason),
];

const Overview = ({ status }) => {
  const { state, progress, download } = status;
  return (
    <Notice {...LOOKS[state]} text={summaryOf(status)} style={styles.notice}>
      {progress && (
        <ProgressBar
          percent={(100 * progress.done) / (progress.total || 1)}
          label={t('sync.progress')}
        />
      )}
      {state === 'outdated' && <Text variant='small'>{errorText(download.error)}</Text>}
      {hasText(`sync.about.${state}`) && <Text variant='small'>{t(`sync.about.${state}`)}</Text>}
      <Text variant='small' color='muted'>
        {download.syncedAt
          ? t('sync.lastSync', { age: formatAge(download.syncedAt) })
          : t('sync.neverSynced')}
      </Text>
    </Notice>
  );
};

/** Lists each unsent item with its state and fix, and offers a sync or a rescue file. */
const SyncSheet = ({ onClose }) => {
  const account = useAccount();
  const { user } = useSession();
  const status = useSyncStatus();
  const { drafts } = useDrafts();
  const [isRescued, setRescued] = useState(false);
  const rescue = useAttempt(async () => {
    const files = await rescueFiles({ account, user, photoFiles, now: Date.now() });
    for (const file of files) await shareFile(file);
    setRescued(true);
  });

  const { state, entries } = status;
  const warning = useStorageWarning(entries.length + drafts.length);
  const action = useSyncAction(t(entries.length > 0 ? 'sync.retryAll' : 'sync.syncNow'));
  const footer = (
    <>
      <ErrorNotice error={rescue.error} />
      {isRescued && entries.length > 0 && <Notice text={t('sync.handOverFile')} />}
      <Button {...action} busy={state === 'sending' || state === 'downloading'} />
      {entries.length + drafts.length > 0 && (
        <Button
          kind='plain'
          icon='save-alt'
          title={t('sync.saveToFile')}
          busy={rescue.busy}
          onPress={rescue.run}
        />
      )}
    </>
  );

  return (
    <Sheet title={t('sync.title')} onClose={onClose} scroll={false} footer={footer}>
      <FlatList
        data={byUrgency(entries)}
        keyExtractor={({ item }) => item.id}
        renderItem={({ item: entry }) => <SyncRow entry={entry} onLeave={onClose} />}
        ListHeaderComponent={
          <>
            <Overview status={status} />
            {drafts
              .filter(({ refusal }) => refusal)
              .map((draft) => (
                <ReopenedRow key={draft.id} draft={draft} onLeave={onClose} />
              ))}
          </>
        }
        ListFooterComponent={
          warning && <Notice tone='warning' text={t(`sync.${warning}`)} style={styles.notice} />
        }
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg },
  notice: { marginBottom: space.md },
});

export default SyncSheet;
