import { MAX_TEXT_LENGTH } from '../../domain/limits.js';
import { needs } from '../access/permissions.js';
import { inProjectOf } from '../access/scopes.js';
import { logActivity } from '../activity/log.js';
import { distinct } from '../db/rows.js';
import * as is from '../http/schemas.js';
import { awaitSmallRecounts } from '../indicators/recounting.js';
import { clearErased, eraseRecords } from '../submissions/erasing.js';
import { requireEntry } from './editing.js';
import { eraseEntries } from './erasing.js';
import { recordsNaming } from './reading.js';
import { findVisits } from './records.js';
import { entryParams, written } from './schemas.js';
import { findRegister } from './stored.js';

/** The records about this entry alone. An attendance list is about the others on it too. */
const findOwnRecords = async (trx, registerId, entryId) => {
  const ids = distinct(await recordsNaming(trx, registerId, entryId).execute(), 'submissionId');
  const isOfAnother = (visit) => visit.registerId === registerId && visit.entryId !== entryId;
  const shared = new Set(
    distinct((await findVisits(trx, ids)).filter(isOfAnother), 'submissionId'),
  );
  return ids.filter((id) => !shared.has(id));
};

export default async (app) => {
  app.post('/registers/:id/entries/:entryId/erase', {
    config: needs('eraseSubmissions', inProjectOf('registers')),
    schema: {
      summary: 'Erase an entry and its history; `withRecords` erases the records about it too',
      params: entryParams,
      body: is.object(
        { reason: { ...is.name, maxLength: MAX_TEXT_LENGTH } },
        { withRecords: is.flag },
      ),
      response: { 200: written },
    },
    handler: async (request) => {
      const { userId, params, body, access } = request;
      const result = await request.write(async (trx) => {
        const { id } = await requireEntry(trx, params.id, params.entryId);
        const recordIds = body.withRecords ? await findOwnRecords(trx, params.id, id) : [];
        await eraseEntries(trx, params.id, [id]);
        await eraseRecords(trx, userId, recordIds, body.reason);
        const details = { registerName: (await findRegister(trx, params.id)).name, entryId: id };
        const erasure = { userId, projectId: access.projectId, reason: body.reason, details };
        await logActivity(trx, [{ ...erasure, action: 'entryErased' }]);
        return { id, erasedRecords: recordIds.length };
      });
      // Either way, the database's freed pages go.
      await (result.erasedRecords > 0
        ? clearErased(app)
        : app.store.betweenWrites(app.threads.compact));
      await awaitSmallRecounts(app.db, access.projectId);
      return result;
    },
  });
};
