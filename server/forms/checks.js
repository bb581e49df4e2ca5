import { findDraftProblem } from '../../domain/forms/findDraftProblem.js';
import { findFormProblems } from '../../domain/forms/findFormProblems.js';
import { unknownProperties } from '../../domain/forms/format.js';
import messages from '../../domain/forms/messages.js';
import { inEnglish } from '../../domain/problems.js';
import { ApiError } from '../errors.js';

const placeOf = ({ key, section, index }) =>
  key || section || (index === undefined ? 'fields' : `fields.${index}`);

const refusal = (status, code, problems) => {
  const worded = problems.map((problem) => [placeOf(problem), inEnglish(messages, problem)]);
  const [[, message]] = worded;
  // Reversed, so that a field with several problems shows its first.
  const fields = Object.fromEntries(worded.reverse());
  return new ApiError(status, code, message, { fields, problems });
};

/** A draft may be incomplete, but not misshapen or past a limit. */
export const checkDraft = (content) => {
  const problem = findDraftProblem(content);
  if (!problem) return;
  if (problem.code === 'formTooLarge') throw refusal(413, 'too_large', [problem]);
  throw refusal(422, 'invalid_form', [problem]);
};

export const checkPublishable = (content, publishedTypes) => {
  const problems = findFormProblems(content, { publishedTypes });
  if (problems.length > 0) throw refusal(422, 'invalid_form', problems);
};

const MAX_WARNINGS = 100;

/** Names the properties that the format does not know, such as `requried`. They block nothing. */
export const warningsFor = (content, unknownInForm) =>
  unknownInForm
    .map((property) => ({ code: 'unknownProperty', params: { property } }))
    .concat(unknownProperties(content))
    .slice(0, MAX_WARNINGS)
    .map((warning) => ({ ...warning, message: inEnglish(messages, warning) }));
