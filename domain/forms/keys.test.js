import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { foldKey, isReservedKey, isValidKey, suggestKey } from './keys.js';

const keysFor = (labels) => {
  const taken = new Set();
  return labels.map((label) => {
    const key = suggestKey(label, taken);
    taken.add(foldKey(key));
    return key;
  });
};

test('labels in any script, and repeated labels, get distinct keys', () => {
  assert.deepEqual(keysFor(['العمر', 'الاسم', 'Age', 'Age']), ['العمر', 'الاسم', 'age', 'age_2']);
  assert.deepEqual(keysFor(['परिवार का नाम', 'Âge du bébé ?']), ['परिवार_का_नाम', 'age_du_bebe']);
});

test('a suggestion is short, starts with a letter and avoids reserved names', () => {
  assert.deepEqual(
    keysFor(['Does the household have its own latrine?', '1.2 Roof', 'Status', '?']),
    ['household_own_latrine', 'q1_2_roof', 'status_2', 'question'],
  );
});

test('only a long label loses its filler words, in English or French', () => {
  assert.deepEqual(
    keysFor([
      'Does the household have a latrine?',
      'Does the household have a mosquito net?',
      'Combien de litres collectez-vous par jour ?',
      'Vitamin A',
    ]),
    ['household_latrine', 'household_mosquito_net', 'litres_collectez_par_jour', 'vitamin_a'],
  );
});

test('every suggestion can be published', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 80, size: 'max' }), (label) => {
      const key = suggestKey(label, new Set());
      assert.ok(isValidKey(key) && !isReservedKey(key), key);
    }),
    { seed: 3, numRuns: 1000 },
  );
});
