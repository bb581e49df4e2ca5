import { setImmediate as nextTurn } from 'node:timers/promises';
import { cursorAt, readPage, sortedAfter } from '../db/paging.js';
import { BY_CAPTURE } from './filters.js';

const OLDEST_FIRST = { by: BY_CAPTURE, direction: 'asc' };
const DIGESTS_AHEAD = 2;

/**
 * All that a query on `submissions` finds, a page at a time, letting other requests in between.
 * The database reads each page while the caller works on the one before, which is then emptied.
 */
export async function* pagesOf(query) {
  const withPlace = query.select(Object.keys(BY_CAPTURE));
  const read = (cursor) => readPage(withPlace, { cursor }, OLDEST_FIRST);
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

/**
 * The same, as what `digest(page, onEnd)` makes of each page of `limit` rows (see db/digests.js).
 * A page is asked for as soon as the one before has been read, so that their digests overlap.
 */
export async function* digestsOf(query, limit, digest) {
  const withPlace = query.select(Object.keys(BY_CAPTURE)).limit(limit);
  const coming = [];
  const read = (cursor) =>
    new Promise((onEnd, fail) => {
      coming.push(digest(sortedAfter(withPlace, cursor, OLDEST_FIRST), onEnd));
      coming.at(-1).catch(fail);
    });
  let end = await read();
  while (end.count === limit) {
    if (coming.length > DIGESTS_AHEAD) yield coming.shift();
    end = await read(cursorAt(end.last, OLDEST_FIRST));
  }
  yield* coming;
}
