import { OPS, RESULT_TYPES, ROW_OPS } from './fieldTypes.js';
import { isObject, isSet } from './values.js';

// The kind of value that each property of the form format holds. docs/form-format.md says what
// they mean. Any of them may be null or left out.

const isText = (value) => typeof value === 'string';
const isFlag = (value) => typeof value === 'boolean';
const isBound = (value) => Number.isFinite(value) || isText(value);
const isAnything = () => true;
const oneOf = (values) => (value) => values.includes(value);
const mapOf = (fits) => (value) => isObject(value) && Object.values(value).every(fits);

export const listOf = (fits) => (value) => Array.isArray(value) && value.every(fits);

/** The first property that is set to the wrong kind of value. Unknown properties pass. */
export const misfitIn = (object, shape) =>
  Object.keys(object).find(
    (name) => Object.hasOwn(shape, name) && isSet(object[name]) && !shape[name](object[name]),
  );

const shaped = (shape) => (value) => isObject(value) && !misfitIn(value, shape);

const allAre = (fits, names) => Object.fromEntries(names.map((name) => [name, fits]));

const isComparison = shaped({
  ...allAre(isText, ['field', 'otherField', 'rows']),
  value: (value) => isBound(value) || isFlag(value),
  where: (value) => isCondition(value),
});

/** Whether a value has the shape of a condition. Check its depth first. */
export const isCondition = (value) => {
  if (!isObject(value)) return false;
  const [kind, second] = ['all', 'any', 'not', 'op', 'formula'].filter((name) => name in value);
  if (!kind || second) return false;
  if (kind === 'formula') return isText(value.formula);
  if (kind === 'op')
    return ('rows' in value ? ROW_OPS : OPS).includes(value.op) && isComparison(value);
  return kind === 'not' ? isCondition(value.not) : listOf(isCondition)(value[kind]);
};

const translations = mapOf(
  shaped({
    ...allAre(isText, ['name', 'label', 'title', 'rowTitle', 'hint', 'guidance', 'picture']),
    ...allAre(isText, ['message', 'requiredMessage', 'limitMessage']),
    optionLabels: mapOf(isText),
  }),
);

const SHARED = {
  ...allAre(isText, ['key', 'hint', 'guidance', 'picture', 'appearance', 'pathName']),
  ...allAre(isFlag, ['richText', 'unlabelled']),
  showIf: isCondition,
  translations,
  translatedFrom: isObject,
};

export const SECTION_SHAPE = {
  ...SHARED,
  ...allAre(isText, ['title', 'rowTitle', 'parent']),
  repeat: shaped({ count: isBound, min: isBound, max: isBound }),
};

export const FIELD_SHAPE = {
  ...SHARED,
  ...allAre(isText, ['type', 'label', 'section', 'requiredMessage', 'formula', 'defaultFormula']),
  ...allAre(isText, [
    'list',
    'valueColumn',
    'labelColumn',
    'choicesFrom',
    'filter',
    'limitMessage',
    'saveTo',
  ]),
  ...allAre(isFlag, [
    'required',
    'integer',
    'readOnly',
    'drawn',
    'shuffle',
    'orOther',
    'personal',
    'unique',
  ]),
  ...allAre(isCondition, ['requiredIf', 'readOnlyIf']),
  min: isBound,
  max: isBound,
  options: listOf(isText),
  optionLabels: mapOf(isText),
  exclusiveOptions: listOf(isText),
  specialValues: listOf(shaped({ value: isBound, label: isText, translations })),
  checks: listOf(
    (check) => shaped({ message: isText, translations })(check) && isCondition(check.rule),
  ),
  resultType: oneOf(RESULT_TYPES),
  precision: oneOf(['year', 'month']),
  trigger: shaped({ on: listOf(isText), formula: isText }),
  default: isAnything,
  recipe: isObject,
};

const isTable = shaped({
  file: isText,
  register: isText,
  columns: listOf(isText),
  rows: listOf(listOf(isText)),
});
const named = (fits, property) => (value) => fits(value) && isText(value[property]);

/** What a form holds beside its name, fields and sections. */
export const FORM_SHAPE = {
  lists: listOf(named((list) => isTable(list) && (!list.rows || isSet(list.columns)), 'name')),
  files: listOf(named(shaped({ hash: isText, columns: listOf(isText) }), 'name')),
  languages: listOf(isText),
  metadata: listOf(named(shaped({ source: isText, saveTo: isText }), 'key')),
  recordName: isText,
  entry: shaped({
    ...allAre(isText, ['register', 'idFormula', 'labelFormula', 'createIf', 'updateIf']),
    skipBlank: isFlag,
  }),
  translations,
  translatedFrom: isObject,
};
