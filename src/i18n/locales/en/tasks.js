import problems from '../../../../domain/tasks/messages';

const properties = {
  title: 'Title',
  dueDate: 'Due date',
  assigneeId: 'Assignee',
  nodeId: 'Log frame entry',
  formId: 'Form to fill',
};

const status = {
  todo: 'To do',
  in_progress: 'In progress',
  done: 'Done',
  blocked: 'Blocked',
  overdue: 'Overdue',
};

export default {
  ...properties,
  add: 'Add task',
  edit: 'Edit task',
  assigneeHint: 'Anyone on the project’s team',
  none: 'None',
  noNode: 'Not linked to the log frame',
  whoAndWhen: '%{name} · due %{date}',
  filterAssignee: 'Assigned to',
  filterStatus: 'Status',
  status,
  conflict: { ...properties, status: 'Status', values: status },
  move: { in_progress: 'Start', done: 'Finish', blocked: 'Block', resume: 'Resume' },
  fill: 'Fill',
  actionOn: '%{action}: %{title}',
  confirmDelete: 'Delete this task?',
  empty: 'No tasks yet – add one',
  noneForYou: 'No tasks for you yet. The project’s manager assigns them.',
  noMatches: 'No task matches these filters',
  gone: 'The task that you opened has been deleted, or given to someone else.',
  sync: {
    in_progress: 'Start: %{title}',
    done: 'Finish: %{title}',
    blocked: 'Block: %{title}',
    create: 'New task: %{title}',
    change: 'Task changed: %{title}',
    delete: 'Task deleted: %{title}',
  },
  problems,
};
