import { createSignal } from '../signal.js';
import { createIntake } from './intake.js';
import { isConflict, toItem } from './items.js';
import { createLedger } from './ledger.js';
import { createOutcomes } from './outcomes.js';
import { createSender } from './sender.js';
import { describeQueue } from './status.js';
import { createWaiters } from './waiters.js';

/**
 * One user's queue of writes. It takes its storage (`store`, `photoFiles`, `tabs`), its transport
 * (`client`, `isOffline`) and its `clock` as arguments, and knows nothing of any one write.
 */
export const createQueue = (parts) => {
  const { client, clock } = parts;
  const ledger = createLedger(parts);
  const intake = createIntake(ledger);
  const waiters = createWaiters(clock);
  const outcomes = createOutcomes({ ...parts, ledger, waiters });
  const changed = createSignal();
  const rested = createSignal();
  let status = null;
  let started = null;

  const onChange = () => {
    status = null;
    changed.emit();
  };
  const onRest = (sent) => {
    waiters.release();
    onChange();
    rested.emit(sent);
  };
  const sender = createSender({ ...parts, ledger, outcomes, onChange, onRest });
  ledger.subscribe(onChange);

  const load = () => {
    // If this fails, the sender meets the same failure and tries again.
    started ??= ledger.catchUp().then(intake.adoptAll, () => {});
    return started;
  };

  const retry = async (ids) => {
    await ledger.update(ids, (item) =>
      item.refusal && !isConflict(item) ? { ...item, refusal: undefined } : item,
    );
    await sender.restart();
  };

  const discard = async (ids) => {
    const items = await ledger.edit(async (step) => {
      const unsent = (await step.reread(ids)).filter((item) => !item.sent);
      await step.commit({ remove: unsent.map(({ id }) => id) });
      return unsent;
    });
    await outcomes.removePhotos(items);
    sender.wake();
  };

  /** An item, and the later saves that the user sees as one with it. */
  const withFollowers = (id) => {
    const follower = ledger.unsent().find(({ after }) => after === id);
    return follower && ledger.get(id)?.merges ? [id, ...withFollowers(follower.id)] : [id];
  };

  const serverCopy = async (id) => (await client.request({ url: ledger.get(id).document })).data;

  return {
    ledger,
    subscribe: changed.subscribe,
    /** Calls back, with the number of items sent, whenever sending stops. */
    onRest: rested.subscribe,
    status: () => {
      status ??= describeQueue(ledger, sender);
      return status;
    },
    load,
    stop: () => {
      sender.stop();
      waiters.release();
    },
    wake: sender.wake,
    restart: sender.restart,
    isSending: () => sender.state.isSending,
    /** An answer to some other request shows that the link is back, so the wait can end. */
    noteAnswer: () => {
      if (sender.isWaitingForLink()) sender.resume();
    },
    /** Stores a write within a ledger edit, in one step with an `other` change to the storage. */
    add: (step, write, arg, other) => intake.add(step, toItem(write, arg, clock.now()), other),

    /** Stores a write, then waits a moment for the server: see `useWrite`. */
    send: async (write, arg, options) => {
      await load();
      const item = toItem(write, arg, clock.now());
      const { outcome } = await ledger.edit(async (step) => {
        await intake.add(step, item);
        // Now, so that a spell of sending that is about to end does not give up on this item.
        sender.wake();
        const isStuck = isConflict(ledger.get(item.id));
        return {
          outcome: isStuck ? { queued: true, conflict: true } : waiters.wait(item.id, options),
        };
      });
      return outcome;
    },

    retry: (id) => retry([id]),
    retryAll: () => retry(ledger.unsent().flatMap(({ id, refusal }) => (refusal ? [id] : []))),
    discard: (id) => discard(withFollowers(id)),

    /** Ends a conflict by saving over the server's copy. */
    keepMine: async (id) => {
      const { revision } = await serverCopy(id);
      await ledger.update([id], (item) => ({ ...item, revision, refusal: undefined }));
      await sender.restart();
    },
    /** Ends a conflict by dropping our saves, and resolves to the server's copy. */
    takeTheirs: async (id) => {
      const copy = await serverCopy(id);
      await discard(withFollowers(id));
      return copy;
    },

    /** Removes the receipts that lists downloaded at this value of the counter make needless. */
    forgetSent: async (upTo) => {
      const old = ledger.all().filter((item) => item.sent <= upTo && !intake.isLastOwn(item));
      if (old.length === 0) return;
      // The app may have been killed before it could delete them.
      await outcomes.removePhotos(old);
      await ledger.edit((step) => step.commit({ remove: old.map(({ id }) => id) }));
    },
  };
};
