import { todayOf } from '../../domain/calendar.js';
import { progressOf, scheduleOn } from '../../domain/indicators/progress.js';
import { MAX_AWAITING_COUNTED } from '../../domain/indicators/report.js';
import { can } from '../../domain/roles.js';
import { readRecords, readRevision } from '../db/documents.js';
import { findRow } from '../db/rows.js';
import { byIndicator, describedValues } from './values.js';

const summarised = (db) =>
  db
    .selectFrom('indicators')
    .innerJoin('indicatorSummaries', 'indicatorId', 'indicators.id')
    .select('summary');

const scheduleOf = (project) => scheduleOn(project, todayOf(project));

/** The progress of every indicator of these projects, as lists by project id. */
export const readProgress = async (db, projects) => {
  const lists = new Map(projects.map(({ id }) => [id, []]));
  if (lists.size === 0) return lists;
  const schedules = new Map(projects.map((project) => [project.id, scheduleOf(project)]));
  const rows = await summarised(db)
    .select(['projectId', 'baseline', 'target', 'cumulative'])
    .select(['frequency', 'source', 'aggregation'])
    .where('projectId', 'in', [...lists.keys()])
    .execute();
  for (const row of rows) {
    const { projectId, summary } = row;
    lists.get(projectId).push(progressOf(row, JSON.parse(summary), schedules.get(projectId)));
  }
  return lists;
};

/** Whoever may not see reports gets the definitions alone. */
export const readIndicators = async (db, { projectId, role }) => {
  const revision = await readRevision(db, 'indicators', projectId);
  const schedule = scheduleOf(await findRow(db, 'projects', projectId));
  const rows = await summarised(db)
    .selectAll('indicators')
    .where('projectId', '=', projectId)
    .orderBy('position')
    .execute();
  const indicators = rows.map(({ position, summary, ...indicator }) => ({
    ...indicator,
    ...(can(role, 'viewReports') && {
      progress: progressOf(indicator, JSON.parse(summary), schedule),
    }),
  }));
  return { revision, indicators };
};

const countAwaitingReview = async (db, formId) => {
  const waiting = db
    .selectFrom('submissions')
    .select('seq')
    .where((eb) => eb.and({ formId, status: 'submitted' }))
    .orderBy('capturedMs')
    .limit(MAX_AWAITING_COUNTED);
  const counted = db.selectFrom(waiting.as('waiting')).select((eb) => eb.fn.countAll().as('count'));
  return (await counted.executeTakeFirst()).count;
};

/** The indicators with all their values, from which any period's report can be worked out. */
export const readReport = async (db, projectId) => {
  const indicators = await readRecords(db, 'indicators', projectId);
  const values = await byIndicator(describedValues(db), indicators);
  const awaiting = new Map();
  for (const formId of new Set(indicators.map((indicator) => indicator.formId).filter(Boolean))) {
    awaiting.set(formId, await countAwaitingReview(db, formId));
  }
  return {
    indicators: indicators.map((indicator) => ({
      ...indicator,
      awaitingReview: awaiting.get(indicator.formId),
      values: values
        .get(indicator.id)
        .map(({ periodStart, value, submissions, enteredByName }) => ({
          periodStart,
          value,
          ...(indicator.source === 'form' ? { submissions } : { enteredByName }),
        })),
    })),
  };
};
