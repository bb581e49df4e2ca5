import { MAX_TEXT_LENGTH } from '../../domain/limits.js';
import { needs } from '../access/permissions.js';
import { accessToProject } from '../access/roles.js';
import { inProjectOf } from '../access/scopes.js';
import { breaksRule, notFound } from '../errors.js';
import * as is from '../http/schemas.js';
import { addFlags } from '../quality/flagging.js';
import { deleteSubmission, listDeleted, restoreSubmission } from './deleting.js';
import { editSubmission, undoEdit } from './editing.js';
import { clearErased, eraseRecords, eraseRegularly } from './erasing.js';
import { readSubmission } from './reading.js';
import { submission } from './schemas.js';

export const MAX_RECORD_BYTES = 5_000_000;

export const reason = is.orNull({ ...is.text, maxLength: MAX_TEXT_LENGTH });

export const aboutOne = (summary, more) => ({
  summary,
  params: is.byId,
  response: { 200: submission },
  ...more,
});

const itsProject = inProjectOf('submissions');

/** The project of a record, be it deleted or erased. */
const itsProjectEvenIfGone = {
  find: async (db, { userId, params }) => {
    const holders = ['submissions', 'deletedSubmissions', 'erasedSubmissions']
      .map((table) => db.selectFrom(table).select('projectId').where('id', '=', params.id))
      .reduce((all, query) => all.unionAll(query));
    const access = await accessToProject(db, userId, holders);
    if (!access) throw notFound();
    return access;
  },
};

const reasonIn = (body) => body.reason?.trim() || null;

const requireReason = (body) => {
  if (!reasonIn(body)) throw breaksRule('reason_needed', 'Say why', 'reason');
  return reasonIn(body);
};

/** The routes by which the office edits, deletes, restores and erases records. */
export default (app) => {
  eraseRegularly(app);

  /** A handler that runs `work(trx, userId, id, body)`, and replies with the record. */
  const changing = (work) => (request) =>
    request.write(async (trx) => {
      await work(trx, request.userId, request.params.id, request.body);
      return readSubmission(trx, request, request.params.id);
    });

  app.patch('/submissions/:id', {
    config: needs('editSubmissions', itsProject),
    bodyLimit: MAX_RECORD_BYTES,
    schema: aboutOne('Edit the answers named, with a reason', {
      body: is.object({ revision: is.count, answers: is.anyObject }, { reason }),
    }),
    preSerialization: addFlags,
    handler: changing((trx, userId, id, body) =>
      editSubmission(trx, userId, id, { ...body, reason: requireReason(body) }),
    ),
  });

  app.post('/submissions/:id/undo', {
    config: needs('editSubmissions', itsProject),
    schema: aboutOne('Take back an edit', {
      body: is.object({ eventId: is.count, revision: is.count }, { reason }),
    }),
    preSerialization: addFlags,
    handler: changing((trx, userId, id, body) =>
      undoEdit(trx, userId, id, { ...body, reason: reasonIn(body) }),
    ),
  });

  app.delete('/submissions/:id', {
    config: needs('deleteSubmissions', itsProjectEvenIfGone),
    schema: aboutOne('Delete a submission, which can be restored for 30 days', {
      body: is.object({}, { reason }),
      response: { 200: is.record({ id: is.id }) },
    }),
    handler: (request) =>
      request.write(async (trx) => {
        await deleteSubmission(trx, request.userId, request.params.id, reasonIn(request.body));
        return { id: request.params.id };
      }),
  });

  app.post('/submissions/:id/restore', {
    config: needs('deleteSubmissions', itsProjectEvenIfGone),
    schema: aboutOne('Bring back a deleted submission'),
    preSerialization: addFlags,
    handler: changing(restoreSubmission),
  });

  app.get('/forms/:id/deleted-submissions', {
    config: needs('deleteSubmissions', inProjectOf('forms')),
    schema: {
      summary: "List a form's submissions that can still be restored",
      params: is.byId,
      querystring: is.listQuery({}),
      response: { 200: is.pageOf(submission) },
    },
    handler: ({ params, query }) => listDeleted(app.db, params.id, query),
  });

  app.post('/submissions/:id/erase', {
    config: needs('eraseSubmissions', itsProjectEvenIfGone),
    schema: aboutOne('Erase a submission for good, with its history and photos', {
      body: is.object({}, { reason }),
      response: { 200: is.record({ id: is.id, cleared: is.flag }) },
    }),
    handler: async (request) => {
      const { id } = request.params;
      await request.write(async (trx) => {
        await eraseRecords(trx, request.userId, [id], requireReason(request.body));
        return { id };
      });
      return { id, cleared: await clearErased(app) };
    },
  });
};
