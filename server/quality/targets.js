import { NOT_REJECTED, statusesIn } from '../../domain/reviews.js';
import { choicesAmong } from '../../domain/summary/questions.js';
import { sumOf } from '../../domain/summary/statistics.js';
import { summarise } from '../../domain/summary/summarise.js';
import { findRow, upsertRows } from '../db/rows.js';
import { breaksRule } from '../errors.js';
import { tallyPages } from '../summary/counting.js';
import { findQuestions } from '../summary/records.js';

/**
 * @typedef {object} SampleTarget How many records a form should get. It is no part of a version.
 * @property {number} [total] Overall. Without it, the parts add up to it.
 * @property {string} [key] A single choice outside any repeat, such as the district.
 * @property {{ value: string, target: number }[]} [parts] For some of its choices.
 */

const findQuestion = async (db, formId, key, language) =>
  (await findQuestions(db, { formId }, language)).find(
    (one) => one.key === key && one.type === 'select' && one.repeats.length === 0,
  );

/** Stores a form's `SampleTarget`. One with no numbers takes it away. */
export const saveTarget = async (trx, { id, projectId }, { total, key, parts = [] }) => {
  if (parts.length > 0 && !(await findQuestion(trx, id, key))) {
    const message = 'A target can be set by a single choice that is not personal or in a repeat';
    throw breaksRule('cannot_split', message, 'key');
  }
  const target = JSON.stringify({
    total: total || undefined,
    ...(parts.length > 0 && { key, parts }),
  });
  if (target === '{}') await trx.deleteFrom('sampleTargets').where('id', '=', id).execute();
  else await upsertRows(trx, 'sampleTargets', ['id'], [{ id, projectId, target }]);
};

const countParts = async (app, userId, { formId, language }, { key, parts }) => {
  // A later version may have made the question personal, or changed its type.
  const question = key && (await findQuestion(app.db, formId, key, language));
  if (!question) return { parts: [] };
  const pages = await tallyPages(app, userId, { formId }, { keys: [key] });
  const counts = new Map(Object.entries(summarise(question, pages).counts));
  const targets = new Map(parts.map(({ value, target }) => [value, target]));
  const choices = choicesAmong(question, [...targets.keys()], language);
  return {
    key,
    label: question.label,
    parts: choices
      .filter(({ value }) => targets.has(value))
      .map((one) => ({
        ...one,
        target: targets.get(one.value),
        count: counts.get(one.value) ?? 0,
      })),
  };
};

/** A form's target with how far it is met, or null. Every record counts that is not rejected, whatever the filters. */
export const readTargetProgress = async (app, userId, query) => {
  const row = await findRow(app.db, 'sampleTargets', query.formId);
  if (!row) return null;
  const stored = JSON.parse(row.target);
  const split = await countParts(app, userId, query, stored);
  if (stored.total) {
    const { count } = await app.db
      .selectFrom('submissions')
      .select((eb) => eb.fn.countAll().as('count'))
      .where('formId', '=', query.formId)
      .where('status', 'in', statusesIn(NOT_REJECTED))
      .executeTakeFirst();
    return { total: stored.total, target: stored.total, count, ...split };
  }
  if (split.parts.length === 0) return null;
  // A surplus in one district does not make up for a lack in another.
  const count = sumOf(split.parts, (part) => Math.min(part.count, part.target));
  return { total: null, target: sumOf(split.parts, ({ target }) => target), count, ...split };
};
