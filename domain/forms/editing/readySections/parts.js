/** The settings of a select, from `{ value: label }`. */
export const choices = (optionLabels) => ({ options: Object.keys(optionLabels), optionLabels });

/** A required count of days in the past week. */
export const daysOfWeek = (key, label, hint) => ({
  ...{ key, label, type: 'number', required: true, integer: true, min: 0, max: 7 },
  ...(hint && { hint }),
});

export const calculation = (key, label, resultType, recipe) => ({
  key,
  label,
  type: 'calculated',
  resultType,
  recipe,
});

/** A weighted sum, from `{ key: weight }`. */
export const weightedSum = (weights) => ({
  kind: 'sum',
  terms: Object.entries(weights).map(([field, weight]) => ({ field, weight })),
});

/** A form of one section, which holds all of the fields. */
export const oneSection = (section, fields) => ({
  sections: [section],
  fields: fields.map((field) => ({ ...field, section: section.key })),
});
