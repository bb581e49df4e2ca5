import { filterOf } from '../../domain/forms/editing/choiceSources.js';
import { weightedSum } from '../../domain/forms/editing/readySections/parts.js';
import { formulaOf } from '../../domain/forms/editing/recipes.js';
import { referenceTo } from '../../domain/formulas/references.js';
import { VILLAGES } from './samplePlaces.js';

// The Swahili is model-written.
export const LANGUAGES = ['English (en)', 'Kiswahili (sw)'];
const [, SWAHILI] = LANGUAGES;

/** The groups of WFP's food consumption score: [key, weight, English, Swahili]. */
export const FOODS = [
  ['staples', 2, 'Cereals, roots and tubers', 'Nafaka, mihogo na viazi'],
  ['pulses', 3, 'Pulses and nuts', 'Jamii ya kunde na karanga'],
  ['dairy', 4, 'Milk and dairy', 'Maziwa na bidhaa zake'],
  ['protein', 4, 'Meat, fish and eggs', 'Nyama, samaki na mayai'],
  ['vegetables', 1, 'Vegetables', 'Mboga'],
  ['fruit', 1, 'Fruit', 'Matunda'],
  ['fat', 0.5, 'Oil and fat', 'Mafuta'],
  ['sugar', 0.5, 'Sugar and honey', 'Sukari na asali'],
];

const inSwahili = (texts) => ({ translations: { [SWAHILI]: texts } });

const section = (key, [title, swahili], more) => ({
  key,
  title,
  ...inSwahili({ title: swahili }),
  ...more,
});

const question = (key, type, [label, swahili], more) => ({
  key,
  type,
  label,
  required: type !== 'calculated',
  ...inSwahili({ label: swahili }),
  ...more,
});

const count = (key, labels, max, more) =>
  question(key, 'number', labels, { integer: true, min: 0, max, ...more });

/** `choices` is `{ value: [English, Swahili] }`. */
const select = (key, labels, choices) => {
  const [english, swahili] = [0, 1].map((language) =>
    Object.fromEntries(Object.entries(choices).map(([value, texts]) => [value, texts[language]])),
  );
  return question(key, 'select', labels, {
    options: Object.keys(choices),
    optionLabels: english,
    ...inSwahili({ label: labels[1], optionLabels: swahili }),
  });
};

const calculation = (key, labels, resultType, recipe) =>
  question(key, 'calculated', labels, { resultType, recipe });

const sections = [
  section('household', ['The household', 'Kaya']),
  section('members', ['Household members', 'Wanakaya'], {
    repeat: { min: 1 },
    rowTitle: referenceTo('first_name'),
  }),
  section('water', ['Water', 'Maji']),
  section('food', ['Days eaten in the past week', 'Siku za kula katika wiki iliyopita']),
];

const QUESTIONS = {
  household: [
    question('area', 'select', ['Area', 'Eneo'], { list: 'areas' }),
    question('village', 'select', ['Village', 'Kijiji'], {
      list: 'villages',
      filter: filterOf({ column: 'area', field: 'area' }),
    }),
    question('code', 'text', ['Household code', 'Namba ya kaya'], { unique: true }),
    question('home', 'gps', ['Location', 'Mahali'], { required: false }),
  ],
  members: [
    question('first_name', 'text', ['First name', 'Jina la kwanza'], { personal: true }),
    select('sex', ['Sex', 'Jinsia'], {
      female: ['Female', 'Mwanamke'],
      male: ['Male', 'Mwanamume'],
    }),
    count('age', ['Age in years', 'Umri kwa miaka'], 120),
    question(
      'trained',
      'yesno',
      ['Has attended a hygiene session?', 'Amehudhuria mafunzo ya usafi?'],
      {
        showIf: { field: 'age', op: 'gte', value: 5 },
      },
    ),
  ],
  water: [
    select('source', ['Main source of drinking water', 'Chanzo kikuu cha maji ya kunywa'], {
      borehole: ['Borehole or hand pump', 'Kisima kirefu au pampu ya mkono'],
      tap: ['Public tap', 'Bomba la umma'],
      rain: ['Rainwater tank', 'Tangi la maji ya mvua'],
      river: ['River or pond', 'Mto au dimbwi'],
    }),
    count('litres', ['Litres used yesterday', 'Lita zilizotumika jana'], 2000, {
      specialValues: [{ value: 9999, label: 'Don’t know', ...inSwahili({ label: 'Sijui' }) }],
    }),
    calculation('size', ['Household size', 'Idadi ya wanakaya'], 'number', {
      kind: 'rows',
      rows: 'members',
      measure: 'count',
    }),
  ],
  food: [
    ...FOODS.map(([key, , ...labels]) => count(key, labels, 7)),
    calculation(
      'fcs',
      ['Food consumption score', 'Alama ya ulaji'],
      'number',
      weightedSum(Object.fromEntries(FOODS)),
    ),
    calculation('fcs_group', ['Food consumption group', 'Kundi la ulaji'], 'text', {
      kind: 'bands',
      field: 'fcs',
      bands: [
        { op: 'lte', limit: 21, result: 'Poor' },
        { op: 'lte', limit: 35, result: 'Borderline' },
      ],
      otherwise: 'Acceptable',
    }),
  ],
};

const fields = Object.entries(QUESTIONS).flatMap(([key, own]) =>
  own.map((field) => ({ ...field, section: key })),
);

export const SURVEY_FORM = {
  name: 'Household survey',
  ...inSwahili({ name: 'Utafiti wa kaya' }),
  languages: LANGUAGES,
  lists: [
    {
      name: 'areas',
      columns: ['name', 'label'],
      rows: Object.keys(VILLAGES).map((area) => [area, area]),
    },
    {
      name: 'villages',
      columns: ['name', 'label', 'area'],
      rows: Object.entries(VILLAGES).flatMap(([area, names]) =>
        names.map((name) => [name, name, area]),
      ),
    },
  ].map(({ name, columns, rows }) => ({
    name,
    columns: [...columns, `label::${SWAHILI}`],
    rows: rows.map((row) => [...row, row[0]]),
  })),
  sections,
  fields: fields.map((field) =>
    field.recipe ? { ...field, formula: formulaOf(field.recipe, { sections, fields }) } : field,
  ),
};
