import { stat } from 'node:fs/promises';
import { keysOf } from '../submissions/matching.js';
import { photosOf, writeExport } from './files.js';

const SAMPLE_SIZE = 100;

const lengthOf = async (chunks) => {
  let bytes = 0;
  for await (const chunk of chunks) bytes += Buffer.byteLength(chunk);
  return bytes;
};

/** A ZIP is nearly all photos, whose sizes are known without reading them. */
const sizeOf = async (app, plan, format) => {
  if (format !== 'zip') return lengthOf(writeExport(app, plan, format));
  let bytes = await sizeOf(app, plan, 'xlsx');
  for await (const { path } of photosOf(app, plan))
    bytes += (await stat(path).catch(() => undefined))?.size ?? 0;
  return bytes;
};

/**
 * The `count` of an export's records, and about how many `bytes` it has, from a sample spread evenly
 * over them. A streamed file states no length, so the app shows its progress against this.
 */
export const estimateExport = async (app, plan, format) => {
  const { matches } = plan;
  const step = Math.ceil(matches.length / SAMPLE_SIZE);
  const sample = matches.filter((_, at) => at % step === 0);
  const empty = await sizeOf(app, { ...plan, matches: [] }, format);
  const sampled = await sizeOf(app, { ...plan, matches: sample }, format);
  const eachMatch = (sampled - empty) / (sample.length || 1);
  return { count: keysOf(matches).length, bytes: Math.round(empty + eachMatch * matches.length) };
};
