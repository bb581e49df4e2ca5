import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addPerson, publishForm, seedTeam, submit } from '../../tests/support/serverSeed.js';
import { idsOf, readAll, refused, serverForFile } from '../../tests/support/serverTest.js';
import {
  sendInterviews,
  SIMULATED_FORM,
  simulateInterviews,
} from '../../tests/support/simulatedSurvey.js';

const server = await serverForFile();
const team = await seedTeam(server);
const { admin, manager, officer, field, project } = team;
const firstDay = project.startDate;

const codesIn = ({ flags }) => flags.map(({ code, path }) => (path ? `${code} ${path}` : code));
const codesOf = async ({ id }) => codesIn(await officer.get(`/submissions/${id}`));
const flagged = async (form, flag = 'any') =>
  idsOf(await readAll(officer, `/submissions?formId=${form.id}&flag=${flag}`)).sort();

/** Checks a record's flags after `change()` to others, and that devices are told to fetch it. */
const assertFlagsAfter = async (record, expected, change) => {
  const { cursor } = await officer.get('/changes');
  await change();
  assert.deepEqual(await codesOf(record), expected);
  const { changes } = await officer.get(`/changes?cursor=${cursor}`);
  assert.ok(changes.some(({ ids }) => ids?.includes(record.id)));
};

test('a third interview at one spot flags the first', async () => {
  const form = await publishForm(team);
  const sendAs = (person) =>
    submit(person, form, { village: 'Dunga', place: { lat: 1, lng: 2, accuracyM: 5 } });
  const [first] = await Promise.all([field, field, officer].map(sendAs));
  assert.deepEqual(await codesOf(first), []);
  await assertFlagsAfter(first, ['sameSpot'], () => sendAs(field));
});

test('under 2% of a simulated honest survey is flagged, and every planted fault is', async (t) => {
  const people = [field, manager, officer, admin];
  const form = await publishForm(team, SIMULATED_FORM);
  const interviews = simulateInterviews(2100, { collectors: people.length, firstDay });
  const spare = interviews.splice(2000).filter(({ answers }) => answers.consent);
  const planted = [];
  const plant = (expected, answers, details) => {
    const base = spare.pop();
    interviews.push({ ...base, answers: { ...base.answers, ...answers }, ...details });
    planted.push(expected);
  };
  plant(['duplicate household'], { household: 'X-1' });
  plant(['duplicate household'], { household: 'x 1' });
  plant(['outlier litres'], { litres: 8000 });
  plant(['outlier income'], { income: 4_000_000 });
  plant(['outlier members/0/height'], { members: [{ age: 3, height: 9.1 }] });
  plant(['tooFast'], {}, { openSeconds: 70 });
  // Five minutes would do for a small household.
  plant(['tooFast'], { members: Array(20).fill({ sex: 'male', age: 30 }) }, { openSeconds: 300 });
  for (let minute = 10; minute < 30; minute += 1) {
    const place = { lat: 1 + (minute % 5) * 2e-5, lng: 35, accuracyM: 9 };
    const [startedAt, capturedAt] = ['00', '55'].map(
      (second) => `${firstDay}T22:${minute}:${second}Z`,
    );
    plant(
      ['tooFast', 'sameSpot'],
      { place },
      { collector: 0, startedAt, capturedAt, openSeconds: null },
    );
  }
  const sent = await sendInterviews(form, people, interviews);

  const listed = await readAll(officer, `/submissions?formId=${form.id}&limit=1000`);
  const found = new Map(listed.map((record) => [record.id, codesIn(record)]));
  const codes = sent.map(({ id }) => found.get(id));
  assert.deepEqual(codes.slice(2000), planted);
  const doubted = codes.slice(0, 2000).filter((own) => own.length > 0);
  t.diagnostic(`${doubted.length} of 2,000 simulated honest interviews are flagged: ${doubted}`);
  assert.ok(doubted.length < 40);

  assert.deepEqual(await flagged(form), idsOf(listed.filter(({ flags }) => flags.length)).sort());
  assert.deepEqual(await flagged(form, 'duplicate'), idsOf(sent.slice(2000, 2002)).sort());
  const { flags } = await officer.get(`/submissions/${sent[2002].id}`);
  assert.match(
    flags[0].message,
    /^“Litres fetched yesterday” is 8000\. Most answers lie between \d+ and \d+\.$/,
  );
});

test('flags follow arrivals, edits, rejections, deletions and a new mark at once', async () => {
  const fields = [
    {
      key: 'card',
      label: 'Card',
      type: 'number',
      specialValues: [{ value: 0, label: 'Lost' }],
      min: 1,
    },
    { key: 'litres', label: 'Litres', type: 'number' },
  ];
  const first = await publishForm(team, { fields });
  const wild = await submit(field, first, { card: 1, litres: 8000 });
  const twin = await submit(field, first, { card: 1, litres: 0 });
  assert.deepEqual(await codesOf(wild), []);
  await assertFlagsAfter(wild, ['outlier litres'], async () => {
    for (let n = 0; n < 12; n += 1) await submit(field, first, { card: 0, litres: 40 + 5 * n });
  });

  const marked = [{ ...fields[0], unique: true }, fields[1]];
  await admin.put(`/forms/${first.id}/draft`, {
    revision: first.revision,
    name: first.name,
    fields: marked,
  });
  const form = await admin.post(`/forms/${first.id}/publish`);
  assert.deepEqual(await codesOf(wild), ['duplicate card', 'outlier litres']);
  assert.deepEqual(await flagged(form), idsOf([wild, twin]).sort());
  assert.equal((await officer.get(`/submissions/${twin.id}`)).flags[0].otherId, wild.id);

  const edit = { revision: 0, answers: { litres: 80 }, reason: 'Two zeros too many' };
  assert.deepEqual(codesIn(await officer.patch(`/submissions/${wild.id}`, edit)), [
    'duplicate card',
  ]);
  await assertFlagsAfter(wild, [], () => manager.delete(`/submissions/${twin.id}`));
  await manager.post(`/submissions/${twin.id}/restore`);
  assert.deepEqual(await codesOf(wild), ['duplicate card']);
  await officer.post(`/submissions/${twin.id}/review`, { decision: 'reject', reason: 'Twice' });
  assert.deepEqual([await codesOf(wild), await codesOf(twin)], [[], ['duplicate card']]);

  assert.equal((await field.get(`/submissions/${twin.id}`)).flags, undefined);
  assert.deepEqual((await field.get(`/submissions?formId=${form.id}&flag=any`)).items, []);
  await refused(officer.send('GET', '/submissions?flag=any'), 400, 'malformed');
});

test('a dismissal keeps its note, and holds only for that answer', async () => {
  const form = await publishForm(team, {
    fields: [{ key: 'card', label: 'Card', type: 'text', unique: true }],
  });
  const [one, ...others] = await Promise.all(
    ['A', 'a', 'B'].map((card) => submit(field, form, { card })),
  );
  const path = `/submissions/${one.id}/flags`;
  await refused(
    officer.send('POST', `${path}/dismiss`, { code: 'duplicate', note: ' ' }),
    422,
    'invalid',
  );
  const dismiss = () => officer.post(`${path}/dismiss`, { code: 'duplicate', note: 'A revisit' });
  await dismiss();
  const { flags, dismissedFlags } = await officer.get(`/submissions/${one.id}`);
  assert.deepEqual(
    [flags, dismissedFlags[0].note, dismissedFlags[0].dismissedByName],
    [[], 'A revisit', officer.name],
  );
  assert.deepEqual(await flagged(form), [others[0].id]);

  await officer.post(`${path}/raise`, { code: 'duplicate' });
  assert.deepEqual(await codesOf(one), ['duplicate card']);
  await dismiss();
  await officer.patch(`/submissions/${one.id}`, {
    revision: 0,
    answers: { card: 'B' },
    reason: 'Misread',
  });
  assert.deepEqual(await codesOf(one), ['duplicate card']);
});

test('field progress names who sent nothing, and counts towards the target', async () => {
  const own = await seedTeam(server, { timeZone: 'Africa/Nairobi' });
  await addPerson(own, 'field', 'Absent');
  const form = await publishForm(own, SIMULATED_FORM);
  const month = firstDay.slice(0, 7);
  const send = (household, district, time, openSeconds, more) =>
    submit(
      own.field,
      form,
      { household, district, consent: true, ...more },
      { capturedAt: `${month}-${time}:00Z`, openSeconds },
    );
  await send('1', 'north', '10T10:00', 600, { source: 'dk', income: -99 });
  await send('1', 'north', '10T22:00', 1200, { source: 'well' });
  await send('2', 'lake', '11T10:00');
  const bad = await send('3', 'lake', '11T11:00', 700);
  await own.officer.post(`/submissions/${bad.id}/review`, { decision: 'reject', reason: 'No' });

  const setTarget = (body) => own.manager.send('PUT', `/forms/${form.id}/target`, body);
  const parts = ['hills', 'lake'].map((value) => ({ value, target: 5 }));
  await refused(setTarget({ key: 'sex', parts }), 422, 'cannot_split');
  await setTarget({ key: 'district', parts });
  const { people, target } = await own.officer.get(`/forms/${form.id}/progress`);
  const [absent, { id, lastSyncedAt, ...worker }] = people;
  assert.deepEqual([absent.name, absent.total, absent.lastSyncedAt], ['Absent', 0, null]);
  assert.equal(lastSyncedAt, bad.syncedAt);
  assert.deepEqual(worker, {
    ...{ name: own.field.name, total: 4, rejected: 1, flagged: 2, answered: 15, dontKnow: 2 },
    medianSeconds: 700,
    days: { [`${month}-10`]: 1, [`${month}-11`]: 3 },
  });
  assert.deepEqual([target.count, target.target], [1, 10]);
  assert.deepEqual(
    target.parts.map(({ label, count }) => `${label} ${count}`),
    ['Lake 1', 'Hills 0'],
  );

  await setTarget({ total: 50 });
  assert.equal((await own.officer.get(`/forms/${form.id}/progress`)).target.count, 3);
  await setTarget({});
  const later = await own.officer.get(`/forms/${form.id}/progress?from=${month}-11`);
  assert.deepEqual([later.total, later.target], [3, null]);
});

test('the map groups its points by status, collector or answer, in clusters too', async () => {
  const own = await seedTeam(server);
  const form = await publishForm(own, SIMULATED_FORM);
  const interviews = simulateInterviews(2004, { collectors: 2, firstDay }).map(
    ({ answers, ...rest }) => ({ ...rest, answers: { ...answers, consent: false } }),
  );
  await sendInterviews(form, [own.field, own.officer], interviews);
  const path = `/projects/${own.project.id}/map?formId=${form.id}&colorBy=`;
  const countIn = ({ features }, value) =>
    features.reduce(
      (sum, { properties: { group, groups } }) =>
        sum + (groups?.[value] ?? Number(group === value)),
      0,
    );

  for (const [colorBy, expected] of [
    ['meta/status', ['submitted 2004']],
    ['meta/submittedBy', ['Test field 1002', 'Test officer 1002']],
    ['district', ['North 1002', 'Lake 1002']],
    ['district&q=lake', ['Lake 1002']],
  ]) {
    const map = await own.officer.get(path + colorBy);
    assert.deepEqual(
      map.legend.map(({ label, count }) => `${label} ${count}`),
      expected,
    );
    for (const { value, count } of map.legend) assert.equal(countIn(map, value), count);
  }
  await refused(own.officer.send('GET', `${path}head`), 422, 'cannot_split');
});
