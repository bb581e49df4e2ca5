import assert from 'node:assert/strict';
import { journey } from '#journey';
import { photoFile, reviewAndSubmit } from '../support/filling.js';
import { submitVillages } from '../support/offline.js';
import {
  addCollectors,
  addPerson,
  publishForm,
  seedProject,
  VISIT_FIELDS,
} from '../support/serverSeed.js';

journey('two people share a phone through a day offline', async ({ app, server }) => {
  const team = await seedProject(server);
  const form = await publishForm(team, { fields: [VISIT_FIELDS[0], VISIT_FIELDS.at(-1)] });
  const amina = { ...(await addPerson(team, 'field', 'Amina Yusuf')), pin: '2580' };
  const baraka = { ...(await addPerson(team, 'field', 'Baraka Otieno')), pin: '7391' };
  const projectPath = `projects/${team.project.id}`;
  const fillPath = `${projectPath}/forms/${form.id}/fill`;
  const stored = async () => (await team.admin.get(`/submissions?formId=${form.id}`)).items;

  const choosePin = async ({ pin }, again = pin) => {
    await app.type('New PIN', pin);
    await app.type('New PIN again', again);
  };
  const putDown = async () => {
    await app.press('Menu');
    await app.press('Switch person');
  };
  const pickUp = async ({ name, pin }) => {
    await app.press(new RegExp(name));
    await app.type('PIN', pin);
    await app.notSee('Enter your PIN');
  };

  // In the morning, with a signal.
  await app.signIn(amina);
  await app.see('Sync: Everything is sent');
  await putDown();
  await choosePin(amina, '0000');
  await app.see(/The two were not the same/);
  await app.screenshot('people-choose-pin');
  await choosePin(amina);
  await app.press('Add a person');
  await app.signIn(baraka);
  await choosePin(baraka);
  await app.see('Sync: Everything is sent');
  await app.goOffline();

  await app.open(fillPath);
  await app.supplyPhotos(photoFile(server));
  await app.press('Take photo');
  await app.see('Photo 1');
  await submitVillages(app, 'Kibera', 'Mathare');
  await app.type('Village', 'Korogocho');
  await app.see('Draft saved');
  await app.open(`${projectPath}/mine`);
  await putDown();
  await app.restart();
  await app.see('2 items queued', { near: baraka.name });
  await app.screenshot('people-list');

  await app.press(/Amina Yusuf/);
  for (const [guess, answer] of [
    [baraka.pin, /not the right PIN \(1 wrong try\)/],
    ['1234', /not the right PIN \(2 wrong tries\)/],
    ['0000', /Too many wrong tries/],
  ]) {
    await app.type('PIN', guess);
    await app.see(answer);
  }
  await app.screenshot('people-wait');
  await app.type('PIN', '٢٥٨٠');
  await app.notSee('Enter your PIN');
  await app.open(fillPath);
  await submitVillages(app, 'Dandora');
  await app.open(`${projectPath}/mine`);
  await app.see('Dandora');
  await app.see('Offline – 1 item queued');
  await app.notSee(/Kibera|Korogocho/);

  await putDown();
  await pickUp(baraka);
  await app.open(`${projectPath}/mine`);
  await app.see('Kibera');
  await app.notSee('Dandora');
  await app.press(/^Korogocho/);
  await reviewAndSubmit(app);
  await app.press('Done');
  await putDown();
  await pickUp(amina);

  // In the evening, Amina has the phone when the signal returns.
  assert.deepEqual(await stored(), []);
  await app.goOnline();
  await app.see('Sync: Everything is sent');
  const arrived = (await stored()).map((row) => [
    row.answers.village,
    row.submittedBy,
    row.photoUrls.length,
  ]);
  assert.deepEqual(arrived.sort(), [
    ['Dandora', amina.id, 0],
    ['Kibera', baraka.id, 1],
    ['Korogocho', baraka.id, 0],
    ['Mathare', baraka.id, 0],
  ]);
});

journey(
  'a second card joins the phone, and a new code gets past a forgotten PIN',
  async ({ app, server }) => {
    const team = await seedProject(server);
    const form = await publishForm(team, { fields: [VISIT_FIELDS[0]] });
    const [amina, baraka] = await addCollectors(team, 'Amina Yusuf', 'Baraka Otieno');
    const choosePin = async (pin) => {
      await app.type('New PIN', pin);
      await app.type('New PIN again', pin);
    };

    await app.open(`code/${amina.code}`);
    await app.press('Sign in as Amina Yusuf');
    await app.press(`Fill ${form.name}`);
    await app.type('Village', 'Kibera');
    await app.see('Draft saved');

    await app.open(`code/${baraka.code}`);
    await app.see(/Amina Yusuf is signed in on this phone/);
    await app.screenshot('people-second-card');
    await choosePin('2580');
    await app.press('Sign in as Baraka Otieno');
    await choosePin('7391');
    await app.see(`Fill ${form.name}`);
    await app.notSee('Kibera');
    await app.screenshot('people-home');

    await app.press('Switch person');
    await app.press(/Amina Yusuf/);
    await app.press('Forgot your PIN?');
    await app.press('Sign in again');
    const path = `/projects/${team.project.id}/collectors/codes`;
    const [{ code }] = (await team.admin.post(path, { userIds: [amina.userId] })).items;
    await app.type('Sign-in code', code);
    await app.press('Sign in');
    await choosePin('1470');
    await app.see('Kibera');
  },
);
