import { randomUUID } from 'node:crypto';
import {
  linkChoicesOf,
  linkKeyOf,
  servedBy,
  tablesServed,
} from '../../domain/tables/linkColumns.js';
import { digestOf, newSecret } from '../accounts/sessions.js';
import { oldestFirst, readPage } from '../db/paging.js';
import { insertRows, now, updateRow } from '../db/rows.js';
import { logActivity } from '../activity/log.js';
import { breaksRule, notFound } from '../errors.js';
import { planExport } from '../exports/plan.js';
import { nameOf } from '../submissions/describe.js';

/**
 * @typedef {object} DataLink An export that other programs can fetch again with no sign-in. Its
 *   address holds a secret, of which only the digest is stored.
 * @property {string} createdBy Its maker, with whose access it reads.
 * @property {string[]} keys The questions that it serves, and any `meta/PROPERTY`.
 * @property {object} filters The filters and wording of its export.
 * @property {string | null} usedAt When it was last fetched, to within a minute.
 */

const USE_NOTED_EVERY_MS = 60_000;

const describeLink = ({ digest, keys, filters, ...link }) => ({
  ...link,
  keys: JSON.parse(keys),
  filters: JSON.parse(filters),
});

const addressOf = (origin, secret) => `${origin}/data-links/${secret}`;

/** The keys to store. A personal one is dropped now, so that lifting its mark later shares nothing. */
const requireKeys = (tables, keys) => {
  const columns = new Map(tables.flatMap(linkChoicesOf).map((one) => [linkKeyOf(one), one]));
  const unknown = keys.find((key) => !columns.has(key));
  if (unknown !== undefined)
    throw breaksRule('unknown_question', `This form has no question “${unknown}”`, 'keys');
  return [...new Set(keys)].filter((key) => !columns.get(key).isPersonal);
};

/** Makes a `DataLink`, and gives it with its `url`, which can never be shown again. */
export const createLink = async (app, { userId, projectId, formId, origin }, body) => {
  const { name = null, keys: asked, filters: nested, ...given } = body;
  const { where, ...others } = { ...nested, ...given };
  const filters = { ...others, where: typeof where === 'object' ? JSON.stringify(where) : where };
  const { tables } = await planExport(app, userId, { ...filters, formId }, () => true);
  const keys = requireKeys(tables, asked);

  const secret = newSecret();
  const row = {
    ...{ id: randomUUID(), digest: digestOf(secret), projectId, formId, name },
    ...{ createdBy: userId, createdAt: now(), usedAt: null },
    ...{ keys: JSON.stringify(keys), filters: JSON.stringify(filters) },
  };
  // Not `request.write`, which may store its reply, and so the secret.
  await app.store.write(async (trx) => {
    await insertRows(trx, 'dataLinks', [row]);
    const details = { linkId: row.id, name, keys };
    await logActivity(trx, [{ action: 'linkCreated', userId, projectId, formId, details }]);
  });

  const served = tablesServed(tables, { keys, filters }).map(({ key, title }) => ({
    key,
    title,
    url: `${addressOf(origin, secret)}/submissions.csv${key ? `?repeat=${encodeURIComponent(key)}` : ''}`,
  }));
  const leftOut = asked.filter((key) => !keys.includes(key));
  return { ...describeLink(row), url: served[0].url, tables: served, leftOut };
};

export const listLinks = async (db, formId, paging) => {
  const query = db
    .selectFrom('dataLinks')
    .selectAll()
    .select((eb) => nameOf(eb, 'dataLinks.createdBy').as('createdByName'))
    .where('formId', '=', formId);
  const { items, next } = await readPage(query, paging, oldestFirst('dataLinks'));
  return { items: items.map(describeLink), next };
};

export const requireLink = async (db, secret) => {
  const query = db.selectFrom('dataLinks').selectAll().where('digest', '=', digestOf(secret));
  const row = await query.executeTakeFirst();
  if (!row) throw notFound('data link');
  return { ...describeLink(row), secret };
};

/** A link goes on serving while the database cannot be written. */
export const noteUse = async ({ store, log }, { id, usedAt }) => {
  if (Date.now() - Date.parse(usedAt) < USE_NOTED_EVERY_MS) return;
  await store
    .write((trx) => updateRow(trx, 'dataLinks', id, { usedAt: now() }))
    .catch((error) => log.warn(error, 'The use of a data link could not be noted'));
};

/** The `ExportPlan` of a link, as its maker would get it now. `withIds` keeps to those records. */
export const planLink = async (app, link, { origin, withIds }) => {
  const { createdBy, formId, filters, keys, secret } = link;
  const plan = await planExport(app, createdBy, { ...filters, formId, withIds }, servedBy(keys));
  if (plan.projects.length === 0) throw notFound('data link');
  const options = { ...plan.options, photosAt: `${addressOf(origin, secret)}/photo?name=` };
  return { ...plan, tables: tablesServed(plan.tables, link), options };
};
