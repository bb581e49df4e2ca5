// Other people's programs read our exports. `.ci/run` runs this, with LibreOffice and GDAL installed.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { JSDOM } from 'jsdom';
import { seedExports } from '../support/exportSeed.js';
import { seedProject } from '../support/serverSeed.js';
import { serverForFile } from '../support/serverTest.js';

const team = await seedProject(await serverForFile(), { timeZone: 'Africa/Nairobi' });
const { form, full, sparse } = await seedExports(team);
const folder = await mkdtemp(join(tmpdir(), 'fieldframe-readers-'));
after(() => rm(folder, { recursive: true }));

const run = async (program, ...args) =>
  (await promisify(execFile)(program, args, { cwd: folder })).stdout;

const save = async (format) => {
  const path = `/submissions.${format}?formId=${form.id}&labels=true&language=fr&personal=true`;
  await writeFile(join(folder, `export.${format}`), (await team.admin.send('GET', path)).bytes);
  return `export.${format}`;
};

/** The rows of each sheet of an OpenDocument file. A cell is its type there, and the text that shows. */
const readSheets = (xml) => {
  const { document } = new JSDOM(xml, { contentType: 'text/xml' }).window;
  const all = (parent, tag) => [...parent.getElementsByTagName(tag)];
  const cellsOf = (row) =>
    all(row, 'table:table-cell').flatMap((cell) => {
      const lines = all(cell, 'text:p').map(({ textContent }) => textContent);
      const times = Number(cell.getAttribute('table:number-columns-repeated') ?? 1);
      return Array(times).fill([cell.getAttribute('office:value-type'), lines.join('\n')]);
    });
  const rowsOf = (sheet) => {
    const [headings, ...rows] = all(sheet, 'table:table-row')
      .map(cellsOf)
      .filter(([[type]]) => type);
    return rows.map((row) => Object.fromEntries(row.map((cell, at) => [headings[at][1], cell])));
  };
  return Object.fromEntries(
    all(document, 'table:table').map((sheet) => [sheet.getAttribute('table:name'), rowsOf(sheet)]),
  );
};

const assertHas = (row, expected) =>
  assert.deepEqual(
    Object.fromEntries(Object.keys(expected).map((name) => [name, row[name]])),
    expected,
  );

test('LibreOffice reads the workbook, with zeros, dates, accents and repeats intact', async () => {
  const profile = `-env:UserInstallation=${pathToFileURL(join(folder, 'profile'))}`;
  await run('soffice', profile, '--headless', '--convert-to', 'fods', await save('xlsx'));
  const sheets = readSheets(await readFile(join(folder, 'export.fods')));
  assert.deepEqual(Object.keys(sheets), ['submissions', 'members', 'illnesses', 'codebook']);
  assertHas(sheets.submissions[0], {
    card: ['string', '00123'],
    head: ['string', 'Aïcha Ndèye'],
    remark: ['string', full.answers.remark],
    litres: ['float', '12.5'],
    source: ['string', 'Rivière'],
    visited: ['date', '2024-02-29'],
    fetched: ['time', '06:30'],
    capturedAt: ['date', `${team.project.startDate.slice(0, 8)}02 01:30:15`],
  });
  assert.deepEqual(
    sheets.members.map(({ submissionId, age }) => [submissionId[1], age[1]]),
    [
      [full.id, '34'],
      [full.id, '6'],
      [sparse.id, '70'],
    ],
  );
  assert.deepEqual(sheets.illnesses[1]['meta/parentId'], sheets.members[1]['meta/rowId']);
});

const assertLists = (report, lines) =>
  lines.forEach((line) => assert.ok(report.includes(line), `${line}\n${report}`));

test('GDAL reads the GeoJSON, with its types and points', async () => {
  assertLists(await run('ogrinfo', '-ro', '-al', await save('geojson')), [
    'Feature Count: 2',
    'card (String) = 00123',
    'head (String) = Aïcha Ndèye',
    'litres (Real) = 12.5',
    'visited (Date) = 2024/02/29',
    'members (Integer) = 2',
    'POINT (36.8 -1.25)',
  ]);
});

test("GDAL reads a repeat's rows inside the ZIP, and a data link over HTTP", async () => {
  assertLists(await run('ogrinfo', '-ro', '-al', `/vsizip/${await save('zip')}/members.csv`), [
    'Feature Count: 3',
    `portrait (String) = photos/${full.id}_portrait_2-1.jpg`,
  ]);
  const { url } = await team.admin.post(`/forms/${form.id}/data-links`, {
    keys: ['litres', 'place'],
  });
  assertLists(await run('ogrinfo', '-ro', '-al', url.replace('.csv', '.geojson')), [
    'litres (Real) = 12.5',
    'POINT (36.8 -1.25)',
  ]);
});
