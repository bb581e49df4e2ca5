import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertRecounted, MEASURES, seedSurvey } from '../../tests/support/countedSurvey.js';
import { WATER_FORM, withFilters } from '../../tests/support/dataSeed.js';
import { review } from '../../tests/support/planSeed.js';
import {
  publishForm,
  recordFor,
  seedTeam,
  submit,
  uploadPhoto,
} from '../../tests/support/serverSeed.js';
import { idsOf, refused, serverForFile } from '../../tests/support/serverTest.js';

const server = await serverForFile();
const team = await seedTeam(server);
const { admin, manager, officer, field, org, project } = team;
const form = await publishForm(team, WATER_FORM);

const urlOf = ({ id }, action = '') => `/submissions/${id}${action}`;
const editOf = ({ revision }, answers) => ({ revision, answers, reason: 'Checked by phone' });
const edit = (record, answers, person = officer) =>
  person.patch(urlOf(record), editOf(record, answers));
const undo = (record, { id: eventId }, person = officer) =>
  person.send('POST', urlOf(record, '/undo'), { eventId, revision: record.revision });

test("an edit follows the form's rules, keeps the status, and joins the history", async () => {
  const sent = recordFor(form, { head: 'Awa', litres: 8000, members: [{ name: 'Ali', age: 4 }] });
  await field.post('/submissions', sent);
  await review(manager, sent, 'reject');
  const approved = await review(officer, sent, 'approve');
  const refusalOf = (body, ...expected) =>
    refused(officer.send('PATCH', urlOf(sent), body), ...expected);
  await refusalOf(editOf(approved, { litres: 80_000 }), 422, 'invalid_answers');
  await refusalOf(editOf(approved, { head: null }), 422, 'invalid_answers');
  await refusalOf({ ...editOf(approved, { litres: 80 }), reason: ' ' }, 422, 'reason_needed');

  const edited = await edit(approved, { litres: 80, 'members/0/age': 14 });
  assert.deepEqual(edited.answers, {
    head: 'Awa',
    litres: 80,
    weekly: 560,
    members: [{ name: 'Ali', age: 14 }],
  });
  assert.deepEqual([edited.status, edited.revision], ['approved', 1]);
  assert.deepEqual(
    edited.events.map((event) => [event.action, event.userName, event.reason ?? null]),
    [
      ['submitted', 'Test field', null],
      ['rejected', 'Test manager', 'Counted twice'],
      ['approved', 'Test officer', null],
      ['edited', 'Test officer', 'Checked by phone'],
    ],
  );
  assert.deepEqual(edited.events.at(-1).answersBefore, approved.answers);

  await refusalOf(editOf(approved, { litres: 800 }), 409, 'stale_revision');
  assert.deepEqual(await edit(approved, { litres: 80 }), edited);
  const decision = { decision: 'reject', reason: 'Too much', seen: [approved] };
  await refused(manager.send('POST', urlOf(sent, '/review'), decision), 409, 'corrected_since');
  const lateCopy = await field.send('POST', '/submissions', sent);
  assert.deepEqual([lateCopy.status, lateCopy.body.answers.litres], [200, 80]);
});

test('an undo takes back its own edit only, and not one that was changed again', async () => {
  const record = await submit(field, form, { head: 'Awa', litres: 8000 });
  const twice = await edit(await edit(record, { litres: 80 }), { source: 's1' });
  const thrice = await edit(twice, { source: 's2' });
  const [, ofLitres, ofSource] = thrice.events;
  await refused(undo(thrice, ofSource), 409, 'edited_since');
  const { body: undone } = await undo(thrice, ofLitres);
  assert.deepEqual(undone.answers, { ...record.answers, source: 's2' });
  assert.deepEqual(undone.events.slice(0, -1), thrice.events);
  assert.equal(undone.events.at(-1).undoes, ofLitres.id);
});

test("an editor may keep a record's photos and add their own, and its author may then correct it", async () => {
  const [own, added, strange] = await Promise.all(
    [field, officer, manager].map((one) => uploadPhoto(one)),
  );
  const record = await submit(field, form, { head: 'Awa', photos: [own] });
  await refused(
    officer.send('PATCH', urlOf(record), editOf(record, { photos: [strange] })),
    422,
    'unknown_upload',
  );
  const { answers } = await edit(record, { photos: [own, added] });
  await review(officer, record, 'reject');
  const corrected = await field.put(urlOf(record), { answers: { ...answers, litres: 5 } });
  assert.deepEqual(corrected.photoUrls, [own, added]);
  assert.equal((await field.send('GET', added)).status, 200);
});

test('a deleted record is nowhere, stays so when sent again, and comes back whole', async () => {
  const own = await publishForm(team, WATER_FORM);
  const photo = await uploadPhoto(field);
  const sent = recordFor(own, {
    head: 'Awa',
    place: { lat: 1, lng: 2, accuracyM: 5 },
    photos: [photo],
  });
  await field.post('/submissions', sent);
  const { events, ...approved } = await review(officer, sent, 'approve');
  await manager.delete(urlOf(sent), { reason: 'A training record' });
  await manager.delete(urlOf(sent));

  assert.equal((await field.send('POST', '/submissions', sent)).status, 200);
  await refused(officer.send('POST', '/submissions', sent), 409, 'id_taken');
  await refused(officer.send('GET', urlOf(sent)), 404, 'not_found');
  for (const path of ['/submissions', '/submissions.csv', `/projects/${project.id}/map`]) {
    const { bytes } = await admin.send('GET', `${path}?formId=${own.id}`);
    assert.ok(!bytes.includes(sent.id), path);
  }
  const { items: counts } = await officer.get(`/projects/${project.id}/submission-counts`);
  assert.ok(counts.every(({ formId }) => formId !== own.id));
  const { items: deleted } = await manager.get(`/forms/${own.id}/deleted-submissions`);
  assert.deepEqual(idsOf(deleted), [sent.id]);

  const { events: later, ...restored } = await manager.post(urlOf(sent, '/restore'));
  assert.deepEqual(restored, approved);
  assert.deepEqual(later.slice(0, -2), events);
  assert.equal((await officer.send('GET', photo)).status, 200);
  const { items } = await admin.get(`/orgs/${org.id}/activity?submissionId=${sent.id}`);
  assert.deepEqual(
    items.map(({ action, userName, formName, reason }) => [action, userName, formName, reason]),
    [
      ['restored', 'Test manager', 'Water use', null],
      ['deleted', 'Test manager', 'Water use', 'A training record'],
    ],
  );
});

test('a restored record keeps its place among those of the same moment', async () => {
  const own = await publishForm(team, WATER_FORM);
  const atOnce = { capturedAt: project.createdAt };
  const first = await submit(field, own, { head: 'Awa' }, atOnce);
  const second = await submit(field, own, { head: 'Awa' }, atOnce);
  await manager.delete(urlOf(first));
  await manager.post(urlOf(first, '/restore'));
  const { items } = await officer.get(`/submissions?formId=${own.id}`);
  assert.deepEqual(idsOf(items), [second.id, first.id]);
});

const anyAnswers = fc.record(
  {
    litres: fc.constantFrom(0, 0.1, 12.5, 99, null),
    working: fc.boolean(),
    pump: fc.constantFrom('P1', 'p1', 'P2'),
    visited: fc.constantFrom('2025-01-02', '2025-04-02'),
    district: fc.constantFrom('north', 'south'),
    members: fc.array(
      fc.record({ name: fc.constantFrom('Ama', 'Esi'), age: fc.constantFrom(3, 40) }),
      { maxLength: 2 },
    ),
  },
  { requiredKeys: [] },
);
const STEPS = {
  edit: (person, record, answers) => edit(record, answers, person),
  undo: (person, record) => undo(record, record.events.at(-1), person),
  delete: (person, record) => person.delete(urlOf(record)),
  erase: (person, record) => person.post(urlOf(record, '/erase'), { reason: 'Asked for' }),
};

test('indicators equal a recount after any run of edits, deletions and restores', () => {
  const anyRecord = fc.tuple(
    anyAnswers,
    fc.constantFrom('2025-01-15T12:00:00Z', '2025-04-01T12:00:00Z'),
  );
  const kind = fc.constantFrom('edit', 'edit', 'delete', 'undo', ...Object.keys(STEPS));
  const property = fc.asyncProperty(
    fc.array(anyRecord, { minLength: 6, maxLength: 6 }),
    fc.array(fc.tuple(kind, fc.nat(5), anyAnswers), { minLength: 20, maxLength: 20 }),
    async (given, steps) => {
      const survey = await seedSurvey(server);
      const { admin: person, versions } = survey;
      const indicators = await survey.add(...Object.keys(MEASURES));
      const records = given.map(([answers, capturedAt], at) =>
        recordFor(versions[at % 2], answers, { capturedAt }),
      );
      await person.post('/submissions/batch', { items: records });
      await person.post('/submissions/review', { ids: idsOf(records), decision: 'approve' });
      for (const [step, pick, answers] of steps) {
        const { status, body } = await person.send('GET', urlOf(records[pick]));
        if (status === 200) await STEPS[step](person, body, answers);
        else await person.send('POST', urlOf(records[pick], '/restore'));
        await assertRecounted(survey);
      }

      const figure = JSON.stringify({
        indicatorId: indicators.find(({ name }) => name === 'visits').id,
      });
      const listed = (filters) =>
        person.get(withFilters('/submissions', { formId: versions[0].id, ...filters }));
      assert.deepEqual(await listed({ figure }), await listed({}));
    },
  );
  return fc.assert(property, {
    seed: 22,
    numRuns: 4,
    endOnFailure: true,
    includeErrorInReport: true,
  });
});
