import * as SheetJS from '@e965/xlsx';

/**
 * The bytes of a workbook. Each sheet is a list of rows: arrays, written as they are, or objects,
 * written under a header row of their keys.
 */
export const workbookOf = (sheets, { bookType = 'xlsx' } = {}) => {
  const book = SheetJS.utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) {
    const write = Array.isArray(rows[0]) ? SheetJS.utils.aoa_to_sheet : SheetJS.utils.json_to_sheet;
    SheetJS.utils.book_append_sheet(book, write(rows), name);
  }
  return SheetJS.write(book, { type: 'buffer', bookType, bookSST: true, compression: true });
};

/** The choices sheet's rows for `{ list: names }`. Each label is its name in capitals. */
export const choicesOf = (lists) =>
  Object.entries(lists).flatMap(([list, names]) =>
    names.map((name) => ({ list_name: list, name, label: String(name).toUpperCase() })),
  );

/** A workbook's sheets as lists of row objects. */
export const sheetsOf = (bytes) => {
  const { Sheets: sheets } = SheetJS.read(bytes);
  return Object.fromEntries(
    Object.entries(sheets).map(([name, sheet]) => [name, SheetJS.utils.sheet_to_json(sheet)]),
  );
};

/** A questionnaire of about `rows` rows in two languages, with groups, conditions and constraints. */
export const longQuestionnaire = (rows) => {
  const question = (type, name, more) => ({
    type,
    name,
    'label::English (en)': `What is the ${name} of this household?`,
    'label::Français (fr)': `Quel est le ${name} de ce ménage ?`,
    required: 'yes',
    ...more,
  });
  const block = (n) => [
    question('select_one yes_no', `asked${n}`),
    question('begin_group', `part${n}`, { relevant: `\${asked${n}} = 'yes'` }),
    question('integer', `members${n}`, { constraint: '(. >= 1 and . <= 30) or . = 99' }),
    question('integer', `children${n}`, { constraint: `. >= 0 and . <= \${members${n}}` }),
    question('select_multiple sources', `sources${n}`, {
      constraint: "not(selected(., 'none') and count-selected(.) > 1)",
    }),
    question('text', `other${n}`, { relevant: `selected(\${sources${n}}, 'other')` }),
    question('date', `visit${n}`, { constraint: '. <= today()' }),
    question('decimal', `litres${n}`, { relevant: `\${members${n}} > 2 and \${other${n}} != ''` }),
    question('calculate', `total${n}`, { calculation: `\${litres${n}} * 7` }),
    { type: 'end_group' },
  ];
  return {
    survey: Array.from({ length: rows / 10 }, (_, n) => block(n)).flat(),
    choices: choicesOf({ yes_no: ['yes', 'no'], sources: ['well', 'river', 'other', 'none'] }),
  };
};
