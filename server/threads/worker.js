import { workerData as settings } from 'piscina';
import { openReader } from '../db/store.js';
import jobs from './jobs.js';

const db = await openReader(settings);

export default async ({ name, args }) => {
  try {
    return await jobs[name](db, ...args);
  } catch ({ message, stack, code }) {
    // An error keeps only its message, stack and cause on the way to another thread.
    throw Object.assign(new Error(message, { cause: { code } }), { stack });
  }
};
