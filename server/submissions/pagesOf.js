import { setImmediate as nextTurn } from 'node:timers/promises';
import { readPage } from '../db/paging.js';
import { BY_CAPTURE } from './filters.js';

const OLDEST_FIRST = { by: BY_CAPTURE, direction: 'asc' };

/** All that a query on `submissions` finds, a page at a time, letting other requests in between. */
export async function* pagesOf(query, limit) {
  const withPlace = query.select(Object.keys(BY_CAPTURE));
  let cursor;
  do {
    const { items, next } = await readPage(withPlace, { cursor, limit }, OLDEST_FIRST);
    yield items;
    cursor = next;
    if (cursor) await nextTurn();
  } while (cursor);
}
