import { MAX_BATCH_READS } from '../../domain/sync/limits.js';
import { signedIn } from '../access/permissions.js';
import { noteSync } from '../collectors/lastSync.js';
import * as is from '../http/schemas.js';
import { readBatch } from './batchReads.js';
import { expireChangesRegularly } from './expiry.js';
import { isFarBehind, readChanges } from './log.js';
import { installTriggers } from './triggers.js';

const change = is.record({
  topic: is.text,
  projectId: is.orNull(is.id),
  ids: is.listOf(is.text),
  erased: is.flag,
});

const path = { type: 'string', pattern: '^/[a-z][!-~]*$', maxLength: 8000 };

export default async (app) => {
  await installTriggers(app.store);
  expireChangesRegularly(app);

  app.get('/changes', {
    config: signedIn,
    schema: {
      summary: 'What has changed for the caller since a cursor',
      querystring: is.object({}, { cursor: is.text }),
      response: {
        200: is.record({
          cursor: is.text,
          position: is.number,
          reset: is.flag,
          roles: is.anyObject,
          changes: is.listOf(change),
        }),
      },
    },
    handler: async (request) => {
      const { userId, query } = request;
      noteSync(request);
      return (await isFarBehind(app.db, query.cursor))
        ? app.threads.run('readChanges', userId, query.cursor)
        : readChanges(app.db, userId, query.cursor);
    },
  });

  app.post('/reads', {
    config: signedIn,
    schema: {
      summary: 'Make several GET requests in one',
      body: is.object({
        items: is.listOf(is.object({ url: path }, { digest: is.text }), {
          maxItems: MAX_BATCH_READS,
        }),
      }),
      response: {
        200: is.record({
          items: is.listOf(is.record({ status: is.count, digest: is.text, body: is.anyObject })),
        }),
      },
    },
    handler: (request, reply) => {
      reply.type('application/json');
      return readBatch(request);
    },
  });
};
