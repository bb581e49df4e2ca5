import { textLiteral } from '../../formulas/literals.js';
import { ENTRY_FORMULAS } from '../../registers/entryProblems.js';
import { hasOptions } from '../fieldTypes.js';
import { linksIn, linkTo, mapEntries, mapLinks } from './links.js';
import { mentionsIn, referencesIn } from './mentions.js';

// What a setting holds is known by its name, at any depth: in a condition, a trigger or a recipe.
const KEYS = ['field', 'otherField', 'rows', 'choicesFrom', 'on'];
const FORMULAS = ['formula', 'defaultFormula', 'filter', 'count', 'recordName', ...ENTRY_FORMULAS];
const OWN_CHOICES = ['default', 'exclusiveOptions'];

/** The settings that people read, which can be translated and can quote an answer. */
export const TEXTS = [
  'label',
  'hint',
  'guidance',
  'requiredMessage',
  'limitMessage',
  'message',
  'rowTitle',
];

/** Whether a question's choices are rows of its own, and not those of a list or a repeat. */
export const hasOwnOptions = (item) => hasOptions(item) && !item.list && !item.choicesFrom;

/** What a link holds for one of an item's choices; undefined if it has no such choice. */
export const choiceIdOf = (item, value) => {
  if (hasOwnOptions(item)) return item.options.find((row) => row.value.trim() === value)?.id;
  return hasOptions(item) && item.list ? `=${value}` : undefined;
};

/** The value of the choice that a link holds. */
export const choiceValueOf = (item, choice) =>
  choice.startsWith('=')
    ? choice.slice(1)
    : item?.options.find(({ id }) => id === choice)?.value.trim();

const spellLink = (item, { choice, written }) => {
  if (!choice) return item?.key.trim() || written;
  const value = choiceValueOf(item, choice);
  // No option may be blank, so in a condition '' marks one that is gone.
  if (!written) return value ?? '';
  return !value || [written, written.slice(1, -1)].includes(value) ? written : textLiteral(value);
};

const linkerFor = (items) => {
  // The first question with a key gets it, ahead of any section.
  const inOrder = ['question', 'section'].flatMap((of) => items.filter(({ kind }) => kind === of));
  const byKey = new Map(inOrder.map((item) => [item.key.trim(), item]).reverse());
  byKey.delete('');
  const pathNames = new Set(items.map(({ pathName }) => pathName));

  const linkAt = (text, mentions, own) => {
    let [linked, done] = ['', 0];
    for (const { start, end, key, value, isStep } of mentions) {
      const item = key === undefined ? own : byKey.get(key);
      const choice = item && value !== undefined ? choiceIdOf(item, value) : '';
      if (item?.id && choice !== undefined && start >= done && !(isStep && pathNames.has(key))) {
        const written = text.slice(start, end);
        linked += text.slice(done, start) + linkTo({ id: item.id, choice, written });
        done = end;
      }
    }
    return linked + text.slice(done);
  };

  const linkChoice = (item, value) => {
    const choice = item && choiceIdOf(item, value);
    return choice ? linkTo({ id: item.id, choice }) : value;
  };

  const linkText = (text, name, about, own) => {
    // Only the form's own settings have no item, and there `rows` are a list's cells.
    const isCell = name === 'rows' && !own;
    if (isCell || name === 'rowTitle' || (own?.richText && TEXTS.includes(name))) {
      return text.includes('${') ? linkAt(text, referencesIn(text)) : text;
    }
    if (KEYS.includes(name)) return byKey.has(text) ? linkTo({ id: byKey.get(text).id }) : text;
    if (name === 'value') return linkChoice(about, text);
    if (OWN_CHOICES.includes(name)) return linkChoice(own, text);
    if (!FORMULAS.includes(name)) return text;
    return linkAt(
      text,
      mentionsIn(text, { readsList: name === 'filter' && !own.choicesFrom }),
      own,
    );
  };

  const link = (value, name, about, own) => {
    if (typeof value === 'string') return linkText(value, name, about, own);
    if (typeof value !== 'object' || value === null) return value;
    if (Array.isArray(value)) return mapEntries(value, (entry) => link(entry, name, about, own));
    const subject = 'field' in value ? byKey.get(value.field) : about;
    return mapEntries(value, (entry, inner) => link(entry, inner, subject, own));
  };

  return { byKey, link: (settings, own) => link(settings, undefined, undefined, own) };
};

const spellings = new WeakMap();
const namesByItems = new WeakMap();

const createNames = (items) => {
  const byId = new Map(items.map((item) => [item.id, item]));
  const spellOne = (link) => spellLink(byId.get(link.id), link);
  const signatureOf = (holder) => linksIn(holder).map(spellOne).join('\n');
  let linker;
  const getLinker = () => {
    linker ??= linkerFor(items);
    return linker;
  };

  return {
    keyOf: (id) => byId.get(id)?.key.trim(),
    itemWithKey: (key) => getLinker().byKey.get(key),
    /** Settings with a link for each key and value. `own` is the item that they belong to. */
    link: (settings, own) => getLinker().link(settings, own),
    /** A value with each link spelled out. It is the same object for as long as it reads the same. */
    spell: (value) => {
      if (typeof value !== 'object' || value === null) return mapLinks(value, spellOne);
      if (linksIn(value).length === 0) return value;
      const signature = signatureOf(value);
      if (spellings.get(value)?.signature !== signature) {
        spellings.set(value, { signature, spelled: mapLinks(value, spellOne) });
      }
      return spellings.get(value).spelled;
    },
    signatureOf,
  };
};

/** Turns keys and option values into links and back, as these items name them. */
export const namesIn = (items) => {
  if (!namesByItems.has(items)) namesByItems.set(items, createNames(items));
  return namesByItems.get(items);
};
