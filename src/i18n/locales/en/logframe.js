import problems from '../../../../domain/logframe/messages';

export default {
  levels: { goal: 'Goal', outcome: 'Outcome', output: 'Output', activity: 'Activity' },
  add: {
    goal: 'Add goal',
    outcome: 'Add outcome',
    output: 'Add output',
    activity: 'Add activity',
    indicator: 'Add indicator',
  },
  addTo: '%{add} to %{title}',
  edit: {
    goal: 'Edit goal',
    outcome: 'Edit outcome',
    output: 'Edit output',
    activity: 'Edit activity',
  },
  levelRule: {
    goal: 'A project has exactly one goal. Everything else goes under it.',
    outcome: 'Only an outcome can stand directly under the goal. Activities go under outputs.',
    output: 'Only an output can stand directly under an outcome. Activities go under outputs.',
    activity: 'Only an activity can stand directly under an output.',
  },
  narrative: 'Narrative',
  narrativeHint: {
    goal: 'The lasting change that the project works towards',
    outcome: 'What changes for people as a result',
    output: 'What the project delivers',
    activity: 'What the team does to deliver it',
  },
  assumptions: 'Assumptions',
  assumptionsHint: 'Optional. What must hold true for this to work',
  assuming: 'Assumptions: %{assumptions}',
  empty: 'No log frame yet – start with the project’s goal',
  none: 'No log frame yet. The project’s manager draws it up.',
  moveUp: 'Move up',
  moveDown: 'Move down',
  confirmDelete: {
    goal: 'Delete the goal?',
    outcome: 'Delete this outcome?',
    output: 'Delete this output?',
    activity: 'Delete this activity?',
  },
  losses: {
    nodes: {
      one: '1 entry under it will be deleted.',
      other: '%{count} entries under it will be deleted.',
    },
    indicators: {
      one: '1 indicator will be deleted, with its values.',
      other: '%{count} indicators will be deleted, with their values.',
    },
    tasks: {
      one: '1 task will be kept, without its link.',
      other: '%{count} tasks will be kept, without their link.',
    },
    unknownTasks: 'Any linked tasks will be kept, without their link.',
  },
  sync: {
    tree: 'Log frame',
    addNode: 'New in the log frame: %{narrative}',
    editNode: 'Reworded in the log frame: %{narrative}',
    moveNode: 'Moved in the log frame: %{narrative}',
    deleteNode: 'Deleted from the log frame: %{narrative}',
    indicators: 'Indicators',
  },
  problems,
};
