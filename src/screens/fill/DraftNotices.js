import Notice from '../../components/Notice';
import { reasonText } from '../../components/sync/reasonText';
import { t } from '../../i18n';
import CorrectionNotice from './mine/CorrectionNotice';

/** Why this draft is open again, if there is a reason. */
const DraftNotices = ({ draft }) => (
  <>
    {draft.corrects && <CorrectionNotice draft={draft} />}
    {draft.refusal && (
      <Notice
        tone='warning'
        text={t('fill.refusedBecause', { reason: reasonText(draft.refusal) })}
      />
    )}
  </>
);

export default DraftNotices;
