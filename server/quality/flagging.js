import { inEnglish } from '../../domain/problems.js';
import messages from '../../domain/quality/messages.js';
import { visibleProjects } from '../access/roles.js';
import { distinct, inChunks } from '../db/rows.js';
import { malformed } from '../errors.js';
import { findPublishedVersion } from '../forms/versions.js';
import { RECORDS_PER_JOB } from '../summary/records.js';
import { findDismissals } from './dismissals.js';
import { inspect } from './jobs.js';
import { watchForm } from './watching.js';

export const FLAG_CODES = Object.keys(messages);

const duration = (seconds) =>
  seconds < 120 ? `${Math.round(seconds)} s` : `${Math.round(seconds / 60)} min`;

const withMessage = (flag) => {
  const params = { ...flag, took: duration(flag.seconds), usual: duration(flag.usualSeconds) };
  return { ...flag, message: inEnglish(messages, { code: flag.code, params }) };
};

/**
 * Sets `flags` and `dismissedFlags` on those of the records that the user may review. A flag tells
 * of other people's records, so collectors get none. It may wait for threads: never call it in a write.
 */
export const setFlags = async (app, userId, records) => {
  if (records.length === 0) return;
  const projects = await visibleProjects(app.db, userId, 'viewAllSubmissions')
    .select('projects.id')
    .where('projects.id', 'in', distinct(records, 'projectId'))
    .execute();
  const open = records.filter(({ projectId }) => projects.some(({ id }) => id === projectId));
  if (open.length === 0) return;
  const dismissalOf = await findDismissals(app.db, 'submissionId', distinct(open, 'id'));
  for (const formId of distinct(open, 'formId')) {
    const watch = await watchForm(app, formId);
    for (const record of open.filter((one) => one.formId === formId)) {
      const form = await findPublishedVersion(app.db, formId, record.formVersion);
      const found = watch.traces
        .flagsOf(inspect(form, record, watch))
        .map((flag) => ({ ...withMessage(flag), ...dismissalOf(record.id, flag) }));
      record.flags = found.filter(({ dismissedAt }) => !dismissedAt);
      if (found.length > record.flags.length)
        record.dismissedFlags = found.filter(({ dismissedAt }) => dismissedAt);
    }
  }
};

/** A route's `preSerialization` hook, for a reply that is a submission or a page of them. */
export const addFlags = async ({ server, userId, query }, reply, payload) => {
  // A device keeps "my submissions", and would not hear when other records changed their flags.
  if (reply.statusCode < 300 && !query.mine)
    await setFlags(server, userId, payload.items ?? [payload]);
  return payload;
};

/** Calls `visit` with what `inspectRecords` finds in each record, and its flags that are not dismissed. */
export const inspectForm = async (app, formId, { keys, timeZone }, visit) => {
  const { traces, norms, uniqueKeys } = await watchForm(app, formId);
  const dismissalOf = await findDismissals(app.db, 'formId', [formId]);
  const pages = inChunks(keys ?? [...traces.byId.values()].map(({ seq }) => seq), RECORDS_PER_JOB);
  const rules = { norms, uniqueKeys };
  for await (const page of app.threads.runOnPages('inspectRecords', pages, rules, timeZone)) {
    for (const found of page)
      visit(
        found,
        traces.flagsOf(found).filter((flag) => !dismissalOf(found.id, flag)),
      );
  }
};

/** The `seq` of each record of a form or a project that has a flag with this code, or `any`. */
export const findFlagged = async (app, code, { formId, projectId }) => {
  if (!formId && !projectId) throw malformed('flag needs a formId or a projectId');
  const ofProject = app.db.selectFrom('forms').select('id').where('projectId', '=', projectId);
  const keys = new Set();
  for (const { id } of formId ? [{ id: formId }] : await ofProject.execute()) {
    await inspectForm(app, id, {}, ({ seq }, flags) => {
      if (flags.some((flag) => code === 'any' || flag.code === code)) keys.add(seq);
    });
  }
  return keys;
};
