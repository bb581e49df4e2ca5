import { workerData as settings } from 'piscina';
import { openReader } from '../db/store.js';
import jobs from './jobs.js';
import { keepingErrorCodes } from './keepingErrorCodes.js';

const db = await openReader(settings);

export default keepingErrorCodes(({ name, args }) => jobs[name](db, ...args));
