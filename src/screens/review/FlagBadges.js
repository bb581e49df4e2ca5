import { meetsAccuracy } from '../../../domain/answers/accuracy';
import Badge from '../../components/Badge';
import { t } from '../../i18n';

/** What a reviewer should know before trusting a submission. */
export const flagsOf = (record) =>
  [
    record.clockFlagged && 'clock',
    record.mocked && 'mocked',
    record.lat !== null && !meetsAccuracy(record) && 'lowAccuracy',
  ].filter(Boolean);

const FlagBadges = ({ record }) =>
  flagsOf(record).map((flag) => (
    <Badge key={flag} tone='warning' text={t(`review.flags.${flag}`)} />
  ));

export default FlagBadges;
