/** Which of the wordings below an item takes. */
export const wordingKeyOf = ({ trigger, count }) => (count > 1 ? 'submissions_received' : trigger);

/** What each trigger says unless a rule has a message of its own. The app translates these. */
export default {
  task_assigned: {
    title: 'New task',
    body: '“{task}” is assigned to you. It is due on {dueDate}.',
  },
  task_overdue: { title: 'Task overdue', body: '“{task}” was due on {dueDate}.' },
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
  submissions_received: {
    title: '{count} new submissions',
    body: '“{form}”. The latest is from {submitter}.',
  },
  submission_rejected: {
    title: 'Submission rejected',
    body: '{reviewer} rejected “{form}”: {reason}',
  },
};
