/* eslint-disable no-template-curly-in-string -- these are formulas */
import { publishForm } from './serverSeed.js';

const lists = [{ name: 'water_points', register: 'water_points' }];

/** Adds a water point to the register. */
export const NEW_POINT_FORM = {
  name: 'New water point',
  entry: { register: 'water_points', labelFormula: '${title}' },
  fields: [
    { key: 'title', label: 'Name of the water point', type: 'text', required: true },
    { key: 'village', label: 'Village', type: 'text', saveTo: 'village' },
    { key: 'working', label: 'Is it working?', type: 'yesno', saveTo: 'working' },
  ],
};

/** Is about one water point, shows its village, and updates two of its properties. */
export const POINT_VISIT_FORM = {
  name: 'Monthly visit',
  lists,
  entry: { register: 'water_points', idFormula: '${point}', skipBlank: true },
  fields: [
    { key: 'point', label: 'Water point', type: 'select', list: 'water_points', required: true },
    {
      key: 'village',
      type: 'calculated',
      formula: "instance('water_points')/root/item[name = ${point}]/village",
    },
    { key: 'where', type: 'note', label: 'It is in ${village}', richText: true },
    { key: 'working', label: 'Is it working?', type: 'yesno', saveTo: 'working' },
    { key: 'keeper', label: 'Caretaker', type: 'text', saveTo: 'keeper' },
  ],
};

/** A sheet of water points with codes from WP-1 on, in two villages, about 110 m apart. */
export const pointsSheet = (count) => ({
  columns: ['code', 'name', 'village', 'latitude', 'longitude'],
  rows: Array.from({ length: count }, (_, at) => [
    `WP-${at + 1}`,
    `Well ${at + 1}`,
    at % 2 ? 'Mathare' : 'Kibera',
    (-1.3 + (at % 1000) / 1000).toFixed(4),
    (36.8 + Math.floor(at / 1000) / 1000).toFixed(4),
  ]),
  labelColumn: 'name',
  matchColumn: 'code',
});

/** All of a register's entries that a person is given. */
export const readEntries = async (person, register, query = '') => {
  const entries = [];
  for (let next = ''; next !== null;) {
    const page = await person.get(
      `/registers/${register.id}/entries?${query}${next && `&cursor=${next}`}`,
    );
    entries.push(...page.items);
    ({ next } = page);
  }
  return entries;
};

/** A register of water points with both forms: `{ register, points, newPoint, visit }`. */
export const seedWaterPoints = async (team, count = 3) => {
  const { admin, project } = team;
  const register = await admin.post(`/projects/${project.id}/registers`, {
    name: 'Water points',
    sheet: pointsSheet(count),
  });
  const newPoint = await publishForm(team, NEW_POINT_FORM);
  const visit = await publishForm(team, POINT_VISIT_FORM);
  return { register, points: await readEntries(admin, register), newPoint, visit };
};
