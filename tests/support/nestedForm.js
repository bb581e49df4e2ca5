/* eslint-disable no-template-curly-in-string -- formulas name questions so */
const question = (key, type, settings) => ({ key, type, label: key, ...settings });
const calculation = (key, formula, section) => ({ key, type: 'calculated', formula, section });

/** A roster with a repeat inside it, calculations, and a key that the server also uses. */
export const NESTED_FORM = {
  name: 'Household roster',
  metadata: [
    { key: 'start', source: 'start' },
    { key: 'user', source: 'username' },
  ],
  sections: [
    { key: 'members', title: 'Members', repeat: {} },
    { key: 'illnesses', title: 'Illnesses', parent: 'members', repeat: {} },
  ],
  fields: [
    question('status', 'text'),
    question('name', 'text', { section: 'members', required: true }),
    question('income', 'number', { section: 'members', min: 0 }),
    calculation('yearly', '${income} * 12', 'members'),
    question('portrait', 'photo', { section: 'members' }),
    question('plot', 'gps', { section: 'members' }),
    question('days', 'number', { section: 'illnesses', max: 30 }),
    calculation('total', 'sum(${income})'),
    calculation('stamp', "concat(${user}, ' ', ${start})"),
    calculation('draw', 'uuid()'),
  ],
};
