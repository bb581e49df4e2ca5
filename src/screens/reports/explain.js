// The words with which a figure explains itself.
import { isRatio } from '../../../domain/indicators/definition';
import { submissionsOf } from '../../../domain/indicators/figures';
import { within } from '../../../domain/indicators/periods';
import { MAX_AWAITING_COUNTED } from '../../../domain/indicators/report';
import { LEFT_OUT } from '../../../domain/indicators/tally';
import { t } from '../../i18n';
import { formatNumber } from '../../i18n/format';
import { labels } from './labels';

const counted = (key, count, params) =>
  t(`reports.${key}`, { ...params, count, number: formatNumber(count) });

/** What a figure is, and who or what gave it: "20, from 2 approved submissions". */
export const originOf = (indicator, figure, span) => {
  const value = labels().value(indicator, figure.value);
  if (figure.noRecords) return t('reports.noRecords', { value });
  if (indicator.source === 'form')
    return counted('fromSubmissions', submissionsOf(indicator, figure), { value });
  const { periodStart } = figure;
  const entries = within(
    indicator.values,
    periodStart ? { from: periodStart, to: periodStart } : span,
  );
  const name = entries.length === 1 && entries[0].enteredByName;
  return name
    ? t('reports.enteredBy', { value, name })
    : counted('enteredByHand', entries.length, { value });
};

/** How many are behind a percentage or an average, or behind one of its parts: "17 of 25". */
export const sizeOf = (indicator, { total = 0, count } = {}) => {
  if (!isRatio(indicator) || !count) return '';
  const [top, bottom] = [total, count].map((number) => formatNumber(Number(number)));
  return t(indicator.aggregation === 'percent' ? 'reports.outOf' : 'reports.meanOf', {
    top,
    bottom,
  });
};

export const awaitingText = ({ awaitingReview }) =>
  awaitingReview > 0 &&
  counted(awaitingReview < MAX_AWAITING_COUNTED ? 'awaiting' : 'manyAwaiting', awaitingReview);

/** What a figure left out, and why, as in "Left out: 2 with a blank or “don’t know” answer". */
export const leftOutText = ({ form, oncePer }, { leftOut = {} }) => {
  const question = form?.fields.find(({ key }) => key === oncePer)?.label ?? oncePer;
  const reasons = LEFT_OUT.filter((reason) => leftOut[reason] > 0).map((reason) =>
    t(`reports.leftOut.${reason}`, { number: formatNumber(leftOut[reason]), question }),
  );
  return (
    reasons.length > 0 &&
    t('reports.leftOut.all', { reasons: reasons.join(t('reports.separator')) })
  );
};

/** What a closed figure's records give today. */
export const lateText = (indicator, lateValue) =>
  lateValue !== undefined &&
  t(lateValue === null ? 'reports.lateNothing' : 'reports.late', {
    value: labels().value(indicator, lateValue),
  });
