import { LruMap } from 'toad-cache';
import { oncePerObject } from '../../domain/memoize.js';
import { uniqueKeysOf } from '../../domain/quality/interview.js';
import { readLastPosition } from '../changes/log.js';
import { inChunks } from '../db/rows.js';
import { findPublishedVersions } from '../submissions/versions.js';
import { listChangedRecords, readNorms, readTraces } from './jobs.js';
import { createTraces } from './traces.js';

// Flags compare a record with the rest of its form, so each arrival could change any of them. They
// are therefore worked out when read, and cost ingest nothing. For each form that is being looked
// at, a process keeps its norms and a trace of each record, and catches up from the change log.

/**
 * @typedef {object} Watch
 * @property {number} [position] The place in the change log that it is true for.
 * @property {string[]} uniqueKeys The questions marked unique.
 * @property {object} traces See `createTraces`.
 * @property {object} [norms] The form's `Norms`.
 * @property {Set<string>} unusual The ids of the sampled records that those flag.
 * @property {number} changed How many records have come, gone or changed since the norms were taken.
 */

const WATCHED_FORMS = 100;
const IDLE_MS = 86_400_000;
const TRACES_PER_JOB = 2000;
const SAMPLE_SIZE = 2000;
const ALWAYS_SAMPLED = 100;
const NORMS_STALE_SHARE = 0.02;
// So few records are read sooner than a thread could start. Rows of the log cost far less.
const FEW = 200;
const LOG_ROWS_PER_RECORD = 10;

const watches = oncePerObject(() => new LruMap(WATCHED_FORMS, IDLE_MS));

const run = (app, size, job, ...args) =>
  size <= FEW ? job(app.db, ...args) : app.threads.run(job.name, ...args);

/** Records spread evenly over the form's life, and the latest, which may be all that a new question has. */
const sampleOf = ({ byId }) => {
  const counted = [...byId.values()].filter(({ isRejected }) => !isRejected);
  const keys = Float64Array.from(counted, ({ seq }) => seq).sort();
  const stride = Math.ceil(keys.length / SAMPLE_SIZE);
  return [...keys.filter((_, at) => at % stride === 0 || at >= keys.length - ALWAYS_SAMPLED)];
};

/** Logs records as changed, so that devices which show them fetch their new flags. */
const touch = (app, ids) =>
  app.store
    .write(async (trx) => {
      const update = trx.updateTable('submissions').set((eb) => ({ revision: eb.ref('revision') }));
      for (const chunk of inChunks(ids)) await update.where('id', 'in', chunk).execute();
    })
    .catch(({ code }) => app.log.warn({ code }, 'devices were not told of changed flags'));

/** Brings the traces up to a position. Gives the ids that have `changed`, and `others` whose flags follow. */
const takeInChanges = async (app, watch, form, position) => {
  const { traces, uniqueKeys } = watch;
  const behind = position - (watch.position ?? 0);
  const range = [watch.position, position];
  const { ids, keys } = await run(
    app,
    behind / LOG_ROWS_PER_RECORD,
    listChangedRecords,
    form,
    ...range,
  );
  const [gone, others] = [new Set(ids), new Set()];
  const change = (id, apply) => {
    const before = traces.twinsOf(id);
    apply();
    [...before, ...traces.twinsOf(id)].forEach((twin) => others.add(twin));
    watch.changed += 1;
  };
  const pages =
    keys.length <= FEW
      ? [await readTraces(app.db, keys, uniqueKeys)]
      : app.threads.runOnPages('readTraces', inChunks(keys, TRACES_PER_JOB), uniqueKeys);
  for await (const page of pages) {
    for (const trace of page) {
      const known = traces.byId.get(trace.id);
      gone.delete(trace.id);
      if (['seq', 'revision', 'isRejected'].some((name) => known?.[name] !== trace[name]))
        change(trace.id, () => traces.put(trace));
    }
  }
  gone.forEach((id) => traces.byId.has(id) && change(id, () => traces.remove(id)));
  const present = ids.flatMap((id) => traces.byId.get(id) ?? []);
  present.flatMap(traces.changedAround).forEach((id) => others.add(id));
  return { changed: new Set(ids), others };
};

const catchUp = async (app, formId, earlier) => {
  const position = await readLastPosition(app.db);
  if (earlier?.position === position) return earlier;
  const versions = await findPublishedVersions(app.db, { formId });
  const uniqueKeys = uniqueKeysOf(versions);
  const watch =
    earlier?.uniqueKeys.join() === uniqueKeys.join()
      ? earlier
      : { uniqueKeys, traces: createTraces(), unusual: new Set(), changed: 0 };
  const projectId = versions[0]?.projectId ?? '';
  const { changed, others } = await takeInChanges(app, watch, { formId, projectId }, position);
  if (!watch.norms || watch.changed > watch.traces.byId.size * NORMS_STALE_SHARE) {
    const sample = sampleOf(watch.traces);
    const { norms, unusual } = await run(app, sample.length, readNorms, sample, uniqueKeys);
    for (const id of [...unusual, ...watch.unusual])
      if (unusual.has(id) !== watch.unusual.has(id)) others.add(id);
    Object.assign(watch, { norms, unusual, changed: 0 });
  }
  const untold = [...others].filter((id) => !changed.has(id));
  if (earlier && untold.length > 0) await touch(app, untold);
  return Object.assign(watch, { position });
};

/** A form's `Watch`, which knows of every write that was answered before this call. */
export const watchForm = (app, formId) => {
  const forms = watches(app.store);
  // One that failed half-way is started afresh.
  const earlier = Promise.resolve(forms.get(formId)).catch(() => undefined);
  const current = earlier.then((watch) => catchUp(app, formId, watch));
  forms.set(formId, current);
  return current;
};
