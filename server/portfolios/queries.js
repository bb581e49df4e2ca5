import { percentOnTrack } from '../../domain/indicators/progress.js';
import { rolesThatCan, visibleProjects } from '../access/roles.js';
import { requireUnchanged } from '../changes/conflicts.js';
import { oldestFirst, readPage } from '../db/paging.js';
import { findRow, insertOnce, now, updateRow } from '../db/rows.js';
import { forbidden } from '../errors.js';
import { readProgress } from '../indicators/progress.js';

/** Whoever may create projects needs every portfolio. Others see those that hold one of theirs. */
const portfoliosOf = (db, userId) =>
  db
    .selectFrom('portfolios')
    .innerJoin('memberships', 'memberships.orgId', 'portfolios.orgId')
    .selectAll('portfolios')
    .where('memberships.userId', '=', userId)
    .where('memberships.status', '=', 'active')
    .where((eb) =>
      eb.or([
        eb('memberships.role', 'in', rolesThatCan('createProject')),
        eb('portfolios.id', 'in', visibleProjects(db, userId, 'viewPlan').select('portfolioId')),
      ]),
    );

/** Adds each portfolio's figures, which cover only the projects that the user may see. */
const withFigures = async (db, userId, portfolios) => {
  if (portfolios.length === 0) return [];
  const projectsOf = new Map(portfolios.map(({ id }) => [id, []]));
  const projects = await visibleProjects(db, userId, 'viewPlan')
    .select(['projects.id', 'portfolioId', 'startDate', 'endDate', 'timeZone'])
    .where('portfolioId', 'in', [...projectsOf.keys()])
    .execute();
  for (const project of projects) projectsOf.get(project.portfolioId).push(project);
  const progress = await readProgress(db, projects);
  return portfolios.map((portfolio) => ({
    ...portfolio,
    projectCount: projectsOf.get(portfolio.id).length,
    shareOnTrack: percentOnTrack(
      projectsOf.get(portfolio.id).flatMap(({ id }) => progress.get(id)),
    ),
  }));
};

export const listPortfolios = async (db, userId, { orgId, ...paging }) => {
  const query = portfoliosOf(db, userId).$if(Boolean(orgId), (all) =>
    all.where('portfolios.orgId', '=', orgId),
  );
  const { items, next } = await readPage(query, paging, oldestFirst('portfolios'));
  return { items: await withFigures(db, userId, items), next };
};

export const readPortfolio = async (db, userId, id) => {
  const query = portfoliosOf(db, userId).where('portfolios.id', '=', id);
  return (await withFigures(db, userId, [await query.executeTakeFirstOrThrow(forbidden)]))[0];
};

export const createPortfolio = (trx, userId, { id, orgId, name }) => {
  const row = { id, orgId, name: name.trim(), archived: false, createdAt: now() };
  return insertOnce(trx, 'portfolios', row, ['orgId']);
};

export const changePortfolio = async (trx, userId, id, { name, archived, base }) => {
  const changes = { name: name?.trim(), archived };
  if (name) requireUnchanged(await findRow(trx, 'portfolios', id), { name: changes.name, base });
  await updateRow(trx, 'portfolios', id, changes);
};
