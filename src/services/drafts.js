import { localPhotoName } from '../../domain/localPhotos.js';
import ApiError from '../api/ApiError.js';
import { correctSubmission, createSubmission } from '../api/submissions.js';
import { toDraft, toSubmission } from './draftsAsWrites.js';
import { isSubmission } from './queue/items.js';
import { trackReopenedDrafts } from './reopenedDrafts.js';
import { createSignal } from './signal.js';

/**
 * A form that is being filled in. The fill screen also keeps its place and progress on it.
 * @typedef {object} Draft
 * @property {string} id The id that its record will have.
 * @property {string} projectId Its project.
 * @property {string} formId Its form.
 * @property {number} formVersion The version that it was begun on, and stays on.
 * @property {object} answers As typed, hidden ones too. A photo is `local:FILE`.
 * @property {string} [startedAt] When the form was opened.
 * @property {number} [openSeconds] How long it has really been open.
 * @property {string} [language] The language that it is being asked in.
 * @property {string} [capturedAt] When it was first submitted, if it has been.
 * @property {string} [corrects] The id of the rejected record that it corrects.
 * @property {object} [refusal] Why the server refused it, if it has come back from the queue.
 */

const FOLDER = 'draft/';
const LAST_SAVED = 'lastSaved/';

/** The files of the photos in some answers, inside rows too. */
export const photoNamesIn = (answers) =>
  Object.values(answers ?? {}).flatMap((value) =>
    typeof value === 'object' ? photoNamesIn(value) : (localPhotoName(value) ?? []),
  );

/** Whether a queue item is a record that the server certainly refused, so that it may be edited. */
export const canReopen = (item) => item.state === 'refused' && isSubmission(item);

/** One user's drafts, one storage key each, and their way into the queue and back. */
export const createDrafts = ({ store, queue, tabs, photoFiles, clock }) => {
  const changed = createSignal();
  // Each draft's answers as this tab last read or wrote them, to notice what another has done since.
  const lastSeen = new Map();
  const noteSeen = ({ id, answers }) => lastSeen.set(id, JSON.stringify(answers));
  const submitted = new Map();

  /** Listeners hear `{ id, isReopened }`: the draft, and whether it is a refused record. */
  const announce = (id, { refusal } = {}) => {
    const change = { id, isReopened: Boolean(refusal) };
    changed.emit(change);
    tabs.announce({ draft: change });
  };
  tabs.listen(({ draft }) => draft && changed.emit(draft));

  const removePhotos = (names) => Promise.allSettled(names.map((name) => photoFiles.remove(name)));

  const checkAsLastSeen = async (id) => {
    if (!lastSeen.has(id)) return;
    const stored = await store.read(FOLDER + id);
    if (!stored) throw new ApiError({ code: 'draftGone' });
    if (stored.answers && JSON.stringify(stored.answers) !== lastSeen.get(id)) {
      throw new ApiError({ code: 'draftChanged' });
    }
  };

  const moveToQueue = async (draft, { lastSaved, ...result }) => {
    const { id, corrects, formId } = draft;
    const arg = toSubmission(draft, result);
    await queue.items.transaction(async (trx) => {
      await checkAsLastSeen(id);
      await queue.add(trx, corrects ? correctSubmission : createSubmission, arg, {
        remove: [FOLDER + id],
        put: lastSaved && !corrects ? { [LAST_SAVED + formId]: { id, answers: lastSaved } } : {},
      });
      noteSeen(draft);
    });
    announce(id);
    queue.wake();
    // Photos of questions and rows that ended up hidden.
    const used = arg.localPhotos.map(({ name }) => name);
    await removePhotos(photoNamesIn(draft.answers).filter((name) => !used.includes(name)));
    return { id: arg.id };
  };

  const list = async () => {
    const names = await store.namesIn(FOLDER);
    return (await store.readMany(names))
      .map((draft, at) => draft && { ...draft, id: names[at].slice(FOLDER.length) })
      .filter(Boolean)
      .sort((one, other) => (other.updatedAt ?? '').localeCompare(one.updatedAt ?? ''));
  };

  return {
    subscribe: changed.subscribe,
    reopened: trackReopenedDrafts({ list, queue, onDraftChange: changed.subscribe }),

    /** All drafts, newest first. One that cannot be read is `{ id, unreadable: true }`. */
    list,

    /** The answers that the user's last record on this form left for the next one. */
    lastSaved: async (formId) => (await store.read(LAST_SAVED + formId))?.answers,

    /** The form versions that drafts and unsent records need, as `{ formId, version }`. */
    formsInUse: async () => {
      const records = queue.items.unsent().filter(isSubmission);
      return [...(await list()), ...records.map(({ arg }) => arg)]
        .filter(({ formId }) => formId)
        .map(({ formId, formVersion }) => ({ formId, version: formVersion }));
    },

    get: async (id) => {
      const draft = await store.read(FOLDER + id);
      if (!draft) return undefined;
      noteSeen({ ...draft, id });
      submitted.delete(id);
      return { ...draft, id };
    },

    save: (draft) =>
      tabs.lock('store', async () => {
        // A save that was on its way when Submit was tapped must not bring the draft back.
        if (submitted.has(draft.id) && !(await store.read(FOLDER + draft.id))?.answers) return;
        await checkAsLastSeen(draft.id);
        const updatedAt = new Date(clock.now()).toISOString();
        await store.commit({ put: { [FOLDER + draft.id]: { ...draft, updatedAt } } });
        noteSeen(draft);
        announce(draft.id, draft);
      }),

    discard: async (id) => {
      const draft = await tabs.lock('store', async () => {
        const stored = await store.read(FOLDER + id);
        await store.commit({ remove: [FOLDER + id] });
        return stored;
      });
      if (draft?.refusal) queue.announceDiscard([`submission:${draft.corrects ?? id}`]);
      announce(id);
      await removePhotos(photoNamesIn(draft?.answers));
    },

    /** Moves a draft to the queue in one storage write. A second tap joins the first. */
    submit: (draft, result) => {
      if (!submitted.has(draft.id)) {
        const done = moveToQueue(draft, result);
        submitted.set(draft.id, done);
        done.catch(() => submitted.delete(draft.id));
      }
      return submitted.get(draft.id);
    },

    /** Moves a refused record back from the queue, less a photo that was to blame. */
    reopen: async (itemId) => {
      const draft = await queue.items.transaction(async (trx) => {
        const [item] = await trx.reread([itemId]);
        if (!item || !canReopen(item)) throw new ApiError({ code: 'draftGone' });
        const reopened = { ...toDraft(item), updatedAt: new Date(clock.now()).toISOString() };
        const put = { [FOLDER + reopened.id]: reopened };
        const onStored = () => announce(reopened.id, reopened);
        await trx.commit({ remove: [itemId], other: { put }, onStored });
        return reopened;
      });
      noteSeen(draft);
      submitted.delete(draft.id);
      await removePhotos(draft.refusal.photo ? [draft.refusal.photo.name] : []);
      return draft;
    },
  };
};
