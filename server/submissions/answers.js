import { hasMockedPoint, locationOf, photosOf } from '../../domain/answers/derive.js';
import messages from '../../domain/answers/messages.js';
import { validateAnswers } from '../../domain/answers/validateAnswers.js';
import { insertNewRows } from '../db/rows.js';
import { ApiError, hasProblems } from '../errors.js';
import { idOfUpload } from '../uploads/queries.js';

/** Validates answers against their version: `{ photoUrls, columns }`, or `{ refusal }`. */
export const examineAnswers = (version, given, capturedAt) => {
  const { answers, problems } = validateAnswers(version, given, { capturedAt });
  if (Object.keys(problems).length > 0) {
    return { refusal: hasProblems('invalid_answers', messages, problems) };
  }
  const photoUrls = photosOf(version, answers);
  const { lat, lng, accuracyM } = locationOf(version, answers);
  const columns = {
    lat,
    lng,
    accuracyM,
    mocked: hasMockedPoint(version, answers),
    photoUrls: JSON.stringify(photoUrls),
    answers: JSON.stringify(answers),
  };
  return { photoUrls, columns };
};

/** The refusal for photos that are not the author's own uploads, if there are any. */
export const refuseStrangePhotos = ({ answers: json, submittedBy }, photoUrls, uploaders) => {
  const urls = photoUrls.filter((url) => uploaders.get(url) !== submittedBy);
  if (urls.length === 0) return undefined;
  const answers = JSON.parse(json);
  const message = 'A photo has not been uploaded by you. Upload it again.';
  const holdsOne = (key) =>
    Array.isArray(answers[key]) && urls.some((url) => answers[key].includes(url));
  const fields = Object.fromEntries(
    Object.keys(answers)
      .filter(holdsOne)
      .map((key) => [key, message]),
  );
  return new ApiError(422, 'unknown_upload', message, { fields, urls });
};

/** Ties uploads to the submissions that show them, which keeps them and lets reviewers see them. */
export const claimPhotos = (trx, submissions) =>
  insertNewRows(
    trx,
    'submissionPhotos',
    ['uploadId', 'submissionId'],
    submissions.flatMap(({ id, photoUrls }) =>
      photoUrls.map((url) => ({ submissionId: id, uploadId: idOfUpload(url) })),
    ),
  );
