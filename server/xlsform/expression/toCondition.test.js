/* eslint-disable no-template-curly-in-string -- XLSForm writes references as ${name} */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { findDraftProblem } from '../../../domain/forms/findDraftProblem.js';
import messages from '../../../domain/xlsform/messages.js';
import { closeGaps, gap, isSettled } from './logic.js';
import { toCondition } from './toCondition.js';

const choices = (...names) => new Map(names.map((name) => [name, name]));
const QUESTIONS = new Map(
  [
    { field: { key: 'q', type: 'select' }, choices: choices('x', 'y', '1', '2', "l'eau") },
    { field: { key: 'm', type: 'multiselect' }, choices: choices('a', 'b') },
    { field: { key: 'n', type: 'number' } },
    { field: { key: 'age', type: 'number', specialValues: [{ value: 99 }] } },
    { field: { key: 't', type: 'text' } },
    { field: { key: 'd', type: 'date' } },
  ].map((question) => [question.field.key, { name: question.field.key, ...question }]),
);
const scope = {
  find: (name) =>
    QUESTIONS.has(name) ? { question: QUESTIONS.get(name) } : gap('unknownName', { name }),
  fieldOf: (key) => QUESTIONS.get(key).field,
};
const is = (field, op, value) => ({ field, op, ...(value !== undefined && { value }) });

const TRANSLATIONS = [
  ["${q} != 'x'", { not: is('q', 'eq', 'x') }],
  ["${q} != '' and ${q} != 'x'", is('q', 'ne', 'x')],
  ['${q} = ""', { not: is('q', 'answered') }],
  ['string-length(${q}) = 0', { not: is('q', 'answered') }],
  ['${q}=1', is('q', 'eq', '1')],
  ['${q} >= 1', { any: [is('q', 'eq', '1'), is('q', 'eq', '2')] }],
  ['${q} = ‘x’', is('q', 'eq', 'x')],
  ["${q} = 'x’ or ${q} = ‘y'", { any: [is('q', 'eq', 'x'), is('q', 'eq', 'y')] }],
  ['${q} = "l’eau"', is('q', 'eq', "l'eau")],
  ["${t} = 'l’eau'", is('t', 'eq', 'l’eau')],
  ["selected (../m, 'a')", is('m', 'has', 'a')],
  ['/data/home/n > -2 * 3', is('n', 'gt', -6)],
  ['18 <= ${n}\nAND count-selected(${m}) > 0', { all: [is('n', 'gte', 18), is('m', 'answered')] }],
  ['${age} > 18', { any: [is('age', 'gt', 18), is('age', 'eq', 99)] }],
  ['${age} > 18 and ${age} != 99', is('age', 'gt', 18)],
  ["${d} < date('2024-02-29')", is('d', 'lt', '2024-02-29')],
  ["selected(${m}, 'a') = false()", { not: is('m', 'has', 'a') }],
  [
    '${n} = 1 or ${n} = 2 and ${t}',
    { any: [is('n', 'eq', 1), { all: [is('n', 'eq', 2), is('t', 'answered')] }] },
  ],
];
for (const [source, condition] of TRANSLATIONS) {
  test(`translates ${JSON.stringify(source)}`, () =>
    assert.deepEqual(toCondition(source, scope), condition));
}

const CAUSES = [
  ["regex(${t}, '^\\d{4}$')", 'function'],
  ['${n} + 1 > 2', 'arithmetic'],
  ["instance('towns')/root/item[name = ${q}]/size > 3", 'lookup'],
  ['${missing} = 1', 'unknownName'],
  ['${t} > 5', 'comparison'],
  ['${d} < today()', 'today'],
  ['count-selected(${m}) > 1', 'size'],
  ['. > 1', 'self'],
  ['${n} == 1', 'syntax'],
  ["(${q} = 'x'", 'syntax'],
];
for (const [source, code] of CAUSES) {
  test(`says why it cannot carry ${source}`, () =>
    assert.deepEqual(closeGaps(toCondition(source, scope)).cause.code, code));
}

test('a part that cannot be carried never hides a question', () => {
  const carried = (source) => closeGaps(toCondition(source, scope)).condition;
  assert.deepEqual(carried("${q} = 'x' and ${n} + 1 > 2"), is('q', 'eq', 'x'));
  assert.equal(carried("${q} = 'x' or ${n} + 1 > 2"), true);
  assert.equal(carried("not(${q} = 'x' and ${n} + 1 > 2)"), true);
});

const assertConditionOrCause = (source) => {
  const { condition, cause } = closeGaps(toCondition(source, scope));
  assert.ok(!cause || messages[cause.code]);
  if (isSettled(condition)) return;
  const problem = findDraftProblem({ fields: [{ type: 'text', showIf: condition }] });
  assert.ok(!problem || problem.code === 'conditionTooDeep', JSON.stringify(condition));
};

test('any text gives a condition or a cause', () => {
  const pieces = fc.constantFrom(
    ...[...QUESTIONS.keys()].map((name) => `\${${name}}`),
    ..."( ) , . .. / [ ] @ | = != < >= + - * div mod and or 1 0 2.5 'x' '' ‘ \" ${ } not( if(".split(
      ' ',
    ),
    ...'selected( count-selected( today() date( concat( true() constructor( contains('.split(' '),
  );
  const atom = fc.constantFrom(
    '${q}',
    '${m}',
    '${age}',
    '${n}',
    '${t}',
    '${d}',
    '.',
    '1',
    "'a'",
    "''",
    'today()',
  );
  const { wellFormed } = fc.letrec((tie) => ({
    wellFormed: fc.oneof({ maxDepth: 4 }, atom, tie('call'), tie('operation')),
    call: fc
      .tuple(
        fc.constantFrom(
          ...'not if selected contains count-selected string-length date concat boolean'.split(' '),
        ),
        fc.array(tie('wellFormed'), { maxLength: 3 }),
      )
      .map(([name, args]) => `${name}(${args.join(', ')})`),
    operation: fc
      .tuple(
        tie('wellFormed'),
        fc.constantFrom(...'= != < >= and or - div |'.split(' ')),
        tie('wellFormed'),
      )
      .map((parts) => `(${parts.join(' ')})`),
  }));
  const soup = fc.array(pieces, { maxLength: 12 }).map((parts) => parts.join(' '));
  const sources = fc.oneof(fc.string({ unit: 'binary' }), soup, wellFormed, wellFormed);
  fc.assert(fc.property(sources, assertConditionOrCause), { seed: 8, numRuns: 10_000 });
});

test('expressions that are very long or very deep give a cause', () => {
  const nest = (wrap, times) => Array.from({ length: times }).reduce(wrap, '${n} = 1');
  const sources = [
    '('.repeat(30_000),
    `${'-'.repeat(30_000)}1`,
    `${'${n} = '.repeat(4000)}1`,
    `${'${n} = 1 or '.repeat(9000)}\${n} = 2`,
    `1${' '.repeat(30_000)}?`,
    nest((inner) => `not(${inner})`, 5000),
    nest((inner) => `if(${inner}, \${t}, \${q})`, 60),
    nest((inner) => `(${inner}) = not(\${t})`, 60),
  ];
  for (const source of sources)
    assert.ok(closeGaps(toCondition(source, scope)).cause, source.slice(0, 30));
});
