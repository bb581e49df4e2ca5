import { workerData as settings } from 'piscina';
import { openReader } from '../db/store.js';
import jobs from './jobs.js';
import { keepingErrorCodes } from './keepingErrorCodes.js';

const db = await openReader(settings);

// The result goes in a list, for `takeResult` in pool.js.
export default keepingErrorCodes(async ({ name, args }) => [await jobs[name](db, ...args)]);
