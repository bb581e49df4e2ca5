import { callServer } from './client.js';

/** A call that needs no sign-in. It takes the server's address, and resolves to the reply. */
const open = (method, url) => async (serverUrl, data) =>
  (await callServer({ serverUrl }, { method, url, data })).data;

export const readServerConfig = open('get', '/config');
export const previewInvitation = open('post', '/auth/invitation');
export const previewCode = open('post', '/auth/code/preview');
export const startSingleSignOn = open('post', '/auth/sso/start');
export const finishSingleSignOn = open('post', '/auth/sso/finish');
export const askForResetLink = open('post', '/auth/password/forgot');
export const resetPassword = open('post', '/auth/password/reset');

export const changePassword = {
  name: 'account.changePassword',
  needsConnection: true,
  request: (data) => ({ method: 'PUT', url: '/auth/password', data }),
};

/** An admin's link for a member who has forgotten their password. `id` is the membership's. */
export const makeResetLink = {
  name: 'account.makeResetLink',
  needsConnection: true,
  request: ({ id }) => ({ method: 'POST', url: `/memberships/${id}/reset-link` }),
};

/** The organisations that have removed the user. */
export const formerOrgs = {
  name: 'account.formerOrgs',
  kind: 'list',
  request: () => ({ url: '/orgs', params: { status: 'removed' } }),
};
