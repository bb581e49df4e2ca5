import assert from 'node:assert/strict';
import { journey } from '#journey';
import { act, closeSettings, openBuilder, publish, textField } from '../support/building.js';

const layoutOf = ({ fields }) =>
  fields.map(({ key, section }) => (section ? `${section}:${key}` : key)).join(' ');

journey(
  'questions are rearranged from menus, undone, and kept over a restart',
  async ({ app, server }) => {
    const { form, formsPath, saved } = await openBuilder(
      { app, server },
      {
        fields: [
          textField('Name'),
          ...['Roof', 'Floor'].map((label) => textField(label, { section: 'house' })),
        ],
        sections: [{ key: 'house', title: 'House' }],
      },
    );

    await act(app, 'Floor', 'Move up');
    await act(app, 'Name', 'Move to…');
    await app.press('After 2. Floor');
    await act(app, 'Roof', 'Duplicate');
    await app.type('Label', 'Walls');
    await closeSettings(app);
    await act(app, 'Floor', 'Insert question after');
    await app.type('Label', 'Door');
    await closeSettings(app);
    await act(app, 'House', 'Delete section and its questions');
    await app.see('Add the first question');
    await app.press('Undo');
    await act(app, 'Name', 'Delete question');
    await app.press('Undo');
    await app.press('Redo');
    // The server may hold this layout from before the Undo, with later saves still to come.
    await app.see(/^Saved$/);
    await saved(layoutOf, 'house:floor house:door house:roof house:walls');
    await app.screenshot('builder-outline');

    await app.restart();
    await app.open(`${formsPath}/${form.id}/edit`);
    await app.press('Collapse House');
    await app.notSee('4. Walls');
    await app.type('Search questions', 'wal');
    await app.see('4. Walls');
    await app.notSee('1. Floor');
  },
);

journey(
  'publishing is refused with problems, and each leads to its question',
  async ({ app, server }) => {
    const { stored } = await openBuilder(
      { app, server },
      {
        fields: [
          textField('Roof', { type: 'select', options: ['tin', 'tile', 'tin'] }),
          { key: 'name', label: ' ', type: 'text' },
          textField('Age', { type: 'number', min: 10, max: 5 }),
          textField('School', { showIf: { field: 'age', op: 'gt', value: 5 } }),
        ],
      },
    );
    await app.press('Publish');
    await app.see('Fix these 3 problems first.');
    await app.screenshot('builder-problems');
    await app.press('Repeated options (1): tin');
    await app.screenshot('builder-repeats');
    await app.press('Remove repeats');
    await closeSettings(app);

    await app.press('2 problems');
    await app.press('The label is blank.', { nth: -1 });
    await app.type('Label', 'Name');
    await closeSettings(app);

    await app.press('1 problem');
    await app.press('The minimum (10) is above the maximum (5).');
    await app.type('Maximum', '1,200');
    await app.see('The minimum and maximum must be numbers.');
    await app.type('Maximum', '١٢٠');
    await app.type('Key', 'Name');
    await app.see('The key “Name” is used more than once.');
    await app.type('Key', 'years');
    await app.screenshot('builder-number');
    await closeSettings(app);

    await app.press('Preview');
    await app.type('Age', '7');
    await app.see('School', { within: 'Preview' });
    await app.screenshot('builder-preview');
    await app.press('Close');

    await publish(app, 1);
    const { fields } = await stored();
    assert.deepEqual(
      [fields[1].key, fields[2].max, fields[3].showIf.field],
      ['name', 120, 'years'],
    );
  },
);

journey(
  'a pasted questionnaire is built on offline, and sent on reconnecting',
  async ({ app, server }) => {
    const { saved } = await openBuilder({ app, server });
    await app.goOffline();
    await app.press('Paste questions');
    await app.type(
      'Questions to add',
      '# Water\n1. Source *\n- Well\n- Tap\n2. Treated\n- Yes\n- No',
    );
    await app.screenshot('builder-paste');
    await app.press('Add 2 questions');
    await app.press('1. Source');
    await app.press('Other, specify');
    await app.screenshot('builder-select');
    await closeSettings(app);
    await app.see('Saved on this device');

    await app.press('Publish');
    await app.press('Publish version 1');
    await app.see('Publishing needs a connection');
    await app.goOnline();
    await saved(layoutOf, 'water:source water:source_other water:treated');
    await app.press('Publish version 1');
    await app.see('Version 1 is published');
  },
);

journey('a message raised in a sheet shows over it, and outlasts it', async ({ app, server }) => {
  const fields = [textField('Source', { type: 'select', options: ['Well'] })];
  await openBuilder({ app, server }, { fields });
  await app.press(/^1\. Source/);
  await app.press('Other, specify');
  await app.see('Choosing “Other” now asks for details');
  await app.screenshot('toast-over-sheet');
  await closeSettings(app);
  await app.see('2. Specify the other answer');
  await app.see('Choosing “Other” now asks for details');
});
