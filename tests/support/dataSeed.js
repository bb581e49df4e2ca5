/* eslint-disable no-template-curly-in-string -- Formulas name a question so. */

const inFrench = (texts) => ({ translations: { 'Français (fr)': texts } });

/** A household form with labelled choices, a code, a calculation, a roster and a personal name. */
export const WATER_FORM = {
  name: 'Water use',
  languages: ['English (en)', 'Français (fr)'],
  sections: [{ key: 'members', title: 'Members', repeat: {} }],
  fields: [
    { key: 'head', label: 'Head of household', type: 'text', required: true, personal: true },
    {
      key: 'source',
      label: 'Water source',
      type: 'select',
      options: ['s1', 's2', 's3'],
      optionLabels: { s1: 'Well', s2: 'River', s3: 'Tap' },
      ...inFrench({
        label: "Source d'eau",
        optionLabels: { s1: 'Puits', s2: 'Rivière', s3: 'Robinet' },
      }),
    },
    {
      key: 'litres',
      label: 'Litres a day',
      type: 'number',
      min: 0,
      max: 10_000,
      specialValues: [{ value: -99, label: 'Unknown' }],
    },
    { key: 'weekly', label: 'Litres a week', type: 'calculated', formula: '7 * ${litres}' },
    { key: 'treats', label: 'Treats the water', type: 'yesno' },
    { key: 'place', label: 'Location', type: 'gps' },
    { key: 'photos', label: 'Photos', type: 'photo' },
    { key: 'name', label: 'Name', type: 'text', section: 'members' },
    { key: 'age', label: 'Age', type: 'number', section: 'members' },
  ],
};

/** A path with these filters. A condition is written as JSON. */
export const withFilters = (path, { where, ...filters }) =>
  `${path}?${new URLSearchParams({ ...filters, ...(where && { where: JSON.stringify(where) }) })}`;
