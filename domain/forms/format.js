import { comparisonsIn, conditionsOf } from './conditions.js';
import { FIELD_SHAPE, FORM_SHAPE, SECTION_SHAPE } from './shapes.js';

/** The newest format that this code can fill. It rises when older code would fill a form wrongly. */
export const FORM_FORMAT = 2;

/** Everything that a version stores beside its name. */
export const CONTENT_PROPERTIES = ['fields', 'sections', ...Object.keys(FORM_SHAPE)];

const LATER_TYPES = ['calculated', 'time', 'datetime'];
const FIRST_PROPERTIES = [
  ...['key', 'type', 'label', 'title', 'hint', 'section', 'required', 'integer', 'min', 'max'],
  ...['options', 'optionLabels', 'exclusiveOptions', 'specialValues', 'showIf', 'checks'],
];
const NOT_FOR_FILLING = [
  'appearance',
  'pathName',
  'personal',
  'unique',
  'recipe',
  'saveTo',
  'translatedFrom',
  'limitMessage',
  'requiredMessage',
];

const isUsed = (value) => {
  if (typeof value === 'object') return value !== null && Object.keys(value).length > 0;
  return Boolean(value);
};

const needsFormat2 = (shape) => (entry) =>
  LATER_TYPES.includes(entry.type) ||
  Boolean(entry.repeat) ||
  (entry.default ?? '') !== '' ||
  Object.keys(shape).some(
    (name) =>
      isUsed(entry[name]) && !FIRST_PROPERTIES.includes(name) && !NOT_FOR_FILLING.includes(name),
  ) ||
  conditionsOf(entry).some(([, condition]) =>
    comparisonsIn(condition).some((leaf) => 'formula' in leaf || 'rows' in leaf),
  );

/** The oldest format whose apps fill this form rightly. */
export const formatOf = (form) =>
  form.fields.some(needsFormat2(FIELD_SHAPE)) || form.sections?.some(needsFormat2(SECTION_SHAPE))
    ? 2
    : 1;

const unknownIn = (entry, shape, place) =>
  Object.keys(entry)
    .filter((property) => !Object.hasOwn(shape, property))
    .map((property) => ({ code: 'unknownProperty', params: { property }, ...place }));

/** A warning for each property that the format lacks, such as a misspelt "requried". */
export const unknownProperties = ({ fields, sections }) => [
  ...fields.flatMap((field) => unknownIn(field, FIELD_SHAPE, { key: field.key })),
  ...(sections ?? []).flatMap((section) =>
    unknownIn(section, SECTION_SHAPE, { section: section.key }),
  ),
];
