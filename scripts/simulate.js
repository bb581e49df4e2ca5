import { parseArgs } from 'node:util';
import { seedsFrom, simulate } from '../tests/simulation/schedule.js';
import { startServer } from '../tests/support/server.js';

const PER_SERVER = 200;

const { values } = parseArgs({
  options: { count: { type: 'string', default: '2000' }, from: { type: 'string', default: '1' } },
});
const left = seedsFrom(Number(values.from), Number(values.count));
const total = left.length;
const events = {};
let failed = 0;

while (left.length > 0) {
  const server = await startServer({ TOKEN_SECONDS: '86400' });
  const { failures, tally } = await simulate(server, left.splice(0, PER_SERVER)).finally(
    server.stop,
  );
  failures.forEach(({ seed, message }) => console.log(`Seed ${seed}: ${message}`));
  Object.entries(tally).forEach(([event, count]) => {
    events[event] = (events[event] ?? 0) + count;
  });
  failed += failures.length;
  console.log(`${total - left.length} of ${total} schedules run, ${failed} failed`);
}
console.table(events);
process.exitCode = failed > 0 || total === 0 ? 1 : 0;
