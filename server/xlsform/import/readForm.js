import { isObject } from '../../../domain/forms/values.js';
import { MAX_FIELDS, MAX_NAME_LENGTH } from '../../../domain/limits.js';
import { renameReferences } from '../../../domain/xlsform/formulas.js';
import { withRegistersLinked } from '../../../domain/registers/asList.js';
import { readEntities } from '../entities.js';
import { restoreExact } from '../exactSettings.js';
import { EXTRA, fromJsonCell } from '../extraColumns.js';
import Refusal from '../Refusal.js';
import { reportRow, reportWorkbook } from './differences.js';
import { readLanguages } from './languages.js';
import { createLists, renamedChoicesOf } from './lists.js';
import { spellOutMatrices } from './matrices.js';
import { otherQuestionFor, readQuestion, readSection } from './questions.js';
import { createReport } from './report.js';
import { applyRenames, assignKeys, createKeys, readEntries } from './survey.js';

/** What our own export noted about the `form`, each `list` or each `file`. */
const notedIn = (book, about) =>
  book.fieldframe.rows
    .filter(({ cells }) => cells.about === about)
    .map(({ cells }) => fromJsonCell(cells.json))
    .filter((note) => isObject(note) && (about === 'form' || typeof note.name === 'string'));

const countUses = (entries) => {
  const counts = new Map();
  for (const { kind } of entries) counts.set(kind.list, (counts.get(kind.list) ?? 0) + 1);
  return (list) => counts.get(list);
};

/** Reads the entries in order. A group that holds no question has no effect, and is dropped. */
const readContent = (context) => {
  const { entries, questions, report, saveToOf } = context;
  const content = { fields: [], sections: [], metadata: [] };
  const filled = new Set();
  for (let { parent } of entries.filter(({ kind }) => kind.type)) {
    for (; parent && !filled.has(parent); parent = parent.parent) filled.add(parent);
  }
  for (const entry of entries) {
    const { row, kind, key } = entry;
    const note = fromJsonCell(row.cells[EXTRA.exact]);
    if (kind.source) content.metadata.push({ key, source: kind.source, ...saveToOf(entry) });
    reportRow(entry, report);
    if (filled.has(entry)) {
      content.sections.push(restoreExact(readSection(entry, context), note));
      report.leadTo(row, { section: key });
    } else if (kind.type) {
      const question = { entry, ...readQuestion(entry, context) };
      const field = restoreExact({ ...question.field, ...saveToOf(entry) }, note);
      questions.set(key, question);
      content.fields.push(field);
      if (kind.hasOther) content.fields.push(otherQuestionFor(entry, context));
      report.leadTo(row, { key });
      // An export's note may have settled what the constraint alone would leave to a guess.
      const guessed = field.specialValues === question.field.specialValues ? question.guessed : [];
      guessed.forEach((value) => report.toConfirm(row, 'specialValue', { value }));
    }
  }
  return content;
};

const nameOf = ({ form_title: title, form_id: id }, fileName) => {
  const name = title ?? (fileName.replace(/\.\w+$/, '').trim() || id) ?? '';
  return (
    name.replaceAll('\u2060', '').slice(0, MAX_NAME_LENGTH).toWellFormed().trim() || 'Imported form'
  );
};

/**
 * Reads a workbook's sheets as a `form` whose lists all have their rows in place. Also gives the
 * `report` so far, the survey's `entries`, and the `knownFiles` that an export of ours named.
 */
export const readForm = (book, { language, fileName = '' } = {}) => {
  // A row with none of these is a comment.
  const rows = book.survey.rows.filter(({ cells }) => cells.type ?? cells.name ?? cells.label);
  if (rows.length === 0) throw new Refusal('noQuestions');

  const wording = readLanguages(book, language);
  const report = createReport(wording);
  const all = readEntries(spellOutMatrices(rows, book.choices), report);
  if (all.filter(({ kind }) => kind.type).length > MAX_FIELDS) {
    throw new Refusal('tooManyFields', { limit: MAX_FIELDS });
  }
  const entries = all.filter(({ kind }) => !kind.fileExtension);
  const claimKey = createKeys(entries);
  const renamedKeys = assignKeys(entries, claimKey, report);
  const renamedChoices = renamedChoicesOf(book);
  applyRenames(entries, renamedKeys, renamedChoices);

  const context = { ...wording, report, entries, claimKey, renamedChoices, questions: new Map() };
  const lists = createLists(book, all, notedIn(book, 'list'), context);
  const { entry, saveToOf } = readEntities(book, entries, renamedKeys, report);
  const content = readContent({ ...context, lists, saveToOf, usesOf: countUses(entries) });
  reportWorkbook(book, report);

  const settings = book.settings.rows[0]?.cells ?? {};
  const about = {
    ...(wording.areNamed && { languages: wording.languages }),
    ...(content.metadata.length > 0 && { metadata: content.metadata }),
    ...(entry && { entry }),
    ...(settings.instance_name && {
      recordName: renameReferences(settings.instance_name, renamedKeys),
    }),
  };
  const form = {
    ...restoreExact(about, notedIn(book, 'form')[0]),
    name: nameOf(settings, fileName),
    fields: content.fields,
    sections: content.sections,
    lists: lists.finish(content.fields),
  };
  // The register that a form saves to is made when it is published, so its file is never missing.
  const own = entry ? [{ key: entry.register, properties: [] }] : [];
  return {
    form: withRegistersLinked(form, own),
    report,
    entries: all,
    knownFiles: notedIn(book, 'file'),
  };
};
