import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { journey } from '#journey';
import { seedServer } from '../fixtures/device-0.1.0/seed.js';
import { reviewAndSubmit } from '../support/filling.js';
import { submitVillages } from '../support/offline.js';
import { valuesOf } from '../support/planSeed.js';

/** A frozen device, as if it had signed in to the server with these `ids`. */
const readFixture = (platform, ids) => {
  const text = readFileSync(`tests/fixtures/device-0.1.0/${platform}.json`, 'utf8');
  const swap = (swapped, [name, old]) => swapped.replaceAll(old, ids[name]);
  return JSON.parse(Object.entries(JSON.parse(text).ids).reduce(swap, text));
};

journey('what 0.1.0 left on a device opens offline, and is sent once', async ({ app, server }) => {
  const { admin, manager, project, form, formDraft, ids } = await seedServer(server);
  const fixture = readFixture(app.platform, ids);
  const path = `projects/${project.id}`;
  await app.open();
  await app.see('Password');
  await app.goOffline();
  await app.putInStorage(fixture);
  await app.restart();

  await app.see('Offline – 9 items queued');
  await app.open(`${path}/forms/${formDraft.id}/edit`);
  await app.see(/Treated/);
  await app.open(`${path}/logframe`);
  await app.see('Schools have latrines');
  await app.open(`${path}/forms/${form.id}/fill`);
  await submitVillages(app, 'Huruma');
  await app.open(`${path}/mine`);
  for (const village of ['Dandora', 'Kibera', 'Mathare', /São Tomé/]) await app.see(village);
  await app.press(/^Korogocho/);
  await app.see('Photo 1');
  await reviewAndSubmit(app);
  await app.see('Offline – 11 items queued');
  await app.restart();
  await app.goOnline();

  const checkServer = async () => {
    await app.see('Sync: Everything is sent');
    const { items: rows } = await admin.get(`/submissions?formId=${form.id}`);
    const summaryOf = ({ answers, photoUrls, revision }) => [
      answers.village,
      answers.households,
      photoUrls.length,
      revision,
    ];
    // Dandora went to the server of its day, and must not be sent again.
    assert.deepEqual(rows.map(summaryOf).sort(), [
      ['Huruma', undefined, 0, 0],
      ['Kibera', undefined, 0, 0],
      ['Korogocho', 7.5, 1, 0],
      ['Mathare', undefined, 0, 1],
      ['São Tomé 💧', 12, 2, 0],
    ]);
    assert.ok(rows.every(({ submittedBy }) => submittedBy === manager.id));
    const download = async (url) => (await admin.send('GET', url)).bytes.toString('base64');
    const photos = await Promise.all(rows.flatMap(({ photoUrls }) => photoUrls).map(download));
    assert.deepEqual(photos.sort(), Object.values(fixture.photos).sort());

    const { fields } = await admin.get(`/forms/${formDraft.id}`);
    assert.deepEqual(
      fields.map(({ key }) => key),
      ['source', 'source_other', 'treated'],
    );
    const { nodes } = await admin.get(`/${path}/logframe`);
    const { indicators } = await admin.get(`/${path}/indicators`);
    const { narrative } = nodes.find(({ id }) => id === indicators[0].nodeId);
    assert.deepEqual([nodes.length, indicators.length, narrative], [5, 1, 'Schools have latrines']);
    assert.deepEqual(Object.values(await valuesOf(admin, indicators[0])), [12.5]);
    assert.equal((await admin.get(`/${path}/tasks`)).items[0].status, 'in_progress');
    assert.equal((await admin.get(`/rules?projectId=${project.id}`)).rules.length, 1);
  };
  await checkServer();

  // As if 0.1.0 had sent it all, and heard none of the replies.
  await app.goOffline();
  await app.putInStorage(fixture);
  await app.restart();
  await app.see('Offline – 9 items queued');
  await app.goOnline();
  await checkServer();
});
