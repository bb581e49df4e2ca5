import { entryOf } from '../../memoize.js';
import { firstFree } from '../keys.js';
import { isBlank, isSet } from '../values.js';
import { hasOwnOptions, namesIn } from './names.js';
import { isValueOfLabel } from './optionValues.js';
import { contentOf } from './patches.js';
import { formulaOf, readRowCount } from './recipes.js';
import { mapTranslations } from './translatedTexts.js';

/**
 * @typedef {object} Draft The form in the shape that suits editing.
 * @property {string} name The form's name.
 * @property {Item[]} items Questions and headings in one list. What a section holds follows it.
 * @property {object} settings The form's other properties: lists, files, languages and so on.
 * @property {number} nextId Counts the ids that have been given out.
 * @property {object} opened The `items` as they were opened, and `sources`: by id, each with the
 *   field or section that it came from. What is not edited is saved exactly as it came.
 */

/**
 * @typedef {object} Item A field or a section, under the format's own names apart from these.
 * @property {string} id Lasts for as long as the draft is open. Links point at it.
 * @property {'question'|'section'} kind Which of the two it is.
 * @property {string} label A section's title too.
 * @property {string} [section] The id of the section that it stands in.
 * @property {boolean} suggested Whether its key still follows its label.
 * @property {boolean} published Whether its key names stored answers.
 * @property {object[]} options `{ id, value, label, exclusive, translations }` each. One is
 *   `suggested` while its value follows its label, and `isNew` if it was made in this session.
 * @property {object} [rowCount] The recipe of a repeat's `count`.
 */

const ownValue = (object, name) => (Object.hasOwn(object ?? {}, name) ? object[name] : undefined);

const optionRowsOf = (field) => {
  const exclusive = new Set(field.exclusiveOptions);
  return (field.options ?? []).map((value, index) => {
    const label = ownValue(field.optionLabels, value) ?? value;
    return {
      id: `o${index}`,
      value,
      label,
      exclusive: exclusive.has(value),
      suggested: isValueOfLabel(value, label),
      ...mapTranslations(field, ({ optionLabels }) => ({ label: ownValue(optionLabels, value) })),
    };
  });
};

const withoutNulls = (entry) =>
  Object.fromEntries(Object.entries(entry).filter(([, value]) => isSet(value)));

const questionOf = (field, form) => {
  const { optionLabels, recipe, ...settings } = withoutNulls(field);
  // A program or a workbook may have changed the formula since the recipe wrote it.
  const hasRecipe =
    recipe && field.type === 'calculated' && formulaOf(recipe, form) === settings.formula;
  return {
    ...{ key: '', label: '', hint: '', specialValues: [], checks: [] },
    ...settings,
    ...(hasRecipe && { recipe, formula: undefined }),
    ...mapTranslations(field, (texts) => ({ ...texts, optionLabels: undefined })),
    ...(hasOwnOptions(field) && { exclusiveOptions: undefined }),
    kind: 'question',
    suggested: isBlank(field.key),
    published: Object.hasOwn(form.publishedTypes ?? {}, field.key),
    options: optionRowsOf(field),
  };
};

const headingOf = (section, form) => {
  const { title = '', parent, ...settings } = withoutNulls(section);
  const rowCount = readRowCount(section.repeat?.count, form);
  return {
    ...settings,
    ...mapTranslations(section, ({ title: label, ...texts }) => ({ label, ...texts })),
    ...(rowCount && { rowCount, repeat: { ...section.repeat, count: undefined } }),
    kind: 'section',
    suggested: isBlank(title) && !section.unlabelled,
    label: title,
  };
};

/**
 * `{ source, id, section, key? }` for each field and section, in the outline's order. A section
 * that resumes after other questions gets a second heading, under another key.
 */
const listEntries = (fields, sections) => {
  const byKey = new Map(sections.map((section) => [section.key, section]).reverse());
  const sectionCalled = (key) => (isSet(key) ? byKey.get(key) : undefined);
  const chainTo = (innermost) => {
    const chain = [];
    for (let at = innermost; at && !chain.includes(at); at = sectionCalled(at.parent))
      chain.unshift(at);
    return chain;
  };
  const used = new Set(
    [...new Set(fields.map(({ section }) => section))].map(sectionCalled).flatMap(chainTo),
  );
  const positions = new Map(sections.map((section, position) => [section, position]));
  const empties = new Set(sections.filter((section) => !used.has(section)));
  const emptiesIn = new Map();
  empties.forEach((empty) => entryOf(emptiesIn, chainTo(empty).at(-2), () => []).push(empty));
  const keys = new Set();
  const entries = [];
  const open = [];

  const add = (entry) =>
    entries.push({ ...entry, id: `i${entries.length}`, section: open.at(-1)?.id });
  const enter = (source) => {
    const isTaken = (name) => keys.has(name) || (name !== source.key && byKey.has(name));
    const key = firstFree(source.key ?? '', isTaken);
    keys.add(key);
    empties.delete(source);
    add({ source, key });
    open.push(entries.at(-1));
  };
  // An empty section has no field to place it, so it keeps its place among the sections.
  const addEmptiesBefore = (end) => {
    const waiting = emptiesIn.get(open.at(-1)?.source) ?? [];
    while (positions.get(waiting[0]) < end) {
      const empty = waiting.shift();
      if (empties.has(empty)) {
        enter(empty);
        leave();
      }
    }
  };
  const leave = () => {
    addEmptiesBefore(sections.length);
    open.pop();
  };

  for (const field of fields) {
    const chain = chainTo(sectionCalled(field.section));
    while (open.length > 0 && open.at(-1).source !== chain[open.length - 1]) leave();
    for (const section of chain.slice(open.length)) {
      addEmptiesBefore(positions.get(section));
      enter(section);
    }
    add({ source: field });
  }
  while (open.length > 0) leave();
  addEmptiesBefore(sections.length);
  // What is left names its own descendant as its parent.
  for (const empty of empties) {
    enter(empty);
    leave();
  }
  return entries;
};

/** The draft for editing a form, which must pass `findDraftProblem`. */
export const openDraft = (form) => {
  const { name, fields, sections = [], ...settings } = contentOf(form);
  const entries = listEntries(fields, sections);
  const unlinked = entries.map(({ source, ...place }) => ({
    ...('key' in place ? headingOf(source, form) : questionOf(source, form)),
    ...place,
  }));
  const { link, keyOf } = namesIn(unlinked);
  const items = unlinked.map((item) => link(item, item));
  // What had to be mended to find its place cannot be saved as it came.
  const isAsItCame = ({ item, source }) =>
    item.key === source.key &&
    keyOf(item.section) === (source.section ?? source.parent ?? undefined);
  const sources = new Map(
    items
      .map((item, at) => ({ item, source: entries[at].source }))
      .filter(isAsItCame)
      .map((opened) => [opened.item.id, opened]),
  );
  return { name, items, settings: link(settings), nextId: 0, opened: { items, sources } };
};
