import { straightenQuotes } from '../expression/parseExpression.js';
import { EXTRA, fromJsonCell } from '../extraColumns.js';
import { referencesIn, withoutMarkup } from '../markup.js';

const MEDIA_COLUMNS = ['image', 'big-image', 'audio', 'video'];

/** Whether a question or a choice comes with a picture, sound or video. */
export const hasMedia = ({ cells }) => MEDIA_COLUMNS.some((column) => cells[column]);

const buildList = (rows, { textOf, report }) => {
  const list = { choices: new Map(), references: [], hasMedia: rows.some(hasMedia) };
  const labels = new Map();
  for (const row of rows) {
    const { name } = row.cells;
    const stored = fromJsonCell(row.cells[EXTRA.value]);
    const value = typeof stored === 'string' ? stored : name;
    const { text, isBorrowed } = textOf(row, 'label');
    if (name === undefined) {
      report.leftOut(row, 'choiceWithoutName');
    } else {
      // Filtered lists reuse names. Both wordings are kept, as they store the same answer.
      if (labels.has(value)) report.changed(row, 'repeatedChoice');
      else labels.set(value, new Set());
      labels.get(value).add(withoutMarkup(text) || value);
      list.choices.set(straightenQuotes(name), value);
      list.references.push(...referencesIn(text));
      list.isBorrowed ||= isBorrowed;
    }
  }
  const worded = [...labels].map(([value, texts]) => [value, [...texts].join(' / ')]);
  const optionLabels = Object.fromEntries(
    worded.filter(([value, label]) => label !== value.trim()),
  );
  return { ...list, options: [...labels.keys()], optionLabels };
};

/**
 * Returns `(sheet, listName) => list`, which is undefined for a list with no choices. A list has
 * a field's `options` and `optionLabels`, and `choices`, the stored value for each name.
 */
export const choiceListsOf = (book, context) => {
  const rowsByList = new Map();
  for (const row of [...book.choices.rows, ...book.external_choices.rows]) {
    const { list_name: listName, name } = row.cells;
    const id = `${row.sheet} ${listName}`;
    if (!listName && name) context.report.leftOut(row, 'choiceWithoutList');
    if (listName && !rowsByList.has(id)) rowsByList.set(id, []);
    if (listName && (name || row.cells.label)) rowsByList.get(id).push(row);
  }

  const built = new Map();
  return (sheet, listName) => {
    const id = `${sheet} ${listName}`;
    if (!built.has(id)) built.set(id, buildList(rowsByList.get(id) ?? [], context));
    return built.get(id).options.length > 0 ? built.get(id) : undefined;
  };
};

/** The list with the choice that `or_other` adds. */
export const withOther = (list) =>
  list.choices.has('other')
    ? list
    : {
        ...list,
        choices: new Map([...list.choices, ['other', 'other']]),
        options: [...list.options, 'other'],
        optionLabels: { ...list.optionLabels, other: 'Other' },
      };
