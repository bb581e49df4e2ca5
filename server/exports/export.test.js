import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import XLSX from '@e965/xlsx';
import fc from 'fast-check';
import { NESTED_FORM } from '../../tests/support/nestedForm.js';
import { publishForm, recordFor, seedTeam, submit } from '../../tests/support/serverSeed.js';
import { idsOf, refused, serverForFile } from '../../tests/support/serverTest.js';
import { csvLine } from '../http/csv.js';

const team = await seedTeam(await serverForFile());
const { manager, officer, field } = team;

/** Reads CSV with a spreadsheet library, which shares no code with the writer. */
const sheetOf = (text, options) =>
  XLSX.read(text.replace(/^\uFEFF/, ''), { type: 'string', FS: ',', ...options }).Sheets.Sheet1;

const exportOf = async (form, query = '') => {
  const text = await officer.get(`/submissions.csv?formId=${form.id}${query}`);
  return XLSX.utils.sheet_to_json(sheetOf(text, { raw: true }), { defval: '' });
};

test('a row has the fixed columns, then the answers, then the flags', async () => {
  const form = await publishForm(team);
  const place = { lat: -1.25, lng: 36.8, accuracyM: 4, mocked: true };
  const answers = { village: 'São "Tomé",\nكيبيرا', households: 0, working: false, place };
  const sent = await submit(field, form, { ...answers, uses: ['crops', 'drinking'] });
  const reply = await officer.send('GET', `/submissions.csv?formId=${form.id}`);
  assert.deepEqual([...reply.bytes.subarray(0, 3)], [0xef, 0xbb, 0xbf]);
  assert.equal(reply.headers['content-type'], 'text/csv; charset=utf-8');

  const [row] = await exportOf(form);
  assert.deepEqual(
    Object.entries(row),
    Object.entries({
      id: sent.id,
      formVersion: '1',
      status: 'submitted',
      submittedBy: field.id,
      capturedAt: sent.capturedAt,
      syncedAt: sent.syncedAt,
      lat: '-1.25',
      lng: '36.8',
      accuracyM: '4',
      village: answers.village,
      households: '0',
      source: '',
      uses: 'crops; drinking',
      'uses/drinking': '1',
      'uses/washing': '0',
      'uses/crops': '1',
      visited: '',
      working: 'false',
      place: 'POINT (36.8 -1.25)',
      'place/lat': '-1.25',
      'place/lng': '36.8',
      'place/accuracyM': '4',
      photos: '',
      'meta/mocked': 'true',
      'meta/clockFlagged': 'false',
      'meta/formName': 'Well visit',
      'meta/submittedByName': 'Test field',
      'meta/rejectReason': '',
      'meta/startedAt': sent.capturedAt,
      'meta/openSeconds': '',
      'meta/language': '',
    }),
  );
});

test('columns cover every published version, and what was not answered or offered is blank', async () => {
  const choice = { key: 'mocked', label: 'Crops', type: 'multiselect' };
  const gone = { key: 'gone', label: 'Gone', type: 'number' };
  const first = await publishForm(team, {
    fields: [gone, { ...choice, options: ['maize', 'beans'] }],
  });
  const fields = [
    { ...choice, options: ['rice', 'beans'] },
    { key: 'tip', label: 'Tip', type: 'note' },
  ];
  await manager.put(`/forms/${first.id}/draft`, { revision: first.revision, name: 'x', fields });
  const second = await manager.post(`/forms/${first.id}/publish`);
  await submit(field, first, { gone: -3 });
  await submit(field, first, { mocked: ['beans'] });
  await submit(field, second, { mocked: ['rice'] });
  const rows = (await exportOf(first)).map((row) => Object.entries(row).slice(9, -8));
  const names = ['gone', 'mocked', 'mocked/maize', 'mocked/beans', 'mocked/rice'];
  const expected = [
    ['-3', '', '', '', ''],
    ['', 'beans', '0', '1', ''],
    ['', 'rice', '', '0', '1'],
  ];
  assert.deepEqual(
    rows,
    expected.map((cells) => cells.map((cell, index) => [names[index], cell])),
  );
});

test('calculations have columns, and each repeat has a file that joins to its records', async () => {
  const form = await publishForm(team, NESTED_FORM);
  const members = [
    { name: 'Amina', income: 40, illnesses: [{ days: 3 }, { days: 5 }] },
    { name: 'Juma', income: 2 },
  ];
  const { id } = await submit(field, form, { status: 'host', members });
  await submit(field, form, { status: 'alone' });
  const cellsOf = async (query, ...headings) =>
    (await exportOf(form, query)).map((row) => headings.map((heading) => row[heading]));

  assert.deepEqual(await cellsOf('', 'status', 'answers/status', 'members', 'total'), [
    ['submitted', 'host', '2', '42'],
    ['submitted', 'alone', '', '0'],
  ]);
  assert.deepEqual(
    await cellsOf('&repeat=members', 'submissionId', 'name', 'yearly', 'meta/rowId'),
    [
      [id, 'Amina', '480', `${id}/members/0`],
      [id, 'Juma', '24', `${id}/members/1`],
    ],
  );
  assert.deepEqual(await cellsOf('&repeat=illnesses', 'days', 'meta/rowNumber', 'meta/parentId'), [
    ['3', '1', `${id}/members/0`],
    ['5', '2', `${id}/members/0`],
  ]);
  assert.deepEqual(await exportOf(form, '&repeat=members&status=approved'), []);
  const unknown = officer.send('GET', `/submissions.csv?formId=${form.id}&repeat=name`);
  await refused(unknown, 404, 'not_found');
  const { items } = await officer.get(`/forms/${form.id}/tables`);
  assert.deepEqual(
    items.map(({ title }) => title),
    ['Household roster', 'Members', 'Illnesses'],
  );
});

test('a number has no exponent, and a plain signed one no apostrophe', () => {
  assert.equal(
    csvLine([5e-7, -1.5e21, -3, '-12.5', '+254700000000', '-1+1', '-1\n']),
    `0.0000005,-1500000000000000000000,-3,-12.5,+254700000000,"'-1+1","'-1\n"\r\n`,
  );
});

test('any text comes back whole, and never as a formula', () => {
  const unit = fc.constantFrom(...'=+-@＝,;"\' \t\naé1(');
  const property = fc.property(fc.string({ unit, minLength: 1 }), (text) => {
    const sheet = sheetOf(csvLine(['start', text, 'end']), { raw: true });
    assert.ok([text, `'${text}`].includes(sheet.B1.v));
    assert.doesNotMatch(sheet.B1.v, /^(?![+-]1+$)\s*[=+\-@＝]/);
    assert.equal(sheet.C1.v, 'end');
  });
  fc.assert(property, { seed: 7, numRuns: 500 });
});

test('an export of many chunks has each record once, oldest first, and can be compressed', async () => {
  const form = await publishForm(team);
  const capturedAt = new Date().toISOString();
  const records = Array.from({ length: 1300 }, () => recordFor(form, undefined, { capturedAt }));
  for (let start = 0; start < records.length; start += 100) {
    await field.post('/submissions/batch', { items: records.slice(start, start + 100) });
  }
  assert.deepEqual(idsOf(await exportOf(form)), idsOf(records));

  const path = `/submissions.csv?formId=${form.id}`;
  const zipped = await officer.send('GET', path, undefined, { 'accept-encoding': 'gzip' });
  assert.equal(gunzipSync(zipped.bytes).toString(), await officer.get(path));

  await officer.post(`/submissions/${records[5].id}/review`, { decision: 'approve' });
  assert.deepEqual(idsOf(await exportOf(form, '&status=approved')), [records[5].id]);
  assert.deepEqual(await exportOf(form, '&to=2001-01-01'), []);
});

test('a field user can export nothing, with a filter or without', async () => {
  const form = await publishForm(team);
  const { id } = await submit(officer, form);
  await refused(field.send('GET', `/submissions.csv?formId=${form.id}`), 403, 'forbidden');
  assert.equal((await field.get('/submissions.csv')).trim().split('\n').length, 1);
  assert.ok((await officer.get('/submissions.csv')).includes(id));
});
