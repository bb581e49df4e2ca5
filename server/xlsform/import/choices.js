import { OTHER_CHOICE } from '../../../domain/forms/lists.js';
import { textLiteral } from '../../../domain/formulas/literals.js';
import { keysIn } from '../../../domain/formulas/references.js';
import { EXTRA, YES_NO_CHOICES } from '../extraColumns.js';
import { MAX_INLINE_ROWS } from './lists.js';
import { readParameters } from './rowTypes.js';
import { readSearch, SEARCH } from './search.js';

/**
 * @typedef {object} Choices Where a select takes its choices from.
 * @property {object} settings The field's properties that say so.
 * @property {string[]} [values] The choices' values, if the workbook holds them.
 * @property {object[]} [optionLabels] The labels of the field's own options, in each language.
 */

const bothOf = (...filters) => {
  const given = filters.filter(Boolean);
  return given.length > 1 ? given.map((filter) => `(${filter})`).join(' and ') : given[0];
};

const inFile = ({ file, valueColumn = 'name', labelColumn = 'label', filter }, { lists }) => ({
  settings: {
    list: lists.fromFile(file).name,
    ...(valueColumn !== 'name' && { valueColumn }),
    ...(labelColumn !== 'label' && { labelColumn }),
    filter,
  },
});

/** The list's one row that is no number names the file's columns. Numbered rows are fixed choices. */
const searched = ({ row }, list, context) => {
  const search = readSearch(row.cells.appearance);
  const columns = list?.rows.filter(([name]) => !/^-?\d+$/.test(name));
  if (!search || columns?.length !== 1) {
    context.report.changed(row, 'searchUnread');
    return { settings: { type: 'text' } };
  }
  if (list.rows.length > 1) context.report.changed(row, 'fixedChoices', { file: search.file });
  const [valueColumn, labels] = columns[0];
  const labelColumn = labels.split(',')[0].trim() || valueColumn;
  return inFile({ ...search, valueColumn, labelColumn }, context);
};

/** A plain list that one question uses becomes that question's own options. */
const isOwnList = ({ row, kind }, list, values, { lists, usesOf }) =>
  usesOf(kind.list) === 1 &&
  !row.cells.choice_filter &&
  !lists.isReadByFormulas(list) &&
  values.length <= MAX_INLINE_ROWS &&
  new Set(values).size === values.length &&
  list.columns.every((column) => /^(name$|label)/.test(column));

const inWorkbook = (entry, list, context) => {
  const values = list.rows.map(([value]) => value);
  const isYesNo = values.toSorted().join() === [...YES_NO_CHOICES.keys()].sort().join();
  if (isYesNo && entry.row.cells[EXTRA.type] === 'yesno' && entry.kind.type === 'select') {
    return { settings: { type: 'yesno' } };
  }
  const other = entry.kind.hasOther && !values.includes(OTHER_CHOICE) ? [OTHER_CHOICE] : [];
  const all = [...values, ...other];
  if (!isOwnList(entry, list, values, context)) {
    return {
      values: all,
      settings: { list: list.name, ...(other.length > 0 && { orOther: true }) },
    };
  }
  const optionLabels = context.languages.map((language, index) => {
    const at = list.columns.indexOf(index === 0 ? 'label' : `label::${language}`);
    const labelled = list.rows.filter(
      (cells) => cells[at] && (index > 0 || cells[at] !== cells[0]),
    );
    return Object.fromEntries(labelled.map((cells) => [cells[0], cells[at]]));
  });
  if (other.length > 0) optionLabels[0][OTHER_CHOICE] = 'Other';
  return { values: all, optionLabels, settings: { options: all } };
};

const sourceOf = (entry, context) => {
  const { row, kind } = entry;
  const { lists } = context;
  if (kind.isAcknowledgement) return { values: ['OK'], settings: { options: ['OK'] } };
  // The type's cell has had its references renamed, which `kind.list` has not.
  const [choicesFrom] = keysIn(row.cells.type);
  if (choicesFrom) return { settings: { choicesFrom } };
  if (kind.isFile) {
    const parameters = readParameters(row.cells.parameters);
    const [value, label] = /\.geojson$/i.test(kind.list) ? ['id', 'title'] : [];
    const valueColumn = parameters.get('value') ?? value;
    const labelColumn = parameters.get('label') ?? label;
    return inFile({ file: kind.list, valueColumn, labelColumn }, context);
  }

  const external = kind.isExternal ? lists.fromSheet(kind.list, 'external_choices') : undefined;
  const list = external ?? lists.fromSheet(kind.list);
  if (SEARCH.test(row.cells.appearance)) return searched(entry, list, context);
  if (list) return inWorkbook(entry, list, context);
  if (!kind.isExternal) return { settings: { list: kind.list } };
  // ODK keeps external choices in this file, and authors of very long lists supply it themselves.
  return inFile({ file: 'itemsets.csv', filter: `list_name = ${textLiteral(kind.list)}` }, context);
};

/** The `Choices` of a select's row. */
export const readChoices = (entry, context) => {
  const { cells } = entry.row;
  const { settings, ...rest } = sourceOf(entry, context);
  if (settings.type) return { settings };
  const filter = settings.options ? undefined : bothOf(settings.filter, cells.choice_filter);
  const shuffle = /^true$/i.test(readParameters(cells.parameters).get('randomize')) || undefined;
  return { ...rest, settings: { ...settings, filter, shuffle } };
};
