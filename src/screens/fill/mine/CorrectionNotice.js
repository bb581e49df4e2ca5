import { useContext } from 'react';
import PageContext from '../../../components/PageContext';
import PresentDecision from '../../../components/sync/PresentDecision';
import { t } from '../../../i18n';
import useDraftStore from '../../../redux/useDraftStore';

/** Heads a draft that corrects a rejected record: why it is rejected, or that it no longer is. */
const CorrectionNotice = ({ draft: { id, corrects, projectId, rejectReason: reason } }) => {
  const store = useDraftStore();
  const { onBack } = useContext(PageContext);
  return (
    <PresentDecision
      id={corrects}
      projectId={projectId}
      lastKnown={reason ? t('sync.decision.rejected', { reason }) : t('fill.mine.correction')}
      onDrop={() => store.discard(id).then(() => onBack())}
    />
  );
};

export default CorrectionNotice;
