import { LABEL } from './register.js';

/**
 * An entry is never edited in place: it is what its changes come to, in the order of their arrival.
 * So rejecting, editing or erasing a record only has to alter that record's change.
 * @typedef {object} EntryChange
 * @property {string} id Its record's id, if a record made it.
 * @property {'record'|'sheet'|'edit'|'keep'|'archive'|'restore'|'merge'} kind Where it came from.
 * @property {Record<string, string>} values What it sets.
 * @property {Record<string, string[]>} unseen For each property that had changed since its author
 *   last saw it, the ids of the changes that they missed.
 * @property {number} atMs When it was captured, or received if the device's clock was wrong.
 * @property {boolean} creates Whether it makes the entry.
 * @property {boolean} counts False while its record is rejected or deleted.
 * @property {boolean} isMerged It came with a duplicate, and so only fills what is otherwise blank.
 */

const side = ({ value, change }) => ({ value, changeId: change.id, atMs: change.atMs });

/** Each property's `{ value, change }`, and the conflicts that no officer has settled yet. */
const applyInOrder = (changes) => {
  const held = new Map();
  let conflicts = [];
  // A visit can arrive before the record that makes its entry. What made it stays while it does.
  const inOrder = [
    ...changes.filter(({ creates }) => creates),
    ...changes.filter(({ creates, counts }) => !creates && counts),
  ];
  for (const change of inOrder) {
    for (const [property, value] of Object.entries(change.values)) {
      const [present, incoming] = [held.get(property), { value, change }];
      const isUnseen = present && change.unseen[property]?.includes(present.change.id);
      const isLate = isUnseen && present.change.atMs > change.atMs;
      const [kept, other] = isLate ? [present, incoming] : [incoming, present];
      held.set(property, kept);
      if (change.kind === 'edit') conflicts = conflicts.filter((one) => one.property !== property);
      if (isUnseen && present.value !== value) {
        conflicts.push({ code: 'conflict', property, kept: side(kept), other: side(other) });
      }
    }
  }
  return { held, conflicts };
};

const ownOf = (changes) => changes.filter(({ isMerged }) => !isMerged);

/**
 * The `unseen` of a change that arrives after `changes`. `seen` is what its author saw of the same
 * properties. A program sends none, and is taken to have seen all that was captured before it.
 */
export const findUnseen = (changes, { values, atMs }, seen) => {
  const own = ownOf(changes);
  const { held } = applyInOrder(own);
  const missedOf = (property) => {
    const setters = own.filter((change) => Object.hasOwn(change.values, property));
    if (!seen || !Object.hasOwn(seen, property)) {
      return setters.filter((change) => !change.creates && change.atMs > atMs);
    }
    const present = held.get(property);
    if (!present || present.value === seen[property]) return [];
    const seenAt = setters.findLastIndex((change) => change.values[property] === seen[property]);
    // What its author saw may itself have lost to a change that arrived before it.
    return [...setters.slice(seenAt + 1), ...(setters[seenAt]?.counts ? [present.change] : [])];
  };
  return Object.fromEntries(
    Object.keys(values)
      .map((property) => [property, [...new Set(missedOf(property))].map(({ id }) => id)])
      .filter(([, ids]) => ids.length > 0),
  );
};

const filledIn = ({ held }) =>
  [...held].filter(([, { value }]) => value).map(([property, { value }]) => [property, value]);

/**
 * What an entry's changes come to, or undefined if none of them makes it. `isNamed` says whether
 * records that count name it. Its flags are `conflict`, and `orphan` when it stays only for them.
 */
export const replay = (changes, isNamed) => {
  const makers = changes.filter(({ creates }) => creates);
  if (makers.length === 0) return undefined;
  const own = applyInOrder(ownOf(changes));
  const merged = applyInOrder(changes.filter(({ isMerged }) => isMerged));
  const values = Object.fromEntries([...filledIn(merged), ...filledIn(own)]);
  const { [LABEL]: label = '', ...properties } = values;

  const isOrphan = !makers.some(({ counts }) => counts);
  const shelving = ownOf(changes).findLast(({ kind }) => kind === 'archive' || kind === 'restore');
  const archivedMs = shelving?.kind === 'archive' ? shelving.atMs : null;
  const state = archivedMs === null ? 'active' : 'archived';
  return {
    label,
    properties,
    state: isOrphan && !isNamed ? 'withdrawn' : state,
    flags: [...(isOrphan && state === 'active' ? [{ code: 'orphan' }] : []), ...own.conflicts],
    archivedMs,
  };
};
