import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startFilling, validateAnswers } from './index.js';

const visibleKeys = (form, answers) => {
  const filling = startFilling(form, { answers });
  return new Set(form.fields.map(({ key }) => key).filter((key) => filling.isShown([key])));
};

const specialValues = [{ value: 99, label: "Don't know" }];
const consent = { key: 'consent', type: 'yesno' };
const ifConsent = { field: 'consent', op: 'eq', value: true };
const members = { key: 'members', type: 'number', max: 40, specialValues };
const validate = (form, answers) =>
  validateAnswers(form, answers, { capturedAt: '2025-03-01T10:00:00Z' });

const isTrue = (showIf, answers) => {
  const crops = { key: 'crops', type: 'multiselect', options: ['rice', 'maize'] };
  const fields = [members, crops, { key: 'last', type: 'note', showIf }];
  return visibleKeys({ fields }, answers).has('last');
};

const OPS = ['eq', 'ne', 'lt', 'lte', 'gt', 'gte', 'has', 'answered'];
const trueOps = (answers) =>
  OPS.filter((op) => isTrue({ field: 'members', op, value: 5 }, answers));

test('each comparison is true where it should be', () => {
  assert.deepEqual(trueOps({ members: 0 }), ['ne', 'lt', 'lte', 'answered']);
  assert.deepEqual(trueOps({ members: 5 }), ['eq', 'lte', 'gte', 'answered']);
  assert.deepEqual(trueOps({ members: 10 }), ['ne', 'gt', 'gte', 'answered']);
  assert.equal(isTrue({ field: 'crops', op: 'has', value: 'rice' }, { crops: ['rice'] }), true);
  assert.equal(isTrue({ field: 'crops', op: 'has', value: 'rice' }, { crops: ['maize'] }), false);
});

test('none is true of a missing or unreadable answer, and a special value has no order', () => {
  assert.deepEqual(trueOps({}), []);
  assert.deepEqual(trueOps({ members: '12abc' }), []);
  assert.deepEqual(trueOps({ members: 99 }), ['ne', 'answered']);
});

test('all, any and not combine', () => {
  const yes = { field: 'members', op: 'answered' };
  const no = { field: 'crops', op: 'answered' };
  const conditions = [{ all: [yes, no] }, { any: [yes, no] }, { all: [yes, { not: no }] }];
  assert.deepEqual(
    conditions.map((condition) => isTrue(condition, { members: 1 })),
    [false, true, true],
  );
});

test('a hidden question is not required, loses its answer and hides what depends on it', () => {
  const fields = [
    consent,
    { ...members, required: true, showIf: ifConsent },
    { key: 'names', type: 'text', showIf: { field: 'members', op: 'gt', value: 1 } },
  ];
  assert.deepEqual(validate({ fields }, { consent: false, members: 500, names: 'Awa' }), {
    answers: { consent: false },
    problems: {},
  });
});

test('a hidden section hides its questions', () => {
  const form = {
    sections: [{ key: 'home', title: 'Home', showIf: ifConsent }],
    fields: [consent, { ...members, section: 'home' }, { key: 'end', type: 'note' }],
  };
  assert.deepEqual([...visibleKeys(form, {})], ['consent', 'end']);
  assert.deepEqual([...visibleKeys(form, { consent: true })], ['consent', 'members', 'end']);
});

test('a check fails with its own message, and is skipped when there is nothing to compare', () => {
  const rule = { all: [{ field: 'children', op: 'lte', otherField: 'members' }] };
  const children = { ...members, key: 'children', checks: [{ rule, message: 'Too many' }] };
  const form = { fields: [consent, { ...members, showIf: ifConsent }, children] };
  const problemsWith = (answers) => validate(form, { consent: true, ...answers }).problems;

  assert.deepEqual(problemsWith({ members: 3, children: 4 }), {
    children: { code: 'checkFailed', params: { message: 'Too many' } },
  });
  [
    { members: 4, children: 4 },
    { members: 3 },
    { children: 4 },
    { members: 3, children: 99 },
    { members: 99, children: 4 },
    { consent: false, members: 3, children: 4 },
  ].forEach((answers) => assert.deepEqual(problemsWith(answers), {}));
});

test('only the comparison with a blank is skipped, and the rest of its check still holds', () => {
  const withinMembers = { field: 'children', op: 'lte', otherField: 'members' };
  const atMost20 = { field: 'children', op: 'lte', value: 20 };
  const refuses = (rule, children) => {
    const fields = [
      members,
      { key: 'children', type: 'number', checks: [{ rule, message: 'No' }] },
    ];
    return 'children' in validate({ fields }, { children }).problems;
  };
  assert.equal(refuses({ all: [atMost20, withinMembers] }, 5000), true);
  assert.equal(refuses({ all: [atMost20, withinMembers] }, 5), false);
  assert.equal(refuses({ any: [atMost20, withinMembers] }, 5000), false);
  assert.equal(refuses({ not: withinMembers }, 5), false);
});
