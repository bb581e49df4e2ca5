import { nodesReadBy } from '../forms/dependencies.js';
import { outlineOf } from '../forms/outline.js';
import { isSet } from '../forms/values.js';

/** The keys of the questions that a field's value is made from. */
const sourcesOf = (form, node) => {
  const { formula, defaultFormula, trigger, choicesFrom } = node.field;
  const read = [formula, defaultFormula, trigger?.formula]
    .filter(Boolean)
    .flatMap((text) => nodesReadBy(form, node, text.replaceAll('last-saved#', '')));
  return [choicesFrom, ...read.map(({ field }) => field?.key)].filter(Boolean);
};

/**
 * The keys of a form's personal questions, given its versions oldest first. A key's latest mark
 * holds for all versions. What is worked out from a personal answer is personal too, unless it is
 * marked `personal: false`.
 */
export const personalKeysOf = (versions) => {
  const marked = versions.flatMap(({ fields }) => fields).filter(({ personal }) => isSet(personal));
  const marks = new Map(marked.map(({ key, personal }) => [key, personal]));
  const keys = new Set([...marks.keys()].filter((key) => marks.get(key)));
  if (keys.size === 0) return keys;

  const links = versions.flatMap((form) =>
    outlineOf(form)
      .fields.filter(({ key }) => !marks.has(key))
      .flatMap((node) => sourcesOf(form, node).map((source) => ({ source, key: node.key }))),
  );
  // A Set also visits what is added during the loop.
  keys.forEach((personal) => {
    links.forEach(({ source, key }) => source === personal && keys.add(key));
  });
  return keys;
};
