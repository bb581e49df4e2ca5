import { REPORT_EFFECTS } from '../../../../domain/xlsform/report';
import { hasText, t } from '../../../i18n';

/** A workbook's own problem, or else one that any form can have. */
const textOf = ({ code, params }) =>
  t(
    hasText(`xlsform.problems.${code}`) ? `xlsform.problems.${code}` : `builder.problems.${code}`,
    params,
  );

/** Why a row is in the report, in the user's language. */
export const reasonOf = (entry) => [entry, entry.cause].filter(Boolean).map(textOf).join('\n');

/** Throws a refused conversion again, in the user's language. */
export const rethrowTranslated = (error) => {
  if (error.problems) error.message = textOf(error.problems[0]);
  throw error;
};

/** Such as "3 rows changed · 2 rows left out". */
export const summaryOf = (rows) =>
  REPORT_EFFECTS.map((effect) => [effect, rows.filter((row) => row.effect === effect).length])
    .filter(([, count]) => count > 0)
    .map(([effect, count]) => t(`xlsform.counts.${effect}`, { count }))
    .join(' · ');
