import assert from 'node:assert/strict';
import { test } from 'node:test';
import { firstStepsOf } from './nextStep.js';

const EMPTY = { indicators: [], forms: [], members: [{ role: 'manager' }], counts: [] };
const PUBLISHED = [{ publishedVersion: 1 }];

const nextWith = (facts) => firstStepsOf({ ...EMPTY, ...facts }).next;
const entered = (actual) => [{ source: 'manual', progress: { actual } }];

test('the next step follows the furthest that a project has come', () => {
  assert.equal(nextWith({}), 'plan');
  assert.equal(nextWith({ members: [{ role: 'field' }] }), 'plan');
  assert.equal(nextWith({ indicators: entered(null) }), 'form');
  assert.equal(nextWith({ forms: [{ publishedVersion: null }] }), 'form');
  assert.equal(nextWith({ forms: PUBLISHED }), 'team');
  assert.equal(nextWith({ forms: PUBLISHED, members: [{ role: 'field' }] }), 'collect');
  assert.equal(nextWith({ forms: PUBLISHED, counts: [{ rejected: 1 }] }), 'report');
});

test('an approved record or an entered value, even of zero, ends the steps', () => {
  assert.equal(nextWith({ forms: PUBLISHED, counts: [{ approved: 1 }] }), undefined);
  assert.equal(nextWith({ indicators: entered(0) }), undefined);
});
