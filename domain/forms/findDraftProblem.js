import {
  MAX_CONDITION_DEPTH,
  MAX_FIELDS,
  MAX_FORM_BYTES,
  MAX_LANGUAGES,
  MAX_LIST_ROWS,
  MAX_OPTIONS,
} from '../limits.js';
import { conditionsOf } from './conditions.js';
import { FIELD_TYPES } from './fieldTypes.js';
import { CONTENT_PROPERTIES } from './format.js';
import { FIELD_SHAPE, FORM_SHAPE, isCondition, listOf, misfitIn, SECTION_SHAPE } from './shapes.js';
import { isObject, isSet } from './values.js';

/** Stops at the limit, so that no depth of input can overflow the stack. */
const isTooDeep = (value, depth = 0) => {
  const inside = ['all', 'any', 'not', 'where'].map((name) => value?.[name]).filter(isSet);
  if (inside.length === 0) return false;
  return depth >= MAX_CONDITION_DEPTH || inside.flat().some((part) => isTooDeep(part, depth + 1));
};

const TOO_DEEP = { code: 'conditionTooDeep', params: { limit: MAX_CONDITION_DEPTH } };
const malformed = (property) => ({ code: 'malformed', params: { property } });

/** Why a value that stands on its own, as in a filter, is no condition; or null. */
export const findConditionShapeProblem = (value) => {
  if (isTooDeep(value)) return TOO_DEEP;
  return isCondition(value) ? null : malformed('condition');
};

const entryProblem = (entry, shape) => {
  if (conditionsOf(entry).some(([, condition]) => isTooDeep(condition))) return TOO_DEEP;
  const property = misfitIn(entry, shape);
  return property && malformed(property);
};

const fieldProblem = (field) => {
  if (!FIELD_TYPES.includes(field.type)) {
    return { code: 'unknownType', params: { types: FIELD_TYPES.join(', ') } };
  }
  if (Array.isArray(field.options) && field.options.length > MAX_OPTIONS) {
    return { code: 'tooManyOptions', params: { limit: MAX_OPTIONS } };
  }
  return entryProblem(field, FIELD_SHAPE);
};

const wholeFormProblem = (form) => {
  const property = misfitIn(form, FORM_SHAPE);
  if (property) return malformed(property);
  if (form.languages?.length > MAX_LANGUAGES) {
    return { code: 'tooManyLanguages', params: { limit: MAX_LANGUAGES } };
  }
  const long = form.lists?.find(({ rows }) => rows?.length > MAX_LIST_ROWS);
  return long && { code: 'listTooLong', params: { list: long.name, limit: MAX_LIST_ROWS } };
};

const sizeProblem = (content) => {
  let json;
  try {
    json = JSON.stringify(content);
  } catch {
    // An unknown property that nests deeply enough overflows the stack.
    return malformed('fields');
  }
  // A UTF-16 unit takes at most three bytes, so most forms need no counting.
  const isTooLarge =
    json.length * 3 > MAX_FORM_BYTES && new TextEncoder().encode(json).length > MAX_FORM_BYTES;
  return isTooLarge ? { code: 'formTooLarge', params: { limit: MAX_FORM_BYTES / 1e6 } } : null;
};

/**
 * Why a form cannot be stored even as a draft, or null: it is past a limit, or a setting holds the
 * wrong kind of value. A form that passes may be incomplete, but is safe to walk.
 */
export const findDraftProblem = (form) => {
  const fields = form?.fields;
  const sections = form?.sections ?? [];
  if (!listOf(isObject)(fields)) return malformed('fields');
  if (!listOf(isObject)(sections)) return malformed('sections');
  if (fields.length > MAX_FIELDS) return { code: 'tooManyFields', params: { limit: MAX_FIELDS } };
  if (sections.length > MAX_FIELDS) {
    return { code: 'tooManySections', params: { limit: MAX_FIELDS } };
  }
  const nameOf = ({ key }) => (typeof key === 'string' ? key : undefined);
  for (const [index, field] of fields.entries()) {
    const problem = fieldProblem(field);
    if (problem) return { ...problem, index, key: nameOf(field) };
  }
  for (const section of sections) {
    const problem = entryProblem(section, SECTION_SHAPE);
    if (problem) return { ...problem, section: nameOf(section) };
  }
  return wholeFormProblem(form) ?? sizeProblem(CONTENT_PROPERTIES.map((name) => form[name]));
};
