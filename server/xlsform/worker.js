import { parentPort, workerData } from 'node:worker_threads';
import { makeListFile } from '../tables/listFile.js';
import { exportWorkbook } from './export/exportWorkbook.js';
import { importWorkbook } from './import/importWorkbook.js';
import { languagesOf } from './import/languages.js';
import Refusal from './Refusal.js';
import { readWorkbook } from './workbook/readWorkbook.js';
import { writeTables } from './workbook/writeWorkbook.js';

// A Buffer arrives in a thread as a plain byte array.
const JOBS = {
  languages: ({ bytes }) => languagesOf(readWorkbook(Buffer.from(bytes))),
  import: ({ bytes, ...options }) => importWorkbook(Buffer.from(bytes), options),
  export: exportWorkbook,
  list: makeListFile,
  writeTable: (table) => writeTables({ table }),
};

try {
  parentPort.postMessage({ result: JOBS[workerData.job](workerData.input) });
} catch (error) {
  if (!(error instanceof Refusal)) throw error;
  parentPort.postMessage({ refusal: { ...error } });
}
