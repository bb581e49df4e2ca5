const QUIET_MS = 2 * 60_000;

/**
 * Makes a function that sorts arriving items into spells: runs of one trigger with no pause of two
 * minutes. It gives those that changed, as `{ id, count, latest }`. A spell keeps its id, so that
 * it can be one system notification however long it lasts.
 */
export const createSpells = (clock) => {
  const byTrigger = new Map();
  return (items) => {
    const at = clock.now();
    for (const item of items) {
      const last = byTrigger.get(item.trigger);
      const spell = last && Math.abs(at - last.at) < QUIET_MS ? last : { id: item.id, count: 0 };
      byTrigger.set(item.trigger, { id: spell.id, count: spell.count + 1, latest: item, at });
    }
    return [...new Set(items.map(({ trigger }) => trigger))].map((name) => byTrigger.get(name));
  };
};
