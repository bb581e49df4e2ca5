import { sql } from 'kysely';
import { addDays, daysBetween, todayOf } from '../../domain/calendar.js';
import { recipientsOf } from '../../domain/notifications/recipients.js';
import { activeRules } from '../../domain/notifications/rules.js';
import { distinct, now } from '../db/rows.js';
import { readAudience } from './audience.js';
import { itemsFor, storeItems } from './items.js';
import { spendOccasions } from './occasions.js';

// A reminder is sent once for each due date and assignee of a task. `series` tells the reminders of
// one task apart: it is a rule's id, or this.
const OVERDUE = 'task_overdue';

const occasionOf = (series) => sql`${series} || ' ' || "dueDate" || ' ' || "assigneeId"`;

/** A query on the open tasks of open projects that have not had this reminder. */
const unreminded = (db, series) =>
  db
    .selectFrom('tasks')
    .innerJoin('projects', 'projects.id', 'projectId')
    .where('projects.status', '!=', 'closed')
    .where('tasks.status', '!=', 'done')
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('spentOccasions')
            .select('entityId')
            .whereRef('entityId', '=', 'tasks.id')
            .where('spentOccasions.occasion', '=', occasionOf(series)),
        ),
      ),
    );

const itemsAbout = (project, task, { trigger, rule }) => {
  const { id, title, dueDate, assigneeId, assigneeName } = task;
  const daysLeft = daysBetween(todayOf(project), dueDate);
  const details = { task: title, assignee: assigneeName, dueDate, daysLeft };
  const audience = { people: project.people, rules: rule ? [rule] : [], concernedId: assigneeId };
  const event = { trigger, series: rule?.id, entityId: id, details };
  return itemsFor(project, recipientsOf(trigger, audience), event);
};

/** Sends one kind of reminder of the tasks that `isDue` picks. Gives how many assignees got it. */
const remind = async (trx, { projectId, taskId }, { trigger, rule, isDue }) => {
  const series = rule?.id ?? trigger;
  const tasks = await unreminded(trx, series)
    .innerJoin('users', 'users.id', 'assigneeId')
    .select(['tasks.id', 'title', 'dueDate', 'assigneeId', 'users.name as assigneeName'])
    .select(occasionOf(series).as('occasion'))
    .where((eb) => eb.and({ projectId, 'tasks.id': taskId }))
    .where(isDue)
    .orderBy('dueDate', 'desc')
    .execute();
  if (tasks.length === 0) return 0;

  const project = await readAudience(trx, projectId, distinct(tasks, 'assigneeId'));
  const reminders = tasks.map((task) => {
    const items = itemsAbout(project, task, { trigger, rule });
    return { task, items, own: items.find(({ userId }) => userId === task.assigneeId) };
  });
  const stored = new Set(
    await storeItems(
      trx,
      reminders.flatMap(({ items }) => items),
    ),
  );
  // A reminder that the once-a-day limit held back from its assignee is owed tomorrow.
  const sent = reminders.filter(({ own }) => !own || stored.has(own));
  await spendOccasions(
    trx,
    sent.map(({ task }) => ({ entityId: task.id, occasion: task.occasion })),
  );
  return sent.length;
};

const remindOfDue = async (trx, project, taskId) => {
  const today = todayOf(project);
  let count = 0;
  for (const rule of activeRules(project.rules, 'task_due')) {
    const isDue = (eb) => eb.between('dueDate', today, addDays(today, rule.daysBefore));
    count += await remind(
      trx,
      { projectId: project.id, taskId },
      { trigger: 'task_due', rule, isDue },
    );
  }
  return count;
};

const remindOfOverdue = (trx, project, taskId) => {
  const isDue = (eb) => eb('dueDate', '<', todayOf(project));
  return remind(trx, { projectId: project.id, taskId }, { trigger: OVERDUE, isDue });
};

/** Reminds people of a project's tasks that are nearly due, or overdue. */
export const remindOfTasks = async (trx, project) => {
  await remindOfDue(trx, project);
  await remindOfOverdue(trx, project);
};

/** The projects that may have a newly overdue task. No time zone is over a day ahead of UTC. */
export const findProjectsWithOverdue = (db) =>
  unreminded(db, OVERDUE)
    .select('projectId')
    .distinct()
    .where('dueDate', '<=', now().slice(0, 10))
    .execute();

/** For a task that has just been saved. `isHandedOver` if someone else gave it to its assignee. */
export const notifyOfTask = async (trx, task, { isHandedOver }) => {
  const project = await readAudience(trx, task.projectId, [task.assigneeId]);
  const isReminded = (await remindOfDue(trx, project, task.id)) > 0;
  if (isHandedOver && !isReminded && task.status !== 'done') {
    await storeItems(trx, itemsAbout(project, task, { trigger: 'task_assigned' }));
  }
  await remindOfOverdue(trx, project, task.id);
};
