import assert from 'node:assert/strict';
import fc from 'fast-check';
import { readDate } from '../../domain/typed/readDate';
import { readNumber } from '../../domain/typed/readNumber';
import { applyLanguage, LANGUAGES } from '.';
import { answerProblemText } from './answerProblemText';
import { formatDate, formatFacts } from './format';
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

test('in every language, a date that an input shows reads back as itself', () => {
  for (const { value: code } of LANGUAGES) {
    applyLanguage(code);
    for (let month = 1; month <= 12; month += 1) {
      const value = `2025-${String(month).padStart(2, '0')}-05`;
      assert.deepEqual(readDate(formatDate(value)), { value }, formatDate(value));
    }
  }
  assert.deepEqual(readDate('25 de Diciembre del 2025'), { value: '2025-12-25' });
});

test('in Arabic, facts run from the right and each keeps its own order', () => {
  applyLanguage('ar');
  assert.equal(formatFacts('09:22', 'Well'), '\u200F\u206809:22\u2069 · \u200F\u2068Well\u2069');
});
