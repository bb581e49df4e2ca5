import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { fillInOdk, loadInOdk, readFromOdk } from '../../../tests/oracle/odk.js';
import { xformOf } from '../../../tests/oracle/xform.js';
import { field, open, storedFor } from '../../../tests/support/drafts.js';
import { ARITHMETIC_OPS, DATE_UNITS, formulaOf, ROW_MEASURES } from './recipes.js';

// ODK's engine reads a date as midnight in the machine's zone, so one with summer time is the harder case.
process.env.TZ = 'America/New_York';

const counted = (key, section) =>
  field(key, 'number', { section, max: 90, specialValues: [{ value: 99, label: 'Unknown' }] });

const BASE = {
  sections: [{ key: 'members', title: 'Members', repeat: {} }],
  fields: [
    ...[counted('a'), counted('b'), field('born', 'date'), field('seen', 'date')],
    ...[field('owns', 'multiselect', { options: ['radio', 'cart'] }), counted('age', 'members')],
  ],
};
const [A, B] = [{ field: 'a' }, { field: 'b' }];
const YOUNG = { field: 'age', op: 'lt', otherField: 'a' };

const RECIPES = [
  { kind: 'sum', terms: [{ ...A, weight: 0.5 }, B] },
  { kind: 'points', terms: [{ field: 'owns', scores: [{ value: 'radio', points: 3 }] }] },
  {
    kind: 'cases',
    cases: [{ when: { ...A, op: 'lt', value: 5 }, result: B }],
    otherwise: { text: "l'autre" },
  },
  ...ROW_MEASURES.map((measure) => ({
    kind: 'rows',
    rows: 'members',
    field: 'age',
    where: YOUNG,
    measure,
    decimals: 1,
  })),
]
  .flatMap((recipe) => [recipe, { ...recipe, skipsMissing: true }])
  .concat(
    ARITHMETIC_OPS.map((op) => ({ kind: 'arithmetic', left: A, op, right: B, decimals: 2 })),
    DATE_UNITS.map((unit) => ({
      kind: 'dates',
      from: { field: 'born' },
      to: { field: 'seen' },
      unit,
    })),
    { kind: 'bands', ...A, bands: [{ op: 'lte', limit: 3, result: 'Low' }], otherwise: 'High' },
    { kind: 'join', parts: [A, { text: 'of' }, B], separator: ', ' },
  );

test('each recipe gives in ODK’s engine what it gives here', async () => {
  const results = RECIPES.map((recipe, at) =>
    field(recipe.kind + at, 'calculated', { formula: formulaOf(recipe, BASE) }),
  );
  const form = { ...BASE, fields: [...BASE.fields, ...results] };
  const [draft, openRecord] = [open(form.fields, form), await loadInOdk(xformOf(form))];
  const number = fc.constantFrom(0, 3, 7, 99, undefined);
  const date = fc.constantFrom('2020-02-29', '2023-07-15', '2024-02-28', '2025-11-30', undefined);
  const answers = fc.record({
    ...{ a: number, b: number, born: date, seen: date },
    owns: fc.subarray(['radio', 'cart']),
    members: fc.array(fc.record({ age: number }), { maxLength: 3 }),
  });
  const resultsIn = (values) => results.map(({ key }) => `${key} ${values[key] ?? ''}`);

  fc.assert(
    fc.property(answers, (given) => {
      const record = openRecord();
      fillInOdk(record, given);
      assert.deepEqual(resultsIn(storedFor(draft, given)), resultsIn(readFromOdk(record).values));
    }),
    { seed: 3, numRuns: 25 },
  );
});
