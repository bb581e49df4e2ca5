import { MAX_PAGE_SIZE } from '../../domain/limits.js';
import { coverageOf } from '../../domain/registers/coverage.js';
import { valueOf } from '../../domain/registers/register.js';
import { can } from '../../domain/roles.js';
import { textInJson } from '../db/dialect.js';
import { readPage } from '../db/paging.js';
import { distinct, findRow, findRows } from '../db/rows.js';
import { notFound } from '../errors.js';
import { areasOf, findUses } from './registers.js';
import { entriesIn, entryFrom, findChanges, findRegister, HELD } from './stored.js';

const AS_ADDED = { by: { seq: 'number' }, direction: 'asc' };
const MAX_RECORDS_SHOWN = 500;

/** The register in a request's address, with its `caller`. Field staff find only those that forms use. */
export const openRegister = async (db, { params, userId, access: { role } }) => {
  const isOpen = can(role, 'viewAllEntries') || (await findUses(db, [params.id])).length > 0;
  if (!isOpen) throw notFound('register');
  return { ...(await findRegister(db, params.id)), caller: { userId, role } };
};

/** True of the entries in the caller's areas. One that has no area yet stays with whoever added it. */
const isInScope = (db, register) => (eb) => {
  const areas = areasOf(register, register.caller);
  if (!areas) return eb.lit(true);
  const area = textInJson(db, 'properties', register.areaProperty);
  return eb(area, 'in', areas).or(
    eb(area, 'is', null).and('createdBy', '=', register.caller.userId),
  );
};

const flagsFor = ({ caller }, { flags }) => (can(caller.role, 'viewAllEntries') ? flags : []);

export const describeEntry = (register, entry) => ({
  id: entry.id,
  label: entry.label,
  properties: Object.fromEntries(register.properties.map((name) => [name, valueOf(entry, name)])),
  state: entry.state,
  visits: entry.visits,
  flags: flagsFor(register, entry),
});

/** A page of an open register's entries in some `states`, in the order in which they were added. */
export const listEntries = async (db, register, { states, flagged, ...paging }) => {
  const query = entriesIn(db, register.id)
    .selectAll()
    .where('state', 'in', states)
    .where(isInScope(db, register))
    .$if(Boolean(flagged), (some) => some.where('flags', '!=', '[]'));
  const { items, next } = await readPage(query, paging, AS_ADDED);
  return { items: items.map((row) => describeEntry(register, entryFrom(row))), next };
};

/**
 * The entries that changed after a revision, oldest change first. One that the caller may no longer
 * have comes as `{ id, gone }`, unless it went by `startedAt`, when the device held nothing.
 */
export const readEntryChanges = async (db, register, { after = 0, startedAt = 0 }) => {
  const isShown = (eb) => eb('state', 'in', [...HELD, 'merged']).and(isInScope(db, register)(eb));
  const rows = await entriesIn(db, register.id)
    .selectAll()
    .select((eb) => eb.case().when(isShown(eb)).then(1).else(0).end().as('isShown'))
    .where('revision', '>', after)
    .where('revision', '<=', register.revision)
    .where((eb) => eb.or([isShown(eb), eb('revision', '>', startedAt)]))
    .orderBy('revision')
    .limit(MAX_PAGE_SIZE)
    .execute();
  const items = rows.map(entryFrom).map((entry) => {
    const { id, label, properties, state, mergedInto, visits } = entry;
    if (!entry.isShown) return { id, gone: true };
    const flags = flagsFor(register, entry);
    return { id, label, properties, state, visits, flags, ...(mergedInto && { mergedInto }) };
  });
  return {
    items,
    revision: rows.length < MAX_PAGE_SIZE ? register.revision : rows.at(-1).revision,
  };
};

/** A query for the ids of the records that name an entry, deleted ones included. */
export const recordsNaming = (db, registerId, entryId) =>
  db
    .selectFrom('entryVisits')
    .select('submissionId')
    .where((eb) => eb.and({ registerId, entryId }));

/** The `records` that name an entry, and the `changes` made to it, each newest first. */
export const readTimeline = async (db, registerId, entryId) => {
  const records = await db
    .selectFrom('submissions')
    .innerJoin('users', 'users.id', 'submittedBy')
    .innerJoin('formVersions', 'formVersions.formId', 'submissions.formId')
    .whereRef('formVersions.version', '=', 'formVersion')
    .where('submissions.id', 'in', recordsNaming(db, registerId, entryId))
    .select(['submissions.id', 'submissions.formId', 'status', 'capturedAt'])
    .select(['formVersions.name as formName', 'users.name as submittedByName'])
    .orderBy('capturedMs', 'desc')
    .limit(MAX_RECORDS_SHOWN)
    .execute();
  const stored = (await findChanges(db, registerId, [entryId])).get(entryId);
  const users = await findRows(db, 'users', distinct(stored, 'userId'), ['name']);
  const changes = stored.reverse().map(({ id, kind, creates, counts, isMerged, ...change }) => ({
    ...{ id, kind, creates, counts, isMerged, values: change.values },
    at: new Date(change.atMs).toISOString(),
    byName: users.get(change.userId).name,
  }));
  return { records, changes };
};

/** A job: how many entries a form reached in each period, and which it missed in `missedIn`. */
export const readCoverage = async (db, register, { formId, frequency, missedIn }, nowMs) => {
  const project = await findRow(db, 'projects', register.projectId);
  const entries = await entriesIn(db, register.id)
    .select(['id', 'sinceMs', 'archivedMs'])
    .where('state', 'in', HELD)
    .execute();
  const visits = await db
    .selectFrom('entryVisits')
    .select(['entryId', 'atMs'])
    .where((eb) => eb.and({ registerId: register.id, formId, counts: true }))
    .execute();
  return coverageOf({ entries, visits, frequency, project, nowMs }).map(
    ({ missedIds, ...period }) =>
      period.periodStart === missedIn ? { ...period, missedIds } : period,
  );
};
