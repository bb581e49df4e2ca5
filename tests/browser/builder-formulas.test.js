/* eslint-disable no-template-curly-in-string -- formulas name questions so */
import assert from 'node:assert/strict';
import { journey } from '#journey';
import { act, addQuestion, openBuilder, publish, textField } from '../support/building.js';

const DESK = { width: 'desktop' };
const SETTINGS = { within: 'Settings' };
const PREVIEW = { within: 'Preview' };

const FIELDS = [
  textField('Litres', { type: 'number' }),
  textField('Source', {
    type: 'select',
    options: ['1', '2'],
    optionLabels: { 1: 'Well', 2: 'River' },
  }),
];

journey(
  'a formula is completed, checked, read aloud and worked out, and follows renames',
  async ({ app, server }) => {
    const { stored } = await openBuilder({ app, server }, { fields: FIELDS });
    const { keyboard } = app.page;
    await app.type('Litres', '45', PREVIEW);
    await app.press('Well', PREVIEW);
    await app.press('2. Source');
    await addQuestion(app, 'Cans', 'Calculation');
    await app.press('A formula');
    await app.page.getByLabel('Formula', { exact: true }).focus();
    await keyboard.type("if(sou\n = '1', rou\nlit");
    await app.screenshot('formula-completion');
    await app.press('1. Litres', { within: 'Suggestions' });
    await keyboard.type(' 20');
    await app.see('The formula cannot be read at “20”.', SETTINGS);
    await app.screenshot('formula-error');
    await Promise.all(['Backspace', 'Backspace'].map((key) => keyboard.press(key)));
    await keyboard.type('div 20, 1), 0)');
    await app.see(
      'if “Source” is Well then (“Litres” ÷ 20) rounded at decimal place 1, otherwise 0',
    );
    await app.see('In the preview: 2.3');
    await app.screenshot('formula-reading');
    // The preview's answers outlast it.
    await app.press('Hide preview');
    await app.see('In the preview: 2.3');
    await app.press('Preview');

    await addQuestion(app, 'Who carries', 'Text');
    await app.press('Insert an earlier answer');
    await app.press('3. Cans');
    await app.see('Who carries 2.3', PREVIEW);
    await app.press('Show only when…');
    await app.choose('Comparison', 'is more than');
    await app.type('Value', '3');
    await app.press('Why is this hidden?');
    await app.see('shows only when “Cans” is more than 3.', PREVIEW);
    await app.see('“Cans” is now 2.3.', PREVIEW);
    await app.screenshot('formula-hidden');
    await app.press('Add check');
    await app.choose('The answer must', 'Be a phone number');
    await app.press('More settings');
    await app.choose('Starts with', 'The last answer given on this device');
    await app.type('Guidance', 'Ask for a number that is often on.');
    await app.screenshot('formula-more');
    await app.type('Litres', '80', PREVIEW);
    await app.see('Who carries 4', PREVIEW);

    await app.press('1. Litres');
    await app.type('Key', 'volume');
    await app.press('2. Source');
    await app.type('Value 1', 'well');
    await act(app, 'Litres', 'Delete question');
    await app.see('These depend on it, and would need mending: 3. Cans');
    await app.press('Cancel');
    await publish(app, 1);
    const [, , cans, carrier] = (await stored()).fields;
    assert.equal(cans.formula, "if(${source} = 'well', round(${volume} div 20, 1), 0)");
    assert.deepEqual(
      [carrier.label, carrier.defaultFormula],
      ['Who carries ${cans}', '${last-saved#who_carries}'],
    );
  },
  DESK,
);

journey(
  'rows are counted from an answer and tested by a condition, and each recipe is made with pickers',
  async ({ app, server }) => {
    const fields = [
      ...FIELDS,
      textField('Built', { type: 'date' }),
      textField('Town', { type: 'select', list: 'towns' }),
      textField('Broken', { type: 'yesno', section: 'taps' }),
      textField('Repairs'),
    ];
    const lists = [
      { name: 'towns', columns: ['name', 'label', 'people'], rows: [['kita', 'Kita', '4900']] },
    ];
    await openBuilder(
      { app, server },
      { fields, lists, sections: [{ key: 'taps', title: 'Taps' }] },
    );
    await app.type('Litres', '2', PREVIEW);
    await app.press('River', PREVIEW);
    await app.press('Kita', PREVIEW);

    await app.press(/^Taps, 1 question/);
    await app.press('Ask this section for each…');
    await app.choose('Number of rows', 'As many as an answer says');
    await app.press('6. Repairs');
    await app.press('Show only when…');
    await app.choose('Question', 'The rows of Taps');
    await app.choose('Comparison', 'every row');
    await app.press('Only rows where…');
    await app.see('Show when in every row of “Taps”, “Broken” is Yes');
    await app.press('Why is this hidden?');
    await app.see('“Taps” has 2 rows.');
    await app.screenshot('recipe-rows-condition');

    const calculate = async (kind, steps, sentence, value) => {
      await addQuestion(app, kind.split(' ')[0], 'Calculation');
      await app.press(kind);
      for (const [step, ...args] of steps) await app[step](...args);
      await app.see(sentence, SETTINGS);
      await app.see(`In the preview: ${value}`);
      await app.screenshot(`recipe-${kind.replace(/\W+/g, '-')}`);
    };
    const points = [
      ['press', 'Questions that give points'],
      ['press', '2. Source'],
      ['press', 'Done'],
      ['type', 'Points for River', '3'],
    ];
    await calculate(
      'Points for each choice',
      points,
      'Add up the points for “Source” (River = 3)',
      3,
    );
    const share = [
      ['choose', 'First value', '1. Litres'],
      ['choose', 'Operation', 'divided by'],
      ['choose', 'Second value', '7. Points'],
      ['choose', 'Round to', '2 decimals'],
    ];
    await calculate(
      'Arithmetic on two answers',
      share,
      '“Litres” divided by “Points”, rounded to 2 decimals',
      0.67,
    );
    const low = [
      ['choose', 'Comparison', 'is less than'],
      ['type', 'Value', '1'],
      ['type', 'Then', 'Low'],
      ['type', 'Otherwise', 'High'],
    ];
    await calculate(
      'If…, then…',
      low,
      'If “Arithmetic” is less than 1, then Low. Otherwise High.',
      'Low',
    );
    const code = [
      ['press', 'Add part'],
      ['choose', 'Part 2', '4. Town'],
      ['choose', 'Between the parts', 'A dash'],
    ];
    await calculate('Joined text', code, 'Join “If…,” + “Town”', 'Low-kita');
    await calculate(
      'A value from a list',
      [['choose', 'Take the column', 'people']],
      'Take “people” from the row of the list “towns”',
      4900,
    );
    await calculate(
      'Age or days from dates',
      [['choose', 'Count', 'Days']],
      'Days from “Built” to the day of filling',
      'blank',
    );
    await publish(app, 1);
  },
  DESK,
);
