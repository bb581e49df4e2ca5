/** What each trigger says unless a rule has a message of its own. The app translates these. */
export default {
  task_due: {
    title: 'Task due soon',
    body: '“{task}” is due on {dueDate}. Assigned to {assignee}.',
  },
  indicator_below: {
    title: 'Indicator below its threshold',
    body: '“{indicator}” is at {value} for {period}, below its threshold of {threshold}.',
  },
  submission_received: {
    title: 'New submission',
    body: '{submitter} sent “{form}”.',
  },
  submission_rejected: {
    title: 'Submission rejected',
    body: '{reviewer} rejected “{form}”: {reason}',
  },
};
