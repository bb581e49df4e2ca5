import { tellingName } from '../../domain/answers/overview.js';
import ApiError from '../api/ApiError.js';
import { localPhotoName, photosToUpload } from '../api/localPhotos.js';
import { correctSubmission, createSubmission } from '../api/submissions.js';
import { newId } from './newId.js';
import { createSignal } from './signal.js';

const FOLDER = 'draft/';

export const photoNamesIn = (answers = {}) =>
  Object.values(answers).flat().map(localPhotoName).filter(Boolean);

/** Whether a queue item is a record that the server certainly refused, so that it may be edited. */
export const canReopen = ({ write, refusal }) =>
  Boolean(refusal) && [createSubmission.name, correctSubmission.name].includes(write);

const toDraft = ({ write, arg, refusal }) => {
  const { id, localPhotos, about, answers, ...details } = arg;
  const { photo } = refusal;
  const isCorrection = write === correctSubmission.name;
  // After a 409 the server holds another record under this id.
  const keepsId = !isCorrection && refusal.status !== 409;
  const others = photo && answers[photo.key].filter((_, index) => index !== photo.index);
  return {
    ...details,
    id: keepsId ? id : newId(),
    ...(isCorrection && { corrects: id }),
    answers: photo ? { ...answers, [photo.key]: others } : answers,
    refusal,
  };
};

/** Answers that are still being filled in, one storage key each. */
export const createDrafts = ({ store, queue, tabs, photoFiles, clock }) => {
  const changed = createSignal();
  // Each draft's answers as this tab last read or wrote them, to notice what another has done since.
  const lastSeen = new Map();
  const noteSeen = ({ id, answers }) => lastSeen.set(id, JSON.stringify(answers));
  const submitted = new Map();

  const announce = () => {
    changed.emit();
    tabs.announce({ drafts: true });
  };

  const removePhotos = (names) => Promise.allSettled(names.map((name) => photoFiles.remove(name)));

  const checkAsLastSeen = async (id) => {
    if (!lastSeen.has(id)) return;
    const stored = await store.read(FOLDER + id);
    if (!stored) throw new ApiError({ code: 'draftGone' });
    if (stored.answers && JSON.stringify(stored.answers) !== lastSeen.get(id)) {
      throw new ApiError({ code: 'draftChanged' });
    }
  };

  const handOver = async (draft, { form, answers, capturedAt }) => {
    const { id, corrects, projectId, formId, formVersion, formName, taskId } = draft;
    const localPhotos = photosToUpload(form, answers);
    const arg = {
      ...{ id: corrects ?? id, projectId, formId, formVersion, formName, taskId },
      about: tellingName(form, answers),
      ...{ answers, localPhotos, capturedAt: draft.capturedAt ?? capturedAt },
    };
    await queue.ledger.edit(async (step) => {
      await checkAsLastSeen(id);
      const write = corrects ? correctSubmission : createSubmission;
      await queue.add(step, write, arg, { remove: [FOLDER + id] });
      noteSeen(draft);
    });
    announce();
    queue.wake();
    // Photos of questions that ended up hidden.
    const used = localPhotos.map(({ name }) => name);
    await removePhotos(photoNamesIn(draft.answers).filter((name) => !used.includes(name)));
    return { id: arg.id };
  };

  return {
    subscribe: changed.subscribe,
    noteChange: changed.emit,

    /** All drafts, newest first. One that cannot be read is `{ id, unreadable: true }`. */
    list: async () => {
      const names = await store.namesIn(FOLDER);
      return (await store.readMany(names))
        .map((draft, at) => draft && { ...draft, id: names[at].slice(FOLDER.length) })
        .filter(Boolean)
        .sort((one, other) => (other.updatedAt ?? '').localeCompare(one.updatedAt ?? ''));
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
        if (submitted.has(draft.id) && !(await store.read(FOLDER + draft.id))) return;
        await checkAsLastSeen(draft.id);
        const updatedAt = new Date(clock.now()).toISOString();
        await store.commit({ put: { [FOLDER + draft.id]: { ...draft, updatedAt } } });
        noteSeen(draft);
        announce();
      }),

    discard: async (id) => {
      const draft = await tabs.lock('store', async () => {
        const stored = await store.read(FOLDER + id);
        await store.commit({ remove: [FOLDER + id] });
        return stored;
      });
      announce();
      await removePhotos(photoNamesIn(draft?.answers));
    },

    /** Moves a draft to the queue in one storage write. A second tap joins the first. */
    submit: (draft, result) => {
      if (!submitted.has(draft.id)) {
        const done = handOver(draft, result);
        submitted.set(draft.id, done);
        done.catch(() => submitted.delete(draft.id));
      }
      return submitted.get(draft.id);
    },

    /** Moves a refused record back from the queue, less a photo that was to blame. */
    reopen: async (itemId) => {
      const { draft, photo } = await queue.ledger.edit(async (step) => {
        const [item] = await step.reread([itemId]);
        if (!item || item.sent || !canReopen(item)) throw new ApiError({ code: 'draftGone' });
        const reopened = { ...toDraft(item), updatedAt: new Date(clock.now()).toISOString() };
        await step.commit({
          remove: [itemId],
          other: { put: { [FOLDER + reopened.id]: reopened } },
        });
        return { draft: reopened, photo: item.refusal.photo };
      });
      noteSeen(draft);
      submitted.delete(draft.id);
      announce();
      await removePhotos(photo ? [photo.name] : []);
      return draft;
    },
  };
};
