import { MAX_CONDITION_DEPTH, MAX_FIELDS, MAX_FORM_BYTES, MAX_OPTIONS } from '../limits.js';
import { FIELD_TYPES, OPS } from './fieldTypes.js';
import { isSet } from './values.js';

const isText = (value) => typeof value === 'string';
const isFlag = (value) => typeof value === 'boolean';
const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);
const isBound = (value) => Number.isFinite(value) || isText(value);
const listOf = (fits) => (value) => Array.isArray(value) && value.every(fits);

/** The first property that is set to the wrong kind of value. Unknown properties pass. */
const misfitIn = (object, shape) =>
  Object.keys(object).find(
    (name) => Object.hasOwn(shape, name) && isSet(object[name]) && !shape[name](object[name]),
  );
const shaped = (shape) => (value) => isObject(value) && !misfitIn(value, shape);

const isComparison = shaped({
  field: isText,
  otherField: isText,
  value: (value) => isBound(value) || isFlag(value),
});

const isCondition = (value) => {
  if (!isObject(value)) return false;
  const [kind, second] = ['all', 'any', 'not', 'op'].filter((name) => name in value);
  if (!kind || second) return false;
  if (kind === 'op') return OPS.includes(value.op) && isComparison(value);
  return kind === 'not' ? isCondition(value.not) : listOf(isCondition)(value[kind]);
};

/** Stops at the limit, so that no depth of input can overflow the stack. */
const isTooDeep = (value, depth = 0) => {
  const inside = value?.all ?? value?.any ?? value?.not;
  if (!isSet(inside)) return false;
  return depth >= MAX_CONDITION_DEPTH || [inside].flat().some((part) => isTooDeep(part, depth + 1));
};

const SECTION_SHAPE = { key: isText, title: isText, showIf: isCondition };

const FIELD_SHAPE = {
  key: isText,
  label: isText,
  hint: isText,
  section: isText,
  required: isFlag,
  integer: isFlag,
  min: isBound,
  max: isBound,
  options: listOf(isText),
  optionLabels: (labels) => isObject(labels) && Object.values(labels).every(isText),
  exclusiveOptions: listOf(isText),
  specialValues: listOf(shaped({ value: isBound, label: isText })),
  showIf: isCondition,
  checks: listOf((check) => shaped({ message: isText })(check) && isCondition(check.rule)),
};

const TOO_DEEP = { code: 'conditionTooDeep', params: { limit: MAX_CONDITION_DEPTH } };
const malformed = (property) => ({ code: 'malformed', params: { property } });

const entryProblem = (entry, shape) => {
  const rules = Array.isArray(entry.checks) ? entry.checks.map((check) => check?.rule) : [];
  if ([entry.showIf, ...rules].some((condition) => isTooDeep(condition))) return TOO_DEEP;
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
  const nameOf = ({ key }) => (isText(key) ? key : undefined);
  for (const [index, field] of fields.entries()) {
    const problem = fieldProblem(field);
    if (problem) return { ...problem, index, key: nameOf(field) };
  }
  for (const section of sections) {
    const problem = entryProblem(section, SECTION_SHAPE);
    if (problem) return { ...problem, section: nameOf(section) };
  }
  return sizeProblem({ fields, sections });
};
