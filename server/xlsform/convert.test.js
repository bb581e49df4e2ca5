import assert from 'node:assert/strict';
import { test } from 'node:test';
import { longQuestionnaire, workbookOf } from '../../tests/support/workbooks.js';
import { convert } from './convert.js';

const small = { bytes: workbookOf(longQuestionnaire(10)) };

test('a job that runs out of time or memory is refused, and later ones still run', async () => {
  const cells = Array.from({ length: 2000 }, () => Array(50).fill(1));
  const large = { bytes: workbookOf({ survey: [['type', 'name'], ...cells] }) };
  await assert.rejects(convert('import', small, { seconds: 0.001 }), { code: 'workbookTooSlow' });
  await assert.rejects(convert('import', large, { memoryMb: 16 }), { code: 'workbookTooLarge' });
  assert.equal((await convert('import', small)).form.fields.length, 8);
});

test('memory outside the heap counts towards the cap', async () => {
  const padded = { bytes: Buffer.concat([small.bytes, Buffer.alloc(50_000_000)]) };
  const caps = { memoryMb: 160 };
  await assert.rejects(convert('import', padded, caps), { code: 'workbookTooLarge' });
  assert.equal((await convert('import', small, caps)).form.fields.length, 8);
});

test('jobs wait their turn, and a long queue is refused', async () => {
  const jobs = Array.from({ length: 23 }, () => convert('import', small, { seconds: 0.001 }));
  const codes = (await Promise.allSettled(jobs)).map(({ reason }) => reason.code);
  assert.deepEqual(codes, [...Array(22).fill('workbookTooSlow'), 'converterBusy']);
});
