import { can } from '../../domain/roles.js';
import { projectsWithMembers } from '../access/roles.js';

const findPeople = (db, projectIds, concernedIds) =>
  projectsWithMembers(db, (eb) =>
    eb.or([
      eb('role', '!=', 'field'),
      ...(concernedIds.length > 0 ? [eb('memberships.userId', 'in', concernedIds)] : []),
    ]),
  )
    .leftJoin('ruleLists', 'ruleLists.projectId', 'projects.id')
    .leftJoin('users', 'users.id', 'memberships.userId')
    .select(['projects.id', 'projects.name', 'projects.status', 'startDate', 'timeZone', 'rules'])
    .select(['memberships.userId', 'role', 'users.name as userName'])
    .where('projects.id', 'in', projectIds)
    .execute();

/**
 * For each of these projects, by id: its details, its `rules`, and the `people` who work in it, as
 * `{ userId, role, name }`. Field users are left out unless concerned.
 */
export const readAudiences = async (db, projectIds, concernedIds) => {
  const audiences = new Map();
  for (const row of await findPeople(db, projectIds, concernedIds)) {
    const { id, name, status, startDate, timeZone, rules, userId, role, userName } = row;
    if (!audiences.has(id)) {
      const project = { id, name, status, startDate, timeZone, rules: JSON.parse(rules ?? '[]') };
      audiences.set(id, { ...project, people: [] });
    }
    if (can(role, 'viewProject')) audiences.get(id).people.push({ userId, role, name: userName });
  }
  return audiences;
};

/** The same for one project. */
export const readAudience = async (db, projectId, concernedIds = []) =>
  (await readAudiences(db, [projectId], concernedIds)).get(projectId);
