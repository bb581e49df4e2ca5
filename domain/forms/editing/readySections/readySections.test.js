import assert from 'node:assert/strict';
import { test } from 'node:test';
import { codesOf, fieldOf, open, storedFor } from '../../../../tests/support/drafts.js';
import { addLanguages } from '../languages.js';
import { isMissing, textsOf } from '../translations.js';
import { addReadySection, READY_SECTIONS, translateReadyTexts } from './index.js';

const adding = (draft, name) => addReadySection(draft, undefined, { name, code: 'en' }, []);
const ALL = READY_SECTIONS.reduce(adding, open([]));
const keyed = (prefix, names, values) =>
  Object.fromEntries(values.map((value, at) => [prefix + names.split(' ')[at], value]));

test('all can be published together, twice over, and are whole in English and French', () => {
  assert.deepEqual(codesOf(READY_SECTIONS.reduce(adding, ALL)), []);
  const missingIn = (draft, language) =>
    textsOf(draft, language)
      .filter(isMissing)
      .map(({ source }) => source);
  assert.deepEqual(
    missingIn(translateReadyTexts(addLanguages(ALL, ['English', 'French'])), 'French'),
    ['Survey'],
  );
  const french = READY_SECTIONS.reduce(adding, open([], { languages: ['fr', 'en'] }));
  assert.deepEqual(
    [fieldOf(french, 'member_sex').label, missingIn(french, 'en')],
    ['Sexe', ['Survey']],
  );
});

test('the roster counts its members', () => {
  assert.equal(
    storedFor(ALL, { members: [{ member_age: 30 }, { member_age: 999 }, { member_age: 0 }] })
      .household_size,
    3,
  );
});

test('the food consumption score weighs eight groups, with bands that end at 21 and 35', () => {
  const scored = (...days) => {
    const stored = storedFor(
      ALL,
      keyed('fcs_', 'staples pulses dairy protein vegetables fruit fat sugar', days),
    );
    return [stored.fcs, stored.fcs_group];
  };
  assert.deepEqual(scored(7, 7, 7, 7, 7, 7, 7, 7), [112, 'Acceptable']);
  // Staples and vegetables each day make 21; four days of pulses and of oil bring that to 35.
  assert.deepEqual(scored(7, 0, 0, 0, 7, 0, 0, 0), [21, 'Poor']);
  assert.deepEqual(scored(7, 0, 0, 0, 7, 0, 0, 1), [21.5, 'Borderline']);
  assert.deepEqual(scored(7, 4, 0, 0, 7, 0, 4, 0), [35, 'Borderline']);
  // 12 + 6 + 4 + 8 + 3 + 1 + 1 + 0.5
  assert.deepEqual(scored(6, 2, 1, 2, 3, 1, 2, 1), [35.5, 'Acceptable']);
  assert.deepEqual(scored(7, 4), [undefined, undefined]);
});

test('the coping index weighs borrowing twice and adults eating less three times', () => {
  const index = (...days) =>
    storedFor(ALL, keyed('rcsi_', 'cheaper borrow portions adults meals', days)).rcsi;
  // 5 + 4 + 7 + 6 + 5
  assert.deepEqual(
    [index(5, 2, 7, 2, 5), index(7, 7, 7, 7, 7), index(0, 0, 0, 0, 0), index(1)],
    [27, 56, 0, undefined],
  );
});

test('under 115 mm or oedema is severe, and under 125 mm moderate', () => {
  const children = [
    [114, false],
    [115, false],
    [124, false],
    [125, false],
    [140, true],
    [undefined, false],
    [130],
    [120],
  ];
  const stored = storedFor(ALL, {
    muac_screening: children.map((child) => keyed('', 'muac_mm oedema', child)),
  });
  assert.deepEqual(
    stored.muac_screening.map((row) => row.muac_status),
    [
      'Severe',
      'Moderate',
      'Moderate',
      'Not malnourished',
      'Severe',
      undefined,
      undefined,
      undefined,
    ],
  );
});

test('drinking water climbs the ladder by source, time, availability and quality', () => {
  const level = (...answers) =>
    storedFor(ALL, keyed('water_', 'source on_premises minutes available test', answers))
      .water_service;
  assert.equal(level('surface', true, null, true, 'clean'), 'Surface water');
  assert.equal(level('unprotected', false, 5), 'Unimproved');
  assert.equal(level('borehole', false, 31), 'Limited');
  assert.equal(level('delivered', false, 30, true, 'clean'), 'Basic');
  assert.equal(level('piped', true, null, true, 'untested'), 'Basic');
  assert.equal(level('piped', true, null, false, 'clean'), 'Basic');
  assert.equal(level('rain', true, null, true, 'clean'), 'Safely managed');
  assert.deepEqual([level('piped', false, 999), level(null, true)], [undefined, undefined]);
});
