/* eslint-disable no-template-curly-in-string -- Formulas name a question so. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { rowTitleAt } from '../../../../domain/answers/overview.js';
import { pathText } from '../../../../domain/answers/paths.js';
import { createInterview } from './createInterview.js';

const form = {
  sections: [
    { key: 'members', title: 'Members', repeat: {} },
    { key: 'doses', title: 'Doses', parent: 'members', repeat: { max: 2 } },
    { key: 'checks', title: 'Checks', repeat: { count: 'count(${members})' } },
  ],
  fields: [
    { key: 'house', type: 'photo' },
    { key: 'name', type: 'text', required: true, section: 'members' },
    { key: 'age', type: 'number', max: 120, section: 'members' },
    { key: 'vaccine', type: 'text', section: 'doses' },
    { key: 'at', type: 'calculated', formula: 'position(..)', section: 'checks' },
    {
      key: 'child',
      type: 'calculated',
      formula: 'indexed-repeat(${name}, ${members}, ${at})',
      section: 'checks',
    },
    {
      key: 'weight',
      label: 'Weight of ${child}, number ${at}',
      type: 'number',
      section: 'checks',
      showIf: { formula: 'indexed-repeat(${age}, ${members}, ${at}) < 5' },
    },
  ],
};

const household = (...ages) => ({ members: ages.map((age) => ({ name: `Aged ${age}`, age })) });

const whereIs = ({ position }) => {
  const { rowPath, page } = position.value;
  return page ? pathText([...rowPath, page.nodes[0].key]) : 'summary';
};

test('Next leads through each row that asks something, and then on', () => {
  const interview = createInterview(form, { answers: household(30, 2, 8, 4), place: 'members' });
  const stops = Array.from({ length: 5 }, () => {
    interview.next();
    return whereIs(interview);
  });
  assert.deepEqual(stops, ['checks', 'checks/1/weight', 'checks/3/weight', 'checks', 'summary']);
  assert.equal(rowTitleAt(interview.source(), ['checks', 1]), 'Aged 2');
});

test('a problem that was met stays with its row when an earlier row is removed', async () => {
  const interview = createInterview(form, { answers: household(30, 200, 8) });
  interview.addRow(['members']);
  await interview.removeRow(['members', 0]);
  assert.deepEqual(
    interview.toFix.value.map(({ path }) => path),
    [['members', 0, 'age']],
  );
  assert.equal(await interview.finish(), undefined);
  assert.equal(whereIs(interview), 'members/0/name');
});

test('Submit waits for a photo that is being saved, but not for a camera that is still open', async () => {
  const interview = createInterview(form, {});
  const camera = {};
  interview.photos.take(
    ['house'],
    0,
    ({ onTaken }) =>
      new Promise((finish) => {
        Object.assign(camera, { onTaken, finish });
      }),
  );
  assert.deepEqual((await interview.finish()).answers, {});

  camera.onTaken();
  const submitted = interview.finish();
  setImmediate(camera.finish, { name: 'a.jpg' });
  assert.deepEqual((await submitted).answers, { house: ['local:a.jpg'] });
});

test('a photo that fails meanwhile stops Submit, at its question', async () => {
  const interview = createInterview(form, { place: '#summary' });
  interview.photos.take(['house'], 0, async ({ onTaken }) => {
    onTaken();
    return { failure: 'notSaved' };
  });
  assert.equal(await interview.finish(), undefined);
  assert.equal(whereIs(interview), 'house');
  assert.deepEqual(interview.photos.notice.value, { place: 'house', code: 'notSaved' });
});

test('any place, even one that no longer exists, opens on a page from which Next reaches the summary', () => {
  const step = fc.constantFrom('members', 'doses', 'checks', 'name', 'at', 'gone', 0, 1, 7);
  fc.assert(
    fc.property(
      fc.array(step, { maxLength: 5 }),
      fc.array(fc.nat(9), { maxLength: 3 }),
      (path, ages) => {
        const interview = createInterview(form, {
          answers: household(...ages),
          place: pathText(path),
        });
        assert.notEqual(whereIs(interview), 'summary');
        for (let taps = 0; taps < 20; taps += 1) interview.next();
        assert.equal(whereIs(interview), 'summary');
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});
