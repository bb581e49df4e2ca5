import { readAudiences } from './audience.js';
import { tellOfDueTasks } from './dueTasks.js';
import { tellOfFinishedPeriods } from './lowIndicators.js';

const EVERY_MS = 5 * 60_000;

/** Fires a project's rules that wait on the calendar. Running it again repeats nothing. */
export const sweepProject = async (trx, projectId) => {
  const project = (await readAudiences(trx, [projectId])).get(projectId);
  await tellOfDueTasks(trx, project);
  await tellOfFinishedPeriods(trx, project);
};

/** Sweeps every project that has rules, at start-up and every five minutes. */
export const sweepRegularly = (app) => {
  let isClosed = false;
  let timer;
  let running;
  const report = ({ code, stack }) => app.log.error({ code, stack }, 'notification sweep failed');

  // One write for each project, so that requests get their turn and a failure stays with its own.
  const sweepAll = async () => {
    const lists = await app.db.selectFrom('ruleLists').select('projectId').execute();
    for (const { projectId } of lists) {
      if (!isClosed) await app.store.write((trx) => sweepProject(trx, projectId)).catch(report);
    }
  };
  const run = () => {
    running = sweepAll()
      .catch(report)
      .then(() => {
        if (!isClosed) timer = setTimeout(run, EVERY_MS).unref();
      });
  };

  app.addHook('onListen', async () => run());
  app.addHook('preClose', async () => {
    isClosed = true;
    clearTimeout(timer);
    await running;
  });
};
