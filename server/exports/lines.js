import { csvCell } from '../http/csv.js';

export const POINT_PARTS = ['lat', 'lng', 'accuracyM'];

// Lines are joined as text, cell by cell, which is faster than going through arrays.

/** The cells of one question, each after a comma. A point is written as WKT, which GIS tools read. */
const answerCells = (answer, { parts, blanks }) => {
  if (typeof answer !== 'object') return `,${csvCell(answer)}${blanks}`;
  if (Array.isArray(answer)) {
    const ticks = (cells, option) => cells + (answer.includes(option) ? ',1' : ',0');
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
    for (const question of questions) line += answerCells(answers[question.key], question);
    return line + metaCells(row, formCells[row.formId]);
  };
  return rows.map(lineOf).join('');
};
