import { fillIn } from '../../../domain/reports/labels';
import { NOT_ANSWERED } from '../../../domain/summary/table';
import wording from '../../../domain/summary/wording';
import { currentLanguage, t } from '../../i18n';
import { formatDate, formatFacts, formatNumber } from '../../i18n/format';

/** The words that the screen shares with the workbook. */
export const words = () => wording[currentLanguage()] ?? wording.en;

/** A figure, which is a number or a date. A small number keeps three digits that count. */
export const write = (value) => {
  if (typeof value !== 'number') return value ? formatDate(value) : '–';
  return formatNumber(
    value,
    Math.min(Math.max(2, 2 - Math.floor(Math.log10(Math.abs(value)))), 12),
  );
};

export const writeShare = (share) =>
  share >= 0 ? t('common.percent', { value: formatNumber(share * 100, 1) }) : '–';

export const writeRange = (from, to) =>
  fillIn(words().between, { from: write(from), to: write(to) });

/** What a question's figures rest on, and what they leave out. */
export const baseOf = ({ specials = [], ...figures }) => {
  const fact = (label, count) => t('summary.fact', { label, value: write(count) });
  return formatFacts(
    fact(words().answered, figures.answered),
    ...specials.map(({ label, count }) => fact(label, count)),
    ...NOT_ANSWERED.map((name) => figures[name] > 0 && fact(words()[name], figures[name])),
  );
};
