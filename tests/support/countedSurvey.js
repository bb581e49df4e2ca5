// A small survey, with an indicator for each way of counting and its meaning for plainRecount.js.
import assert from 'node:assert/strict';
import { periodEndOf } from '../../domain/calendar.js';
import { byPeriod } from '../../domain/indicators/definition.js';
import { figureOf, partsOf } from '../../domain/indicators/figures.js';
import { spanAround } from '../../domain/indicators/periods.js';
import { asPlainFigures, plainRecount } from './plainRecount.js';
import { indicatorOn, saveIndicators, seedLogframe } from './planSeed.js';
import { publishForm, seedProject } from './serverSeed.js';
import { readAll } from './serverTest.js';

export const DONT_KNOW = 99;

const field = (key, type, more) => ({ key, label: key, type, ...more });
const SECTIONS = [{ key: 'members', title: 'Members', repeat: {} }];
const FIELDS = [
  field('working', 'yesno'),
  field('pump', 'text'),
  field('visited', 'date'),
  field('district', 'select', { options: ['north', 'south'] }),
  field('present', 'multiselect', { options: ['a', 'b', 'c'] }),
  field('name', 'text', { section: 'members' }),
  field('age', 'number', { section: 'members' }),
  field('sex', 'select', { section: 'members', options: ['f', 'm'] }),
];

const litresOf = ({ litres, formVersion }) =>
  formVersion === 1 && litres === DONT_KNOW ? undefined : litres;
const WORKS = { field: 'working', op: 'eq', value: true };
const BY_DISTRICT = { breakdowns: [{ key: 'district' }] };
const groups = { district: ({ district }) => district };
const yesOrNo = ({ working }) => (working === undefined ? undefined : Number(working));

export const MEASURES = {
  litres: {
    aggregation: 'sum',
    fieldKey: 'litres',
    ...BY_DISTRICT,
    plain: { amount: litresOf, groups },
  },
  meanLitres: {
    ...{ aggregation: 'average', fieldKey: 'litres', frequency: 'quarterly', dateKey: 'visited' },
    plain: { amount: litresOf },
  },
  visits: { aggregation: 'count', frequency: 'annual', plain: { amount: () => 1 } },
  shareWorking: {
    ...{ aggregation: 'percent', numerator: WORKS, oncePer: 'pump', ...BY_DISTRICT },
    plain: { amount: yesOrNo, groups },
  },
  pumpsWorking: {
    ...{
      aggregation: 'count',
      numerator: WORKS,
      oncePer: 'pump',
      dateKey: 'visited',
      ...BY_DISTRICT,
    },
    plain: { amount: yesOrNo, groups },
  },
  northYield: {
    ...{
      aggregation: 'sum',
      fieldKey: 'litres',
      oncePer: 'pump',
      frequency: 'quarterly',
      cumulative: false,
    },
    where: { field: 'district', op: 'eq', value: 'north' },
    plain: { amount: litresOf, where: ({ district }) => district === 'north' },
  },
  attended: { aggregation: 'count', oncePer: 'present', plain: { amount: () => 1 } },
  people: {
    ...{ aggregation: 'count', repeat: 'members', oncePer: 'name' },
    breakdowns: [{ key: 'sex' }, { key: 'age', bands: [18] }],
    plain: {
      amount: () => 1,
      groups: { sex: ({ sex }) => sex, age: ({ age }) => age && (age < 18 ? '<18' : '18+') },
    },
  },
  girls: {
    ...{ aggregation: 'percent', repeat: 'members', ...BY_DISTRICT },
    where: { field: 'age', op: 'lt', value: 18 },
    numerator: { field: 'sex', op: 'eq', value: 'f' },
    plain: {
      amount: ({ sex }) => sex && Number(sex === 'f'),
      where: ({ age }) => age < 18,
      groups,
    },
  },
};

/** A project with the survey's two `versions`. In the first, 99 litres means "Don't know". */
export const seedSurvey = async (server, timeZone = 'UTC') => {
  const team = await seedProject(server, {
    startDate: '2025-01-01',
    endDate: '2025-12-31',
    timeZone,
  });
  const { output } = await seedLogframe(team);
  const withLitres = (more) => ({
    name: 'Visit',
    sections: SECTIONS,
    fields: [field('litres', 'number', { min: -50, ...more }), ...FIELDS],
  });
  const specialValues = [{ value: DONT_KNOW, label: 'Don’t know' }];
  const first = await publishForm(team, withLitres({ max: 50, specialValues }));
  await team.admin.put(`/forms/${first.id}/draft`, {
    revision: first.revision,
    ...withLitres({ max: 100 }),
  });
  const versions = [first, await team.admin.post(`/forms/${first.id}/publish`)];
  const measure = (name) =>
    indicatorOn(output, { name, source: 'form', formId: first.id, ...MEASURES[name] });
  return {
    ...team,
    versions,
    measure,
    add: (...names) => saveIndicators(team, ...names.map(measure)),
  };
};

/** Asserts the same of each open year, as the app pools it from an indicator of the report. */
const assertYears = ({ values, withoutValue, ...indicator }, submissions, project) => {
  const results = { ...indicator, values: [...values, ...withoutValue].sort(byPeriod) };
  const annual = { ...MEASURES[indicator.name], ...indicator, frequency: 'annual' };
  const expected = plainRecount(annual, submissions, project);
  for (const span of results.values.map(({ periodStart }) => spanAround(annual, periodStart))) {
    const figure = figureOf(results, span) ?? { value: null };
    const item = { periodStart: span.from, value: figure.value, parts: partsOf(figure) };
    if (span.to > (project.closedThrough ?? '')) {
      assert.deepEqual(
        [indicator.name, asPlainFigures(indicator, [item])[span.from]],
        [indicator.name, expected[span.from]],
      );
    }
  }
};

/** Asserts that every open figure and part equals a plain recount. Gives the closed ones, by indicator. */
export const assertRecounted = async ({ admin, project: { id } }) => {
  const submissions = (await readAll(admin, `/submissions?projectId=${id}&limit=1000`)).reverse();
  const project = await admin.get(`/projects/${id}`);
  const closed = {};
  for (const indicator of (await admin.get(`/projects/${id}/indicators`)).indicators) {
    const { name, frequency, progress } = indicator;
    const expected = plainRecount({ ...MEASURES[name], ...indicator }, submissions, project);
    const { items } = await admin.get(`/indicators/${indicator.id}/values`);
    const isOpen = ([start]) => periodEndOf(start, frequency) > (project.closedThrough ?? '');
    const figures = Object.entries(asPlainFigures(indicator, items));
    const only = (entries) => ({ [name]: Object.fromEntries(entries) });
    assert.deepEqual(only(figures.filter(isOpen)), only(Object.entries(expected).filter(isOpen)));

    const present = items.map(({ periodStart, value, lateValue = value }) => [
      periodStart,
      lateValue,
    ]);
    const values = Object.entries(expected).map(([start, { value }]) => [start, value]);
    assert.deepEqual(only(present.filter(([, value]) => value !== null)), only(values));
    if (indicator.cumulative) {
      const hundredths = values.reduce((sum, [, value]) => sum + Math.round(value * 100), 0);
      assert.deepEqual([name, progress.actual], [name, values.length ? hundredths / 100 : null]);
    }
    closed[name] = figures.filter((figure) => !isOpen(figure));
  }
  for (const results of (await admin.get(`/projects/${id}/report`)).indicators) {
    assertYears(results, submissions, project);
  }
  return closed;
};
