import { EXPORT_COLUMNS } from '../forms/keys.js';
import { choicesOf, tableOf } from '../forms/lists.js';
import { membersOf, outlineOf, repeatsAround } from '../forms/outline.js';
import { personalKeysOf } from '../records/personal.js';
import { answerTypeOf } from '../forms/resultType.js';
import { plainTextIn } from '../forms/texts.js';
import { entryOf } from '../memoize.js';
import { registerPickedBy } from '../registers/asList.js';
import { RECORD_COLUMNS, ROW_COLUMNS } from './fixedColumns.js';

// A form's data is one table of records, and one more for the rows of each repeat. Whatever shows
// or exports that data takes its columns from here. A description is plain JSON.

/**
 * @typedef {object} Column
 * @property {string} heading Its name in a file, which is unique in its table.
 * @property {string} type A field's type, or a calculation's result type; `tick` for one option of
 *   a multi-select; `rows` for how many rows a repeat has. It is `text` where versions disagree.
 * @property {string} [property] The property of the record or row that it holds, if not an answer.
 * @property {string} [key] The question or repeat that it holds.
 * @property {string} [label] That question's wording, in the newest version that asks it.
 * @property {boolean} [isCalculated] Whether that question is a calculation.
 * @property {boolean} [isPersonal] Whether it may hold a personal answer, or a place taken from one.
 * @property {boolean} [picksEntry] Whether its choices are a register's entries.
 * @property {string} [part] `lat`, `lng` or `accuracyM`, for one part of a point.
 * @property {{ value: string, label: string }} [option] The option of a `tick`.
 * @property {string[]} [notOfferedIn] The ids of versions that asked without that option.
 */

/**
 * @typedef {object} Table
 * @property {string} [key] The repeat's key. The table of records has none.
 * @property {string} title The repeat's title, or the form's name.
 * @property {{ [versionId: string]: string[] }} paths For each version that has the table, the keys
 *   of the repeats that lead to its rows.
 * @property {Column[]} columns Questions stand in the order in which versions first asked them.
 */

const POINT_PARTS = ['lat', 'lng', 'accuracyM'];
// A longer list, such as one of villages, would bury the other columns. Countries still fit.
const MAX_TICKS_FROM_LIST = 300;

export const versionIdOf = (formId, version) => `${formId}/${version}`;

/** A field's choices, unless they are too many to list or are other answers. */
export const optionsOf = ({ form, field }, language) => {
  const isLong = field.list && tableOf(form, field.list)?.rowCount > MAX_TICKS_FROM_LIST;
  return isLong || field.choicesFrom ? [] : choicesOf(form, field, language);
};

const tickColumns = (column, uses, language) => {
  const labels = new Map();
  const offers = uses.map((use) => {
    const options = optionsOf(use, language);
    options.forEach(({ value, label }) => labels.set(value, label));
    return { versionId: use.versionId, values: new Set(options.map(({ value }) => value)) };
  });
  return [...labels].map(([value, label]) => ({
    ...column,
    heading: `${column.heading}/${value}`,
    type: 'tick',
    option: { value, label },
    notOfferedIn: offers.filter(({ values }) => !values.has(value)).map((use) => use.versionId),
  }));
};

/** The columns of one key, from its `uses` in each version that has it. */
const columnsOfKey = (key, heading, uses, language) => {
  const ofType = (wanted) => uses.filter((use) => use.type === wanted);
  const { type, form, field, section } = uses.at(-1);
  const column = {
    heading,
    type: ofType(type).length === uses.length ? type : 'text',
    key,
    label: plainTextIn(field ?? section, field ? 'label' : 'title', language).trim() || key,
    isCalculated: field?.type === 'calculated',
    ...(field && registerPickedBy(form, field) && { picksEntry: true }),
  };
  const parts = ofType('gps').length > 0 ? POINT_PARTS : [];
  return [
    column,
    ...parts.map((part) => ({ ...column, heading: `${heading}/${part}`, type: 'number', part })),
    ...tickColumns(column, ofType('multiselect'), language),
  ];
};

const columnsOf = ({ key: repeatKey, usesByKey }, language) => {
  const { before, after } = repeatKey ? ROW_COLUMNS : RECORD_COLUMNS;
  const taken = [...EXPORT_COLUMNS, ...before.map(({ heading }) => heading)];
  // The parts of a question called "answers" could then be mistaken for the questions moved there.
  if (taken.some((key) => usesByKey.has(key))) taken.push('answers');
  const answers = [...usesByKey].flatMap(([key, uses]) =>
    columnsOfKey(key, taken.includes(key) ? `answers/${key}` : key, uses, language),
  );
  return [...before, ...answers, ...after];
};

/** Makes a function that marks a column as personal. A record's place is its first point. */
const personalMarkerFor = (versions) => {
  const formIds = [...new Set(versions.map(({ formId }) => formId))];
  const keys = new Set(
    formIds.flatMap((id) => [...personalKeysOf(versions.filter(({ formId }) => formId === id))]),
  );
  const hasPersonalPlace = versions.some(({ fields }) =>
    fields.some(({ key, type }) => type === 'gps' && keys.has(key)),
  );
  return (column) =>
    keys.has(column.key) || (hasPersonalPlace && POINT_PARTS.includes(column.property))
      ? { ...column, isPersonal: true }
      : column;
};

/**
 * The `Table` of records, then one for each repeat, for published versions given oldest first. Each
 * is a form with its lists loaded, and its `formId` and `version`. They may be of several forms.
 */
export const describeTables = (versions, language) => {
  const tables = new Map();
  const tableFor = (key) =>
    entryOf(tables, key, () => ({ key, title: '', paths: {}, usesByKey: new Map() }));
  tableFor(undefined);

  const addVersion = (form, node) => {
    const versionId = versionIdOf(form.formId, form.version);
    const table = tableFor(node.key);
    table.title = node.isRepeat
      ? plainTextIn(node.section, 'title', language).trim() || node.key
      : form.name;
    table.paths[versionId] = node.isRepeat
      ? [...repeatsAround(node), node].map(({ key }) => key)
      : [];
    for (const member of membersOf(node)) {
      const { key, field, section } = member;
      const type = field ? answerTypeOf(form, field) : 'rows';
      if (type !== 'note') {
        entryOf(table.usesByKey, key, () => []).push({ versionId, form, field, section, type });
      }
      if (member.isRepeat) addVersion(form, member);
    }
  };
  versions.forEach((form) => addVersion(form, outlineOf(form).root));

  const markPersonal = personalMarkerFor(versions);
  return [...tables.values()].map((table) => {
    const { key, title, paths } = table;
    return { key, title, paths, columns: columnsOf(table, language).map(markPersonal) };
  });
};
