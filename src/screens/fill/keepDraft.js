import { AppState } from 'react-native';
import { pathText } from '../../../domain/answers/paths';
import { takePhoto } from '../../device/camera';
import { remove } from '../../device/photoFiles';
import { photoNamesIn } from '../../services/drafts';
import { createSignal } from '../../services/signal';
import { createAutosave } from './createAutosave';
import { createStopwatch } from './createStopwatch';
import { answersToRemember, draftContent, isEmptyDraft } from './draftContent';

/**
 * The storage side of an `interview` on screen. A new draft calls `onTouched` before its first
 * write, and `onStored` after it.
 */
export const keepDraft = ({ store, draft, interview, onTouched, onStored }) => {
  const { form } = interview;
  const changed = createSignal();
  const stopwatch = createStopwatch(draft.openSeconds);
  let status = { state: draft.updatedAt && 'saved' };
  let isStored = Boolean(draft.updatedAt);
  let isSubmitted = false;
  let storedPhotos = photoNamesIn(draft.answers);

  // A draft with no start is from 0.1.0. Its time so far is unknown, and a part would mislead.
  const content = () => ({
    ...draftContent(interview),
    openSeconds: draft.startedAt ? stopwatch.seconds() : undefined,
  });

  /** A photo's file goes only once no stored draft names it. */
  const write = async (next) => {
    await store.save(next);
    const photos = photoNamesIn(next.answers);
    await Promise.allSettled(storedPhotos.filter((name) => !photos.includes(name)).map(remove));
    storedPhotos = photos;
  };

  const autosave = createAutosave({
    draft,
    save: write,
    onStatus: (next) => {
      const isCurrent = next.state === 'saved';
      if (!isStored) (isCurrent ? onStored : onTouched)();
      isStored ||= isCurrent;
      // A failure stays in view until a write works.
      if (status.state !== 'failed' || next.state !== 'saving') status = next;
      changed.emit();
    },
  });

  /** Turning the pages of an untouched form leaves no draft behind. */
  const save = () => {
    if (isStored || interview.lastAnswered()) autosave.update(content());
  };

  /** A draft whose answers were all cleared is not worth a row, nor a message if it stays. */
  const discardIfEmpty = async () => {
    await autosave.settled();
    if (!isStored || isSubmitted || draft.refusal || status.error) return;
    if (isEmptyDraft(form, autosave.current().answers)) await store.discard(draft.id);
  };

  return {
    subscribe: changed.subscribe,
    state: () => status.state,
    failure: () => status.error,
    save,

    /** Saves each change and counts the time in front, until the returned function is called. */
    start: () => {
      const stopSaving = interview.subscribe(save);
      const listener = AppState.addEventListener('change', (state) =>
        stopwatch.setRunning(state === 'active'),
      );
      stopwatch.setRunning(true);
      return () => {
        listener.remove();
        stopwatch.setRunning(false);
        interview.photos
          .settled()
          .then(stopSaving)
          .then(discardIfEmpty)
          .catch(() => {});
      };
    },

    /**
     * Android may kill the app behind the camera. The mark in the draft is how we find it again.
     * Nothing is awaited before `takePhoto`, since WebKit opens its camera only within the tap.
     */
    openCamera: async ({ path, index, onTaken }) => {
      const atCamera = { key: pathText(path), index, since: Date.now() };
      const draftSaved = autosave.update({ ...content(), atCamera });
      try {
        return await takePhoto({ draftSaved, onTaken });
      } finally {
        autosave.update({ atCamera: undefined });
      }
    },

    submit: async (result) => {
      await autosave.settled();
      const lastSaved = draft.corrects ? undefined : answersToRemember(form, result.answers);
      const { id } = await store.submit(
        { ...autosave.current(), ...content() },
        { form, lastSaved, ...result },
      );
      isSubmitted = true;
      return id;
    },
  };
};
