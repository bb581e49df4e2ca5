import { MAX_PAGE_SIZE } from '../../../domain/limits.js';
import ApiError from '../../api/ApiError.js';

// These fetch a read's content: `{ data, next, lastRow, digest }`. `get(request, digest)` makes
// one request, alone or in a batch.

export const PAGE_SIZE = 50;
// For lists of records, which can be long: little enough to get through between two drops of a link.
const LIST_PAGE_SIZE = 250;
// Few enough to keep the address under the 8 kB that proxies allow.
const IDS_PER_REQUEST = 100;
const MAX_PUSHED_ROWS = 1000;

const withParams = (request, params) => ({ ...request, params: { ...params, ...request.params } });

const pageIn = ({ data: { items, next }, digest }) => {
  if (!Array.isArray(items)) throw new ApiError({ code: 'notOurServer' });
  return { data: items, next, lastRow: next ? items.at(-1) : undefined, digest };
};

/** The rows of a repeat share their record's id. */
const identityOf = ({ id, path }) => (path ? `${id}/${path}` : id);

const withNextPage = async (get, request, { data, next }, limit) => {
  const page = pageIn(await get(withParams(request, { limit, cursor: next })));
  // A row that changed may have been fetched by its id before its page was.
  const repeated = new Set(page.data.map(identityOf));
  const earlier = data.filter((row) => !row.id || !repeated.has(identityOf(row)));
  return { ...page, data: [...earlier, ...page.data], digest: undefined };
};

/** Adds pages while `needsMore`. An error carries the pages so far, as `partial`. */
const withPagesWhile = async (get, request, first, limit, needsMore) => {
  let content = first;
  try {
    while (content.next && needsMore(content))
      content = await withNextPage(get, request, content, limit);
  } catch (error) {
    throw Object.assign(new ApiError({ ...error, message: error.message, cause: error }), {
      partial: content,
    });
  }
  return content;
};

/** A paged read's content with one more page. */
export const fetchMore = (get, read, arg, content) =>
  withNextPage(get, read.request(arg), content, PAGE_SIZE);

/** Whether new rows have pushed some of those on screen out of the pages fetched so far. */
const fallsShortOf = (shown, { data, lastRow }, order) => {
  const last = shown.data.at(-1);
  if (!last || !order || data.length >= shown.data.length + MAX_PUSHED_ROWS) return false;
  return order(lastRow, last) <= 0 && !data.some(({ id }) => id === last.id);
};

/** Fetches all of a read again. A paged one that `isShown` keeps the rows that it has loaded. */
const fetchWhole = async (get, read, arg, { base, isShown }) => {
  const request = read.request(arg);
  if (!read.kind || read.kind === 'one') {
    const reply = await get(request, base?.digest);
    if (reply.isUnchanged) return base;
    return { data: read.decode ? read.decode(reply) : reply.data, digest: reply.digest };
  }
  const wanted =
    read.kind === 'list' ? Infinity : Math.max(PAGE_SIZE, isShown ? base.data.length : 0);
  const limit = Math.min(wanted, read.byRow ? LIST_PAGE_SIZE : MAX_PAGE_SIZE);
  const first = await get(withParams(request, { limit }), base?.digest);
  if (first.isUnchanged) return base;
  const needsMore = (content) =>
    content.data.length < wanted ||
    (isShown && fallsShortOf(base, content, read.byRow?.order(arg)));
  return withPagesWhile(get, request, pageIn(first), limit, needsMore);
};

/**
 * A list's rows once those with `ids` are replaced by the ones `found`. Rows that sort after the
 * last page loaded are left for their own page.
 */
const mergeRows = ({ data, lastRow }, ids, found, order) => {
  const changed = new Set(ids);
  const inReach = found.filter((row) => !lastRow || order(row, lastRow) <= 0);
  const added = new Map(inReach.map((row) => [row.id, row]));
  const kept = data.flatMap((row) => {
    const now = changed.has(row.id) ? added.get(row.id) : row;
    added.delete(row.id);
    return now ? [now] : [];
  });
  return inReach.length === 0 && kept.length === data.length
    ? data
    : [...added.values(), ...kept].sort(order);
};

const fetchRows = async (get, read, arg, base, ids) => {
  const found = [];
  for (let at = 0; at < ids.length; at += IDS_PER_REQUEST) {
    const withIds = ids.slice(at, at + IDS_PER_REQUEST).join();
    const request = withParams(read.request(arg), { withIds, limit: IDS_PER_REQUEST });
    found.push(...pageIn(await get(request)).data);
  }
  const data = mergeRows(base, ids, found, read.byRow.order(arg));
  const content = data === base.data ? base : { ...base, data, digest: undefined };
  // A whole list goes on from where its download broke off. A paged one is topped up once thin.
  const [limit, wanted] =
    read.kind === 'list' ? [LIST_PAGE_SIZE, Infinity] : [PAGE_SIZE, PAGE_SIZE / 2];
  return withPagesWhile(get, read.request(arg), content, limit, (it) => it.data.length < wanted);
};

/** A read's present content, by the cheapest way from `base`, given the `ids` that have changed. */
export const fetchContent = (get, read, arg, { base, ids, isShown } = {}) => {
  const isFew = base && ids && ids.length <= Math.max(PAGE_SIZE, base.data.length);
  return isFew && read.byRow?.order(arg)
    ? fetchRows(get, read, arg, base, ids)
    : fetchWhole(get, read, arg, { base, isShown });
};
