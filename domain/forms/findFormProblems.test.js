import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { inEnglish } from '../problems.js';
import { findDraftProblem } from './findDraftProblem.js';
import { findFormProblems } from './findFormProblems.js';
import messages from './messages.js';

const field = (key, type, settings) => ({ key, label: key, type, ...settings });
const AGE = field('age', 'number');
const ROOF = field('roof', 'select', { options: ['tin', 'thatch'] });
const shownIf = (showIf) => field('last', 'text', { showIf });
const nested = (depth) =>
  Array.from({ length: depth }).reduce((not) => ({ not }), { field: 'age', op: 'answered' });

const codesOf = (fields, sections, context) => {
  const problems = findFormProblems({ fields, sections }, context);
  problems.forEach((problem) => assert.doesNotMatch(inEnglish(messages, problem), /undefined/));
  return problems.map(({ code }) => code);
};

const special = (value, label = 'Refused') => ({ value, label });
const number = (settings) => [field('n', 'number', settings)];

const REFUSED = [
  ['noFields', []],
  ['blankLabel', [{ ...AGE, label: ' ' }]],
  ['invalidKey', [field('2nd', 'text')]],
  ['invalidKey', [field('two words', 'text')]],
  ['invalidKey', [{ label: 'Age', type: 'text' }]],
  ['reservedKey', [field('meta', 'text')]],
  ['reservedKey', [field('__proto__', 'text')]],
  ['unknownType', [field('a', 'barcode')]],
  ['malformed', [field('a', 'select', { options: [1] })]],
  ['malformed', [AGE, shownIf({ field: 'age', op: 'like' })]],
  ['noOptions', [field('a', 'multiselect')]],
  ['blankOption', [field('a', 'select', { options: ['x', ' '] })]],
  ['repeatedOptions', [field('a', 'select', { options: ['x', 'y', 'x'] })]],
  ['minAboveMax', number({ min: 5, max: 4 })],
  ['minAboveMax', [field('d', 'date', { min: '2026-02-01', max: '2026-01-31' })]],
  ['noWholeNumber', number({ min: 0.2, max: 0.8, integer: true })],
  ['boundNotNumber', number({ min: 'today' })],
  ['boundNotDate', [field('d', 'date', { max: '2026-02-30' })]],
  ['boundNotCount', [field('t', 'text', { max: 0 })]],
  ['boundAbovePhotos', [field('p', 'photo', { max: 6 })]],
  ['minAboveLength', [field('t', 'text', { min: 10_001 })]],
  ['minAboveOptions', [field('m', 'multiselect', { options: ['x'], min: 2 })]],
  ['specialInsideRange', number({ min: 0, max: 99, specialValues: [special(99)] })],
  ['specialInsideRange', number({ min: 0, specialValues: [special(99)] })],
  ['specialRepeated', number({ min: 0, specialValues: [special(-1), special(-1)] })],
  ['specialIncomplete', number({ min: 0, specialValues: [special(-1, '')] })],
  [
    'tooManyRequiredPhotos',
    [field('a', 'photo', { required: true, min: 5 }), field('b', 'photo', { required: true })],
  ],
  ['conditionFieldMissing', [shownIf({ field: 'gone', op: 'answered' })]],
  ['conditionFieldLater', [shownIf({ field: 'age', op: 'answered' }), AGE]],
  ['conditionFieldLater', [shownIf({ field: 'last', op: 'answered' })]],
  ['conditionWrongType', [ROOF, shownIf({ field: 'roof', op: 'gt', value: 'tin' })]],
  ['conditionWrongType', [AGE, shownIf({ field: 'age', op: 'eq', value: '5' })]],
  ['conditionWrongType', [AGE, ROOF, shownIf({ field: 'age', op: 'eq', otherField: 'roof' })]],
  [
    'conditionOptionMissing',
    [ROOF, shownIf({ any: [{ not: { field: 'roof', op: 'eq', value: 'tile' } }] })],
  ],
  ['conditionIncomplete', [AGE, shownIf({ field: 'age', op: 'eq' })]],
  ['conditionIncomplete', [shownIf({ all: [] })]],
  ['conditionTooDeep', [AGE, shownIf(nested(11))]],
  ['conditionTooDeep', [AGE, shownIf(nested(100_000))]],
  ['blankCheckMessage', number({ checks: [{ rule: { field: 'n', op: 'gt', value: 1 } }] })],
  ['unknownSection', number({ section: 'nowhere' })],
  ['tooManyFields', Array.from({ length: 5001 }, (_, n) => field(`q${n}`, 'text'))],
  ['tooManyOptions', [field('a', 'select', { options: Array(10_001).fill('x') })]],
  ['formTooLarge', [field('a', 'note', { hint: 'ع'.repeat(5_000_000) })]],
];

REFUSED.forEach(([code, fields], row) => {
  test(`refuses to publish: ${code} (${row})`, () => assert.deepEqual(codesOf(fields), [code]));
});

test('accepts a form that uses the whole format, and null for what is unset', () => {
  const fields = [
    { ...AGE, required: null, min: null, max: null, options: [] },
    field('العمر', 'number', {
      section: 'home',
      min: 0,
      max: 30,
      integer: true,
      specialValues: [special(99)],
      checks: [{ rule: { field: 'العمر', op: 'lte', otherField: 'age' }, message: 'Too high' }],
    }),
    field('seen', 'date', { min: '2020-02-29', max: 'today', showIf: nested(10) }),
  ];
  const sections = [{ key: 'home', title: 'Home', showIf: { field: 'age', op: 'gte', value: 0 } }];
  assert.deepEqual(codesOf(fields, sections), []);
});

test('keys that differ only in case are duplicates, and each problem names its field', () => {
  const problems = findFormProblems({ fields: [AGE, ROOF, field('Age', 'text')] });
  assert.deepEqual(
    problems.map(({ code, index, key, part }) => [code, index, key, part]),
    [
      ['duplicateKey', 0, 'age', 'key'],
      ['duplicateKey', 2, 'Age', 'key'],
    ],
  );
});

test('a key that was ever published keeps its type', () => {
  assert.deepEqual(codesOf([AGE], [], { publishedTypes: { age: 'text' } }), ['typeChanged']);
  assert.deepEqual(codesOf([AGE], [], { publishedTypes: { age: 'number', old: 'gps' } }), []);
});

test('a section is one run of fields, and its condition reads only fields before it', () => {
  const home = { key: 'home', title: 'Home' };
  const inside = { ...AGE, section: 'home' };
  assert.deepEqual(codesOf([inside, ROOF, ...number({ section: 'home' })], [home]), [
    'sectionSplit',
  ]);
  assert.deepEqual(codesOf([inside], [{ ...home, showIf: nested(0) }]), ['conditionFieldLater']);
  assert.deepEqual(codesOf([inside], [{ key: 'home' }]), ['blankSectionTitle']);
});

test('an incomplete form can be stored as a draft', () => {
  assert.equal(findDraftProblem({ fields: [{ type: 'select' }, shownIf({ op: 'eq' })] }), null);
});

test('any JSON gives worded problems and never throws', () => {
  const names = ['key', 'label', 'min', 'max', 'options', 'showIf', 'checks', 'specialValues'];
  const anyField = fc.record(
    {
      type: fc.oneof(fc.constantFrom('number', 'select', 'date', 'photo'), fc.jsonValue()),
      ...Object.fromEntries(names.map((name) => [name, fc.jsonValue({ maxDepth: 2 })])),
    },
    { requiredKeys: ['type'] },
  );
  const anyForm = fc.record({
    fields: fc.array(anyField, { maxLength: 2 }),
    sections: fc.option(fc.array(anyField, { maxLength: 1 })),
  });
  fc.assert(
    fc.property(fc.oneof(fc.jsonValue(), anyForm), (form) => {
      findFormProblems(form).forEach((problem) => assert.ok(inEnglish(messages, problem)));
    }),
    { seed: 3, numRuns: 1500 },
  );
});
