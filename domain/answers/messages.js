import typedMessages from '../typed/messages.js';

export default {
  ...typedMessages,
  required: 'This question needs an answer.',
  unknownField: 'This version of the form has no such question.',
  takesNoAnswer: 'This is a note. It takes no answer.',
  checkFailed: '%{message}',
  notAllowed: 'This answer is not allowed here.',
  noteStops: 'The form cannot be submitted while this message shows. Check the earlier answers.',
  formulaTooCostly:
    'A formula here needs too much work. Shorten the answer, or ask the form’s author to simplify it.',
  formulaTooLong: 'A pattern here is too long. Ask the form’s author to simplify it.',
  formulaBadPattern: 'A pattern here cannot be read. Ask the form’s author to correct it.',

  notRows: 'The answer must be a list of rows.',
  rowsBetween: 'Rows needed: between %{min} and %{max}.',
  rowsExactly: 'Rows needed: exactly %{min}.',
  rowsAtLeast: 'Rows needed: at least %{min}.',
  rowsAtMost: 'Rows allowed: at most %{max}.',
  recordTooLarge: 'This record has too many rows. Split it into several.',

  notText: 'The answer must be text.',
  lengthBetween: 'Use %{min} to %{max} characters.',
  lengthExactly: 'Use exactly %{min} characters.',
  lengthAtLeast: 'Use at least %{min} characters.',
  lengthAtMost: 'Use at most %{max} characters.',

  notWhole: 'Enter a whole number.',
  numberBetween: 'Enter a number between %{min} and %{max}.',
  numberExactly: 'The number must be %{min}.',
  numberAtLeast: 'Enter a number of %{min} or more.',
  numberAtMost: 'Enter a number of %{max} or less.',

  notAnOption: 'Choose from the options.',
  exclusiveOption: '“%{option}” cannot be chosen with anything else.',
  choicesBetween: 'Choose between %{min} and %{max}.',
  choicesExactly: 'Choose exactly %{min}.',
  choicesAtLeast: 'Choose at least %{min}.',
  choicesAtMost: 'Choose at most %{max}.',

  notACalendarDate: 'The date must be written as YYYY-MM-DD.',
  dateBetween: 'Choose a date between %{min} and %{max}.',
  dateExactly: 'The date must be %{min}.',
  dateAtLeast: 'Choose %{min} or a later date.',
  dateAtMost: 'Choose %{max} or an earlier date.',
  notADateTime: 'Enter both a date and a time.',

  notYesOrNo: 'Answer Yes or No.',

  notAPoint: 'This is not a GPS point.',
  lowAccuracy: 'The point must be accurate to %{max} m, unless you accept low accuracy.',

  notPhotos: 'The answer must be a list of photos.',
  photosBetween: 'Add between %{min} and %{max} photos.',
  photosExactly: 'Photos needed: exactly %{min}.',
  photosAtLeast: 'Photos needed: at least %{min}.',
  photosAtMost: 'Photos allowed: at most %{max}.',
  tooManyPhotos: 'A submission can hold %{max} photos in all. Remove some.',
};
