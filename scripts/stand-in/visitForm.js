import { choices } from '../../domain/forms/editing/readySections/parts.js';
import { referenceTo } from '../../domain/formulas/references.js';

const REGISTER = 'water_points';

export const FAULTS = { parts: 'Broken parts', dry: 'Run dry', dirty: 'Dirty water', leak: 'Leak' };

const fromRegister = (key, label) => ({
  key,
  label,
  type: 'calculated',
  resultType: 'text',
  formula: `instance('${REGISTER}')/root/item[name = ${referenceTo('point')}]/${key}`,
});
const whenWorking = (value) => ({ field: 'working', op: 'eq', value });
const inSection = (section, fields) => fields.map((field) => ({ ...field, section }));

export const VISIT_FORM = {
  name: 'Water point visit',
  lists: [{ name: REGISTER, register: REGISTER }],
  entry: { register: REGISTER, idFormula: referenceTo('point'), skipBlank: true },
  sections: [
    { key: 'state', title: 'The water point' },
    { key: 'use', title: 'Who uses it', showIf: whenWorking(true) },
    { key: 'evidence', title: 'Evidence' },
  ],
  fields: [
    ...inSection('state', [
      { key: 'point', label: 'Water point', type: 'select', required: true, list: REGISTER },
      fromRegister('area', 'Area'),
      fromRegister('kind', 'Kind of water point'),
      {
        key: 'working',
        label: 'Is it working today?',
        type: 'yesno',
        required: true,
        saveTo: 'working',
      },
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
