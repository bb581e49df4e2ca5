import { areRelated, isConflict } from './items.js';

/**
 * Adds items to the queue, joining each save of a document to the one before it.
 *
 * Only saves that this run of the app made, or found when it started, are joined. One from another
 * open tab is someone else's edit, and the server's revision check must see it.
 */
export const createMerger = (items) => {
  const own = new Map();

  /** The ids of our last save of a record and, in case that is refused, of the one before it. */
  const ownIds = (record) => own.get(record) ?? [];

  const note = (item, previousId) => {
    if (item.merges || item.creates) own.set(item.record, [item.id, previousId].filter(Boolean));
  };

  const canReplace = (earlier, item) =>
    earlier.write === item.write &&
    // A save that got no answer may have arrived, and only its repeat will tell the new revision.
    (!earlier.tried || earlier.refusal) &&
    !items.unsent().some((other) => other.order > earlier.order && areRelated(other, item));

  /** A screen may still hold a revision that only our own saves have moved on from. */
  const afterReceipt = (receipt, item) => {
    const revision = item.revision ?? 0;
    const isOwn = revision >= (receipt.base ?? 0) && revision < receipt.revision;
    return item.document && isOwn
      ? { ...item, revision: receipt.revision, base: receipt.base ?? 0 }
      : item;
  };

  const join = (earlier, item) => {
    if (earlier.state === 'sent') return { item: afterReceipt(earlier, item) };
    const chained = {
      ...item,
      base: earlier.base ?? 0,
      revision: earlier.revision ?? item.revision,
    };
    if (!canReplace(earlier, item)) return { item: { ...chained, after: earlier.id } };
    const { order, after, refusal } = earlier;
    return {
      item: {
        ...chained,
        order,
        after,
        holdsEarlier: true,
        ...(isConflict(earlier) && { state: 'conflict', refusal }),
      },
      replaced: earlier.id,
    };
  };

  return {
    adoptAll: () => items.unsent().forEach((item) => note(item, item.after)),
    ownIds,
    /** Stores an item within a transaction, together with any `other` change to the storage. */
    add: async (trx, given, other) => {
      const fresh = { ...given, base: given.revision };
      const [lastId, previousId] = given.merges ? ownIds(given.record).filter(items.get) : [];
      const [earlier] = lastId ? await trx.reread([lastId]) : [];
      const { item, replaced } =
        earlier && earlier.state !== 'unreadable' ? join(earlier, fresh) : { item: fresh };
      const put = [{ ...item, order: item.order ?? (await trx.nextCount()) }];
      await trx.commit({ put, remove: replaced ? [replaced] : [], other });
      note(item, replaced ? previousId : lastId);
    },
  };
};
