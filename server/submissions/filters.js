import { sql } from 'kysely';
import { dayBounds } from '../../domain/calendar.js';
import { can } from '../../domain/roles.js';
import { visibleProjects } from '../access/roles.js';

/** The columns that lists are sorted by. */
export const BY_CAPTURE = { capturedMs: 'number', seq: 'number' };

const SHOWN_ON_MAP = ['submitted', 'approved'];

/** Stops the database from choosing an index on this column, where a better one exists. */
const unindexed = (column) => sql`${sql.ref(`submissions.${column}`)} || ''`;

const isOwnOnly = ({ role }, { mine }) => mine || !can(role, 'viewAllSubmissions');

/** The projects that a user may see and the filters allow: `{ id, timeZone, role }`. */
export const projectsToSearch = (db, userId, { projectId, formId }) =>
  visibleProjects(db, userId)
    .select(['projects.id', 'timeZone', 'role'])
    .$if(Boolean(projectId), (query) => query.where('projects.id', '=', projectId))
    .$if(Boolean(formId), (query) =>
      query.where(
        'projects.id',
        '=',
        db.selectFrom('forms').select('projectId').where('id', '=', formId),
      ),
    )
    .execute();

/** Sorts projects into groups within which the filters mean the same. */
export const groupAlike = (projects, filters) => {
  const groups = new Map();
  for (const project of projects) {
    const key = `${isOwnOnly(project, filters)} ${(filters.from ?? filters.to) && project.timeZone}`;
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(project);
  }
  return [...groups.values()];
};

/**
 * A query on the submissions that the filters keep in one group of projects. Field users see only
 * their own. Dates are the project's, and include both ends.
 */
export const matchingIn = (db, userId, projects, filters) => {
  const { formId, onMap, status = onMap && SHOWN_ON_MAP, from, to } = filters;
  const [{ timeZone }] = projects;
  const ownOnly = isOwnOnly(projects[0], filters);
  const column = (name) => (ownOnly || filters.withIds ? unindexed(name) : `submissions.${name}`);
  const [owner, ids] = formId ? ['formId', [formId]] : ['projectId', projects.map(({ id }) => id)];
  const conditions = (eb) => [
    filters.withIds && eb('submissions.id', 'in', filters.withIds.split(',')),
    ownOnly && eb('submittedBy', '=', userId),
    eb(column(owner), 'in', ids),
    status && eb(column('status'), 'in', [status].flat()),
    onMap && eb('lat', 'is not', null),
    from && eb('capturedMs', '>=', dayBounds(from, timeZone).start),
    to && eb('capturedMs', '<', dayBounds(to, timeZone).end),
  ];
  return db.selectFrom('submissions').where((eb) => eb.and(conditions(eb).filter(Boolean)));
};

/** The `seq` of each submission that the filters keep: project by project, the earliest captured first. */
export const listSubmissionKeys = async (db, userId, projects, filters) => {
  const lists = [];
  for (const project of projects) {
    const query = matchingIn(db, userId, [project], filters).select('seq');
    lists.push(await query.orderBy('capturedMs').orderBy('seq').execute());
  }
  return lists.flat().map(({ seq }) => seq);
};
