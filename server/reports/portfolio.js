import { meanPercent } from '../../domain/indicators/progress.js';
import { inLogframeOrder } from '../../domain/reports/order.js';
import { visibleProjects } from '../access/roles.js';
import { oldestFirst, readPage } from '../db/paging.js';
import { readProgress } from '../indicators/progress.js';
import { idsOf, readWhereIn, rowsBy } from '../indicators/stored.js';

const describe = ({ indicator, ...progress }) => {
  const { id, nodeId, code, name, unit, aggregation, baseline, target } = indicator;
  return { id, nodeId, code, name, unit, aggregation, baseline, target, progress };
};

/** A page of a portfolio's projects whose reports the user may read, each with its indicators. */
export const listPortfolioResults = async (db, userId, portfolioId, paging) => {
  const projects = visibleProjects(db, userId, 'viewReports')
    .select(['projects.id', 'name', 'startDate', 'endDate', 'timeZone', 'projects.createdAt'])
    .where('portfolioId', '=', portfolioId);
  const { items, next } = await readPage(projects, paging, oldestFirst('projects'));
  const progress = await readProgress(db, items);
  const nodes = db
    .selectFrom('logframeNodes')
    .select(['id', 'projectId', 'parentId', 'order'])
    .orderBy('position');
  const nodesOf = rowsBy('projectId', await readWhereIn(nodes, 'projectId', idsOf(items)));
  const withResults = ({ id, name, startDate, endDate }) => {
    const entries = inLogframeOrder(nodesOf(id), progress.get(id).map(describe));
    const indicators = entries.flatMap((entry) => entry.indicators);
    return { id, name, startDate, endDate, progress: meanPercent(progress.get(id)), indicators };
  };
  return { items: items.map(withResults), next };
};
