export default {
  narrativeRequired: 'Describe what this should achieve',
  textTooLong: 'Use at most %{max} characters',
  tooManyNodes: 'A log frame holds at most %{max} entries',
  repeatedId: 'Two entries have the same id',
  secondGoal: 'A project has exactly one goal',
  unknownLevel: 'The level must be goal, outcome, output or activity',
  parentRequired: 'Only the goal can stand at the top',
  unknownParent: 'The parent of this entry is not in the log frame',
  wrongLevel: 'Only an %{allowed} can stand directly under the %{parent}',
  nothingUnderActivity: 'Nothing can stand under an activity',
};
