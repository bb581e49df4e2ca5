import problems from '../../../../domain/xlsform/messages';

export default {
  problems,
  effects: {
    all: 'All',
    mustFix: 'To fix',
    toConfirm: 'To confirm',
    changed: 'Changed',
    leftOut: 'Left out',
    info: 'Note',
  },
  counts: {
    mustFix: { one: '1 row to fix', other: '%{count} rows to fix' },
    toConfirm: { one: '1 row to confirm', other: '%{count} rows to confirm' },
    info: { one: '1 note', other: '%{count} notes' },
    changed: { one: '1 row changed', other: '%{count} rows changed' },
    leftOut: { one: '1 row left out', other: '%{count} rows left out' },
  },
  report: {
    title: 'Import report',
    bar: 'Import report: %{summary}',
    close: 'Close the import report',
    show: 'Rows to show',
    place: '%{sheet}, row %{row}',
    aboutQuestion: 'Changed on import:\n%{reasons}',
  },
  files: {
    title: 'Files that this form uses',
    explanation:
      'A list can be a CSV, Excel or GeoJSON file, and a picture a JPEG, PNG or WebP. Your file’s own name does not matter.',
    missing: { one: 'Add the missing file %{name}', other: 'Add %{count} missing files' },
    states: { list: 'Needed to publish', picture: 'Optional', added: 'Added' },
    usedBy: 'For “%{question}”',
    add: 'Add',
    addNamed: 'Add %{name}',
    replace: 'Replace',
    replaceNamed: 'Replace %{name}',
    rows: { one: '%{number} row', other: '%{number} rows' },
    columns: { one: '%{number} column', other: '%{number} columns' },
    lacks: 'The form also reads these columns, and will find them blank: %{columns}',
    later: 'Finish later',
  },
  amount: {
    taken: {
      one: '%{values} was taken for a code such as “Don’t know”, so sums and averages leave it out.',
      other:
        '%{values} were taken for codes such as “Don’t know”, so sums and averages leave them out.',
    },
    make: '%{value} is an amount',
    made: '%{value} counts as an amount',
  },
  mark: {
    short: 'Condition lost',
    explanation:
      'This question was imported as optional, because this condition could not be carried in full:\n%{source}',
    remove: 'Mark as checked',
  },
  acknowledge: {
    differs: 'The import report has: %{summary}.',
    read: 'Read the report',
    tick: 'I have read the import report and accept the differences',
    needed: 'Accept the import report first.',
    notLoaded: 'The import report has not loaded yet. Check your connection and try again.',
  },
};
