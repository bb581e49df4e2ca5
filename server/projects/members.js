import { insertRows } from '../db/rows.js';
import { breaksRule } from '../errors.js';
import { endLinksWithoutAccess } from '../links/ending.js';

/** The members of these projects, by name: `{ projectId, id, name, email, role }`. */
export const readProjectMembers = (db, projectIds) =>
  db
    .selectFrom('projectMembers')
    .innerJoin('projects', 'projects.id', 'projectMembers.projectId')
    .innerJoin('users', 'users.id', 'projectMembers.userId')
    .innerJoin('memberships', (join) =>
      join
        .onRef('memberships.orgId', '=', 'projects.orgId')
        .onRef('memberships.userId', '=', 'users.id'),
    )
    .select(['projectId', 'users.id', 'users.name', 'users.email', 'role'])
    .where('projectId', 'in', projectIds)
    .orderBy('users.name')
    .execute();

/**
 * Changes a project's team: `memberIds` replaces it, and the other two edit it. Whoever joins must
 * be an active member of the organisation.
 */
export const changeProjectMembers = async (trx, { id: projectId, orgId }, changes) => {
  const { memberIds, addMemberIds = [], removeMemberIds = [] } = changes;
  const colleagues = await trx
    .selectFrom('memberships')
    .select('userId')
    .where((eb) => eb.and({ orgId, status: 'active' }))
    .execute();
  const eligible = new Set(colleagues.map(({ userId }) => userId));
  const before = await trx
    .selectFrom('projectMembers')
    .select('userId')
    .where('projectId', '=', projectId)
    .execute();
  const beforeIds = before.map(({ userId }) => userId);
  const team = new Set([...(memberIds ?? beforeIds), ...addMemberIds]);
  for (const userId of removeMemberIds) team.delete(userId);
  if (![...team].every((userId) => eligible.has(userId))) {
    const message = 'Only members of the organisation can join its projects';
    throw breaksRule('not_a_member', message, 'memberIds');
  }
  // Rows of those who stay are left alone, since a device takes its own row's change for new access.
  for (const userId of beforeIds.filter((id) => !team.has(id))) {
    await trx
      .deleteFrom('projectMembers')
      .where((eb) => eb.and({ projectId, userId }))
      .execute();
    await endLinksWithoutAccess(trx, userId);
  }
  const joining = [...team].filter((id) => !beforeIds.includes(id));
  await insertRows(
    trx,
    'projectMembers',
    joining.map((userId) => ({ projectId, userId })),
  );
};
