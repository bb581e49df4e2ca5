import { sql } from 'kysely';
import { addDays, daysBetween, todayOf } from '../../domain/calendar.js';
import { recipientsOf } from '../../domain/notifications/recipients.js';
import { activeRules } from '../../domain/notifications/rules.js';
import { distinct } from '../db/rows.js';
import { readAudience } from './audience.js';
import { itemsFor, storeItems } from './items.js';
import { spendOccasions } from './occasions.js';

const trigger = 'task_due';

/** The tasks in a rule's window that it has not yet reported with this date and assignee. */
const findUnreported = (trx, project, rule, taskId) => {
  const today = todayOf(project);
  const occasion = sql`${rule.id} || ' ' || "dueDate" || ' ' || "assigneeId"`;
  const spent = trx
    .selectFrom('spentOccasions')
    .select('entityId')
    .whereRef('entityId', '=', 'tasks.id')
    .where('spentOccasions.occasion', '=', occasion);
  return trx
    .selectFrom('tasks')
    .innerJoin('users', 'users.id', 'assigneeId')
    .select(['tasks.id', 'title', 'dueDate', 'assigneeId', 'users.name', occasion.as('occasion')])
    .where((eb) => eb.and({ projectId: project.id, 'tasks.id': taskId }))
    .where((eb) => eb.between('dueDate', today, addDays(today, rule.daysBefore)))
    .where('status', '!=', 'done')
    .where((eb) => eb.not(eb.exists(spent)))
    .orderBy('dueDate', 'desc')
    .execute();
};

const applyRule = async (trx, projectId, rule, tasks) => {
  const project = await readAudience(trx, projectId, distinct(tasks, 'assigneeId'));
  const reminders = tasks.map(({ id, title, dueDate, assigneeId, name, occasion }) => {
    const daysLeft = daysBetween(todayOf(project), dueDate);
    const details = { task: title, assignee: name, dueDate, daysLeft };
    const { people } = project;
    const recipients = recipientsOf(trigger, { people, rules: [rule], concernedId: assigneeId });
    const items = itemsFor(project, recipients, {
      trigger,
      series: rule.id,
      entityId: id,
      details,
    });
    return { items, own: items.find(({ userId }) => userId === assigneeId), id, occasion };
  });
  const stored = new Set(
    await storeItems(
      trx,
      reminders.flatMap(({ items }) => items),
    ),
  );
  // A reminder that the once-a-day limit held back from its assignee is owed tomorrow.
  const told = reminders.filter(({ own }) => !own || stored.has(own));
  await spendOccasions(
    trx,
    told.map(({ id, occasion }) => ({ entityId: id, occasion })),
  );
};

/** Reminds people of a project's tasks that are nearly due, or of one of them. */
export const tellOfDueTasks = async (trx, project, taskId) => {
  for (const rule of activeRules(project.rules, trigger)) {
    const tasks = await findUnreported(trx, project, rule, taskId);
    if (tasks.length > 0) await applyRule(trx, project.id, rule, tasks);
  }
};

/** For a task that has just been saved. */
export const tellIfDue = async (trx, { id, projectId }) =>
  tellOfDueTasks(trx, await readAudience(trx, projectId), id);
