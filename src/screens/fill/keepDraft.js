import { isBlank } from '../../../domain/answers/values';
import { takePhoto } from '../../device/camera';
import { remove } from '../../device/photoFiles';
import { photoNamesIn } from '../../services/drafts';
import { createSignal } from '../../services/signal';
import { createAutosave } from './createAutosave';

const isEmpty = ({ answers }) => Object.values(answers).every(isBlank);

/**
 * The storage side of a draft on screen. A new draft calls `onTouched` before its first write, and
 * `onStored` after it.
 */
export const keepDraft = ({ store, draft, form, onTouched, onStored }) => {
  const changed = createSignal();
  let status = { state: draft.updatedAt && 'saved' };
  let isStored = Boolean(draft.updatedAt);
  let isSubmitted = false;
  let hasAnswers = !isEmpty(draft);
  let storedPhotos = photoNamesIn(draft.answers);

  /** A photo's file goes only once no stored draft names it. */
  const save = async (next) => {
    await store.save(next);
    const photos = photoNamesIn(next.answers);
    await Promise.allSettled(storedPhotos.filter((name) => !photos.includes(name)).map(remove));
    storedPhotos = photos;
  };

  const autosave = createAutosave({
    draft,
    save,
    onStatus: (next) => {
      const isCurrent = next.state === 'saved';
      if (!isStored) (isCurrent ? onStored : onTouched)();
      isStored ||= isCurrent;
      // A failure stays in view until a write works.
      if (status.state !== 'failed' || next.state !== 'saving') status = next;
      changed.emit();
    },
  });

  return {
    subscribe: changed.subscribe,
    state: () => status.state,
    failure: () => status.error,

    /** Turning the pages of an untouched form leaves no draft behind. */
    save: (change) => {
      hasAnswers ||= !isEmpty({ ...autosave.current(), ...change });
      if (hasAnswers || isStored) autosave.update(change);
    },

    /** Android may kill the app behind the camera. The mark in the draft is how we find it again. */
    openCamera: async (slot) => {
      const isSafe = await autosave.update({ atCamera: { ...slot, since: Date.now() } });
      try {
        return isSafe ? await takePhoto() : { failure: 'notSaved' };
      } finally {
        autosave.update({ atCamera: undefined });
      }
    },

    submit: async (result) => {
      await autosave.settled();
      const { id } = await store.submit(autosave.current(), { form, ...result });
      isSubmitted = true;
      return id;
    },

    /** A draft whose answers were all cleared is not worth a row, nor a message if it stays. */
    close: async () => {
      await autosave.settled();
      if (!isStored || isSubmitted || draft.refusal || status.error) return;
      if (isEmpty(autosave.current())) await store.discard(draft.id);
    },
  };
};
