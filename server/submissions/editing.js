import { editAnswers } from '../../domain/engine/index.js';
import { editsBetween, undoingEdits } from '../../domain/records/edits.js';
import { updateRow } from '../db/rows.js';
import { conflict, notFound, requireRevision } from '../errors.js';
import { findPublishedVersion } from '../forms/versions.js';
import { areSameAnswers, recordFactsOf, storableAnswers } from './answers.js';
import { followChanges } from './followers.js';
import { addEvents, logRecordActivity, readAnswerChanges } from './history.js';
import { addedPhotosError, claimPhotos } from './photos.js';
import { requireSubmission } from './reading.js';

/**
 * Changes the `answers` named, under the record's own form version. The status stays. An edit that
 * is already true succeeds, and leaves no trace.
 */
export const editSubmission = async (trx, userId, id, { revision, answers, reason, undoes }) => {
  const before = await requireSubmission(trx, id);
  const version = await findPublishedVersion(trx, before.formId, before.formVersion);
  const stored = JSON.parse(before.answers);
  const verdict = editAnswers(version, stored, answers, await recordFactsOf(trx, version, before));
  const { columns, photos, error } = storableAnswers(version, verdict);
  if (!error && areSameAnswers(version, before.answers, columns.answers)) return;
  requireRevision(revision, before.revision);
  const refusal = error ?? (await addedPhotosError(trx, id, photos, userId));
  if (refusal) throw refusal;

  const changes = { ...columns, revision: revision + 1 };
  const edit = { action: 'edited', userId, reason };
  const paths = Object.keys(editsBetween(version, stored, verdict.answers));
  await updateRow(trx, 'submissions', id, changes);
  await claimPhotos(trx, [{ row: before, photos }]);
  await addEvents(trx, [before], { ...edit, undoes, answersBefore: before.answers });
  await logRecordActivity(trx, [before], { ...edit, details: { paths } });
  await followChanges(trx, userId, [{ before, after: { ...before, ...changes } }]);
};

/** Takes back one edit, by making another. */
export const undoEdit = async (trx, userId, id, { eventId, revision, reason }) => {
  const row = await requireSubmission(trx, id);
  const edit = (await readAnswerChanges(trx, row)).find((change) => change.id === eventId);
  if (edit?.action !== 'edited') throw notFound('edit');
  requireRevision(revision, row.revision);
  const version = await findPublishedVersion(trx, row.formId, row.formVersion);
  const [before, after, present] = [edit.before, edit.after, row.answers].map((json) =>
    JSON.parse(json),
  );
  const answers = undoingEdits(version, { before, after }, present);
  if (!answers) {
    throw conflict(
      'edited_since',
      'These answers were changed again. Undo the later change first.',
    );
  }
  await editSubmission(trx, userId, id, { revision, answers, reason, undoes: eventId });
};
