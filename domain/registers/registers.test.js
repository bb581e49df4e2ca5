import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { POINT_VISIT_FORM } from '../../tests/support/registers.js';
import { startFilling } from '../engine/index.js';
import { openDraft } from '../forms/editing/openDraft.js';
import { toForm } from '../forms/editing/toForm.js';
import { tableOfEntries, withRegisterRows } from './asList.js';
import { coverageOf, dueCheckerFor } from './coverage.js';
import { setRegisterUse } from './editing.js';
import { findLookAlikes } from './lookAlikes.js';
import { pointOf } from './places.js';
import { MAX_ENTRIES, newEntry, withValues } from './register.js';
import { findUnseen, replay } from './replay.js';
import { planSheet } from './sheets.js';

const entry = (id, values) => withValues(newEntry(id), values);

test('edits made unseen by each other leave the latest, in any order of arrival, and lose none', () => {
  const orders = fc.uniqueArray(fc.integer({ min: 1, max: 99 }), { minLength: 2, maxLength: 6 });
  const check = (times) => {
    const changes = [
      { id: 'made', creates: true, counts: true, atMs: 500, values: { size: 'old' }, unseen: {} },
    ];
    for (const atMs of times) {
      const change = { id: `c${atMs}`, counts: true, atMs, values: { size: String(atMs) } };
      changes.push({ ...change, unseen: findUnseen(changes, change, { size: 'old' }) });
    }
    const { properties, flags } = replay(changes, true);
    assert.equal(properties.size, String(Math.max(...times)));
    const flagged = flags.flatMap(({ kept, other }) => [kept.value, other.value]);
    assert.deepEqual(new Set(flagged), new Set(times.map(String)));

    const [latest, next] = times.toSorted((one, other) => other - one);
    const afterRejection = changes.map((change) => ({ ...change, counts: change.atMs !== latest }));
    assert.equal(replay(afterRejection, true).properties.size, String(next));
  };
  fc.assert(fc.property(orders, check), { seed: 25 });
});

test('a sheet that imports changes nothing when it is uploaded again', () => {
  const heading = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom('name', 'Label', '__id', 'Âge', 'age', 'toString', '2024'),
  );
  const cell = fc.oneof(fc.string(), fc.constantFrom("'-1.5 36", '007'));
  const check = (headings, cells) => {
    const columns = [...new Set(['code', 'title', ...headings])];
    const rows = cells.map((row, at) => [`C${at}`, `Entry ${at}`, ...row]);
    const sheet = { columns, rows, labelColumn: 'title', matchColumn: 'code' };
    const first = planSheet(sheet, { properties: [] }, []);
    assert.equal(first.properties.length, columns.length - 1);
    const again = planSheet(
      sheet,
      first,
      first.added.map((values, at) => entry(`e${at}`, values)),
    );
    assert.deepEqual(again, { ...first, added: [], unchanged: rows.length });
  };
  const few = (item) => fc.array(item, { maxLength: 5 });
  fc.assert(fc.property(few(heading), few(few(cell)), check), { seed: 25, numRuns: 300 });
});

test('a sheet that would take a register past its limit is refused', () => {
  const full = Array(MAX_ENTRIES).fill(entry('e', {}));
  const sheet = { columns: ['name'], rows: [['One more']], labelColumn: 'name' };
  assert.equal(planSheet(sheet, { properties: [] }, full).problems[0].code, 'tooManyEntries');
});

test('a look-alike has the same words but for a slip, or stands alone on the same spot', () => {
  const entries = [
    entry('a', { label: 'Amina Yusuf' }),
    entry('b', { label: 'Well 12', place: '-1.3 36.8 0 4' }),
    ...['c', 'd'].map((id) => entry(id, { label: id, place: '2.5 30.5 0 4' })),
  ];
  const alike = (values) =>
    findLookAlikes(entries, entry('new', values))
      .map(({ id }) => id)
      .join();
  for (const label of ['YUSUF,  Amína', 'Aminah Yusuf']) assert.equal(alike({ label }), 'a');
  for (const label of ['Amina Omar', 'Well 13', '']) assert.equal(alike({ label }), '');
  assert.equal(alike({ label: 'Pump', place: '-1.30005 36.8 0 4' }), 'b');
  assert.equal(alike({ label: 'Pump', place: '2.5 30.5 0 4' }), '');
});

test('a place is read from a GPS answer, a typed pair or two columns, but not from a phone number', () => {
  for (const values of [
    { at: '-1.25 36.5 0 4' },
    { at: '-1.2500, 36.5000' },
    { Latitude: '-1,25', gps_lon: '36,5' },
  ]) {
    assert.deepEqual(pointOf(entry('e', values)), { lat: -1.25, lng: 36.5 });
  }
  assert.equal(pointOf(entry('e', { phone: '70 12 34 56' })), undefined);
});

test('an entry is expected from when it was added until it was archived, in the project’s time', () => {
  const project = { timeZone: 'Africa/Nairobi', yearStartMonth: 1 };
  const at = (day) => Date.parse(`2026-${day}T22:00:00Z`);
  const entries = [
    { id: 'always', sinceMs: 0 },
    { id: 'added', sinceMs: at('02-10') },
    { id: 'archived', sinceMs: 0, archivedMs: at('03-05') },
  ];
  const visits = ['01-10', '01-11', '01-31'].map((day) => ({ entryId: 'always', atMs: at(day) }));
  const periods = coverageOf({
    entries,
    visits,
    frequency: 'monthly',
    project,
    nowMs: at('03-20'),
  });
  assert.deepEqual(
    periods.map(({ visited, expected }) => [visited, expected]),
    [
      [1, 2],
      [1, 3],
      [0, 2],
    ],
  );

  const visited = { ...newEntry('e'), visits: { form: at('01-31') } };
  const isDue = (frequency, today) =>
    dueCheckerFor({ formId: 'form', frequency }, project, today)(visited);
  assert.deepEqual(
    [
      isDue('monthly', '2026-02-28'),
      isDue('monthly', '2026-03-01'),
      isDue('quarterly', '2026-03-01'),
    ],
    [false, true, false],
  );
});

test('a label stays as typed, and a draft keeps an entry that was archived meanwhile', async () => {
  const entries = [
    entry('a', { label: '**Well** _1_' }),
    { ...entry('b', { label: 'Dry well' }), state: 'archived' },
  ];
  const form = await withRegisterRows(POINT_VISIT_FORM, () =>
    tableOfEntries({ properties: [] }, entries),
  );
  const filling = startFilling(form, { answers: { point: 'b' } });
  assert.deepEqual(
    filling.choicesAt(['point']).map(({ label }) => label),
    ['**Well** _1_'],
  );
  assert.deepEqual([filling.problems(), filling.labelAt(['point'], 'b')], [[], 'Dry well']);
});

test('a form that turns from being about an entry to adding one loses the question that picked it', () => {
  const register = { key: 'wells', name: 'Wells', properties: [] };
  const opened = openDraft({ name: 'Form', fields: [{ key: 'who', label: 'Who', type: 'text' }] });
  const about = setRegisterUse(opened, register, 'about', []);
  const typesAfter = (use) =>
    toForm(setRegisterUse(about, register, use, [])).fields.map(({ type }) => type);
  assert.deepEqual(['adds', 'ticks'].map(typesAfter), [['text'], ['multiselect', 'text']]);
});

test('a sheet may have 100 properties, and one of thousands is refused', () => {
  const problemsWith = (count) => {
    const columns = ['entry_id', 'title', 'entry_state', ...Array(count).fill('size')];
    const sheet = { columns, rows: [['', 'Well']], labelColumn: 'title' };
    return planSheet(sheet, { properties: [] }, []).problems.map(({ code }) => code);
  };
  assert.deepEqual([100, 101, 16_000].map(problemsWith), [
    [],
    ['tooManyProperties'],
    ['tooManyProperties'],
  ]);
});
