import { createSignal } from './signal.js';

/**
 * Keeps the ids of the drafts that were once submitted, refused and opened for correction. They are
 * out of the queue, but the app must not say that everything is sent while one is left.
 */
export const trackReopenedDrafts = ({ list, queue, onDraftChange }) => {
  const changed = createSignal();
  const heardOf = new Map();
  let stored;
  let ids;

  const update = () => {
    if (!stored) return;
    const next = [...new Map([...stored, ...heardOf])].flatMap(([id, is]) => (is ? [id] : []));
    if (ids?.join() === next.join()) return;
    ids = next;
    changed.emit();
  };

  onDraftChange(({ id, isReopened }) => {
    heardOf.set(id, isReopened);
    update();
  });

  const load = async () => {
    stored = (await list()).map(({ id, refusal }) => [id, Boolean(refusal)]);
    update();
  };
  // Reading every draft can wait for the first sending. A failure is tried again after the next.
  queue.onIdle(() => stored || load().catch(() => {}));

  return {
    subscribe: changed.subscribe,
    /** Nothing until the drafts have been read. */
    ids: () => ids,
  };
};
