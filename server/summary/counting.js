import { setImmediate as nextTurn } from 'node:timers/promises';
import { MAX_SUMMARY_GROUPS } from '../../domain/limits.js';
import { NOT_REJECTED } from '../../domain/reviews.js';
import { SPLITTING_TYPES } from '../../domain/summary/conditions.js';
import { groupsIn, summarise, totalOf } from '../../domain/summary/summarise.js';
import { startTally } from '../../domain/summary/tally.js';
import { inChunks } from '../db/rows.js';
import { breaksRule } from '../errors.js';
import { findMatches, keysOf } from '../submissions/matching.js';
import { findQuestions, readWithForms, RECORDS_PER_JOB } from './records.js';

const FACTS = ['id', 'capturedAt', 'startedAt', 'language', 'username'];

/** A thread's job: the `tallies` of some matches. With `keys`, only those questions are counted. */
export const tallyMatches = async (db, matches, { by, keys }) => {
  const records = await readWithForms(db, keysOf(matches), [...FACTS, 'answers']);
  const bySeq = new Map(records.map((record) => [record.row.seq, record]));
  const { add, tallies } = startTally({ by, keys });
  let parsed;
  for (const { seq, path } of matches.filter((match) => bySeq.has(match.seq))) {
    const { form, row } = bySeq.get(seq);
    if (parsed?.seq !== seq) parsed = { seq, answers: JSON.parse(row.answers) };
    add(form, parsed.answers, row, path);
  }
  return tallies;
};

const requireSplit = (questions, key) => {
  const question = questions.find((one) => one.key === key);
  if (SPLITTING_TYPES.includes(question?.type)) return question;
  const message = `“${key}” must be a choice, text, number or date that is not personal`;
  throw breaksRule('cannot_split', message, 'by');
};

/** Counts the records that a query keeps, a page at a time in the threads. Gives each page's tallies. */
export const tallyPages = async (app, userId, query, { by, keys }) => {
  const wanted = { status: NOT_REJECTED, ...query, sort: undefined };
  const matches = await findMatches(app, userId, wanted, { needs: 'viewAllSubmissions' });
  const split = by && { key: by.key, repeats: by.repeats };
  const chunks = inChunks(matches, RECORDS_PER_JOB);
  const [pages, groups] = [[], new Set()];
  for await (const page of app.threads.runOnPages('tallyMatches', chunks, { by: split, keys })) {
    pages.push(page);
    page.forEach((_, group) => group && groups.add(group));
    if (groups.size > MAX_SUMMARY_GROUPS) {
      const message = `“${by.label}” has more than ${MAX_SUMMARY_GROUPS} different answers`;
      throw breaksRule('too_many_groups', message, 'by');
    }
  }
  return pages;
};

/** The reply of `GET /forms/:id/summary`. */
export const readSummary = async (app, userId, { by: byKey, first, ...query }) => {
  const { formId, repeat, language } = query;
  const all = await findQuestions(app.db, { formId }, language);
  const by = byKey ? requireSplit(all, byKey) : undefined;
  const shown = all.filter(({ repeats }) => !repeat || repeats.includes(repeat));
  const wanted = shown.slice(0, first);
  const pages = await tallyPages(app, userId, query, { by, keys: wanted.map(({ key }) => key) });

  const groups = by && groupsIn(pages, by, query);
  const questions = [];
  for (const question of wanted) {
    questions.push(summarise(question, pages, { groups, language }));
    // Sorting every question's numbers at one go would hold up other requests.
    await nextTurn();
  }
  return {
    name: all[0]?.uses[0].form.name,
    total: totalOf(pages, repeat),
    questionCount: shown.length,
    by: by && { ...by, uses: undefined, groups },
    questions,
  };
};
