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

/** One page of a query, as `{ items, next }`. It costs the same at any depth, given an index. */
export const readPage = async (query, { cursor, limit = MAX_PAGE_SIZE }, { by, direction }) => {
  const columns = Object.keys(by);
  let page = columns.reduce((sorted, column) => sorted.orderBy(column, direction), query);
  if (cursor) {
    const last = sql.join(readCursor(cursor, Object.values(by)));
    const place = sql.join(columns.map((column) => sql.ref(column)));
    page = page.where(sql`(${place})`, direction === 'asc' ? '>' : '<', sql`(${last})`);
  }
  const items = await page.limit(limit + 1).execute();
  if (items.length <= limit) return { items, next: null };
  items.pop();
  const values = columns.map((column) => items.at(-1)[column.split('.').at(-1)]);
  return { items, next: Buffer.from(JSON.stringify(values)).toString('base64url') };
};
