import { answerAt, listAnswers, parsePath, pathText, withAnswerAt } from '../answers/paths.js';
import { membersOf, outlineOf } from '../forms/outline.js';
import { isSet } from '../forms/values.js';
import { MAX_REPEAT_DEPTH, MAX_REPEAT_ROWS } from '../limits.js';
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

const canExist = (path) =>
  path.length % 2 === 1 &&
  path.length <= 2 * MAX_REPEAT_DEPTH + 1 &&
  path.every((step, at) => (at % 2 === 0 ? typeof step === 'string' : step < MAX_REPEAT_ROWS));

/**
 * As `validateAnswers`, for stored answers with `changes` over them, by key or path text. An
 * editable question follows its formula when that gives something new, unless the edit sets it too.
 */
export const editAnswers = (form, stored, changes, record) => {
  const impossible = Object.keys(changes).find((text) => !canExist(parsePath(text)));
  if (isSet(impossible)) return { answers: stored, problems: { [impossible]: UNKNOWN } };
  const answers = Object.entries(changes).reduce(
    (changed, [text, value]) => withAnswerAt(changed, parsePath(text), value),
    stored,
  );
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
