import { eachChange } from './previews.js';

const urlOf = ({ projectId }) => `/rules?projectId=${projectId}`;

/** A project's `{ revision, rules }`. */
export const projectRules = {
  name: 'rules.list',
  follows: ['rules'],
  request: (arg) => ({ url: urlOf(arg) }),
  preview: eachChange({
    'rules.save': (list, { projectId, revision, rules, unsent }, arg) =>
      projectId === arg.projectId ? { revision, rules, unsent } : list,
  }),
};

export const saveRules = {
  name: 'rules.save',
  request: ({ revision, rules, ...arg }) => ({
    method: 'PUT',
    url: urlOf(arg),
    data: { revision, rules },
  }),
  record: ({ projectId }) => `rules:${projectId}`,
  dependsOn: ({ projectId }) => [`project:${projectId}`],
  document: urlOf,
  merge: true,
  title: () => ['common.tabs.Rules'],
};
