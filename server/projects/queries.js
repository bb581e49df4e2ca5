import { findProjectProblems } from '../../domain/projects/findProjectProblems.js';
import messages from '../../domain/projects/messages.js';
import { meanPercent } from '../../domain/indicators/progress.js';
import { can } from '../../domain/roles.js';
import { accessToOrg, accessToProject, visibleProjects } from '../access/roles.js';
import { describeEmail } from '../accounts/users.js';
import { requireUnchanged } from '../changes/conflicts.js';
import { oldestFirst, readPage } from '../db/paging.js';
import { findRow, insertOnce, now, updateRow } from '../db/rows.js';
import { breaksRule, forbidden, hasProblems } from '../errors.js';
import { followCalendar } from '../indicators/calendar.js';
import { readProgress } from '../indicators/progress.js';
import { changeProjectMembers, readProjectMembers } from './members.js';
import { sitesJson } from './sites.js';

/** Turns rows, each with the caller's role, into replies. */
const describe = async (db, rows) => {
  if (rows.length === 0) return [];
  const teams = new Map(rows.map(({ id }) => [id, []]));
  for (const { projectId, ...member } of await readProjectMembers(db, [...teams.keys()])) {
    teams.get(projectId).push({ ...member, ...describeEmail(member) });
  }
  const progress = await readProgress(db, rows);
  return rows.map((row) => ({
    ...row,
    sites: JSON.parse(row.sites),
    memberIds: can(row.role, 'viewProject') ? teams.get(row.id).map(({ id }) => id) : [],
    members: can(row.role, 'viewTeam') ? teams.get(row.id) : [],
    progress: meanPercent(progress.get(row.id)),
  }));
};

export const listProjects = async (db, userId, { orgId, portfolioId, ...paging }) => {
  const query = visibleProjects(db, userId, 'viewPlan')
    .selectAll('projects')
    .select('memberships.role')
    .where((eb) => eb.and({ 'projects.orgId': orgId, portfolioId }));
  const { items, next } = await readPage(query, paging, oldestFirst('projects'));
  return { items: await describe(db, items), next };
};

/** This also answers a manager who has just taken themselves off the project. */
export const readProject = async (db, userId, id) => {
  const row = await findRow(db, 'projects', id);
  const { role } = await accessToOrg(db, userId, row.orgId);
  return (await describe(db, [{ ...row, role }]))[0];
};

const checkProject = (project) => {
  const problems = findProjectProblems(project);
  if (Object.keys(problems).length > 0) throw hasProblems('invalid_project', messages, problems);
};

export const createProject = async (trx, userId, { memberIds, sites = [], ...details }) => {
  const { orgId } = await findRow(trx, 'portfolios', details.portfolioId);
  const project = { timeZone: 'UTC', status: 'planned', ...details, name: details.name.trim() };
  checkProject({ ...project, sites });
  const row = { ...project, orgId, sites: sitesJson(sites), createdAt: now() };
  const { id, created } = await insertOnce(trx, 'projects', row, ['orgId']);
  if (created) {
    await changeProjectMembers(trx, { id, orgId }, { memberIds, addMemberIds: [userId] });
  } else if (!(await accessToProject(trx, userId, id)).role) {
    // A repeat is answered with the project, which is only for those who may see it.
    throw forbidden();
  }
  return { id, created };
};

const requireSameOrg = async (trx, { orgId }, portfolioId) => {
  if ((await findRow(trx, 'portfolios', portfolioId))?.orgId === orgId) return;
  const message = 'A project can move only within its organisation';
  throw breaksRule('other_organisation', message, 'portfolioId');
};

export const changeProject = async (trx, userId, id, changes) => {
  const { memberIds, addMemberIds, removeMemberIds, sites, base, ...details } = changes;
  const before = await findRow(trx, 'projects', id);
  requireUnchanged(before, { ...details, base });
  checkProject({ ...before, ...details, sites });
  if (details.portfolioId) await requireSameOrg(trx, before, details.portfolioId);
  const row = { ...details, name: details.name?.trim(), sites: sitesJson(sites) };
  await updateRow(trx, 'projects', id, row);
  await followCalendar(trx, before, { ...before, ...details });
  if (memberIds || addMemberIds || removeMemberIds)
    await changeProjectMembers(trx, before, changes);
};
