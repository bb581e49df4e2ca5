import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { readRecord } from '../../domain/engine/index.js';
import { WATER_FORM, withFilters } from '../../tests/support/dataSeed.js';
import { publishForm, seedTeam, submit } from '../../tests/support/serverSeed.js';
import { idsOf, readAll, refused, serverForFile } from '../../tests/support/serverTest.js';

const server = await serverForFile();
const team = await seedTeam(server);
const { admin, officer, field, project } = team;

const listOf = (form, filters) => withFilters('/submissions', { formId: form.id, ...filters });
const headsIn = async (form, filters, person = officer) =>
  (await readAll(person, listOf(form, filters))).map(({ answers }) => answers.head);

const NAMES = ['Aïcha', 'amadou', 'Élise', 'Zara', 'House 2', 'House 10'];
const SOURCES = ['s1', 's2', 's3'];
const amount = fc.constantFrom(-99, 0, 5, 9.5, 40, 100);
const anyAnswers = fc.record(
  {
    head: fc.constantFrom(...NAMES),
    source: fc.constantFrom(...SOURCES),
    litres: amount,
    treats: fc.boolean(),
    members: fc.array(fc.record({ name: fc.constantFrom(...NAMES), age: fc.nat(40) }), {
      maxLength: 3,
    }),
  },
  { requiredKeys: ['head'] },
);

const comparing = (key, ops, value) =>
  fc.record({ field: fc.constant(key), op: fc.constantFrom(...ops), value });
const byAge = comparing('age', ['lt', 'gte'], fc.nat(40));
const conditionOn = (...more) =>
  fc.letrec((tie) => ({
    condition: fc.oneof(
      { maxDepth: 2 },
      comparing('litres', ['eq', 'ne', 'lt', 'lte', 'gt', 'gte', 'answered'], amount),
      comparing('source', ['eq', 'ne'], fc.constantFrom(...SOURCES)),
      comparing('treats', ['eq', 'ne'], fc.boolean()),
      ...more,
      fc.record({ not: tie('condition') }),
      fc.record({ all: fc.tuple(tie('condition'), tie('condition')) }),
      fc.record({ any: fc.tuple(tie('condition'), tie('condition')) }),
    ),
  })).condition;

const sortBy = (...keys) => fc.constantFrom(...keys.flatMap((key) => [key, `-${key}`]));
const anyFilters = fc.oneof(
  fc.record({
    where: conditionOn(byAge.map((where) => ({ rows: 'members', op: 'any', where }))),
    sort: sortBy('head', 'source', 'litres', 'treats'),
  }),
  fc.record({
    repeat: fc.constant('members'),
    where: conditionOn(byAge),
    sort: sortBy('name', 'age', 'litres'),
  }),
);

const collator = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });
const inOrder = (sign) => (one, other) => {
  const [a, b] = [one, other].map(({ value }) =>
    value === -99 ? undefined : (WATER_FORM.fields[1].optionLabels[value] ?? value),
  );
  if (a === undefined || b === undefined) return (a === undefined) - (b === undefined);
  return sign * (typeof a === 'string' ? collator.compare(a, b) : a - b);
};

test("any condition and order give the engine's reading, across versions and pages", async () => {
  const first = await publishForm(team, WATER_FORM);
  const fields = WATER_FORM.fields.filter(({ key }) => key !== 'treats');
  await admin.put(`/forms/${first.id}/draft`, { ...WATER_FORM, fields, revision: first.revision });
  const second = await admin.post(`/forms/${first.id}/publish`);
  const records = [];
  for (const [at, answers] of fc.sample(anyAnswers, { seed: 22, numRuns: 40 }).entries()) {
    const form = at % 3 === 0 ? second : first;
    const given = form === first ? answers : { ...answers, treats: undefined };
    const record = await submit(field, form, given, { capturedAt: project.createdAt });
    records.push({ id: record.id, reading: readRecord(form, record.answers, record) });
  }

  const property = fc.asyncProperty(anyFilters, async (filters) => {
    const { where, sort, repeat } = filters;
    const key = sort.replace('-', '');
    const expected = records
      .flatMap(({ id, reading }) =>
        (repeat ? reading.rowsOf(repeat).map(({ path }) => path) : [[]])
          .filter((path) => reading.holds(where, path))
          .map((path) => ({
            name: `${id} ${path}`,
            value: reading.valueAt(key === 'litres' ? [key] : [...path, key]),
          })),
      )
      .sort(inOrder(sort === key ? 1 : -1));
    const found = await readAll(officer, listOf(first, { ...filters, limit: 13 }));
    assert.deepEqual(
      found.map(({ id, path = [] }) => `${id} ${path}`),
      expected.map(({ name }) => name),
    );
    const { total } = await officer.get(listOf(first, { ...filters, limit: 1, total: true }));
    assert.equal(total, expected.length);
    const csv = await officer.get(listOf(first, filters).replace('?', '.csv?'));
    assert.deepEqual(csv.match(/^[\da-f-]{36}/gm) ?? [], idsOf(found));
  });
  await fc.assert(property, { seed: 22, numRuns: 60 });
});

test('a search finds words in any answer or label, whatever their case and accents', async () => {
  const form = await publishForm(team, WATER_FORM);
  const place = { lat: 12.5, lng: -8, accuracyM: 5 };
  await submit(field, form, { head: 'Aïcha Traoré', source: 's2', litres: 8000, place });
  await submit(field, form, { head: 'Musa', litres: -99, members: [{ name: 'Jean-Noël' }] });
  await submit(admin, form, { head: 'مُحَمَّد', source: 's1', litres: 12.5 });

  const cases = {
    'TRAORE aicha': ['Aïcha Traoré'],
    'aicha riviere': ['Aïcha Traoré'],
    8000: ['Aïcha Traoré'],
    'jean noel': ['Musa'],
    unknown: ['Musa'],
    محمد: ['مُحَمَّد'],
    '12,5': ['مُحَمَّد'],
    'aicha well': [],
    litres: [],
    '%': [],
  };
  for (const [q, heads] of Object.entries(cases))
    assert.deepEqual(await headsIn(form, { q }), heads, q);

  assert.deepEqual(await headsIn(form, { q: 'well' }, field), []);
  assert.deepEqual(await headsIn(form, { submittedBy: admin.id }, field), []);
  assert.deepEqual(await headsIn(form, { submittedBy: field.id }), ['Musa', 'Aïcha Traoré']);
  assert.equal((await headsIn(form, { sort: 'meta/submittedByName' }))[0], 'مُحَمَّد');
  assert.equal((await officer.get(listOf(form, { total: true, limit: 1 }))).total, 3);
  const pointsFor = async (q) =>
    (await officer.get(withFilters(`/projects/${project.id}/map`, { q }))).features.length;
  assert.deepEqual([await pointsFor('traore'), await pointsFor('musa')], [1, 0]);
});

test('a later page leaves out what no longer matches, and a first page has what is new', async () => {
  const form = await publishForm(team, WATER_FORM);
  const records = [];
  for (const head of ['B', 'C', 'D']) records.push(await submit(field, form, { head }));
  const filters = { sort: 'head', status: 'submitted' };
  const { next } = await officer.get(listOf(form, { ...filters, limit: 1 }));
  await officer.post(`/submissions/${records[1].id}/review`, { decision: 'approve' });
  await submit(field, form, { head: 'A' });

  const later = await officer.get(listOf(form, { ...filters, cursor: next }));
  assert.deepEqual(idsOf(later.items), [records[2].id]);
  assert.deepEqual(await headsIn(form, filters), ['A', 'B', 'D']);
});

test('a row is found by its own answers and those around it, but not by another row’s', async () => {
  const form = await publishForm(team, WATER_FORM);
  await submit(field, form, { head: 'Awa', members: [{ name: 'Binta' }, { name: 'Omar' }] });
  await submit(field, form, { head: 'Kofi', members: [{ name: 'Omar' }] });
  const rowsWith = async (q) =>
    (await readAll(officer, listOf(form, { repeat: 'members', q })))
      .map(({ answers, path }) => `${answers.head} ${answers.members[path[1]].name}`)
      .sort();
  assert.deepEqual(await rowsWith('awa'), ['Awa Binta', 'Awa Omar']);
  assert.deepEqual(await rowsWith('omar'), ['Awa Omar', 'Kofi Omar']);
  assert.deepEqual(await rowsWith('omar awa'), ['Awa Omar']);
  assert.deepEqual(await rowsWith('omar binta'), []);
  const csv = await officer.get(`/submissions.csv?formId=${form.id}&repeat=members&q=awa`);
  assert.deepEqual(csv.match(/Binta|Omar/g), ['Binta', 'Omar']);
});

test('a record with a wrong clock is listed and exported on the day of its receipt', async () => {
  const form = await publishForm(team, WATER_FORM);
  const record = await submit(field, form, { head: 'Awa' }, { capturedAt: '1980-01-06T10:00:00Z' });
  const day = record.syncedAt.slice(0, 10);
  assert.deepEqual(await headsIn(form, { from: day, to: day }), ['Awa']);
  assert.deepEqual(await headsIn(form, { from: day, to: '9999-12-31' }), ['Awa']);
  assert.deepEqual(await headsIn(form, { to: '1980-12-31' }), []);
  assert.match(await officer.get(`/submissions.csv?formId=${form.id}&from=${day}`), /1980-01-06/);
});

test('a filter that cannot be meant is refused, with its cause', async () => {
  const form = await publishForm(team, WATER_FORM);
  const refusalOf = (filters) =>
    refused(officer.send('GET', listOf(form, filters)), 400, 'malformed');
  const misspelt = { field: 'liters', op: 'gt', value: 5 };
  assert.match((await refusalOf({ where: misspelt })).message, /not in the form/);
  assert.match((await refusalOf({ sort: '-age' })).message, /no column “age”/);
  await refusalOf({ where: [1] });
  await refusalOf({ q: 'a', cursor: 'nonsense' });
  await refused(officer.send('GET', `${listOf(form, {})}&where=%7B`), 400, 'malformed');
  await refused(officer.send('GET', listOf(form, { repeat: 'goats' })), 404, 'not_found');
});
