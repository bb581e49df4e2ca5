import ApiError from '../../api/ApiError.js';
import { bodyOf } from './items.js';

const unconfirmed = () => new ApiError({ code: 'notOurServer' });

const postOne = async (client, item) => {
  const headers = { 'Idempotency-Key': item.id };
  const reply = await client.request({ ...item.request, data: bodyOf(item), headers });
  const namesIt = item.creates && reply.data?.id === item.creates;
  if (!namesIt && reply.headers['idempotency-key'] !== item.id) throw unconfirmed();
  return [{ item, reply: reply.data }];
};

const postBatch = async (client, run) => {
  const data = { items: run.map(bodyOf) };
  const { items } = (await client.request({ method: 'post', url: run[0].batch, data })).data;
  return run.map((item, at) => {
    const { id, status, error } = items?.[at] ?? {};
    if (id !== item.creates) return { item, error: unconfirmed() };
    if (status < 300) return { item, reply: { id } };
    return { item, error: new ApiError({ ...error, status }) };
  });
};

/**
 * Sends a run of items in one request. Each comes back with the `reply` that confirms it, or an
 * `error`. A reply confirms an item only by naming its id or echoing its key.
 */
export const postRun = (client, run) =>
  run.length === 1 ? postOne(client, run[0]) : postBatch(client, run);
