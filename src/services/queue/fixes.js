import { resolveConflicts, valuesOf } from '../../../domain/sync/edits.js';
import { newId } from '../newId.js';
import { createSignal } from '../signal.js';
import { asWaiting, bodyOf, isConflict } from './items.js';

/** What the user can do about items that were set aside: retry, discard, or settle a conflict. */
export const createFixes = ({ client, tabs, items, merger, replies, sender }) => {
  const discarded = createSignal();
  tabs.listen((message) => message.discarded && discarded.emit(message.discarded));

  const announceDiscard = (records) => {
    discarded.emit(records);
    tabs.announce({ discarded: records });
  };

  const canRetry = ({ state }) => state === 'refused' || state === 'noAccess';

  const retry = async (ids) => {
    sender.hurry();
    await items.update(ids, (item) => (canRetry(item) ? asWaiting(item) : item));
    await sender.restart();
  };

  /** An item, and the later saves that the user sees as one with it. */
  const withFollowers = (id) => {
    const follower = items.unsent().find(({ after }) => after === id);
    return follower && items.get(id)?.merges ? [id, ...withFollowers(follower.id)] : [id];
  };

  const discard = async (id) => {
    const dropped = await items.transaction(async (trx) => {
      const unsent = (await trx.reread(withFollowers(id))).filter(({ state }) => state !== 'sent');
      const onStored = () => announceDiscard(unsent.map(({ record }) => record));
      await trx.commit({ remove: unsent.map((item) => item.id), onStored });
      return unsent;
    });
    await replies.removePhotos(dropped);
    sender.wake();
  };

  const serverCopy = async (id) => (await client.request({ url: items.get(id).document })).data;

  /** Queues an edit again with one side's values, under a new key since its request has changed. */
  const settleEdit = async (id, side) => {
    await items.transaction(async (trx) => {
      const [item] = await trx.reread([id]);
      if (!item || !isConflict(item)) return;
      const { conflicts } = item.refusal;
      const hasMore = Object.keys(valuesOf(bodyOf(item))).length > conflicts.length;
      const settled = (edit) => edit && resolveConflicts(edit, conflicts, side);
      const arg = { ...item.arg, edit: settled(item.arg.edit) };
      const request = { ...item.request, data: settled(bodyOf(item)) };
      const again = { ...asWaiting(item), id: newId(), arg, request, bodyKeys: [] };
      await trx.commit({ put: side === 'mine' || hasMore ? [again] : [], remove: [id] });
    });
    await sender.restart();
  };

  return {
    discard,
    announceDiscard,
    /** Calls back with the records whose unsent writes were dropped, in any tab. */
    onDiscard: discarded.subscribe,
    retry: (id) => retry([id]),
    retryAll: () => retry(items.unsent().flatMap((item) => (canRetry(item) ? [item.id] : []))),
    /** Whether a save came from another open tab, so that "my version" here would not be it. */
    isFromOtherTab: ({ id, record, merges }) =>
      merges && !withFollowers(id).some((one) => merger.ownIds(record).includes(one)),

    /** Ends a conflict by saving over what the server has. */
    keepMine: async (id) => {
      if (!items.get(id).document) return settleEdit(id, 'mine');
      const { revision } = await serverCopy(id);
      await items.update([id], (item) => ({ ...asWaiting(item), revision }));
      return sender.restart();
    },
    /** Ends a conflict by dropping our side of it. For a document, it gives the server's copy. */
    takeTheirs: async (id) => {
      if (!items.get(id).document) return settleEdit(id, 'theirs');
      const copy = await serverCopy(id);
      await discard(id);
      return copy;
    },
  };
};
