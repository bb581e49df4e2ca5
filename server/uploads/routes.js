import { readFile } from 'node:fs/promises';
import { MAX_PHOTO_BYTES } from '../../domain/limits.js';
import { signedIn } from '../access/permissions.js';
import { findRow, now } from '../db/rows.js';
import { forbidden, notFound } from '../errors.js';
import { acceptFiles, receiveUpload, takesFile } from '../http/files.js';
import * as is from '../http/schemas.js';
import { createThreads } from '../threads.js';
import { photoPath } from './photoFolder.js';
import { maySeeUpload, urlOfUpload } from './queries.js';

// A single one would be the slowest step when many phones send at once.
const SAVING_THREADS = 2;

export default async (app) => {
  acceptFiles(app);
  const { db, settings } = app;
  const recordUpload = await app.store.gather(new URL('./recording.js', import.meta.url), {
    atomic: false,
  });
  const saver = createThreads(SAVING_THREADS, new URL('./savingThread.js', import.meta.url));
  app.addHook('onClose', saver.close);

  app.post('/uploads', {
    config: signedIn,
    schema: {
      summary: 'Upload a photo; the same bytes from the same user give the same url',
      ...takesFile,
      response: { 201: is.record({ url: is.text }) },
    },
    handler: async (request, reply) => {
      const { userId } = request;
      const upload = await receiveUpload(request, MAX_PHOTO_BYTES);
      // Handed over, so that they are the other thread's garbage. A pooled chunk has to be copied.
      const transferList = upload.chunks
        .filter((chunk) => chunk.length === chunk.buffer.byteLength)
        .map((chunk) => chunk.buffer);
      const { id, contentType } = await saver.call([settings.photosDir, userId, upload], {
        transferList,
      });
      await recordUpload({ id, userId, contentType, uploadedAt: now() });
      reply.code(201);
      return { url: urlOfUpload(id) };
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
