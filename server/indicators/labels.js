import { choiceLabel, choicesOf } from '../../domain/forms/lists.js';
import { outlineOf } from '../../domain/forms/outline.js';
import { answerTypeOf } from '../../domain/forms/resultType.js';
import { nameOf } from '../../domain/forms/texts.js';
import { NOT_STATED } from '../../domain/indicators/breakdowns.js';
import { comparisonsOf, keysReadBy } from '../../domain/indicators/keysRead.js';
import { registerPickedBy } from '../../domain/registers/asList.js';
import { readPropertyKey } from '../../domain/registers/breakdowns.js';
import { titleOfProperty } from '../../domain/registers/register.js';
import { distinct, findRow } from '../db/rows.js';
import { withEntryLabels } from '../registers/labels.js';
import { versionsOf } from './sources.js';
import { rowsBy } from './stored.js';

/** Maps each key that these indicators read to the choices that their conditions and parts name. */
const choicesNamedBy = (indicators) => {
  const named = new Map(indicators.flatMap(keysReadBy).map((key) => [key, new Set()]));
  for (const indicator of indicators) {
    for (const { field, value } of comparisonsOf(indicator)) named.get(field)?.add(value);
    for (const { groups = {} } of indicator.values.flatMap((one) => [one, one.late ?? {}])) {
      for (const [key, byGroup] of Object.entries(groups)) {
        for (const group of Object.keys(byGroup)) named.get(key)?.add(group);
      }
    }
  }
  return named;
};

const excerptOfField = (form, field, wanted) => {
  const type = answerTypeOf(form, field);
  const choices = choicesOf(form, field).filter(({ value }) => wanted.delete(value));
  wanted.delete(NOT_STATED);
  wanted.delete(undefined);
  for (const value of registerPickedBy(form, field) ? wanted : []) {
    choices.push({ value, label: choiceLabel(form, field, value) });
    wanted.delete(value);
  }
  if (!type.endsWith('select')) wanted.clear();
  const { key, integer, specialValues } = field;
  return { key, type, label: nameOf(field), integer, specialValues, choices };
};

/** A property of a register's entries that splits an indicator is named as a question would be. */
const propertiesAsFields = ({ breakdowns }) =>
  breakdowns.flatMap(({ key }) => {
    const { property } = readPropertyKey(key);
    return property ? { key, type: 'text', label: titleOfProperty(property), choices: [] } : [];
  });

const readExcerpt = async (db, formId, indicators) => {
  const row = await findRow(db, 'forms', formId);
  const wanted = choicesNamedBy(indicators);
  const excerpt = { name: '', fields: indicators.flatMap(propertiesAsFields), sections: [] };
  for await (const version of row ? versionsOf(db, row) : []) {
    const form = version.projectId ? await withEntryLabels(db, version) : version;
    excerpt.name ||= form.name;
    for (const [key, values] of wanted) {
      const { field, section } = outlineOf(form).nodeOf(key) ?? {};
      if (field) excerpt.fields.push(excerptOfField(form, field, values));
      if (section) excerpt.sections.push({ key, title: nameOf(section), repeat: {} });
      if (section || (field && values.size === 0)) wanted.delete(key);
    }
    if (wanted.size === 0) break;
  }
  const inVersions = rowsBy('key', excerpt.fields);
  const merge = (key) => {
    const [{ choices: newest, ...field }] = inVersions(key);
    const choices = inVersions(key).flatMap((one) => one.choices);
    const optionLabels = Object.fromEntries(choices.map(({ value, label }) => [value, label]));
    return { ...field, options: choices.map(({ value }) => value), optionLabels };
  };
  return { ...excerpt, fields: distinct(excerpt.fields, 'key').map(merge) };
};

/**
 * For each form that these results read, by its id, an excerpt in the form format: only the
 * questions and choices that a report must name, each in its newest wording. A reader then needs no
 * access to the form, and none of its lists.
 */
export const readExcerpts = async (db, results) => {
  const readersOf = rowsBy('formId', results);
  const excerpts = {};
  for (const formId of distinct(results, 'formId').filter(Boolean)) {
    excerpts[formId] = await readExcerpt(db, formId, readersOf(formId));
  }
  return excerpts;
};
