import { pathText } from '../answers/paths.js';
import { plainDigits } from '../typed/plainDigits.js';
import { versionIdOf } from './describeTables.js';

/**
 * @typedef {object} TableRow A record, or one row of a repeat in it.
 * @property {object} record The submission, as the API gives it.
 * @property {(string|number)[]} path The row's path, which is empty for the record itself.
 * @property {object} answers The answers at that path.
 */

const rowsInside = (rows, key) =>
  rows.flatMap(({ record, path, answers }) =>
    (answers[key] ?? []).map((inner, at) => ({ record, path: [...path, key, at], answers: inner })),
  );

/** A record's rows in a table: itself, or those of the table's repeat at any depth. */
export const tableRowsOf = (table, record) =>
  table.paths[versionIdOf(record.formId, record.formVersion)]?.reduce(rowsInside, [
    { record, path: [], answers: record.answers },
  ]) ?? [];

/** Whether two row paths of a record agree wherever they pass through the same repeat. */
export const areRelatedRows = (one, other) => {
  const parting = one.findIndex((step, at) => step !== other[at]);
  return typeof one[parting] !== 'number';
};

const ROW_PROPERTIES = new Map([
  ['submissionId', ({ record }) => record.id],
  ['rowNumber', ({ path }) => path.at(-1) + 1],
  ['rowId', ({ record, path }) => pathText([record.id, ...path])],
  ['parentId', ({ record, path }) => pathText([record.id, ...path.slice(0, -2)])],
]);

/** A 0 for an option that was never offered would be counted as a "no". */
const tickOf = ({ option, notOfferedIn }, chosen, { formId, formVersion }) => {
  if (chosen.includes(option.value)) return 1;
  const wasOffered =
    notOfferedIn.length === 0 || !notOfferedIn.includes(versionIdOf(formId, formVersion));
  return wasOffered ? 0 : null;
};

/** A point is written as WKT, which GIS tools read. */
const asOneValue = (answer) => {
  if (typeof answer !== 'object') return answer;
  if (!Array.isArray(answer))
    return `POINT (${plainDigits(answer.lng)} ${plainDigits(answer.lat)})`;
  return typeof answer[0] === 'object' ? answer.length : answer.join('; ');
};

/** What a `TableRow` holds in a column: text, a number, a boolean, or null for a blank. */
export const cellOf = (column, row) => {
  const { property, key, part, option } = column;
  if (property) return ROW_PROPERTIES.get(property)?.(row) ?? row.record[property] ?? null;
  const answer = row.answers[key];
  if (answer === undefined) return null;
  if (part) return answer[part] ?? null;
  if (option) return Array.isArray(answer) ? tickOf(column, answer, row.record) : null;
  return asOneValue(answer);
};
