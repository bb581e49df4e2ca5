import axios from 'axios';
import { MAX_BATCH_READS } from '../../../domain/sync/limits.js';
import ApiError from '../../api/ApiError.js';

const settle = ({ resolve, reject }, { status, body, digest }) => {
  if (status === 304) resolve({ isUnchanged: true });
  else if (status === 200) resolve({ data: body, digest });
  else reject(new ApiError({ ...body.error, status }));
};

/**
 * Makes `get(request, digest)`, which sends GET requests that wait together as one `POST /reads`.
 * It resolves to `{ data, digest }`, or to `{ isUnchanged }` if the reply still has that digest.
 */
export const batchedGets = (client) => {
  const waiting = [];

  const sendAll = async () => {
    while (waiting.length > 0) {
      const wanted = waiting.slice(0, MAX_BATCH_READS).map(({ url, digest }) => ({ url, digest }));
      const request = { method: 'post', url: '/reads', data: { items: wanted } };
      const { items } = (await client.request(request)).data;
      if (!(items?.length > 0)) throw new ApiError({ code: 'notOurServer' });
      // The server leaves the last ones unanswered when its reply grows large.
      items.forEach((item) => settle(waiting.shift(), item));
    }
  };
  const failAll = (error) => waiting.splice(0).forEach(({ reject }) => reject(error));

  return (request, digest) =>
    new Promise((resolve, reject) => {
      const isFirst = waiting.push({ url: axios.getUri(request), digest, resolve, reject }) === 1;
      if (isFirst) Promise.resolve().then(sendAll).catch(failAll);
    });
};
