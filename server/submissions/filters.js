import { sql } from 'kysely';
import { dayBounds } from '../../domain/calendar.js';
import { NOT_REJECTED, statusesIn } from '../../domain/reviews.js';
import { can } from '../../domain/roles.js';
import { visibleProjects } from '../access/roles.js';
import { isPostgres } from '../db/dialect.js';

/** The columns that lists are sorted by. */
export const BY_CAPTURE = { capturedMs: 'number', seq: 'number' };

// Later times are written with a sign, and would sort first as text.
const LAST_ISO_MS = Date.UTC(9999, 11, 31);

/** Stops the database from choosing an index on this column, where a better one exists. */
const unindexed = (column) => sql`${sql.ref(`submissions.${column}`)} || ''`;

const isOwnOnly = ({ role }, { mine }) => mine || !can(role, 'viewAllSubmissions');

/** True for the submissions whose `seq` is among these keys, of which there may be any number. */
export const hasKeyIn = (db, keys) =>
  isPostgres(db)
    ? sql`submissions.seq = any(${keys}::bigint[])`
    : sql`submissions.seq in (select value from json_each(${JSON.stringify(keys)}))`;

const wrongClockIn = (eb) =>
  eb
    .selectFrom('submissions')
    .select('seq')
    .whereRef('submissions.projectId', '=', 'projects.id')
    .where(sql.ref('clockFlagged'))
    .limit(1);

/** The projects that a user may see and the filters allow: `{ id, timeZone, role }`. */
export const projectsToSearch = (db, userId, { projectId, formId, from, to }) =>
  visibleProjects(db, userId)
    .select(['projects.id', 'timeZone', 'role'])
    .$if(Boolean(from ?? to), (query) => query.select((eb) => wrongClockIn(eb).as('wrongClock')))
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
 * A record with a wrong clock belongs to the day of its receipt, as in indicators. Testing for that
 * reads every row, so it is left out where no record has one.
 */
const isWithinDates = (eb, projects, { from, to }) => {
  const [{ timeZone }] = projects;
  const within = (column, write) =>
    eb.and(
      [
        from && eb(column, '>=', write(dayBounds(from, timeZone).start)),
        to && eb(column, '<', write(dayBounds(to, timeZone).end)),
      ].filter(Boolean),
    );
  const byCapture = within('capturedMs', Number);
  if (!projects.some(({ wrongClock }) => wrongClock)) return byCapture;
  const byReceipt = within('syncedAt', (ms) => new Date(Math.min(ms, LAST_ISO_MS)).toISOString());
  return eb.case().when(eb.ref('clockFlagged')).then(byReceipt).else(byCapture).end();
};

/**
 * A query on the submissions that the filters keep in one group of projects, as far as the database
 * can tell; matching.js does the rest, and its result may be given as `keys`. Field users see only
 * their own. Dates are the project's, and include both ends.
 */
export const matchingIn = (db, userId, projects, filters) => {
  const { formId, onMap, status = onMap && NOT_REJECTED, submittedBy, withIds, keys } = filters;
  const ownOnly = isOwnOnly(projects[0], filters);
  const isNarrow = ownOnly || submittedBy || withIds || keys;
  const column = (name) => (isNarrow ? unindexed(name) : `submissions.${name}`);
  const [owner, ids] = formId ? ['formId', [formId]] : ['projectId', projects.map(({ id }) => id)];
  const conditions = (eb) => [
    keys && hasKeyIn(db, keys),
    withIds && eb('submissions.id', 'in', withIds.split(',')),
    ownOnly && eb('submittedBy', '=', userId),
    submittedBy && eb('submittedBy', '=', submittedBy),
    eb(column(owner), 'in', ids),
    status && eb(column('status'), 'in', statusesIn(status)),
    onMap && eb('lat', 'is not', null),
    (filters.from ?? filters.to) && isWithinDates(eb, projects, filters),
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
