import { registerListsOf, tableOfEntries } from '../../domain/registers/asList.js';
import { entriesChosenIn } from '../../domain/registers/effects.js';
import { accessToProject } from '../access/roles.js';
import { areasOf } from './registers.js';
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

/** As `isInScope` in reading.js, for an entry that has been read. */
const isOpenTo = (caller, register, { properties, createdBy }) => {
  const [areas, area] = [areasOf(register, caller), properties[register.areaProperty]];
  return !areas || (area ? areas.includes(area) : createdBy === caller.userId);
};

/**
 * The entries that a record chose, as a list for each register, by its key. With them the engine
 * can fill in a look-up that a program left out. What it reads goes back to the sender, so with a
 * `userId` it gets only the entries of that person's areas.
 */
export const listsChosenIn = async (db, version, answers, userId) => {
  const chosen = await findChosenEntries(db, version, answers);
  const isLimited = chosen.some(([{ areas }]) => areas[userId]);
  const { role } = isLimited ? await accessToProject(db, userId, version.projectId) : {};
  const tableOf = ([register, entries]) => {
    const held = [...entries].filter(
      ([, entry]) => HELD.includes(entry.state) && isOpenTo({ userId, role }, register, entry),
    );
    const offered = held.map(([id, entry]) => ({ ...entry, id, state: 'active' }));
    return [register.key, tableOfEntries(register, offered)];
  };
  return new Map(chosen.map(tableOf));
};
