import { sql } from 'kysely';
import { MAX_PAGE_SIZE } from '../../domain/limits.js';
import { malformed } from '../errors.js';

const readCursor = (cursor, types) => {
  let values;
  try {
    values = JSON.parse(Buffer.from(cursor, 'base64url'));
  } catch {
    values = null;
  }
  const fits = (type, index) =>
    type === 'number' ? Number.isSafeInteger(values[index]) : /^[\w:.+-]+$/.test(values[index]);
  if (!Array.isArray(values) || values.length !== types.length || !types.every(fits)) {
    throw malformed('The cursor is not one that this list gave');
  }
  return values.map((value, index) => (types[index] === 'number' ? value : String(value)));
};

/** The order of most lists. `by` maps the columns, which together are unique, to their types. */
export const oldestFirst = (table) => ({
  by: { [`${table}.createdAt`]: 'string', [`${table}.id`]: 'string' },
  direction: 'asc',
});

/** A query in order, from after a cursor if there is one. It costs the same at any depth, given an index. */
export const sortedAfter = (query, cursor, { by, direction }) => {
  const columns = Object.keys(by);
  const sorted = columns.reduce((partly, column) => partly.orderBy(column, direction), query);
  if (!cursor) return sorted;
  const last = sql.join(readCursor(cursor, Object.values(by)));
  const place = sql.join(columns.map((column) => sql.ref(column)));
  return sorted.where(sql`(${place})`, direction === 'asc' ? '>' : '<', sql`(${last})`);
};

export const cursorAt = (row, { by }) => {
  const values = Object.keys(by).map((column) => row[column.split('.').at(-1)]);
  return Buffer.from(JSON.stringify(values)).toString('base64url');
};

/** One page of a query, as `{ items, next }`. */
export const readPage = async (query, { cursor, limit = MAX_PAGE_SIZE }, order) => {
  const items = await sortedAfter(query, cursor, order)
    .limit(limit + 1)
    .execute();
  if (items.length <= limit) return { items, next: null };
  items.pop();
  return { items, next: cursorAt(items.at(-1), order) };
};

/**
 * One page of `rows`, drawn from several `runs`: queries on the same table that can each follow an
 * index, where their union could not. The order's last column must be unique by itself.
 */
export const readMergedPage = async (runs, rows, { cursor, limit }, order) => {
  const columns = Object.keys(order.by);
  const key = columns.at(-1);
  const tops = await Promise.all(
    runs.map((run) => readPage(run.select(columns), { cursor, limit: limit + 1 }, order)),
  );
  const sign = order.direction === 'asc' ? 1 : -1;
  const inOrder = (a, b) => {
    const column = columns.find((name) => a[name] !== b[name]);
    return a[column] < b[column] ? -sign : sign;
  };
  const first = tops
    .flatMap(({ items }) => items)
    .sort(inOrder)
    .slice(0, limit + 1);
  if (first.length === 0) return { items: [], next: null };
  return readPage(
    rows.where(
      key,
      'in',
      first.map((row) => row[key]),
    ),
    { limit },
    order,
  );
};
