import { sql } from 'kysely';
import { dayBounds } from '../../domain/calendar.js';
import { can } from '../../domain/roles.js';
import { visibleProjects } from '../access/roles.js';

/** The columns that lists are sorted by. */
export const BY_CAPTURE = { capturedMs: 'number', seq: 'number' };

const SHOWN_ON_MAP = ['submitted', 'approved'];

/** Stops the database from choosing an index on this column, where a better one exists. */
const unindexed = (column) => sql`${sql.ref(`submissions.${column}`)} || ''`;

const conditionFor =
  (project, userId, { formId, onMap, status = onMap && SHOWN_ON_MAP, from, to, mine }) =>
  (eb) => {
    const isOwnOnly = mine || !can(project.role, 'viewAllSubmissions');
    const column = (name) => (isOwnOnly ? unindexed(name) : `submissions.${name}`);
    return eb.and(
      [
        isOwnOnly && eb('submittedBy', '=', userId),
        formId ? eb(column('formId'), '=', formId) : eb(column('projectId'), '=', project.id),
        status && eb(column('status'), 'in', [status].flat()),
        onMap && eb('lat', 'is not', null),
        from && eb('capturedMs', '>=', dayBounds(from, project.timeZone).start),
        to && eb('capturedMs', '<', dayBounds(to, project.timeZone).end),
      ].filter(Boolean),
    );
  };

/**
 * The submissions that a user may see and the filters keep, as a `{ projectId, condition }` for
 * each project that allows the action. Field users see only their own. Dates are the project's,
 * and include both ends.
 */
export const matchingSubmissions = async (db, userId, filters, action = 'viewProject') => {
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
  return projects
    .filter(({ role }) => can(role, action))
    .map((project) => ({
      projectId: project.id,
      condition: conditionFor(project, userId, filters),
    }));
};
