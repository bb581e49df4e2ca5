import { answerAt, parsePath, pathText } from '../answers/paths.js';
import { answerTo } from '../answers/values.js';
import { membersOf, outlineOf } from '../forms/outline.js';

const isSame = (one, other) => JSON.stringify(one) === JSON.stringify(other);

const editsIn = (holder, before, after, rowPath) =>
  membersOf(holder).flatMap((node) => {
    const [was, now] = [before, after].map((answers) => answerTo(answers, node.key));
    const path = [...rowPath, node.key];
    if (isSame(was, now)) return [];
    if (node.isRepeat && was?.length === now?.length)
      return now.flatMap((row, at) => editsIn(node, was[at], row, [...path, at]));
    return [[pathText(path), now ?? null]];
  });

/**
 * The changes that turn one set of answers into another, as `editAnswers` takes them. A repeat that
 * has gained or lost rows is given whole.
 */
export const editsBetween = (form, before, after) =>
  Object.fromEntries(editsIn(outlineOf(form).root, before, after, []));

/**
 * The changes that take back an edit from `before` to `after`. There are none (undefined) if an
 * answer that it set, or the rows around one, have changed again by the `present`.
 */
export const undoingEdits = (form, { before, after }, present) => {
  const edits = editsBetween(form, after, before);
  const stands = (path) => {
    const { type, readOnly, formula } = outlineOf(form).nodeOf(path.at(-1)).field ?? {};
    const isWorkedOut = formula && (type === 'calculated' || readOnly);
    const rowCounts = (answers) =>
      path.map((step, at) => at % 2 === 1 && answerAt(answers, path.slice(0, at))?.length);
    return (
      isSame(rowCounts(after), rowCounts(present)) &&
      (isWorkedOut || isSame(answerAt(after, path), answerAt(present, path)))
    );
  };
  return Object.keys(edits).map(parsePath).every(stands) ? edits : undefined;
};
