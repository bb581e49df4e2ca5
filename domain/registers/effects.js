import { listAnswers } from '../answers/paths.js';
import { isRepeatable, readRecord } from '../engine/index.js';
import { findRows } from '../forms/lists.js';
import { outlineOf } from '../forms/outline.js';
import { keysIn, referenceTo } from '../formulas/references.js';
import { oncePerObject } from '../memoize.js';
import { registerListsOf, registerPickedBy } from './asList.js';
import { LABEL } from './register.js';

/**
 * What a record does to one entry. The device works it out at Submit, and the server on arrival.
 * @typedef {object} Effect
 * @property {string} register The register's key.
 * @property {string} entryId The entry that the record names or makes.
 * @property {boolean} [creates] Whether it makes it.
 * @property {Record<string, string>} [values] What it saves there.
 */

const ENTRY_ID = /^(?:uuid:)?([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/;

const entryIdIn = (text) => ENTRY_ID.exec(String(text).toLowerCase())?.[1];

/** The questions and metadata that a form saves to its entry. */
export const savedBy = ({ entry, fields, metadata }) =>
  entry ? [...fields, ...(metadata ?? [])].filter(({ saveTo }) => saveTo) : [];

const canAdd = ({ idFormula, createIf }) => !idFormula || Boolean(createIf);

/** How a form uses each register, as `{ register, adds, pickKey }`. */
export const usesOf = oncePerObject((form) => {
  const { entry } = form;
  const keys = [entry, ...registerListsOf(form)].flatMap((one) => one?.register ?? []);
  return [...new Set(keys)].map((register) => {
    const isOwn = entry?.register === register;
    const pickKeys = form.fields
      .filter((field) => registerPickedBy(form, field) === register)
      .map(({ key }) => key);
    const named = isOwn && keysIn(entry.idFormula ?? '').find((key) => pickKeys.includes(key));
    return { register, adds: isOwn && canAdd(entry), pickKey: named || (pickKeys[0] ?? null) };
  });
});

/** The entries that a record's selects have chosen, in rows too, as `{ register, entryId }`. */
export const entriesChosenIn = (form, answers) =>
  listAnswers(form, answers).flatMap(({ field, value }) => {
    const register = registerPickedBy(form, field);
    const ids = register ? [value].flat().filter((one) => typeof one === 'string') : [];
    return ids.flatMap((id) => (entryIdIn(id) ? { register, entryId: entryIdIn(id) } : []));
  });

/** A condition that reads a register cannot be run again, so nobody can tell if it hid a question. */
const wasSurelyAsked = (form, reading, key) => {
  for (let node = outlineOf(form).nodeOf(key); node; node = node.parent) {
    if (!isRepeatable(form, (node.field ?? node.section)?.showIf)) return false;
  }
  return reading.isShown([key]);
};

const textOf = (reading, formula) => (reading.evaluate(`string(${formula})`) ?? '').trim();

/** As in ODK, a question that was asked and left blank clears its property, and a hidden one does not. */
const valuesIn = (form, reading) => {
  const { labelFormula, skipBlank } = form.entry;
  const values = {};
  for (const { key, saveTo } of savedBy(form)) {
    const text = textOf(reading, referenceTo(key));
    if (text) values[saveTo] = text;
    else if (!skipBlank && wasSurelyAsked(form, reading, key)) values[saveTo] ??= '';
  }
  const label = labelFormula && textOf(reading, labelFormula);
  return label ? { ...values, [LABEL]: label } : values;
};

const ownEffect = (form, answers, record) => {
  const { register, idFormula, createIf, updateIf } = form.entry;
  const reading = readRecord(form, answers, record);
  const holds = (formula) => !formula || reading.evaluate(`boolean(${formula})`) === true;
  if (canAdd(form.entry) && holds(createIf)) {
    return [{ register, entryId: record.id, creates: true, values: valuesIn(form, reading) }];
  }
  const entryId = idFormula && entryIdIn(textOf(reading, idFormula));
  if (!entryId) return [];
  return [{ register, entryId, ...(holds(updateIf) && { values: valuesIn(form, reading) }) }];
};

/** A record's `Effect` on each entry that it names or makes. `record` is as for `readRecord`. */
export const effectsOf = (form, answers, record) => {
  if (usesOf(form).length === 0) return [];
  const all = [
    ...entriesChosenIn(form, answers),
    ...(form.entry ? ownEffect(form, answers, record) : []),
  ];
  return [...new Map(all.map((one) => [`${one.register} ${one.entryId}`, one])).values()];
};

/** What a device's loaded `form` showed of the properties that these effects update. */
export const seenBy = (form, effects) => {
  const { register, entryId, values = {} } = effects.find((one) => one.values) ?? {};
  const list = registerListsOf(form).find((one) => one.register === register);
  const [position] = findRows(list, 'name', entryId);
  const cellOf = (name) => [name, list.rows[position][list.columns.indexOf(name)] ?? ''];
  return position === undefined ? {} : Object.fromEntries(Object.keys(values).map(cellOf));
};

/** The `{ path, value }` with which a new record chooses an entry, unless it does so only in rows. */
export const answerChoosing = (form, { registerKey, entryId }) => {
  const pickKey = usesOf(form).find(({ register }) => register === registerKey)?.pickKey;
  const { field, repeat } = outlineOf(form).nodeOf(pickKey) ?? {};
  if (!field || repeat) return undefined;
  return { path: [pickKey], value: field.type === 'multiselect' ? [entryId] : entryId };
};
