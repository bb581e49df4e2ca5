import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as XLSX from '@e965/xlsx';
import { indicatorOn } from '../../tests/support/planSeed.js';
import { addPerson, seedProject } from '../../tests/support/serverSeed.js';
import { refused, serverForFile } from '../../tests/support/serverTest.js';
import { seedProgramme, seedResults } from '../../tests/support/waterProgramme.js';

const server = await serverForFile();
const programme = await seedProgramme(server);
const indicators = await seedResults(programme);
const { admin, manager, project, nodes } = programme;
const viewer = await addPerson(programme, 'viewer');
const url = `/projects/${project.id}`;
const FIRST_QUARTER = 'from=2025-01-01&to=2025-03-31';
const ODD_NAME = '=1+1 <b>& \u0007';

await manager.post(`${url}/indicators`, indicatorOn(nodes.goal, { name: ODD_NAME, code: '007' }));
await manager.post(`${url}/closings`, { through: '2025-02-28' });
await programme.approve('trainings', [
  ['2025-03-30', { held: '2025-02-20', members: [{ card: 'KE-99' }] }],
]);

const download = async (person, path) => {
  const { status, bytes } = await person.send('GET', path);
  assert.equal(status, 200);
  return bytes;
};

const wordText = async (person, path) => {
  const { content } = XLSX.CFB.find(
    XLSX.CFB.read(await download(person, path), { type: 'buffer' }),
    '/word/document.xml',
  );
  return String(Buffer.from(content))
    .replaceAll('</w:p>', '|')
    .replace(/<[^>]+>/g, '');
};

test('the workbook holds the tracking table in log frame order, with numbers as numbers', async () => {
  const { Sheets } = XLSX.read(await download(viewer, `${url}/tracking.xlsx?${FIRST_QUARTER}`));
  const rowsOf = (name) => XLSX.utils.sheet_to_json(Sheets[name], { header: 1, defval: null });
  const rows = rowsOf('Indicator tracking table');
  assert.deepEqual(
    rows
      .slice(5)
      .filter(([code, name]) => code && name)
      .map(([code]) => code),
    ['G1', '007', '1a', '1.1a', '1.1b', '2a', '2.1a'],
  );
  assert.match(rows.find(([code]) => code === '007')[1], /^=1\+1 <b>&/);
  const at = rows.findIndex(([code]) => code === '2.1a');
  assert.deepEqual(rows[at].slice(1, 18), [
    ...['People trained', 'people', 'Monthly', 0],
    ...[20, 40, 1.5, 20, 10, 0.5, 20, 10, 0.5],
    ...[200, 61, 0.31, 'On track'],
  ]);
  assert.deepEqual(
    rows[at + 1].filter((cell) => cell !== null),
    ['Sex: Female', 24, 6, 6, 36],
  );
  assert.deepEqual(rowsOf('Late adjustments').at(-1), ['2.1a People trained', 'Feb 2025', 10, 11]);
});

test('the Word report has the matrix, results, comments and, for staff only, tasks', async () => {
  const path = `${url}/report.docx?${FIRST_QUARTER}`;
  const text = await wordText(manager, path);
  for (const part of [
    'Progress report · Q1 2025',
    'Narrative|Indicators|Means of verification|Assumptions|',
    'Quarterly household survey|No severe drought in 2025|',
    '1.1b Pumps repaired (pumps)|0|12|6|6|60|10%|Off track|Entered by hand|',
    'Q1 2025|Cylinders were held at customs',
    'Repair the Mutomo pumps|Activity 1.1.1|Test field|25 Mar 2025|To do, overdue|',
    '=1+1 &lt;b&gt;&amp;  ',
  ]) {
    assert.ok(text.includes(part), `${part} is not in ${text}`);
  }
  const forViewer = await wordText(viewer, `${path}&language=fr`);
  assert.match(forViewer, /Rapport d’avancement · T1 2025/);
  assert.doesNotMatch(forViewer, /Test field|Mutomo pumps/);
});

test('a project with nothing in it still has both files, for any range', async () => {
  const empty = await seedProject(server);
  for (const name of ['report.docx', 'tracking.xlsx']) {
    await download(empty.admin, `/projects/${empty.project.id}/${name}`);
    for (const query of ['to=2020-01-01', 'from=2025-02-10', 'from=0001-01-01&to=9999-12-31']) {
      await download(admin, `${url}/${name}?${query}`);
    }
    await refused(
      admin.send('GET', `${url}/${name}?from=2025-02-01&to=2025-01-01`),
      400,
      'malformed',
    );
  }
});

test('a portfolio’s results cover the projects whose reports the reader may see', async () => {
  const { portfolioId, startDate, endDate } = project;
  await admin.post('/projects', { portfolioId, startDate, endDate, name: 'Another' });
  const resultsOf = async (person) =>
    (await person.get(`/portfolios/${portfolioId}/results`)).items;
  assert.equal((await resultsOf(admin)).length, 2);
  const [only, ...others] = await resultsOf(viewer);
  assert.deepEqual([others, only.indicators.at(-1).progress.actual], [[], 61]);
});

test('a preview gives what saving would, and stores nothing', async () => {
  const before = await manager.get(`${url}/indicators`);
  const { indicator, form, read } = await manager.post(
    `${url}/indicators/preview`,
    indicators.malnutrition,
  );
  const [saved] = (await manager.get(`/indicators/${indicators.malnutrition.id}/values`)).items;
  assert.deepEqual([indicator.values[0].value, read], [saved.value, 40]);
  assert.equal(form.fields.find(({ key }) => key === 'sex').optionLabels.f, 'Female');
  assert.deepEqual(await manager.get(`${url}/indicators`), before);
});
