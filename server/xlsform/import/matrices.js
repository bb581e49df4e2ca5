import { withTexts } from '../workbook/readWorkbook.js';
import { readType } from './rowTypes.js';

const LIST_COLUMN = 'kobo--matrix_list';

/** A survey row with some columns changed. A change may be a function of the column's header. */
const changed = (row, changes) => {
  const texts = [...row.texts];
  for (const header of row.headers.filter(({ column }) => Object.hasOwn(changes, column))) {
    const change = changes[header.column];
    texts[header.at] = typeof change === 'function' ? change(header) : change;
  }
  return withTexts(row, texts);
};

const groupsFor = (matrix, questions, items) =>
  items.flatMap((item) => {
    const prefix = `${matrix.cells.name}_${item.cells.name}`;
    const label = ({ language }) => {
      const same = item.headers.find((one) => one.column === 'label' && one.language === language);
      return same ? item.texts[same.at] : item.cells.label;
    };
    const blank = withTexts(matrix, []);
    return [
      changed(blank, { type: 'begin_group', name: prefix, label }),
      ...questions.map((row) => changed(row, { name: `${prefix}_${row.cells.name}` })),
      changed(blank, { type: 'end_group' }),
    ];
  });

/**
 * KoboToolbox's question matrix asks the same questions about each item of a list. Like Kobo, this
 * spells it out as a group for each item, with questions named MATRIX_ITEM_QUESTION.
 */
export const spellOutMatrices = (rows, choices) => {
  const spelt = [];
  let start = -1;
  for (const row of rows) {
    const { isMatrix, begins, ends } = readType(row.cells.type);
    if (isMatrix && begins) start = spelt.length;
    if (isMatrix && ends && start >= 0) {
      const [matrix, ...questions] = spelt.splice(start);
      const items = choices.rows.filter(
        ({ cells }) => cells.name && cells.list_name === matrix.cells[LIST_COLUMN],
      );
      spelt.push(changed(matrix, { appearance: 'field-list' }));
      const inside = items.length > 0 ? groupsFor(matrix, questions, items) : questions;
      inside.forEach((one) => spelt.push(one));
      start = -1;
    }
    spelt.push(row);
  }
  return spelt;
};
