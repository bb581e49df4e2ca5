/* eslint-disable no-template-curly-in-string -- formulas name questions so */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inEnglish } from '../problems.js';
import { findFormProblems } from './findFormProblems.js';
import { formatOf, unknownProperties } from './format.js';
import messages from './messages.js';
import { resultTypeOf } from './resultType.js';

const field = (key, type, more) => ({ key, type, label: key.toUpperCase(), ...more });
const calculated = (key, formula, more) => field(key, 'calculated', { formula, ...more });
const roster = (repeat, ...fields) => ({
  sections: [{ key: 'rows', title: 'Rows', repeat }],
  fields: fields.map((one) => ({ section: 'rows', ...one })),
});
const withFormula = (formula) => ({ fields: [calculated('a', formula)] });
const places = { lists: [{ name: 'places', file: 'places.csv' }] };
const longFile = {
  ...places,
  files: [{ name: 'places.csv', columns: ['code'], rowCount: 100_000 }],
};
const ITEMS = "instance('places')/root/item";

const REFUSED = [
  ['formulaUnknownKey', withFormula('1 + ${gone}')],
  ['formulaUnknownFunction', withFormula('constructor(1)')],
  ['formulaTooFewArguments', withFormula('if(1, 2)')],
  ['formulaBadPattern', withFormula("regex('a', '[a')")],
  ['unknownList', withFormula(`count(${ITEMS})`)],
  [
    'formulaTooCostly',
    { ...longFile, ...withFormula(`count(${ITEMS}[count(${ITEMS}[code > 1]) > code])`) },
  ],
  ['listFileMissing', { ...places, fields: [field('a', 'select', { list: 'places' })] }],
  ['listLacksColumn', { ...longFile, fields: [field('a', 'select', { list: 'places' })] }],
  ['tooManyPhotosInRows', roster({}, field('a', 'photo', { required: true }))],
  ['tooManyPhotosInRows', roster({ max: 6 }, field('a', 'photo', { required: true }))],
  ['duplicateKey', roster({}, field('rows', 'text'))],
  ['formulaLoop', roster({}, calculated('a', '../b'), calculated('b', '${a}'))],
  [
    'conditionInRows',
    roster(
      {},
      field('a', 'text'),
      field('b', 'text', { section: null, showIf: { field: 'a', op: 'answered' } }),
    ),
  ],
  ['quoteUnknownKey', { fields: [field('a', 'note', { label: 'Hi ${gone}', richText: true })] }],
  ['defaultWrongType', { fields: [field('a', 'number', { default: 'five' })] }],
  [
    'sectionTooDeep',
    {
      sections: [{ key: 's', title: 'S', parent: 's' }],
      fields: [field('a', 'text', { section: 's' })],
    },
  ],
];

REFUSED.forEach(([code, form], index) => {
  test(`refuses to publish: ${code} (${index})`, () => {
    const problems = findFormProblems(form);
    assert.deepEqual(
      problems.map((problem) => problem.code),
      [code],
    );
    assert.doesNotMatch(inEnglish(messages, problems[0]), /undefined/);
  });
});

test('a loop names its questions, and a long chain that looks forward is none', () => {
  const fields = [
    field('a', 'number', { showIf: { formula: '${b} > 1' } }),
    calculated('b', '${a} + 1'),
  ];
  assert.match(inEnglish(messages, findFormProblems({ fields })[0]), /“A”, “B”/);
  const chain = Array.from({ length: 300 }, (_, n) =>
    calculated(`c${n}`, n < 299 ? `\${c${n + 1}}` : '1'),
  );
  assert.deepEqual(findFormProblems({ fields: chain }), []);
});

test('a formula may read other rows, or its own earlier value', () => {
  const form = roster(
    { max: 5 },
    field('photo', 'photo', { required: true }),
    calculated('a', 'indexed-repeat(${a}, ${rows}, position(..) - 1)'),
    calculated('b', '${rows}[position() = current()/../a]/b'),
    calculated('id', 'coalesce(., uuid())'),
  );
  assert.deepEqual(findFormProblems(form), []);
});

test('a result type follows from the formula', () => {
  const typeOf = (formula) => {
    const fields = [field('born', 'date'), field('n', 'number'), calculated('c', formula)];
    return resultTypeOf({ fields }, fields[2]);
  };
  const formulas = [
    'today() - ${born}',
    "if(1, ${n}, '')",
    "if(1, ${n}, 'none')",
    "'0123'",
    '../born',
    '${n} > 1',
  ];
  assert.deepEqual(formulas.map(typeOf), ['number', 'number', 'text', 'text', 'date', 'yesno']);
});

test('a form needs the second format only if it uses something of it', () => {
  const formatWith = (more) => formatOf({ fields: [field('a', 'number', more)] });
  assert.deepEqual(
    [{}, { readOnly: false }, { default: 0 }, { showIf: { not: { formula: '1' } } }].map(
      formatWith,
    ),
    [1, 1, 2, 2],
  );
  assert.equal(formatOf(roster({}, field('a', 'text'))), 2);
  assert.deepEqual(unknownProperties({ fields: [field('a', 'text', { requried: true })] }), [
    { code: 'unknownProperty', params: { property: 'requried' }, key: 'a' },
  ]);
});
