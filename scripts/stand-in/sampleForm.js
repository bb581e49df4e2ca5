export const SITES = [
  { name: 'Mwingi', lat: -0.935, lng: 38.06 },
  { name: 'Migwani', lat: -1.09, lng: 38.02 },
  { name: 'Kabati', lat: -1.23, lng: 37.91 },
  { name: 'Kisasi', lat: -1.54, lng: 38.02 },
  { name: 'Mutomo', lat: -1.845, lng: 38.21 },
  { name: 'Ikutha', lat: -2.07, lng: 38.18 },
];

export const SOURCES = { pump: 'Hand pump', borehole: 'Solar borehole', dam: 'Sand dam' };
export const FAULTS = { parts: 'Broken parts', dry: 'Run dry', dirty: 'Dirty water', leak: 'Leak' };

const choices = (labels) => ({ options: Object.keys(labels), optionLabels: labels });
const whenWorking = (value) => ({ field: 'working', op: 'eq', value });
const inSection = (section, fields) => fields.map((field) => ({ ...field, section }));

export const VISIT_FORM = {
  name: 'Water point visit',
  sections: [
    { key: 'point', title: 'The water point' },
    { key: 'use', title: 'Who uses it', showIf: whenWorking(true) },
    { key: 'evidence', title: 'Evidence' },
  ],
  fields: [
    ...inSection('point', [
      {
        key: 'area',
        label: 'Area',
        type: 'select',
        required: true,
        options: SITES.map(({ name }) => name),
      },
      {
        key: 'source',
        label: 'Kind of water point',
        type: 'select',
        required: true,
        ...choices(SOURCES),
      },
      { key: 'working', label: 'Is it working today?', type: 'yesno', required: true },
      {
        key: 'faults',
        label: 'What is wrong?',
        type: 'multiselect',
        required: true,
        showIf: whenWorking(false),
        ...choices(FAULTS),
      },
      {
        key: 'stopped',
        label: 'When did it stop?',
        type: 'date',
        max: 'today',
        showIf: whenWorking(false),
      },
    ]),
    ...inSection('use', [
      {
        key: 'households',
        label: 'Households that use it',
        type: 'number',
        required: true,
        integer: true,
        min: 0,
        max: 500,
      },
      {
        key: 'paying',
        label: 'Households that pay the repair fee',
        type: 'number',
        integer: true,
        min: 0,
        max: 500,
        specialValues: [{ value: 999, label: 'Don’t know' }],
        checks: [
          {
            rule: { field: 'paying', op: 'lte', otherField: 'households' },
            message: 'More households pay than use it',
          },
        ],
      },
      {
        key: 'wait',
        label: 'Minutes spent queueing',
        hint: 'Ask the first person in the queue',
        type: 'number',
        min: 0,
        max: 300,
      },
    ]),
    ...inSection('evidence', [
      { key: 'place', label: 'Location', type: 'gps' },
      { key: 'photos', label: 'Photos', type: 'photo', max: 2 },
      { key: 'notes', label: 'Notes', type: 'text' },
    ]),
  ],
};
