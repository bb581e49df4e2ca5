import { findFormProblems } from '../../../domain/forms/findFormProblems.js';
import { hasOptions } from '../../../domain/forms/fieldTypes.js';
import { CONTENT_PROPERTIES } from '../../../domain/forms/format.js';
import { isKnownKey } from '../../../domain/forms/formulaProblems.js';
import { outlineOf } from '../../../domain/forms/outline.js';
import { isSet, repeatsIn } from '../../../domain/forms/values.js';
import { keysIn } from '../../../domain/formulas/references.js';
import {
  FORMULA_COLUMNS,
  isSelf,
  renameChoices,
  renameReferences,
} from '../../../domain/xlsform/formulas.js';
import { tidyCell } from '../../tables/workbook.js';
import { entitiesRowOf } from '../entities.js';
import { noteDifferences } from '../exactSettings.js';
import { EXTRA, toJsonCell } from '../extraColumns.js';
import { readForm } from '../import/readForm.js';
import { MAX_CELL_LENGTH } from '../limits.js';
import { breakStrayReferences } from '../markup.js';
import Refusal from '../Refusal.js';
import { bookOf } from '../workbook/readWorkbook.js';
import { tableOf, writeTables } from '../workbook/writeWorkbook.js';
import { createLists } from './lists.js';
import { rowNamesFor } from './names.js';
import { rowsOf } from './surveyRows.js';
import { headingIn, languagesOf } from './texts.js';

const ODK_METADATA =
  /^(start|end|today|username|email|phonenumber|deviceid|simserial|subscriberid|start-geopoint)$/;
const WRITTEN_APART = ['fields', 'sections', 'lists', 'files'];

const metadataRow = ({ key, source, saveTo }) =>
  ODK_METADATA.test(source) || (source === 'audit' && key === source)
    ? { type: source, name: key, save_to: saveTo }
    : { type: 'hidden', name: key, [EXTRA.type]: source };

/** Names the rows, and rewrites their cells wherever a key or a choice has had to be renamed. */
const nameRows = (rows, form, choiceNames) => {
  const quoted = keysIn(
    JSON.stringify([rows.map(({ cells }) => cells), form.recordName, form.entry]),
  );
  const names = rowNamesFor(form, new Set(quoted));
  const { nodeOf } = outlineOf(form);
  const renamed = [...names].filter(
    ([node, name]) => node.key !== name && nodeOf(node.key) === node,
  );
  const references = new Map(renamed.map(([{ key }, name]) => [key, name]));

  for (const { node, cells } of rows.filter((row) => row.node)) {
    const mayBeChoice = (tree) => {
      const field = (isSelf(tree) ? node : nodeOf(tree.key))?.field;
      return !field || hasOptions(field);
    };
    for (const [column, text] of Object.entries(cells).filter(
      ([, cell]) => typeof cell === 'string',
    )) {
      const safe = FORMULA_COLUMNS.includes(column)
        ? renameChoices(text, choiceNames, mayBeChoice)
        : breakStrayReferences(text, (key) => isKnownKey(form, key));
      cells[column] = renameReferences(safe, references);
    }
    cells.name = names.get(node);
    if (cells.name !== node.key) cells[EXTRA.key] = node.key;
  }
  return references;
};

/** The form that importing these tables would give. */
const readBack = (tables) => {
  const rowsOfSheet = (name) =>
    (tables[name] ? [tables[name].columns, ...tables[name].rows] : []).map((row, index) => ({
      number: index + 1,
      cells: row.map((cell) => (isSet(cell) ? tidyCell(String(cell)) : '')),
    }));
  return readForm(bookOf(Object.keys(tables), rowsOfSheet)).form;
};

/** A note that no cell can hold is left out. The other cells then give a form that behaves the same. */
const noteCell = (note) => {
  const cell = note && toJsonCell(note);
  return cell?.length <= MAX_CELL_LENGTH ? cell : undefined;
};

const aboutForm = (form) =>
  Object.fromEntries(
    CONTENT_PROPERTIES.filter((property) => !WRITTEN_APART.includes(property)).map((property) => [
      property,
      form[property],
    ]),
  );

const refuseUnfinished = (form) => {
  const lists = form.lists?.map(({ rows, ...list }) => (list.file ? list : { ...list, rows }));
  const problem = findFormProblems({ ...form, lists }).find(
    ({ code }) => code !== 'listFileMissing',
  );
  if (problem) {
    throw new Refusal('unfinishedDraft', { name: problem.key || problem.section || form.name });
  }
};

/**
 * A form version, with its lists' rows loaded, as the bytes of an .xlsx XLSForm. An unfinished draft
 * has no valid one.
 */
export const exportWorkbook = (form) => {
  refuseUnfinished(form);
  const lists = createLists(form);
  const rows = rowsOf(outlineOf(form).root, { form, lists });
  const references = nameRows(rows, form, lists.choiceNames);
  const choiceIds = lists.choices.map((choice) => `${choice.list_name} ${choice.name}`);
  const settings = {
    form_title: breakStrayReferences(form.name, () => false),
    form_id: `form_${form.id}`,
    version: form.version,
    default_language: form.languages?.[0],
    instance_name: form.recordName && renameReferences(form.recordName, references),
    // pyxform straightens quotes before it compares names.
    allow_choice_duplicates:
      repeatsIn(choiceIds.map((id) => id.replace(/[‘’“”"]/g, "'"))).length > 0 ? 'yes' : undefined,
  };

  const inLanguages = (column) => languagesOf(form).map((language) => headingIn(column, language));
  const survey = () =>
    tableOf(
      [
        ...(form.metadata ?? []).map(metadataRow),
        ...lists.declarations,
        ...rows.map(({ cells }) => cells),
      ],
      [
        ...['type', 'name', ...inLanguages('label'), ...inLanguages('hint')],
        ...['required', 'relevant', 'constraint', ...inLanguages('constraint_message')],
      ],
    );
  const tables = {
    survey: survey(),
    choices: tableOf(lists.choices, ['list_name', 'name', ...inLanguages('label')]),
    settings: tableOf([settings], []),
    ...(form.entry && { entities: tableOf([entitiesRowOf(form.entry, references)], []) }),
  };

  const back = readBack(tables);
  for (const { node, cells } of rows.filter((row) => row.node)) {
    const twin = node.field ? back.fields[node.index] : outlineOf(back).sectionOf(node.key).section;
    cells[EXTRA.exact] = noteCell(noteDifferences(node.field ?? node.section, twin));
  }
  const notes = [
    ['form', noteDifferences(aboutForm(form), aboutForm(back))],
    ...lists.notes.map((note) => ['list', note]),
    ...(form.files ?? []).map(({ name, hash }) => ['file', { name, hash }]),
  ];
  const fieldframe = {
    columns: ['about', 'json'],
    rows: notes.map(([about, note]) => [about, noteCell(note)]).filter(([, cell]) => cell),
  };
  return writeTables({
    ...tables,
    survey: survey(),
    ...lists.sheets,
    ...(fieldframe.rows.length > 0 && { fieldframe }),
  });
};
