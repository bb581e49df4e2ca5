import { blamesSomeRows, halvesOf } from './halves.js';
import { areRelated, argWithUploads, isConflict } from './items.js';

/** Records what the server said about items, and tells whoever is waiting for them. */
export const createOutcomes = ({ ledger, photoFiles, waiters }) => {
  const removePhotos = (items) =>
    Promise.allSettled(
      items.flatMap(({ photos }) => photos).map(({ name }) => photoFiles.remove(name)),
    );

  const followersOf = async (step, item) => {
    if (item.batch || !(item.merges || item.creates)) return [];
    await step.catchUp();
    const ids = ledger.unsent().flatMap(({ id, after }) => (after === item.id ? [id] : []));
    return ids.length > 0 ? step.reread(ids) : [];
  };

  const toReceipt = async (step, { item, reply }) => ({
    ...item,
    arg: argWithUploads(item),
    revision: reply?.revision,
    sent: await step.next(),
  });

  const outdatedReceipts = ({ merges, write, record }) =>
    merges
      ? ledger.all().filter((old) => old.sent && old.write === write && old.record === record)
      : [];

  const confirm = async (results) => {
    if (results.length === 0) return;
    const items = results.map(({ item }) => item);
    await ledger.edit(async (step) => {
      const receipts = [];
      for (const result of results) receipts.push(await toReceipt(step, result));
      const followers = (await followersOf(step, items[0])).map((follower) => ({
        ...follower,
        after: undefined,
        revision: follower.document && (receipts[0].revision ?? follower.revision),
      }));
      const remove = items.flatMap(outdatedReceipts).map(({ id }) => id);
      try {
        await step.commit({ put: [...receipts, ...followers], remove });
      } catch (error) {
        // A full phone must still be able to empty its queue, and removing takes no room.
        if (items[0].merges || followers.length > 0) throw error;
        await step.commit({ remove: items.map(({ id }) => id) });
      }
    });
    results.forEach(({ item, reply }) => waiters.get(item.id)?.resolve({ data: reply }));
    await removePhotos(items);
  };

  /** The newer save of the same document that makes a refused one pointless, if there is one. */
  const successorOf = async (step, item) => {
    const [follower] = await followersOf(step, item);
    const next = ledger
      .unsent()
      .find((other) => other.order > item.order && areRelated(other, item));
    return follower?.write === item.write && follower.id === next.id ? follower : undefined;
  };

  /** The server clears uploads that lie unclaimed for very long. We still have the files. */
  const blamesAnUpload = ({ photos, uploadedAgain }, { code }) =>
    code === 'unknown_upload' && photos.length > 0 && !uploadedAgain;

  const refuse = (id, error) =>
    ledger.edit(async (step) => {
      const [item] = await step.reread([id]);
      if (!item || item.sent || item.unreadable) return;
      const successor = await successorOf(step, item);
      const refused = { ...item, refusal: { ...error.toJSON(), photo: error.photo } };
      const waiter = waiters.get(id);
      if (blamesAnUpload(item, error)) {
        await step.commit({ put: [{ ...item, uploaded: {}, uploadedAgain: true }] });
      } else if (blamesSomeRows(item, error)) {
        await step.commit({ put: halvesOf(item), remove: [id] });
        waiter?.resolve({ queued: true, split: true });
      } else if (successor) {
        const put = [{ ...successor, after: item.after, holdsEarlier: true }];
        await step.commit({ put, remove: [id] });
        waiter?.resolve({ queued: true });
      } else if (isConflict(refused) || !waiter) {
        await step.commit({ put: [refused] });
        waiter?.resolve({ queued: true, conflict: true });
      } else {
        // The screen still has what the user typed, but not the earlier saves that this one took in.
        waiter.hold();
        await step
          .commit(item.holdsEarlier ? { put: [refused] } : { remove: [id] })
          .finally(() => waiter.reject(error));
      }
    });

  return { confirm, refuse, removePhotos };
};
