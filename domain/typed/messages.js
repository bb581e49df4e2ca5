export default {
  notANumber: 'Not a number. Use digits only, such as 12 or 12.5.',
  ambiguousNumber: 'Do you mean %{whole} or %{decimal}?',
  tooManyDigits: 'Too long: a number can have at most %{max} digits.',
  notADate: 'Not a date. Type the day, month and year, such as 25/03/2025.',
  ambiguousDate: 'Do you mean %{first} or %{second}?',
  shortYear: 'Type all four digits of the year.',
  needsMonthAndYear: 'Give both the month and the year.',
  unlikelyYear: 'Check the year. It must be between %{min} and %{max}.',
  notATime: 'Not a time. Type the hour and minutes, such as 14:30.',
};
