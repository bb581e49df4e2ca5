import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import PresentDecision from '../../../components/sync/PresentDecision';
import { reasonText } from '../../../components/sync/reasonText';
import { toastError } from '../../../components/toast';
import { t } from '../../../i18n';
import useAccount from '../../../redux/useAccount';
import useQueueItems from '../../../redux/useQueueItems';

/** Says why a queued submission cannot be sent as it is, if so, and offers the way on. */
const RefusalNotice = ({ submissionId, style }) => {
  const navigation = useNavigation();
  const account = useAccount();
  const [item] = useQueueItems(
    useCallback(
      ({ record, refusal }) => record === `submission:${submissionId}` && Boolean(refusal),
      [submissionId],
    ),
  );
  if (!item) return null;

  const reopen = async () => {
    const { id, projectId, formId } = await account.drafts.reopen(item.id);
    navigation.navigate('Fill', { projectId, formId, draftId: id });
  };
  const reason = reasonText(item.refusal);

  if (item.state === 'noAccess') {
    return <Notice tone='warning' text={t('sync.askManager')} style={style} />;
  }
  if (item.refusal.code === 'not_rejected') {
    return (
      <PresentDecision
        id={submissionId}
        projectId={item.arg.projectId}
        lastKnown={reason}
        onCorrect={reopen}
        onDrop={() => account.queue.discard(item.id)}
        style={style}
      />
    );
  }
  return (
    <Notice tone='error' text={t('fill.refusedBecause', { reason })} style={style}>
      <Button
        kind='outlined'
        compact
        icon='edit'
        title={t('fill.mine.correct')}
        onPress={() => reopen().catch(toastError)}
      />
    </Notice>
  );
};

export default RefusalNotice;
