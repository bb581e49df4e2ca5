import { isCalendarDate } from '../typed/isCalendarDate.js';
import { partsOf } from './conditions.js';
import { comparesFields, hasOptions, OPS_FOR_TYPE } from './fieldTypes.js';
import { isBlank, isSet } from './values.js';

const FITS_TYPE = {
  text: (value) => typeof value === 'string',
  number: Number.isFinite,
  date: isCalendarDate,
  yesno: (value) => typeof value === 'boolean',
};

const problem = (code, field) => ({
  code,
  params: field ? { question: isBlank(field.label) ? field.key : field.label } : {},
});

/**
 * Returns `(condition, readable) => problems` for a form's fields, where the condition may read
 * only the first `readable` of them.
 */
export const conditionCheckerFor = (fields) => {
  const indexOf = new Map(fields.map(({ key }, index) => [key, index]).reverse());
  const optionSets = new Map();
  const offers = (field, value) => {
    if (!optionSets.has(field)) optionSets.set(field, new Set(field.options));
    return optionSets.get(field).has(value);
  };

  const referenceProblem = (key, readable) => {
    if (!isSet(key)) return problem('conditionIncomplete');
    if (!key || !indexOf.has(key)) return problem('conditionFieldMissing');
    const index = indexOf.get(key);
    return index < readable ? null : problem('conditionFieldLater', fields[index]);
  };

  const valueProblem = (field, value) => {
    if (!isSet(value)) return problem('conditionIncomplete');
    if (hasOptions(field)) {
      return offers(field, value) ? null : problem('conditionOptionMissing', field);
    }
    if (!FITS_TYPE[field.type](value)) return problem('conditionWrongType', field);
    return field.type === 'text' && isBlank(value) ? problem('conditionIncomplete') : null;
  };

  const comparisonProblem = ({ field: key, op, value, otherField }, readable) => {
    const unreadable = referenceProblem(key, readable);
    if (unreadable) return unreadable;
    const field = fields[indexOf.get(key)];
    if (!OPS_FOR_TYPE[field.type].includes(op)) return problem('conditionWrongType', field);
    if (!isSet(otherField)) return op === 'answered' ? null : valueProblem(field, value);
    const fits = comparesFields(op) && fields[indexOf.get(otherField)]?.type === field.type;
    return (
      referenceProblem(otherField, readable) ?? (fits ? null : problem('conditionWrongType', field))
    );
  };

  const problemsOf = (condition, readable) => {
    const parts = partsOf(condition);
    if (!parts) return [comparisonProblem(condition, readable)].filter(Boolean);
    if (parts.length === 0) return [problem('conditionIncomplete')];
    return parts.flatMap((part) => problemsOf(part, readable));
  };

  return (condition, readable) => (condition ? problemsOf(condition, readable) : []);
};
