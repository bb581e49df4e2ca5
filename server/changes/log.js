import { hash } from 'node:crypto';
import { sql } from 'kysely';
import { ROLES } from '../../domain/roles.js';
import { ACCESS, hearsAllOf, TOPICS } from '../../domain/sync/topics.js';
import { visibleProjects } from '../access/roles.js';

// Past this many, it is cheaper for a device to read its lists again than to be told each row.
const MAX_IDS = 1000;
const QUICK_ROWS = 20_000;

const lastPosition = (db) =>
  db.selectFrom('changes').select((eb) => eb.fn.max('seq').as('position'));

/**
 * The log's last position, and the user's role in each project at that position. They come from
 * one statement, so that no write can fall between them.
 */
const readPresent = async (db, userId) => {
  const visible = visibleProjects(db, userId, 'viewPlan').select(['projects.id', 'role']);
  const rows = await db
    .selectFrom(lastPosition(db).as('last'))
    .leftJoin('changes', 'changes.seq', 'last.position')
    .leftJoin(visible.as('visible'), (join) => join.onTrue())
    .select(['position', 'loggedMs', 'visible.id', 'visible.role'])
    .orderBy('visible.id')
    .execute();
  const roles = Object.fromEntries(rows.flatMap(({ id, role }) => (id ? [[id, role]] : [])));
  return { position: rows[0].position ?? 0, loggedMs: rows[0].loggedMs ?? 0, roles };
};

/**
 * A cursor names a row of the log by its number and its time. If that row has expired it is gone.
 * After a restore, by any means, it is gone too, or a later change has taken its number.
 */
const readCursor = async (db, cursor = '') => {
  const [, seq, loggedMs, rolesDigest] = /^(\d{1,15})\.(\d{1,15})\.(\w+)$/.exec(cursor) ?? [];
  if (!seq) return undefined;
  const row = await db
    .selectFrom('changes')
    .select('seq')
    .where((eb) => eb.and({ seq: Number(seq), loggedMs: Number(loggedMs) }))
    .executeTakeFirst();
  return row && { position: row.seq, rolesDigest };
};

const isHeardBy = (userId, roles) => (eb) => {
  const isOwn = eb('userId', '=', userId);
  const orgIds = eb
    .selectFrom('memberships')
    .select('memberships.orgId')
    .where('memberships.userId', '=', userId)
    .where('status', '=', 'active');
  const inProjects = ROLES.flatMap((role) => {
    const projectIds = Object.keys(roles).filter((id) => roles[id] === role);
    if (projectIds.length === 0) return [];
    const topics = TOPICS.filter((topic) => hearsAllOf(role, topic));
    return [eb('projectId', 'in', projectIds).and(isOwn.or('topic', 'in', topics))];
  });
  const outsideProjects = eb('projectId', 'is', null).and(isOwn.or('orgId', 'in', orgIds));
  return eb.or([isOwn.and('topic', '=', 'members'), outsideProjects, ...inProjects]);
};

/** Sums up rows of the log by topic and project, the smallest group first. */
const readGroups = (heard, userId) =>
  heard
    .select((eb) => [
      'topic',
      'projectId',
      eb.fn.count('recordId').distinct().as('idCount'),
      eb.fn.max('erased').as('erased'),
      eb.fn.countAll().filterWhere('userId', '=', userId).as('ownCount'),
    ])
    .groupBy(['topic', 'projectId'])
    .orderBy('idCount')
    .execute();

/** Turns groups into the reply's changes, with the ids of as many groups as fit, newest first. */
const describeGroups = async (heard, groups) => {
  let room = MAX_IDS;
  const changes = groups.map(({ topic, projectId, idCount, erased }) => {
    room -= idCount;
    const hasIds = idCount > 0 && room >= 0;
    return { topic, projectId, ...(hasIds && { ids: [] }), ...(erased > 0 && { erased: true }) };
  });
  const named = changes.filter(({ ids }) => ids);
  if (named.length === 0) return changes;
  const idsIn = new Map(named.map(({ topic, projectId, ids }) => [topic + (projectId ?? ''), ids]));
  const group = sql`topic || coalesce("projectId", '')`;
  const rows = await heard
    .select([group.as('group'), 'recordId'])
    .where(group, 'in', [...idsIn.keys()])
    .groupBy(['topic', 'projectId', 'recordId'])
    .orderBy((eb) => eb.fn.max('seq'), 'desc')
    .execute();
  for (const row of rows) idsIn.get(row.group).push(row.recordId);
  // A change that names no row may bear on all of them.
  return changes.map(({ ids, ...change }) => (ids?.every(Boolean) ? { ...change, ids } : change));
};

/** What has changed for a user since a cursor. See `GET /changes` in docs/api.md. */
export const readChanges = async (db, userId, cursor) => {
  const { position, loggedMs, roles } = await readPresent(db, userId);
  const rolesDigest = hash('sha256', JSON.stringify(roles)).slice(0, 16);
  const present = { cursor: `${position}.${loggedMs}.${rolesDigest}`, position };
  const reset = { ...present, reset: true, roles, changes: [] };

  const since = await readCursor(db, cursor);
  if (!since) return reset;
  const heard = db
    .selectFrom('changes')
    .where('seq', '>', since.position)
    .where('seq', '<=', position)
    .where(isHeardBy(userId, roles));
  const groups = await readGroups(heard, userId);
  const ownAccess = groups.filter(({ topic, ownCount }) => topic === 'members' && ownCount > 0);
  // A new role in an organisation changes what nearly every route gives.
  if (ownAccess.some(({ projectId }) => !projectId)) return reset;
  const changes = [
    ...(await describeGroups(
      heard,
      groups.filter((group) => !ownAccess.includes(group)),
    )),
    // The roles alone would not show a project that was left and joined again.
    ...ownAccess.map(({ projectId }) => ({ topic: ACCESS, projectId, erased: !roles[projectId] })),
  ];
  // Rows expire from the oldest on. If the cursor's is still there, none was lost meanwhile.
  if (!(await readCursor(db, cursor))) return reset;
  return { ...present, ...(rolesDigest !== since.rolesDigest && { roles }), changes };
};

export const readLastPosition = async (db) =>
  (await lastPosition(db).executeTakeFirst()).position ?? 0;

/** Whether reading on from a cursor would hold up other requests. */
export const isFarBehind = async (db, cursor) =>
  (await readLastPosition(db)) - parseInt(cursor, 10) > QUICK_ROWS;
