import { answerAt, parsePath, withAnswerAt } from '../../../domain/answers/paths';
import { recoverPhoto } from '../../device/camera';
import { withPhoto } from './form/createPhotoTaker';

/** File times are cut to whole seconds. */
const FILE_TIME_STEP_MS = 1000;

/** Finishes what the camera was doing when the app was killed. */
const afterCamera = async (store, { atCamera, ...draft }) => {
  const { key, index, since } = atCamera;
  const { name } = await recoverPhoto(since - FILE_TIME_STEP_MS);
  const path = parsePath(key);
  const photos = name && withPhoto(answerAt(draft.answers, path), index, name);
  const answers = photos ? withAnswerAt(draft.answers, path, photos) : draft.answers;
  const recovered = { ...draft, place: key, answers };
  // If this write fails, the next change shows the failure, and the answers are on screen meanwhile.
  await store.save(recovered).catch(() => {});
  return { draft: recovered, wasInterrupted: true };
};

/** Reads a draft to go on with it. `draft` is null when it has gone or cannot be read. */
export const openDraft = async (store, id) => {
  const draft = await store.get(id);
  if (!draft || draft.unreadable) return { draft: null };
  if (draft.atCamera) return afterCamera(store, draft);

  const { refusal } = draft;
  const place = draft.place ?? refusal?.photo?.key ?? Object.keys(refusal?.fields ?? {})[0];
  return { draft: { ...draft, place } };
};
