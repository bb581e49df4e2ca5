import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isCalendarDate } from './isCalendarDate.js';
import { readDate, readYear } from './readDate.js';

test('the usual spellings give one date', () => {
  [
    '2025-03-25',
    '2025/3/25',
    '25/03/2025',
    '25.3.2025',
    '3-25-2025',
    ' 25 03 2025 ',
    '25032025',
    '20250325',
    '٢٥/٠٣/٢٠٢٥',
    '25 March 2025',
    '25th of March, 2025',
    'MAR 25, 2025',
    '25-mar-2025',
    '25mars2025',
    'le 25 mars 2025',
  ].forEach((typed) => assert.deepEqual(readDate(typed), { value: '2025-03-25' }, typed));
  assert.deepEqual(readDate('1er août 2024'), { value: '2024-08-01' });
  assert.deepEqual(readDate('4/4/2025'), { value: '2025-04-04' });
});

test('day and month that could be swapped ask which is meant, day first', () => {
  assert.deepEqual(readDate('1/3/2025').problem, {
    code: 'ambiguousDate',
    params: { first: '2025-03-01', second: '2025-01-03' },
  });
});

test('nothing is asked where only one reading lies within the bounds', () => {
  assert.deepEqual(readDate('05/01/2027', { max: '2027-01-07' }), { value: '2027-01-05' });
  assert.equal(readDate('05/01/2027', { max: '2027-06-01' }).problem.code, 'ambiguousDate');
});

test('a year that is centuries out is refused, unless the bounds allow it', () => {
  ['25/3/1026', '1026-03-25', '1/3/2926'].forEach((typed) =>
    assert.equal(readDate(typed).problem.code, 'unlikelyYear', typed),
  );
  assert.equal(readYear('1026').problem.code, 'unlikelyYear');
  assert.deepEqual(readYear('1026', { min: '1000-01-01' }), { value: '1026-01-01' });
  assert.deepEqual(readYear('١٩٨٤'), { value: '1984-01-01' });
  assert.equal(readYear('84').problem.code, 'shortYear');
});

test('a short year and days that do not exist are refused', () => {
  assert.equal(readDate('25/3/25').problem.code, 'shortYear');
  ['29/2/2025', '31/4/2025', '2025-13-01', '5 jui 2025', '2025', '-', 'soon', '1/2/3/2025'].forEach(
    (typed) => assert.equal(readDate(typed).problem.code, 'notADate', typed),
  );
});

test('blank is no answer', () => assert.deepEqual(readDate('  '), { value: undefined }));

test('a date reads back from how English and French write it out', () => {
  const days = fc.date({ min: new Date('1900'), max: new Date('2099'), noInvalidDate: true });
  const styles = fc.constantFrom('medium', 'long');
  fc.assert(
    fc.property(days, fc.constantFrom('en', 'en-GB', 'fr'), styles, (day, locale, dateStyle) => {
      const typed = day.toLocaleDateString(locale, { dateStyle, timeZone: 'UTC' });
      assert.deepEqual(readDate(typed), { value: day.toISOString().slice(0, 10) }, typed);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('any text gives a real date or a problem', () => {
  const typing = fc.string({ unit: fc.constantFrom(...'0123/ -mar'), maxLength: 12 });
  fc.assert(
    fc.property(typing, (typed) => {
      const { value, problem } = readDate(typed);
      return typed.trim() === '' || isCalendarDate(value) || problem !== undefined;
    }),
    { seed: 1, numRuns: 2000 },
  );
});
