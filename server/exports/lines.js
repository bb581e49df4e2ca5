import { csvCell } from '../http/csv.js';

export const POINT_PARTS = ['lat', 'lng', 'accuracyM'];

export const versionIdOf = (formId, version) => `${formId} ${version}`;

// Lines are joined as text, cell by cell, which is faster than going through arrays.

/** The cells of one question, each after a comma. A point is written as WKT, which GIS tools read. */
const answerCells = (answer, { parts, blanks, offers }, row) => {
  if (typeof answer !== 'object') return `,${csvCell(answer)}${blanks}`;
  if (Array.isArray(answer)) {
    // A 0 for an option that was never offered would be counted as a "no".
    const offered = offers[versionIdOf(row.formId, row.formVersion)];
    const unticked = (index) => (offered?.[index] === '0' ? ',' : ',0');
    const ticks = (cells, option, index) =>
      cells + (answer.includes(option) ? ',1' : unticked(index));
    return parts.reduce(ticks, `,${csvCell(answer.join('; '))}`);
  }
  const point = {
    lat: csvCell(answer.lat),
    lng: csvCell(answer.lng),
    accuracyM: csvCell(answer.accuracyM),
  };
  const coordinates = (cells, part) => `${cells},${POINT_PARTS.includes(part) ? point[part] : ''}`;
  return parts.reduce(coordinates, `,POINT (${point.lng} ${point.lat})`);
};

const fixedCells = (row) =>
  `${row.leading},${csvCell(row.lat)},${csvCell(row.lng)},${csvCell(row.accuracyM)}`;

const metaCells = ({ mocked, clockFlagged, author, rejectReason }, formCell) =>
  `,${mocked},${clockFlagged},${formCell},${csvCell(author)},${csvCell(rejectReason)}\r\n`;

/** The CSV lines of the rows up to `lastSeq`. `formCells` has each form's name as a cell, by id. */
export default (rows, { questions, formCells, lastSeq }) => {
  const lineOf = (row) => {
    if (row.seq > lastSeq) return '';
    const answers = JSON.parse(row.answers);
    let line = fixedCells(row);
    for (const question of questions) line += answerCells(answers[question.key], question, row);
    return line + metaCells(row, formCells[row.formId]);
  };
  return rows.map(lineOf).join('');
};
