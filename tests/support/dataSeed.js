/* eslint-disable no-template-curly-in-string -- Formulas name a question so. */
import { publishForm, recordFor, seedTeam } from './serverSeed.js';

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

const FAMILIES = ['Diallo', 'Koné', 'Sangaré', 'Coulibaly', 'Keïta'];

/** A team, with WATER_FORM and `count` records of it, the latest first. That one says 8000 litres. */
export const seedHouseholds = async (server, count) => {
  const team = await seedTeam(server);
  const form = await publishForm(team, WATER_FORM);
  const latest = Date.parse(team.project.startDate) + 90 * 86_400_000;
  const records = Array.from({ length: count }, (_, at) => {
    const answers = {
      head: at === 0 ? 'Aïcha Traoré' : `${FAMILIES[at % 5]} ${at}`,
      source: `s${1 + (at % 3)}`,
      litres: at === 0 ? 8000 : at,
      treats: at % 2 === 0,
      members: [
        { name: 'Awa', age: 20 + at },
        { name: 'Moussa', age: at % 18 },
        { name: 'Fanta', age: 1 },
      ],
    };
    return recordFor(form, answers, {
      capturedAt: new Date(latest - at * 7_200_000).toISOString(),
    });
  });
  for (let at = 0; at < count; at += 100)
    await team.field.post('/submissions/batch', { items: records.slice(at, at + 100) });
  return {
    ...team,
    form,
    records,
    dataPath: `projects/${team.project.id}/forms/${form.id}/data`,
    stored: (at) => team.admin.get(`/submissions/${records[at].id}`),
  };
};
