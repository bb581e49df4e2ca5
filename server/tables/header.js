const ROWS_ABOVE_HEADER = 20;
const SAMPLE_ROWS = 50;

const countFilled = ({ cells }) => cells.filter(Boolean).length;

/**
 * The index of the header among a table's filled rows. Titles and notes above it fill fewer cells
 * than the rows of the table do. The header itself may leave one cell blank: R and pandas write
 * none over their row numbers.
 */
export const findHeader = (rows) => {
  const counts = rows.slice(0, SAMPLE_ROWS).map(countFilled);
  const ofSeveral = counts.filter((count) => count > 1).sort((a, b) => a - b);
  // A list of one column may have a stray note beside it.
  if (ofSeveral.length * 4 < counts.length) return 0;
  const usual = ofSeveral[Math.floor(ofSeveral.length / 2)];
  const isHeader = ({ cells }, index) =>
    counts[index] + (cells[0] ? 0 : 1) >= usual ||
    (counts[index] > 1 && cells.some((cell) => /^(name|label)$/i.test(cell)));
  const candidates = rows.slice(0, ROWS_ABOVE_HEADER);
  // A table that starts in a later column has no row numbers to leave unheaded.
  const start = Math.min(...candidates.map(({ cells }) => cells.findIndex(Boolean)));
  const trimmed = candidates.map(({ cells }) => ({ cells: cells.slice(start) }));
  return Math.max(0, trimmed.findIndex(isHeader));
};
