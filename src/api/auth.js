import ApiError from './ApiError.js';
import { callServer } from './client.js';

/**
 * Tidies a server address as people type it, or paste it from the web app. Unsent work is filed
 * under the result, so each way of writing one server must give the same.
 */
export const readServerUrl = (typed) => {
  const [, scheme = 'https', host, path] =
    /^(?:(https?):\/\/)?([^\s/?#@]+)(\/[^\s?#]*)?(?:[?#]\S*)?$/i.exec(typed.trim()) ?? [];
  if (!host || host.endsWith(':')) throw new ApiError({ code: 'badServerAddress' });
  const origin = `${scheme}://${host}`
    .toLowerCase()
    .replace(/^(https:.*):443$|^(http:.*):80$/, '$1$2');
  return origin + (path ?? '').replace(/\/app(\/.*)?$|\/+$/, '');
};

const startSession = (url) => async (serverUrl, data) => {
  const reply = await callServer({ serverUrl }, { method: 'post', url, data });
  const { token, refreshToken, user } = reply.data;
  if (!token || !user) throw new ApiError({ code: 'notOurServer' });
  return { serverUrl, user, tokens: { token, refreshToken } };
};

export const logIn = startSession('/auth/login');
export const logInWithIdentity = startSession('/auth/sso');
export const logInWithCode = startSession('/auth/code');
export const register = startSession('/auth/register');

export const logOut = (serverUrl, refreshToken) =>
  callServer({ serverUrl }, { method: 'post', url: '/auth/logout', data: { refreshToken } });
