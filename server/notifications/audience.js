import { projectAccess } from '../access/roles.js';

/**
 * For each of these projects, by id: its `name`, `timeZone` and `rules`, and the `people` who may
 * see it, as `{ userId, role, name }`. Field users are left out unless they are concerned.
 */
export const readAudiences = async (db, projectIds, concernedIds = []) => {
  const projects = await db
    .selectFrom('projects')
    .leftJoin('ruleLists', 'ruleLists.projectId', 'projects.id')
    .select(['id', 'name', 'timeZone', 'rules'])
    .where('id', 'in', projectIds)
    .execute();
  const people = await projectAccess(db)
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['projects.id as projectId', 'memberships.userId', 'role', 'users.name'])
    .where('projects.id', 'in', projectIds)
    .where((eb) =>
      eb.or([
        eb('role', '!=', 'field'),
        ...(concernedIds.length > 0 ? [eb('memberships.userId', 'in', concernedIds)] : []),
      ]),
    )
    .execute();
  const audiences = new Map(
    projects.map((row) => [row.id, { ...row, rules: JSON.parse(row.rules ?? '[]'), people: [] }]),
  );
  for (const person of people) audiences.get(person.projectId).people.push(person);
  return audiences;
};
