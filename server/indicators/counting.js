import { LruMap } from 'toad-cache';
import { answerTo } from '../../domain/answers/values.js';
import { dayInZone, periodStartOf } from '../../domain/calendar.js';
import { addToTally, amountOf, EMPTY_TALLY, valueOfTally } from '../../domain/indicators/tally.js';
import { contentOf, findVersion } from '../forms/versions.js';
import { pagesOf } from '../submissions/pagesOf.js';
import { changeValues, deleteValues, refreshSummaries, storeValues } from './values.js';

// A published version never changes, and only its fields with special values matter here.
const specialFields = new LruMap(1000);

const specialFieldsOf = async (trx, { formId, formVersion }) => {
  const key = `${formId}/${formVersion}`;
  if (!specialFields.get(key)) {
    const { fields } = contentOf(await findVersion(trx, formId, formVersion));
    const special = fields.filter(({ specialValues }) => specialValues?.length);
    specialFields.set(key, new Map(special.map((field) => [field.key, field])));
  }
  return specialFields.get(key);
};

const entryIn = (map, key, make) => {
  if (!map.has(key)) map.set(key, make());
  return map.get(key);
};

/**
 * Maps each indicator to its periods, and those to how often each amount is added. Answers repeat,
 * so this leaves few of the slower exact additions. An approval that was reversed adds -1 times.
 */
const countAmounts = async (trx, indicators, submissions, timeZone) => {
  const counts = new Map(indicators.map((indicator) => [indicator, new Map()]));
  for (const submission of submissions) {
    const { clockFlagged, syncedAt, capturedMs, status } = submission;
    const fields = await specialFieldsOf(trx, submission);
    const answers = JSON.parse(submission.answers);
    const day = dayInZone(clockFlagged ? syncedAt : capturedMs, timeZone);
    const periods = new Map();
    for (const [indicator, byPeriod] of counts) {
      const { fieldKey, frequency } = indicator;
      const amount = amountOf(indicator, answerTo(answers, fieldKey), fields.get(fieldKey));
      if (amount !== undefined) {
        const periodStart = entryIn(periods, frequency, () => periodStartOf(day, frequency));
        const times = entryIn(byPeriod, periodStart, () => new Map());
        times.set(amount, (times.get(amount) ?? 0) + (status === 'approved' ? 1 : -1));
      }
    }
  }
  return counts;
};

const keyOf = ({ indicatorId, periodStart }) => `${indicatorId} ${periodStart}`;

/** Adds counts to `tallies`, a Map of value rows by `keyOf`, and gives the changes that it made. */
const addCounts = (tallies, counts) =>
  [...counts].flatMap(([indicator, byPeriod]) =>
    [...byPeriod].map(([periodStart, amounts]) => {
      const place = { indicatorId: indicator.id, periodStart };
      const stored = tallies.get(keyOf(place));
      const tally = addToTally(stored ?? EMPTY_TALLY, amounts);
      // A period whose last approval was reversed has no data, which is not the same as 0.
      const after = tally.submissions > 0 ? valueOfTally(indicator, tally) : null;
      const columns = { origin: 'computed', ...tally };
      tallies.set(keyOf(place), { ...place, ...columns, value: after });
      return { indicator, periodStart, before: stored?.value ?? null, after, columns };
    }),
  );

const readTallies = async (trx, counts) => {
  const ids = [...counts.keys()].map(({ id }) => id);
  const periods = new Set([...counts.values()].flatMap((byPeriod) => [...byPeriod.keys()]));
  if (periods.size === 0) return new Map();
  const rows = await trx
    .selectFrom('indicatorValues')
    .select(['indicatorId', 'periodStart', 'value', 'total', 'submissions'])
    .where('indicatorId', 'in', ids)
    .where('origin', '=', 'computed')
    .where('periodStart', 'in', [...periods])
    .execute();
  return new Map(rows.map((row) => [keyOf(row), row]));
};

const followFormReviews = async (trx, formId, submissions) => {
  const indicators = await trx
    .selectFrom('indicators')
    .innerJoin('projects', 'projects.id', 'indicators.projectId')
    .selectAll('indicators')
    .select('timeZone')
    .where('formId', '=', formId)
    .execute();
  if (indicators.length === 0) return;
  const counts = await countAmounts(trx, indicators, submissions, indicators[0].timeZone);
  await changeValues(trx, addCounts(await readTallies(trx, counts), counts));
};

/** Moves the computed values by what these reviews changed, without reading other submissions. */
export const followReviews = async (trx, reviewed) => {
  const counted = reviewed.filter((row) => [row.status, row.previousStatus].includes('approved'));
  for (const formId of new Set(counted.map((row) => row.formId))) {
    await followFormReviews(
      trx,
      formId,
      counted.filter((row) => row.formId === formId),
    );
  }
};

const recountForm = async (trx, formId, indicators, timeZone) => {
  const tallies = new Map();
  const approved = trx
    .selectFrom('submissions')
    .select(['formId', 'formVersion', 'status', 'clockFlagged', 'syncedAt', 'answers'])
    .where((eb) => eb.and({ formId, status: 'approved' }));
  for await (const page of pagesOf(approved)) {
    addCounts(tallies, await countAmounts(trx, indicators, page, timeZone));
  }
  await storeValues(trx, [...tallies.values()]);
};

/** Works these indicators' values out afresh, reading each form's approved submissions once. */
export const recount = async (trx, indicators, { timeZone }) => {
  for (const { id } of indicators) await deleteValues(trx, { indicatorId: id, origin: 'computed' });
  for (const formId of new Set(indicators.map((indicator) => indicator.formId).filter(Boolean))) {
    const readers = indicators.filter((indicator) => indicator.formId === formId);
    await recountForm(trx, formId, readers, timeZone);
  }
  await refreshSummaries(trx, indicators);
};

export const recountProject = async (trx, project) => {
  const query = trx.selectFrom('indicators').selectAll().where('projectId', '=', project.id);
  await recount(trx, await query.execute(), project);
};
