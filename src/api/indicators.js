import { definitionOf, withTarget } from '../../domain/indicators/definition.js';
import { valuesOf } from '../../domain/sync/edits.js';
import { startingAs } from './logframe.js';
import { eachChange } from './previews.js';

const urlOf = ({ projectId }) => `/projects/${projectId}/indicators`;

/** A preview that changes the `indicators` of a project's list or report. */
const onList =
  (change) =>
  (data, write, { projectId }) =>
    data && write.projectId === projectId
      ? { ...data, indicators: change(data.indicators, write) }
      : data;

/** The same, for the one indicator that a write names. */
export const onIndicator = (change) =>
  onList((list, write) => list.map((one) => (one.id === write.id ? change(one, write) : one)));

/** How writes to definitions show in a list. `shown(indicator, before)` gives one that has changed. */
export const definitionPreviews = (shown) => ({
  'logframe.save': onList((list, { nodes }) =>
    list.filter(({ nodeId }) => nodes.some(({ id }) => id === nodeId)),
  ),
  'logframe.deleteNode': onList((list, { nodeIds }) =>
    list.filter(({ nodeId }) => !nodeIds.includes(nodeId)),
  ),
  'indicators.create': onList((list, { indicator, unsent }) =>
    list.some(({ id }) => id === indicator.id) ? list : [...list, shown({ ...indicator, unsent })],
  ),
  'indicators.change': onIndicator((before, { edit, unsent }) =>
    shown({ ...before, ...valuesOf(edit), unsent }, before),
  ),
  'indicators.setTarget': onIndicator((before, { periodStart, edit: { value }, unsent }) =>
    shown(
      { ...before, targets: withTarget(before.targets, { periodStart, value }), unsent },
      before,
    ),
  ),
  // 0.1.0 saved the whole list, and such a save may still wait in a device's queue.
  'indicators.save': onList((list, { indicators, unsent }) =>
    indicators.map((saved) => {
      const before = list.find(({ id }) => id === saved.id);
      return shown({ ...before, ...definitionOf(saved), unsent }, before);
    }),
  ),
  'indicators.delete': onList((list, write) => list.filter(({ id }) => id !== write.id)),
});

/** `{ revision, indicators }`. The server's `progress` does not hold for one with an unsent edit. */
export const projectIndicators = {
  name: 'indicators.list',
  follows: ['indicators', 'results', 'logframe'],
  permission: 'viewPlan',
  request: (arg) => ({ url: urlOf(arg) }),
  preview: eachChange({
    'projects.create': startingAs({ revision: 0, indicators: [] }),
    ...definitionPreviews(({ progress, ...indicator }) => indicator),
  }),
};

export const createIndicator = {
  name: 'indicators.create',
  request: ({ indicator, ...arg }) => ({ method: 'POST', url: urlOf(arg), data: indicator }),
  record: ({ indicator }) => `indicator:${indicator.id}`,
  dependsOn: ({ projectId, indicator }) => [`project:${projectId}`, `node:${indicator.nodeId}`],
  title: ({ indicator: { name } }) => ['indicators.sync.create', { name }],
};

/** `edit` holds only what the user changed; see domain/sync/edits.js. */
export const changeIndicator = {
  name: 'indicators.change',
  request: ({ id, edit }) => ({ method: 'PATCH', url: `/indicators/${id}`, data: edit }),
  record: ({ id }) => `indicator:${id}`,
  conflictTexts: 'indicators.properties',
  title: ({ name }) => ['indicators.sync.change', { name }],
};

export const deleteIndicator = {
  name: 'indicators.delete',
  request: (arg) => ({ method: 'DELETE', url: `${urlOf(arg)}/${arg.id}` }),
  record: ({ id }) => `indicator:${id}`,
  title: ({ name }) => ['indicators.sync.delete', { name }],
};

export const deletedIndicators = {
  name: 'indicators.deleted',
  kind: 'list',
  follows: ['indicators'],
  request: (arg) => ({ url: `${urlOf(arg)}/deleted` }),
};

export const restoreIndicator = {
  name: 'indicators.restore',
  needsConnection: true,
  request: (arg) => ({ method: 'POST', url: `${urlOf(arg)}/${arg.id}/restore`, data: {} }),
};
