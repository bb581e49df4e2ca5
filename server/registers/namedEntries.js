import { registerListsOf, tableOfEntries } from '../../domain/registers/asList.js';
import { entriesChosenIn } from '../../domain/registers/effects.js';
import { findPresentEntries, findRegistersOf, HELD } from './stored.js';

/** Each register in which a record chose entries, with those as a map by the id that it gave. */
export const findChosenEntries = async (db, version, answers) => {
  const chosen = registerListsOf(version).length > 0 ? entriesChosenIn(version, answers) : [];
  const found = [];
  for (const register of chosen.length > 0 ? await findRegistersOf(db, version.projectId) : []) {
    const ids = chosen.filter((one) => one.register === register.key).map(({ entryId }) => entryId);
    if (ids.length > 0) found.push([register, await findPresentEntries(db, register.id, ids)]);
  }
  return found;
};

/**
 * The entries that a record chose, as a list for each register, by its key. With them the engine
 * can fill in a look-up that a program left out.
 */
export const listsChosenIn = async (db, version, answers) => {
  const tableOf = ([register, entries]) => {
    const held = [...entries].filter(([, { state }]) => HELD.includes(state));
    const offered = held.map(([id, entry]) => ({ ...entry, id, state: 'active' }));
    return [register.key, tableOfEntries(register, offered)];
  };
  return new Map((await findChosenEntries(db, version, answers)).map(tableOf));
};
