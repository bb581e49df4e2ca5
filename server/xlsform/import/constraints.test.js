/* eslint-disable no-template-curly-in-string -- XLSForm writes references as ${name} */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { imported, is, row } from '../../../tests/support/imports.js';

const codes = (...values) => values.map((value) => ({ value, label: String(value) }));
const NONE = { exclusiveOptions: ['none'] };
const CONSTRAINTS = [
  ['integer', '. > 0 and ${q} < 120', { min: 1, max: 119 }],
  [
    'integer',
    '(. >= 0 and . <= 30) or . = 99 or . = -1',
    { min: 0, max: 30, specialValues: codes(99, -1) },
  ],
  [
    'integer',
    '(. > -1 and . < 9) or (. > 96 and . < 100)',
    { min: 0, max: 8, specialValues: codes(97, 98, 99) },
  ],
  ['integer', '. >= 0 and (. <= 5 or . = 88)', { min: 0, max: 5, specialValues: codes(88) }],
  [
    'decimal',
    '. > 0',
    { min: 0, checks: [{ rule: { field: 'q', op: 'gt', value: 0 }, message: 'No' }] },
  ],
  [
    'integer',
    '. = 0 or . >= 500 or . = -99',
    {
      min: 0,
      specialValues: codes(-99),
      checks: [
        { rule: { any: [is('q', 0), { field: 'q', op: 'gte', value: 500 }] }, message: 'No' },
      ],
    },
  ],
  ['date', ". > date('2019-12-31') and . <= today()", { min: '2020-01-01', max: 'today' }],
  ['text', 'string-length(.) = 10', { min: 10, max: 10 }],
  ['select_multiple crops', 'count-selected(.) < 3', { max: 2 }],
  ['select_multiple crops', "not(selected(., 'none') and count-selected(.) > 1)", NONE],
  ['select_multiple crops', "count-selected(.) = 1 or not(selected(., 'none'))", NONE],
  ['select_multiple crops', ". = 'none' or not(selected(., 'none'))", NONE],
  [
    'select_multiple crops',
    "if(selected(., 'none'), count-selected(.) < 2, count-selected(.) <= 2)",
    { ...NONE, max: 2 },
  ],
];
for (const [type, constraint, settings] of CONSTRAINTS) {
  test(`recognises the constraint ${constraint}`, () => {
    const { fields, lines } = imported([row(type, 'q', { constraint, constraint_message: 'No' })]);
    assert.deepEqual(fields, [{ ...imported([row(type, 'q')]).fields[0], ...settings }]);
    assert.deepEqual(lines, []);
  });
}

test('a constraint that now lets more through is reported', () => {
  const { byKey, lines } = imported([
    row('integer', 'members', { required: 'yes' }),
    row('integer', 'rooms'),
    row('integer', 'children', { constraint: '. <= ${members}' }),
    row('integer', 'bedrooms', { constraint: '. <= ${rooms}' }),
    row('integer', 'even', { constraint: '. >= 2 and . mod 2 = 0' }),
    row('text', 'phone', { constraint: "regex(., '[0-9]{9}')" }),
    row('date', 'born', { constraint: '. < today()' }),
  ]);
  assert.deepEqual(byKey.children.checks[0].rule, {
    field: 'children',
    op: 'lte',
    otherField: 'members',
  });
  assert.deepEqual([byKey.even.min, byKey.born.max], [2, 'today']);
  assert.deepEqual(lines, [
    '5 bedrooms checkSkipped',
    '6 even constraintWeakened',
    '7 phone constraintDropped',
    '8 born constraintWeakened',
  ]);
});
