import { hash } from 'node:crypto';
import { addEntry, moveLatest, withEntry } from '../../domain/indicators/counting.js';
import { emptyTally, isEmpty, sumOfTallies } from '../../domain/indicators/tally.js';
import { distinct, insertRows, upsertRows } from '../db/rows.js';
import { joinGroups, readWhereIn, splitGroups } from './stored.js';

const deleteWhere = (trx, table, which) =>
  trx
    .deleteFrom(table)
    .where((eb) => eb.and(which))
    .execute();

// An identity is often a person's name, and may be long, so only a digest of it is stored.
const digestOf = (countId, identity) =>
  hash('sha256', `${countId} ${identity}`, 'base64url').slice(0, 16);

const toKeep = ({ identity, ...entry }) => entry;

/** An identity's latest entries without this one. The one before it in its period takes its place. */
const withoutEntry = async (trx, subject, latest, { position, periodStart }) => {
  const others = latest.filter((entry) => entry.position !== position);
  if (others.length === latest.length) {
    await deleteWhere(trx, 'earlierEntries', { ...subject, position });
    return latest;
  }
  const previous = await trx
    .selectFrom('earlierEntries')
    .select('entry')
    .where((eb) => eb.and(subject))
    .where('position', '<', position)
    .orderBy('position', 'desc')
    .limit(1)
    .executeTakeFirst();
  const entry = previous && JSON.parse(previous.entry);
  if (entry?.periodStart !== periodStart) return others;
  await deleteWhere(trx, 'earlierEntries', { ...subject, position: entry.position });
  return [...others, entry];
};

/** Sorts the entries that have an identity by the count and the person or place that they are of. */
const subjectsOf = (moves) => {
  const subjects = new Map();
  for (const move of moves) {
    for (const side of ['removed', 'added']) {
      for (const entry of move[side].filter(({ identity }) => identity !== undefined)) {
        const identity = digestOf(move.countId, entry.identity);
        if (!subjects.has(identity)) subjects.set(identity, { move, removed: [], added: [] });
        subjects.get(identity)[side].push(toKeep(entry));
      }
    }
  }
  return subjects;
};

/** Keeps each identity's latest entry of every period, and the earlier ones in case it goes. */
const followIdentities = async (trx, moves) => {
  const subjects = subjectsOf(moves);
  const query = trx.selectFrom('latestEntries').select(['identity', 'entries']);
  const rows = await readWhereIn(query, 'identity', [...subjects.keys()]);
  const stored = new Map(rows.map(({ identity, entries }) => [identity, JSON.parse(entries)]));
  const [latestRows, earlierRows] = [[], []];
  for (const [identity, { move, removed, added }] of subjects) {
    const subject = { countId: move.countId, identity };
    const before = stored.get(identity) ?? [];
    let after = before;
    for (const entry of removed) after = await withoutEntry(trx, subject, after, entry);
    for (const entry of added) {
      const { latest, earlier } = withEntry(after, entry);
      after = latest;
      if (earlier) {
        earlierRows.push({
          ...subject,
          position: earlier.position,
          entry: JSON.stringify(earlier),
        });
      }
    }
    moveLatest(move.tallies, move.indicator, before, after);
    if (after.length === 0) await deleteWhere(trx, 'latestEntries', subject);
    else if (after !== before) latestRows.push({ ...subject, entries: JSON.stringify(after) });
  }
  await upsertRows(trx, 'latestEntries', ['identity'], latestRows);
  await insertRows(trx, 'earlierEntries', earlierRows);
};

const KEY = ['countId', 'periodStart', 'series'];
const keyOf = (row) => KEY.map((column) => row[column]).join(' ');

const addDifferences = async (trx, differences) => {
  if (differences.length === 0) return [];
  const query = trx
    .selectFrom('indicatorTallies')
    .selectAll()
    .where('countId', 'in', distinct(differences, 'countId'));
  const rows = await readWhereIn(query, 'periodStart', distinct(differences, 'periodStart'));
  const stored = new Map(rows.map((row) => [keyOf(row), joinGroups('tally', row)]));
  const [changes, kept] = [[], []];
  for (const { indicator, difference, ...place } of differences) {
    const before = stored.get(keyOf(place)) ?? {};
    const after = sumOfTallies([before, difference]);
    // A period whose last approval was reversed has no data, which is not the same as 0.
    if (isEmpty(after)) await deleteWhere(trx, 'indicatorTallies', place);
    else kept.push({ ...place, ...splitGroups('tally', after) });
    changes.push({ ...place, indicator, before, after });
  }
  await upsertRows(trx, 'indicatorTallies', KEY, kept);
  return changes;
};

/**
 * Applies moves, `{ countId, indicator, removed, added }`, with at most one for each count. Gives
 * each tally that changed, as `{ countId, indicator, series, periodStart, before, after }`.
 */
export const moveEntries = async (trx, given) => {
  const moves = given.map((move) => ({ ...move, tallies: emptyTally() }));
  for (const { indicator, removed, added, tallies } of moves) {
    for (const entry of removed) addEntry(tallies, indicator, entry, -1);
    for (const entry of added) addEntry(tallies, indicator, entry, 1);
  }
  await followIdentities(trx, moves);
  const differences = moves.flatMap(({ countId, indicator, tallies }) =>
    Object.entries(tallies).flatMap(([series, byPeriod]) =>
      Object.entries(byPeriod)
        .filter(([, difference]) => !isEmpty(difference))
        .map(([periodStart, difference]) => ({
          countId,
          periodStart,
          series,
          indicator,
          difference,
        })),
    ),
  );
  return addDifferences(trx, differences);
};
