import { setImmediate as nextTurn } from 'node:timers/promises';
import { readPage } from '../db/paging.js';
import { BY_CAPTURE } from './filters.js';

const OLDEST_FIRST = { by: BY_CAPTURE, direction: 'asc' };

/**
 * All that a query on `submissions` finds, a page at a time, letting other requests in between.
 * The database reads each page while the caller works on the one before, which is then emptied.
 */
export async function* pagesOf(query, limit) {
  const withPlace = query.select(Object.keys(BY_CAPTURE));
  const read = (cursor) => readPage(withPlace, { cursor, limit }, OLDEST_FIRST);
  let coming = read();
  while (coming) {
    const { items, next } = await coming;
    coming = next && read(next);
    if (coming) {
      // A caller that stops early never hears of this page's failure.
      coming.catch(() => {});
      await nextTurn();
    }
    yield items;
    // The pg driver's array outlives its use, and would carry every row into V8's old generation.
    items.length = 0;
  }
}
