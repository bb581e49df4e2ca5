import { sendable } from './order.js';

/**
 * An unsent item as the sync sheet shows it. A stored state of `waiting` is told apart here:
 * `sending`, `held` behind an item that was set aside, `failed` once it is out of its three
 * retries, or just `waiting`.
 * @typedef {object} Entry
 * @property {import('./items.js').QueueItem} item The item.
 * @property {string} state Its ItemState, or one of the above.
 * @property {object} [reason] The refusal, or the last failure.
 * @property {number} [nextTryAt] When it is tried again by itself.
 */

const NEEDS_ATTENTION = ['refused', 'conflict', 'noAccess', 'unreadable', 'failed'];

/** What the banner and the sync sheet show. Saves of one document count as one item. */
export const describeQueue = (items, sender) => {
  const { retries } = sender;
  const [round, pause, unsent] = [sender.round(), retries.pause(), items.unsent()];
  const ready = new Set(sendable(unsent, retries.isSkipped));
  const [first] = ready;

  const stateOf = (item) => {
    if (item.state !== 'waiting') return item.state;
    if (round && item === first) return 'sending';
    if (retries.isOutOfTries(item)) return 'failed';
    return ready.has(item) ? 'waiting' : 'held';
  };
  const entryOf = (item) => {
    const failure = retries.failureOf(item);
    const nextTryAt = failure && (pause?.nextTryAt ?? failure.nextTryAt);
    return { item, state: stateOf(item), reason: item.refusal ?? failure?.error, nextTryAt };
  };
  const followsOn = ({ after }) => items.get(after)?.merges && items.get(after).state !== 'sent';
  const entries = unsent.filter((item) => !followsOn(item)).map(entryOf);

  // An item that is refused counts as done, so neither number ever goes down.
  const done = round && round.ids.size - [...ready].filter(({ id }) => round.ids.has(id)).length;
  return {
    entries,
    pause,
    needAttention: entries.filter(({ state }) => NEEDS_ATTENTION.includes(state)).length,
    progress: round && { done, total: done + ready.size },
  };
};
