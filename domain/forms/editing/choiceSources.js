import { referenceTo } from '../../formulas/references.js';
import { valueColumnOf } from '../lists.js';
import { escapeRichText } from '../richText.js';
import { allowRichText, BLANK_OPTION, itemOf, newIdIn, updateItem } from './items.js';
import { linkTo, mapLinks } from './links.js';
import { choiceIdOf, choiceValueOf } from './names.js';
import { isValueOfLabel } from './optionValues.js';
import { freeListName, labelColumnFor, listCalled, listsOf, putList } from './sharedLists.js';

const NO_SOURCE = Object.fromEntries(
  ['list', 'choicesFrom', 'filter', 'valueColumn', 'labelColumn', 'exclusiveOptions'].map(
    (name) => [name, undefined],
  ),
);

/**
 * Changes where a question's choices come from: `{ list }`, `{ choicesFrom }`, or else its own
 * options. Conditions on a choice go on to the new choice that has its value.
 */
export const setChoiceSource = (draft, id, source) => {
  const before = itemOf(draft, id);
  const options =
    before.options.length > 0 ? before.options : [{ ...BLANK_OPTION, id: newIdIn(draft) }];
  const changed = updateItem({ ...draft, nextId: draft.nextId + 1 }, id, {
    ...NO_SOURCE,
    options,
    ...source,
  });
  const follow = (link) => {
    const value = link.id === id && link.choice && choiceValueOf(before, link.choice);
    const choice = value && choiceIdOf(itemOf(changed, id), value);
    return choice ? linkTo({ ...link, choice }) : undefined;
  };
  return { ...changed, items: mapLinks(changed.items, follow) };
};

/** Turns a question's own options into a list, which other questions can then use. */
export const shareOptions = (draft, id) => {
  const { key, options, richText } = itemOf(draft, id);
  const others = draft.settings.languages?.slice(1) ?? [];
  const name = freeListName(key, listsOf(draft));
  const cellOf = (label = '') => (richText ? label : escapeRichText(label));
  const rows = options
    .filter(({ value }) => value.trim())
    .map(({ value, label, translations }) => [
      value.trim(),
      ...[label, ...others.map((language) => translations?.[language]?.label)].map((text) =>
        cellOf(text),
      ),
    ]);
  const listed = putList(draft, {
    name,
    columns: ['name', 'label', ...others.map(labelColumnFor)],
    rows,
  });
  const exclusiveOptions = options
    .filter((row) => row.exclusive)
    .map((row) => linkTo({ id, choice: row.id }));
  return setChoiceSource(listed, id, { list: name, exclusiveOptions });
};

/** Gives a question its own options: a copy of its list, if that is kept in the form. */
export const takeOwnOptions = (draft, id) => {
  const item = itemOf(draft, id);
  const { columns, rows } = listCalled(draft, item.list) ?? {};
  if (!rows?.length) return setChoiceSource(draft, id, {});
  const exclusive = new Set(item.exclusiveOptions);
  const options = rows.map((row, at) => {
    const cell = (column) => row[columns.indexOf(column)] ?? '';
    const [value, label] = [cell(valueColumnOf(item)), cell(item.labelColumn ?? 'label')];
    const translations = (draft.settings.languages ?? [])
      .filter((language) => cell(labelColumnFor(language)))
      .map((language) => [language, { label: cell(labelColumnFor(language)) }]);
    return {
      ...{ id: newIdIn(draft, at), value, label, suggested: isValueOfLabel(value, label) },
      exclusive: exclusive.has(linkTo({ id, choice: `=${value}` })),
      ...(translations.length > 0 && { translations: Object.fromEntries(translations) }),
    };
  });
  const hasMarks = rows.some((row) => row.some((cell) => escapeRichText(cell) !== cell));
  const ready = {
    ...(hasMarks ? allowRichText(draft, id) : draft),
    nextId: draft.nextId + rows.length,
  };
  return setChoiceSource(ready, id, { options });
};

/** The filter that keeps the rows whose cell in `column` is the answer to `field`. */
export const filterOf = ({ column, field }) => `${column} = ${referenceTo(field)}`;

/** `{ column, field }` of a filter that does no more than that. */
export const readFilter = (filter = '') => {
  const [, column, field] =
    /^\s*([\p{L}_][\p{L}\p{N}_.-]*)\s*=\s*\$\{([^\s{}#]+)\}\s*$/u.exec(filter) ?? [];
  return column && { column, field };
};
