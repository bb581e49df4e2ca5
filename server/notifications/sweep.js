import { distinct } from '../db/rows.js';
import { repeatWhileServing } from '../upkeep/repeat.js';
import { readAudience } from './audience.js';
import { tellOfFinishedPeriods } from './lowIndicators.js';
import { findProjectsWithOverdue, remindOfTasks } from './taskEvents.js';

const SCHEDULE = { name: 'notification sweep', everyMs: 5 * 60_000 };

/** Sends a project's reminders, which wait on the calendar. Running it again repeats nothing. */
export const sweepProject = async (trx, projectId) => {
  const project = await readAudience(trx, projectId);
  if (project.status === 'closed') return;
  await remindOfTasks(trx, project);
  await tellOfFinishedPeriods(trx, project);
};

/** Sweeps every project that has rules or overdue tasks, at start-up and every five minutes. */
export const sweepRegularly = (app) =>
  repeatWhileServing(app, SCHEDULE, async ({ isClosing, report }) => {
    const lists = await app.db.selectFrom('ruleLists').select('projectId').execute();
    const overdue = await findProjectsWithOverdue(app.db);
    // One write for each project, so that requests get their turn and a failure stays with its own.
    for (const projectId of distinct([...lists, ...overdue], 'projectId')) {
      if (!isClosing()) await app.store.write((trx) => sweepProject(trx, projectId)).catch(report);
    }
  });
