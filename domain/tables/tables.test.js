/* eslint-disable no-template-curly-in-string -- formulas name questions so */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { cellOf, tableRowsOf } from './cells.js';
import { describeTables } from './describeTables.js';

const versionsOf = (...forms) =>
  forms.map((form, at) => ({ formId: 'f', version: at + 1, name: 'Survey', ...form }));

const answerColumns = ({ columns }) => columns.filter(({ key }) => key);

const cellsIn = (table, formVersion, answers) =>
  tableRowsOf(table, { id: 'r', formId: 'f', formVersion, answers }).map((row) =>
    answerColumns(table).map((column) => cellOf(column, row)),
  );

test('a column has its type, and its newest label in the language asked for', () => {
  const translations = { French: { label: 'Cultures' } };
  const form = {
    languages: ['English', 'French'],
    lists: [
      { name: 'crops', columns: ['name', 'label', 'label::French'], rows: [['1', 'Rice', 'Riz']] },
    ],
    fields: [
      { key: 'crops', type: 'multiselect', label: 'Crops', list: 'crops', translations },
      { key: 'kinds', type: 'calculated', formula: 'count-selected(${crops})' },
      { key: 'code', type: 'calculated', formula: '1' },
      { key: 'thanks', type: 'note', label: 'Thank them' },
    ],
  };
  const earlier = { fields: [{ key: 'code', type: 'calculated', formula: "'a'", label: 'Old' }] };
  const [table] = describeTables(versionsOf(earlier, form), 'French');
  assert.deepEqual(
    answerColumns(table).map(({ heading, type, label, option }) => [
      heading,
      type,
      option?.label ?? label,
    ]),
    [
      ['code', 'text', 'code'],
      ['crops', 'multiselect', 'Cultures'],
      ['crops/1', 'tick', 'Riz'],
      ['kinds', 'number', 'kinds'],
    ],
  );
});

test('a long list gives no column for each choice', () => {
  const rows = Array.from({ length: 301 }, (_, n) => [`v${n}`]);
  const fields = [{ key: 'villages', type: 'multiselect', label: 'Villages', list: 'all' }];
  const [table] = describeTables(
    versionsOf({ fields, lists: [{ name: 'all', columns: ['name'], rows }] }),
  );
  assert.deepEqual(cellsIn(table, 1, { villages: ['v1', 'v7'] }), [['v1; v7']]);
});

test('each record is read where its own version put a question or a repeat', () => {
  const age = { key: 'age', type: 'number', label: 'Age' };
  const people = { key: 'people', title: 'People', repeat: {} };
  const fields = [{ ...age, section: 'people' }];
  const nested = [
    { key: 'homes', title: 'Homes', repeat: {} },
    { ...people, parent: 'homes' },
  ];
  const [records, rows] = describeTables(
    versionsOf({ fields: [age] }, { fields, sections: [people] }, { fields, sections: nested }),
  );
  const answers = [
    { age: 1 },
    { people: [{ age: 2 }, {}] },
    { homes: [{ people: [{ age: 3 }] }, {}, { people: [{ age: 4 }] }] },
  ];
  const cellsOf = (table) => answers.flatMap((given, at) => cellsIn(table, at + 1, given));
  assert.deepEqual(cellsOf(records), [
    [1, null, null],
    [null, 2, null],
    [null, null, 3],
  ]);
  assert.deepEqual(cellsOf(rows), [[2], [null], [3], [4]]);
});

test('no two columns of a table share a heading, whatever the keys', () => {
  const names = ['id', 'lat', 'status', 'answers', 'submissionId', 'mocked', 'rowId'];
  const anyField = fc.record({
    key: fc.constantFrom(...names),
    type: fc.constantFrom('text', 'gps', 'multiselect'),
    options: fc.constant(names),
    section: fc.constantFrom('rows', undefined),
  });
  const property = fc.property(
    fc.uniqueArray(anyField, { selector: ({ key }) => key }),
    (fields) => {
      const tables = describeTables(
        versionsOf({ fields, sections: [{ key: 'rows', repeat: {} }] }),
      );
      for (const { columns } of tables) {
        assert.equal(new Set(columns.map(({ heading }) => heading)).size, columns.length);
      }
      const whole = tables
        .flatMap(answerColumns)
        .filter(({ key, part, option }) => key !== 'rows' && !part && !option);
      assert.equal(whole.length, fields.length);
    },
  );
  fc.assert(property, { seed: 2, numRuns: 300 });
});
