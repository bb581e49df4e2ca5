const QUIET_MS = 2 * 60_000;

/**
 * Makes a function that sorts arriving items into groups: runs of one trigger with no pause of two
 * minutes. It gives those that changed, as `{ id, count, latest }`. A group keeps its id, so that
 * it can be one system notification however long it lasts.
 */
export const createAlertGroups = (clock) => {
  const byTrigger = new Map();
  return (items) => {
    const at = clock.now();
    for (const item of items) {
      const last = byTrigger.get(item.trigger);
      const isRunning = last && Math.abs(at - last.at) < QUIET_MS;
      const { id, counts } = isRunning ? last : { id: item.id, counts: new Map() };
      // An item about new submissions comes again, with a higher count, for each that arrives.
      counts.set(item.id, Math.max(item.count, counts.get(item.id) ?? 0));
      const count = [...counts.values()].reduce((sum, one) => sum + one);
      byTrigger.set(item.trigger, { id, counts, count, latest: item, at });
    }
    return [...new Set(items.map(({ trigger }) => trigger))].map((name) => byTrigger.get(name));
  };
};
