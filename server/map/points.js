import { sql } from 'kysely';
import { entryOf } from '../../domain/memoize.js';
import { malformed } from '../errors.js';
import { withNames } from '../submissions/describe.js';
import { matchingIn, projectsToSearch } from '../submissions/filters.js';
import { readLegend } from './legend.js';

const MAX_FEATURES = 2000;
// Cells to a side. It keeps a reply near 250 kB even when most cells hold a single point.
const GRID = 30;

const DETAILS = ['id', 'status', 'capturedAt', 'accuracyM'];

/** Reads the `bbox` of a request. */
export const readBox = (text) => {
  const edges = text.split(',').map((part) => (part.trim() === '' ? NaN : Number(part)));
  const [west, south, east, north] = edges;
  if (edges.length !== 4 || !edges.every((edge) => Math.abs(edge) <= 360) || south > north) {
    throw malformed('bbox must be four numbers: west,south,east,north');
  }
  return { west, south, east, north };
};

/** Longitudes as they run across the box, which may cross the 180th meridian. */
const eastwards = (box) =>
  box && box.west > box.east
    ? sql`(case when lng < ${box.west} then lng + 360 else lng end)`
    : sql`lng`;

const within = (box) => (eb) => {
  if (!box) return eb.and([]);
  const sides = [eb('lng', '>=', box.west), eb('lng', '<=', box.east)];
  return eb.and([
    eb.between('lat', box.south, box.north),
    box.west > box.east ? eb.or(sides) : eb.and(sides),
  ]);
};

const wrapped = (lng) => (lng > 180 ? lng - 360 : lng);
const toMetre = (degrees) => Math.round(degrees * 1e5) / 1e5;

const feature = (lng, lat, properties) => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates: [lng, lat] },
  properties,
});

const collection = (features, legend) => ({ type: 'FeatureCollection', features, legend });

const withGroup = (query, group) => (group ? query.select(group.as('group')) : query);

const readSingles = async (query, group) => {
  const rows = await withNames(withGroup(query, group).select(['lat', 'lng', ...DETAILS]))
    .orderBy('capturedMs', 'desc')
    .orderBy('seq', 'desc')
    .limit(MAX_FEATURES)
    .execute();
  return rows.map(({ lat, lng, reviewedByName, deliveredByName, ...details }) =>
    feature(lng, lat, details),
  );
};

const extentOf = (x) => [
  sql`count(*)`.as('count'),
  sql`min(${x})`.as('west'),
  sql`min(lat)`.as('south'),
  sql`max(${x})`.as('east'),
  sql`max(lat)`.as('north'),
];

/** Joins the parts of a cell, one for each group of the legend. */
const joinParts = (parts) => {
  const each = (name) => parts.map((part) => part[name]);
  const count = each('count').reduce((sum, one) => sum + one);
  const meanOf = (name) => parts.reduce((sum, part) => sum + part[name] * part.count, 0) / count;
  return {
    ...{ count, x: meanOf('x'), y: meanOf('y'), last: parts[0].last },
    ...{ west: Math.min(...each('west')), south: Math.min(...each('south')) },
    ...{ east: Math.max(...each('east')), north: Math.max(...each('north')) },
    groups: Object.fromEntries(
      parts.flatMap((part) => (part.group ? [[part.group, part.count]] : [])),
    ),
  };
};

const readCells = async (query, x, { west, south, east, north }, group) => {
  const place = (value, low, high) =>
    sql`floor((${value} - ${low}) * ${GRID / (high - low + 1e-7)})`;
  const parts = await withGroup(query, group)
    .select([
      sql`${place(sql`lat`, south, north)} * ${GRID} + ${place(x, west, east)}`.as('cell'),
      ...extentOf(x),
      sql`avg(${x})`.as('x'),
      sql`avg(lat)`.as('y'),
      sql`max(seq)`.as('last'),
    ])
    .groupBy(group ? ['cell', 'group'] : 'cell')
    .execute();
  if (!group) return parts;
  const cells = new Map();
  for (const part of parts) entryOf(cells, part.cell, () => []).push(part);
  return [...cells.values()].map(joinParts);
};

const clusterOf = ({ count, groups, x, y, west, south, east, north }) => ({
  ...feature(toMetre(wrapped(x)), toMetre(y), { count, groups }),
  bbox: [wrapped(west), south, wrapped(east), north].map(
    // Rounded outwards, so that asking for this box finds every point of the cluster.
    (edge, index) => (index < 2 ? Math.floor(edge * 1e5) : Math.ceil(edge * 1e5)) / 1e5,
  ),
});

/** A project's points as GeoJSON. Past the limit, those that share a grid cell become a cluster. */
export const readMap = async (db, userId, { box, grouping, ...filters }) => {
  const projects = await projectsToSearch(db, userId, filters);
  if (projects.length === 0) return collection([]);

  const everywhere = matchingIn(db, userId, projects, { ...filters, onMap: true });
  const { legend, group } = grouping ? await readLegend(db, everywhere, grouping) : {};
  const points = everywhere.where(within(box));
  const x = eastwards(box);
  const extent = await points.select(extentOf(x)).executeTakeFirst();
  if (extent.count <= MAX_FEATURES) return collection(await readSingles(points, group), legend);

  const cells = await readCells(points, x, extent, group);
  const clusters = cells.filter(({ count }) => count > 1).sort((a, b) => b.count - a.count);
  const alone = cells.filter(({ count }) => count === 1).map(({ last }) => last);
  const singles =
    alone.length > 0
      ? await readSingles(db.selectFrom('submissions').where('seq', 'in', alone), group)
      : [];
  return collection([...clusters.map(clusterOf), ...singles], legend);
};
