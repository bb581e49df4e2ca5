import { randomUUID } from 'node:crypto';
import { definitionOf } from '../../domain/indicators/definition.js';
import { inChunks, upsertRows } from '../db/rows.js';
import { notFound } from '../errors.js';

/**
 * An indicator as the server works with it: its definition, its `projectId`, `position` and
 * `closedThrough`, and its project's `yearStartMonth`. The rest of the calendar is in `project`.
 */
const indicatorOf = ({ startDate, endDate, timeZone, projectClosedThrough, ...row }) => ({
  ...definitionOf({ ...row, ...JSON.parse(row.details) }),
  projectId: row.projectId,
  position: row.position,
  closedThrough: row.closedThrough,
  yearStartMonth: row.yearStartMonth,
  project: { startDate, endDate, timeZone, closedThrough: projectClosedThrough },
});

/** The rows of a query whose `column` is one of any number of values. */
export const readWhereIn = async (query, column, values) => {
  const pages = [];
  for (const chunk of inChunks(values))
    pages.push(await query.where(column, 'in', chunk).execute());
  return pages.flat();
};

/** Makes a function that gives the rows that have some value in `column`. */
export const rowsBy = (column, rows) => {
  const groups = new Map();
  for (const row of rows) {
    if (!groups.has(row[column])) groups.set(row[column], []);
    groups.get(row[column]).push(row);
  }
  return (value) => groups.get(value) ?? [];
};

/** A tally or a figure as JSON in two columns: the one called `name`, and `groups`. */
export const splitGroups = (name, { groups = {}, ...rest }) => ({
  [name]: JSON.stringify(rest),
  groups: JSON.stringify(groups),
});

/** The reverse. A row that was read without its `groups` gives none. */
export const joinGroups = (name, row) => ({
  ...JSON.parse(row[name]),
  groups: JSON.parse(row.groups ?? '{}'),
});

export const idsOf = (records) => records.map(({ id }) => id);

/** The indicators whose `column` is one of these values, in their saved order. */
export const findIndicators = async (db, column, values) => {
  const query = db
    .selectFrom('indicators')
    .innerJoin('projects', 'projects.id', 'indicators.projectId')
    .selectAll('indicators')
    .select(['startDate', 'endDate', 'timeZone', 'yearStartMonth'])
    .select('projects.closedThrough as projectClosedThrough')
    .orderBy('position');
  return (await readWhereIn(query, `indicators.${column}`, values)).map(indicatorOf);
};

export const requireIndicator = async (db, id) => {
  const [indicator] = await findIndicators(db, 'id', [id]);
  if (!indicator) throw notFound('indicator');
  return indicator;
};

/** The properties that have columns of their own: those of the first release. */
export const COLUMNS = [
  ...['id', 'nodeId', 'name', 'unit', 'baseline', 'target', 'direction', 'frequency'],
  ...['source', 'formId', 'fieldKey', 'aggregation', 'threshold', 'cumulative'],
];

/** Stores definitions, each with its `position`. */
export const storeIndicators = (trx, projectId, indicators) => {
  const rowOf = (indicator) => {
    const properties = Object.entries(definitionOf(indicator));
    const those = (isColumn) =>
      Object.fromEntries(properties.filter(([name]) => COLUMNS.includes(name) === isColumn));
    const { position } = indicator;
    return { ...those(true), projectId, position, details: JSON.stringify(those(false)) };
  };
  return upsertRows(trx, 'indicators', ['id'], indicators.map(rowOf));
};

/**
 * Every write that can move a project's figures calls this. The new stamp reaches open reports
 * through the change log, and outdates the progress that each server process remembers.
 */
export const stampFigures = (trx, projectId) =>
  upsertRows(trx, 'figureStamps', ['projectId'], [{ projectId, stamp: randomUUID() }]);
