import { newEntry, withValues } from '../../../domain/registers/register.js';
import { compareNames } from '../../../domain/typed/compareNames.js';

// The last result for each copy, so that screens and forms get the same array until it changes.
const lastResults = new WeakMap();

const afterEffect = (entry, { values = {}, state, flags }, { formId, capturedAt }) => {
  const visitMs = formId && Math.max(entry.visits[formId] ?? 0, Date.parse(capturedAt));
  return {
    ...withValues(entry, values),
    state: state ?? entry.state,
    flags: flags ?? entry.flags,
    visits: visitMs ? { ...entry.visits, [formId]: visitMs } : entry.visits,
  };
};

const applyAll = (entries, items, key) => {
  const byId = new Map(entries.map((entry) => [entry.id, entry]));
  let hasNewLabel = false;
  for (const { arg } of items) {
    for (const effect of arg.entryEffects.filter(({ register }) => register === key)) {
      const entry = byId.get(effect.entryId) ?? (effect.creates && newEntry(effect.entryId));
      if (entry) byId.set(entry.id, afterEffect(entry, effect, arg));
      hasNewLabel ||= Boolean(effect.values?.label);
    }
  }
  const all = [...byId.values()];
  return hasNewLabel ? all.sort((one, other) => compareNames(one.label, other.label)) : all;
};

/**
 * A copy's entries with the `entryEffects` of the queue items that it does not hold yet. So Submit
 * changes a register in the same storage write that queues the record, and discarding undoes it.
 */
export const withOwnWrites = ({ projectId, key }, { head, entries }, queueItems) => {
  const items = queueItems.filter(
    ({ arg, sent }) =>
      arg?.projectId === projectId &&
      arg.entryEffects?.some(({ register }) => register === key) &&
      !(sent <= head.asOf),
  );
  if (items.length === 0) return entries;
  const signature = items.map(({ id }) => id).join();
  if (lastResults.get(entries)?.signature !== signature) {
    lastResults.set(entries, { signature, result: applyAll(entries, items, key) });
  }
  return lastResults.get(entries).result;
};
