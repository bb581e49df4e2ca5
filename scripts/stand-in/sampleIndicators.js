import { addDays } from '../../domain/calendar.js';

const is = (field, op, value) => ({ field, op, value });
const fromVisits = (counting) => ({
  source: 'form',
  form: 'visit',
  meansOfVerification: 'Monthly visits',
  ...counting,
});
const fromSurvey = (counting) => ({
  source: 'form',
  form: 'survey',
  frequency: 'quarterly',
  aggregation: 'percent',
  meansOfVerification: 'Quarterly household survey',
  ...counting,
});

// `values` and `monthlyTargets` run from the project's first month. `comment` is on the closed quarter.
const INDICATORS = [
  {
    node: 'goal',
    code: 'G1',
    name: 'Households with a safe water source',
    baseline: 45,
    target: 80,
    ...fromSurvey({ numerator: is('source', 'ne', 'river'), breakdowns: [{ key: 'area' }] }),
  },
  {
    node: 'goal',
    code: 'G2',
    name: 'Households with an acceptable diet',
    definition: 'A food consumption score above 35',
    baseline: 55,
    target: 85,
    ...fromSurvey({ numerator: is('fcs', 'gt', 35), breakdowns: [{ key: 'area' }] }),
  },
  {
    node: 'reliable',
    code: '1a',
    name: 'Water points working',
    baseline: 55,
    target: 90,
    monthlyTargets: [56, 58, 60, 62, 64, 66, 68, 70, 72],
    ...fromVisits({
      aggregation: 'percent',
      oncePer: 'point',
      numerator: is('working', 'eq', true),
      breakdowns: [{ key: 'kind' }, { key: 'area' }],
    }),
  },
  {
    node: 'reliable',
    code: '1b',
    name: 'Households reached',
    unit: 'households',
    baseline: 700,
    target: 1600,
    cumulative: false,
    ...fromVisits({
      aggregation: 'sum',
      fieldKey: 'households',
      oncePer: 'point',
      breakdowns: [{ key: 'area' }],
    }),
  },
  {
    node: 'reliable',
    code: '1c',
    name: 'Average time in the queue',
    unit: 'minutes',
    baseline: 46,
    target: 25,
    direction: 'decrease',
    ...fromVisits({ aggregation: 'average', fieldKey: 'wait' }),
  },
  {
    node: 'checked',
    code: '1.1a',
    name: 'Visits made',
    unit: 'visits',
    target: 800,
    ...fromVisits({ aggregation: 'count' }),
  },
  {
    node: 'repaired',
    code: '1.2a',
    name: 'Pumps repaired',
    unit: 'pumps',
    target: 60,
    threshold: 2,
    cumulative: true,
    monthlyTargets: [2, 2, 3, 3, 3, 3, 3, 3, 3],
    values: [2, 2, 3, 3, 2, 3, 2, 1],
    comment: 'Cylinders arrived five weeks late. A second team of mechanics starts next month.',
  },
  {
    node: 'managed',
    code: '2a',
    name: 'People who attended a hygiene session',
    baseline: 20,
    target: 75,
    ...fromSurvey({
      repeat: 'members',
      where: is('age', 'gte', 5),
      numerator: is('trained', 'eq', true),
      breakdowns: [{ key: 'sex' }, { key: 'age', bands: [18, 50] }],
    }),
  },
  {
    node: 'trained',
    code: '2.1a',
    name: 'Committees trained',
    unit: 'committees',
    target: 42,
    cumulative: true,
    values: [1, 2, 0, 1, 1, 2, 0, 0],
    comment: 'Workshops stopped for the planting season, and resume once a hall is booked.',
  },
];

/** Adds the indicators, with their entered values and their comments on the last quarter. */
export const seedIndicators = async ({ people, project, forms, months, quarter }, nodeIds) => {
  const byMonth = (values = []) => values.map((value, at) => ({ periodStart: months[at], value }));
  const usual = { baseline: 0, direction: 'increase', frequency: 'monthly', source: 'manual' };
  const { indicators } = await people.manager.call('PUT', `/projects/${project.id}/indicators`, {
    revision: 0,
    indicators: INDICATORS.map(({ node, form, monthlyTargets, values, comment, ...own }) => ({
      ...usual,
      nodeId: nodeIds[node],
      formId: forms[form]?.id,
      targets: byMonth(monthlyTargets),
      ...own,
    })),
  });

  const { call } = people.officer;
  const lastQuarter = { from: quarter(-1), to: addDays(quarter(0), -1) };
  for (const [index, { values, comment: text }] of INDICATORS.entries()) {
    const base = `/indicators/${indicators[index].id}`;
    for (const entry of byMonth(values)) await call('POST', `${base}/values`, entry);
    if (text) await call('PATCH', `${base}/comments`, { ...lastQuarter, text });
  }
};
