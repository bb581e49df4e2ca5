import { withoutMarks } from '../../../domain/forms/texts.js';
import { REPORT_EFFECTS } from '../../../domain/xlsform/report.js';
import { MAX_REPORT_ENTRIES } from '../limits.js';
import { fromWorkbookText } from '../markup.js';
import Refusal, { reasonFor } from '../Refusal.js';

/**
 * @typedef {object} ReportEntry One thing that an import has to say about a row.
 * @property {string} sheet The row's sheet.
 * @property {number} row Its number.
 * @property {string} name Its name.
 * @property {string} [label] Its wording, in the form's first language.
 * @property {'mustFix'|'toConfirm'|'changed'|'leftOut'|'info'} effect What it means for the form.
 * @property {string} reason In English. `code` and `params` say the same for translation.
 * @property {object} [cause] Where in its cell a formula's problem is, as `{ code, params }`.
 * @property {string} [key] The field that the row became.
 * @property {string} [section] The section that it became.
 */

const MAX_QUOTE_LENGTH = 300;
const SHEET_ORDER = ['survey', 'choices', 'external_choices', 'settings', 'entities'];

const quote = (text) =>
  typeof text === 'string' && text.length > MAX_QUOTE_LENGTH
    ? `${text.slice(0, MAX_QUOTE_LENGTH).toWellFormed()}…`
    : text;

/** Collects the entries. It has a method for each effect, which takes `(row, code, params)`. */
export const createReport = ({ textsOf }) => {
  const entries = [];
  const places = new Map();

  const labelOf = (row) => {
    const [text] = row.cells.label ? textsOf(row, 'label') : [];
    return text && quote(withoutMarks(fromWorkbookText(text)).replace(/\s+/g, ' ').trim());
  };
  const add = (effect) => (row, code, given, cause) => {
    if (entries.length >= MAX_REPORT_ENTRIES) {
      throw new Refusal('reportTooLong', { limit: MAX_REPORT_ENTRIES });
    }
    const params = Object.fromEntries(
      Object.entries(given ?? {}).map(([name, value]) => [name, quote(value)]),
    );
    entries.push({
      sheet: row.sheet,
      row: row.number,
      name: quote(row.cells.name ?? row.cells.type ?? cause?.params.column ?? ''),
      ...(labelOf(row) && { label: labelOf(row) }),
      reason: [{ code, params }, cause].filter(Boolean).map(reasonFor).join('\n'),
      effect,
      code,
      params,
      ...(cause && { cause }),
    });
  };
  const order = ({ sheet }) => SHEET_ORDER.indexOf(sheet);

  return {
    ...Object.fromEntries(REPORT_EFFECTS.map((effect) => [effect, add(effect)])),
    /** Makes a survey row's entries lead to `{ key }` or `{ section }`. */
    leadTo: ({ number }, place) => places.has(number) || places.set(number, place),
    list: () =>
      entries
        .toSorted((a, b) => order(a) - order(b) || a.row - b.row)
        .map((entry) => ({ ...entry, ...(entry.sheet === 'survey' && places.get(entry.row)) })),
  };
};

/** Stands for a sheet's header row in the report, under the name of a column. */
export const headerOf = (sheet, name) => ({
  sheet: sheet.name,
  number: sheet.headerRow,
  cells: { name },
});
