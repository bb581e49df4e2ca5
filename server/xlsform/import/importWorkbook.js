import { findDraftProblem } from '../../../domain/forms/findDraftProblem.js';
import { findFormProblems } from '../../../domain/forms/findFormProblems.js';
import { findFormulaProblem } from '../../../domain/forms/formulaProblems.js';
import { makeListFile } from '../../tables/listFile.js';
import Refusal from '../Refusal.js';
import { readWorkbook } from '../workbook/readWorkbook.js';
import { readForm } from './readForm.js';
import { headerOf } from './report.js';

const EXCERPT_LENGTH = 60;

/** The column that each part of a field's settings is read from. */
const COLUMN_OF_PART = {
  showIf: 'relevant',
  requiredIf: 'required',
  readOnlyIf: 'read_only',
  checks: 'constraint',
  formula: 'calculation',
  trigger: 'calculation',
  filter: 'choice_filter',
  repeat: 'repeat_count',
  default: 'default',
  recordName: 'instance_name',
};

/** Where in its cell a formula's problem is. */
const placeInCell = (form, { cells }, { part }) => {
  const column = COLUMN_OF_PART[part];
  const at = cells[column] ? findFormulaProblem(form, cells[column])?.params.at : undefined;
  if (at === undefined) return undefined;
  const start = Math.max(0, at - EXCERPT_LENGTH);
  const excerpt = (start > 0 ? '…' : '') + cells[column].slice(start, at + EXCERPT_LENGTH);
  return {
    code: 'inFormula',
    params: { column, position: at + 1, excerpt: excerpt.toWellFormed() },
  };
};

const reportProblems = (form, book, entries, report) => {
  const rowsOf = (isWanted) =>
    new Map(entries.filter(({ kind }) => isWanted(kind)).map(({ key, row }) => [key, row]));
  const [fieldRows, sectionRows] = [rowsOf((kind) => kind.type), rowsOf((kind) => kind.begins)];
  const rowUsing = (list) =>
    fieldRows.get(form.fields.find((field) => field.list === list)?.key) ??
    entries.find(({ row }) => row.texts.some((text) => text?.includes(list)))?.row;
  const rowOf = ({ key, section, part, params }) => {
    if (part === 'recordName') return book.settings.rows[0];
    if (part === 'entry') return book.entities.rows[0];
    if (part === 'lists') return rowUsing(params.list);
    return key ? fieldRows.get(key) : sectionRows.get(section);
  };
  const orHeader = (row) => row ?? headerOf(book.survey, 'type');

  for (const problem of findFormProblems(form)) {
    const row = orHeader(rowOf(problem));
    report.mustFix(row, problem.code, problem.params, placeInCell(form, row, problem));
  }

  const pictures = new Map();
  const need = (file, row) => file && !pictures.has(file) && pictures.set(file, row);
  for (const { row } of entries) {
    for (const { at, column } of row.headers) if (column === 'image') need(row.texts[at], row);
  }
  for (const { name, columns = [], rows } of form.lists) {
    for (const [at, column] of columns.entries()) {
      const row = /^picture($|::)/.test(column) && orHeader(rowUsing(name));
      if (row) rows.forEach((cells) => need(cells[at], row));
    }
  }
  pictures.forEach((row, file) => report.info(row, 'pictureMissing', { file }));
};

/**
 * Reads an XLSForm workbook as `{ form, report, language }`, with `language` or else the workbook's
 * default as the form's first. `listFiles` are its long lists, to be stored as files of the version.
 * Throws a `Refusal` when the file is not an XLSForm, or makes a form that is past a limit.
 */
export const importWorkbook = (bytes, options) => {
  const book = readWorkbook(bytes);
  const { form: read, report, entries, knownFiles } = readForm(book, options);
  const listFiles = read.lists
    .filter(({ file, rows }) => file && rows)
    .map((table) => ({ name: table.file, ...makeListFile({ table }) }));
  const form = {
    ...read,
    lists: read.lists.map(({ columns, rows, ...list }) =>
      list.file ? list : { ...list, columns, rows },
    ),
    files: listFiles.map(({ name, columns, rowCount }) => ({ name, columns, rowCount })),
  };

  const pastLimit = findDraftProblem(form);
  if (pastLimit) throw new Refusal(pastLimit.code, pastLimit.params);
  reportProblems(form, book, entries, report);

  const { lists, files, ...rest } = form;
  return {
    form: lists.length > 0 ? { ...rest, lists } : rest,
    report: report.list(),
    language: form.languages?.[0] ?? 'default',
    listFiles,
    knownFiles,
  };
};
