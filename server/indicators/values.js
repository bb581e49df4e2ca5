import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { todayOf } from '../../domain/calendar.js';
import { tidyEntry } from '../../domain/indicators/entered.js';
import messages from '../../domain/indicators/messages.js';
import { findValueProblems } from '../../domain/indicators/problems.js';
import { findConflicts } from '../../domain/sync/edits.js';
import { editConflict, requireUnchanged } from '../changes/conflicts.js';
import { now, upsertRows } from '../db/rows.js';
import { refuseProblems } from '../errors.js';
import { notifyOfChangedValues } from '../notifications/lowIndicators.js';
import { logChanges } from './history.js';
import { entryOf } from './results.js';
import { requireIndicator, stampFigures } from './stored.js';

const rowsOf = (db, table, which) => db.selectFrom(table).where((eb) => eb.and(which));

const deleteRows = (trx, table, which) =>
  trx
    .deleteFrom(table)
    .where((eb) => eb.and(which))
    .execute();

/** Such values are kept while an indicator reads a form, and count again if it is switched back. */
export const hasEnteredValues = (db, indicatorId) =>
  rowsOf(db, 'indicatorValues', { indicatorId }).select('id').limit(1).executeTakeFirst();

/** An entry on one line, for the person who must choose between two. */
const labelOf = (entry) => {
  if (!entry) return undefined;
  const { value, top, bottom, parts = {}, comment } = entry;
  const groups = Object.values(parts ?? {}).flatMap((byGroup) => Object.entries(byGroup));
  const number = bottom ? `${top}/${bottom}` : String(value);
  return [number, ...groups.map((group) => group.join(' ')), comment].filter(Boolean).join(' · ');
};

/**
 * Sets what was entered by hand for a period, or removes it with a null `entry`. With `base`, it is
 * refused if someone else has changed it meanwhile. Gives whether the period had a value before.
 */
export const setValue = async (trx, userId, indicatorId, { periodStart, entry, base, id }) => {
  const indicator = await requireIndicator(trx, indicatorId);
  const place = { indicatorId, origin: 'manual', periodStart };
  const stored = await rowsOf(trx, 'indicatorValues', place)
    .leftJoin('users', 'users.id', 'enteredBy')
    .select(['value', 'details', 'users.name'])
    .executeTakeFirst();
  const [before, after] = [stored ? entryOf(stored) : null, entry && tidyEntry(entry)];
  if (indicator.source === 'manual' && isDeepStrictEqual(before, after)) return Boolean(stored);

  const given = { ...(entry ?? { value: 0 }), periodStart };
  const problems = findValueProblems(indicator, given, todayOf(indicator.project));
  const code = problems.periodStart?.code === 'periodClosed' ? 'period_closed' : 'invalid_value';
  refuseProblems(code, messages, problems);
  const [clash] = findConflicts({ entry: before }, { entry: after, base });
  if (clash) {
    const labels = { yoursLabel: labelOf(after), theirsLabel: labelOf(before) };
    throw editConflict([{ ...clash, ...labels }], stored?.name);
  }

  if (after) {
    const { value, ...details } = after;
    const row = { ...place, value, details: JSON.stringify(details), enteredBy: userId };
    const rows = [{ id: id ?? randomUUID(), ...row, enteredAt: now() }];
    await upsertRows(trx, 'indicatorValues', Object.keys(place), rows);
  } else await deleteRows(trx, 'indicatorValues', place);
  await stampFigures(trx, indicator.projectId);
  await logChanges(trx, userId, [{ indicatorId, kind: 'entered', periodStart, before, after }]);
  await notifyOfChangedValues(trx, [
    { indicator, periodStart, before: before?.value ?? null, after: after?.value ?? null },
  ]);
  return Boolean(stored);
};

/** Sets the comment on an indicator's variance for a range of dates or, with none, for the project. */
export const setComment = async (trx, userId, indicatorId, { from = '', to = '', ...edit }) => {
  const { projectId } = await requireIndicator(trx, indicatorId);
  const place = { indicatorId, to, from };
  const stored = await rowsOf(trx, 'indicatorComments', place)
    .leftJoin('users', 'users.id', 'userId')
    .select(['text', 'users.name'])
    .executeTakeFirst();
  const [before, text] = [stored?.text ?? null, edit.text?.trim() || null];
  if (text === before) return;
  requireUnchanged({ text: before }, { ...edit, text }, { by: stored?.name });
  if (text) {
    await upsertRows(trx, 'indicatorComments', Object.keys(place), [{ ...place, text, userId }]);
  } else await deleteRows(trx, 'indicatorComments', place);
  await stampFigures(trx, projectId);
  await logChanges(trx, userId, [{ indicatorId, kind: 'comment', from, to, before, after: text }]);
};
