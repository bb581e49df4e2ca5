import { readFile } from 'node:fs/promises';
import { MAX_FIELDS } from '../../domain/limits.js';
import { EXPORT_TYPES } from '../../domain/tables/exportFormats.js';
import { anyone, needs } from '../access/permissions.js';
import { inProjectOf } from '../access/scopes.js';
import { notFound } from '../errors.js';
import { sendExport } from '../exports/files.js';
import { pagesOf } from '../exports/paging.js';
import { recordIdIn } from '../exports/photos.js';
import { exportChoices } from '../exports/schemas.js';
import { originOf } from '../http/replies.js';
import * as is from '../http/schemas.js';
import { photoPath } from '../uploads/photoFolder.js';
import { revokeLink } from './ending.js';
import { createLink, listLinks, noteUse, planLink, requireLink } from './links.js';

const choices = {
  ...exportChoices,
  where: { description: 'A condition, or one as JSON text', anyOf: [is.text, is.anyObject] },
};

const dataLink = {
  id: is.id,
  name: is.orNull(is.text),
  keys: is.listOf(is.text),
  filters: is.anyObject,
  createdBy: is.id,
  createdAt: is.timestamp,
  usedAt: is.orNull(is.timestamp),
};

const bySecret = is.object({ secret: is.text });

/** A photo is served only while the link's own files name it. */
const findServedPhoto = async (app, link, name) => {
  const plan = await planLink(app, link, { withIds: recordIdIn(name) });
  for (const table of plan.tables) {
    for (const page of pagesOf(plan, table)) {
      const photos = await app.threads.run('listExportPhotos', page, table);
      const photo = photos.find((one) => one.name === name);
      if (photo) return photo;
    }
  }
  throw notFound('photo');
};

export default async (app) => {
  app.post('/forms/:id/data-links', {
    config: needs('viewAllSubmissions', inProjectOf('forms')),
    schema: {
      summary: 'Make a link that serves these questions, under these filters, with no sign-in',
      params: is.byId,
      body: is.object(
        { keys: is.listOf(is.text, { maxItems: 2 * MAX_FIELDS }) },
        { name: is.name, filters: is.object({}, choices), ...choices },
      ),
      response: {
        201: is.record({
          ...dataLink,
          url: is.text,
          tables: is.listOf(is.record({ key: is.text, title: is.text, url: is.text })),
          leftOut: is.listOf(is.text),
        }),
      },
    },
    handler: async (request, reply) => {
      const { userId, access, params, body } = request;
      const place = { projectId: access.projectId, formId: params.id, origin: originOf(request) };
      const link = await createLink(app, { userId, ...place }, body);
      reply.code(201);
      return link;
    },
  });

  app.get('/forms/:id/data-links', {
    config: needs('viewAllSubmissions', inProjectOf('forms')),
    schema: {
      summary: "List a form's data links, without their addresses",
      params: is.byId,
      querystring: is.listQuery(),
      response: { 200: is.pageOf(is.record({ ...dataLink, createdByName: is.text })) },
    },
    handler: ({ params, query }) => listLinks(app.db, params.id, query),
  });

  app.delete('/data-links/:id', {
    config: needs('viewAllSubmissions', inProjectOf('dataLinks')),
    schema: {
      summary: 'Revoke a data link: your own, or as a manager any',
      params: is.byId,
      response: { 200: is.record({ id: is.id }) },
    },
    handler: (request) =>
      request.write(async (trx) => {
        await revokeLink(trx, request.userId, request.access.role, request.params.id);
        return { id: request.params.id };
      }),
  });

  for (const format of ['csv', 'geojson']) {
    app.get(`/data-links/:secret/submissions.${format}`, {
      config: anyone,
      schema: {
        summary: "Fetch a data link's records, or the rows of a repeat that it serves",
        params: bySecret,
        querystring: is.object({}, { repeat: is.text }),
        response: { 200: is.fileOf(EXPORT_TYPES[format]) },
      },
      handler: async (request, reply) => {
        const link = await requireLink(app.db, request.params.secret);
        const plan = await planLink(app, link, { origin: originOf(request) });
        const table = plan.tables.find(({ key }) => key === request.query.repeat);
        if (!table) throw notFound('table');
        await noteUse(app, link);
        return sendExport(request, reply, { ...plan, table }, format);
      },
    });
  }

  app.get('/data-links/:secret/photo', {
    config: anyone,
    schema: {
      summary: "Fetch a photo that a data link's cells name",
      params: bySecret,
      querystring: is.object({ name: { ...is.text, pattern: '^[\\da-fA-F-]{36}_' } }),
      response: { 200: is.fileOf('image/*') },
    },
    handler: async ({ params, query }, reply) => {
      const link = await requireLink(app.db, params.secret);
      const { id, type } = await findServedPhoto(app, link, query.name);
      return reply.type(type).send(await readFile(photoPath(app.settings.photosDir, id)));
    },
  });
};
