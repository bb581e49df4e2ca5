import { setImmediate as nextTurn } from 'node:timers/promises';
import { readPage } from '../db/paging.js';

const OLDEST_FIRST = { by: { capturedMs: 'number', seq: 'number' }, direction: 'asc' };

/** Visits all that a query on `submissions` finds, a page at a time, letting reads in between. */
export const eachPage = async (query, visit) => {
  let cursor;
  do {
    const page = await readPage(query.select(['capturedMs', 'seq']), { cursor }, OLDEST_FIRST);
    await visit(page.items);
    cursor = page.next;
    if (cursor) await nextTurn();
  } while (cursor);
};
