import { choicesOf, listNamed } from './lists.js';
import { isSet } from './values.js';

/**
 * @typedef {object} Change One difference between two versions.
 * @property {'added'|'removed'|'changed'} change What happened.
 * @property {'form'|'question'|'section'|'list'} kind What it happened to.
 * @property {string} key Which one.
 * @property {object} [before] It, in the earlier version.
 * @property {object} [after] It, in the later one.
 * @property {string[]} [parts] The groups of settings that differ.
 * @property {object} [choices] The labels `added` and `removed`, and `reworded` as pairs.
 */

const SETTINGS_BY_PART = {
  label: ['label', 'title', 'name'],
  type: ['type', 'precision', 'drawn', 'resultType'],
  hint: ['hint'],
  required: ['required', 'requiredIf', 'requiredMessage'],
  bounds: ['min', 'max', 'integer', 'limitMessage'],
  specialValues: ['specialValues'],
  options: ['options', 'optionLabels', 'exclusiveOptions', 'rows'],
  source: ['list', 'choicesFrom', 'filter', 'valueColumn', 'labelColumn'],
  section: ['section', 'parent'],
  repeat: ['repeat', 'rowTitle'],
  showIf: ['showIf'],
  checks: ['checks'],
  formula: ['formula'],
  default: ['default', 'defaultFormula'],
  readOnly: ['readOnly', 'readOnlyIf'],
  trigger: ['trigger'],
  guidance: ['guidance'],
  picture: ['picture'],
  appearance: ['appearance', 'shuffle', 'orOther', 'richText'],
  languages: ['languages'],
  recordName: ['recordName'],
  register: ['entry', 'saveTo'],
  size: ['hash', 'columns'],
};
const PART_OF = new Map(
  Object.entries(SETTINGS_BY_PART).flatMap(([part, names]) => names.map((name) => [name, part])),
);
const NOT_COMPARED = ['translations', 'translatedFrom', 'recipe', 'rowCount'];

/** A value in one spelling: properties in order, and null, false, blank and empty all left out. */
const evened = (value, name) => {
  if (Array.isArray(value))
    return value.length > 0 ? value.map((entry) => evened(entry, name)) : undefined;
  if (
    !isSet(value) ||
    value === '' ||
    (value === false && !['value', 'default', 'personal'].includes(name))
  )
    return undefined;
  if (typeof value !== 'object') return value;
  const names = Object.keys(value).filter((inner) => !NOT_COMPARED.includes(inner));
  return Object.fromEntries(names.sort().map((inner) => [inner, evened(value[inner], inner)]));
};

const differ = (left, right, name) =>
  left !== right && JSON.stringify(evened(left, name)) !== JSON.stringify(evened(right, name));

const translationsIn = (entry) =>
  [entry, ...(entry.checks ?? []), ...(entry.specialValues ?? [])]
    .map(({ translations }) => translations)
    .filter(Boolean);

const partsThatDiffer = (before, after) => {
  const names = Object.keys({ ...before, ...after }).filter((name) => !NOT_COMPARED.includes(name));
  const parts = new Set(
    names
      .filter((name) => differ(before[name], after[name], name))
      .map((name) => PART_OF.get(name) ?? 'other'),
  );
  if (differ(translationsIn(before), translationsIn(after))) parts.add('translations');
  return [...Object.keys(SETTINGS_BY_PART), 'translations', 'other'].filter((part) =>
    parts.has(part),
  );
};

const diffChoices = (before, after) => {
  const [old, current] = [before, after].map(
    (choices) => new Map(choices.map(({ value, label }) => [value, label])),
  );
  const missingFrom = (labels, other) =>
    [...labels].filter(([value]) => !other.has(value)).map(([, label]) => label);
  return {
    added: missingFrom(current, old),
    removed: missingFrom(old, current),
    reworded: [...current]
      .filter(([value, label]) => old.has(value) && old.get(value) !== label)
      .map(([value, label]) => [old.get(value), label]),
  };
};

/** The most positions that are still in rising order. The others are the ones that moved. */
const longestRising = (positions) => {
  const ends = [];
  for (const position of positions) {
    let { length } = ends;
    while (length > 0 && ends[length - 1].position > position) length -= 1;
    ends[length] = { position, previous: ends[length - 1] };
  }
  const rising = new Set();
  for (let link = ends.at(-1); link; link = link.previous) rising.add(link.position);
  return rising;
};

/** A list with what its file's entry says of it. Its translated columns count as its translations. */
const listEntry = ({ name, file, ...list }, { files }) => {
  const {
    hash,
    columns = list.columns ?? [],
    rowCount = list.rows?.length,
  } = files?.find((entry) => entry.name === file) ?? {};
  const cellsOf = (areTranslated) =>
    list.rows?.map((row) => row.filter((_, at) => columns[at]?.includes('::') === areTranslated));
  const translations = cellsOf(true)?.flat().filter(Boolean).join('\n');
  return {
    key: name,
    hash,
    rowCount,
    columns: columns.filter((column) => !column.includes('::')),
    rows: cellsOf(false),
    translations,
  };
};

const KINDS = {
  form: {
    entriesOf: ({ name, languages, recordName, entry, metadata, translations }) => [
      { key: '', name, languages, recordName, entry, metadata, translations },
    ],
  },
  question: { entriesOf: ({ fields }) => fields, choicesOf },
  section: { entriesOf: ({ sections }) => sections ?? [] },
  list: {
    entriesOf: (form) => form.lists?.map((list) => listEntry(list, form)) ?? [],
    choicesOf: (form, { key }) => choicesOf(form, { list: key }),
  },
};

const diffKind = (kind, versions) => {
  const [earlier, later] = versions.map(KINDS[kind].entriesOf);
  const positionOf = new Map(earlier.map(({ key }, position) => [key, position]));
  const keptKeys = new Set(later.map(({ key }) => key));
  const unmoved = longestRising(
    later.filter(({ key }) => positionOf.has(key)).map(({ key }) => positionOf.get(key)),
  );

  const changeOf = (after) => {
    const { key } = after;
    const before = earlier[positionOf.get(key)];
    if (!before) return { change: 'added', kind, key, after };
    const parts = before === after ? [] : partsThatDiffer(before, after);
    if (kind !== 'list' && !unmoved.has(positionOf.get(key))) parts.push('position');
    if (parts.length === 0) return [];
    // The rows of a list that is kept in a file may not be at hand.
    const isKnown = (entry, at) => {
      const list = kind === 'list' ? key : entry.list;
      return !list || listNamed(versions[at], list)?.rows;
    };
    const choices =
      (parts.includes('options') || before.list !== after.list) && [before, after].every(isKnown)
        ? diffChoices(
            ...[before, after].map((entry, at) => KINDS[kind].choicesOf(versions[at], entry)),
          )
        : undefined;
    return { change: 'changed', kind, key, before, after, parts, choices };
  };

  const removed = earlier.filter(({ key }) => !keptKeys.has(key));
  return [
    ...removed.map((before) => ({ change: 'removed', kind, key: before.key, before })),
    ...later.flatMap(changeOf),
  ];
};

/** Each `Change` from one version to another. Entries are matched by key. */
export const diffVersions = (before, after) =>
  Object.keys(KINDS).flatMap((kind) => diffKind(kind, [before, after]));
