import axios from 'axios';
import { FORM_FORMAT } from '../../domain/forms/format.js';
import { systemClock } from '../services/clock.js';
import ApiError from './ApiError.js';
import { watchForStall } from './stallWatch.js';

const isJson = ({ data }) => typeof data === 'object' && data !== null;
const isPage = ({ headers }) => /text\/html/.test(headers['content-type']);

/** A file's error body arrives as bytes, like the file would have. */
const errorIn = ({ data, headers }) => {
  if (!(data instanceof ArrayBuffer)) return data?.error;
  if (!/json/.test(headers['content-type'])) return undefined;
  const escaped = Array.from(
    new Uint8Array(data),
    (byte) => `%${byte.toString(16).padStart(2, 0)}`,
  );
  return JSON.parse(decodeURIComponent(escaped.join(''))).error;
};

/**
 * Wi-Fi login pages and proxies answer in the server's place, with any status. Only a reply in the
 * server's own shape is believed, apart from a proxy's "too large" and "not now".
 */
const check = (reply) => {
  const { status } = reply;
  if (status < 300) {
    if (status === 204 || (isJson(reply) && !isPage(reply))) return reply;
    throw new ApiError({ code: 'notOurServer' });
  }
  const error = errorIn(reply);
  if (typeof error?.code === 'string') throw new ApiError({ ...error, status });
  if (status === 413) throw new ApiError({ status, code: 'tooLarge' });
  if (status === 429 || status >= 500) throw new ApiError({ status, code: 'serverDown' });
  throw new ApiError({ code: 'notOurServer' });
};

/** Makes one request without a token. It resolves to axios's reply, or throws an ApiError. */
export const callServer = async (
  { serverUrl, clock = systemClock, transport = axios },
  { hurry, ...request },
) => {
  const stall = watchForStall(clock, hurry);
  const reply = await transport({
    ...request,
    ...stall.options,
    baseURL: serverUrl,
    // The token must never follow an address found in someone's data.
    allowAbsoluteUrls: false,
    validateStatus: null,
  })
    .catch((cause) => {
      throw new ApiError({
        code: stall.options.signal.aborted ? 'timedOut' : 'unreachable',
        cause,
      });
    })
    .finally(stall.end);
  return check(reply);
};

/**
 * The signed-in user's line to their server. `credentials` holds the tokens: `get()` gives them, or
 * nothing once they are void, and `replace(old, next)` swaps them for new ones or for null.
 */
export const createClient = ({ credentials, onAnswer = () => {}, ...server }) => {
  let refreshing = null;

  const tokens = () => {
    const current = credentials.get();
    if (!current) throw new ApiError({ status: 401, code: 'signInAgain' });
    return current;
  };

  const renew = async () => {
    const old = tokens();
    const data = { refreshToken: old.refreshToken };
    try {
      const reply = await callServer(server, { method: 'post', url: '/auth/refresh', data });
      const { token, refreshToken } = reply.data;
      if (!token) throw new ApiError({ code: 'notOurServer' });
      credentials.replace(old, { token, refreshToken });
    } catch (error) {
      if (error.status !== 401) throw error;
      credentials.replace(old, null);
      throw new ApiError({ status: 401, code: 'signInAgain' });
    }
  };

  /** Gets a new token. Callers that ask at the same time share one request. */
  const refresh = () => {
    refreshing ??= renew().finally(() => {
      refreshing = null;
    });
    return refreshing;
  };

  const send = async (request, token) => {
    const headers = {
      ...request.headers,
      Authorization: `Bearer ${token}`,
      // The server keeps back the forms that this release would fill wrongly.
      'Fieldframe-Form-Format': FORM_FORMAT,
    };
    const reply = await callServer(server, { ...request, headers });
    onAnswer();
    return reply;
  };

  return {
    refresh,
    token: () => credentials.get()?.token,
    request: async (request) => {
      const { token } = tokens();
      try {
        return await send(request, token);
      } catch (error) {
        if (error.status !== 401) throw error;
        if (tokens().token === token) await refresh();
        return send(request, tokens().token);
      }
    },
  };
};
