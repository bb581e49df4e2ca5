import { hash } from 'node:crypto';
import { entryOf } from '../../domain/memoize.js';
import { distinct, inChunks, now, upsertRows } from '../db/rows.js';
import { nameOf } from '../submissions/describe.js';

/** A dismissal holds for as long as the same question has the same answer. */
const identityOf = ({ code, key, value }) => hash('sha1', JSON.stringify([code, key, value]));

/** Gives `(id, flag) => dismissal`, for the dismissals whose `column` has one of these values. */
export const findDismissals = async (db, column, values) => {
  const rows = await db
    .selectFrom('dismissedFlags')
    .select(['submissionId', 'flag', 'note', 'dismissedAt'])
    .select((eb) => nameOf(eb, 'dismissedBy').as('dismissedByName'))
    .where(column, 'in', values)
    .execute();
  const byRecord = new Map();
  for (const { submissionId, flag, ...dismissal } of rows)
    entryOf(byRecord, submissionId, () => new Map()).set(flag, dismissal);
  return (id, flag) => byRecord.get(id)?.get(identityOf(flag));
};

export const dismissFlags = (trx, { id, projectId, formId }, flags, { userId, note }) =>
  upsertRows(
    trx,
    'dismissedFlags',
    ['submissionId', 'flag'],
    [...new Set(flags.map(identityOf))].map((flag) => ({
      ...{ submissionId: id, projectId, formId, flag },
      ...{ note, dismissedBy: userId, dismissedAt: now() },
    })),
  );

export const raiseFlagsAgain = async (trx, { id }, flags) => {
  const ofRecord = trx.deleteFrom('dismissedFlags').where('submissionId', '=', id);
  if (flags.length > 0) await ofRecord.where('flag', 'in', flags.map(identityOf)).execute();
};

/** A note may quote an answer, so it goes when its record is erased. */
export const eraseDismissals = async (trx, rows) => {
  for (const ids of inChunks(distinct(rows, 'id')))
    await trx.deleteFrom('dismissedFlags').where('submissionId', 'in', ids).execute();
};
