import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import { reasonText } from '../../../components/sync/reasonText';
import { toastError } from '../../../components/toast';
import { t } from '../../../i18n';
import useDraftStore from '../../../redux/useDraftStore';
import useQueueItems from '../../../redux/useQueueItems';
import { canReopen } from '../../../services/drafts';

/** Says why a queued submission cannot be sent as it is, if so, and turns it back into a draft. */
const RefusalNotice = ({ submissionId, style }) => {
  const navigation = useNavigation();
  const store = useDraftStore();
  const [item] = useQueueItems(
    useCallback(
      (queued) => queued.record === `submission:${submissionId}` && canReopen(queued),
      [submissionId],
    ),
  );
  if (!item) return null;

  const open = ({ id, projectId, formId }) =>
    navigation.navigate('Fill', { projectId, formId, draftId: id });
  return (
    <Notice
      tone='error'
      text={t('fill.refusedBecause', { reason: reasonText(item.refusal) })}
      style={style}
    >
      <Button
        kind='outlined'
        compact
        icon='edit'
        title={t('fill.mine.correct')}
        onPress={() => store.reopen(item.id).then(open, toastError)}
      />
    </Notice>
  );
};

export default RefusalNotice;
