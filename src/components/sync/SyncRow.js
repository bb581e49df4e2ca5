import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { formatDateTime, formatTime } from '../../i18n/format';
import useAccount from '../../redux/useAccount';
import { canReopen } from '../../services/drafts';
import { isConflict } from '../../services/queue/items';
import { colors, space } from '../../themes';
import Badge from '../Badge';
import Button from '../Button';
import { confirm } from '../confirm';
import Inline from '../Inline';
import Stack from '../Stack';
import Text from '../Text';
import { toastError } from '../toast';
import ConflictChoice from './ConflictChoice';
import { reasonText } from './reasonText';

const BADGES = {
  sending: { tone: 'info', icon: 'cloud-upload' },
  waiting: { tone: 'quiet', icon: 'schedule' },
  held: { tone: 'warning', icon: 'pause' },
  failed: { tone: 'error' },
  refused: { tone: 'error' },
};

/** One unsent item: its state, why, when it is next tried, and what the user can do about it. */
const SyncRow = ({ entry: { item, state, reason }, nextTryAt, onLeave }) => {
  const { queue, drafts, refreshReads } = useAccount();
  const navigation = useNavigation();
  const title = t(...item.title);
  const isStuck = state === 'failed' || state === 'refused';

  // What made the server refuse may have changed, and the lists with it.
  const retry = () => {
    refreshReads();
    return queue.retry(item.id);
  };

  const reopen = async () => {
    const { id: draftId, projectId, formId } = await drafts.reopen(item.id);
    refreshReads();
    onLeave();
    navigation.navigate('Fill', { projectId, formId, draftId });
  };

  const discard = async () => {
    const message = t('sync.discardLoses', { title });
    if (await confirm({ title: t('sync.discardQuestion'), message, action: t('common.discard') })) {
      await queue.discard(item.id);
    }
  };

  const fixes = [
    canReopen(item) && [t(reason.photo ? 'sync.retake' : 'sync.correct'), reopen, 'outlined'],
    isStuck && !item.unreadable && [t('common.retry'), retry],
    (isStuck || state === 'held') && [t('common.discard'), discard],
  ].filter(Boolean);

  return (
    <Stack gap='xs' style={styles.row} testID='sync-item'>
      <Text variant='strong'>{title}</Text>
      <Inline wrap>
        <Badge text={t(`sync.item.${state}`)} {...BADGES[state]} />
        {item.queuedAt !== undefined && (
          <Text variant='caption' color='muted'>
            {formatDateTime(item.queuedAt)}
          </Text>
        )}
      </Inline>
      {reason && (
        <Text variant='small'>{isConflict(item) ? t('sync.conflict') : reasonText(reason)}</Text>
      )}
      {reason && !isStuck && nextTryAt ? (
        <Text variant='small' color='muted'>
          {t('sync.nextTry', { time: formatTime(nextTryAt) })}
        </Text>
      ) : null}
      {isConflict(item) ? (
        <ConflictChoice item={item} />
      ) : (
        <Inline wrap>
          {fixes.map(([name, fix, kind = 'plain']) => (
            <Button
              key={name}
              kind={kind}
              compact
              title={name}
              label={t('sync.fixFor', { fix: name, title })}
              onPress={() => fix().catch(toastError)}
            />
          ))}
        </Inline>
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: space.md, borderTopWidth: 1, borderTopColor: colors.divider },
});

export default SyncRow;
