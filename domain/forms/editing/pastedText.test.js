import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { optionsInTable, readPastedTable } from './pastedTable.js';
import { readPastedQuestions } from './pastedText.js';

const readPastedOptions = (text) => optionsInTable(readPastedTable(text, 3));

const PAIRS = [
  { value: '1', label: 'Piped water' },
  { value: '2', label: 'Well, dug' },
];

test('each line is an option, whatever the line endings, padding and empty lines', () => {
  assert.deepEqual(
    readPastedOptions('\r\n Bamako \r\n\r\nSão\u00a0Tomé\t\rWell, dug\n"A" road\n'),
    [{ label: 'Bamako' }, { label: 'São Tomé' }, { label: 'Well, dug' }, { label: '"A" road' }],
  );
});

test('two columns are values and labels, in either order, with or without a header', () => {
  for (const text of [
    '1\tPiped water\n2\tWell, dug\n',
    'Piped water\t1\r\nWell, dug\t2',
    'Water sources\n\nName\tlabel::English\n1\tPiped water\n2\tWell, dug',
    'Libellé\tCode\n"Piped\nwater"\t1\n\t\nWell, dug\t2',
  ]) {
    assert.deepEqual(readPastedOptions(text), PAIRS);
  }
  assert.deepEqual(readPastedOptions('ML01\tkayes'), [{ value: 'ML01', label: 'kayes' }]);
});

test('of code, district and village, the villages are the options, however the rows are parted', () => {
  const rows = [
    ['101', 'Kita', 'Badinko'],
    ['102', 'Kita', 'Sebekoro'],
    ['103', '', 'Toukoto'],
  ];
  for (const separator of ['\t', ';', ', ']) {
    for (const header of [[], [['Code', 'District', 'Village']]]) {
      const text = [...header, ...rows].map((cells) => cells.join(separator)).join('\n');
      assert.deepEqual(
        readPastedOptions(text),
        rows.map(([value, , label]) => ({ value, label })),
      );
    }
  }
});

test('a pasted questionnaire gives sections, questions and their options', () => {
  const entries = readPastedQuestions(
    '# Water\nQ1. Main source *\n- Well\n- Tap\n\n1.2 Treated?\na) Yes\nb) No\n3) Uses\n☐ Cooking\n5 litre cans owned',
  );
  assert.deepEqual(
    entries.map(({ kind, label, type, required, options }) =>
      [type ?? kind, label, required && '*', options?.map(({ value }) => value)].filter(Boolean),
    ),
    [
      ['section', 'Water'],
      ['select', 'Main source', '*', ['well', 'tap']],
      ['yesno', 'Treated?'],
      ['multiselect', 'Uses', ['cooking']],
      ['question', '5 litre cans owned'],
    ],
  );
});

test('words that look like a heading or a number stay in their question', () => {
  const labels = ['# of children', '# d’enfants', 'CD4 count', '1.5 litre bottles owned'];
  assert.deepEqual(
    readPastedQuestions([...labels, 'Q2 Age', '2.3 العمر', 'Q4. age'].join('\n')).map(
      ({ kind, label }) => [kind, label],
    ),
    [...labels, 'Age', 'العمر', 'age'].map((label) => ['question', label]),
  );
});

test('any text gives options and questions, and no option is blank', () => {
  const text = fc.string({ unit: fc.constantFrom(...'a1 "\t\n\r-#*.)☐é') });
  fc.assert(
    fc.property(text, (pasted) => {
      assert.ok(readPastedOptions(pasted).every(({ label }) => label.trim() !== ''));
      assert.ok(readPastedQuestions(pasted).every(({ label }) => typeof label === 'string'));
    }),
    { seed: 3, numRuns: 500 },
  );
});
