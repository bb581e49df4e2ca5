const villages = Array.from({ length: 7999 }, (_, index) => `Village ${index + 1}`);
const crops = {
  maize: 'Maize',
  rice: 'Rice',
  millet: 'Millet',
  pulses: 'Beans/cowpeas/groundnuts/lentils/chickpeas/soya',
  none: 'None',
};

const inSection = (section, fields) => fields.map((field) => ({ ...field, section }));

/** A survey in three sections that uses every type of field. The second needs consent. */
export const HOUSEHOLD_FORM = {
  name: 'Household survey',
  sections: [
    { key: 'visit', title: 'The visit' },
    { key: 'home', title: 'The household', showIf: { field: 'consent', op: 'eq', value: true } },
    { key: 'water', title: 'The water point' },
  ],
  fields: [
    ...inSection('visit', [
      { key: 'head', label: 'Head of household', type: 'text', required: true },
      { key: 'village', label: 'Village', type: 'select', options: [...villages, 'São Tomé'] },
      { key: 'visited', label: 'Date of the visit', type: 'date', max: 'today' },
      { key: 'script', label: 'Explain that taking part is their choice.', type: 'note' },
      { key: 'consent', label: 'Do they agree to take part?', type: 'yesno', required: true },
    ]),
    ...inSection('home', [
      {
        key: 'members',
        label: 'People in the household',
        hint: 'Count everyone who slept here last night.',
        type: 'number',
        integer: true,
        required: true,
        min: 1,
        max: 40,
      },
      {
        key: 'children',
        label: 'Children under five',
        type: 'number',
        min: 0,
        max: 30,
        specialValues: [{ value: 99, label: "Don't know" }],
        checks: [
          {
            rule: { field: 'children', op: 'lte', otherField: 'members' },
            message: 'More children than people',
          },
        ],
      },
      {
        key: 'crops',
        label: 'Crops grown this season',
        type: 'multiselect',
        options: Object.keys(crops),
        optionLabels: crops,
        exclusiveOptions: ['none'],
      },
      { key: 'income', label: 'Income last month', type: 'number' },
    ]),
    ...inSection('water', [
      { key: 'place', label: 'Where is it?', type: 'gps', required: true },
      { key: 'photos', label: 'Photos of the pump', type: 'photo', max: 3 },
    ]),
  ],
};
