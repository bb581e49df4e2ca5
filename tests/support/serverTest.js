import assert from 'node:assert/strict';
import { after } from 'node:test';
import { startServer } from './server.js';

/** One server for all the tests in a node:test file. */
export const serverForFile = async (settings) => {
  const server = await startServer(settings);
  after(server.stop);
  return server;
};

/** A server that lasts as long as one test. */
export const serverForTest = async (t, settings) => {
  const server = await startServer(settings);
  t.after(server.stop);
  return server;
};

/** Asserts that a call is refused with this status and code, and gives the reply's error. */
export const refused = async (call, status, code) => {
  const { status: actual, body } = await call;
  assert.deepEqual([actual, body.error?.code], [status, code], JSON.stringify(body));
  assert.ok(body.error.message);
  return body.error;
};

/** Every item of a list, following its cursor. `path` must already have a query string. */
export const readAll = async (person, path) => {
  const items = [];
  let next = '';
  do {
    const page = await person.get(next ? `${path}&cursor=${next}` : path);
    items.push(...page.items);
    ({ next } = page);
  } while (next);
  return items;
};

export const idsOf = (records) => records.map(({ id }) => id);
