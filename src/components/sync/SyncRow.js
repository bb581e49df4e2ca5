import { useNavigation } from '@react-navigation/native';
import { hasText, t } from '../../i18n';
import { formatTime } from '../../i18n/format';
import useAccount from '../../redux/useAccount';
import { canReopen } from '../../services/drafts';
import Text from '../Text';
import ConflictChoice from './ConflictChoice';
import PresentDecision from './PresentDecision';
import { reasonText } from './reasonText';
import UnsentRow, { confirmDiscard } from './UnsentRow';

/** One item of the queue: its state, why, when it is next tried, and what the user can do about it. */
const SyncRow = ({ entry: { item, state, reason, nextTryAt }, onLeave }) => {
  const { queue, drafts } = useAccount();
  const navigation = useNavigation();
  // An item from an earlier release may name a text that has gone.
  const title = hasText(item.title[0]) ? t(...item.title) : t('sync.change');
  const row = { title, state, time: item.queuedAt };

  const reopen = async () => {
    const { id: draftId, projectId, formId } = await drafts.reopen(item.id);
    onLeave();
    navigation.navigate('Fill', { projectId, formId, draftId });
  };
  const retry = () => queue.retry(item.id);
  const discard = async () => (await confirmDiscard(title)) && queue.discard(item.id);

  if (state === 'conflict') {
    return (
      <UnsentRow {...row}>
        <Text variant='small'>{t('sync.conflict')}</Text>
        <ConflictChoice item={item} />
      </UnsentRow>
    );
  }
  if (reason?.code === 'not_rejected') {
    return (
      <UnsentRow {...row}>
        <PresentDecision
          id={item.arg.id}
          projectId={item.arg.projectId}
          lastKnown={reasonText(reason)}
          onCorrect={reopen}
          onDrop={() => queue.discard(item.id)}
        />
      </UnsentRow>
    );
  }

  const fixes = [
    canReopen(item) && [t(reason.photo ? 'sync.retake' : 'sync.correct'), reopen, 'outlined'],
    ['failed', 'refused', 'noAccess'].includes(state) && [t('common.retry'), retry],
    !['waiting', 'sending'].includes(state) && [t('common.discard'), discard],
  ];
  return (
    <UnsentRow {...row} fixes={fixes.filter(Boolean)}>
      {reason && <Text variant='small'>{reasonText(reason)}</Text>}
      {state === 'noAccess' && <Text variant='small'>{t('sync.askManager')}</Text>}
      {nextTryAt ? (
        <Text variant='small' color='muted'>
          {t('sync.nextTry', { time: formatTime(nextTryAt) })}
        </Text>
      ) : null}
    </UnsentRow>
  );
};

export default SyncRow;
