import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deviceDate, deviceTimestamp } from './deviceTime.js';

test('a timestamp holds the same instant, with the date and offset of the device', () => {
  const instant = new Date('2025-02-28T19:00:00Z');
  Object.entries({
    'Asia/Kolkata': '2025-03-01T00:30:00.000+05:30',
    'America/St_Johns': '2025-02-28T15:30:00.000-03:30',
    UTC: '2025-02-28T19:00:00.000+00:00',
  }).forEach(([zone, expected]) => {
    process.env.TZ = zone;
    assert.equal(deviceTimestamp(instant), expected);
    assert.equal(deviceDate(instant), expected.slice(0, 10));
  });
});
