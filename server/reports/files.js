// Jobs that make a project's report files. Their libraries are large, so each loads on first use.
import { todayOf } from '../../domain/calendar.js';
import { documentOf } from '../../domain/reports/document.js';
import { prepareReport } from '../../domain/reports/report.js';
import { can } from '../../domain/roles.js';
import { readRecords } from '../db/documents.js';
import { findRow } from '../db/rows.js';
import { readProjectResults } from '../indicators/reading.js';

const readReport = async (db, access, { from, to, language = 'en' }) => {
  const project = await findRow(db, 'projects', access.projectId);
  const nodes = await readRecords(db, 'logframeNodes', project.id);
  const results = await readProjectResults(db, access);
  const today = todayOf(project);
  // An end that is not given is the project's start, or today, unless the other lies beyond that.
  const range = (from || to) && {
    from: from ?? [project.startDate, to].sort()[0],
    to: to ?? [today, from].sort()[1],
  };
  return prepareReport({ project, nodes, ...results, today, range, language });
};

export const makeTrackingWorkbook = async (db, access, query) => {
  const { writeWorkbook } = await import('./workbook.js');
  return writeWorkbook(await readReport(db, access, query), query.by);
};

export const makeWordReport = async (db, access, query) => {
  const { writeWordFile } = await import('./wordFile.js');
  const report = await readReport(db, access, query);
  const { name: orgName } = await findRow(db, 'orgs', access.orgId);
  const allTasks = db
    .selectFrom('tasks')
    .innerJoin('users', 'users.id', 'assigneeId')
    .select(['title', 'nodeId', 'dueDate', 'status', 'users.name as assigneeName'])
    .where('projectId', '=', access.projectId)
    .orderBy('tasks.createdAt');
  const tasks = can(access.role, 'viewAllTasks') ? await allTasks.execute() : undefined;
  return writeWordFile(documentOf(report, { orgName, tasks }), report.language);
};
