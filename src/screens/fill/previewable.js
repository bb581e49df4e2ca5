import { isCalendarDate } from '../../../domain/typed/isCalendarDate';

const usableBound = ({ type }, bound) => {
  const fits =
    type === 'date' ? bound === 'today' || isCalendarDate(bound) : Number.isFinite(bound);
  return fits ? bound : undefined;
};

const usableField = (field, key) => {
  const specials = (field.specialValues ?? []).filter(({ value }) => Number.isFinite(value));
  return {
    ...field,
    key,
    label: field.label || (field.unlabelled ? '' : '…'),
    min: usableBound(field, field.min),
    max: usableBound(field, field.max),
    options: [...new Set(field.options)].filter(Boolean),
    specialValues: [...new Map(specials.map((special) => [special.value, special])).values()],
    checks: field.checks?.filter(({ rule, message }) => rule && (message || rule.formula)),
  };
};

// A field that an edit has left alone stays the same object, so its question is not drawn again.
const usableByField = new WeakMap();

/** A half-built form, less whatever in it cannot be filled yet. */
export const previewable = (form) => {
  const taken = new Set();
  const usable = form.fields.map((field, index) => {
    const key = field.key && !taken.has(field.key) ? field.key : `#${index}`;
    taken.add(key);
    if (usableByField.get(field)?.key !== key) usableByField.set(field, usableField(field, key));
    return usableByField.get(field);
  });
  return { ...form, fields: usable };
};
