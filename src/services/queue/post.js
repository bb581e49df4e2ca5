import ApiError from '../../api/ApiError.js';
import { bodyOf } from './items.js';

const unconfirmed = () => new ApiError({ code: 'notOurServer' });

const postOne = async (client, item) => {
  const headers = { 'Idempotency-Key': item.id };
  const { method, params } = item.request;
  // Not every proxy passes on the body of a DELETE, so its revision goes in the query.
  const content = /delete/i.test(method)
    ? { params: { ...params, ...bodyOf(item) }, data: undefined }
    : { data: bodyOf(item) };
  const reply = await client.request({ ...item.request, ...content, headers });
  const namesIt = item.creates && reply.data?.id === item.creates;
  if (!namesIt && reply.headers['idempotency-key'] !== item.id) throw unconfirmed();
  return [{ item, reply: reply.data }];
};

const postMany = async (client, batch) => {
  const data = { items: batch.map(bodyOf) };
  const { items } = (await client.request({ method: 'post', url: batch[0].batch, data })).data;
  return batch.map((item, at) => {
    const { id, status, error } = items?.[at] ?? {};
    if (id !== item.creates) return { item, error: unconfirmed() };
    if (status < 300) return { item, reply: { id } };
    return { item, error: new ApiError({ ...error, status }) };
  });
};

/**
 * Sends a batch of items in one request. Each comes back with the `reply` that confirms it, or an
 * `error`. A reply confirms an item only by naming its id or echoing its key.
 */
export const postBatch = (client, batch) =>
  batch.length === 1 ? postOne(client, batch[0]) : postMany(client, batch);
