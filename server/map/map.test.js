import assert from 'node:assert/strict';
import { test } from 'node:test';
import { publishForm, recordFor, seedTeam, submit } from '../../tests/support/serverSeed.js';
import { idsOf, refused, serverForFile } from '../../tests/support/serverTest.js';

const team = await seedTeam(await serverForFile());
const { officer, field, project } = team;

const at = (lat, lng) => ({ village: 'Kibera', place: { lat, lng, accuracyM: 5 } });
const mapOf = async (person, form, query = '') =>
  (await person.get(`/projects/${project.id}/map?formId=${form.id}${query}`)).features;
const idsOn = async (...view) => (await mapOf(...view)).map(({ properties }) => properties.id);
const pointsIn = (features) =>
  features.reduce((total, { properties }) => total + (properties.count ?? 1), 0);

test('the map has located records, without rejected ones unless asked', async () => {
  const form = await publishForm(team);
  const kept = await submit(field, form, at(-1.3, 36.8));
  const rejected = await submit(field, form, at(0, 0));
  await submit(field, form, { village: 'No point' });
  await officer.post(`/submissions/${rejected.id}/review`, {
    decision: 'reject',
    reason: 'At sea',
  });
  assert.deepEqual(await mapOf(officer, form), [
    {
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [36.8, -1.3] },
      properties: {
        id: kept.id,
        status: 'submitted',
        capturedAt: kept.capturedAt,
        accuracyM: 5,
        formName: 'Well visit',
        submittedByName: 'Test field',
      },
    },
  ]);
  assert.deepEqual(await idsOn(officer, form, '&status=rejected'), [rejected.id]);
  const { items } = await officer.get(`/submissions?formId=${form.id}&onMap=true`);
  assert.deepEqual(idsOf(items), [kept.id]);
});

test('a field user sees only their own points', async () => {
  const form = await publishForm(team);
  const own = await submit(field, form, at(1, 1));
  await submit(officer, form, at(2, 2));
  assert.deepEqual(await idsOn(field, form), [own.id]);
  assert.equal((await idsOn(officer, form)).length, 2);
});

test('a box may cross the 180th meridian, and must be four numbers', async () => {
  const form = await publishForm(team);
  const west = await submit(field, form, at(-17, 179.5));
  const east = await submit(field, form, at(-17, -179.5));
  const far = await submit(field, form, at(-17, 30));
  assert.deepEqual(await idsOn(officer, form, '&bbox=179,-18,-179,-16'), [east.id, west.id]);
  assert.deepEqual(await idsOn(officer, form, '&bbox=29,-18,31,-16'), [far.id]);
  for (const bbox of ['1,2,3', '1,,3,4', 'a,b,c,d', '0,5,1,4']) {
    await refused(
      officer.send('GET', `/projects/${project.id}/map?bbox=${bbox}`),
      400,
      'malformed',
    );
  }
});

test('past 2,000 points, clusters account for all of them and open by their box', async () => {
  const form = await publishForm(team);
  for (let row = 0; row < 21; row += 1) {
    const items = Array.from({ length: 100 }, (_, n) => recordFor(form, at(row / 97, n / 997)));
    await field.post('/submissions/batch', { items });
  }
  const outlier = await submit(field, form, at(1, 1));
  const features = await mapOf(officer, form);
  assert.ok(features.length <= 2000);
  assert.equal(pointsIn(features), 2101);
  assert.equal(features.at(-1).properties.id, outlier.id);

  const [largest] = features;
  const inside = await mapOf(officer, form, `&bbox=${largest.bbox}`);
  assert.equal(inside.length, largest.properties.count);
});
