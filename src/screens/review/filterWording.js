import { isCalendarDate } from '../../../domain/calendar';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/format';

export const statusOptions = (anyStatus = t('review.anyStatus')) => [
  { value: 'submitted', label: t('review.awaiting') },
  { value: 'approved', label: t('common.submissionStatus.approved') },
  { value: 'rejected', label: t('common.submissionStatus.rejected') },
  { value: undefined, label: anyStatus },
];

const worded = (key, date) =>
  date && t(key, { date: isCalendarDate(date) ? formatDate(date) : date });

export const dateWords = ({ from, to }) => ({
  from: worded('review.sinceDate', from),
  to: worded('review.untilDate', to),
});
