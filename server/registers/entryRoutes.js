import { needs } from '../access/permissions.js';
import { inProjectOf } from '../access/scopes.js';
import * as is from '../http/schemas.js';
import { awaitSmallRecounts } from '../indicators/recounting.js';
import { addEntry, editEntry, mergeEntry, requireEntry } from './editing.js';
import {
  describeEntry,
  listEntries,
  openRegister,
  readEntryChanges,
  readTimeline,
} from './reading.js';
import { entry, entryEdit, entryParams, newEntry, revision, written } from './schemas.js';
import { HELD } from './stored.js';

const inRegister = inProjectOf('registers');

/** A route that carries out `change(trx, userId, registerId, entryId, body)`. */
const changingEntry = (action, summary, body, change) => ({
  config: needs(action, inRegister),
  schema: { summary, params: entryParams, body, response: { 200: written } },
  handler: async (request) => {
    const { server, access, userId, params } = request;
    const result = await request.write(async (trx) => {
      await change(trx, userId, params.id, params.entryId, request.body);
      return { id: params.entryId };
    });
    await awaitSmallRecounts(server.db, access.projectId);
    return result;
  },
});

export default async (app) => {
  app.get('/registers/:id/entries', {
    config: needs('viewProject', inRegister),
    schema: {
      summary: 'List a register’s entries: the active ones, unless `state` asks',
      params: is.byId,
      querystring: is.listQuery({ state: is.oneOf(HELD), flagged: is.flag }),
      response: { 200: is.pageOf(entry) },
    },
    handler: async (request) => {
      const { state = 'active', ...query } = request.query;
      return listEntries(app.db, await openRegister(app.db, request), {
        states: [state],
        ...query,
      });
    },
  });

  app.get('/registers/:id/changes', {
    config: needs('viewProject', inRegister),
    schema: {
      summary: 'The entries that have changed since a revision',
      params: is.byId,
      querystring: is.object({}, { after: revision, startedAt: revision }),
      response: { 200: is.record({ items: is.listOf(entry), revision }) },
    },
    handler: async (request) =>
      readEntryChanges(app.db, await openRegister(app.db, request), request.query),
  });

  app.post('/registers/:id/entries', {
    config: needs('editEntries', inRegister),
    schema: {
      summary: 'Add an entry by hand',
      params: is.byId,
      body: newEntry,
      response: is.createdOrRepeated(written),
    },
    handler: (request, reply) =>
      request.write(async (trx) => {
        const { id, created } = await addEntry(
          trx,
          request.userId,
          request.params.id,
          request.body,
        );
        reply.code(created ? 201 : 200);
        return { id };
      }),
  });

  app.get('/registers/:id/entries/:entryId', {
    config: needs('viewAllEntries', inRegister),
    schema: {
      summary: 'Read an entry, with its records and its changes',
      params: entryParams,
      response: { 200: entry },
    },
    handler: async (request) => {
      const register = await openRegister(app.db, request);
      const found = await requireEntry(app.db, register.id, request.params.entryId);
      return {
        ...describeEntry(register, found),
        ...(await readTimeline(app.db, register.id, found.id)),
      };
    },
  });

  app.patch(
    '/registers/:id/entries/:entryId',
    changingEntry('editEntries', 'Edit, archive or restore an entry', entryEdit, editEntry),
  );

  app.post(
    '/registers/:id/entries/:entryId/merge',
    changingEntry(
      'editEntries',
      'Merge a duplicate into another entry',
      is.object({ into: is.id }),
      mergeEntry,
    ),
  );
};
