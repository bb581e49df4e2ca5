import formMessages from '../../../domain/forms/messages.js';
import { inEnglish } from '../../../domain/problems.js';
import messages from '../../../domain/xlsform/messages.js';
import { MAX_REPORT_ENTRIES } from '../limits.js';
import Refusal from '../Refusal.js';

const MAX_QUOTE_LENGTH = 300;
const SHEET_ORDER = ['survey', 'choices', 'external_choices', 'settings', 'entities'];

/** Workbook text, short enough to quote. */
export const quote = (text) =>
  text.length > MAX_QUOTE_LENGTH ? `${text.slice(0, MAX_QUOTE_LENGTH).toWellFormed()}…` : text;

const problem = ({ code, params = {} }) => ({
  code,
  params: Object.fromEntries(
    Object.entries(params).map(([name, value]) => [name, quote(String(value))]),
  ),
});

/**
 * Collects what an import left out or changed. Beside its English `reason`, an entry has its
 * `effect`, the problem and its `cause` as codes for translation, and the `key` of its field.
 */
export const createReport = () => {
  const entries = [];
  const keys = new Map();
  const add = (effect, wording) => (row, code, params, cause) => {
    if (entries.length >= MAX_REPORT_ENTRIES) {
      throw new Refusal('reportTooLong', { limit: MAX_REPORT_ENTRIES });
    }
    const entry = { effect, ...problem({ code, params }), ...(cause && { cause: problem(cause) }) };
    const reasons = [inEnglish(wording, entry), cause && inEnglish(messages, entry.cause)];
    entries.push({ row, entry: { reason: reasons.filter(Boolean).join('\n'), ...entry } });
  };
  const place = ({ sheet }) => SHEET_ORDER.indexOf(sheet);

  return {
    leftOut: add('leftOut', messages),
    changed: add('changed', messages),
    mustFix: add('mustFix', formMessages),
    /** Makes a row's entries lead to a field. */
    leadTo: (row, key) => keys.has(row) || keys.set(row, key),
    list: () =>
      entries
        .toSorted((a, b) => place(a.row) - place(b.row) || a.row.number - b.row.number)
        .map(({ row, entry }) => ({
          sheet: row.sheet,
          row: row.number,
          name: quote(row.cells.name ?? row.cells.type ?? ''),
          ...entry,
          ...(keys.has(row) && { key: keys.get(row) }),
        })),
  };
};

/** Stands for a sheet's header row in the report, under the name of a column. */
export const headerOf = (sheet, name) => ({
  sheet: sheet.name,
  number: sheet.headerRow,
  cells: { name },
});
