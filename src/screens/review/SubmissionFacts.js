import { languageTitle } from '../../components/answers/wording';
import Card from '../../components/Card';
import Inline from '../../components/Inline';
import Notice from '../../components/Notice';
import SubmissionBadge from '../../components/SubmissionBadge';
import Text from '../../components/Text';
import UnsentMark from '../../components/UnsentMark';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import { formatDateTime, formatFacts } from '../../i18n/format';
import { deviceFlagsOf } from './FlagBadges';
import FlagNotices from './FlagNotices';

const howItWasFilled = ({ openSeconds, language }) => {
  const count = Math.round(openSeconds / 60);
  return formatFacts(
    Number.isFinite(openSeconds) &&
      t(openSeconds < 60 ? 'fill.openFor.zero' : 'fill.openFor', { count }),
    language && t('fill.askedIn', { language: languageTitle(language) }),
  );
};

/** Who made a submission and when, what was decided, and what is doubtful about it. */
const SubmissionFacts = ({ record }) => {
  const { timeZone } = useProject().project;
  const { status, unsent, capturedAt, syncedAt, reviewedAt } = record;
  const line = (key, instant, name) =>
    instant && (
      <Text variant='small'>{t(key, { name, time: formatDateTime(instant, timeZone) })}</Text>
    );
  return (
    <>
      <Inline wrap>
        <SubmissionBadge status={status} />
        {unsent && status !== 'queued' && <UnsentMark />}
        <Text variant='small' color='muted'>
          {t('review.version', { version: record.formVersion })}
        </Text>
      </Inline>
      <Card>
        {record.submittedByName && <Text variant='strong'>{record.submittedByName}</Text>}
        {line('review.captured', capturedAt)}
        {howItWasFilled(record) ? <Text variant='small'>{howItWasFilled(record)}</Text> : null}
        {line('review.received', syncedAt)}
        {record.deliveredBy && line('rescue.deliveredBy', syncedAt, record.deliveredByName)}
        {!unsent && line('review.reviewed', reviewedAt, record.reviewedByName)}
      </Card>
      {record.rejectReason && (
        <Notice
          tone='warning'
          text={t('review.rejectedBecause', { reason: record.rejectReason })}
        />
      )}
      <FlagNotices record={record} />
      {deviceFlagsOf(record).map((flag) => (
        <Notice key={flag} tone='warning' text={t(`review.flagMeanings.${flag}`)} />
      ))}
    </>
  );
};

export default SubmissionFacts;
