import { sql } from 'kysely';
import { answerTo } from '../../domain/answers/values.js';
import { MAX_MAP_COLORS } from '../../domain/limits.js';
import { entryOf } from '../../domain/memoize.js';
import { choicesAmong } from '../../domain/summary/questions.js';
import { sortedByName } from '../../domain/typed/compareNames.js';
import { findRows, inChunks } from '../db/rows.js';
import { breaksRule } from '../errors.js';
import { hasKeyIn } from '../submissions/filters.js';
import { findQuestions, readWithForms, RECORDS_PER_JOB } from '../summary/records.js';

/** What `colorBy` calls the columns that points can be coloured by. Anything else is a question's key. */
export const COLUMN_NAMED = new Map([
  ['meta/status', 'status'],
  ['meta/submittedBy', 'submittedBy'],
]);

/** The largest groups, in the order given. Points of the others get no group. */
const largestOf = (groups) => {
  const largest = groups.toSorted((one, other) => other.count - one.count).slice(0, MAX_MAP_COLORS);
  return groups.filter((group) => group.count > 0 && largest.includes(group));
};

/** A thread's job: `[seq, answer]` for each of these records. */
export const readAnswersTo = async (db, keys, key) =>
  (await readWithForms(db, keys, ['answers'])).map(({ row }) => [
    row.seq,
    String(answerTo(JSON.parse(row.answers), key) ?? ''),
  ]);

/** Sorts records by their answer to a choice: `[{ value, label, count, keys }]`. */
export const groupByAnswer = async (app, { projectId, formId, colorBy, language }, keys) => {
  const questions = formId ? await findQuestions(app.db, { formId, projectIds: [projectId] }) : [];
  const question = questions.find(({ key }) => key === colorBy);
  if (!['select', 'yesno'].includes(question?.type) || question.repeats.length > 0) {
    const message = 'Name a formId, and a single choice of it that is not personal or in a repeat';
    throw breaksRule('cannot_split', message, 'colorBy');
  }
  const byAnswer = new Map();
  const pages = app.threads.runOnPages('readAnswersTo', inChunks(keys, RECORDS_PER_JOB), colorBy);
  for await (const page of pages)
    for (const [seq, answer] of page) entryOf(byAnswer, answer, () => []).push(seq);
  const groups = choicesAmong(question, [...byAnswer.keys()].filter(Boolean), language).map(
    (choice) => {
      const own = byAnswer.get(choice.value) ?? [];
      return { ...choice, count: own.length, keys: own };
    },
  );
  return largestOf(groups);
};

const groupByColumn = async (db, points, column) => {
  const counted = await points
    .select((eb) => [`${column} as value`, eb.fn.countAll().as('count')])
    .groupBy(column)
    .execute();
  const values = counted.map(({ value }) => value);
  const users = await findRows(db, 'users', column === 'submittedBy' ? values : [], ['name']);
  const named = counted.map((one) => ({ ...one, name: users.get(one.value)?.name ?? one.value }));
  return largestOf(sortedByName(named).map(({ name, ...one }) => ({ ...one, label: name })));
};

/**
 * The `legend` of a query's points, and the SQL for a point's `group` in it. The groups are the
 * values of a `column`, or else the `groups` of `groupByAnswer`.
 */
export const readLegend = async (db, points, { column, groups: given }) => {
  const groups = given ?? (await groupByColumn(db, points, column));
  const cases = groups.map(({ value, keys }) => {
    const isIn = keys ? hasKeyIn(db, keys) : sql`${sql.ref(column)} = ${value}`;
    return sql`when ${isIn} then ${value}`;
  });
  return {
    legend: groups.map(({ keys, ...entry }) => entry),
    group: groups.length > 0 ? sql`case ${sql.join(cases, sql` `)} end` : undefined,
  };
};
