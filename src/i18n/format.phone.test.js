import assert from 'node:assert/strict';
import fc from 'fast-check';
import { readNumber } from '../../domain/typed/readNumber';
import { applyLanguage } from '.';
import { answerProblemText } from './answerProblemText';
import { formatFacts } from './format';
import { numberToEdit } from './numberToEdit';

test('a right-to-left name is isolated from the facts around it, and others are left alone', () => {
  assert.equal(formatFacts('09:22', 'Aïcha', undefined, 'Puits'), '09:22 · Aïcha · Puits');
  assert.equal(formatFacts('09:22', 'عائشة', 'Puits'), '09:22 · \u200E\u2068عائشة\u2069 · Puits');
});

test('a fraction has the decimal mark of the language, since French reads 1.234 as a thousand', () => {
  const doubt = { code: 'ambiguousNumber', params: { whole: 1234, decimal: 1.234 } };
  applyLanguage('fr');
  assert.match(answerProblemText(doubt), /1234 ou 1,234/);
  applyLanguage('en');
  assert.match(answerProblemText(doubt), /1234 or 1\.234/);
});

test('a number put in an input has that mark, and reads back as itself', () => {
  applyLanguage('fr');
  assert.deepEqual([2.5, 3.125, 1e-7].map(numberToEdit), ['2,5', '3,1250', '0,0000001']);

  const digits = fc.integer({ min: -999_999, max: 999_999 });
  const property = fc.property(
    digits,
    fc.nat(9),
    fc.constantFrom('fr', 'en'),
    (n, places, code) => {
      const value = n / 10 ** places;
      applyLanguage(code);
      assert.deepEqual(readNumber(numberToEdit(value)), { value });
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});
