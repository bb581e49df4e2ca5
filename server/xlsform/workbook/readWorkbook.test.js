/* eslint-disable no-template-curly-in-string -- XLSForm writes references as ${name} */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as SheetJS from '@e965/xlsx';
import { workbookOf } from '../../../tests/support/workbooks.js';
import { importWorkbook } from '../import/importWorkbook.js';
import { findExcess } from '../../tables/measureZip.js';

const HEADER = ['type', 'name', 'label', 'required', 'relevant'];
const ROWS = [
  ['select_one sizes', 'size', 'Größe 井戸', 'yes'],
  ['text', 'why', 'Why?', '', "${size} = '2'"],
];
const CHOICES = [
  ['list_name', 'name', 'label'],
  ['sizes', '1', 'Small'],
  ['sizes', '2', '50%'],
];
const CLEAN = { survey: [HEADER, ...ROWS], choices: CHOICES };
const withHeader = (...header) => workbookOf({ ...CLEAN, survey: [header, ...ROWS] });
const blank = { t: 's', v: '', z: '@' };

const SAVED_AS = {
  'an .xls file': () => workbookOf(CLEAN, { bookType: 'biff8' }),
  'other letter case and stray spaces': () =>
    workbookOf({
      ' Survey ': [[' Type', 'NAME', 'Label\u00a0', 'Required ', 'Relevant'], ...ROWS],
      CHOICES: [['List  Name', 'Name ', 'LABEL'], ...CHOICES.slice(1)],
    }),
  'older headers': () =>
    withHeader('command', 'tag', 'caption', 'bind:required', 'bind::relevance'),
  'one named language': () => withHeader('type', 'name', 'label : English', 'required', 'relevant'),
  'a title, blank rows, a blank column and a comment': () =>
    workbookOf({
      ...CLEAN,
      survey: [
        ['Well survey'],
        [],
        ...[[...HEADER, 'notes'], ROWS[0], [], ['', '', '', '', '', 'Ask twice'], ROWS[1]].map(
          (cells) => ['', ...cells],
        ),
      ],
    }),
  'thousands of empty formatted rows': () =>
    workbookOf({ ...CLEAN, survey: [HEADER, ROWS[0], ...Array(5000).fill([blank]), ROWS[1]] }),
  'thousands of empty formatted columns': () => withHeader(...HEADER, ...Array(5000).fill(blank)),
  'numbers, a percentage and a truth value': () =>
    workbookOf({
      survey: [HEADER, ROWS[0].with(3, true), ROWS[1].with(3, false)],
      choices: [
        CHOICES[0],
        ['sizes', { t: 'n', v: 1, z: '0.00' }, 'Small'],
        ['sizes', 2, { t: 'n', v: 0.5, z: '0%' }],
      ],
    }),
  'curly quotes': () =>
    workbookOf({ ...CLEAN, survey: [HEADER, ROWS[0], ROWS[1].with(4, '${size}\u00a0= “2”')] }),
  'extra sheets': () =>
    workbookOf({
      Notes: [
        ['type', 'name'],
        ['x', 'y'],
      ],
      ...CLEAN,
      old: [[1]],
    }),
};

for (const [how, write] of Object.entries(SAVED_AS)) {
  test(`a workbook with ${how} gives the same form`, () => {
    const { form, report } = importWorkbook(write());
    assert.deepEqual(report, []);
    assert.deepEqual(form.fields, [
      {
        key: 'size',
        label: 'Größe 井戸',
        type: 'select',
        required: true,
        options: ['1', '2'],
        optionLabels: { 1: 'Small', 2: '50%' },
      },
      {
        key: 'why',
        label: 'Why?',
        type: 'text',
        required: false,
        showIf: { field: 'size', op: 'eq', value: '2' },
      },
    ]);
  });
}

test('rows are numbered as the spreadsheet shows them', () => {
  const { report } = importWorkbook(workbookOf({ survey: [[], ['Title'], HEADER, [], ROWS[0]] }));
  assert.equal(report.find(({ name }) => name === 'size').row, 5);
});

test('a workbook’s only sheet is its survey, and its file names the form', () => {
  const bytes = workbookOf({ Sheet1: [HEADER, ['text', 'a', 'A']] });
  assert.equal(importWorkbook(bytes, { fileName: 'Wells 2.1.xlsx' }).form.name, 'Wells 2.1');
});

test('a misspelt or repeated column is reported', () => {
  const survey = [
    ['type', 'name', 'label', 'Label', 'relevent'],
    ['text', 'a', 'A', 'B', 'false()'],
  ];
  const { report } = importWorkbook(workbookOf({ survey }));
  assert.deepEqual(
    report.map(({ name, code }) => `${name} ${code}`),
    ['Label repeatedColumn', 'relevent misspeltColumn'],
  );
});

const zipOf = (name, content) => {
  const zip = SheetJS.CFB.utils.cfb_new();
  SheetJS.CFB.utils.cfb_add(zip, name, content);
  return SheetJS.CFB.write(zip, { type: 'buffer', fileType: 'zip', compression: true });
};

const REFUSED = [
  ['an empty file', () => Buffer.alloc(0), /not an Excel workbook/],
  ['a CSV', () => Buffer.from('type,name\ntext,a'), /not an Excel workbook/],
  ['an XForm', () => Buffer.from('<?xml version="1.0"?><h:html xmlns="xforms"/>'), /XML file/],
  ['half a workbook', () => workbookOf(CLEAN).subarray(0, 3000), /cannot be read/],
  ['another zip file', () => zipOf('a.txt', Buffer.from('a')), /cannot be read/],
  ['a mass of cells', () => zipOf('a.xml', Buffer.from('</c>'.repeat(1_000_001))), /filled cells/],
  ['a budget', () => workbookOf({ Costs: [['item']], Staff: [['name']] }), /has: Costs, Staff/],
  ['a survey without types', () => withHeader('kind', 'name'), /no column headed “type”/],
  ['a survey without questions', () => workbookOf({ survey: [HEADER] }), /no questions/],
  [
    'choices without lists',
    () => workbookOf({ ...CLEAN, choices: [['name'], ['a']] }),
    /“list_name”/,
  ],
];
for (const [what, write, message] of REFUSED) {
  test(`${what} is refused with the cause`, () =>
    assert.throws(() => importWorkbook(write()), { message }));
}

test('a zip is measured by what it unpacks to', () => {
  const zip = zipOf('sheet.xml', Buffer.alloc(100_000));
  assert.ok(zip.length < 5000);
  const excessOver = (bytes) => findExcess(zip, { bytes, cells: 0 });
  assert.deepEqual([excessOver(99_000), excessOver(101_000)], ['bytes', undefined]);
});

test('filled cells are counted over all sheets', () => {
  const zip = workbookOf({ survey: [['a', 1], [true]], choices: [['b']] });
  const excessOver = (cells) => findExcess(zip, { bytes: 1e6, cells });
  assert.deepEqual([excessOver(3), excessOver(4)], ['cells', undefined]);
});
