import { summarise } from '../../../domain/indicators/progress';
import { MAX_AWAITING_COUNTED } from '../../../domain/indicators/report';
import { t } from '../../i18n';
import { formatNumber } from '../../i18n/format';
import { formatValue } from './formatValue';

const counted = (key, count, params) => t(key, { ...params, count, number: formatNumber(count) });

/** Says what some period values come to, and who or what gave them. */
export const originOf = ({ source }, entries) => {
  const value = formatValue(Number(summarise(entries).total));
  if (source === 'form') {
    const submissions = entries.reduce((sum, entry) => sum + entry.submissions, 0);
    return counted('reports.fromSubmissions', submissions, { value });
  }
  const name = entries.length === 1 && entries[0].enteredByName;
  return name
    ? t('reports.enteredBy', { value, name })
    : counted('reports.enteredByHand', entries.length, { value });
};

/** Where an actual came from, as in "20, from 2 approved submissions; 3 awaiting review". */
export const provenanceOf = (indicator, { behind }) => {
  const { awaitingReview, uncounted } = indicator;
  if (uncounted) return t('reports.uncounted');
  const awaiting = awaitingReview < MAX_AWAITING_COUNTED ? 'awaiting' : 'manyAwaiting';
  return [
    behind.length > 0 && originOf(indicator, behind),
    awaitingReview > 0 && counted(`reports.${awaiting}`, awaitingReview),
  ]
    .filter(Boolean)
    .join(t('reports.separator'));
};
