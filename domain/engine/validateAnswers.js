import { answerAt, listAnswers, parsePath, pathText, withAnswerAt } from '../answers/paths.js';
import { membersOf, outlineOf } from '../forms/outline.js';
import { isSet } from '../forms/values.js';
import { oncePerObject } from '../memoize.js';
import { answersIn } from './collect.js';
import Interview from './Interview.js';
import { problemsIn } from './problems.js';
import { rulesOf } from './rules.js';

const MAX_UNKNOWN_NAMED = 20;
const MAX_PROBLEMS_NAMED = 1000;
const UNKNOWN = { code: 'unknownField', params: {} };

const keysOf = oncePerObject((node) => new Set(membersOf(node).map(({ key }) => key)));
const repeatsOf = oncePerObject((node) => membersOf(node).filter(({ isRepeat }) => isRepeat));

const unknownKeysIn = (row) => {
  const known = keysOf(row.node);
  const own = Object.keys(row.given)
    .filter((key) => !known.has(key))
    .slice(0, MAX_UNKNOWN_NAMED)
    .map((key) => ({ path: [...row.path(), key], ...UNKNOWN }));
  const inner = repeatsOf(row.node).flatMap((node) =>
    row.slotOf(node).rows().flatMap(unknownKeysIn),
  );
  return [...own, ...inner].slice(0, MAX_UNKNOWN_NAMED);
};

const verdictOn = ({ root }) => {
  const problems = [...problemsIn(root).slice(0, MAX_PROBLEMS_NAMED), ...unknownKeysIn(root)];
  return {
    answers: answersIn(root),
    problems: Object.fromEntries(problems.map(({ path, ...problem }) => [pathText(path), problem])),
  };
};

/**
 * Works a record out again from its answers. Gives the `answers` to store, with calculations and
 * without hidden or blank ones, and `problems` by the text of their paths.
 */
export const validateAnswers = (form, answers, record) =>
  verdictOn(new Interview(form, { mode: 'checking', answers, record }));

const isSame = (one, other) => JSON.stringify(one) === JSON.stringify(other);

/** Whether a path leads to a question or a repeat, in a row that is there or is the next one. */
const canExist = (form, answers, path) => {
  const { root, sectionOf } = outlineOf(form);
  const fits = (step, at) => {
    if (at % 2 === 0) return keysOf(at === 0 ? root : sectionOf(path[at - 2])).has(step);
    const rowCount = answerAt(answers, path.slice(0, at))?.length ?? 0;
    return sectionOf(path[at - 1]) && Number.isInteger(step) && step <= rowCount;
  };
  return path.length % 2 === 1 && path.every(fits);
};

/**
 * As `validateAnswers`, for stored answers with `changes` over them, by key or path text. An
 * editable question follows its formula when that gives something new, unless the edit sets it too.
 */
export const editAnswers = (form, stored, changes, record) => {
  const edits = Object.entries(changes);
  const unknown = edits.filter(([text]) => !canExist(form, stored, parsePath(text)));
  if (unknown.length > 0) {
    const named = unknown.slice(0, MAX_UNKNOWN_NAMED).map(([text]) => [text, UNKNOWN]);
    return { answers: stored, problems: Object.fromEntries(named) };
  }
  // Each path copies the whole record, so plain keys are set together.
  const isInRow = ([text]) => text.includes('/');
  const answers = edits
    .filter(isInRow)
    .reduce((changed, [text, value]) => withAnswerAt(changed, parsePath(text), value), {
      ...stored,
      ...Object.fromEntries(edits.filter((edit) => !isInRow(edit))),
    });
  const before = new Interview(form, { mode: 'checking', answers: stored, record });
  const isOutdated = (question) => {
    const path = question.path();
    return (
      !question.rules.isOfDevice &&
      !Object.hasOwn(changes, pathText(path)) &&
      isSame(question.typed.get(), answerAt(stored, path)) &&
      !isSame(question.result.get(), before.at(path)?.result.get())
    );
  };
  return verdictOn(new Interview(form, { mode: 'checking', answers, record, isOutdated }));
};

/**
 * The answers `given` in place of stored ones, with each result that they leave out and that cannot
 * be worked out again, such as a random draw. Rows are matched only while their number is the same.
 */
export const withKeptResults = (form, stored, given) => {
  const isKept = ({ path, field }) => {
    const { isOfDevice, isEditable } = rulesOf(form)(outlineOf(form).nodeOf(field.key));
    const rowCount = (answers, at) => answerAt(answers, path.slice(0, at))?.length;
    return (
      isOfDevice &&
      !isEditable &&
      !isSet(answerAt(given, path)) &&
      path.every((_, at) => at % 2 === 0 || rowCount(stored, at) === rowCount(given, at))
    );
  };
  return listAnswers(form, stored)
    .filter(isKept)
    .reduce((answers, { path, value }) => withAnswerAt(answers, path, value), given);
};
