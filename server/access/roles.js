import { can, ROLES } from '../../domain/roles.js';

export const rolesThatCan = (action) => ROLES.filter((role) => can(role, action));

const SEE_EVERY_PROJECT = rolesThatCan('viewAllProjects');

/** True where a row of `memberships` opens a row of `projects` to its holder. */
const opensProject = (eb) =>
  eb.and([
    eb('memberships.orgId', '=', eb.ref('projects.orgId')),
    eb('memberships.status', '=', 'active'),
    eb.or([
      eb('memberships.role', 'in', SEE_EVERY_PROJECT),
      eb.exists(
        eb
          .selectFrom('projectMembers')
          .select('projectMembers.userId')
          .whereRef('projectMembers.projectId', '=', 'projects.id')
          .whereRef('projectMembers.userId', '=', 'memberships.userId'),
      ),
    ]),
  ]);

const heldBy = (userId) => (join) => join.on('memberships.userId', '=', userId).on(opensProject);

/**
 * A query on the projects in which a user may do `action`, joined to their row of `memberships`.
 * By default that leaves out those where they are only a viewer.
 */
export const visibleProjects = (db, userId, action = 'viewProject') =>
  db
    .selectFrom('projects')
    .innerJoin('memberships', heldBy(userId))
    .where('memberships.role', 'in', rolesThatCan(action));

/** `{ orgId, projectId, timeZone, role }`, with a null role for an outsider; undefined if unknown. */
export const accessToProject = (db, userId, projectId) =>
  db
    .selectFrom('projects')
    .leftJoin('memberships', heldBy(userId))
    .select(['projects.orgId', 'projects.id as projectId', 'timeZone', 'memberships.role'])
    .where('projects.id', '=', projectId)
    .executeTakeFirst();

/** `{ orgId, role }`, with a null role for an outsider; undefined if there is no such organisation. */
export const accessToOrg = (db, userId, orgId) =>
  db
    .selectFrom('orgs')
    .leftJoin('memberships', (join) =>
      join
        .onRef('memberships.orgId', '=', 'orgs.id')
        .on('memberships.userId', '=', userId)
        .on('memberships.status', '=', 'active'),
    )
    .select(['orgs.id as orgId', 'memberships.role'])
    .where('orgs.id', '=', orgId)
    .executeTakeFirst();

/**
 * A query with a row for each project and each `wanted` row of `memberships` that opens it, those
 * of viewers included. A project with none has one row, of nulls.
 */
export const projectsWithMembers = (db, wanted) =>
  db.selectFrom('projects').leftJoin('memberships', (join) => join.on(opensProject).on(wanted));
