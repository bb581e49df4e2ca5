import assert from 'node:assert/strict';
import { test } from 'node:test';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { workbookOf } from '../../tests/support/workbooks.js';
import { makeListFile } from './listFile.js';
import { readTable } from './readTable.js';

const columns = ['name', 'label', 'litres'];
const rows = [
  ['007', 'São Tomé; north', '12.5'],
  ['012', 'Gao, "old" town', ''],
  ['120', 'العمر', '3'],
];
const csv = (options, cells = [columns, ...rows]) => stringify(cells, options);
const read = (content) => readTable(Buffer.from(content));

const SAVED_AS = {
  commas: csv(),
  'a byte-order mark and CRLF': csv({ bom: true, record_delimiter: 'windows' }),
  'semicolons and decimal commas': csv({ delimiter: ';' }).replace('12.5', '12,5'),
  'tabs, in UTF-16': Buffer.from(csv({ delimiter: '\t', bom: true }), 'utf16le'),
  'a title and empty rows': `Villages, by district\n\n,,\n${csv().replace('\n', '\n\n,,\n')},,\n`,
  'a title above semicolons': `Villages, wells, pumps\n${csv({ delimiter: ';' })}`,
  'Excel’s line that names the separator': `sep=;\n${csv({ delimiter: ';' })}`,
  'stray spaces and an empty last column': csv(
    {},
    [columns, ...rows].map((cells) => [...cells.map((cell) => ` ${cell}\u00a0`), '']),
  ),
  'a workbook with a title, a margin and numbers': workbookOf({
    Empty: [[]],
    Villages: [
      ['Villages'],
      [],
      ['', ...columns],
      ...rows.map(([name, label, litres]) => [
        '',
        { t: 'n', v: Number(name), z: '000' },
        label,
        litres && Number(litres),
      ]),
    ],
  }),
  'an .xls file': workbookOf({ Villages: [columns, ...rows] }, { bookType: 'biff8' }),
};
for (const [how, content] of Object.entries(SAVED_AS)) {
  test(`a table with ${how} reads the same`, () =>
    assert.deepEqual(read(content), { columns, rows }));
}

test('any table comes back, whatever its separator', () => {
  const cell = fc.string({ unit: fc.constantFrom(...'ab é,;"\t\n|') }).map((text) => text.trim());
  const body = fc.array(fc.tuple(fc.constant('x'), cell, cell), { minLength: 1, maxLength: 8 });
  const property = fc.property(body, fc.constantFrom(',', ';', '\t'), (cells, delimiter) =>
    assert.deepEqual(read(csv({ delimiter }, [columns, ...cells])), { columns, rows: cells }),
  );
  fc.assert(property, { seed: 17, numRuns: 200 });
});

test('a workbook’s dates, times and long numbers are written out', () => {
  const cells = [
    { t: 'n', v: 46027, z: 'm/d/yy' },
    { t: 'n', v: 0.75, z: 'h:mm' },
    0.1 + 0.2,
    5e-7,
    123456789012345,
    true,
  ];
  assert.deepEqual(read(workbookOf({ a: [[...'abcdef'], cells] })).rows, [
    ['2026-01-05', '18:00:00', '0.3', '0.0000005', '123456789012345', 'TRUE'],
  ]);
});

test('a column’s numbers and dates are respelt only where all its cells agree', () => {
  const columnOf = (delimiter, ...cells) =>
    read(csv({ delimiter }, [['a', 'b'], ...cells.map((cell) => ['x', cell])])).rows.map(
      (row) => row[1],
    );
  assert.deepEqual(columnOf(';', '1.300,25', '2 000', '0,5'), ['1300.25', '2000', '0.5']);
  assert.deepEqual(columnOf(',', '1,300.25', '2,000'), ['1300.25', '2000']);
  assert.deepEqual(columnOf(',', '31/01/2024', '1/2/2024'), ['2024-01-31', '2024-02-01']);
  assert.deepEqual(columnOf(',', '1/31/2024', '1/2/2024'), ['2024-01-31', '2024-01-02']);
  for (const cells of [['101,102'], ['221 770 123'], ['1.2.3'], ['01-02-0345'], ['05/01/2027']]) {
    assert.deepEqual(columnOf(',', ...cells), cells);
  }
  const form = {
    lists: [{ name: 'a', file: 'a.csv' }],
    fields: [{ formula: "pulldata('a', 'born', 'name', 'x')" }],
  };
  const bytes = Buffer.from('name,BORN\nx,05/01/2027');
  assert.throws(() => makeListFile({ bytes, form, name: 'a.csv' }), { code: 'unclearDates' });
});

test('a single column keeps its commas, and unheaded row numbers keep the header', () => {
  assert.deepEqual(read('name\nGao\n"Kati, west"').rows, [['Gao'], ['Kati, west']]);
  assert.deepEqual(read(',code,town\n1,a,Gao\n2,b,San').columns, ['column_1', 'code', 'town']);
});

test('GeoJSON gives each feature’s properties, id and geometry', () => {
  const geometry = { type: 'Point', coordinates: [36.8, -1.3] };
  const features = [{ type: 'Feature', id: 4, properties: { title: 'Well' }, geometry }];
  assert.deepEqual(read(`\ufeff${JSON.stringify({ type: 'FeatureCollection', features })}`), {
    columns: ['title', 'id', 'geometry'],
    rows: [['Well', '4', '-1.3 36.8 0 0']],
  });
});

const REFUSED = [
  ['', 'emptyTable'],
  [Buffer.from('name,label\na,Ségou', 'latin1'), 'notUtf8'],
  ['name,label\na,Gao\nb,Kati, west\nc,San', 'rowTooLong'],
  ['name,label\na,"Gao\nb,San', 'unclosedQuote'],
  ['name,name\na,b', 'repeatedHeading'],
  ['{"type":"Feature"}', 'notGeoJson'],
  ['<root><item/></root>', 'notATable'],
  [Buffer.from([0xff, 0xd8, 0, 16, 0]), 'notATable'],
  [`name\n${'a\n'.repeat(100_001)}`, 'tooManyTableRows'],
];
for (const [content, code] of REFUSED) {
  test(`a file is refused with ${code}`, () => assert.throws(() => read(content), { code }));
}
