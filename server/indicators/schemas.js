import * as is from '../http/schemas.js';

const essentials = {
  nodeId: is.id,
  name: is.text,
  baseline: is.number,
  target: is.number,
  direction: is.text,
  frequency: is.text,
  source: is.text,
};
const extras = {
  id: is.id,
  unit: is.orNull(is.text),
  formId: is.orNull(is.id),
  fieldKey: is.orNull(is.text),
  aggregation: is.orNull(is.text),
  threshold: is.orNull(is.number),
  cumulative: is.orNull(is.flag),
};
const definition = { projectId: is.id, ...essentials, ...extras };

const progress = is.record({
  actual: is.orNull(is.number),
  percent: is.orNull(is.number),
  expected: is.number,
  status: is.orNull(is.text),
  reason: is.oneOf(['target_undefined', 'no_data', 'not_started']),
  actualPeriod: is.date,
  soFar: is.number,
});

const periodValue = {
  periodStart: is.date,
  value: is.number,
  submissions: is.orNull(is.count),
  enteredByName: is.orNull(is.text),
};

export const indicatorSave = is.object(
  { revision: is.count, indicators: is.listOf(is.object(essentials, extras)) },
  { nodeIds: is.listOf(is.id) },
);

export const indicatorList = is.record({
  revision: is.count,
  indicators: is.listOf(is.record({ ...definition, progress })),
});

export const report = is.record({
  indicators: is.listOf(
    is.record({
      ...definition,
      awaitingReview: is.count,
      values: is.listOf(is.record(periodValue)),
    }),
  ),
});

export const value = is.record({
  id: is.id,
  indicatorId: is.id,
  origin: is.oneOf(['manual', 'computed']),
  ...periodValue,
  enteredBy: is.orNull(is.id),
  enteredAt: is.orNull(is.timestamp),
});
