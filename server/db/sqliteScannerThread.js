import { workerData as file } from 'node:worker_threads';
import Database from 'better-sqlite3';
import { answerCalls } from '../threads.js';
import { endOf, follow } from './digests.js';
import { rowMakerFor } from './sqliteValues.js';

const connection = new Database(file, { readonly: true });
// A scan reads few pages twice.
connection.pragma('cache_size = -4000');

let latest;

answerCalls((sql, values, recipe, sendNews) => {
  // An export repeats one statement for each of its pages.
  if (latest?.source !== sql) latest = connection.prepare(sql).raw();
  const found = { columns: latest.columns(), rows: latest.all(values) };
  if (!recipe) return found;
  const rows = found.rows.map(rowMakerFor(found.columns));
  sendNews(endOf(rows));
  return follow(recipe, rows);
});
