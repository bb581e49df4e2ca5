import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { validateAnswers } from '../../../domain/answers/validateAnswers.js';
import { visibleKeys } from '../../../domain/answers/visibility.js';
import { findFormProblems } from '../../../domain/forms/findFormProblems.js';
import { choicesOf, workbookOf } from '../../../tests/support/workbooks.js';
import { importWorkbook } from '../import/importWorkbook.js';

/*
 * Each random expression comes as its `text` and as `run(answers)`, which follows XPath 1.0
 * directly: an answer is a string, blank when there is none, and numbers are made from strings.
 */
const stringOf = (answer) => [answer ?? []].flat().join(' ');
const numberOf = (value) => (value === '' ? NaN : Number(value));
const equals = (a, b) => ([a, b].some(Number.isFinite) ? numberOf(a) === numberOf(b) : a === b);
const OPERATORS = {
  '=': equals,
  '!=': (a, b) => !equals(a, b),
  '<': (a, b) => numberOf(a) < numberOf(b),
  '<=': (a, b) => numberOf(a) <= numberOf(b),
  '>': (a, b) => numberOf(a) > numberOf(b),
  '>=': (a, b) => numberOf(a) >= numberOf(b),
};

const read = (key) => ({
  text: key === 'self' ? '.' : `\${${key}}`,
  run: (answers) => stringOf(answers[key]),
});
const count = (key) => ({
  text: `count-selected(${read(key).text})`,
  run: (answers) => answers[key]?.length ?? 0,
});
const literal = (value) => ({
  text: typeof value === 'string' ? `'${value}'` : String(value),
  run: () => value,
});
const oneOf = (make, ...values) => fc.constantFrom(...values).map(make);

const comparison = (lefts, rights, operators = Object.keys(OPERATORS)) =>
  fc
    .tuple(lefts, fc.constantFrom(...operators), rights, fc.boolean())
    .map(([a, op, b, isTurned]) => {
      const [left, right] = isTurned ? [b, a] : [a, b];
      return {
        text: `${left.text} ${op} ${right.text}`,
        run: (answers) => OPERATORS[op](left.run(answers), right.run(answers)),
      };
    });
const selected = (key) =>
  fc.constantFrom('a', 'b', 'none', 'absent').map((name) => ({
    text: `selected(${read(key).text}, '${name}')`,
    run: (answers) => (answers[key] ?? []).includes(name),
  }));

const expressionOf = (...leaves) =>
  fc.letrec((tie) => ({
    any: fc.oneof(
      { maxDepth: 3 },
      fc.oneof(...leaves),
      tie('pair'),
      tie('pair'),
      tie('not'),
      tie('if'),
    ),
    pair: fc.tuple(tie('any'), fc.boolean(), tie('any')).map(([a, isAnd, b]) => ({
      text: `(${a.text} ${isAnd ? 'and' : 'or'} ${b.text})`,
      run: (answers) =>
        isAnd ? a.run(answers) && b.run(answers) : a.run(answers) || b.run(answers),
    })),
    not: tie('any').map((a) => ({ text: `not(${a.text})`, run: (answers) => !a.run(answers) })),
    if: fc.tuple(tie('any'), tie('any'), tie('any')).map(([a, b, c]) => ({
      text: `if(${a.text}, ${b.text}, ${c.text})`,
      run: (answers) => (a.run(answers) ? b : c).run(answers),
    })),
  })).any;

const NUMBERS = oneOf(literal, -1, 0, 2, 2.5, 20, 96, 99, '2', '');
const EARLIER = [
  comparison(oneOf(read, 'age', 'size', 'rank'), NUMBERS),
  comparison(oneOf(read, 'age'), oneOf(read, 'size')),
  comparison(oneOf(read, 'word', 'crops', 'rank'), oneOf(literal, 'a', 'none', ''), ['=', '!=']),
  comparison(oneOf(count, 'crops'), oneOf(literal, 0, 1, 2)),
  selected('crops'),
];

const SURVEY = [
  { type: 'integer', name: 'age', label: 'Age', constraint: '(. >= 0 and . <= 20) or . = 99' },
  { type: 'decimal', name: 'size', label: 'Size', constraint: '. >= 0 or . = -1' },
  { type: 'select_one ranks', name: 'rank', label: 'Rank' },
  { type: 'select_multiple crops', name: 'crops', label: 'Crops' },
  { type: 'text', name: 'word', label: 'Word' },
];
const CHOICES = choicesOf({ ranks: [0, 2, 99, 'none'], crops: ['a', 'b', 'c', 'none'] });
const CROPS = fc.subarray(['a', 'b', 'c', 'none'], { minLength: 1 });
const ANSWERS = fc.record(
  {
    age: fc.constantFrom(0, 2, 20, 99),
    size: fc.constantFrom(-1, 0, 2, 2.5, 99),
    rank: fc.constantFrom('0', '2', '99', 'none'),
    crops: CROPS,
    word: fc.constantFrom('a', 'b'),
  },
  { requiredKeys: [] },
);

/**
 * Imports a workbook with a row for each expression. A row that is not in the report must agree
 * with XPath, and one that is must let through at least as much.
 */
const assertSameMeaning = ({ expressions, self, toRow, allows }) => {
  const cases = fc.tuple(ANSWERS, self).map(([answers, own]) => ({ ...answers, self: own }));
  const property = fc.property(
    fc.array(expressions, { minLength: 25, maxLength: 25 }),
    fc.array(cases, { minLength: 25, maxLength: 25 }),
    (list, answerSets) => {
      const rows = list.map(({ text }, at) => ({ name: `q${at}`, label: 'Q', ...toRow(text) }));
      const { form, report } = importWorkbook(
        workbookOf({ survey: [...SURVEY, ...rows], choices: CHOICES }),
      );
      assert.equal(
        findFormProblems(form).length,
        report.filter(({ effect }) => effect === 'mustFix').length,
      );
      list.forEach(({ text, run }, at) => {
        const key = `q${at}`;
        const isWeakened = report.some(
          ({ name, cause, code }) => name === key && (cause || code === 'checkSkipped'),
        );
        for (const answers of answerSets) {
          const expected = run(answers);
          if (expected || !isWeakened) {
            assert.equal(
              allows(form, key, answers),
              expected,
              `${text} with ${JSON.stringify(answers)}`,
            );
          }
        }
      });
    },
  );
  fc.assert(property, { seed: 8, numRuns: 25, endOnFailure: true });
};

const accepts = (form, key, { self, ...answers }) =>
  !validateAnswers(form, { ...answers, [key]: self }, { capturedAt: '2025-03-01T12:00:00Z' })
    .problems[key];

test('an imported condition shows a question exactly when XPath would', () => {
  assertSameMeaning({
    expressions: expressionOf(...EARLIER),
    self: fc.constant(undefined),
    toRow: (relevant) => ({ type: 'text', relevant }),
    allows: (form, key, answers) => visibleKeys(form, answers).has(key),
  });
});

for (const type of ['integer', 'decimal']) {
  test(`an imported constraint accepts the ${type}s that XPath would`, () => {
    const own = comparison(oneOf(read, 'self'), NUMBERS);
    const withOthers = comparison(oneOf(read, 'self'), oneOf(read, 'age', 'size'));
    assertSameMeaning({
      expressions: expressionOf(own, own, own, own, withOthers, EARLIER[0]),
      self: fc.constantFrom(
        -2,
        -1,
        0,
        1,
        2,
        3,
        20,
        21,
        96,
        97,
        99,
        100,
        type === 'decimal' ? 2.5 : 5,
      ),
      toRow: (constraint) => ({ type, constraint }),
      allows: accepts,
    });
  });
}

test('an imported constraint accepts the choices that XPath would', () => {
  const size = comparison(oneOf(count, 'self'), oneOf(literal, 0, 1, 2, 3));
  const whole = comparison(oneOf(read, 'self'), oneOf(literal, 'none'), ['=', '!=']);
  assertSameMeaning({
    expressions: expressionOf(selected('self'), selected('self'), size, size, whole, EARLIER[0]),
    self: CROPS,
    toRow: (constraint) => ({ type: 'select_multiple crops', constraint }),
    allows: accepts,
  });
});
