import { findDraftProblem } from '../../../domain/forms/findDraftProblem.js';
import { findFormProblems } from '../../../domain/forms/findFormProblems.js';
import { MAX_NAME_LENGTH } from '../../../domain/limits.js';
import { undefuse } from '../markup.js';
import Refusal from '../Refusal.js';
import { readWorkbook } from '../workbook/readWorkbook.js';
import { choiceListsOf } from './choiceLists.js';
import { createDraft, refuseForm } from './draft.js';
import { NO_GROUP, openGroup } from './groups.js';
import { chooseLanguage } from './languages.js';
import { importQuestion } from './questions.js';
import { createReport, headerOf } from './report.js';
import { readFlag, readType } from './rowTypes.js';

/** The columns whose loss to a slip of the keyboard would change what a form does. */
const NEAR_MISSES = {
  relevant: /^rel[ae]v\w{1,5}$/,
  constraint: /^cons?t?r\w{2,6}$/,
  required: /^requi\w{1,4}$/,
};

const importSurvey = (rows, context) => {
  const { draft, report } = context;
  let group = NO_GROUP;
  for (const row of rows) {
    const kind = readType(row.cells.type);
    if (readFlag(row.cells.disabled)) {
      report.leftOut(row, 'disabled');
      draft.passOver(row.cells.name);
    } else if (kind.begins) {
      group = openGroup({ row, kind }, group, context);
      draft.passOver(row.cells.name);
    } else if (!kind.ends) {
      importQuestion({ row, kind }, group, context);
    } else if (kind.ends === group.begins) {
      group = group.outer;
    } else {
      report.leftOut(row, 'strayEnd');
    }
  }
  for (; group.row; group = group.outer) report.changed(group.row, 'unclosedGroup');
};

const reportWorkbook = (book, { report, language, languages }) => {
  const { survey, choices, settings, entities } = book;
  const others = languages.filter((one) => one !== language).join(', ');
  if (others) {
    report.leftOut(headerOf(survey, 'label'), 'otherLanguages', { language, languages: others });
  }
  for (const [column, pattern] of Object.entries(NEAR_MISSES)) {
    survey.columns
      .filter((heading) => heading !== column && pattern.test(heading))
      .forEach((heading) =>
        report.leftOut(headerOf(survey, heading), 'misspeltColumn', { column }),
      );
  }
  for (const sheet of [survey, choices]) {
    sheet.repeated.forEach((column) => report.leftOut(headerOf(sheet, column), 'repeatedColumn'));
  }
  if (settings.rows[0]?.cells.public_key) {
    report.leftOut({ ...settings.rows[0], cells: { name: 'public_key' } }, 'encryption');
  }
  entities.rows.forEach((row) => {
    const name = row.cells.list_name ?? row.cells.dataset;
    report.leftOut({ ...row, cells: { name } }, 'entities');
  });
};

const nameOf = ({ settings }, fileName) => {
  const { form_title: title, form_id: id } = settings.rows[0]?.cells ?? {};
  const name = title ?? (fileName.replace(/\.\w+$/, '').trim() || id) ?? 'Imported form';
  return undefuse(name).slice(0, MAX_NAME_LENGTH).toWellFormed();
};

/**
 * Reads an XLSForm workbook as `{ form, report, language }`, in the given language or its default.
 * Throws a `Refusal` when the file is not an XLSForm, or makes a form that is past a limit.
 */
export const importWorkbook = (bytes, { language, fileName = '' } = {}) => {
  const book = readWorkbook(bytes);
  // A row with none of these is a comment.
  const rows = book.survey.rows.filter(({ cells }) => cells.type ?? cells.name ?? cells.label);
  if (rows.length === 0) throw new Refusal('noQuestions');

  const report = createReport();
  const draft = createDraft(rows);
  const context = { ...chooseLanguage(book, language), report, draft };
  importSurvey(rows, { ...context, findList: choiceListsOf(book, context) });
  reportWorkbook(book, context);

  const pastLimit = findDraftProblem(draft.form);
  if (pastLimit) refuseForm(pastLimit);
  for (const { code, params, key } of findFormProblems(draft.form)) {
    report.mustFix(draft.rowOf(key) ?? headerOf(book.survey, 'type'), code, params);
  }
  return {
    form: { name: nameOf(book, fileName), ...draft.form },
    report: report.list(),
    language: context.language,
  };
};
