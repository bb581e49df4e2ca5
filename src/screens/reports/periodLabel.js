import { t } from '../../i18n';
import { formatDate } from '../../i18n/format';

/** A period as people say it: "Mar 2025", "Q1 2025" or "2025". */
export const periodLabel = (periodStart, frequency) => {
  const year = periodStart.slice(0, 4);
  if (frequency === 'annual') return year;
  if (frequency === 'monthly') return formatDate(periodStart, { month: 'short', year: 'numeric' });
  return t('reports.quarter', { number: Math.ceil(periodStart.slice(5, 7) / 3), year });
};
