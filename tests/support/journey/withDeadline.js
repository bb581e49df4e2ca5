import { clearTimeout, setTimeout } from 'node:timers';

const DEADLINE_MS = 300_000;

/** Fails a journey that hangs. A test runner's own timeout would leave its server and app running. */
export const withDeadline = (steps) =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(reject, DEADLINE_MS, new Error('The journey did not end'));
    steps.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
