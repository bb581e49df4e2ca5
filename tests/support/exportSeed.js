/* eslint-disable no-template-curly-in-string -- formulas name questions so */
import { makeJpeg, publishForm, submit, uploadPhoto } from './serverSeed.js';

const FRENCH = 'French (fr)';
const question = (key, type, label, settings) => ({ key, type, label, ...settings });

/** A form with every type of answer, two languages, personal questions and a repeat in a repeat. */
export const EXPORTED_FORM = {
  name: 'Household visit',
  languages: ['English (en)', FRENCH],
  sections: [
    { key: 'members', title: 'Members', repeat: {} },
    { key: 'illnesses', title: 'Illnesses', parent: 'members', repeat: {} },
  ],
  fields: [
    question('card', 'text', 'Ration card'),
    question('head', 'text', 'Head of household', { personal: true }),
    { key: 'greeting', type: 'calculated', formula: "concat('Dear ', ${head})" },
    question('remark', 'text', 'Remark'),
    question('litres', 'number', 'Litres a day', {
      min: 0,
      max: 500,
      specialValues: [{ value: 999, label: 'Does not know' }],
    }),
    question('source', 'select', 'Water source', {
      options: ['01', '02'],
      optionLabels: { '01': 'Well', '02': 'River' },
      translations: {
        [FRENCH]: { label: 'Source d’eau', optionLabels: { '01': 'Puits', '02': 'Rivière' } },
      },
    }),
    question('uses', 'multiselect', 'Uses', {
      options: ['d', 'w'],
      optionLabels: { d: 'Drinking', w: 'Washing' },
    }),
    question('treated', 'yesno', 'Is it treated?'),
    question('visited', 'date', 'Date of visit'),
    question('fetched', 'time', 'Fetched at'),
    question('place', 'gps', 'Location'),
    question('photos', 'photo', 'Photos'),
    question('name', 'text', 'Name', { section: 'members', personal: true }),
    question('age', 'number', 'Age', { section: 'members' }),
    question('portrait', 'photo', 'Portrait', { section: 'members', personal: true }),
    question('days', 'number', 'Days ill', { section: 'illnesses' }),
  ],
};

/** Publishes that form, with a `full` record and then a `sparse` one. `pictures` are the first's photos. */
export const seedExports = async (team, collector = team.admin) => {
  const form = await publishForm(team, EXPORTED_FORM);
  const pictures = [makeJpeg(), makeJpeg(), makeJpeg()];
  const [pump, tank, face] = await Promise.all(pictures.map((one) => uploadPhoto(collector, one)));
  const day = team.project.startDate;
  const answers = {
    ...{ card: '00123', head: 'Aïcha Ndèye', remark: '=1+1 à São Tomé\nكيبيرا <b>&', litres: 12.5 },
    ...{ source: '02', uses: ['d', 'w'], treated: true, visited: '2024-02-29', fetched: '06:30' },
    place: { lat: -1.25, lng: 36.8, accuracyM: 4 },
    photos: [pump, tank],
    members: [
      { name: 'Amina', age: 34 },
      { name: 'Juma', age: 6, portrait: [face], illnesses: [{ days: 3 }, { days: 5 }] },
    ],
  };
  const few = { card: '007', litres: 999, members: [{ age: 70, illnesses: [{ days: 9 }] }] };
  const full = await submit(collector, form, answers, { capturedAt: `${day}T22:30:15.000Z` });
  const sparse = await submit(collector, form, few, { capturedAt: `${day}T23:00:00.000Z` });
  return { form, full, sparse, pictures };
};
