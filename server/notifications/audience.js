import { projectAccess } from '../access/roles.js';
import { compiledOnce } from '../db/compiled.js';

const findProjects = compiledOnce((db, projectIds) =>
  db
    .selectFrom('projects')
    .leftJoin('ruleLists', 'ruleLists.projectId', 'projects.id')
    .select(['id', 'name', 'startDate', 'timeZone', 'rules'])
    .where('id', 'in', projectIds),
);

const findPeople = compiledOnce((db, projectIds, concernedIds) =>
  projectAccess(db)
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['projects.id as projectId', 'memberships.userId', 'role', 'users.name'])
    .where('projects.id', 'in', projectIds)
    .where((eb) =>
      eb.or([
        eb('role', '!=', 'field'),
        ...(concernedIds.length > 0 ? [eb('memberships.userId', 'in', concernedIds)] : []),
      ]),
    ),
);

/**
 * For each of these projects, by id: its `name`, `startDate`, `timeZone` and `rules`, and the
 * `people` who may see it, as `{ userId, role, name }`. Field users are left out unless concerned.
 */
export const readAudiences = async (db, projectIds, concernedIds) => {
  const audiences = new Map();
  for (const row of await findProjects(db, projectIds)) {
    audiences.set(row.id, { ...row, rules: JSON.parse(row.rules ?? '[]'), people: [] });
  }
  for (const person of await findPeople(db, projectIds, concernedIds)) {
    audiences.get(person.projectId).people.push(person);
  }
  return audiences;
};

/** The same for one project. */
export const readAudience = async (db, projectId, concernedIds = []) =>
  (await readAudiences(db, [projectId], concernedIds)).get(projectId);
