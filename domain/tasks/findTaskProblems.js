import { isCalendarDate } from '../calendar.js';
import { MAX_NAME_LENGTH } from '../limits.js';
import { TASK_STATUSES } from './status.js';

/** What is wrong with a task, by property. */
export const findTaskProblems = ({ title, dueDate, assigneeId, status }) => ({
  ...(!title?.trim() && { title: { code: 'titleRequired' } }),
  ...(title?.length > MAX_NAME_LENGTH && {
    title: { code: 'titleTooLong', params: { max: MAX_NAME_LENGTH } },
  }),
  ...(!isCalendarDate(dueDate) && { dueDate: { code: 'dueDateRequired' } }),
  ...(!assigneeId && { assigneeId: { code: 'assigneeRequired' } }),
  ...(!TASK_STATUSES.includes(status) && { status: { code: 'unknownStatus' } }),
});
