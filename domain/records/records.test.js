/* eslint-disable no-template-curly-in-string -- Formulas name a question so. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { WATER_FORM } from '../../tests/support/dataSeed.js';
import { editAnswers, validateAnswers } from '../engine/index.js';
import { describeTables } from '../tables/describeTables.js';
import { editsBetween, undoingEdits } from './edits.js';
import { personalKeysOf } from './personal.js';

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
