import assert from 'node:assert/strict';
import { test } from 'node:test';
import { faults } from '../support/queue/faults.js';
import { signUp } from '../support/serverSeed.js';
import { serverForFile } from '../support/serverTest.js';
import { runRegisterSchedule } from './registerSchedule.js';
import { seedsFrom } from './schedule.js';

const server = await serverForFile();

test('two phones and the office register and update through faults, and end up agreeing', async () => {
  const admin = await signUp(server);
  const tally = {};
  for (const seed of seedsFrom(1, Number(process.env.SCHEDULES ?? 12))) {
    const tallies = await runRegisterSchedule(server, admin, seed).catch((cause) => {
      throw new Error(`Schedule ${seed}: ${cause.message}`, { cause });
    });
    for (const [event, count] of tallies.flatMap(Object.entries))
      tally[event] = (tally[event] ?? 0) + count;
  }
  for (const event of [
    'values',
    'flagged',
    'merge',
    'kill',
    'failedStorageWrite',
    ...Object.keys(faults),
  ]) {
    assert.ok(tally[event] >= 3, `${event} happened only ${tally[event]} times`);
  }
});
