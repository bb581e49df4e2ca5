import { partsOf } from '../conditions.js';
import { isWithin, outlineOf, repeatsAround } from '../outline.js';
import { mentionsIn } from './mentions.js';

const keysReadBy = (condition) =>
  partsOf(condition)?.flatMap(keysReadBy) ??
  [
    condition.field,
    condition.rows,
    condition.otherField,
    ...mentionsIn(condition.formula ?? '').map(({ key }) => key),
  ].filter(Boolean);

const sectionsDownTo = (node) =>
  node.parent ? [...sectionsDownTo(node.parent), ...(node.section ? [node] : [])] : [];

/**
 * Why a filling hides the question or section with this key, at `path`. It gives the outermost
 * `node` whose condition does not hold, that `condition`, and the `answers` that it read, each
 * `{ node, value }` or, for a repeat, `{ node, rowCount }`. With no condition, the node has no rows.
 */
export const findWhyHidden = (form, filling, key, path = []) => {
  const { nodeOf } = outlineOf(form);
  const hidden = nodeOf(key);
  if (!hidden) return undefined;
  const rowOf = (node) =>
    repeatsAround(node).flatMap((repeat, depth) => [repeat.key, path[2 * depth + 1] ?? 0]);
  const pathOf = (node) => [...rowOf(node), node.key];
  const isShown = (node) =>
    node.field ? filling.isShown(pathOf(node)) : filling.isSectionShown(node.key, rowOf(node));
  const rowCountOf = (node) => filling.rowsAt(pathOf(node)).length;

  const node = [...sectionsDownTo(hidden), hidden].find(
    (one) => !isShown(one) || (one.isRepeat && rowCountOf(one) === 0),
  );
  if (!node) return undefined;
  const { showIf: condition } = node.field ?? node.section;
  if (isShown(node) || !condition) return { node, answers: [] };

  const answers = [...new Set(keysReadBy(condition))]
    .map(nodeOf)
    .filter((read) => read && (!read.repeat || isWithin(hidden, read.repeat)))
    .map((read) =>
      read.field
        ? { node: read, value: filling.valueAt(pathOf(read)) }
        : { node: read, rowCount: rowCountOf(read) },
    );
  return { node, condition, answers };
};
