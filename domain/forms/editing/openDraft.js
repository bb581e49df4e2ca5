import { mapComparisons } from '../conditions.js';
import { hasOptions } from '../fieldTypes.js';
import { firstFree } from '../keys.js';
import { isBlank, isSet } from '../values.js';

/*
 * A draft is the form in the shape that suits editing: `{ name, items, nextId }`. Its items are
 * the questions and section headings in one list, and a section's questions follow its heading.
 * Conditions point at the ids of items and options, never at keys and stored values, so they
 * follow a rename even when it passes through a blank or somebody else's key.
 */

/** What a reference holds when its target is gone. No item or option has this id. */
const MISSING = 'missing';

const optionRowsOf = ({ options, optionLabels, exclusiveOptions }) => {
  const labels = new Map(Object.entries(optionLabels ?? {}));
  const exclusive = new Set(exclusiveOptions);
  return (options ?? []).map((value, index) => ({
    id: `o${index}`,
    value,
    label: labels.get(value) ?? value,
    exclusive: exclusive.has(value),
    suggested: value === '',
  }));
};

const questionOf = (field, id, publishedTypes) => {
  // Whatever is not named here, such as a mark left by an import, is kept in `extra`.
  const { key, label, type, hint, required, integer, min, max, specialValues, ...others } = field;
  const { options, optionLabels, exclusiveOptions, section, showIf, checks, ...extra } = others;
  return {
    id,
    kind: 'question',
    key: key ?? '',
    suggested: isBlank(key),
    published: Object.hasOwn(publishedTypes, key),
    label: label ?? '',
    type,
    hint: hint ?? '',
    required: Boolean(required),
    integer: Boolean(integer),
    min: min ?? undefined,
    max: max ?? undefined,
    specialValues: specialValues ?? [],
    options: optionRowsOf({ options, optionLabels, exclusiveOptions }),
    showIf: showIf ?? undefined,
    checks: checks ?? [],
    extra,
  };
};

const headingOf = ({ key, title, showIf, ...extra }, id) => ({
  id,
  kind: 'section',
  key: key ?? '',
  suggested: isBlank(title),
  label: title ?? '',
  showIf: showIf ?? undefined,
  extra,
});

/** A section that resumes after other questions gets a second heading with the same condition. */
const listItems = (fields, sections, publishedTypes) => {
  const byKey = new Map(sections.map((section) => [section.key, section]));
  const used = new Set(fields.map((field) => byKey.get(field.section)));
  const keys = new Set();
  const items = [];
  let listed = 0;
  let open;

  const addHeading = (section) => {
    const key = firstFree(
      section.key ?? '',
      (name) => keys.has(name) || (name !== section.key && byKey.has(name)),
    );
    keys.add(key);
    items.push(headingOf({ ...section, key }, `i${items.length}`));
    return { section, id: items.at(-1).id };
  };
  const addEmptySectionsBefore = (end) => {
    for (; listed < end; listed += 1) if (!used.has(sections[listed])) addHeading(sections[listed]);
  };

  for (const field of fields) {
    const section = isSet(field.section) ? byKey.get(field.section) : undefined;
    if (section !== open?.section) {
      addEmptySectionsBefore(sections.indexOf(section));
      open = section && addHeading(section);
    }
    items.push({ ...questionOf(field, `i${items.length}`, publishedTypes), section: open?.id });
  }
  addEmptySectionsBefore(sections.length);
  return items;
};

/** An item with `change` applied to each comparison of its show-if and its checks. */
export const mapItemComparisons = (item, change) => ({
  ...item,
  showIf: item.showIf && mapComparisons(item.showIf, change),
  ...(item.checks && {
    checks: item.checks.map((check) => ({ ...check, rule: mapComparisons(check.rule, change) })),
  }),
});

/** The draft for editing a form, which must pass `findDraftProblem`. */
export const openDraft = ({ name, fields, sections, publishedTypes }) => {
  const items = listItems(fields, sections ?? [], publishedTypes ?? {});
  const questions = items.filter(({ kind, key }) => kind === 'question' && key !== '');
  const byKey = new Map(questions.map((item) => [item.key, item]).reverse());
  const idOf = (key) => (isSet(key) ? (byKey.get(key)?.id ?? MISSING) : undefined);

  const withIds = ({ field, op, value, otherField }) => {
    const comparison = { field: idOf(field), op };
    if (isSet(otherField)) return { ...comparison, otherField: idOf(otherField) };
    if (!isSet(value)) return comparison;
    const target = byKey.get(field);
    if (!target || !hasOptions(target)) return { ...comparison, value };
    const option = target.options.find((row) => row.value === value);
    return { ...comparison, option: option?.id ?? MISSING };
  };

  return {
    name,
    items: items.map((item) => mapItemComparisons(item, withIds)),
    nextId: 0,
  };
};
