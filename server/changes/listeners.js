import { hearsAllOf } from '../../domain/sync/topics.js';
import { projectsWithMembers } from '../access/roles.js';

/** The ids of the users who hear of any change after one position of the log, up to another. */
export const findListeners = async (db, after, upTo) => {
  const recent = db.selectFrom('changes').where('seq', '>', after).where('seq', '<=', upTo);
  const topics = recent.select(['topic', 'projectId']).distinct().as('topics');
  const [owners, inOrgs, inProjects] = await Promise.all([
    recent.select('userId').distinct().execute(),
    db
      .selectFrom('memberships')
      .select('userId')
      .where('orgId', 'in', recent.select('changes.orgId'))
      .where('status', '=', 'active')
      .execute(),
    projectsWithMembers(db, (eb) => eb.lit(true))
      .innerJoin(topics, 'topics.projectId', 'projects.id')
      .select(['memberships.userId', 'role', 'topic'])
      .execute(),
  ]);
  const hearing = inProjects.filter(({ role, topic }) => hearsAllOf(role, topic));
  return new Set([...owners, ...inOrgs, ...hearing].map(({ userId }) => userId));
};
