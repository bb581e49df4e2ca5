import { isReservedKey, isValidKey } from '../forms/keys.js';

/**
 * @typedef {object} Register A project's list of the people or places that it follows.
 * @property {string} id A UUID.
 * @property {string} key What forms call it. It never changes.
 * @property {string} name What people call it.
 * @property {string[]} properties The names of what an entry holds beside its label.
 * @property {string[]} personal Those of them, `label` included, that are personal data.
 * @property {number} revision Rises with each change to an entry.
 * @property {number} erasures Rises whenever a value must leave the devices' storage.
 * @property {RegisterUse[]} forms The published forms that use it.
 */

/**
 * @typedef {object} RegisterUse
 * @property {string} formId The form.
 * @property {boolean} adds Whether its records can make entries.
 * @property {?string} pickKey The question in which entries are chosen.
 * @property {?string} frequency How often it is expected for every entry.
 */

/**
 * @typedef {object} RegisterEntry
 * @property {string} id The id of the record that made it, if one did.
 * @property {string} label What it is known by.
 * @property {Record<string, string>} properties Those that are not blank, as formulas read them.
 * @property {'active'|'archived'|'merged'|'withdrawn'|'erased'} state Only active ones are offered.
 *   A withdrawn one was made by a record that is now rejected or deleted.
 * @property {?string} mergedInto The entry that took its place.
 * @property {Record<string, number>} visits When a record last named it, by form id.
 * @property {object[]} flags What an officer should look at; see `replay`.
 */

export const MAX_ENTRIES = 100_000;
export const MAX_PROPERTIES = 100;

/** Values are saved by property name, and the label under this one. */
export const LABEL = 'label';

/** As a list, a register has the columns `name` (the id) and `label`. ODK keeps "__" for itself. */
export const isPropertyName = (name) =>
  isValidKey(name) && !isReservedKey(name) && !/^(name$|label$|__)/i.test(name);

/** `names`, and after them those of `more` that they lack. */
export const withNames = (names, more) => [...new Set([...names, ...more])];

/** `depth_m` as "Depth m". */
export const titleOfProperty = (name) => {
  const spaced = name.replace(/_/g, ' ').trim();
  return spaced.charAt(0).toUpperCase() + spaced.slice(1);
};

export const valueOf = (entry, name) =>
  (name === LABEL ? entry?.label : entry?.properties[name]) ?? '';

/** An entry with some values set. A blank one clears a property, but never the label. */
export const withValues = (entry, { [LABEL]: label, ...values }) => ({
  ...entry,
  label: label || entry.label,
  properties: Object.fromEntries(
    Object.entries({ ...entry.properties, ...values }).filter(([, value]) => value !== ''),
  ),
});

export const newEntry = (id) => ({
  id,
  label: '',
  properties: {},
  state: 'active',
  visits: {},
  flags: [],
});

export const isActive = ({ state }) => state === 'active';

const FACTS_SHOWN = 2;
const LONGEST_FACT = 40;

/** Coordinates and ids tell a reader nothing. */
const isReadable = (value) => !/^-?\d+\.\d{3}|^[\da-f-]{36}$/.test(value);

/** What a search for an entry looks in. */
export const searchTextOf = ({ label, properties }) =>
  [label, ...Object.values(properties).filter(isReadable)].join(' ');

/** The first few of an entry's values that help to tell it from others. */
export const factsAmong = (values) =>
  values
    .filter((value) => value && value.length <= LONGEST_FACT && isReadable(value))
    .slice(0, FACTS_SHOWN);

const ENTRIES_SAMPLED = 500;

/** Whether a property holds a `number`, a `yesno` or `text`. A code with a leading zero is text. */
export const typeOfProperty = (entries, name) => {
  const values = entries.slice(0, ENTRIES_SAMPLED).flatMap((entry) => valueOf(entry, name) || []);
  const allFit = (pattern) => values.length > 0 && values.every((value) => pattern.test(value));
  if (allFit(/^(yes|no)$/)) return 'yesno';
  return allFit(/^-?(0|[1-9]\d{0,14})(\.\d+)?$/) ? 'number' : 'text';
};
