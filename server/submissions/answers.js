import { hasMockedPoint, locationOf } from '../../domain/answers/derive.js';
import messages from '../../domain/answers/messages.js';
import { validateAnswers } from '../../domain/answers/validateAnswers.js';
import { hasProblems } from '../errors.js';

/** Validates answers against their version. Gives `{ columns, photos }` to store, or `{ error }`. */
export const checkAnswers = (version, given, capturedAt) => {
  const { answers, problems } = validateAnswers(version, given, { capturedAt });
  if (Object.keys(problems).length > 0) {
    return { error: hasProblems('invalid_answers', messages, problems) };
  }
  const photos = version.fields
    .filter(({ key, type }) => type === 'photo' && Object.hasOwn(answers, key))
    .flatMap(({ key }) => answers[key].map((url) => ({ path: key, url })));
  const { lat, lng, accuracyM } = locationOf(version, answers);
  const columns = {
    lat,
    lng,
    accuracyM,
    mocked: hasMockedPoint(version, answers),
    photoUrls: JSON.stringify(photos.map(({ url }) => url)),
    answers: JSON.stringify(answers),
  };
  return { photos, columns };
};
