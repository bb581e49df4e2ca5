import { guessedValuesIn, REPORT_EFFECTS } from '../../../../domain/xlsform/report';
import { hasText, t } from '../../../i18n';
import { formProblemText } from '../../../i18n/formProblemText';
import '../../../i18n/deskTexts';

/** A workbook's own problem, or else one that any form can have. */
const textOf = (problem) => {
  const { code, params } = problem;
  if (hasText(`xlsform.problems.${code}`)) return t(`xlsform.problems.${code}`, params);
  return hasText(`builder.problems.${code}`) ? formProblemText(problem) : undefined;
};

/** A report is stored, so it may hold codes of another release. Those keep their English. */
const reasonOf = (entry) => {
  const texts = [entry, entry.cause].filter(Boolean).map(textOf);
  return texts.every(Boolean) ? texts.join('\n') : entry.reason;
};

/** Why a row is in the report, in the user's language. Its special values share one sentence. */
export const reasonsOf = (entries) => {
  const values = guessedValuesIn(entries);
  const others = entries.filter(({ effect }) => effect !== 'toConfirm').map(reasonOf);
  const taken = t('xlsform.amount.taken', { count: values.length, values: values.join(', ') });
  return [...others, ...(values.length > 0 ? [taken] : [])].join('\n');
};

/** Throws a refused conversion again, in the user's language. */
export const rethrowTranslated = (error) => {
  if (error.problems) error.message = textOf(error.problems[0]) ?? error.message;
  throw error;
};

/** Such as "3 rows changed · 2 rows left out". */
export const summaryOf = (rows) =>
  REPORT_EFFECTS.map((effect) => [effect, rows.filter((row) => row.effect === effect).length])
    .filter(([, count]) => count > 0)
    .map(([effect, count]) => t(`xlsform.counts.${effect}`, { count }))
    .join(' · ');
