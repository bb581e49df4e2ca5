import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findProjectProblems } from './findProjectProblems.js';

const GOOD = { name: 'Wells', startDate: '2027-01-01', endDate: '2027-01-01', timeZone: 'UTC' };
const codes = (change) =>
  Object.entries(findProjectProblems({ ...GOOD, ...change })).map(
    ([key, { code }]) => `${key} ${code}`,
  );

test('a project may last one day, and have a site at the edge of the map', () => {
  assert.deepEqual(codes({ sites: [{ name: 'Pole', lat: -90, lng: 180 }] }), []);
});

test('each fault is reported against its own property', () => {
  assert.deepEqual(codes({ name: ' ' }), ['name nameNeeded']);
  assert.deepEqual(codes({ startDate: '2027-02-30' }), ['startDate dateNeeded']);
  assert.deepEqual(codes({ endDate: '2026-12-31' }), ['endDate endsBeforeStart']);
  assert.deepEqual(codes({ timeZone: 'Mars/Olympus' }), ['timeZone unknownTimeZone']);
  assert.deepEqual(codes({ sites: [{ name: 'A', lat: null, lng: 0 }] }), ['sites coordinateRange']);
});
