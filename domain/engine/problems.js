import { ANSWER_TYPES, rangeProblem } from '../answers/answerTypes.js';
import { isBlank, specialValueOf } from '../answers/values.js';
import { isObject } from '../forms/values.js';
import { MAX_PHOTOS, MAX_REPEAT_ROWS } from '../limits.js';
import { oncePerObject } from '../memoize.js';
import { isOffered } from './choices.js';
import { joinSpans, spansOf } from './quoting.js';

const BROKEN_LIMIT = /Between|Exactly|AtLeast|AtMost|exclusiveOption/;

const problem = (code, params = {}) => ({ code, params });

/** The author's own message where there is one, and otherwise the problem named `usual`. */
const worded = (owner, property, question, usual) => {
  const message = joinSpans(spansOf(owner, property, question));
  return message ? problem('checkFailed', { message }) : problem(usual);
};

const photoFieldsOf = oncePerObject(({ fields }) =>
  fields.filter(({ field }) => field.type === 'photo'),
);

/** The photo questions from the one that takes the record past its limit onwards. */
const computePhotosOverLimit = (interview) => {
  let count = 0;
  return photoFieldsOf(interview.outline)
    .flatMap((node) => interview.nodesFor(node, interview.root.context))
    .filter((question) => {
      count += question.value()?.length ?? 0;
      return count > MAX_PHOTOS;
    });
};

const photoProblem = (question) => {
  const { interview } = question;
  interview.photosOverLimit ??= interview.cell(computePhotosOverLimit, interview);
  const isOver = interview.photosOverLimit.get()?.includes(question);
  return isOver ? problem('tooManyPhotos', { max: MAX_PHOTOS }) : undefined;
};

const failedCheck = (question, value) => {
  const { field, interview, rules } = question;
  if (rules.checks.length === 0 || specialValueOf(field, value)) return undefined;
  const failed = rules.checks.find(({ rule }) => !interview.trusts(rule) && !question.holds(rule));
  return failed && worded(failed.check, 'message', question, 'notAllowed');
};

const valueProblem = (question, value) => {
  const { field, interview } = question;
  const setting = {
    field,
    offers: (choice) => isOffered(question, choice),
    today: () => interview.today(),
  };
  const broken = ANSWER_TYPES[field.type].check?.(value, setting);
  if (broken && field.limitMessage && BROKEN_LIMIT.test(broken.code))
    return worded(field, 'limitMessage', question, 'notAllowed');
  return (
    broken ??
    failedCheck(question, value) ??
    (field.type === 'photo' ? photoProblem(question) : undefined)
  );
};

/** What nobody can change never stops Submit, but for a required note, which is there to do so. */
const questionProblem = (question) => {
  const { field, result } = question;
  const value = question.value();
  if (value === undefined && result && !result.get() && result.failure) return result.failure;
  const isNote = field.type === 'note';
  if (!isNote && question.isReadOnly()) return undefined;
  if (value !== undefined) return valueProblem(question, value);
  if (!isBlank(question.held())) return ANSWER_TYPES[field.type].misfit(question.held());
  if (!question.isRequired()) return undefined;
  return worded(field, 'requiredMessage', question, isNote ? 'noteStops' : 'required');
};

const repeatProblem = (repeat) => {
  const given = repeat.row.givenTo(repeat.node.key);
  const areRows = isBlank(given) || (Array.isArray(given) && given.every(isObject));
  if (!areRows && !repeat.interview.isLive) return problem('notRows');
  repeat.rows();
  const { min, max } = repeat.node.section.repeat;
  const count = repeat.wanted();
  return (
    repeat.shownRows.failure ??
    repeat.count?.failure ??
    rangeProblem('rows', count, { min, max }) ??
    rangeProblem('rows', count, { max: MAX_REPEAT_ROWS })
  );
};

/** A condition that could not be worked out. A section's is told at its first field. */
const conditionFailure = (slot) => {
  const { parent, node, shown } = slot;
  const isFirstInSection = parent !== slot.row && parent.node.children[0] === node;
  return (
    shown?.failure ?? (isFirstInSection && !parent.isShown() ? conditionFailure(parent) : undefined)
  );
};

const computeProblem = (slot) => {
  if (!slot.isShown()) return conditionFailure(slot);
  return slot.field ? questionProblem(slot) : repeatProblem(slot);
};

/** What is wrong at a question or a repeat, as `{ code, params }`; undefined if nothing is. */
export const problemOf = (slot) => {
  slot.problem ??= slot.interview.cell(computeProblem, slot);
  return slot.problem.get() ?? slot.problem.failure;
};

/** Every problem in a row and the rows inside it, as `{ path, code, params }` in the form's order. */
export const problemsIn = (row) => {
  const found = [];
  for (const slot of row.members()) {
    if (problemOf(slot)) found.push({ path: slot.path(), ...problemOf(slot) });
    slot.rows?.().forEach((inner) => problemsIn(inner).forEach((one) => found.push(one)));
  }
  return found;
};
