import { useEffect, useState } from 'react';
import { isBlank } from '../../../domain/answers/values';
import { takePhoto } from '../../device/camera';
import { remove } from '../../device/photoFiles';
import useDraftStore from '../../redux/useDraftStore';
import { photoNamesIn } from '../../services/drafts';
import { createAutosave } from './createAutosave';

const isEmpty = ({ answers }) => Object.values(answers).every(isBlank);

const keepDraft = ({ store, draft, form, onTouched, onStored, onStatus }) => {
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
    onStatus: (status) => {
      const isCurrent = status.state === 'saved';
      if (!isStored) (isCurrent ? onStored : onTouched)();
      isStored ||= isCurrent;
      // A failure stays in view until a write works.
      onStatus((shown) => (shown.state === 'failed' && status.state === 'saving' ? shown : status));
    },
  });

  return {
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
      if (!isStored || isSubmitted || draft.refusal) return;
      if (isEmpty(autosave.current())) await store.discard(draft.id);
    },
  };
};

/** The storage side of a draft on screen: its `status`, and `save`, `openCamera` and `submit`. */
const useDraftKeeping = ({ draft, form, onTouched, onStored }) => {
  const store = useDraftStore();
  const [status, onStatus] = useState({ state: draft.updatedAt && 'saved' });
  const [keeper] = useState(() => keepDraft({ store, draft, form, onTouched, onStored, onStatus }));
  useEffect(
    () => () => {
      keeper.close().catch(() => {});
    },
    [keeper],
  );
  return { status, ...keeper };
};

export default useDraftKeeping;
