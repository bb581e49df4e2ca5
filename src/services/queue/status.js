import { sendable } from './order.js';

const stateOf = (item, { isOutOfTries, state }, ready) => {
  if (item.refusal) return 'refused';
  if (isOutOfTries(item)) return 'failed';
  if (!ready.has(item)) return 'held';
  return state.isSending && ready.values().next().value === item ? 'sending' : 'waiting';
};

/** What the banner and the sync sheet show. Saves of one document count as one item. */
export const describeQueue = (ledger, sender) => {
  const { isSending, sent, pause, failures } = sender.state;
  const unsent = ledger.unsent();
  const ready = new Set(sendable(unsent, sender.isOutOfTries));
  const followsOn = ({ after }) => after && ledger.get(after)?.merges && !ledger.get(after).sent;
  const entries = unsent
    .filter((item) => !followsOn(item))
    .map((item) => ({
      item,
      state: stateOf(item, sender, ready),
      reason: item.refusal ?? failures.get(item.id)?.error,
    }));
  const count = (...states) => entries.filter(({ state }) => states.includes(state)).length;
  return {
    entries,
    pause,
    needAttention: count('refused', 'failed'),
    progress: isSending ? { sent, total: sent + count('sending', 'waiting') } : null,
  };
};
