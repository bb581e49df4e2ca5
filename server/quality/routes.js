import { MAX_TARGET_PARTS } from '../../domain/limits.js';
import { needs } from '../access/permissions.js';
import { inProjectOf } from '../access/scopes.js';
import * as is from '../http/schemas.js';
import { reason } from '../submissions/cleaningRoutes.js';
import { describeSubmission } from '../submissions/describe.js';
import { requireSubmission } from '../submissions/reading.js';
import { filters } from '../submissions/schemas.js';
import { dismissFlags, raiseFlagsAgain } from './dismissals.js';
import { FLAG_CODES, setFlags } from './flagging.js';
import { readProgress } from './progress.js';
import { saveTarget } from './targets.js';

const code = is.oneOf(FLAG_CODES);
const which = { key: is.text, path: is.text };
const done = { 200: is.record({}) };

const isNamedBy = (body) => (flag) =>
  ['code', 'key', 'path'].every((name) => !body[name] || body[name] === flag[name]);

export default async (app) => {
  const readFlagged = async ({ userId, params }) => {
    const record = describeSubmission(await requireSubmission(app.db, params.id));
    await setFlags(app, userId, [record]);
    return { flags: [], dismissedFlags: [], ...record };
  };

  app.post('/submissions/:id/flags/dismiss', {
    config: needs('review', inProjectOf('submissions')),
    schema: {
      summary: 'Dismiss a flag, with a note',
      params: is.byId,
      body: is.object({ code, note: { ...is.name, maxLength: reason.maxLength } }, which),
      response: done,
    },
    handler: async (request) => {
      const { userId, body } = request;
      const record = await readFlagged(request);
      return request.write(async (trx) => {
        // It may have been erased meanwhile, and the note may quote an answer.
        await requireSubmission(trx, record.id);
        const note = body.note.trim();
        await dismissFlags(trx, record, record.flags.filter(isNamedBy(body)), { userId, note });
        return {};
      });
    },
  });

  app.post('/submissions/:id/flags/raise', {
    config: needs('review', inProjectOf('submissions')),
    schema: {
      summary: 'Take back the dismissal of a flag',
      params: is.byId,
      body: is.object({ code }, which),
      response: done,
    },
    handler: async (request) => {
      const record = await readFlagged(request);
      return request.write(async (trx) => {
        await raiseFlagsAgain(trx, record, record.dismissedFlags.filter(isNamedBy(request.body)));
        return {};
      });
    },
  });

  app.get('/forms/:id/progress', {
    config: needs('viewAllSubmissions', inProjectOf('forms')),
    schema: {
      summary: "Count a form's submissions by collector and day, and against its sample target",
      params: is.byId,
      querystring: is.object({}, filters),
      response: {
        200: is.record({
          total: is.count,
          people: is.listOf(is.anyObject),
          target: is.orNull(is.anyObject),
        }),
      },
    },
    handler: (request) =>
      readProgress(app, request, { ...request.query, formId: request.params.id }),
  });

  app.put('/forms/:id/target', {
    config: needs('editForms', inProjectOf('forms')),
    schema: {
      summary: "Set a form's sample target, overall or by a choice",
      params: is.byId,
      body: is.object(
        {},
        {
          total: is.orNull(is.count),
          key: is.orNull(is.text),
          parts: is.listOf(is.object({ value: is.text, target: { ...is.count, minimum: 1 } }), {
            maxItems: MAX_TARGET_PARTS,
          }),
        },
      ),
      response: done,
    },
    handler: (request) =>
      request.write(async (trx) => {
        const { params, access, body } = request;
        await saveTarget(trx, { id: params.id, projectId: access.projectId }, body);
        return {};
      }),
  });
};
