import { fieldKit, readsIn } from '../../api/fieldKit.js';
import { SPARE_FOLDERS } from '../recordStore.js';
import { changesSince } from './changeLog.js';

/**
 * The stored copies of reads. Each is two records: its data, and a small label. A sync reads only
 * labels, and rewrites only the label of a copy that turns out to be unchanged.
 * @typedef {object} Label
 * @property {{ epoch: string, position: number }} mark The copy holds all changes up to here.
 * @property {object} interest The changes that bear on it; see `interestOf`.
 * @property {number} asOf It holds the user's own writes up to this value of the queue's counter.
 * @property {number} savedAt When it was last known to be current.
 * @property {string} [digest] The server's digest of the reply.
 * @property {string[]} [needs] The names of the permanent copies that it is useless without.
 * @property {boolean} [isPartial] Whether some of those, or of its own pages, are still to come.
 */

/** Copies without which nobody can collect. A full device never drops these to make room. */
export const KEPT_FOLDER = 'kept/';
const LABEL_SUFFIX = ' label';

/** Names a read by what it asks the server, so that equal requests share one copy. */
export const keyOf = (read, arg) => {
  if (read.key) return `${read.name}/${read.key(arg)}`;
  const { url, params = {} } = read.request(arg);
  const query = Object.entries(params).filter(([, value]) => value !== undefined && value !== null);
  return `${read.name}/${encodeURIComponent(JSON.stringify([url, ...query.sort()]))}`;
};

const folderOf = (read) => {
  const isIn = (stage) => readsIn(stage).some(({ name }) => name === read.name);
  if (read.permanent || isIn(fieldKit.toCollect)) return KEPT_FOLDER;
  return isIn(fieldKit.toConsult) ? SPARE_FOLDERS.field : SPARE_FOLDERS.seen;
};

/** Whether collecting needs this read, so that its copy stays until a newer one replaces it. */
export const isKept = (read) => folderOf(read) === KEPT_FOLDER;

/** How the names of all copies of a read begin. */
export const prefixOf = (read) => `${folderOf(read)}${read.name}/`;

export const nameOf = (read, arg) => folderOf(read) + keyOf(read, arg);

const labelNameOf = (name) => name + LABEL_SUFFIX;
const ifReadable = (record) => (record?.unreadable ? undefined : record);

/** The names of the copies that begin with any of these prefixes. */
export const listCopies = async (store, prefixes) =>
  (await store.namesIn('')).filter(
    (name) => !name.endsWith(LABEL_SUFFIX) && prefixes.some((prefix) => name.startsWith(prefix)),
  );

/** A permanent copy has no label, and nor has one that was stored by 0.1.0. */
export const readLabels = async (store, names) =>
  (await store.readMany(names.map(labelNameOf))).map((label) => ifReadable(label) ?? {});

export const readCopy = async (store, name) => {
  const [content, label] = (await store.readMany([name, labelNameOf(name)])).map(ifReadable);
  return content && { ...content, ...label };
};

export const removeCopies = async (store, names) => {
  if (names.length > 0) await store.commit({ remove: [...names.map(labelNameOf), ...names] });
};

const isErased = (log, { mark, interest }) => changesSince(log, mark, interest)?.erased;

/** Deletes the copies that may hold what the user may no longer have, unless collecting needs them. */
export const dropErasedCopies = ({ store, tabs }, log) =>
  tabs.lock('copies', async () => {
    const names = await listCopies(store, Object.values(SPARE_FOLDERS));
    const labels = await readLabels(store, names);
    const erased = names.filter((_, at) => isErased(log, labels[at]));
    await removeCopies(store, erased);
  });

const commit = (store, put) => store.commit({ put, mayDrop: [SPARE_FOLDERS.seen] });

export const savePermanentCopy = (store, name, copy) => commit(store, { [name]: copy });

const isNewer = ({ mark, asOf }, other) =>
  mark &&
  mark.epoch === other.mark.epoch &&
  (mark.position === other.mark.position ? asOf > other.asOf : mark.position > other.mark.position);

/**
 * Stores a copy, unless it has been erased or replaced by a newer one while it was on its way.
 * `base` is the copy that it was made from, if any.
 */
export const saveCopy = ({ store, tabs, feed }, name, copy, base) =>
  tabs.lock('copies', async () => {
    const { data, next, lastRow, ...label } = copy;
    const [stored] = await readLabels(store, [name]);
    const isBarred = !name.startsWith(KEPT_FOLDER) && isErased(feed.log(), label);
    if (isBarred || isNewer(stored, label)) return;
    const isStored = base && data === base.data && stored.savedAt === base.savedAt;
    const content = { data, next, lastRow, asOf: label.asOf, savedAt: label.savedAt };
    await commit(store, { [labelNameOf(name)]: label, ...(!isStored && { [name]: content }) });
  });
