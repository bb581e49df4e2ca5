import assert from 'node:assert/strict';
import { eventually, journey } from '#journey';
import { closeSettings, publish } from '../support/building.js';
import { photoFile, reviewAndSubmit } from '../support/filling.js';
import { clientFor } from '../support/serverClient.js';
import { makeJpeg, PASSWORD } from '../support/serverSeed.js';

const EMAIL = 'manager@example.org';

const question = (key, type, label, settings) => ({
  key,
  type,
  label,
  required: false,
  ...settings,
});
const REQUIRED = { required: true };

const QUESTIONS = [
  question('head_name', 'text', 'Household head', REQUIRED),
  question('village', 'text', 'Village', REQUIRED),
  question('visit_date', 'date', 'Visit date', REQUIRED),
  question('members', 'number', 'Household size', { ...REQUIRED, min: 1, max: 40 }),
  question('children', 'number', 'Young children', { min: 0, max: 20 }),
  question('income', 'number', 'Monthly income', { min: 0 }),
  question('water', 'select', 'Drinking water', {
    ...REQUIRED,
    options: ['piped', 'well', 'river', 'rain'],
  }),
  question('roof', 'select', 'Roof', { options: ['metal', 'thatch', 'tile'] }),
  question('crops', 'multiselect', 'Crops', {
    options: ['maize', 'beans', 'rice', 'cassava', 'millet'],
  }),
  question('has_latrine', 'yesno', 'Own latrine', REQUIRED),
  question('location', 'gps', 'House', REQUIRED),
  question('photos', 'photo', 'Water point', { max: 5 }),
  question('notes', 'text', 'Notes'),
];

const TYPE_NAMES = {
  text: 'Text',
  date: 'Date',
  number: 'Number',
  select: 'Select one',
  multiselect: 'Select many',
  yesno: 'Yes/No',
  gps: 'GPS point',
  photo: 'Photo',
};

const setUpProject = async (app) => {
  await app.open();
  await app.press('Create an account');
  await app.type('Your name', 'Test manager');
  await app.type('Email', EMAIL);
  await app.type('Password', PASSWORD);
  await app.press('Create account');
  await app.type('Organisation name', 'Water Access Coalition');
  await app.press('Create organisation');
  await app.press('Add portfolio');
  await app.type('Portfolio name', 'Rural water');
  await app.press('Create');
  await app.press('Rural water');
  await app.press('Add project');
  await app.type('Project name', 'Baseline study');
  await app.pickDate('Start date', '2025-01-01');
  await app.pickDate('End date', '2035-12-31');
  await app.press('Create');
  await app.press('Baseline study');
  await app.press('Forms');
};

const addQuestion = async (app, { key, type, label, required, min, max, options = [] }) => {
  await app.press('Add question');
  await app.type('Label', label);
  if (type !== 'text') await app.press(TYPE_NAMES[type], { within: 'Type' });
  if (required) await app.press('Required');
  if (min !== undefined) await app.type('Minimum', min);
  if (max !== undefined) await app.type(type === 'photo' ? 'Most photos' : 'Maximum', max);
  for (const [index, option] of options.entries()) {
    if (index > 0) await app.press('Add option');
    await app.type(`Option ${index + 1}`, option);
  }
  await app.type('Key', key);
};

const fill = async (app, server) => {
  await app.type('Household head', 'Household 17');
  await app.type('Village', 'Ségou');
  await app.pickDate('Visit date', '2025-03-01');
  await app.type('Household size', '7');
  await app.type('Young children', '0');
  await app.type('Monthly income', '1250,5');
  for (const choice of ['well', 'thatch', 'maize', 'millet', 'No']) await app.press(choice);
  await app.setLocation({ lat: 13.4317, lng: -6.2157, accuracyM: 4 });
  await app.press('Get location');
  await app.see('13.43170, -6.21570');
  await app.supplyPhotos(photoFile(server, makeJpeg(4_500_000, { width: 4000, height: 3000 })));
  await app.press('Take photo');
  await app.see('Photo 1');
  await app.type('Notes', 'The pump leaks');
  await reviewAndSubmit(app);
};

journey(
  'a new user builds a form, fills it, and reads the submission after the server restarts',
  async ({ app, server }) => {
    await setUpProject(app);
    await app.press('New form');
    await app.type('Form name', 'Household survey');
    await app.press('Create');
    for (const settings of QUESTIONS) await addQuestion(app, settings);
    await app.screenshot('builder-survey');
    await closeSettings(app);
    await publish(app, 1);
    await app.press('Fill Household survey');
    await fill(app, server);

    const { token } = await clientFor(server).post('/auth/login', {
      email: EMAIL,
      password: PASSWORD,
    });
    const manager = clientFor(server, token);
    await eventually(async () => assert.equal((await manager.get('/submissions')).items.length, 1));
    await server.restart();

    const [form] = (await manager.get('/forms')).items;
    assert.deepEqual(form.fields, QUESTIONS);
    const [{ id, answers, photoUrls }] = (await manager.get('/submissions')).items;
    assert.deepEqual(answers, {
      head_name: 'Household 17',
      village: 'Ségou',
      visit_date: '2025-03-01',
      members: 7,
      children: 0,
      income: 1250.5,
      water: 'well',
      roof: 'thatch',
      crops: ['maize', 'millet'],
      has_latrine: false,
      location: { lat: 13.4317, lng: -6.2157, accuracyM: 4 },
      photos: photoUrls,
      notes: 'The pump leaks',
    });
    const photo = await fetch(server.url + photoUrls[0], {
      headers: { authorization: `Bearer ${token}` },
    });
    assert.equal(photo.headers.get('content-type'), 'image/jpeg');
    assert.ok((await photo.arrayBuffer()).byteLength <= 1_000_000);

    await app.open(`submissions/${id}`);
    for (const text of [
      'Ségou',
      '1 Mar 2025',
      '1250.5',
      'thatch',
      'millet',
      '13.43170, -6.21570',
      'The pump leaks',
    ]) {
      await app.see(text);
    }
    await app.see('Photo 1');
    await app.notSee('Not loaded');
    await app.screenshot('main-job-submission');
  },
  { width: 'both' },
);
