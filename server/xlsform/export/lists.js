import { answerTo } from '../../../domain/answers/values.js';
import { isKnownKey } from '../../../domain/forms/formulaProblems.js';
import { firstFree, isValidKey } from '../../../domain/forms/keys.js';
import { yesAndNoIn } from '../../../domain/forms/languages.js';
import { listNamed, OTHER_CHOICE, valueColumnOf } from '../../../domain/forms/lists.js';
import { referenceTo } from '../../../domain/formulas/references.js';
import { listNameOf } from '../../../domain/xlsform/files.js';
import { listsReadIn } from '../../../domain/xlsform/formulas.js';
import { EXTRA, toJsonCell } from '../extraColumns.js';
import { breakStrayReferences, toWorkbookText } from '../markup.js';
import { LIST_SHEET_PREFIX } from '../workbook/readWorkbook.js';
import { choiceNamesFor } from './names.js';
import { cellsInLanguages, headingIn, languagesOf, wordingOf } from './texts.js';

// Beyond this the workbook could not be imported again. Such lists are named by their hash alone.
const MAX_CELLS_OF_FILES = 400_000;
const OWN_HEADINGS = /^(list[ _]?name|name|value|label|caption|media|(big-)?image|audio|video)$/i;

/** In a `type` cell, a space ends a list's name and a dot makes it a file's. */
const usableName = (name) => name.replace(/[\s.]+/g, '_');

/** A list's column as the choices sheet heads it, if that sheet can hold it. */
const choiceHeadingFor = (column, languages) => {
  const [, text, language] = /^(label|picture)(?:::(.*))?$/.exec(column) ?? [];
  if (!text) {
    const isExtra = isValidKey(column.replaceAll(' ', '_')) && !OWN_HEADINGS.test(column);
    return column === 'name' || isExtra ? column : undefined;
  }
  if (language && languages.indexOf(language) < 1) return undefined;
  return headingIn(text === 'label' ? text : 'image', language ?? languages[0]);
};

/** Decides where each list goes, and gives each select the `type` cell that leads to its choices. */
export const createLists = (form) => {
  const languages = languagesOf(form);
  const formulas = JSON.stringify([form.fields, form.sections, form.recordName, form.entry]);
  const read = listsReadIn(formulas.replaceAll('\\"', '"'));
  const isPulled = ({ name }) => read.some((one) => one.name === name && one.isPulled);
  const selectsOf = ({ name }) => form.fields.filter(({ list }) => list === name);

  // A long list that came from a choices sheet is a file with no extension.
  const isInWorkbook = (list) =>
    list.rows?.length > 0 &&
    (!list.file || listNameOf(list.file) === list.file) &&
    !isPulled(list) &&
    list.columns.every((column) => choiceHeadingFor(column, languages)) &&
    list.rows.every((row) => row[list.columns.indexOf('name')]) &&
    selectsOf(list).every(
      (one) => valueColumnOf(one) === 'name' && (one.labelColumn ?? 'label') === 'label',
    );
  const inWorkbook = new Set((form.lists ?? []).filter(isInWorkbook));
  const inFiles = (form.lists ?? []).filter((list) => !inWorkbook.has(list));
  const choiceNames = choiceNamesFor(form, (list) => inWorkbook.has(list));

  const choices = [];
  const listNames = new Set((form.lists ?? []).map(({ name }) => name));
  const newName = (wanted) => {
    const name = firstFree(usableName(wanted), (one) => listNames.has(one));
    listNames.add(name);
    return name;
  };
  const addChoice = (list, { name, ...cells }) =>
    choices.push({
      list_name: list,
      name: choiceNames.get(name) ?? name,
      ...cells,
      [EXTRA.value]: choiceNames.has(name) ? toJsonCell(name) : undefined,
    });
  const addRows = (name, { columns, rows }) => {
    const headings = columns.map((column) => choiceHeadingFor(column, languages));
    const cellOf = (text, at) =>
      /^label($|::)/.test(columns[at])
        ? breakStrayReferences(toWorkbookText(text), (key) => isKnownKey(form, key))
        : text;
    for (const row of rows) {
      addChoice(name, Object.fromEntries(row.map((text, at) => [headings[at], cellOf(text, at)])));
    }
  };
  const addOptions = (name, field, values) => {
    for (const value of values) {
      const usual = value === OTHER_CHOICE && field.orOther ? 'Other' : value;
      const labelIn = (textsOf, index) =>
        wordingOf(
          field,
          answerTo(textsOf(field).optionLabels ?? {}, value) || (index ? '' : usual),
        );
      addChoice(name, { name: value, ...cellsInLanguages(form, 'label', labelIn) });
    }
  };

  const sheetNames = new Map();
  for (const list of inWorkbook) {
    sheetNames.set(list, usableName(list.name) === list.name ? list.name : newName(list.name));
    addRows(sheetNames.get(list), list);
  }
  const sheets = {};
  let room = MAX_CELLS_OF_FILES;
  for (const list of inFiles.filter((one) => !one.register && one.columns?.length > 0)) {
    const cells = list.file ? list.columns.length * list.rows.length : 0;
    if (cells <= room) {
      room -= cells;
      const wanted = LIST_SHEET_PREFIX + list.name.replace(/[^\p{L}\p{N}_-]/gu, '_').slice(0, 22);
      const isTaken = (one) =>
        Object.keys(sheets).some((name) => name.toLowerCase() === one.toLowerCase());
      sheetNames.set(list, firstFree(wanted, isTaken));
      sheets[sheetNames.get(list)] = { columns: list.columns, rows: list.rows ?? [] };
    }
  }

  const fileNameOf = ({ name, file }) =>
    file === `${usableName(name)}.geojson` ? file : `${name.replace(/\s/g, '_')}.csv`;
  let yesNo;
  const yesNoList = () => {
    if (yesNo) return yesNo;
    yesNo = newName('yes_no');
    ['yes', 'no'].forEach((name, at) => {
      const labelIn = (_, index) => yesAndNoIn(languages[index])[at];
      addChoice(yesNo, { name, ...cellsInLanguages(form, 'label', labelIn) });
    });
    return yesNo;
  };

  /** What follows `select_one` or `select_multiple` in a field's type. */
  const sourceOf = (field) => {
    if (field.type === 'yesno') return ` ${yesNoList()}`;
    if (field.choicesFrom) {
      const reference = referenceTo(field.choicesFrom);
      // pyxform 4.5 looks for a multiple choice's list even when a repeat's rows take its place.
      if (field.type === 'multiselect') addChoice(reference, { name: `unused_${choices.length}` });
      return ` ${reference}`;
    }
    const list = field.list && listNamed(form, field.list);
    if (list && !inWorkbook.has(list)) return `_from_file ${fileNameOf(list)}`;
    if (list && !field.orOther) return ` ${sheetNames.get(list)}`;
    // pyxform's `or_other` would add its choice to every question that shares the list.
    const name = newName(field.key);
    if (list) addRows(name, list);
    addOptions(name, field, [
      ...(list ? [] : field.options),
      ...(field.orOther ? [OTHER_CHOICE] : []),
    ]);
    return ` ${name}`;
  };

  const isRead = (list) => read.some(({ name }) => name === list.name);
  const { register, idFormula } = form.entry ?? {};
  const updated = idFormula ? [listNamed(form, register) ?? { name: register }] : [];

  return {
    choices,
    choiceNames,
    sheets,
    sourceOf,
    /** A file that only `instance()` reads has to be declared by a row, as has one that is updated. */
    declarations: [...new Set([...inFiles.filter(isRead), ...updated])]
      .filter((list) => !isPulled(list) && selectsOf(list).length === 0)
      .map(({ name }) => ({ type: 'csv-external', name })),
    /** What an import needs to make each list again. */
    notes: (form.lists ?? []).map((list) => {
      const { rows, ...note } = list;
      return { ...note, [inWorkbook.has(list) ? 'choices' : 'sheet']: sheetNames.get(list) };
    }),
  };
};
