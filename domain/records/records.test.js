/* eslint-disable no-template-curly-in-string -- Formulas name a question so. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { WATER_FORM } from '../../tests/support/dataSeed.js';
import { CAPTURED_AT, randomFormWithAnswers } from '../../tests/support/randomForms.js';
import { editAnswers, readRecord, validateAnswers } from '../engine/index.js';
import { conditionsOf } from '../forms/conditions.js';
import { describeTables } from '../tables/describeTables.js';
import { foldForSearch } from '../typed/foldForSearch.js';
import { keepingOnly } from './answersJson.js';
import { editsBetween, undoingEdits } from './edits.js';
import { rowFinderFor } from './finding.js';
import { personalKeysOf } from './personal.js';
import { searchFor } from './search.js';

const formOf = (...fields) => ({ fields: fields.map((field) => ({ type: 'text', ...field })) });
const worked = (key, formula, more) => ({ key, type: 'calculated', formula, ...more });
const personalIn = (...versions) => [...personalKeysOf(versions)].sort();

test('what is made from a personal answer is personal, unless that is cleared', () => {
  const form = formOf(
    { key: 'name', personal: true },
    { key: 'born', type: 'date', personal: true },
    worked('shout', 'concat(${greeting}, "!")'),
    worked('greeting', 'concat("Hello ", ${name})'),
    { key: 'again', defaultFormula: '${last-saved#name}' },
    worked('age', 'int((today() - ${born}) div 365)', { personal: false }),
    worked('isAdult', '${age} >= 18'),
  );
  assert.deepEqual(personalIn(form), ['again', 'born', 'greeting', 'name', 'shout']);
});

test('a mark holds across versions until it is cleared, and covers the place of a record', () => {
  const unmarked = formOf({ key: 'home', type: 'gps' }, worked('copy', '${home}'));
  const withMark = (personal) => formOf({ key: 'home', type: 'gps', personal });
  assert.deepEqual(personalIn(unmarked, withMark(true), withMark(undefined)), ['copy', 'home']);
  assert.deepEqual(personalIn(withMark(true), withMark(false)), []);

  const [{ columns }] = describeTables([withMark(true)]);
  assert.deepEqual(
    columns.filter(({ isPersonal }) => isPersonal).map(({ heading }) => heading),
    ['lat', 'lng', 'accuracyM', 'home', 'home/lat', 'home/lng', 'home/accuracyM'],
  );
});

test('the edits between any two records lead from one to the other, and can be undone', () => {
  const some = (answers) => fc.record(answers, { requiredKeys: [], noNullPrototype: true });
  const member = some({ name: fc.constantFrom('Ama', 'Esi'), age: fc.nat(2) });
  const anyAnswers = some({
    litres: fc.nat(2),
    treats: fc.boolean(),
    members: fc.array(member, { maxLength: 2 }),
  }).map((answers) => validateAnswers(WATER_FORM, { head: 'Awa', ...answers }, {}).answers);
  const withEdits = (answers, edits) => editAnswers(WATER_FORM, answers, edits, {}).answers;
  const property = fc.property(anyAnswers, anyAnswers, (before, after) => {
    assert.deepEqual(withEdits(before, editsBetween(WATER_FORM, before, after)), after);
    assert.deepEqual(withEdits(after, undoingEdits(WATER_FORM, { before, after }, after)), before);
  });
  fc.assert(property, { seed: 22, numRuns: 300 });
});

// Pieces that could be mistaken for the JSON around them.
const PIECES = [
  '"',
  '\\',
  ':',
  ',',
  '{',
  '}',
  '[',
  ']',
  ' ',
  '\n',
  '-',
  '.',
  'head',
  'name',
  'É',
  'e',
  'ß',
  '1',
  ',"litres":',
];
const awkwardText = fc.string({ unit: fc.constantFrom(...PIECES), maxLength: 6 });
const awkwardAnswers = fc.record(
  {
    head: awkwardText,
    source: fc.constantFrom('s1', 's2'),
    place: fc.constant({ lat: 1.5, lng: 11 }),
    members: fc.array(fc.record({ name: awkwardText }), { maxLength: 2 }),
    litres: fc.constantFrom(1, 21, -99),
  },
  { requiredKeys: [] },
);

test('answers are cut out of any stored text as parsing it would give them', () => {
  const anyKeys = fc.subarray(['head', 'source', 'place', 'members', 'litres']);
  const property = fc.property(awkwardAnswers, anyKeys, (answers, keys) => {
    const expected = Object.fromEntries(keys.map((key) => [key, answers[key]]));
    assert.equal(keepingOnly(keys)(JSON.stringify(answers)), JSON.stringify(expected));
  });
  fc.assert(property, { seed: 22, numRuns: 2000 });
});

test('a search of the stored text finds what reading every answer would', () => {
  const LABELS = { s1: 'Well Puits', s2: 'River Rivière', '-99': 'Unknown' };
  const anyQuery = fc.string({
    unit: fc.constantFrom(...PIECES, 'ss', 'riv', 'unk'),
    maxLength: 3,
  });
  const property = fc.property(awkwardAnswers, anyQuery, (answers, query) => {
    const { head, source, litres, members = [] } = answers;
    const shown = [
      head,
      source,
      LABELS[source],
      litres,
      LABELS[litres],
      ...members.map(({ name }) => name),
    ];
    const text = foldForSearch(shown.join(' '));
    const expected = foldForSearch(query)
      .split(' ')
      .every((word) => text.includes(word));
    assert.equal(searchFor(query)(WATER_FORM, JSON.stringify(answers)), expected);
  });
  fc.assert(property, { seed: 22, numRuns: 5000 });
});

test("a filter on any form gives the engine's reading of the whole record", () => {
  const record = { capturedAt: CAPTURED_AT };
  const property = fc.property(randomFormWithAnswers({ sets: 4 }), ({ form, answerSets }) => {
    const stored = answerSets.map((answers) => validateAnswers(form, answers, record).answers);
    for (const [, where] of form.fields.flatMap(conditionsOf)) {
      const find = rowFinderFor(form, { where });
      assert.deepEqual(
        stored.map((answers) => find(JSON.stringify(answers), record).length > 0),
        stored.map((answers) => readRecord(form, answers, record).holds(where)),
      );
    }
  });
  fc.assert(property, { seed: 22, numRuns: 150 });
});
