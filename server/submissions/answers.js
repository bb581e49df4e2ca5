import { isDeepStrictEqual } from 'node:util';
import { hasMockedPoint, locationOf } from '../../domain/answers/derive.js';
import messages from '../../domain/answers/messages.js';
import { listAnswers, pathText } from '../../domain/answers/paths.js';
import { validateAnswers } from '../../domain/engine/index.js';
import { findRow } from '../db/rows.js';
import { hasProblems } from '../errors.js';

/** What formulas may read of a row of `submissions`, beside its answers. */
export const recordFactsOf = async (db, version, row) => {
  const { id, capturedAt, startedAt, language, submittedBy } = row;
  const namesAuthor = version.metadata?.some(({ source }) => source === 'username');
  const author = namesAuthor ? await findRow(db, 'users', submittedBy) : undefined;
  return { id, capturedAt, startedAt, language, username: author?.name };
};

/** Turns the engine's verdict into the `{ columns, photos }` to store, or `{ error }`. */
export const storableAnswers = (version, { answers, problems }) => {
  if (Object.keys(problems).length > 0) {
    return { error: hasProblems('invalid_answers', messages, problems) };
  }
  const photos = listAnswers(version, answers, 'photo').flatMap(({ path, value }) =>
    value.map((url) => ({ path: pathText(path), url })),
  );
  const columns = {
    ...locationOf(version, answers),
    mocked: hasMockedPoint(version, answers),
    photoUrls: JSON.stringify(photos.map(({ url }) => url)),
    answers: JSON.stringify(answers),
  };
  return { photos, columns };
};

/** Recalculates and validates the answers `given` for a row of `submissions`; see `storableAnswers`. */
export const checkAnswers = async (db, version, row, given, registers) => {
  const facts = { ...(await recordFactsOf(db, version, row)), registers };
  return storableAnswers(version, validateAnswers(version, given, facts));
};

const isWorkedOut = ({ type, formula, readOnly }) => formula && (type === 'calculated' || readOnly);

/** Compares two `answers` columns, but not calculations: one such as `uuid()` differs at each run. */
export const areSameAnswers = (version, one, other) => {
  const typedIn = (json) =>
    listAnswers(version, JSON.parse(json)).filter(({ field }) => !isWorkedOut(field));
  return one === other || isDeepStrictEqual(typedIn(one), typedIn(other));
};
