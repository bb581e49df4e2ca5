import assert from 'node:assert/strict';
import { journey } from '#journey';
import { accessibilityFaults } from '../support/browser/accessibility.js';
import {
  act,
  addQuestion,
  backToQuestions,
  closeSettings,
  openBuilder,
  publish,
  textField,
} from '../support/building.js';

const FIELDS = [
  textField('Works', { type: 'yesno', section: 'pump' }),
  textField('Uses', { type: 'multiselect', options: ['wash', 'none'], section: 'pump' }),
];

journey(
  'the rarer types and settings, an inner section and a shared list are edited on screen',
  async ({ app, server }) => {
    const { stored } = await openBuilder(
      { app, server },
      { fields: FIELDS, sections: [{ key: 'pump', title: 'Pump' }] },
    );
    const inspect = async (name) => {
      await app.screenshot(`settings-${name}`);
      assert.deepEqual(await accessibilityFaults(app.page), []);
    };

    await app.press('2. Uses');
    await app.press('Use a list or rows');
    await app.press('A new list, made of these options');
    await app.press('Options that exclude the others');
    await app.press('none');
    await app.press('Done');
    await app.press('More settings');
    await app.press('Show the options in random order');
    await app.press('Required only when…');
    await app.press('Set or clear when another answer changes…');
    await app.pickFile('Add a picture', 'public/icon-192.png');
    await app.see('icon-192.png');
    await inspect('more');
    await app.press('Open the list');
    await app.press('Add row');
    await app.type('Option 3', 'Cooking food');
    await act(app, 'Cooking food', 'Move up');
    await inspect('list');
    await backToQuestions(app);

    await act(app, 'Pump', 'Add a section inside');
    await app.type('Section title', 'Visit');
    await addQuestion(app, 'Arrival', 'Date');
    await app.choose('Asks for', 'Time of day');
    await app.press('More settings');
    await app.choose('Starts with', 'A fixed answer');
    await app.type('Starting answer', '8h30');
    await addQuestion(app, 'Built', 'Date');
    await app.choose('Asks for', 'Year only');
    await addQuestion(app, 'Keeper', 'Photo');
    await app.press('A signature, drawn on the screen');
    await closeSettings(app);
    await inspect('outline');
    await publish(app, 1);

    const { fields, sections, lists, files } = await stored();
    const added = (label, settings) =>
      textField(label, { required: false, section: 'visit', ...settings });
    const { options, ...uses } = FIELDS[1];
    assert.deepEqual(fields, [
      FIELDS[0],
      {
        ...uses,
        ...{ list: 'uses', exclusiveOptions: ['none'], shuffle: true, picture: files[0].name },
        requiredIf: { field: 'works', op: 'eq', value: true },
        trigger: { on: ['works'], formula: '' },
      },
      added('Arrival', { type: 'time', default: '08:30' }),
      added('Built', { type: 'date', precision: 'year' }),
      added('Keeper', { type: 'photo', drawn: true }),
    ]);
    assert.deepEqual(
      [sections[1].parent, lists[0].rows[1]],
      ['pump', ['cooking_food', 'Cooking food']],
    );
  },
  { width: 'both' },
);
