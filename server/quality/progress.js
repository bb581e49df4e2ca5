import { todayOf } from '../../domain/calendar.js';
import { entryOf } from '../../domain/memoize.js';
import { addCount, inOrder, medianOf } from '../../domain/summary/statistics.js';
import { sortedByName } from '../../domain/typed/compareNames.js';
import { projectsWithMembers } from '../access/roles.js';
import { findRows } from '../db/rows.js';
import { findMatches, keysOf } from '../submissions/matching.js';
import { inspectForm } from './flagging.js';
import { readTargetProgress } from './targets.js';

const startWork = () => ({
  ...{ total: 0, rejected: 0, flagged: 0, answered: 0, dontKnow: 0 },
  days: new Map(),
  durations: [],
  lastSyncedAt: null,
});

const noteSync = (work, syncedAt) => {
  if (syncedAt > (work.lastSyncedAt ?? '')) work.lastSyncedAt = syncedAt;
};

const addRecord = (work, { status, syncedAt, day, seconds, answered, dontKnow }, flags) => {
  noteSync(work, syncedAt);
  work.total += 1;
  work.rejected += Number(status === 'rejected');
  work.flagged += Number(flags.length > 0);
  work.answered += answered;
  work.dontKnow += dontKnow;
  addCount(work.days, day);
  if (seconds !== null) work.durations.push(seconds);
};

const describeWork = ({ days, durations, ...counts }) => ({
  ...counts,
  medianSeconds: medianOf(inOrder(durations)),
  days: Object.fromEntries(days),
});

const listFieldStaff = async (db, projectId) => {
  const rows = await projectsWithMembers(db, (eb) => eb('memberships.role', '=', 'field'))
    .select('memberships.userId')
    .where('projects.id', '=', projectId)
    .execute();
  return rows.flatMap(({ userId }) => userId ?? []);
};

/** The reply of `GET /forms/:id/progress`. Field staff who sent nothing are in it too. */
export const readProgress = async (app, { userId, access }, query) => {
  const { db } = app;
  const wanted = { ...query, sort: undefined };
  const keys = keysOf(await findMatches(app, userId, wanted, { needs: 'viewAllSubmissions' }));
  const staff = query.submittedBy || query.mine ? [] : await listFieldStaff(db, access.projectId);
  const byPerson = new Map(staff.map((id) => [id, startWork()]));
  const team = startWork();
  await inspectForm(app, query.formId, { keys, timeZone: access.timeZone }, (record, flags) => {
    addRecord(team, record, flags);
    addRecord(entryOf(byPerson, record.submittedBy, startWork), record, flags);
  });

  const users = await findRows(db, 'users', [...byPerson.keys()], ['name']);
  const syncs = await findRows(db, 'lastSyncs', [...byPerson.keys()], ['syncedAt']);
  syncs.forEach(({ id, syncedAt }) => noteSync(byPerson.get(id), syncedAt));
  const people = [...byPerson].map(([id, work]) => ({
    ...users.get(id),
    ...describeWork(work),
  }));
  return {
    ...describeWork(team),
    today: todayOf(access),
    people: sortedByName(people),
    target: await readTargetProgress(app, userId, query),
  };
};
