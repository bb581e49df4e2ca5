export default {
  malformed: 'The setting “%{property}” holds the wrong kind of value.',
  unknownType: 'The type must be one of: %{types}.',
  tooManyFields: 'A form can have at most %{limit} questions.',
  tooManySections: 'A form can have at most %{limit} sections.',
  tooManyOptions: 'A question can have at most %{limit} options.',
  formTooLarge: 'A form can take up at most %{limit} MB.',
  conditionTooDeep: 'Conditions can be nested at most %{limit} deep.',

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

  specialIncomplete: 'Each special value needs a number and a label.',
  specialRepeated: 'The special value %{value} is repeated.',
  specialInsideRange:
    'The special value %{value} could be a real answer. Set a minimum or maximum that leaves it out.',

  conditionIncomplete: 'A condition is not finished.',
  conditionFieldMissing: 'A condition uses a question that is not in the form.',
  conditionFieldLater: 'A condition uses “%{question}”, which has not been asked by then.',
  conditionWrongType: 'A condition does not fit the type of “%{question}”.',
  conditionOptionMissing: 'A condition uses an option that “%{question}” does not have.',
  blankCheckMessage: 'A check needs a message that says what to correct.',
};
