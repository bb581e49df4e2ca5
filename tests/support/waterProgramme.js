// A made-up water and nutrition programme for 2025, with the indicators that donors usually ask for.
import { randomUUID } from 'node:crypto';
import { referenceTo } from '../../domain/formulas/references.js';
import { addTask, indicatorOn, saveIndicators } from './planSeed.js';
import { publishForm, recordFor, seedTeam } from './serverSeed.js';

const ask = (key, label, type, more) => ({ key, label, type, ...more });
const choose = (key, label, optionLabels, more) =>
  ask(key, label, 'select', { options: Object.keys(optionLabels), optionLabels, ...more });
const weighted = (weights) =>
  Object.entries(weights)
    .map(([key, weight]) => `${weight} * ${referenceTo(key)}`)
    .join(' + ');

const FOODS = {
  staples: 2,
  pulses: 3,
  vegetables: 1,
  fruit: 1,
  meat: 4,
  milk: 4,
  sugar: 0.5,
  oil: 0.5,
};
const COPING = { cheaper: 1, borrowed: 2, smaller: 1, adultsLess: 3, fewerMeals: 1 };
const SEXES = { f: 'Female', m: 'Male' };
const inRoster = { section: 'members' };

const FORMS = {
  households: {
    name: 'Household survey',
    sections: [{ key: 'members', title: 'Household members', repeat: {} }],
    fields: [
      choose('district', 'District', { north: 'Mwingi', south: 'Mutomo' }),
      choose('source', 'Main water source', { tap: 'Tap', borehole: 'Borehole', river: 'River' }),
      ask('minutes', 'Minutes to fetch water', 'number', {
        max: 600,
        specialValues: [{ value: 999, label: 'Don’t know' }],
      }),
      ask('litres', 'Litres fetched yesterday', 'number'),
      ask('people', 'People in the household', 'number'),
      ...Object.keys({ ...FOODS, ...COPING }).map((key) => ask(key, `Days: ${key}`, 'number')),
      ask('fcs', 'Food consumption score', 'calculated', { formula: weighted(FOODS) }),
      ask('coping', 'Coping index', 'calculated', { formula: weighted(COPING) }),
      ask('each', 'Litres for each person', 'calculated', {
        formula: `${referenceTo('litres')} div ${referenceTo('people')}`,
      }),
      choose('sex', 'Sex', SEXES, inRoster),
      ask('months', 'Age in months', 'number', { integer: true, ...inRoster }),
      ask('muac', 'MUAC', 'number', inRoster),
    ],
  },
  trainings: {
    name: 'Training attendance',
    sections: [{ key: 'members', title: 'Participants', repeat: {} }],
    fields: [
      ask('held', 'Date of training', 'date'),
      ask('card', 'ID card', 'text', inRoster),
      choose('sex', 'Sex', SEXES, inRoster),
      ask('age', 'Age', 'number', { integer: true, ...inRoster }),
    ],
  },
  visits: {
    name: 'Water point visit',
    fields: [ask('point', 'Water point', 'text'), ask('works', 'Does water come?', 'yesno')],
  },
};

const times = (length, make) => Array.from({ length }, (_, n) => make(n));
const daysOf = (weights, n, most) =>
  Object.fromEntries(Object.keys(weights).map((key, at) => [key, (n * (at + 2) + at * at) % most]));

/** Each form's records, as `[day of capture, answers]`. All are of March 2025, or before. */
export const RECORDS = {
  households: times(40, (n) => [
    `2025-03-${10 + (n % 15)}`,
    {
      district: n % 3 ? 'north' : 'south',
      source: ['tap', 'borehole', 'river', 'borehole', 'tap'][n % 5],
      minutes: n % 13 === 1 ? 999 : (n * 7) % 50,
      litres: 40 + (n % 6) * 20,
      people: [4, 5, 8, 10][n % 4],
      ...daysOf(FOODS, n, 4 + (n % 4)),
      ...daysOf(COPING, n, 4),
      members: times(1 + (n % 3), (row) => ({
        sex: (n + row) % 2 ? 'f' : 'm',
        months: (n * 11 + row * 27) % 70,
        muac: n % 17 === 5 ? undefined : 118 + ((n * 5 + row * 13) % 37),
      })),
    },
  ]),
  trainings: times(3, (n) => [
    '2025-03-28',
    {
      held: `2025-0${n + 1}-15`,
      members: times(40 + n * 10, (row) => ({
        card: n === 1 ? ` ke-${row}` : `KE-${row}`,
        sex: row % 5 < 3 ? 'f' : 'm',
        age: 15 + ((row * 7) % 50),
      })),
    },
  ]),
  visits: ['01-10', '02-10', '03-20', '03-03'].flatMap((day, round) =>
    times(round === 2 ? 8 : 20, (n) => [
      `2025-${day}`,
      { point: `WP ${n}`, works: (n + round) % (3 + round) > 0 },
    ]),
  ),
};

const ENTRIES = [
  [
    'goal',
    'goal',
    null,
    'Fewer children in Kitui are malnourished or ill from unsafe water',
    'No severe drought in 2025',
  ],
  [
    'water',
    'outcome',
    'goal',
    'Households use enough safe water all year',
    'Committees keep collecting fees',
  ],
  [
    'points',
    'output',
    'water',
    'Water points are repaired and maintained',
    'Spare parts stay available',
  ],
  ['repair', 'activity', 'points', 'Repair hand pumps with local mechanics'],
  ['food', 'outcome', 'goal', 'Households eat enough, and a varied diet', 'Markets stay open'],
  ['trained', 'output', 'food', 'Carers are trained in hygiene and feeding'],
];

/** The programme's team, log frame, forms and approved records, with no indicators yet. */
export const seedProgramme = async (server) => {
  const team = await seedTeam(server, {
    name: 'Kitui water and nutrition',
    startDate: '2025-01-01',
    endDate: '2025-12-31',
  });
  const { admin, field, project } = team;
  const nodes = {};
  for (const [name, level, parent, narrative, assumptions] of ENTRIES) {
    nodes[name] = { id: randomUUID(), parentId: nodes[parent]?.id, level, narrative, assumptions };
  }
  await admin.put(`/projects/${project.id}/logframe`, { revision: 0, nodes: Object.values(nodes) });
  const forms = {};
  const approve = async (name, records) => {
    const items = records.map(([day, answers]) =>
      recordFor(forms[name], answers, { capturedAt: `${day}T09:00:00Z` }),
    );
    await field.post('/submissions/batch', { items });
    await team.officer.post('/submissions/review', {
      ids: items.map(({ id }) => id),
      decision: 'approve',
    });
  };
  for (const [name, form] of Object.entries(FORMS)) {
    forms[name] = await publishForm(team, form);
    await approve(name, RECORDS[name]);
  }
  return { ...team, nodes, forms, approve };
};

const is = (key, op, value) => ({ field: key, op, value });
const monthly = (...values) =>
  values.map((value, n) => ({ periodStart: `2025-${`${n + 1}`.padStart(2, '0')}-01`, value }));

const INDICATORS = {
  malnutrition: [
    'goal',
    'households',
    {
      ...{
        code: 'G1',
        name: 'Acute malnutrition in young children',
        baseline: 24,
        target: 10,
        direction: 'decrease',
      },
      ...{
        aggregation: 'percent',
        repeat: 'members',
        numerator: is('muac', 'lt', 125),
        frequency: 'quarterly',
      },
      where: { all: [is('months', 'gte', 6), is('months', 'lte', 59)] },
      breakdowns: [{ key: 'sex' }, { key: 'district' }],
      definition: 'Children of 6 to 59 months whose mid-upper arm circumference is under 125 mm',
      meansOfVerification: 'Quarterly household survey',
    },
  ],
  basicWater: [
    'water',
    'households',
    {
      ...{
        code: '1a',
        name: 'Households with basic water',
        baseline: 40,
        target: 80,
        frequency: 'quarterly',
        aggregation: 'percent',
      },
      numerator: { all: [is('source', 'ne', 'river'), is('minutes', 'lte', 30)] },
    },
  ],
  working: [
    'points',
    'visits',
    {
      ...{
        code: '1.1a',
        name: 'Water points working',
        baseline: 60,
        target: 95,
        targets: monthly(65, 70, 80),
      },
      ...{ aggregation: 'percent', oncePer: 'point', numerator: is('works', 'eq', true) },
    },
  ],
  repaired: [
    'points',
    null,
    {
      ...{ code: '1.1b', name: 'Pumps repaired', unit: 'pumps', target: 60, cumulative: true },
      targets: monthly(2, 4, 6, 6, 6, 6, 6, 6, 6, 4, 4, 4),
      breakdowns: [{ key: 'District', groups: ['Mwingi', 'Mutomo'] }],
      meansOfVerification: 'Signed repair certificates',
    },
  ],
  coping: [
    'food',
    'households',
    {
      ...{
        code: '2a',
        name: 'Mean coping index',
        baseline: null,
        target: 8,
        direction: 'decrease',
      },
      ...{ aggregation: 'average', fieldKey: 'coping', frequency: 'quarterly' },
    },
  ],
  trained: [
    'trained',
    'trainings',
    {
      ...{
        code: '2.1a',
        name: 'People trained',
        unit: 'people',
        target: 200,
        targets: monthly(20, 20, 20),
      },
      ...{ aggregation: 'count', repeat: 'members', oncePer: 'card', dateKey: 'held' },
      breakdowns: [{ key: 'sex' }, { key: 'age', bands: [18, 50] }],
    },
  ],
};

/** Adds the programme's indicators, with entered values, a comment and tasks. Gives them by name. */
export const seedResults = async (programme) => {
  const { officer, field, nodes, forms } = programme;
  const indicators = {};
  for (const [name, [node, form, details]] of Object.entries(INDICATORS)) {
    indicators[name] = indicatorOn(nodes[node], {
      ...details,
      ...(form && { source: 'form', formId: forms[form].id }),
    });
  }
  await saveIndicators(programme, ...Object.values(indicators));
  for (const { periodStart, value } of monthly(2, 3, 1)) {
    const parts = { District: { Mwingi: 1, Mutomo: value - 1 } };
    await officer.post(`/indicators/${indicators.repaired.id}/values`, {
      periodStart,
      value,
      parts,
    });
  }
  await officer.patch(`/indicators/${indicators.repaired.id}/comments`, {
    from: '2025-01-01',
    to: '2025-03-31',
    text: 'Cylinders were held at customs for five weeks. A second team starts in April to catch up.',
  });
  const nodeId = nodes.repair.id;
  await addTask(programme, officer, {
    title: 'Order pump cylinders',
    dueDate: '2025-01-20',
    status: 'done',
    nodeId,
  });
  await addTask(programme, field, {
    title: 'Repair the Mutomo pumps',
    dueDate: '2025-03-25',
    nodeId,
  });
  return indicators;
};
