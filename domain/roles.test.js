import assert from 'node:assert/strict';
import { test } from 'node:test';
import { can, LOWEST_ROLE_FOR, ROLES } from './roles.js';

const allowedTo = (action) => ROLES.filter((role) => can(role, action));

test('roles nest from field up to admin', () => {
  assert.deepEqual(allowedTo('submit'), ['field', 'officer', 'manager', 'admin']);
  assert.deepEqual(allowedTo('review'), ['officer', 'manager', 'admin']);
  assert.deepEqual(allowedTo('editForms'), ['manager', 'admin']);
  assert.deepEqual(allowedTo('managePortfolios'), ['admin']);
});

test('an unknown role or action is never allowed', () => {
  assert.deepEqual(allowedTo('toString'), []);
  for (const action of Object.keys(LOWEST_ROLE_FOR)) assert.equal(can(undefined, action), false);
});

test('a viewer reads the plan and the reports, and nothing else', () => {
  const actions = Object.keys(LOWEST_ROLE_FOR).filter((action) => can('viewer', action));
  assert.deepEqual(actions, ['viewPlan', 'viewReports']);
});
