import { countsTheSame } from '../../domain/indicators/definition.js';
import { byPeriod } from '../../domain/indicators/periodValues.js';
import { startingAs } from './logframe.js';
import { eachChange } from './previews.js';

const urlOf = ({ projectId }) => `/projects/${projectId}/indicators`;

const inProject =
  (preview) =>
  (data, change, { projectId }) =>
    change.projectId === projectId ? preview(data, change) : data;

const byId = (data) => new Map(data?.indicators.map((indicator) => [indicator.id, indicator]));

// Deleting a log frame node deletes its indicators.
const onRemainingNodes = inProject((data, { nodes }) => {
  const ids = new Set(nodes.map(({ id }) => id));
  return data && { ...data, indicators: data.indicators.filter(({ nodeId }) => ids.has(nodeId)) };
});

/** `{ revision, indicators }`. Under an unsent save, `onServer` keeps those it would replace. */
export const projectIndicators = {
  name: 'indicators.list',
  request: (arg) => ({ url: urlOf(arg) }),
  preview: eachChange({
    'projects.create': startingAs({ revision: 0, indicators: [] }),
    'logframe.save': onRemainingNodes,
    'indicators.save': inProject((data, { revision, indicators, nodeIds, unsent }) => {
      const known = byId(data);
      // The server's progress still holds for an indicator that the save leaves as it was.
      const unlessEdited = (indicator) => {
        const before = known.get(indicator.id);
        const isSame = Object.entries(indicator).every(([key, value]) => before?.[key] === value);
        return isSame ? before : indicator;
      };
      const onServer = data?.onServer ?? data?.indicators ?? [];
      return {
        revision,
        indicators: indicators.map(unlessEdited),
        unsent,
        onServer: onServer.filter(({ nodeId }) => nodeIds.includes(nodeId)),
      };
    }),
  }),
};

const withValues = (indicatorId, change) => (data) =>
  data && {
    indicators: data.indicators.map((indicator) =>
      indicator.id === indicatorId ? { ...indicator, values: change(indicator.values) } : indicator,
    ),
  };

const otherThan = (periodStart) => (values) =>
  values.filter((entry) => entry.periodStart !== periodStart);

/** `{ indicators }`, each with its `values` and how many submissions are `awaitingReview`. */
export const projectReport = {
  name: 'indicators.report',
  request: ({ projectId }) => ({ url: `/projects/${projectId}/report` }),
  preview: eachChange({
    'projects.create': startingAs({ revision: 0, indicators: [] }),
    'logframe.save': onRemainingNodes,
    'indicators.save': inProject((data, { indicators }) => {
      if (!data) return data;
      const known = byId(data);
      return {
        indicators: indicators.map((indicator) => {
          const before = known.get(indicator.id);
          if (before && countsTheSame(before, indicator)) return { ...before, ...indicator };
          return { ...indicator, values: [], uncounted: indicator.source === 'form' };
        }),
      };
    }),
    'indicators.enterValue': (data, { indicatorId, periodStart, value, unsent }) =>
      withValues(indicatorId, (values) =>
        [...otherThan(periodStart)(values), { periodStart, value, unsent }].sort(byPeriod),
      )(data),
    'indicators.removeValue': (data, { indicatorId, periodStart }) =>
      withValues(indicatorId, otherThan(periodStart))(data),
  }),
};

const refreshes = ['indicators.list', 'indicators.report', 'projects.list', 'portfolios.list'];

/** `nodeIds` names the log frame as the user saw it: indicators elsewhere are not theirs to drop. */
export const saveIndicators = {
  name: 'indicators.save',
  request: ({ revision, indicators, nodeIds, ...arg }) => ({
    method: 'PUT',
    url: urlOf(arg),
    data: { revision, indicators, nodeIds },
  }),
  record: ({ projectId }) => `indicators:${projectId}`,
  dependsOn: ({ projectId }) => [`project:${projectId}`, `logframe:${projectId}`],
  document: urlOf,
  merge: true,
  refreshes,
  title: () => ['logframe.sync.indicators'],
};

const valueWrite = {
  record: ({ indicatorId, periodStart }) => `value:${indicatorId}:${periodStart}`,
  dependsOn: ({ projectId }) => [`indicators:${projectId}`],
  refreshes,
  title: ({ name }) => ['reports.sync.value', { name }],
};

export const enterValue = {
  ...valueWrite,
  name: 'indicators.enterValue',
  request: ({ indicatorId, periodStart, value }) => ({
    method: 'POST',
    url: `/indicators/${indicatorId}/values`,
    data: { periodStart, value },
  }),
};

export const removeValue = {
  ...valueWrite,
  name: 'indicators.removeValue',
  request: ({ indicatorId, periodStart }) => ({
    method: 'DELETE',
    url: `/indicators/${indicatorId}/values/${periodStart}`,
  }),
};
