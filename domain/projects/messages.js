export default {
  nameNeeded: 'Enter a name',
  dateNeeded: 'Enter a date',
  endsBeforeStart: 'The end date cannot be before the start date',
  unknownTimeZone: 'Enter a time zone such as Africa/Nairobi',
  coordinateRange: 'Enter degrees from -%{max} to %{max}',
};
