import { membersOf, outlineOf } from '../forms/outline.js';
import { answerTo } from './values.js';

const rowsIn = (answers, key) => answerTo(answers, key) ?? [];

/** What was entered in a row. Calculations are left out, since they may follow its position. */
const enteredIn = (repeat, row) =>
  membersOf(repeat).map((node) => {
    if (node.isRepeat) return rowsIn(row, node.key).map((inner) => enteredIn(node, inner));
    return node.field.type === 'calculated' ? null : answerTo(row, node.key);
  });

/**
 * Pairs the positions of rows before and after. Rows with the same answers belong together, and the
 * rest pair off in order. One left over has no partner.
 */
const pairRows = (repeat, ...sides) => {
  const [before, after] = sides.map((rows) =>
    rows.map((row) => JSON.stringify(enteredIn(repeat, row))),
  );
  const unpaired = [...before.keys()];
  const take = (at) => (at < 0 ? undefined : unpaired.splice(at, 1)[0]);
  const partners = after
    .map((entered) => take(unpaired.findIndex((was) => before[was] === entered)))
    .map((was) => was ?? unpaired.shift());
  return [...partners.map((was, now) => ({ was, now })), ...unpaired.map((was) => ({ was }))];
};

const changesIn = (holder, before, after) =>
  membersOf(holder).flatMap((node) => {
    const { key, field, section } = node;
    if (field) {
      const [was, now] = [before, after].map((side) => JSON.stringify(answerTo(side.answers, key)));
      const paths = { before: [...before.path, key], after: [...after.path, key] };
      return was === now ? [] : { field, ...paths };
    }
    const rowOf = ({ answers, path }, at) =>
      at === undefined
        ? undefined
        : { answers: rowsIn(answers, key)[at], path: [...path, key, at] };
    return pairRows(node, rowsIn(before.answers, key), rowsIn(after.answers, key)).flatMap(
      (pair) => {
        const [was, now] = [rowOf(before, pair.was), rowOf(after, pair.now)];
        return was && now
          ? changesIn(node, was, now)
          : { section, before: was?.path, after: now?.path };
      },
    );
  });

/**
 * What differs between two sets of answers. Each change has its path `before` and `after`, and its
 * `field`. A row that was added or removed has its `section` instead, and one path only.
 */
export const changedAnswers = (form, before, after) =>
  changesIn(outlineOf(form).root, { answers: before, path: [] }, { answers: after, path: [] });
