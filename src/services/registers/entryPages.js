import { MAX_PAGE_SIZE } from '../../../domain/limits.js';
import { compareNames } from '../../../domain/typed/compareNames.js';
import { newId } from '../newId.js';

/**
 * A device stores a register as the pages of changes that it downloaded, in order. So a changed
 * entry costs one small write, and nothing is read until a screen or a form needs the entries.
 * @typedef {object} Head What is stored of one register.
 * @property {string} epoch The change log's epoch when its download began.
 * @property {string} scope The server's mark for the entries that this user may have.
 * @property {number} revision It holds all changes up to here.
 * @property {number} startedAt The register's revision when its download began.
 * @property {number} erasures It holds no value from before this many erasures.
 * @property {number} [asOf] Once it is whole: it holds the user's own writes up to this counter.
 * @property {number[]} sizes How many entries each page has.
 * @property {number} compactSize How many they had in all when each entry was there once.
 * @property {string} generation Changes when the pages are written anew.
 */

const HEADS = 'registers/heads';
// A page with fewer entries than this takes in the next changes.
const SMALL_PAGE = 20;

const pageName = (id, number) => `registers/${id}/${number}`;
const pageNames = (id, head) => (head?.sizes ?? []).map((_, number) => pageName(id, number));

const byLabel = (one, other) => compareNames(one.label, other.label);

export const emptyHead = (details) => ({ ...details, sizes: [], generation: newId() });

/** Reads and writes the stored pages of one user's registers. Browser tabs take turns. */
export const createEntryPages = ({ store, tabs }) => {
  const loaded = new Map();

  const readHeads = async () => {
    const heads = await store.read(HEADS);
    return heads && !heads.unreadable ? heads : {};
  };
  const withHeads = (work) => tabs.lock('registers', async () => work(await readHeads()));

  /** Stores a head, or with none forgets the register, together with these pages by number. */
  const commit = (heads, id, head, pages = []) => {
    const put = Object.fromEntries(pages.map(([number, items]) => [pageName(id, number), items]));
    const remove = pageNames(id, heads[id]).slice(head?.sizes.length ?? 0);
    if (!head) loaded.delete(id);
    return store.commit({ put: { ...put, [HEADS]: { ...heads, [id]: head } }, remove });
  };

  /** Reads only the pages that are not in memory yet. One that is damaged costs a new download. */
  const readEntries = async (heads, id) => {
    const { generation, revision, sizes } = heads[id];
    const known = loaded.get(id)?.generation === generation ? loaded.get(id) : undefined;
    if (known?.revision === revision) return known.entries;
    const pages = await store.readMany(pageNames(id, heads[id]).slice(known?.lastPage ?? 0));
    if (!pages.every(Array.isArray)) return commit(heads, id, undefined);
    const byId = new Map(known?.entries.map((entry) => [entry.id, entry]));
    for (const item of pages.flat()) {
      if (item.gone) byId.delete(item.id);
      else byId.set(item.id, item);
    }
    const entries = [...byId.values()].sort(byLabel);
    loaded.set(id, { generation, revision, entries, lastPage: Math.max(0, sizes.length - 1) });
    return entries;
  };

  return {
    readHeads,

    /** A register's `head` and its `entries` by label; or nothing, if it is not stored. */
    read: (id) =>
      withHeads(async (heads) => {
        const entries = heads[id] && (await readEntries(heads, id));
        return entries && { head: heads[id], entries };
      }),

    /** Adds downloaded changes to `head`, unless the head that `was` stored has since moved on. */
    append: (id, { was, head }, { items, revision }) =>
      withHeads(async (heads) => {
        if (['generation', 'revision'].some((name) => heads[id]?.[name] !== was?.[name])) return;
        const isSmall = head.sizes.at(-1) < SMALL_PAGE;
        const number = head.sizes.length - Number(isSmall);
        const earlier = isSmall ? await store.read(pageName(id, number)) : [];
        if (!Array.isArray(earlier)) {
          await commit(heads, id, undefined);
          return;
        }
        const page = [...new Map([...earlier, ...items].map((item) => [item.id, item])).values()];
        const sizes = [...head.sizes.slice(0, number), page.length];
        await commit(heads, id, { ...head, revision, sizes }, [[number, page]]);
      }),

    /** Writes the pages anew, with only each entry's present values. */
    rewrite: (id, changes) =>
      withHeads(async (heads) => {
        const entries = heads[id] && (await readEntries(heads, id));
        if (!entries) return;
        const pages = Array.from({ length: Math.ceil(entries.length / MAX_PAGE_SIZE) }, (_, at) =>
          entries.slice(at * MAX_PAGE_SIZE, (at + 1) * MAX_PAGE_SIZE),
        );
        const sizes = pages.map(({ length }) => length);
        await commit(
          heads,
          id,
          { ...emptyHead(heads[id]), ...changes, sizes, compactSize: entries.length },
          [...pages.entries()],
        );
      }),

    note: (id, changes) =>
      withHeads((heads) => heads[id] && commit(heads, id, { ...heads[id], ...changes })),

    forget: (id) => withHeads((heads) => commit(heads, id, undefined)),
  };
};
