import Notice from '../../components/Notice';
import { reasonText } from '../../components/sync/reasonText';
import { t } from '../../i18n';

/** Why this draft is open again, if there is a reason. */
const DraftNotices = ({ draft: { rejectReason, refusal }, wasInterrupted }) => (
  <>
    {rejectReason && (
      <Notice tone='warning' text={t('fill.rejectedBecause', { reason: rejectReason })} />
    )}
    {refusal && (
      <Notice tone='warning' text={t('fill.refusedBecause', { reason: reasonText(refusal) })} />
    )}
    {wasInterrupted && <Notice text={t('fill.photo.interrupted')} />}
  </>
);

export default DraftNotices;
