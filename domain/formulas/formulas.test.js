/* eslint-disable no-template-curly-in-string -- formulas name questions so */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { readRecord } from '../engine/index.js';
import { numberLiteral, textLiteral } from './literals.js';
import { parseFormula } from './parseFormula.js';
import { fitsPattern } from './patterns.js';

const fields = [
  { key: 'n', type: 'number' },
  { key: 'blank', type: 'number' },
  { key: 'tools', type: 'multiselect', options: ['Hand pump', 'hoe'] },
  { key: 'here', type: 'gps' },
  { key: 'agreed', type: 'calculated', formula: 'false()' },
];
const answers = { n: 7, tools: ['Hand pump'], here: { lat: 1, lng: 1 }, agreed: false };
const { evaluate } = readRecord({ fields }, answers, {
  capturedAt: '2027-03-01T00:30:00.000+05:30',
});

const RESULTS = [
  ['0.1 + 0.2', 0.3],
  ['100.1 - 100', 0.1],
  ['33.3 + 33.3 + 33.4 = 100', true],
  ['round(100 div 7, 2)', 14.29],
  ['round(1.005, 2)', 1.01],
  ['round(-2.5)', -3],
  ['round(1250, -2)', 1300],
  ['int(0.29 * 100)', 29],
  ['${n}div2 - -1', 4.5],
  ['1 div 0', undefined],
  ['${blank} + 1', undefined],
  ["concat('x', ${blank} * 2)", 'x'],
  ['string(1 div 2000000)', '0.0000005'],
  ['Ethopia', undefined],
  ['/survey/n\u00a0>= 7 AND ${n} < 8', true],
  ["if(${agreed}, 'yes', 'no')", 'no'],
  ["${agreed} = 'false' and ${agreed} = 0", true],
  ['concat(‘a’, “b”)', 'ab'],
  ["join(' ‘, 1, 2)", '1 2'],
  ["'N’Djamena'", 'N’Djamena'],
  ["selected(${tools}, 'Hand pump') and count-selected(${tools}) = 1", true],
  ['today()', '2027-03-01'],
  ['date(today() - 1)', '2027-02-28'],
  ['date(now()) = today()', true],
  ["date('2027-02-30')", undefined],
  ['date-time(decimal-date-time(now()) + 1 div 24)', '2027-03-01T01:30:00.000+05:30'],
  ["round((now() - date-time('2027-02-28T18:00:00Z')) * 24)", 1],
  ["format-date-time(now(), '%e %b %Y %h:%M:%S.%3')", '1 Mar 2027 0:30:00.000'],
  ["decimal-time('18:00')", 0.75],
  ["digest('abc', 'MD5', 'hex')", '900150983cd24fb0d6963f7d28e17f72'],
  ["digest('abc', 'SHA-1')", 'qZk+NkcGgWq6PiVxeFDCbJzQ2J0='],
  ["base64-decode('w6k=')", 'é'],
  ['string-length(concat(uuid(), uuid(4)))', 40],
  ["checklist(2, -1, 1, '1', 0) and weighted-checklist(-1, 3, 1, 3, 0, 9)", true],
  ["distance('0 0', '0 1')", 111318.85],
  ['distance(${here}, ${blank})', undefined],
  ["round(area('0 0; 0 0.001; 0.001 0.001; 0.001 0'))", 12392],
  [
    "geofence(${here}, '0 0; 0 2; 2 2; 2 0; 0 0') and not(geofence('3 1', '0 0; 0 2; 2 2; 2 0'))",
    true,
  ],
  ["regex('12345', '[0-9]{4}')", false],
  ["regex('0712', '^07')", true],
  ["regex('ÉA', '(?i)^\\p{L}a$')", true],
  [`regex('${'a'.repeat(10_000)}!', '(a+)+$')`, false],
];

for (const [formula, result] of RESULTS) {
  test(`${formula.slice(-70)} gives ${result}`, () => {
    assert.equal(parseFormula(formula).problem, undefined);
    assert.equal(evaluate(formula), result);
  });
}

test('a formula that cannot be read says where', () => {
  const faultIn = (formula) => {
    const { code, params } = parseFormula(formula).problem;
    return [code, params.at];
  };
  assert.deepEqual(faultIn('${a} == 1'), ['formulaUnexpected', 6]);
  assert.deepEqual(faultIn('if(${a}, 1'), ['formulaUnfinished', 10]);
  assert.deepEqual(faultIn("${a} = 'x"), ['formulaOpenQuote', 7]);
  for (const long of ['('.repeat(5000), '-'.repeat(5000), `1${'+1'.repeat(5000)}`]) {
    assert.equal(faultIn(long)[0], 'formulaTooLong');
  }
});

test('any run of symbols is either refused or worked out', () => {
  const parts = [
    "'a'",
    '${n}',
    'and',
    'div',
    'count(',
    'if(',
    'n',
    '1',
    '..',
    '//',
    '::',
    ...'()[]/*|.,-=< @',
  ];
  const property = fc.property(fc.array(fc.constantFrom(...parts), { maxLength: 8 }), (chosen) => {
    const formula = chosen.join('');
    const { problem } = parseFormula(formula);
    assert.ok(
      problem ? problem.params.at <= formula.length : typeof evaluate(formula) !== 'object',
    );
  });
  fc.assert(property, { seed: 17, numRuns: 3000 });
});

test('any text or number can be written as a formula that gives it back', () => {
  const text = fc.string({ unit: fc.constantFrom(...'a \'"’“${}\n'), minLength: 1 });
  const number = fc.double({ noNaN: true, noDefaultInfinity: true });
  const property = fc.property(text, number, (words, amount) => {
    assert.equal(evaluate(textLiteral(words)), words);
    assert.ok(evaluate(numberLiteral(amount)) === amount && !numberLiteral(amount).includes('e'));
  });
  fc.assert(property, { seed: 17, numRuns: 500 });
});

test("patterns fit the texts that they fit in JavaScript's own matcher", () => {
  const { pattern } = fc.letrec((tie) => ({
    pattern: fc.oneof(
      { maxDepth: 4 },
      fc.constantFrom('a', 'b', '.', '[^a]', '\\d', '\\b', '(a|1)\\1'),
      fc
        .tuple(tie('pattern'), fc.constantFrom('', '|'), tie('pattern'))
        .map((parts) => parts.join('')),
      fc
        .tuple(tie('pattern'), fc.constantFrom('*', '+', '?', '{2}', '{1,2}'))
        .map(([inner, times]) => `(?:${inner})${times}`),
      fc
        .tuple(fc.constantFrom('=', '!', '<=', '<!'), tie('pattern'))
        .map(([kind, inner]) => `(?${kind}${inner})`),
    ),
  }));
  const isPlain = (source) => source.split('\\1').length <= 2 && !/\(\?<.*\\1/.test(source);
  const text = fc.string({ unit: fc.constantFrom(...'ab1 '), maxLength: 6 });
  const property = fc.property(pattern.filter(isPlain), text, (source, typed) => {
    for (const whole of [`^(?:${source})`, `(?:${source})$`]) {
      assert.equal(
        fitsPattern(typed, whole, () => {}),
        new RegExp(whole).test(typed),
      );
    }
  });
  fc.assert(property, { seed: 17, numRuns: 1500 });
});
