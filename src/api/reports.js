import { countsTheSame } from '../../domain/indicators/definition.js';
import { enteredFigure } from '../../domain/indicators/entered.js';
import { definitionPreviews, onIndicator } from './indicators.js';
import { startingAs } from './logframe.js';
import { eachChange } from './previews.js';

const figureOfEntry = (indicator, { periodStart, entry, enteredByName, unsent }) => ({
  ...enteredFigure(indicator, periodStart, entry),
  ...{ entry, enteredByName, unsent },
});

/** Values entered by hand follow an edit at once. Those from a form wait for the server's count. */
const withValues = (indicator, before) => {
  if (indicator.source === 'form' && before && countsTheSame(before, indicator)) return indicator;
  const isCounted = indicator.source === 'form';
  const entered = isCounted ? [] : (before?.values.filter(({ entry }) => entry) ?? []);
  const values = entered.map((value) => figureOfEntry(indicator, value));
  return {
    comments: [],
    ...indicator,
    values,
    withoutValue: [],
    tallies: undefined,
    uncounted: isCounted,
  };
};

/** `{ indicators, forms }`: all that any period's report is worked out from. Read it with `useResults`. */
export const projectReport = {
  name: 'indicators.report',
  follows: ['results', 'indicators', 'submissions', 'forms'],
  request: ({ projectId }) => ({ url: `/projects/${projectId}/report` }),
  // The first release's stored copies, named by their address, lack what periods are pooled by.
  key: ({ projectId }) => projectId,
  preview: eachChange({
    'projects.create': startingAs({ indicators: [], forms: {} }),
    ...definitionPreviews(withValues),
    'indicators.setValue': onIndicator((indicator, { periodStart, edit: { entry }, unsent }) => {
      const others = indicator.values.filter((value) => value.periodStart !== periodStart);
      const own = entry ? [figureOfEntry(indicator, { periodStart, entry, unsent })] : [];
      return { ...indicator, values: [...others, ...own] };
    }),
    'indicators.setComment': onIndicator((indicator, { range, edit: { text }, unsent }) => {
      const others = indicator.comments.filter(
        ({ from, to }) => from !== range?.from || to !== range?.to,
      );
      return { ...indicator, comments: text ? [...others, { ...range, text, unsent }] : others };
    }),
  }),
};

/** A write to one period of an indicator: `{ projectId, id, name, periodStart, period, edit }`. */
const periodWrite = (name, path) => ({
  name: `indicators.${name}`,
  request: ({ id, periodStart, edit }) => ({
    method: 'PATCH',
    url: `/indicators/${id}/${path}/${periodStart}`,
    data: edit,
  }),
  record: ({ id, periodStart }) => `${path}:${id}:${periodStart}`,
  dependsOn: ({ id }) => [`indicator:${id}`],
  conflictTexts: 'reports.conflict',
  title: (arg) => [`reports.sync.${name}`, { name: arg.name, period: arg.period }],
});

export const setValue = periodWrite('setValue', 'values');

export const setTarget = periodWrite('setTarget', 'targets');

/** Takes a `range` in place of `periodStart`; none is the whole project. */
export const setComment = {
  ...periodWrite('setComment', 'comments'),
  request: ({ id, range, edit }) => ({
    method: 'PATCH',
    url: `/indicators/${id}/comments`,
    data: { ...range, ...edit },
  }),
  record: ({ id, range }) => `comments:${id}:${range?.from}:${range?.to}`,
};

export const indicatorHistory = {
  name: 'indicators.history',
  kind: 'pages',
  follows: ['results'],
  request: ({ id }) => ({ url: `/indicators/${id}/history` }),
};

export const projectClosings = {
  name: 'closings.list',
  kind: 'list',
  follows: ['projects'],
  request: ({ projectId }) => ({ url: `/projects/${projectId}/closings` }),
};

// A closing fixes the figures that the server has at that moment, so it is never queued.
const closingWrite = (name, path) => ({
  name: `closings.${name}`,
  needsConnection: true,
  request: ({ projectId, ...data }) => ({
    method: 'POST',
    url: `/projects/${projectId}/${path}`,
    data,
  }),
});

export const closeReporting = closingWrite('close', 'closings');

export const reopenReporting = closingWrite('reopen', 'closings/reopen');

/** A portfolio's projects, each with its `indicators` and their `progress`. */
export const portfolioResults = {
  name: 'portfolios.results',
  kind: 'list',
  follows: ['projects', 'results'],
  request: ({ portfolioId }) => ({ url: `/portfolios/${portfolioId}/results` }),
};
