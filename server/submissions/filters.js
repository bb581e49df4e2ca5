import { sql } from 'kysely';
import { dayBounds } from '../../domain/calendar.js';
import { can } from '../../domain/roles.js';
import { visibleProjects } from '../access/roles.js';

/** Stops the database from choosing an index on this column, where a better one exists. */
const unindexed = (column) => sql`${sql.ref(`submissions.${column}`)} || ''`;

const conditionFor =
  (project, userId, { formId, status, from, to, mine }) =>
  (eb) => {
    const isOwnOnly = mine || !can(project.role, 'viewAllSubmissions');
    const column = (name) => (isOwnOnly ? unindexed(name) : `submissions.${name}`);
    return eb.and(
      [
        isOwnOnly && eb('submittedBy', '=', userId),
        formId ? eb(column('formId'), '=', formId) : eb(column('projectId'), '=', project.id),
        status && eb(column('status'), '=', status),
        from && eb('capturedMs', '>=', dayBounds(from, project.timeZone).start),
        to && eb('capturedMs', '<', dayBounds(to, project.timeZone).end),
      ].filter(Boolean),
    );
  };

/**
 * The submissions that a user may see and the filters keep, as one condition for each project.
 * Field users see only their own; dates are the project's, and include both ends.
 */
export const matchingSubmissions = async (db, userId, filters) => {
  const { projectId, formId } = filters;
  const formsProject = db
    .selectFrom('forms')
    .select('projectId')
    .where('id', '=', formId ?? '');
  const projects = await visibleProjects(db, userId)
    .select(['projects.id', 'timeZone', 'role'])
    .$if(Boolean(projectId), (query) => query.where('projects.id', '=', projectId))
    .$if(Boolean(formId), (query) => query.where('projects.id', '=', formsProject))
    .execute();
  return projects.map((project) => conditionFor(project, userId, filters));
};
