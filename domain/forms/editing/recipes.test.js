/* eslint-disable no-template-curly-in-string -- formulas name questions so */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { codesOf, field, fieldOf, idOf, open, storedFor } from '../../../tests/support/drafts.js';
import { validateAnswers } from '../../engine/index.js';
import { changeItem, itemOf, setKey } from './items.js';
import { newRecipe, resultTypeOfRecipe } from './newRecipes.js';
import { openDraft } from './openDraft.js';
import { patternOf, patternOfShape, patternRule, READY_PATTERNS, shapeOf } from './readyChecks.js';
import { findRecipeProblems } from './recipeProblems.js';
import { formulaOf, RECIPE_KINDS } from './recipes.js';
import { scopeIn } from './scope.js';
import { moveToSection, removeItem } from './structure.js';
import { toForm } from './toForm.js';

const counted = (key, section) =>
  field(key, 'number', { section, max: 90, specialValues: [{ value: 99, label: 'Unknown' }] });

const BASE = open(
  [
    ...[
      counted('a'),
      counted('b'),
      field('owns', 'yesno'),
      field('born', 'date'),
      field('seen', 'date'),
    ],
    ...[field('first', 'text'), field('last', 'text'), field('town', 'select', { list: 'towns' })],
    field('assets', 'multiselect', { options: ['radio', 'bike', 'cart'] }),
    ...[counted('age', 'members'), counted('pay', 'work'), field('result', 'calculated')],
  ],
  {
    sections: [
      { key: 'members', title: 'Members', repeat: {} },
      { key: 'work', title: 'Work', parent: 'members' },
    ],
    lists: [
      {
        name: 'towns',
        columns: ['name', 'label', 'people', 'code'],
        rows: [['kita', 'Kita', '4900', '012']],
      },
    ],
  },
);
const RESULT = idOf(BASE, 'result');

const withRecipe = (recipe) =>
  changeItem(BASE, RESULT, { recipe, resultType: resultTypeOfRecipe(recipe, toForm(BASE)) });

/** Checks each `[answers, result]`, and that the recipe can be published and opens again as itself. */
const expectResults = (recipe, ...cases) => {
  const draft = withRecipe(recipe);
  assert.deepEqual(codesOf(draft), []);
  const reopened = openDraft(JSON.parse(JSON.stringify(toForm(draft))));
  assert.deepEqual(itemOf(reopened, RESULT).recipe, itemOf(draft, RESULT).recipe);
  for (const [answers, result] of cases)
    assert.equal(storedFor(draft, answers).result, result, JSON.stringify(answers));
};

const SUM = {
  kind: 'sum',
  terms: [{ field: 'a', weight: 0.1 }, { field: 'b', weight: -2 }, { field: 'owns' }],
};

test('a weighted sum waits for all of its answers, or else counts the missing ones as 0', () => {
  const [whole, unknown] = [
    { a: 3, b: 0, owns: true },
    { a: 99, b: 1, owns: false },
  ];
  expectResults(SUM, [whole, 1.3], [unknown], [{ a: 3 }]);
  expectResults(
    { ...SUM, skipsMissing: true },
    [whole, 1.3],
    [unknown, -2],
    [{ a: 3 }, 0.3],
    [{ a: 99 }],
  );
});

test('points are given for each choice', () => {
  const terms = [
    {
      field: 'assets',
      scores: [
        { value: 'radio', points: 1 },
        { value: 'bike', points: 4 },
      ],
    },
    { field: 'owns', scores: [{ value: false, points: 10 }] },
  ];
  expectResults(
    { kind: 'points', terms },
    [{ assets: ['bike', 'radio'], owns: false }, 15],
    [{ assets: ['cart'], owns: true }, 0],
    [{ owns: false }],
  );
});

test('arithmetic is blank on a blank, a special value or a division by zero', () => {
  const share = {
    kind: 'arithmetic',
    left: { field: 'a' },
    op: 'percent',
    right: { field: 'b' },
    decimals: 2,
  };
  expectResults(
    share,
    [{ a: 1, b: 7 }, 14.29],
    [{ a: 0, b: 7 }, 0],
    [{ a: 1, b: 0 }],
    [{ a: 99, b: 7 }],
    [{ b: 7 }],
  );
  expectResults({ ...share, op: 'minus', right: { number: -2.5 } }, [{ a: 1 }, 3.5]);
});

test('an age counts a year or a month only once its day has come', () => {
  const age = (unit) => ({ kind: 'dates', from: { field: 'born' }, to: { today: true }, unit });
  const born = (date, result) => [{ born: date }, result];
  expectResults(age('years'), born('2022-03-01', 5), born('2022-03-02', 4), born('2024-02-29', 3), [
    {},
  ]);
  expectResults(
    age('months'),
    born('2026-09-01', 6),
    born('2026-09-02', 5),
    born('2022-03-02', 59),
  );
  expectResults(age('weeks'), born('2027-02-15', 2), born('2027-02-16', 1));
  expectResults(
    { ...age('days'), to: { field: 'seen' } },
    [{ born: '2024-02-28', seen: '2024-04-01' }, 33],
    born('2024-02-28'),
  );
});

test('bands hold in any order, and name no blank or special value', () => {
  const bands = [
    { op: 'lt', limit: 35, result: 'N\'est pas "bon"' },
    { op: 'lte', limit: 21, result: 'Poor' },
  ];
  expectResults(
    { kind: 'bands', field: 'a', bands, otherwise: 'Fine' },
    [{ a: 0 }, 'Poor'],
    [{ a: 21 }, 'Poor'],
    [{ a: 21.5 }, bands[0].result],
    [{ a: 35 }, 'Fine'],
    [{ a: 99 }],
    [{}],
  );
});

test('"otherwise" waits for the answers that its cases read', () => {
  const cases = [{ when: { field: 'a', op: 'lt', value: 18 }, result: { text: '1' } }];
  const recipe = { kind: 'cases', cases, otherwise: { field: 'b' } };
  expectResults(
    recipe,
    [{ a: 3 }, 1],
    [{ a: 18, b: 7 }, 7],
    [{ a: 18, b: 99 }],
    [{ a: 99, b: 7 }],
    [{ b: 7 }],
  );
  expectResults({ ...recipe, skipsMissing: true }, [{ b: 7 }, 7]);
});

test('rows are counted and totalled under a condition, without blanks and special values', () => {
  const members = [
    { age: 3, pay: 10 },
    { age: 4, pay: 99 },
    { age: 0, pay: 5 },
    { age: 99, pay: 1 },
    { pay: 2 },
    { age: 2 },
  ];
  const over = (measure, skipsMissing = true) => ({
    kind: 'rows',
    rows: 'members',
    field: 'pay',
    where: { field: 'age', op: 'lt', value: 5 },
    measure,
    skipsMissing,
  });
  expectResults(over('count'), [{ members }, 4], [{}, 0]);
  expectResults(over('sum'), [{ members }, 15], [{}, 0], [{ members: [members[1]] }]);
  expectResults(over('sum', false), [{ members }], [{ members: [members[0], members[3]] }, 10]);
  expectResults(over('mean'), [{ members }, 7.5], [{}]);
  expectResults(over('max'), [{ members }, 10], [{}]);
});

test('joined text leaves no gap for a blank', () => {
  const parts = [{ field: 'first' }, { field: 'a' }, { text: 'of' }, { field: 'last' }];
  expectResults(
    { kind: 'join', parts, separator: ', ' },
    [{ first: 'Awa', a: 7, last: 'Kita' }, 'Awa, 7, of, Kita'],
    [{ a: 99, last: 'Kita' }, 'of, Kita'],
  );
});

test('a value from a list is a number, unless it is a code', () => {
  const lookup = (column) => ({
    kind: 'lookup',
    list: 'towns',
    keyColumn: 'name',
    field: 'town',
    column,
  });
  expectResults(lookup('people'), [{ town: 'kita' }, 4900], [{}]);
  expectResults(lookup('code'), [{ town: 'kita' }, '012']);
});

test('a recipe follows a new key and a new special value, also after it is opened again', () => {
  const reopened = openDraft(toForm(withRecipe(SUM)));
  const id = idOf(reopened, 'a');
  const edited = changeItem(setKey(reopened, id, 'acres'), id, {
    specialValues: [{ value: 98, label: 'Refused' }],
  });
  assert.deepEqual(
    [10, 98].map((acres) => storedFor(edited, { acres, b: 0, owns: false }).result),
    [1, undefined],
  );
});

test('a recipe is flagged once its question is deleted, or has an answer in each row', () => {
  const flagged = (edit, ...rest) => {
    const draft = edit(withRecipe(SUM), idOf(BASE, 'a'), ...rest);
    return findRecipeProblems(draft, toForm(draft)).map(({ code }) => code);
  };
  assert.deepEqual(flagged(setKey, 'acres'), []);
  assert.deepEqual(flagged(removeItem), ['recipeUnfinished']);
  assert.deepEqual(flagged(moveToSection, idOf(BASE, 'members')), ['recipeInRows']);
});

test('a special value is no number of rows', () => {
  const id = idOf(BASE, 'members');
  const draft = openDraft(
    toForm(
      changeItem(withRecipe({ kind: 'rows', rows: 'members', measure: 'count' }), id, {
        rowCount: { kind: 'rowCount', field: 'a' },
      }),
    ),
  );
  assert.ok(itemOf(draft, id).rowCount);
  assert.deepEqual(
    [2, 99].map((a) => storedFor(draft, { a }).result),
    [2, 0],
  );
});

test('a formula that is no longer its recipe’s is kept, and so is one beside any other recipe', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...RECIPE_KINDS, 'constructor'),
      fc.object({ maxDepth: 1 }),
      (kind, rest) => {
        const edited = field('result', 'calculated', {
          recipe: { ...SUM, ...rest, kind },
          formula: '${a} + 1',
        });
        const draft = open([counted('a'), counted('b'), field('owns', 'yesno'), edited]);
        assert.equal(fieldOf(setKey(draft, idOf(draft, 'a'), 'c'), 'result').formula, '${c} + 1');
      },
    ),
    { seed: 3, numRuns: 50 },
  );
});

test('a new recipe starts from the nearest question that fits', () => {
  const form = toForm(BASE);
  const started = (kind) => newRecipe(kind, scopeIn(form, { owner: 'result' }));
  assert.deepEqual(
    [started('dates').from.field, started('bands').field, started('lookup').list],
    ['seen', 'b', 'towns'],
  );
  assert.deepEqual(
    RECIPE_KINDS.filter((kind) => formulaOf(started(kind), form)),
    ['dates', 'rows', 'join'],
  );
});

test('ready checks take what people really type, and refuse the rest', () => {
  const accepted = (pattern, texts) => {
    const form = { fields: [field('text', 'text', { checks: [{ rule: patternRule(pattern) }] })] };
    return texts.filter(
      (text) =>
        !validateAnswers(form, { text }, { capturedAt: '2027-03-01T10:00:00Z' }).problems.text,
    );
  };
  const phones = ['+223 76 12 34 56', '(0712) 345-678', '(+254) 712.345678'];
  assert.deepEqual(
    accepted(READY_PATTERNS.phone, [...phones, '12345', 'call 0712345678', '1'.repeat(16)]),
    phones,
  );
  assert.deepEqual(accepted(READY_PATTERNS.digits, ['007', '7 7', '7a']), ['007']);
  assert.deepEqual(
    accepted(READY_PATTERNS.email, ['a.b+c@aid.co.ke', 'a@b', 'a b@c.org', 'a@b..org']),
    ['a.b+c@aid.co.ke'],
  );
  assert.deepEqual(
    accepted(patternOfShape('HH.@-##'), ['HH.k-07', 'HHxk-07', 'HH.k-071', 'HH.7-07']),
    ['HH.k-07'],
  );
});

test('any shape is read back from its rule', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(..."#@A0-9[]\\$^.({}/é'") }), (shape) => {
      assert.equal(shapeOf(patternOf(patternRule(patternOfShape(shape)))), shape);
    }),
    { seed: 3, numRuns: 300 },
  );
});
