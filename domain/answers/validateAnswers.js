import { MAX_PHOTOS } from '../limits.js';
import { failedCheck } from './conditions.js';
import { answerTo, isBlank } from './values.js';
import { applyConditions } from './visibility.js';

const problemWithMissing = ({ key, field, type }, answers) => {
  const given = answerTo(answers, key);
  if (!isBlank(given)) return type.misfit(given);
  return field.required && field.type !== 'note' ? { code: 'required', params: {} } : undefined;
};

const problemWithValue = (question, scope, today) => {
  const problem = question.type.check?.(scope.values.get(question.key), {
    field: question.field,
    offers: (option) => question.options.has(option),
    today: () => today,
  });
  if (problem) return problem;
  const check = failedCheck(question.field, scope);
  return check && { code: 'checkFailed', params: { message: check.message } };
};

/**
 * Applies every rule of a form: the questions `shown`, their `values`, and `problems`, the last two
 * as maps by key. "Today" is the date in `capturedAt`, which carries the device's offset.
 */
export const assessAnswers = (form, answers, { capturedAt }) => {
  const scope = applyConditions(form, answers);
  const { shown, values, byKey } = scope;
  const today = capturedAt.slice(0, 10);
  const problems = new Map();

  let photoCount = 0;
  shown.forEach((question) => {
    const { key, field } = question;
    let problem = values.has(key)
      ? problemWithValue(question, scope, today)
      : problemWithMissing(question, answers);
    if (field.type === 'photo' && values.has(key)) {
      photoCount += values.get(key).length;
      if (photoCount > MAX_PHOTOS)
        problem ??= { code: 'tooManyPhotos', params: { max: MAX_PHOTOS } };
    }
    if (problem) problems.set(key, problem);
  });
  Object.keys(answers).forEach((key) => {
    if (!byKey.has(key)) problems.set(key, { code: 'unknownField', params: {} });
  });
  return { shown, values, problems };
};

/** The answers to store, without hidden and blank ones, and each key's problem, if any. */
export const validateAnswers = (form, answers, { capturedAt }) => {
  const { values, problems } = assessAnswers(form, answers, { capturedAt });
  return { answers: Object.fromEntries(values), problems: Object.fromEntries(problems) };
};
