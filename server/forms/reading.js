import { formatOf } from '../../domain/forms/format.js';
import { can } from '../../domain/roles.js';
import { rolesThatCan, visibleProjects } from '../access/roles.js';
import { oldestFirst, readPage } from '../db/paging.js';
import { forbidden, notFound } from '../errors.js';
import { linkRegisters } from '../registers/forms.js';
import { contentOf, findVersion } from './versions.js';

const formsOf = (db, userId) =>
  visibleProjects(db, userId)
    .innerJoin('forms', 'forms.projectId', 'projects.id')
    .leftJoin('importReports', 'importReports.formId', 'forms.id')
    .selectAll('forms')
    .select(['memberships.role', 'importReports.formId as reportId']);

const readHistories = async (db, forms) => {
  const histories = new Map(forms.map(({ id }) => [id, []]));
  const versions = await db
    .selectFrom('formVersions')
    .leftJoin('users', 'users.id', 'formVersions.publishedBy')
    .select(['formId', 'version', 'formVersions.name', 'fieldCount', 'updatedAt', 'publishedAt'])
    .select(['publishedBy', 'users.name as publishedByName'])
    .where('formId', 'in', [...histories.keys()])
    .orderBy('version')
    .execute();
  for (const { formId, ...version } of versions) histories.get(formId).push(version);
  return histories;
};

const statusOf = (form, { publishedAt }) => {
  if (form.retired) return 'retired';
  return publishedAt ? 'published' : 'draft';
};

/** A form as one of its versions: the one asked for, or else the newest that the role may see. */
const summarise = ({ role, newestVersion, reportId, ...form }, history, number) => {
  const versions = history.filter(({ publishedAt }) => publishedAt || can(role, 'editForms'));
  const shown = number ? versions.find(({ version }) => version === number) : versions.at(-1);
  if (!shown) throw notFound('version');
  const publishedTypes = JSON.parse(form.publishedTypes);
  const imported = reportId !== null;
  return { ...form, ...shown, status: statusOf(form, shown), publishedTypes, imported, versions };
};

const withContent = async (db, form) => {
  const row = await findVersion(db, form.id, form.version);
  if (!row) throw notFound('version');
  const content = await linkRegisters(db, form.projectId, contentOf(row));
  return { ...form, ...content, format: formatOf(content) };
};

/** A page of forms. With `publishedFormat`, those published in another format are left out. */
export const listForms = async (db, userId, { projectId, publishedFormat, summary, ...paging }) => {
  const query = formsOf(db, userId)
    .where((eb) => eb.and({ 'forms.projectId': projectId, publishedFormat }))
    .where((eb) =>
      eb.or([eb('publishedVersion', 'is not', null), eb('role', 'in', rolesThatCan('editForms'))]),
    );
  const { items, next } = await readPage(query, paging, oldestFirst('forms'));
  if (items.length === 0) return { items, next };
  const histories = await readHistories(db, items);
  const forms = items.map((form) => summarise(form, histories.get(form.id)));
  if (summary) return { items: forms, next };
  return { items: await Promise.all(forms.map((form) => withContent(db, form))), next };
};

/** A form, whole, as this user sees it: at `version`, or else at the newest that they may see. */
export const readForm = async (db, userId, id, version) => {
  const query = formsOf(db, userId).where('forms.id', '=', id);
  const form = await query.executeTakeFirstOrThrow(forbidden);
  return withContent(db, summarise(form, (await readHistories(db, [form])).get(id), version));
};
