export default {
  malformed: 'The setting “%{property}” holds the wrong kind of value.',
  unknownType: 'The type must be one of: %{types}.',
  tooManyFields: 'A form can have at most %{limit} questions.',
  tooManySections: 'A form can have at most %{limit} sections.',
  tooManyOptions: 'A question can have at most %{limit} options.',
  formTooLarge: 'A form can take up at most %{limit} MB.',
  conditionTooDeep: 'Conditions can be nested at most %{limit} deep.',
  tooManyLanguages: 'A form can have at most %{limit} languages.',
  listTooLong: 'The list “%{list}” has more than %{limit} rows.',
  unknownProperty: 'The form format has no setting “%{property}”, so it does nothing.',

  noFields: 'Add at least one question.',
  blankLabel: 'The label is blank.',
  blankSectionTitle: 'The section has no title.',
  invalidKey:
    'A key starts with a letter or _, and has up to %{limit} letters, digits, _, - or . with no spaces.',
  duplicateKey: 'The key “%{key}” is used more than once.',
  reservedKey: 'The key “%{key}” is reserved. Choose another.',
  typeChanged: 'The key “%{key}” was published as %{type}. Keep that type, or use a new key.',
  unknownSection: 'The form has no section “%{section}”.',
  sectionSplit: 'The questions of section “%{section}” must follow one another.',
  tooManyRequiredPhotos: 'The form requires more than the %{limit} photos that a submission holds.',
  tooManyPhotosInRows:
    'A submission holds %{limit} photos. Limit the number of rows, or make this photo optional.',
  sectionTooDeep: 'A section cannot stand inside itself, or more than %{limit} deep.',
  repeatTooDeep: 'Repeats can be nested at most %{limit} deep.',
  boundAboveRows: 'A repeat holds at most %{limit} rows.',
  unclearLanguages: 'Each language needs a name of its own.',
  defaultWrongType: 'The default does not fit this type of question.',
  triggerFieldMissing: 'Choose the question whose change sets this answer.',
  quoteUnknownKey: 'The text quotes “%{key}”, which is not in the form.',

  unknownList: 'The form has no list “%{list}”.',
  duplicateList: 'Two lists are called “%{list}”.',
  emptyList: 'The list “%{list}” has no rows.',
  listFileMissing: 'Add the file %{file}, which holds the list “%{list}”.',
  listLacksColumn: 'The list “%{list}” has no column “%{column}”.',
  choicesNotFromRows: 'Choices can come only from a question inside a repeat.',

  noOptions: 'Add at least one option.',
  blankOption: 'Option %{position} is blank.',
  repeatedOptions: 'Repeated options (%{total}): %{values}',

  boundNotNumber: 'The minimum and maximum must be numbers.',
  boundNotDate: 'The earliest and latest must each be a date or “today”.',
  boundNotCount: 'The minimum must be a whole number from 0, and the maximum from 1.',
  boundAbovePhotos: 'A submission holds at most %{limit} photos.',
  minAboveLength: 'An answer holds at most %{limit} characters.',
  minAboveOptions: 'The minimum is more than the number of options.',
  minAboveMax: 'The minimum (%{min}) is above the maximum (%{max}).',
  noWholeNumber: 'No whole number lies between %{min} and %{max}.',
  latestDatePassed: 'The earliest date is today, but the latest (%{max}) has passed.',

  specialIncomplete: 'Each special value needs a number and a label.',
  specialRepeated: 'The special value %{value} is repeated.',
  specialInsideRange:
    'The special value %{value} could be a real answer. Set a minimum or maximum that leaves it out.',

  invalidRegister: 'Choose the register that this form saves to.',
  entryNotChosen: 'The form needs a question that says which entry it is about.',
  entryUnlabelled: 'Choose the answers that name a new entry.',
  invalidProperty:
    '“%{property}” cannot name a property. Use letters, digits and “_”, and not “name” or “label”.',
  savedFromRows: 'A repeated question cannot be saved to the register.',

  conditionIncomplete: 'A condition is not finished.',
  conditionFieldMissing: 'A condition uses a question that is not in the form.',
  conditionFieldLater: 'A condition uses “%{question}”, which has not been asked by then.',
  conditionWrongType: 'A condition does not fit the type of “%{question}”.',
  conditionOptionMissing: 'A condition uses an option that “%{question}” does not have.',
  conditionInRows:
    '“%{question}” has an answer in each row. Test any, all or how many of the rows.',
  blankCheckMessage: 'A check needs a message that says what to correct.',

  formulaUnexpected: 'The formula cannot be read at “%{found}”.',
  formulaUnfinished: 'The formula ends too soon. A value or a closing bracket is missing.',
  formulaOpenQuote: 'A quotation mark in the formula is not closed.',
  formulaTooLong:
    'The formula is too long, or nested too deep. Split it into several calculations.',
  formulaUnknownKey: 'The formula uses “%{key}”, which is not in the form.',
  formulaUnknownFunction: 'There is no function “%{name}”.',
  formulaTooFewArguments: '%{name}() needs more values: at least %{limit}.',
  formulaTooManyArguments: '%{name}() has too many values: it takes at most %{limit}.',
  formulaBadPattern: 'The pattern in regex() cannot be read.',
  formulaTooCostly:
    'The formula searches a long list inside another search, which would take too long.',
  formulaLoop: 'These depend on each other in a loop: %{questions}.',
};
