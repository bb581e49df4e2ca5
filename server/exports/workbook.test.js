import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import XLSX from '@e965/xlsx';
import fc from 'fast-check';
import { sheetRows } from './sheetXml.js';
import { tableNamer, workbookFiles } from './workbook.js';
import { zipOf } from './zip.js';

/** Writes these values as one column, six to a page, and reads the workbook with another library. */
const writeAndRead = async (values, type, maxRows) => {
  const run = async (job, page, _, table, options) => {
    const rows = job === 'writeExportPage' ? page.map(({ value }) => [value]) : [];
    return { text: sheetRows(rows, table?.columns, options), count: rows.length };
  };
  const plan = {
    tables: [{ columns: [{ heading: 'value', type }] }],
    matches: values.map((value) => ({ value })),
    width: 1e9,
    options: { timeZone: 'Europe/Paris' },
  };
  return XLSX.read(await buffer(zipOf(workbookFiles({ threads: { run } }, plan, maxRows)))).Sheets;
};

const cellsOf = async (values, type) => {
  const { submissions } = await writeAndRead(values, type);
  return values.map((_, at) => submissions[`A${at + 2}`]);
};

test('any text comes back whole, as text', async () => {
  const unit = fc.constantFrom(
    ...'=+-@0 \t\n<>&"\'é😀\x01\x1f',
    '_x0041_',
    '_x005F_',
    ']]>',
    '&amp;',
  );
  const texts = fc.sample(fc.string({ unit, minLength: 1 }), { seed: 3, numRuns: 500 });
  assert.deepEqual(
    (await cellsOf(texts, 'text')).map(({ t, v, f }) => [t, v, f]),
    texts.map((text) => ['s', text, undefined]),
  );
});

test('dates, times and long numbers show as they were given, or else stay text', async () => {
  const shown = async (type, ...values) =>
    (await cellsOf(values, type)).map(({ t, w }) => `${t} ${w}`);
  assert.deepEqual(await shown('date', '1900-03-01', '1899-12-31', '12'), [
    'n 1900-03-01',
    's 1899-12-31',
    's 12',
  ]);
  assert.deepEqual(await shown('time', '00:00', '23:59:10.500+03:00'), ['n 00:00', 'n 23:59']);
  assert.deepEqual(await shown('datetime', '2026-03-29T00:59:59Z', '2026-03-29T04:00:00+03:00'), [
    'n 2026-03-29 01:59:59',
    'n 2026-03-29 03:00:00',
  ]);
  assert.deepEqual(await shown('number', 254700000001, 1234567890123456, -0.5), [
    'n 254700000001',
    's 1234567890123456',
    'n -0.5',
  ]);
});

test('rows past the end of a sheet go on in another', async () => {
  const numbers = Array.from({ length: 30 }, (_, at) => at);
  const { codebook, ...sheets } = await writeAndRead(numbers, 'number', 13);
  assert.deepEqual(Object.keys(sheets), ['submissions', 'submissions_2', 'submissions_3']);
  const rows = Object.values(sheets).flatMap((sheet) => XLSX.utils.sheet_to_json(sheet));
  assert.deepEqual(
    rows.map(({ value }) => value),
    numbers,
  );
});

test('sheets get names that Excel accepts', () => {
  const long = 'a'.repeat(27);
  const keys = [undefined, 'Submissions', 'history', 'codebook', `${long}_first`, `${long}_second`];
  assert.deepEqual(keys.map((key) => ({ key })).map(tableNamer()), [
    'submissions',
    'Submissions_2',
    'history_2',
    'codebook_2',
    long,
    `${long}_2`,
  ]);
});

const manyTurns = async () => {
  for (let turn = 0; turn < 500; turn += 1) await nextTurn();
};

test('a ZIP is made only as fast as it is read, and no further once its reader leaves', async () => {
  const state = { made: 0, hasEnded: false };
  function* files() {
    try {
      for (; state.made < 1000; state.made += 1)
        yield { name: `${state.made}`, content: randomBytes(50_000) };
    } finally {
      state.hasEnded = true;
    }
  }
  const zip = zipOf(files());
  await manyTurns();
  assert.ok(state.made < 10 && !state.hasEnded, `${state.made} were made`);
  await once(zip.destroy(), 'close');
  await manyTurns();
  assert.ok(state.made < 10 && state.hasEnded);
});

test('a failure midway fails the ZIP, so that a part is not taken for the whole', async () => {
  async function* content() {
    yield 'some';
    throw new Error('The database went away');
  }
  await assert.rejects(buffer(zipOf([{ name: 'data.csv', content: content() }])), /went away/);
});

test('a ZIP keeps no file in memory once it has passed', async () => {
  setFlagsFromString('--expose-gc');
  const collectGarbage = runInNewContext('gc');
  const passed = [];
  let kept;
  async function* files() {
    while (passed.length < 50) {
      const content = randomBytes(10_000);
      yield { name: `${passed.push(new WeakRef(content))}`, content };
    }
    await nextTurn();
    collectGarbage();
    kept = passed.filter((file) => file.deref()).length;
  }
  await buffer(zipOf(files()));
  assert.ok(kept < 5, `${kept} were kept`);
});
