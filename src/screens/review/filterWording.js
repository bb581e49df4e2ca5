import { isCalendarDate } from '../../../domain/calendar';
import { NOT_REJECTED } from '../../../domain/reviews';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/format';

export const statusOptions = (anyStatus) => [
  { value: 'submitted', label: t('review.awaiting') },
  { value: 'approved', label: t('common.submissionStatus.approved') },
  { value: 'rejected', label: t('common.submissionStatus.rejected') },
  ...(anyStatus ? [] : [{ value: NOT_REJECTED, label: t('map.notRejected') }]),
  { value: undefined, label: anyStatus ?? t('review.anyStatus') },
];

const worded = (key, date) =>
  date && t(key, { date: isCalendarDate(date) ? formatDate(date) : date });

export const dateWords = ({ from, to }) => ({
  from: worded('review.sinceDate', from),
  to: worded('review.untilDate', to),
});
