import { openDraft } from './editing/openDraft.js';
import { toForm } from './editing/toForm.js';

const SETTINGS_BY_PART = {
  label: ['label', 'title'],
  type: ['type'],
  hint: ['hint'],
  required: ['required'],
  bounds: ['min', 'max', 'integer'],
  specialValues: ['specialValues'],
  options: ['options', 'optionLabels', 'exclusiveOptions'],
  section: ['section'],
  showIf: ['showIf'],
  checks: ['checks'],
};

const labelOf = ({ label, title }) => label ?? title;

const differ = (left, right) => JSON.stringify(left) !== JSON.stringify(right);

const optionsMissingFrom = (field, other) => {
  const kept = new Set(other.options);
  const labels = new Map(Object.entries(field.optionLabels ?? {}));
  const missing = (field.options ?? []).filter((value) => !kept.has(value));
  return missing.map((value) => labels.get(value) ?? value);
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

const diffList = (before, after, kind) => {
  const positionOf = new Map(before.map(({ key }, position) => [key, position]));
  const keptKeys = new Set(after.map(({ key }) => key));
  const unmoved = longestRising(
    after.filter(({ key }) => positionOf.has(key)).map(({ key }) => positionOf.get(key)),
  );
  const about = (entry) => ({ kind, key: entry.key, label: labelOf(entry) });

  const changeOf = (entry) => {
    const old = before[positionOf.get(entry.key)];
    if (!old) return [{ change: 'added', ...about(entry) }];
    const parts = Object.keys(SETTINGS_BY_PART).filter((part) =>
      SETTINGS_BY_PART[part].some((name) => differ(old[name], entry[name])),
    );
    if (!unmoved.has(positionOf.get(entry.key))) parts.push('position');
    if (parts.length === 0) return [];
    return {
      change: 'changed',
      ...about(entry),
      parts,
      oldLabel: labelOf(old),
      addedOptions: optionsMissingFrom(entry, old),
      removedOptions: optionsMissingFrom(old, entry),
    };
  };

  const removed = before.filter(({ key }) => !keptKeys.has(key));
  return [
    ...removed.map((old) => ({ change: 'removed', ...about(old) })),
    ...after.flatMap(changeOf),
  ];
};

/** What was removed, added and changed between two versions. Entries are matched by key. */
export const diffVersions = (...versions) => {
  // The round trip evens out spellings of the same thing, such as null for a missing bound.
  const [before, after] = versions.map((version) => toForm(openDraft(version)));
  const renamed = { change: 'changed', kind: 'form', label: after.name, oldLabel: before.name };
  return [
    ...(before.name === after.name ? [] : [{ ...renamed, parts: ['label'] }]),
    ...diffList(before.fields, after.fields, 'question'),
    ...diffList(before.sections, after.sections, 'section'),
  ];
};
