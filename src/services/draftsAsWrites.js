import { tellingName } from '../../domain/answers/overview.js';
import {
  answerAt,
  listAnswers,
  parsePath,
  pathText,
  withAnswerAt,
} from '../../domain/answers/paths.js';
import { localPhotoName } from '../../domain/localPhotos.js';
import { effectsOf, seenBy } from '../../domain/registers/effects.js';
import { correctSubmission } from '../api/submissions.js';
import { newId } from './newId.js';

/** The photos in a form's answers that must be uploaded, each with its place in them. */
const photosToUpload = (form, answers) =>
  listAnswers(form, answers, 'photo')
    .filter(({ value }) => Array.isArray(value))
    .flatMap(({ path, field: { label }, value }) =>
      value.map((url, index) => ({ name: localPhotoName(url), key: pathText(path), index, label })),
    )
    .filter(({ name }) => name);

const withoutPhoto = (answers, { key, index }) => {
  const path = parsePath(key);
  const others = answerAt(answers, path).filter((_, at) => at !== index);
  return withAnswerAt(answers, path, others);
};

/** The draft that a refused queue item goes back to being, less a photo that was to blame. */
export const toDraft = ({ write, arg, refusal }) => {
  const { id, localPhotos, about, answers, entryEffects, entrySeen, ...details } = arg;
  const isCorrection = write === correctSubmission.name;
  // After a 409 the server holds another record under this id.
  const keepsId = !isCorrection && refusal.status !== 409;
  return {
    ...details,
    id: keepsId ? id : newId(),
    ...(isCorrection && { corrects: id }),
    name: about,
    answers: refusal.photo ? withoutPhoto(answers, refusal.photo) : answers,
    refusal,
  };
};

/** What a record does to registers. The device shows that at once, and tells the server what it saw. */
const registerDetails = (form, answers, record) => {
  const entryEffects = effectsOf(form, answers, record);
  return entryEffects.length > 0 && { entryEffects, entrySeen: seenBy(form, entryEffects) };
};

/** The argument of the write that sends a draft. */
export const toSubmission = (draft, { form, answers, capturedAt }) => {
  const { id, corrects, projectId, formId, formVersion, formName, taskId } = draft;
  const { startedAt, openSeconds, language } = draft;
  return {
    ...{ id: corrects ?? id, projectId, formId, formVersion, formName, taskId, answers },
    ...{ startedAt, language, openSeconds: openSeconds && Math.round(openSeconds) },
    about: tellingName(form, answers, { id, startedAt, capturedAt }),
    localPhotos: photosToUpload(form, answers),
    ...registerDetails(form, answers, { id: corrects ?? id, startedAt, capturedAt, language }),
    capturedAt: draft.capturedAt ?? capturedAt,
  };
};
