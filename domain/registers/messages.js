export default {
  noSuchColumn: 'The sheet has no column “%{column}”.',
  tooManyProperties: 'A register can have at most %{limit} properties.',
  tooManyEntries: 'A register can hold at most %{limit} entries. Split it, for example by region.',
  noLabel: 'A new entry needs a name.',
  blankCell: '“%{column}” is blank.',
  repeatedCode: '“%{value}” is also in row %{row}.',
  severalEntries: 'Several entries have “%{value}”. Merge them, or match by another column.',
  unknownEntry: 'No entry has this id. Clear the cell to add the row as a new entry.',
  cellTooLong: '“%{column}” is longer than %{limit} characters.',
  unknownProperty: 'The register has no property “%{property}”.',
};
