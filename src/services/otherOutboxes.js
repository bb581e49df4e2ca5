import { openOutbox, readOwner } from './outbox.js';
import { ownersWith } from './recordStore.js';
import { createSignal } from './signal.js';

const LOOK_AGAIN_MS = 30_000;

/** How many submitted things an outbox still holds, or nothing until that has been read. */
export const countUnsent = ({ queue, drafts }) => {
  const { isLoaded, entries } = queue.status();
  const reopened = drafts.reopened.ids();
  return isLoaded && reopened ? entries.length + reopened.length : undefined;
};

/**
 * The outboxes of everyone on the device but its present user, `except`. Those who are signed in
 * have their queues sent, each with its own tokens. The work of those who have signed out is only
 * counted, so that the device never claims to be empty. `credentialsOf` takes an owner.
 */
export const createOtherOutboxes = ({ except, device, credentialsOf }) => {
  const changed = createSignal();
  let outboxes;
  let counts;
  let isClosed = false;

  const all = () => outboxes ?? [];

  const recount = () => {
    const next = outboxes.map((outbox) => [outbox.owner, countUnsent(outbox)]);
    if (next.some(([, count]) => count === undefined)) return;
    if (counts && next.every(([owner, count]) => counts[owner] === count)) return;
    counts = Object.fromEntries(next);
    changed.emit();
  };

  const open = (owner) => {
    const outbox = openOutbox({ ...readOwner(owner), device, credentials: credentialsOf(owner) });
    const { queue, drafts, client } = outbox;
    queue.subscribe(recount);
    drafts.reopened.subscribe(recount);
    // Renewing keeps an idle sign-in alive, and finds out if it has been ended.
    const renew = () => client.refresh().catch(() => {});
    queue.load().then(queue.wake).then(queue.checkAccess).then(renew);
    return outbox;
  };

  const start = async (signedIn) => {
    const withWork = await ownersWith(device.storage, ['queue/', 'draft/']).catch(() => null);
    if (isClosed) return;
    if (withWork) {
      const owners = new Set([...signedIn, ...withWork]);
      outboxes = [...owners].filter((owner) => owner !== except).map(open);
      recount();
    } else device.clock.after(LOOK_AGAIN_MS, () => start(signedIn));
  };

  return {
    /** Starts sending, given the owners who are signed in. */
    start,
    subscribe: changed.subscribe,
    /** The number of unsent things by owner, or nothing until all have been read. */
    counts: () => counts,
    all,
    resume: () => all().forEach(({ queue }) => queue.restart()),
    close: () => {
      isClosed = true;
      all().forEach((outbox) => outbox.close());
    },
  };
};
