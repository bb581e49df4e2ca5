import { areRelated, argWithUploads, asRefused, isConflict } from './items.js';
import { blamesSomeRows, halvesOf } from './splitting.js';

/** Stores what the server said about items, and tells the screens that are waiting for them. */
export const createReplyHandler = ({ items, photoFiles, waiters }) => {
  const removePhotos = (done) =>
    Promise.allSettled(
      done.flatMap(({ photos }) => photos).map(({ name }) => photoFiles.remove(name)),
    );

  const followersOf = async (trx, item) => {
    if (item.batch || !(item.merges || item.creates)) return [];
    await trx.catchUp();
    const ids = items.unsent().flatMap(({ id, after }) => (after === item.id ? [id] : []));
    return ids.length > 0 ? trx.reread(ids) : [];
  };

  const toReceipt = async (trx, { item, reply }) => ({
    ...item,
    state: 'sent',
    arg: argWithUploads(item),
    revision: reply?.revision,
    sent: await trx.nextCount(),
  });

  const outdatedReceipts = ({ merges, write, record }) =>
    merges
      ? items
          .all()
          .filter((old) => old.state === 'sent' && old.write === write && old.record === record)
      : [];

  const confirm = async (results) => {
    if (results.length === 0) return;
    const done = results.map(({ item }) => item);
    await items.transaction(async (trx) => {
      const receipts = [];
      for (const result of results) receipts.push(await toReceipt(trx, result));
      const followers = (await followersOf(trx, done[0])).map((follower) => ({
        ...follower,
        after: undefined,
        revision: follower.document && (receipts[0].revision ?? follower.revision),
      }));
      const remove = done.flatMap(outdatedReceipts).map(({ id }) => id);
      try {
        await trx.commit({ put: [...receipts, ...followers], remove });
      } catch (error) {
        // A full phone must still be able to empty its queue, and removing takes no room.
        if (done[0].merges || followers.length > 0) throw error;
        await trx.commit({ remove: done.map(({ id }) => id) });
      }
    });
    results.forEach(({ item, reply }) => waiters.get(item.id)?.resolve({ data: reply }));
    await removePhotos(done);
  };

  /** The newer save of the same document that makes a refused one pointless, if there is one. */
  const successorOf = async (trx, item) => {
    const [follower] = await followersOf(trx, item);
    const next = items
      .unsent()
      .find((other) => other.order > item.order && areRelated(other, item));
    return follower?.write === item.write && follower.id === next.id ? follower : undefined;
  };

  /** The server clears uploads that lie unclaimed for very long. We still have the files. */
  const blamesAnUpload = ({ photos, uploadedAgain }, { code }) =>
    code === 'unknown_upload' && photos.length > 0 && !uploadedAgain;

  const refuse = (id, error) =>
    items.transaction(async (trx) => {
      const [item] = await trx.reread([id]);
      if (item?.state !== 'waiting') return;
      const successor = await successorOf(trx, item);
      // A photo is not to blame when its author may no longer upload any.
      const photo = error.status === 403 ? undefined : error.photo;
      const refused = asRefused(item, { ...error.toJSON(), photo });
      const waiter = waiters.get(id);
      if (blamesAnUpload(item, error)) {
        await trx.commit({ put: [{ ...item, uploaded: {}, uploadedAgain: true }] });
      } else if (blamesSomeRows(item, error)) {
        await trx.commit({ put: halvesOf(item), remove: [id] });
        waiter?.resolve({ queued: true, split: true });
      } else if (successor) {
        const put = [{ ...successor, after: item.after, holdsEarlier: true }];
        await trx.commit({ put, remove: [id] });
        waiter?.resolve({ queued: true });
      } else if (isConflict(refused) || !waiter) {
        await trx.commit({ put: [refused] });
        waiter?.resolve({ queued: true, conflict: true });
      } else {
        // The screen still has what the user typed, but not the earlier saves that this one took in.
        waiter.hold();
        await trx
          .commit(item.holdsEarlier ? { put: [refused] } : { remove: [id] })
          .finally(() => waiter.reject(error));
      }
    });

  return { confirm, refuse, removePhotos };
};
