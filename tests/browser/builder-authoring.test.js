import assert from 'node:assert/strict';
import { journey } from '#journey';
import { addQuestion, openBuilder, publish } from '../support/building.js';

const DESK = { width: 'desktop' };
const SETTINGS = { within: 'Settings' };
const PREVIEW = { within: 'Preview' };

journey(
  'a form with sections, nested conditions and checks is authored on screen, and previews so',
  async ({ app, server }) => {
    const { stored } = await openBuilder({ app, server });
    await app.screenshot('builder-empty');
    const addSection = async (title) => {
      await app.press('Add section');
      await app.type('Section title', title);
    };

    await addSection('Household');
    await addQuestion(app, 'Has latrine', 'Yes/No');
    await addQuestion(app, 'Members', 'Number');
    await addQuestion(app, 'Children', 'Number');
    await app.type('Minimum', '0');
    await app.type('Maximum', '30');
    await app.press('Whole numbers only');
    await app.press('Add special value');
    await app.type('Code 1', '99');
    await app.type('Meaning 1', 'Don’t know');
    await app.press('Add check');
    await app.choose('Comparison', 'is at most');
    await app.choose('Compare with', '2. Members');
    await app.type('Message if it fails', 'More children than members');
    await app.see('Accept only if “Children” is at most “Members”');
    await app.screenshot('builder-check');

    await addQuestion(app, 'Water', 'Select many');
    await app.press('Paste options');
    await app.type('Options to add', 'Well\nRiver\nNone');
    await app.press('Add 3 options');
    await app.press('Actions for None');
    await app.press('Make exclusive, like “None”');
    await app.screenshot('builder-options');

    await addQuestion(app, 'Shared with', 'Text');
    await app.press('Show only when…');
    await app.choose('Question', '1. Has latrine');
    await app.press('Add group');
    await app.choose('Value', 'River', { within: 'Condition 2.1' });
    await app.press('Add condition to group 2');
    await app.choose('Question', '2. Members', { within: 'Condition 2.2' });
    await app.choose('Comparison', 'is more than', { within: 'Condition 2.2' });
    await app.type('Value', '8', { within: 'Condition 2.2' });
    await app.see(
      'Show when “Has latrine” is Yes and (“Water” includes River or “Members” is more than 8)',
      SETTINGS,
    );
    await app.screenshot('builder-condition');

    await addSection('Sanitation');
    await app.press('Show only when…');
    await app.choose('Question', '1. Has latrine');
    await app.choose('Value', 'No');
    await addQuestion(app, 'Why not', 'Text');
    await app.see('The selected question shows once', PREVIEW);
    await app.press('1. Has latrine');
    await app.notSee('The selected question shows once', PREVIEW);

    await app.press('Yes', PREVIEW);
    await app.type('Members', '4', PREVIEW);
    await app.notSee('Shared with', PREVIEW);
    await app.press('River', PREVIEW);
    await app.see('Shared with', PREVIEW);
    await app.press('None', PREVIEW);
    await app.notSee('Shared with', PREVIEW);
    await app.type('Members', '9', PREVIEW);
    await app.see('Shared with', PREVIEW);
    await app.type('Children', '10', PREVIEW);
    await app.press('No', PREVIEW);
    await app.see('More children than members', PREVIEW);
    await app.notSee('Shared with', PREVIEW);
    await app.press('Don’t know', PREVIEW);
    await app.press('Next', PREVIEW);
    await app.see('Why not', PREVIEW);

    await publish(app, 1);
    const { fields, sections } = await stored();
    assert.deepEqual(sections, [
      { key: 'household', title: 'Household' },
      {
        key: 'sanitation',
        title: 'Sanitation',
        showIf: { field: 'has_latrine', op: 'eq', value: false },
      },
    ]);
    assert.deepEqual(fields[4].showIf, {
      all: [
        { field: 'has_latrine', op: 'eq', value: true },
        {
          any: [
            { field: 'water', op: 'has', value: 'river' },
            { field: 'members', op: 'gt', value: 8 },
          ],
        },
      ],
    });
  },
  DESK,
);

/** Runs in the page. A slow computer handles a waiting key as soon as it has drawn the builder. */
const addQuestionOnceDrawn = () =>
  new MutationObserver((_, observer) => {
    if (!document.querySelector('[aria-label=Undo]')) return;
    observer.disconnect();
    document.body.dispatchEvent(new KeyboardEvent('keydown', { key: 'Enter', ctrlKey: true }));
  }).observe(document, { childList: true, subtree: true });

journey(
  'a shortcut works, and is saved, from the moment that the builder shows',
  async ({ app, server }) => {
    await app.page.addInitScript(addQuestionOnceDrawn);
    const { saved } = await openBuilder({ app, server });
    await saved(({ fields }) => fields.length, 1);
  },
  DESK,
);

journey(
  'questions and options are written without leaving the keyboard',
  async ({ app, server }) => {
    const { saved } = await openBuilder({ app, server });
    const { keyboard } = app.page;
    const keys = async (...steps) => {
      for (const step of steps) {
        await (Array.isArray(step) ? keyboard.press(step[0]) : keyboard.type(step));
      }
    };
    await keys(['Control+Enter'], 'Name', ['Control+b'], '\nAge', ['Control+Shift+2']);
    await keys('\nRoof', ['Control+Shift+3'], '\nTin sheets\nThatch\n', ['Backspace'], '\n\n');
    await keys('Age\nالعمر\nOops', ['Control+z'], ['Backspace'], ['Alt+Shift+ArrowUp'], '؟');

    await saved(
      ({ fields }) =>
        fields.map(({ key, label, type, required, options }) => [
          key,
          label,
          type,
          required,
          options,
        ]),
      [
        ['name', 'Name', 'text', true, undefined],
        ['age', 'Age', 'number', false, undefined],
        ['roof', 'Roof', 'select', false, ['tin_sheets', 'thatch']],
        ['العمر', 'العمر؟', 'text', false, undefined],
        ['age_2', 'Age', 'text', false, undefined],
      ],
    );

    // A save that takes long must not move the page under the cursor.
    const topOfTools = async () => (await app.page.getByLabel('Undo').boundingBox()).y;
    await app.see('Sync: Everything is sent');
    const top = await topOfTools();
    await app.page.route('**/draft', () => {});
    await app.page.clock.install();
    await keys('!');
    await app.see('Sync: Sending 1 of 1');
    await app.page.clock.runFor(2000);
    assert.equal(await topOfTools(), top);
  },
  DESK,
);
