import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { readTime } from './readTime.js';

const assertReads = (value, ...spellings) =>
  spellings.forEach((typed) => assert.deepEqual(readTime(typed), { value }, typed));

test('the usual spellings give one time', () => {
  assertReads('14:30', '14:30', '14.30', '14h30', '14 h 30', '1430', '1430 hrs', '١٤:٣٠');
  assertReads('14:30', '2:30 PM', '2.30p.m.', '230pm', '14:30:00', '٢:٣٠ م');
  assertReads('09:00', '9', '9h', '9 am', '900');
  assertReads('00:05', '12:05 am', '0:05');
  assertReads('12:00', '12 pm');
  assertReads(undefined, ' ');
});

test('what no clock shows is refused', () => {
  ['24:00', '9:60', '9:5', '13 pm', '0 am', 'noon', '12345', ':30', 'pm'].forEach((typed) =>
    assert.equal(readTime(typed).problem.code, 'notATime', typed),
  );
});

test('a time reads back from how several languages write it', () => {
  const locales = fc.constantFrom('en-US', 'en-GB', 'fr-CA', 'fi', 'ar-EG');
  fc.assert(
    fc.property(fc.nat(1439), locales, (minutes, locale) => {
      const instant = new Date(minutes * 60_000);
      const typed = instant.toLocaleTimeString(locale, { timeStyle: 'short', timeZone: 'UTC' });
      assertReads(instant.toISOString().slice(11, 16), typed);
    }),
    { seed: 1, numRuns: 200 },
  );
});
