import { workerData as file } from 'node:worker_threads';
import Database from 'better-sqlite3';
import { answerCalls } from '../threads.js';

const connection = new Database(file, { readonly: true });
// A scan reads few pages twice.
connection.pragma('cache_size = -4000');

let latest;

answerCalls((sql, values) => {
  // An export repeats one statement for each of its pages.
  if (latest?.source !== sql) latest = connection.prepare(sql).raw();
  return { columns: latest.columns(), rows: latest.all(values) };
});
