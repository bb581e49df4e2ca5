import { MAX_BATCH_RECORDS, MAX_PAGE_SIZE, MAX_TEXT_LENGTH } from '../../domain/limits.js';
import { needs } from '../access/permissions.js';
import { ifGiven, inProject, inProjectOf, perRecord } from '../access/scopes.js';
import { findRow } from '../db/rows.js';
import { createVersionCache } from '../forms/versions.js';
import * as is from '../http/schemas.js';
import { correctSubmission } from './correction.js';
import { submissionJson } from './describe.js';
import { createIngest } from './ingest.js';
import { listSubmissions, readSubmission } from './reading.js';
import { DECISIONS, reviewSubmissions } from './review.js';
import { filters, newSubmission, status, submission } from './schemas.js';

const MAX_RECORD_BYTES = 5_000_000;
const MAX_BATCH_BYTES = 25_000_000;

const decision = is.oneOf(DECISIONS);
const reason = is.orNull({ ...is.text, maxLength: MAX_TEXT_LENGTH });
const seen = is.listOf(is.object({ id: is.id, revision: is.count, status }), {
  maxItems: MAX_PAGE_SIZE,
});
const itsProject = inProjectOf('submissions');
const aboutOne = (summary, more) => ({
  summary,
  params: is.byId,
  response: { 200: submission },
  ...more,
});

export default async (app) => {
  const findVersion = createVersionCache(app.db);
  const ingest = await createIngest(app.store, findVersion);
  const checkRecord = app.validatorCompiler({ schema: newSubmission, httpPart: 'body' });

  app.post('/submissions', {
    config: needs('submit', perRecord),
    bodyLimit: MAX_RECORD_BYTES,
    schema: {
      summary: 'Submit a record; sending it again is safe',
      body: newSubmission,
      response: is.createdOrRepeated(submission),
    },
    handler: async ({ userId, body }, reply) => {
      const [outcome] = await ingest(userId, [body]);
      if (outcome.refusal) throw outcome.refusal;
      reply.code(outcome.status).type('application/json');
      return submissionJson(outcome.row);
    },
  });

  app.post('/submissions/batch', {
    config: needs('submit', perRecord),
    bodyLimit: MAX_BATCH_BYTES,
    schema: {
      summary: 'Submit records in order; each is accepted or refused by itself',
      body: is.object({ items: is.listOf(is.anyObject, { maxItems: MAX_BATCH_RECORDS }) }),
      response: {
        200: is.record({
          items: is.listOf(is.record({ id: is.id, status: is.count, error: is.anyObject })),
        }),
      },
    },
    handler: async ({ userId, body: { items } }) => {
      const misshapen = items.map((item) => checkRecord(item).error);
      const outcomes = await ingest(
        userId,
        items.filter((_, index) => !misshapen[index]),
      );
      return {
        items: items.map(({ id }, index) => {
          const outcome = misshapen[index] ? { refusal: misshapen[index] } : outcomes.shift();
          return outcome.refusal
            ? { id, status: outcome.refusal.status, error: outcome.refusal }
            : { id: outcome.row.id, status: outcome.status };
        }),
      };
    },
  });

  app.get('/submissions', {
    config: needs(
      'viewProject',
      ifGiven(inProject('query.projectId')),
      ifGiven(inProjectOf('forms', 'query.formId')),
    ),
    schema: {
      summary: 'List submissions, the latest captured first',
      querystring: is.listQuery({ projectId: is.id, onMap: is.flag, ...filters }),
      response: { 200: is.pageOf(submission) },
    },
    handler: ({ userId, query }, reply) => {
      reply.type('application/json');
      return listSubmissions(app.db, userId, query);
    },
  });

  app.get('/submissions/:id', {
    config: needs('viewProject', itsProject),
    schema: aboutOne('Read a submission, with its earlier answers'),
    handler: (request) => readSubmission(app.db, request, request.params.id),
  });

  app.put('/submissions/:id', {
    config: needs('submit', itsProject),
    bodyLimit: MAX_RECORD_BYTES,
    schema: aboutOne("Correct one's own rejected submission", {
      body: is.object({ answers: is.anyObject }),
    }),
    handler: async (request) => {
      const { id, formId, formVersion } = await findRow(app.db, 'submissions', request.params.id);
      const version = await findVersion(formId, formVersion);
      return request.write(async (trx) => {
        await correctSubmission(trx, request.userId, id, version, request.body.answers);
        return readSubmission(trx, request, id);
      });
    },
  });

  app.post('/submissions/:id/review', {
    config: needs('review', itsProject),
    schema: aboutOne('Approve, or reject with a reason', {
      body: is.object({ decision }, { reason, seen }),
    }),
    handler: (request) =>
      request.write(async (trx) => {
        await reviewSubmissions(trx, request.userId, [request.params.id], request.body);
        return readSubmission(trx, request, request.params.id);
      }),
  });

  app.post('/submissions/review', {
    config: needs('review', perRecord),
    schema: {
      summary: 'Review several submissions, all or none',
      body: is.object(
        { ids: is.listOf(is.id, { minItems: 1, maxItems: MAX_PAGE_SIZE }), decision },
        { reason, seen },
      ),
      response: { 200: is.record({ items: is.listOf(is.record({ id: is.id, status })) }) },
    },
    handler: (request) =>
      request.write(async (trx) => ({
        items: await reviewSubmissions(trx, request.userId, request.body.ids, request.body),
      })),
  });
};
