export default {
  // Why a file was refused.
  notAWorkbook: 'This file is not an Excel workbook. Save the XLSForm as .xlsx or .xls.',
  isAnXForm:
    'This is an XML file. Import the XLSForm workbook (.xlsx or .xls) that it was made from.',
  unreadableWorkbook:
    'This file cannot be read as a workbook. Open it in a spreadsheet program and save it again as .xlsx.',
  passwordProtected: 'This workbook has a password. Save a copy without one.',
  noSurveySheet: 'An XLSForm has a sheet named “survey”. This workbook has: %{sheets}.',
  missingColumn: 'The %{sheet} sheet has no column headed “%{column}”.',
  noQuestions: 'The survey sheet has no questions.',
  unknownLanguage: 'The workbook has no language “%{language}”. It has: %{languages}.',
  workbookTooLarge:
    'This workbook needs more than the %{limit} MB of memory that an import may use. Delete unused sheets, rows and columns.',
  tooManyCells:
    'This workbook has more than %{limit} filled cells. Delete unused sheets, rows and columns.',
  workbookTooSlow:
    'This workbook took more than the %{limit} seconds allowed. Delete unused sheets, rows and columns.',
  reportTooLong: 'More than %{limit} rows of this workbook cannot be carried as they are.',
  converterBusy: 'Many workbooks are being converted. Try again in a minute.',
  unfinishedDraft: 'Fix this draft’s problems before exporting it, starting with “%{name}”.',
  cellTooLong:
    'The %{column} of “%{name}” is longer than the %{limit} characters that a cell holds.',

  // Why a table was refused.
  notATable: 'This file is not a table. Save it as .xlsx, CSV or GeoJSON.',
  emptyTable: 'This file has no rows.',
  notUtf8: 'Line %{row} has letters that cannot be read. Save the file as “CSV UTF-8” or as .xlsx.',
  unclosedQuote: 'A quotation mark (") opens a cell and is never closed. Save the file as .xlsx.',
  rowTooLong:
    'Line %{row} has more cells than there are headings. Put quotation marks around a cell that holds the separator.',
  repeatedHeading: 'Two columns are headed “%{column}”. Rename one.',
  tooManyTableRows: 'A list can have at most %{limit} rows.',
  unclearDates:
    'Under “%{column}”, it is unclear which part of %{value} is the month. Write the dates like 2025-01-31, or save the file as .xlsx.',
  notGeoJson: 'This file cannot be read as GeoJSON. It must be a FeatureCollection.',
  fileLacksColumn: 'The form needs a column “%{column}” in this file. It has: %{columns}.',

  // Rows that were left out.
  unsupportedType: 'Questions of type “%{type}” are not supported.',
  notAType: '“%{type}” is not an XLSForm type.',
  noType: 'The row has no type.',
  choiceWithoutName: 'The choice has no name.',
  entities:
    'A record can make or update one entry of one register, and none from a repeat. This list is left as it is.',
  encryption: 'Submissions are not encrypted with this key.',
  misspeltColumn: 'This column was ignored. If it means “%{column}”, rename it and import again.',
  repeatedColumn: 'Two columns have this heading. Where both are filled, the first was used.',
  strayEnd: 'This end row matches no open group or repeat, and was ignored.',

  // Rows that were changed.
  barcode: 'The code is typed, not scanned.',
  soundDropped: 'Its sound or video was left out.',
  choiceMediaDropped: 'The sounds and videos of this list’s choices were left out.',
  unknownFunction: 'It stays blank, because there is no function %{name}() here: %{source}',
  searchUnread: 'Its search() could not be turned into a list, so the answer is typed as text.',
  fixedChoices: 'It offers only the rows of %{file}. Add its numbered choices to that file.',
  defaultDropped: 'It starts blank, because its default is not a possible answer: %{source}',
  settingDropped: 'This setting has no effect here: %{source}',
  unclosedGroup: 'It has no end row, so it runs to the end of the form.',

  // What is left to the author.
  specialValue:
    '%{value} was taken for a code such as “Don’t know”, so sums and averages leave it out.',
  pictureMissing: 'Add the picture %{file}. The form can be published without it.',
  inFormula: 'In “%{column}”, at character %{position}: %{excerpt}',

  // What changes no question or answer, but is worth knowing.
  disabled: 'The row is marked as disabled.',
  choiceWithoutList: 'The choice belongs to no list.',
  noStartPoint:
    'No location is taken unseen when the form opens. Add a GPS question if you need one.',
  noChoiceLabels: 'No column is headed “label”, so each choice shows its name.',
  renamed: 'Its name is missing, reserved, repeated or not a valid key. Its key is “%{key}”.',
  bareWord: '“%{word}” under “%{column}” is neither yes, no nor a formula, so it counts as blank.',
};
