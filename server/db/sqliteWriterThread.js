import { workerData as file } from 'node:worker_threads';
import { answerCalls } from '../threads.js';
import { connectToWrite, kyselyOn } from './sqliteConnections.js';
import { carryOut } from './transactions.js';

let writer;

answerCalls((orders) => {
  writer ??= kyselyOn(connectToWrite(file, { fileMustExist: true }));
  return carryOut(writer, orders);
});
