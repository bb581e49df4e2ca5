import { MAX_NOTE_LENGTH } from '../../domain/indicators/problems.js';
import * as is from '../http/schemas.js';

const nullable = (properties) =>
  Object.fromEntries(Object.entries(properties).map(([name, schema]) => [name, is.orNull(schema)]));

const mapOf = (schema) => ({ type: 'object', additionalProperties: schema });

const essentials = {
  nodeId: is.id,
  name: is.text,
  baseline: is.orNull(is.number),
  target: is.number,
  direction: is.text,
  frequency: is.text,
  source: is.text,
};
const breakdown = is.object(
  { key: is.text },
  nullable({ bands: is.listOf(is.number), groups: is.listOf(is.text) }),
);
const extras = nullable({
  code: is.text,
  definition: is.text,
  meansOfVerification: is.text,
  unit: is.text,
  targets: is.listOf(is.object({ periodStart: is.text, value: is.number })),
  aggregation: is.text,
  formId: is.id,
  repeat: is.text,
  fieldKey: is.text,
  where: is.anyObject,
  numerator: is.anyObject,
  oncePer: is.text,
  dateKey: is.text,
  breakdowns: is.listOf(breakdown),
  cumulative: is.flag,
  countsEvents: is.flag,
  threshold: is.number,
});
const definition = { id: is.id, projectId: is.id, ...essentials, ...extras };
const base = is.anyObject;

const recount = is.record({ done: is.count, total: is.count });

export const progress = is.record({
  actual: is.orNull(is.number),
  percent: is.orNull(is.number),
  beyond: is.flag,
  expected: is.number,
  status: is.orNull(is.text),
  reason: is.oneOf(['target_undefined', 'no_baseline', 'no_data', 'not_started']),
  actualPeriod: is.date,
  soFar: is.number,
  isSoFar: is.flag,
});

export const newIndicator = is.object(essentials, { id: is.id, ...extras });
export const indicatorEdit = is.object({}, { ...essentials, ...extras, base });
export const indicator = is.record({ ...definition, progress, recount });
export const indicatorList = is.record({ revision: is.count, indicators: is.listOf(indicator) });
export const indicatorSave = is.object(
  { revision: is.count, indicators: is.listOf(newIndicator) },
  { nodeIds: is.listOf(is.id) },
);
export const deletedIndicator = is.record({
  id: is.id,
  name: is.text,
  deletedAt: is.timestamp,
  deletedByName: is.orNull(is.text),
});

const parts = mapOf(mapOf(is.number));
export const entry = nullable({
  value: is.number,
  top: is.number,
  bottom: is.number,
  parts,
  comment: is.text,
});
export const entryEdit = is.object({ entry: is.orNull(is.object({}, entry)) }, { base });
export const targetEdit = is.object({ value: is.orNull(is.number) }, { base });
export const commentEdit = {
  ...is.object(
    { text: is.orNull({ ...is.text, maxLength: MAX_NOTE_LENGTH }) },
    { from: is.date, to: is.date, base },
  ),
  dependencies: { from: ['to'], to: ['from'] },
};

const periodValue = {
  periodStart: is.date,
  value: is.orNull(is.number),
  submissions: is.orNull(is.count),
  count: is.number,
  leftOut: mapOf(is.number),
  noRecords: is.flag,
  closed: is.flag,
  enteredByName: is.orNull(is.text),
};

export const value = is.record({
  id: is.id,
  indicatorId: is.id,
  origin: is.oneOf(['manual', 'computed']),
  ...entry,
  ...periodValue,
  lateValue: is.orNull(is.number),
  enteredBy: is.orNull(is.id),
  enteredAt: is.orNull(is.timestamp),
});

const results = is.record({
  ...definition,
  recount,
  closedThrough: is.orNull(is.date),
  awaitingReview: is.count,
  values: is.listOf(is.record(periodValue)),
  comments: is.listOf(is.record({ from: is.date, to: is.date, text: is.text })),
});

export const report = is.record({ indicators: is.listOf(results), forms: mapOf(is.anyObject) });

export const preview = is.record({
  indicator: is.anyObject,
  form: is.anyObject,
  read: is.count,
  approved: is.count,
});

const signed = { at: is.timestamp, userId: is.orNull(is.id), userName: is.orNull(is.text) };

export const change = is.record({ kind: is.text, periodStart: is.date, ...signed });

export const closing = is.record({
  action: is.oneOf(['closed', 'reopened']),
  through: is.orNull(is.date),
  reason: is.orNull(is.text),
  ...signed,
});
