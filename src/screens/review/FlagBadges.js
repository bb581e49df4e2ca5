import { meetsAccuracy } from '../../../domain/answers/accuracy';
import Badge from '../../components/Badge';
import { t } from '../../i18n';

/** What is doubtful about the device's clock and location. */
export const deviceFlagsOf = (record) =>
  [
    record.clockFlagged && 'clock',
    record.mocked && 'mocked',
    record.lat !== null && !meetsAccuracy(record) && 'lowAccuracy',
  ].filter(Boolean);

/** The names of all that a reviewer should know before trusting a submission. */
export const flagsOf = (record) => [
  ...new Set(record.flags?.map(({ code }) => t(`quality.codes.${code}`))),
  ...deviceFlagsOf(record).map((flag) => t(`review.flags.${flag}`)),
];

const FlagBadges = ({ record }) =>
  flagsOf(record).map((name) => <Badge key={name} tone='warning' text={name} />);

export default FlagBadges;
