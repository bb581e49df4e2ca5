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
 * Whether a field's value is looked up in what a register marks personal, given a list that says
 * which columns those are. A look-up that names no column could read any.
 */
const readsPersonalProperty = (form, { formula, defaultFormula, trigger }) => {
  const text = [formula, defaultFormula, trigger?.formula].join(' ');
  const reads = ({ name, columns, personal }) => {
    const words = text.replace(/\$\{[^}]*\}/g, ' ').match(/[\p{L}\p{M}\p{N}_.-]+/gu) ?? [];
    const isChosen = ({ key, list }) => list === name && text.includes(key);
    if (words.includes('choice-name') && personal.includes('label') && form.fields.some(isChosen))
      return true;
    if (!words.includes(name) && !words.includes(`${name}.csv`)) return false;
    const named = columns.filter((column) => column !== 'name' && words.includes(column));
    return named.length === 0 || named.some((column) => personal.includes(column));
  };
  return form.lists?.some((list) => list.personal?.length > 0 && reads(list));
};

/**
 * The keys of a form's personal questions, given its versions oldest first. A key's latest mark
 * holds for all versions. What is worked out from a personal answer, or from a register's personal
 * property, is personal too, unless it is marked `personal: false`.
 */
export const personalKeysOf = (versions) => {
  const marked = versions.flatMap(({ fields }) => fields).filter(({ personal }) => isSet(personal));
  const marks = new Map(marked.map(({ key, personal }) => [key, personal]));
  const keys = new Set([...marks.keys()].filter((key) => marks.get(key)));
  for (const form of versions) {
    const isLookup = (field) => !marks.has(field.key) && readsPersonalProperty(form, field);
    form.fields.filter(isLookup).forEach(({ key }) => keys.add(key));
  }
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
