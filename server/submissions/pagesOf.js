import { readPage } from '../db/paging.js';
import { BY_CAPTURE } from './filters.js';

/** All that a query on `submissions` finds, a page at a time, the earliest captured first. */
export async function* pagesOf(query) {
  const withPlace = query.select(Object.keys(BY_CAPTURE));
  let cursor;
  do {
    const page = await readPage(withPlace, { cursor }, { by: BY_CAPTURE, direction: 'asc' });
    yield page.items;
    cursor = page.next;
  } while (cursor);
}
