export default {
  unknownTrigger: 'Choose one of: %{choices}',
  daysOutOfRange: 'Enter a whole number of days from 0 to %{max}',
  recipientsRequired: 'Choose officers, managers or admins',
  templateTooLong: 'Use at most %{max} characters',
  unknownPlaceholder: '%{placeholder} is not a placeholder here. Use %{choices}',
  unpairedBrace: 'A { or } has no pair',
  repeatedId: 'Another rule has this id',
  tooManyRules: 'A project holds at most %{max} rules',
};
