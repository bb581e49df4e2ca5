/* eslint-disable no-template-curly-in-string -- XLSForm writes references as ${name} */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { validateAnswers } from '../../../domain/engine/index.js';
import { findFormProblems } from '../../../domain/forms/findFormProblems.js';
import { asAmount } from '../../../domain/xlsform/report.js';
import { imported, row } from '../../../tests/support/imports.js';
import { CAPTURED_AT } from '../../../tests/support/randomForms.js';

const codes = (...values) => values.map((value) => ({ value, label: String(value) }));
const check = (formula) => ({ checks: [{ rule: { formula } }] });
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
    'integer',
    '. <= ${n} or . = 999 or . = -77',
    { specialValues: codes(999, -77), ...check('. <= ${n}') },
  ],
  ['decimal', '. <= 200 or . = 999.9', { max: 200, specialValues: codes(999.9) }],
  [
    'integer',
    '. = 0 or . >= 500 or . = -99',
    { min: 0, specialValues: codes(-99), ...check('. = 0 or . >= 500') },
  ],
  ['integer', '. >= 2 and . mod 2 = 0', { min: 2, ...check('. mod 2 = 0') }],
  ['date', ". > date('2019-12-31') and . <= today()", { min: '2020-01-01', max: 'today' }],
  ['text', 'string-length(.) = 10', { min: 10, max: 10 }],
  ['select_multiple crops', 'count-selected(.) < 3', { max: 2 }],
  ['select_multiple crops', "not(selected(., 'none') and count-selected(.) > 1)", NONE],
  ['select_multiple crops', "count-selected(.) = 1 or not(selected(., 'none'))", NONE],
  ['select_multiple crops', "if(selected(., 'none'), count-selected(.) < 2, true())", NONE],
  ...[
    ['decimal', '. > 0'],
    ['date', '. < today()'],
    ['integer', '. = 25 or . = 50 or . = 90'],
    ['integer', '. = 25 or . = 50 or . = 99'],
    ['integer', '. <= 30 or . = 90'],
    ['integer', '. <= 120 or . = 99'],
    ['integer', '. >= 1 or . = 0'],
    ['text', "regex(., '[0-9]{9}')"],
  ].map(([type, formula]) => [type, formula, check(formula)]),
];
for (const [type, constraint, settings] of CONSTRAINTS) {
  test(`reads the constraint ${constraint}`, () => {
    const { byKey, report } = imported([row('integer', 'n'), row(type, 'q', { constraint })]);
    assert.deepEqual(byKey.q, { ...imported([row(type, 'q')]).byKey.q, ...settings });
    assert.deepEqual(
      report.map(({ effect, params }) => [effect, params.value]),
      (settings.specialValues ?? []).map(({ value }) => ['toConfirm', value]),
    );
  });
}

test('the author’s message goes with both the limits and the check', () => {
  const cells = { constraint: '. >= 2 and . mod 2 = 0', constraint_message: 'Pairs only' };
  const { limitMessage, checks } = imported([row('integer', 'q', cells)]).byKey.q;
  assert.deepEqual([limitMessage, checks[0].message], ['Pairs only', 'Pairs only']);
});

const formulasOf = (leaf) =>
  fc.letrec((tie) => ({
    formula: fc.oneof(
      { maxDepth: 3 },
      leaf,
      fc
        .tuple(
          tie('formula'),
          fc.constantFrom('and', 'or', 'or'),
          tie('formula'),
          fc.constantFrom('', '', 'not'),
        )
        .map(([left, op, right, not]) => `${not}(${left}) ${op} ${right}`),
    ),
  })).formula;
const wordsOf = (...choices) =>
  fc.tuple(...choices.map((words) => fc.constantFrom(...words))).map((words) => words.join(' '));
const OPS = ['=', '=', '!=', '<', '<=', '>', '>='];
const NUMBERS = [-99, -1, 0, 1, 2.5, 7, 30, 96, 98, 99, 100];
const CROPS = [
  ['maize'],
  ['none'],
  ['maize', 'none'],
  ['maize', 'rice'],
  ['maize', 'rice', 'none'],
];

const outcomeOf = (fields, answers) => {
  const result = validateAnswers({ fields }, answers, { capturedAt: CAPTURED_AT });
  return [Object.keys(result.problems), result.answers];
};

const assertAcceptsTheSame = (type, answers) => (constraint) => {
  const { fields } = imported([row(type, 'q', { constraint })]);
  const asWritten = [{ ...imported([row(type, 'q')]).fields[0], ...check(constraint) }];
  const amounts = (fields[0].specialValues ?? []).map(({ value }) => [
    { ...fields[0], ...asAmount(fields[0], value) },
  ]);
  for (const variant of [fields, ...amounts]) {
    for (const q of answers)
      assert.deepEqual(outcomeOf(variant, { q }), outcomeOf(asWritten, { q }));
    // Bounds that no answer can meet are the author's to fix.
    const isPossible = answers.some((q) => outcomeOf(asWritten, { q })[0].length === 0);
    if (isPossible) assert.deepEqual(findFormProblems({ fields: variant }), []);
  }
};

test('limits and special values accept just what the constraint does, also as amounts', () => {
  const onNumber = formulasOf(wordsOf(['.'], OPS, NUMBERS));
  const withCodes = fc.oneof(
    onNumber,
    onNumber.map((one) => `(${one}) or . = 98 or . = 99 or . = -99`),
  );
  const onChoices = formulasOf(
    fc.oneof(
      wordsOf(['count-selected(.)'], OPS, [0, 1, 2, 3]),
      fc.constantFrom("selected(., 'none')", "not(selected(., 'none') and count-selected(.) > 1)"),
    ),
  );
  for (const [type, formulas, answers] of [
    ['integer', withCodes, [...NUMBERS, 8, 31, 97]],
    ['decimal', withCodes, [...NUMBERS, 0.5, 98.5]],
    ['select_multiple crops', onChoices, CROPS],
  ]) {
    fc.assert(fc.property(formulas, assertAcceptsTheSame(type, answers)), {
      seed: 17,
      numRuns: 100,
    });
  }
});

test('a condition that takes the visual shape holds just when its formula does', () => {
  const leaf = fc.oneof(
    wordsOf(['${n}', '${coded}'], OPS, [0, 7, 99, "''"]),
    wordsOf(['${one}', '${word}'], ['=', '!='], ["'yes'", "'no'", "''", 1]),
    fc.constantFrom("selected(${many}, 'rice')", "selected(${one}, 'no')", "${many} = 'rice'"),
  );
  const answers = fc.record(
    {
      n: fc.constantFrom(0, 7, 8),
      coded: fc.constantFrom(0, 7, 99),
      one: fc.constantFrom('yes', 'no'),
      word: fc.constantFrom('yes', '1'),
      many: fc.constantFrom(['rice'], ...CROPS),
      q: fc.constant('shown'),
    },
    { requiredKeys: ['q'] },
  );
  const property = fc.property(
    formulasOf(leaf),
    fc.array(answers, { minLength: 8 }),
    (relevant, sets) => {
      const { fields } = imported([
        row('integer', 'n'),
        row('integer', 'coded', { constraint: '. <= 30 or . = 99' }),
        row('select_one yn', 'one'),
        row('text', 'word'),
        row('select_multiple crops', 'many'),
        row('text', 'q', { relevant }),
      ]);
      const asWritten = fields.with(-1, { ...fields.at(-1), showIf: { formula: relevant } });
      sets.forEach((set) => assert.deepEqual(outcomeOf(fields, set), outcomeOf(asWritten, set)));
    },
  );
  fc.assert(property, { seed: 17, numRuns: 150 });
});
