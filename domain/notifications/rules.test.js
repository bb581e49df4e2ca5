import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { ROLES } from '../roles.js';
import { recipientsOf } from './recipients.js';
import { findRuleListProblems, findRuleProblems, ruleOf, TRIGGERS } from './rules.js';
import { fillTemplate, findTemplateProblem, PLACEHOLDERS } from './templates.js';
import wording from './wording.js';

const SEEDED = { seed: 7, numRuns: 300 };

const codesOf = (rule) => Object.values(findRuleProblems(ruleOf(rule))).map(({ code }) => code);

test('days before are a whole number from 0 to 365', () => {
  const check = (daysBefore) => codesOf({ trigger: 'task_due', daysBefore });
  assert.deepEqual([0, 365].flatMap(check), []);
  assert.deepEqual([-1, 366, 1.5, null].flatMap(check), Array(4).fill('daysOutOfRange'));
});

test('a rule must have a known trigger, somebody to tell and an id of its own', () => {
  assert.deepEqual(codesOf({ trigger: 'constructor' }), ['unknownTrigger']);
  assert.deepEqual(codesOf({ trigger: 'indicator_below', recipientRoles: ['field'] }), [
    'recipientsRequired',
  ]);
  const rule = ruleOf({ id: 'a', trigger: 'submission_received' });
  assert.deepEqual(findRuleListProblems([rule, rule]), { 'rules.1.id': { code: 'repeatedId' } });
});

test('a placeholder may be written in any case, with spaces, or in doubled braces', () => {
  for (const typed of ['{dueDate}', '{ Due date }', '{{due_date}}', '{DUEDATE}']) {
    assert.equal(findTemplateProblem('task_due', typed), undefined);
    assert.equal(fillTemplate(`By ${typed}!`, { dueDate: '1 May' }), 'By 1 May!');
  }
});

test('a message with a strange placeholder, a lone brace or too much text is refused', () => {
  const check = (template) => codesOf({ trigger: 'submission_received', template })[0];
  assert.deepEqual(['{reason}', '{}', '{toString}', '{form', 'form}', 'x'.repeat(501)].map(check), [
    ...Array(3).fill('unknownPlaceholder'),
    'unpairedBrace',
    'unpairedBrace',
    'templateTooLong',
  ]);
});

test('the standard wording passes the check of its trigger', () => {
  for (const trigger of TRIGGERS) {
    assert.equal(findTemplateProblem(trigger, wording[trigger].body), undefined);
  }
});

test('values go into a message exactly as they were typed', () => {
  const value = fc.oneof(fc.string(), fc.constantFrom('{form}', '$&', '$1', '%{x}', '{{'));
  fc.assert(
    fc.property(value, value, (form, reason) => {
      assert.equal(fillTemplate('{form}|{reason}', { form, reason }), `${form}|${reason}`);
    }),
    SEEDED,
  );
});

test('a message that passes the check is always filled completely', () => {
  const piece = fc.constantFrom('{', '}', '{task}', 'task', ' ', 'Due', '{project}', '{form}');
  const values = Object.fromEntries(PLACEHOLDERS.task_due.map((name) => [name, 'v']));
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 5 }), (pieces) => {
      const template = pieces.join('');
      fc.pre(!findTemplateProblem('task_due', template));
      assert.doesNotMatch(fillTemplate(template, values), /[{}]|undefined/);
    }),
    SEEDED,
  );
});

test('rules never drop a recipient, repeat one, or reach an unconcerned field user', () => {
  const roles = fc.array(fc.constantFrom(...ROLES), { minLength: 1, maxLength: 6 });
  const ticks = fc.array(fc.subarray(ROLES), { maxLength: 3 });
  fc.assert(
    fc.property(fc.constantFrom(...TRIGGERS), roles, ticks, (trigger, team, ticked) => {
      const people = team.map((role, userId) => ({ userId, role }));
      const told = (rules) =>
        recipientsOf(trigger, { people, rules, concernedId: 0 }).map(({ userId }) => userId);
      const withRules = told(ticked.map((recipientRoles) => ({ trigger, recipientRoles })));
      assert.equal(new Set(withRules).size, withRules.length);
      assert.ok(told([]).every((userId) => withRules.includes(userId)));
      assert.ok(withRules.every((userId) => userId === 0 || team[userId] !== 'field'));
    }),
    SEEDED,
  );
});
