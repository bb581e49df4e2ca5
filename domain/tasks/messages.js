export default {
  titleRequired: 'Give the task a title',
  titleTooLong: 'Use at most %{max} characters',
  dueDateRequired: 'Choose a valid due date',
  assigneeRequired: 'Choose who does the task',
  assigneeNotOnTeam: 'This person is not on the project’s team',
  unknownNode: 'This entry is not in the project’s log frame',
  unknownForm: 'This form is not in the project',
  unknownStatus: 'The status must be todo, in_progress, done or blocked',
  wrongMove: 'A task cannot go from “%{from}” to “%{to}”',
};
