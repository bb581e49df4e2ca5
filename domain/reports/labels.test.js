import assert from 'node:assert/strict';
import { test } from 'node:test';
import { labelsIn } from './labels.js';
import terms from './terms.js';
import wording from './wording.js';

const labels = labelsIn('en');

test('a share achieved never rounds up to 100%, and says when it is past 150%', () => {
  const shares = [
    { percent: 62.5 },
    { percent: 99.6 },
    { percent: 100 },
    { percent: 150, beyond: true },
  ];
  assert.deepEqual(shares.map(labels.achieved), ['63%', '99%', '100%', '150%+']);
});

test('periods are named by the project’s own year', () => {
  const name = (frequency, yearStartMonth) =>
    labels.period({ frequency, yearStartMonth }, '2026-02-10');
  assert.deepEqual(
    [name('monthly', 10), name('quarterly', 1), name('quarterly', 10), name('annual', 10)],
    ['Feb 2026', 'Q1 2026', 'Q2 2025/26', '2025/26'],
  );
});

test('bands of whole numbers read as people say them, in order, with “Not stated” last', () => {
  const indicator = { breakdowns: [{ key: 'age', bands: [5, 18] }] };
  const figure = { groups: { age: { 'Not stated': {}, '18+': {}, '5-<18': {}, '<5': {} } } };
  const named = (integer) =>
    labels
      .breakdowns(indicator, { fields: [{ key: 'age', integer }] }, [figure])[0]
      .groups.map(({ label }) => label);
  assert.deepEqual(named(true), ['Under 5', '5–17', '18 and over', 'Not stated']);
  assert.equal(named(false)[1], '5 to under 18');
});

test('French has the texts of English, with the same placeholders', () => {
  const outlineOf = (texts) =>
    JSON.stringify(texts, (key, text) =>
      typeof text === 'string'
        ? (text
            .match(/%\{\w+\}/g)
            ?.sort()
            .join() ?? '')
        : text,
    );
  for (const { en, fr } of [terms, wording]) assert.equal(outlineOf(fr), outlineOf(en));
});
