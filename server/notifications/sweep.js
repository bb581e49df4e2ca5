import { repeatWhileServing } from '../upkeep/repeat.js';
import { readAudience } from './audience.js';
import { tellOfDueTasks } from './dueTasks.js';
import { tellOfFinishedPeriods } from './lowIndicators.js';

const SCHEDULE = { name: 'notification sweep', everyMs: 5 * 60_000 };

/** Fires a project's rules that wait on the calendar. Running it again repeats nothing. */
export const sweepProject = async (trx, projectId) => {
  const project = await readAudience(trx, projectId);
  await tellOfDueTasks(trx, project);
  await tellOfFinishedPeriods(trx, project);
};

/** Sweeps every project that has rules, at start-up and every five minutes. */
export const sweepRegularly = (app) =>
  repeatWhileServing(app, SCHEDULE, async ({ isClosing, report }) => {
    const lists = await app.db.selectFrom('ruleLists').select('projectId').execute();
    // One write for each project, so that requests get their turn and a failure stays with its own.
    for (const { projectId } of lists) {
      if (!isClosing()) await app.store.write((trx) => sweepProject(trx, projectId)).catch(report);
    }
  });
