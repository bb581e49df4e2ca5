import assert from 'node:assert/strict';
import { eventually, journey } from '#journey';
import { dragRow, isLifted } from '../support/browser/dragging.js';
import { closeSettings, openBuilder, publish, textField } from '../support/building.js';

const DESK = { width: 'desktop' };
const numbered = (count, name) =>
  Array.from({ length: count }, (_, index) => `${name} ${index + 1}`);

const paste = async ({ page }, text) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
  await page.keyboard.press('Control+v');
};

journey(
  'a question dragged by mouse in a scrolled list lands where it is dropped',
  async ({ app, server }) => {
    const fields = numbered(60, 'Q').map((label) => textField(label));
    const { saved } = await openBuilder({ app, server }, { fields });
    const { mouse } = app.page;
    const rowOf = (number) =>
      app.page.getByRole('button', { name: new RegExp(`^\\d+\\. Q ${number},`) });
    const drag = async (number, onto) => {
      const { x, y, height } = await rowOf(number).boundingBox();
      const toY = (await rowOf(onto).boundingBox()).y + height / 2;
      await dragRow(app.page, {
        from: { x: x - 24, y: y + height / 2 },
        toY,
        displaced: rowOf(onto),
      });
    };
    const order = (form) => form.fields.slice(31, 38).map(({ label }) => Number(label.slice(2)));

    await rowOf(2).hover();
    await mouse.wheel(0, 64 * 30);
    await rowOf(37).hover();
    await drag(33, 36);
    await saved(order, [32, 34, 35, 36, 33, 37, 38]);
    await drag(37, 34);
    await saved(order, [32, 37, 34, 35, 36, 33, 38]);

    // Held at the edge, it takes the list to its end.
    const { x, y } = await rowOf(36).boundingBox();
    await mouse.move(x - 24, y + 32);
    await mouse.down();
    await app.page.waitForFunction(isLifted);
    await mouse.move(x - 24, app.page.viewportSize().height, { steps: 20 });
    await rowOf(60).waitFor();
    await eventually(async () => {
      const [last, held] = await Promise.all([60, 36].map((at) => rowOf(at).boundingBox()));
      assert(last.y < held.y - 32);
    });
    await mouse.up();
    await saved((form) => form.fields.at(-1).label, 'Q 36');
  },
  DESK,
);

journey(
  '8,000 pasted villages report their repeats, and can be searched when filling offline',
  async ({ app, server }) => {
    const fields = [textField('Village', { type: 'select', options: [''] })];
    const { stored } = await openBuilder({ app, server }, { fields });
    await app.page.getByLabel('Option 1', { exact: true }).focus();

    await paste(app, numbered(10_001, 'Village').join('\n'));
    await app.see('A question can have at most 10,000 options.');
    await paste(app, [...numbered(7998, 'Village'), 'São Tomé', 'Village 7'].join('\r\n'));
    await app.see('7,989–8,000 of 8,000');
    await app.see('Repeated options (1): village_7');
    await app.type('Search options', 'sao');
    assert.equal(await app.valueOf('Value 7999'), 'sao_tome');
    await app.screenshot('builder-many-options');
    await app.press('Remove repeats');
    await closeSettings(app);
    await publish(app, 1);
    assert.equal((await stored()).fields[0].options.length, 7999);

    await app.press('Fill Well visit');
    await app.see('Review answers');
    await app.goOffline();
    await app.press('Search 7,999 options');
    await app.type('Search', 'sao');
    await app.see('São Tomé');
  },
  DESK,
);

journey(
  'a form of 5,000 questions can be searched and edited, and refuses one more',
  async ({ app, server }) => {
    const fields = numbered(5000, 'Q').map((label) => textField(label));
    const { saved } = await openBuilder({ app, server }, { fields });
    await app.type('Search questions', 'q 4987');
    await app.press('4987. Q 4987');
    await app.press('Clear search');
    await app.see('4986. Q 4986', { within: 'Questions' });
    await app.type('Label', 'Nearly last');
    await app.press('Add question');
    await app.see('A form can have at most 5,000 questions.');
    await saved((form) => [form.fields.length, form.fields[4986].label], [5000, 'Nearly last']);
  },
  DESK,
);

journey(
  'a label that takes the form past 10 MB is not saved, and leaving asks first',
  async ({ app, server }) => {
    const fields = [
      textField('Name'),
      textField('Consent', { type: 'note', hint: 'x'.repeat(9_999_000) }),
    ];
    const { saved } = await openBuilder({ app, server }, { fields });
    await app.type('Label', 'y'.repeat(2000));
    await app.see('Not saved. A form can take up at most 10 MB.');
    await app.press('Back');
    await app.press('Keep editing');
    await app.type('Label', 'Full name');
    await saved((form) => form.fields[0].label, 'Full name');
  },
  { width: 'desktop', browser: { viewport: { width: 1000, height: 800 } } },
);

journey(
  'columns pasted into an option are first shown, to choose among',
  async ({ app, server }) => {
    const fields = [textField('Place', { type: 'select', options: [''] })];
    const { saved } = await openBuilder({ app, server }, { fields });
    await app.page.getByLabel('Option 1', { exact: true }).focus();
    await paste(app, 'code\tdistrict\tvillage\n7\tKita\tBadinko\n8\tNara\tDilly');
    await app.choose('Labels from', 'Column 3: village');
    await app.press('Add 2 options');
    await saved((form) => form.fields[0].optionLabels, { 7: 'Badinko', 8: 'Dilly' });
  },
  DESK,
);
