import { createDraws } from './sampleRecords.js';

export const SITES = [
  { name: 'Mwingi', lat: -0.935, lng: 38.06 },
  { name: 'Migwani', lat: -1.09, lng: 38.02 },
  { name: 'Kabati', lat: -1.23, lng: 37.91 },
  { name: 'Kisasi', lat: -1.54, lng: 38.02 },
  { name: 'Mutomo', lat: -1.845, lng: 38.21 },
  { name: 'Ikutha', lat: -2.07, lng: 38.18 },
];

/** The villages of the household survey, by site. */
export const VILLAGES = {
  Mwingi: ['Sokoni', 'Mlimani', 'Mtoni'],
  Kabati: ['Bondeni', 'Kisimani', 'Mwembeni'],
  Kisasi: ['Majengo', 'Mbuyuni', 'Darajani'],
  Mutomo: ['Mkwajuni', 'Ziwani', 'Shambani'],
};

const POINTS_OF_A_SITE = [
  ['market pump', 'Hand pump'],
  ['clinic pump', 'Hand pump'],
  ['roadside pump', 'Hand pump'],
  ['school borehole', 'Solar borehole'],
  ['hill borehole', 'Solar borehole'],
  ['upper dam', 'Sand dam'],
  ['lower dam', 'Sand dam'],
];

/** Makes the register of water points from a sheet. Gives it with its `entries`, in that order. */
export const seedRegister = async ({ call }, project) => {
  const { pointNear } = createDraws(7);
  const rows = SITES.flatMap((site) =>
    POINTS_OF_A_SITE.map(([name, kind]) => {
      const { lat, lng } = pointNear(site, 0.14);
      return [`${site.name} ${name}`, kind, site.name, lat.toFixed(5), lng.toFixed(5)];
    }),
  );
  const register = await call('POST', `/projects/${project.id}/registers`, {
    name: 'Water points',
    sheet: {
      columns: ['name', 'kind', 'area', 'latitude', 'longitude'],
      rows,
      labelColumn: 'name',
    },
  });
  const { items } = await call('GET', `/registers/${register.id}/entries`);
  return { ...register, entries: rows.map(([name]) => items.find(({ label }) => label === name)) };
};
