import { readFile } from 'node:fs/promises';
import { MAX_PHOTO_BYTES } from '../../domain/limits.js';
import { signedIn } from '../access/permissions.js';
import { findRow } from '../db/rows.js';
import { forbidden, notFound } from '../errors.js';
import { acceptFiles, readUploadedFile, takesFile } from '../http/files.js';
import * as is from '../http/schemas.js';
import { photoPath } from './photoFolder.js';
import { maySeeUpload, mayUpload } from './queries.js';
import { storeUpload } from './storing.js';

export default async (app) => {
  acceptFiles(app);
  const { db, settings } = app;

  app.post('/uploads', {
    config: signedIn,
    schema: {
      summary: 'Upload a photo; the same bytes from the same user give the same url',
      ...takesFile,
      response: { 201: is.record({ url: is.text }) },
    },
    handler: async (request, reply) => {
      const { userId } = request;
      const { bytes } = await readUploadedFile(request, MAX_PHOTO_BYTES);
      if (!(await mayUpload(db, userId))) throw forbidden();
      const url = await storeUpload(app, userId, bytes);
      reply.code(201);
      return { url };
    },
  });

  app.get('/uploads/:id', {
    config: signedIn,
    schema: {
      summary: 'Download a photo, given the right to see it or its submission',
      params: is.object({ id: is.text }),
      response: { 200: is.fileOf('image/*') },
    },
    handler: async ({ userId, params, headers }, reply) => {
      const upload = await findRow(db, 'uploads', params.id);
      if (!upload) throw notFound('photo');
      if (!(await maySeeUpload(db, userId, upload))) throw forbidden();
      // A cached copy is asked about each time, since the right to see it can end.
      const etag = `"${upload.id}"`;
      reply.headers({ etag, 'cache-control': 'private, no-cache' });
      if (headers['if-none-match'] === etag) return reply.code(304).send();
      const bytes = await readFile(photoPath(settings.photosDir, upload.id));
      return reply.type(upload.contentType).send(bytes);
    },
  });
};
