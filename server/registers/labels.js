import { LruMap } from 'toad-cache';
import { oncePerObject } from '../../domain/memoize.js';
import { registerListsOf } from '../../domain/registers/asList.js';
import { LABEL } from '../../domain/registers/register.js';
import { entriesIn, findRegistersOf } from './stored.js';

const KEPT_REGISTERS = 20;

const known = new LruMap(KEPT_REGISTERS);
const labelled = oncePerObject(() => ({}));

/** A register's labels, as `{ get(id) }`. Only the entries that changed since the last call are read. */
const readLabels = async (db, { id, revision }) => {
  if (!(known.get(id)?.revision <= revision)) {
    const entries = new Map();
    const get = (entryId) => entries.get(entries.get(entryId)?.mergedInto ?? entryId)?.label;
    known.set(id, { revision: 0, entries, get });
  }
  const labels = known.get(id);
  if (labels.revision < revision) {
    const changed = entriesIn(db, id).where('revision', '>', labels.revision);
    for (const entry of await changed.select(['id', 'label', 'mergedInto']).execute()) {
      labels.entries.set(entry.id, entry);
    }
    labels.revision = revision;
  }
  return labels;
};

/**
 * A published version for which `choiceLabel` gives the labels of register entries. Labels that are
 * marked personal are given only with `personal`.
 */
export const withEntryLabels = async (db, version, { personal = false } = {}) => {
  if (registerListsOf(version).length === 0) return version;
  const registers = await findRegistersOf(db, version.projectId);
  const lists = [];
  for (const list of version.lists) {
    const register = registers.find(({ key }) => key === list.register);
    const isShown = register && (personal || !register.personal.includes(LABEL));
    lists.push(isShown ? { ...list, unlistedLabels: await readLabels(db, register) } : list);
  }
  // The same object each time, since the engine compiles each anew.
  const last = labelled(version);
  const isSame = ({ unlistedLabels }, at) =>
    unlistedLabels === last.version.lists[at].unlistedLabels;
  if (!last.version || !lists.every(isSame)) last.version = { ...version, lists };
  return last.version;
};
