import { callServer } from './client.js';

/** A call that needs no sign-in. It takes the server's address, and resolves to the reply. */
const open = (method, url) => async (serverUrl, data) =>
  (await callServer({ serverUrl }, { method, url, data })).data;

export const readServerConfig = open('get', '/config');
export const startSingleSignOn = open('post', '/auth/sso/start');
export const finishSingleSignOn = open('post', '/auth/sso/finish');
export const askForResetLink = open('post', '/auth/password/forgot');
export const resetPassword = open('post', '/auth/password/reset');

export const changePassword = {
  name: 'account.changePassword',
  needsConnection: true,
  request: (data) => ({ method: 'PUT', url: '/auth/password', data }),
};
