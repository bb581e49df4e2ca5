import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import {
  addDays,
  dayBounds,
  dayInZone,
  daysBetween,
  isCalendarDate,
  isTimeZone,
  periodEndOf,
  periodsBetween,
  periodStartOf,
  todayOf,
} from './calendar.js';

test('only days that exist are calendar dates', () => {
  assert.equal(isCalendarDate('2024-02-29'), true);
  for (const text of ['2025-02-29', '2025-13-01', '2025-1-1', '2025-01-01T00:00Z', '', null, 5]) {
    assert.equal(isCalendarDate(text), false, String(text));
  }
});

test('days are counted across months, leap days and clock changes', () => {
  assert.equal(addDays('2024-02-28', 2), '2024-03-01');
  assert.equal(addDays('2025-01-01', -1), '2024-12-31');
  assert.equal(daysBetween('2025-03-01', '2025-04-01'), 31);
  assert.equal(daysBetween('2025-03-02', '2025-03-01'), -1);
});

test('a time zone has to be named', () => {
  assert.equal(isTimeZone('Africa/Nairobi'), true);
  for (const name of ['Mars/Olympus', '', undefined]) assert.equal(isTimeZone(name), false);
});

test('a clock that calls midnight 24, as on Android, gives the same days', (t) => {
  const { DateTimeFormat } = Intl;
  function CountingTo24(locale, options) {
    return new DateTimeFormat(locale, { ...options, hourCycle: 'h24' });
  }
  t.mock.method(Intl, 'DateTimeFormat', CountingTo24);
  assert.equal(dayInZone('2025-06-30T12:00:00Z', 'Africa/Bamako'), '2025-06-30');
});

test("a zone that the device does not know is read as the device's own", () => {
  const lateEvening = new Date(2025, 5, 30, 23, 59);
  assert.equal(dayInZone(lateEvening, 'Europe/Renamed'), '2025-06-30');
  assert.equal(dayInZone(lateEvening.getTime() + 60_000, 'Europe/Renamed'), '2025-07-01');
});

for (const [instant, zone, day, quarter] of [
  ['2025-03-31T09:59:59.999Z', 'Pacific/Kiritimati', '2025-03-31', '2025-01-01'],
  ['2025-03-31T10:00:00Z', 'Pacific/Kiritimati', '2025-04-01', '2025-04-01'],
  ['2026-01-01T10:59:59Z', 'Pacific/Pago_Pago', '2025-12-31', '2025-10-01'],
  ['2026-01-01T11:00:00Z', 'Pacific/Pago_Pago', '2026-01-01', '2026-01-01'],
  ['2025-06-30T18:14:59Z', 'Asia/Kathmandu', '2025-06-30', '2025-04-01'],
  ['2025-06-30T18:15:00Z', 'Asia/Kathmandu', '2025-07-01', '2025-07-01'],
  ['2025-07-01T00:30:00+05:30', 'Africa/Dakar', '2025-06-30', '2025-04-01'],
]) {
  test(`${instant} is ${day} in ${zone}`, () => {
    assert.equal(todayOf({ timeZone: zone }, instant), day);
    assert.equal(periodStartOf(day, 'quarterly'), quarter);
  });
}

test('a day whose midnight is skipped or repeated has all its hours', () => {
  const hoursOf = (date, zone) => {
    const { start, end } = dayBounds(date, zone);
    return (end - start) / 3_600_000;
  };
  assert.equal(hoursOf('2025-04-25', 'Africa/Cairo'), 23);
  assert.equal(hoursOf('2025-10-30', 'Africa/Cairo'), 25);
  assert.equal(hoursOf('2025-11-02', 'America/Havana'), 25);
  assert.equal(hoursOf('2011-12-30', 'Pacific/Apia'), 0);
});

test('the day of an instant agrees with luxon, and the instant lies within its bounds', () => {
  const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  const instants = fc.integer({ min: Date.UTC(2012, 0), max: Date.UTC(2040, 0) });
  fc.assert(
    fc.property(instants, zones, (ms, zone) => {
      const day = dayInZone(ms, zone);
      const { start, end } = dayBounds(day, zone);
      assert.equal(day, DateTime.fromMillis(ms, { zone }).toISODate());
      assert.ok(start <= ms && ms < end);
      assert.equal(dayInZone(start - 1, zone), addDays(day, -1));
      assert.equal(dayInZone(end, zone), addDays(day, 1));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('periods are calendar months, quarters and years', () => {
  assert.equal(periodStartOf('2025-12-31', 'monthly'), '2025-12-01');
  assert.equal(periodStartOf('2025-12-31', 'annual'), '2025-01-01');
  assert.equal(periodEndOf('2024-02-01', 'monthly'), '2024-02-29');
  assert.equal(periodEndOf('2025-10-01', 'quarterly'), '2025-12-31');
  assert.deepEqual(periodsBetween('2025-09-30', '2026-01-01', 'quarterly'), [
    '2025-07-01',
    '2025-10-01',
    '2026-01-01',
  ]);
  assert.deepEqual(periodsBetween('2026-02-01', '2025-01-01', 'annual'), []);
});
