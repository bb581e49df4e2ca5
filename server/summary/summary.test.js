/* eslint-disable no-template-curly-in-string -- formulas name questions so */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as XLSX from '@e965/xlsx';
import { hasValue, isInBin, narrowedWhere } from '../../domain/summary/conditions.js';
import { publishForm, seedTeam } from '../../tests/support/serverSeed.js';
import { idsOf, refused, serverForFile } from '../../tests/support/serverTest.js';
import {
  sendInterviews,
  SIMULATED_FORM,
  simulateInterviews,
} from '../../tests/support/simulatedSurvey.js';

// The expected figures are worked out here from what was sent, with none of the product's code.

const server = await serverForFile();
const team = await seedTeam(server);
const { admin, officer, field, project } = team;
const people = [field, officer, admin];
const interviews = simulateInterviews(720, { collectors: 3, firstDay: project.startDate, seed: 2 });

const first = await publishForm(team, SIMULATED_FORM);
const early = await sendInterviews(first, people, interviews.slice(0, 400));

// The second version drops a question, adds some, and rewords and adds a choice.
const CHANGES = {
  source: {
    options: ['tanker', 'piped', 'borehole', 'well', 'dk'],
    optionLabels: { piped: 'Tap' },
  },
};
const fields = [
  ...SIMULATED_FORM.fields
    .filter(({ key }) => key !== 'debt')
    .map((one) => ({ ...one, ...CHANGES[one.key] })),
  { key: 'size', type: 'calculated', formula: "if(count(${members}) > 4, 'large', 'small')" },
  { key: 'initial', type: 'calculated', formula: 'substr(${head}, 0, 8)' },
  { key: 'woke', label: 'Woke at', type: 'time' },
  { key: 'ended', label: 'Ended', type: 'datetime' },
];
await admin.put(`/forms/${first.id}/draft`, {
  ...SIMULATED_FORM,
  fields,
  revision: first.revision,
});
const form = await admin.post(`/forms/${first.id}/publish`);
const late = await sendInterviews(
  form,
  people,
  interviews.slice(400).map(({ answers: { debt, source, ...kept }, ...rest }, n) => ({
    ...rest,
    answers: {
      ...kept,
      ...(kept.consent && { source: source === 'river' ? 'tanker' : source }),
      woke: `0${4 + (n % 3)}:30`,
      ended: `${rest.capturedAt.slice(0, 10)}T${n % 2 ? '01' : '23'}:00:00+03:00`,
    },
  })),
);
const rejected = [...early.splice(0, 7), ...late.splice(0, 5)];
await officer.post('/submissions/review', {
  ids: idsOf(rejected),
  decision: 'reject',
  reason: 'No',
});
await officer.post('/submissions/review', { ids: idsOf(early), decision: 'approve' });

const answersIn = (records) => records.map(({ answers }) => answers);
const homes = answersIn([...early, ...late]);
const members = homes.flatMap((home) => (home.members ?? []).map((one) => ({ ...home, ...one })));
const summaryOf = async (query = {}) => {
  const summary = await officer.get(`/forms/${form.id}/summary?${new URLSearchParams(query)}`);
  return { ...summary, of: Object.fromEntries(summary.questions.map((one) => [one.key, one])) };
};

const assertChoices = (figures, rows, key) => {
  const given = rows.map((row) => [row[key] ?? []].flat()).filter((values) => values.length > 0);
  const counts = {};
  for (const value of given.flat()) counts[value] = (counts[value] ?? 0) + 1;
  assert.deepEqual([figures.answered, figures.counts], [given.length, counts], key);
};

const assertNumbers = (figures, rows, key) => {
  const given = rows
    .map((row) => row[key])
    .filter((value) => value >= 0)
    .sort((a, b) => a - b);
  const { length } = given;
  const median =
    length % 2 ? given[(length - 1) / 2] : (given[length / 2 - 1] + given[length / 2]) / 2;
  assert.deepEqual(
    [figures.answered, figures.min, figures.max],
    [length, given[0], given.at(-1)],
    key,
  );
  assert.ok(Math.abs(figures.median - median) < 1e-9, key);
  assert.ok(Math.abs(figures.mean - given.reduce((a, b) => a + b) / length) < 1e-9, key);
};

test('figures equal a count made apart from the product, across versions', async () => {
  const { total, of } = await summaryOf();
  assert.equal(total, 708);
  for (const key of ['district', 'consent', 'source', 'crops']) assertChoices(of[key], homes, key);
  for (const key of ['litres', 'income', 'debt', 'hectares']) assertNumbers(of[key], homes, key);
  for (const key of ['age', 'height']) assertNumbers(of[key], members, key);
  assertChoices(of.sex, members, 'sex');
  assert.equal(
    of.size.counts.large,
    late.filter(({ answers }) => answers.members?.length > 4).length,
  );
  assert.deepEqual(
    of.source.choices.map(({ label }) => label),
    ['tanker', 'Tap', 'Borehole', 'Well', 'Don’t know', 'River'],
  );
  assert.equal(of.household.samples.length, 5);
});

test('each base tells blanks, skips, special values and other versions apart', async () => {
  const { of, questions } = await summaryOf();
  const baseOf = ({ special, blank, skipped, notAsked }) => [special, blank, skipped, notAsked];
  const count = (rows, isIt) => rows.filter(isIt).length;
  const refusals = (rows) => count(rows, ({ consent }) => !consent);
  const noLitres = count(homes, ({ consent, litres }) => consent && !litres);
  assert.deepEqual(baseOf(of.litres), [0, noLitres, refusals(homes), 0]);
  assert.deepEqual(baseOf(of.income), [
    count(homes, ({ income }) => income < 0),
    0,
    refusals(homes),
    0,
  ]);
  assert.deepEqual(baseOf(of.debt), [0, 0, refusals(answersIn(early)), late.length]);
  assert.deepEqual(baseOf(of.woke), [0, 0, 0, early.length]);
  assert.deepEqual(baseOf(of.height), [0, 0, count(members, ({ age }) => age >= 5), 0]);
  for (const { key, bins, answered } of questions.filter((one) => one.bins))
    assert.equal(
      bins.reduce((sum, bin) => sum + bin.count, 0),
      answered,
      key,
    );
});

test('a split gives each group its own figures', async () => {
  const byDistrict = await summaryOf({ by: 'district' });
  assert.deepEqual(
    byDistrict.by.groups.map(({ label }) => label),
    ['North', 'Lake', 'Hills'],
  );
  for (const [at, { value, total }] of byDistrict.by.groups.entries()) {
    const isThere = ({ district }) => district === value;
    assert.equal(total, homes.filter(isThere).length);
    assertChoices(byDistrict.of.crops.groups[at], homes.filter(isThere), 'crops');
    assertNumbers(byDistrict.of.age.groups[at], members.filter(isThere), 'age');
  }
  const bySex = (await summaryOf({ by: 'sex' })).of;
  assertNumbers(
    bySex.age.groups[1],
    members.filter(({ sex }) => sex === 'male'),
    'age',
  );
  assert.equal(bySex.litres.groups, undefined);
  const { groups } = (await summaryOf({ by: 'crops' })).of.litres;
  assertNumbers(
    groups[1],
    homes.filter(({ crops }) => crops?.includes('beans')),
    'litres',
  );
  assertNumbers(
    groups.at(-1),
    homes.filter(({ crops }) => !crops?.length),
    'litres',
  );
});

test('it follows the filters, and can stop after the first questions', async () => {
  assert.equal((await summaryOf({ status: 'rejected' })).total, rejected.length);
  const where = JSON.stringify({ field: 'age', op: 'gte', value: 60 });
  const elders = await summaryOf({ repeat: 'members', where });
  assertChoices(
    elders.of.sex,
    members.filter(({ age }) => age >= 60),
    'sex',
  );
  assert.deepEqual(
    [elders.total, Object.keys(elders.of)],
    [elders.of.sex.answered, ['sex', 'age', 'height']],
  );
  assert.deepEqual(
    (await summaryOf({ first: 6 })).questions,
    (await summaryOf()).questions.slice(0, 6),
  );
});

test('every bar opens as many records as it counts', async () => {
  const { of } = await summaryOf();
  const totalBehind = async (tests, more = {}) => {
    const query = { formId: form.id, first: 0, ...more, where: narrowedWhere(more, tests) };
    return (await summaryOf(query)).total;
  };
  for (const question of ['litres', 'income', 'hectares', 'debt', 'visited', 'woke', 'ended'].map(
    (key) => of[key],
  )) {
    const bins = question.bins.filter(({ count }) => count > 0);
    for (const bin of [bins[0], bins[1], bins.at(-1)])
      assert.equal(
        await totalBehind([{ question, condition: isInBin(question, bin) }]),
        bin.count,
        question.key,
      );
  }
  for (const question of [of.source, of.crops, of.consent, of.size]) {
    for (const [value, count] of Object.entries(question.counts))
      assert.equal(await totalBehind([{ question, condition: hasValue(question, value) }]), count);
  }
  const tests = [
    [of.sex, 'male'],
    [of.age, '0'],
    [of.district, 'lake'],
  ].map(([question, value]) => ({ question, condition: hasValue(question, value) }));
  const boys = members.filter(
    ({ sex, age, district }) => sex === 'male' && age === 0 && district === 'lake',
  );
  assert.equal(await totalBehind(tests, { repeat: 'members' }), boys.length);
  assert.equal(await totalBehind(tests), new Set(boys.map(({ household }) => household)).size);
});

test('personal answers are in no figure, and cannot split one', async () => {
  const summary = await summaryOf();
  assert.deepEqual([summary.of.head, summary.of.initial], [undefined, undefined]);
  assert.doesNotMatch(JSON.stringify(summary), /Person/);
  const splitBy = (key) => officer.send('GET', `/forms/${form.id}/summary?by=${key}`);
  for (const key of ['head', 'initial', 'place', 'missing'])
    await refused(splitBy(key), 422, 'cannot_split');
  await refused(splitBy('household'), 422, 'too_many_groups');
});

test('the workbook holds the same figures, as numbers', async () => {
  const headers = { authorization: `Bearer ${officer.token}` };
  const reply = await fetch(`${server.url}/forms/${form.id}/summary.xlsx?by=district`, { headers });
  const { Sheets } = XLSX.read(await reply.arrayBuffer());
  const rows = XLSX.utils.sheet_to_json(Sheets.Summary, { header: 1 });
  const cellsOf = (some) => {
    const count = some.filter(({ source }) => source === 'piped').length;
    return [count, count / some.filter(({ source }) => source).length];
  };
  const north = homes.filter(({ district }) => district === 'north');
  assert.deepEqual(
    rows.find(([label]) => label === 'Tap').slice(1, 5),
    [homes, north].flatMap(cellsOf),
  );
  assert.ok(rows.some(([label]) => label === 'Median'));
});
