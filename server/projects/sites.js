import { randomUUID } from 'node:crypto';
import { findSiteProblems } from '../../domain/projects/findProjectProblems.js';
import messages from '../../domain/projects/messages.js';
import { valuesOf } from '../../domain/sync/edits.js';
import { requireUnchanged } from '../changes/conflicts.js';
import { findRow, updateRow } from '../db/rows.js';
import { notFound, refuseProblems, tooLarge } from '../errors.js';

export const MAX_SITES = 1000;

/** Sites as a project's row holds them. Any that has no id gets one. */
export const sitesJson = (sites) =>
  JSON.stringify(sites?.map((site) => ({ id: randomUUID(), ...site })));

const readSites = async (trx, projectId) =>
  JSON.parse((await findRow(trx, 'projects', projectId)).sites);

const saveSites = (trx, projectId, sites) =>
  updateRow(trx, 'projects', projectId, { sites: sitesJson(sites) });

const checkSite = (site) => refuseProblems('invalid_site', messages, findSiteProblems(site));

/** Gives `{ site, created }`; `created` is false for a repeat. */
export const addSite = async (trx, projectId, given) => {
  const sites = await readSites(trx, projectId);
  const repeated = sites.find(({ id }) => id === given.id);
  if (repeated) return { site: repeated, created: false };
  if (sites.length >= MAX_SITES) throw tooLarge(`A project holds at most ${MAX_SITES} sites`);
  const site = { id: randomUUID(), ...given };
  checkSite(site);
  await saveSites(trx, projectId, [...sites, site]);
  return { site, created: true };
};

export const changeSite = async (trx, projectId, id, edit) => {
  const sites = await readSites(trx, projectId);
  const site = sites.find((other) => other.id === id);
  if (!site) throw notFound('site');
  requireUnchanged(site, edit);
  checkSite(Object.assign(site, valuesOf(edit)));
  await saveSites(trx, projectId, sites);
  return site;
};

export const deleteSite = async (trx, projectId, id) => {
  const others = (await readSites(trx, projectId)).filter((site) => site.id !== id);
  await saveSites(trx, projectId, others);
  return { id, deleted: true };
};
