import { setImmediate as nextTurn } from 'node:timers/promises';
import { MAX_BATCH_RECORDS, MAX_PAGE_SIZE } from '../../domain/limits.js';
import { STATUS_AFTER } from '../../domain/reviews.js';
import { needs } from '../access/permissions.js';
import { ifGiven, inProject, inProjectOf, perRecord } from '../access/scopes.js';
import { writeInBatches } from '../db/transactions.js';
import { ApiError } from '../errors.js';
import * as is from '../http/schemas.js';
import { addFlags } from '../quality/flagging.js';
import { checkRecord } from './checking.js';
import cleaningRoutes, { aboutOne, MAX_RECORD_BYTES, reason } from './cleaningRoutes.js';
import { checkCorrection, storeCorrection } from './correction.js';
import countRoutes from './countRoutes.js';
import { describeSubmission } from './describe.js';
import { listSubmissions } from './listing.js';
import { readSubmission } from './reading.js';
import { reviewSubmissions } from './review.js';
import { filters, newSubmission, status, submission } from './schemas.js';
import { storeRecords } from './storing.js';

const MAX_BATCH_BYTES = 25_000_000;

const decision = is.oneOf(Object.keys(STATUS_AFTER));
const seen = is.listOf(is.object({ id: is.id, revision: is.count, status }), {
  maxItems: MAX_PAGE_SIZE,
});
const withIds = {
  ...is.text,
  pattern: '^[^,]+(,[^,]+){0,249}$',
  description: 'Up to 250, with commas',
};
const itsProject = inProjectOf('submissions');

export default async (app) => {
  cleaningRoutes(app);
  countRoutes(app);
  const storeRecord = writeInBatches(app.store.write, storeRecords);
  const checkShape = app.validatorCompiler({ schema: newSubmission, httpPart: 'body' });

  /** A batch's record, checked as a single one is, but a refusal is given back as `{ error }`. */
  const checkItem = async (userId, item) => {
    const shape = checkShape(item);
    if (shape.error) return shape;
    return checkRecord(app.db, userId, item).catch((error) => {
      if (error instanceof ApiError) return { error };
      throw error;
    });
  };

  app.post('/submissions', {
    config: needs('submit', perRecord),
    bodyLimit: MAX_RECORD_BYTES,
    schema: {
      summary: 'Submit a record; sending it again is safe',
      body: newSubmission,
      response: is.createdOrRepeated(submission),
    },
    handler: async ({ userId, body }, reply) => {
      const outcome = await storeRecord(await checkRecord(app.db, userId, body));
      if (outcome.error) throw outcome.error;
      reply.code(outcome.status);
      return describeSubmission(outcome.row);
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
      const checked = [];
      for (const item of items) {
        checked.push(await checkItem(userId, item));
        // A hundred long interviews would otherwise hold up other requests.
        await nextTurn();
      }
      const outcomes = await Promise.all(
        checked.map((record) => (record.error ? record : storeRecord(record))),
      );
      return {
        items: outcomes.map(({ row, error, ...outcome }, index) =>
          error ? { id: items[index].id, status: error.status, error } : { id: row.id, ...outcome },
        ),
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
      querystring: is.listQuery({
        projectId: is.id,
        onMap: is.flag,
        total: is.flag,
        withIds,
        ...filters,
      }),
      response: { 200: is.record({ ...is.pageOf(submission).properties, total: is.count }) },
    },
    preSerialization: addFlags,
    handler: ({ userId, query }) => listSubmissions(app, userId, query),
  });

  app.get('/submissions/:id', {
    config: needs('viewProject', itsProject),
    schema: aboutOne('Read a submission, with its history'),
    preSerialization: addFlags,
    handler: (request) => readSubmission(app.db, request, request.params.id),
  });

  app.put('/submissions/:id', {
    config: needs('submit', itsProject),
    bodyLimit: MAX_RECORD_BYTES,
    schema: aboutOne("Correct one's own rejected submission", {
      body: is.object({ answers: is.anyObject }),
    }),
    handler: async (request) => {
      const { userId, params, body } = request;
      const correction = await checkCorrection(app.db, userId, params.id, body.answers);
      return request.write(async (trx) => {
        await storeCorrection(trx, params.id, correction);
        return readSubmission(trx, request, params.id);
      });
    },
  });

  app.post('/submissions/:id/review', {
    config: needs('review', itsProject),
    schema: aboutOne('Approve, or reject with a reason', {
      body: is.object({ decision }, { reason, seen }),
    }),
    preSerialization: addFlags,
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
