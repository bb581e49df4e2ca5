import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { plainDigits } from './plainDigits.js';
import { readNumber } from './readNumber.js';

const assertReads = (value, ...spellings) =>
  spellings.forEach((typed) => assert.deepEqual(readNumber(typed), { value }, typed));

test('either decimal mark and any script give the same number', () => {
  assertReads(12.5, '12,5', '12.5', '١٢٫٥', '١٢،٥', '１２．５', '+12.50');
  assertReads(12, '१२', '١٢', '۱۲', '১২', '၁၂', ' 12 ', '\u200f12', '012', '12.');
  assertReads(-0.5, '-.5', '−0,5', '- 0.5');
  assertReads(0, '0', '-0', '0,000');
});

test('grouping is understood wherever it has one meaning', () => {
  assertReads(1234567, '1,234,567', '1.234.567', '1 234 567', '1\u202f234\u202f567', '12,34,567');
  assertReads(1234.5, '1,234.5', '1.234,5', '1 234,5', '1’234.5', '١٬٢٣٤٫٥');
  assertReads(0.125, '0,125');
  assertReads(1234.567, '1234,567');
  assertReads(3.125, '3.125');
});

test('a mark that may be grouping or decimal asks which is meant', () => {
  const asks = (whole, decimal) => ({
    problem: { code: 'ambiguousNumber', params: { whole, decimal } },
  });
  assert.deepEqual(readNumber('1,234'), asks(1234, 1.234));
  assert.deepEqual(readNumber('-12,000'), asks(-12000, -12));
  assert.deepEqual(readNumber('1.500'), asks(1500, 1.5));
  assert.deepEqual(readNumber('12.375', { decimalMark: ',' }), asks(12375, 12.375));
  assert.deepEqual(readNumber('12.37', { decimalMark: ',' }), { value: 12.37 });
});

test('anything else is not a number', () => {
  [
    '1.2.3',
    '12abc',
    '1e3',
    '0x10',
    '.',
    '-',
    '1 2',
    '1,23,4',
    '--1',
    'Infinity',
    '1,234,5',
  ].forEach((typed) => assert.equal(readNumber(typed).problem.code, 'notANumber', typed));
});

test('very small and very large numbers are written in digits that can be edited', () => {
  assert.deepEqual([5e-7, -1.5e21].map(plainDigits), ['0.0000005', '-1500000000000000000000']);
  assertReads(5e-7, plainDigits(5e-7));
});

test('blank is no answer, not zero', () => assertReads(undefined, '', '  ', '\u200b'));

test('digits that would be rounded away are refused', () => {
  assert.equal(readNumber('1234567890123456789').problem.code, 'tooManyDigits');
});

test('a number reads back from how JavaScript and several languages write it', () => {
  const numbers = fc.integer({ min: -1e11, max: 1e11 }).map((n) => n / 1000);
  fc.assert(
    fc.property(numbers, fc.constantFrom('en', 'fr', 'de', 'hi', 'ar-EG', 'fa'), (n, locale) => {
      assert.deepEqual(readNumber(String(n)), { value: n });
      const { value, problem } = readNumber(n.toLocaleString(locale, { minimumFractionDigits: 4 }));
      assert.deepEqual({ value, problem }, { value: n, problem: undefined });
    }),
    { seed: 1, numRuns: 500 },
  );
});
