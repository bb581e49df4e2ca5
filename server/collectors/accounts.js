import { randomUUID } from 'node:crypto';
import { visibleProjects } from '../access/roles.js';
import { endSessionsOf } from '../accounts/sessions.js';
import { NO_EMAIL } from '../accounts/users.js';
import { insertRows, now, updateRow } from '../db/rows.js';
import { ApiError } from '../errors.js';

/** Makes a field account on the project for each name, and gives them as `{ id, name }`. */
export const createCollectors = async (trx, { orgId, projectId }, names) => {
  const people = names.map((name) => ({ id: randomUUID(), name: name.trim() }));
  const common = { email: NO_EMAIL, createdAt: now() };
  const member = { ...common, orgId, role: 'field', status: 'active' };
  const insertEach = (table, rowOf) => insertRows(trx, table, people.map(rowOf));
  await insertEach('users', (person) => ({ ...person, ...common }));
  await insertEach('memberships', ({ id }) => ({ id: randomUUID(), userId: id, ...member }));
  await insertEach('projectMembers', ({ id }) => ({ projectId, userId: id }));
  return people;
};

/**
 * The project's collectors that this user may manage, as a map of id to name. Whoever issues a code
 * can sign in with it, so a collector who is also on a project beyond their reach is left out.
 */
export const findManagedCollectors = async (db, userId, projectId) => {
  const managed = visibleProjects(db, userId, 'manageCollectors').select('projects.id');
  const otherProjects = db
    .selectFrom('projectMembers as others')
    .select('others.projectId')
    .whereRef('others.userId', '=', 'users.id')
    .where('others.projectId', 'not in', managed);
  const rows = await db
    .selectFrom('projectMembers as team')
    .innerJoin('users', 'users.id', 'team.userId')
    .select(['users.id', 'users.name'])
    .where('team.projectId', '=', projectId)
    .where('users.email', '=', NO_EMAIL)
    .where((eb) => eb.not(eb.exists(otherProjects)))
    .execute();
  return new Map(rows.map(({ id, name }) => [id, name]));
};

/** These collectors as `{ id, name }`, if the caller may manage every one of them. */
export const requireManagedCollectors = async (trx, { userId, access }, ids) => {
  const managed = await findManagedCollectors(trx, userId, access.projectId);
  if (!ids.every((id) => managed.has(id))) {
    const message =
      'You can do this only for a collector who is on no project but yours. Ask an admin.';
    throw new ApiError(403, 'not_your_collector', message);
  }
  return [...new Set(ids)].map((id) => ({ id, name: managed.get(id) }));
};

/** Signs a collector out everywhere. A lost phone cannot repeat its sign-in either. */
export const signOutCollector = async (trx, id) => {
  await endSessionsOf(trx, id);
  await updateRow(trx, 'signInCodes', id, { retryKey: null });
};
