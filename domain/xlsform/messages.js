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
  notGeoJson: 'This file cannot be read as GeoJSON. It must be a FeatureCollection.',
  fileLacksColumn: 'The form needs a column “%{column}” in this file. It has: %{columns}.',

  // Rows that were left out.
  calculation: 'Calculations are not supported.',
  metadata: '“%{type}” is not recorded. Each submission has its own time and author.',
  unsupportedType: 'Questions of type “%{type}” are not supported.',
  notAType: '“%{type}” is not an XLSForm type.',
  noType: 'The row has no type.',
  repeat: 'Repeats are not supported.',
  inRepeat: 'It is inside the repeat “%{name}”, and repeats are not supported.',
  disabled: 'The row is marked as disabled.',
  neverShown: 'Its condition is always false, so it was never asked: %{source}',
  missingList: 'The choices sheet has no list “%{list}”.',
  emptyNote: 'The note has no text.',
  choiceWithoutName: 'The choice has no name.',
  choiceWithoutList: 'The choice belongs to no list.',
  otherLanguages: 'Only %{language} was imported. Left out: %{languages}.',
  entities: 'Entities are not supported, so submissions create and update none.',
  encryption: 'Submissions are not encrypted with this key.',
  misspeltColumn: 'This column was ignored. If it means “%{column}”, rename it and import again.',
  repeatedColumn: 'Two columns have this heading. Where both are filled, the first was used.',

  // Rows that were changed.
  conditionDropped:
    'Its condition could not be carried, so it is optional and always shown: %{source}',
  conditionWeakened:
    'Part of its condition could not be carried, so it is optional and shown more often: %{source}',
  groupCondition:
    'The group’s condition could not be carried in full, so its questions are optional and shown more often: %{source}',
  inWeakenedGroup:
    'It is optional, because the condition of its group “%{name}” could not be carried.',
  constraintDropped: 'Its constraint could not be carried, so it accepts more answers: %{source}',
  constraintWeakened:
    'Part of its constraint could not be carried, so it accepts more answers: %{source}',
  checkSkipped:
    'The comparison with “%{name}” is skipped when that is blank, hidden or a special value.',
  requiredDropped: 'It is optional. It was required only when: %{source}',
  requiredNote: 'A note cannot be required, so it no longer stops the form from being sent.',
  tooManyPhotos:
    'A submission holds %{limit} photos in all, and this question comes after that many. It is optional.',
  changedToText: 'Questions of type “%{type}” are not supported. The answer is typed as text.',
  changedToDate: 'It takes a date, without the time of day.',
  changedToNote: 'It could not be answered, so it is now a note.',
  externalChoices: 'Its choices are not in the choices sheet, so the answer is typed as text.',
  choiceFilter: 'Choices cannot be filtered, so all of them are offered. The filter was: %{source}',
  repeatedChoice: 'An earlier choice in the list has this name, so the two are one option.',
  defaultDropped: 'It starts blank. Its starting value was: %{source}',
  readOnlyDropped: 'It can always be answered. It was read-only when: %{source}',
  settingDropped: 'This setting has no effect here: %{source}',
  mediaDropped: 'Its picture, sound or video was left out.',
  choiceMediaDropped: 'The pictures, sounds or videos of its choices were left out.',
  guidanceDropped: 'Its guidance hint was left out.',
  groupHintDropped: 'Sections have no hint, so this one was left out.',
  referenceInText: 'Text cannot show other answers. Reword it where it reads %{names}.',
  untranslated: 'Some of its text has no %{language} version, and is in another language.',
  noLabel: 'It has no label, so its name stands in.',
  renamed: 'Its name is missing, reserved, repeated or not a valid key. Its key is “%{key}”.',
  unclosedGroup: 'It has no end row, so it runs to the end of the form.',
  strayEnd: 'This end row matches no open group or repeat, and was ignored.',

  // Why part of an expression could not be carried.
  syntax: 'It is not a well-formed expression.',
  neverTrue: 'No answer can make it true. It may name a choice that the list does not have.',
  tooComplex: 'It is too long or nests too deeply.',
  unknownName: 'The form has no question “%{name}”.',
  laterQuestion: 'It uses “%{name}”, which has not been asked by then.',
  leftOutQuestion: 'It uses “%{name}”, which was left out or changed type.',
  self: 'It uses the question’s own answer.',
  function: 'It uses %{name}() in a way that is not supported.',
  arithmetic: 'It does arithmetic with answers.',
  lookup: 'It looks up other data.',
  comparison: 'It makes a comparison that “%{name}” does not allow.',
  size: 'It uses the length or the number of choices of “%{name}”.',
  today: 'It compares with today’s date, which only a date’s earliest and latest can do.',
};
