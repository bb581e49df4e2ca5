import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { inProject } from '../../../scripts/project.js';
import { withDeadline } from '../journey/withDeadline.js';
import { withServer } from '../journey/withServer.js';
import { driveApp } from './app.js';
import { launchChromium, openPage, VIEWPORTS } from './chromium.js';

export { eventually } from '../journey/eventually.js';

let launched;
const sharedBrowser = () => {
  launched ??= launchChromium();
  return launched;
};
after(async () => (await launched)?.close());

const load = (file) => import(pathToFileURL(inProject(file)));

const watchForProblems = (context, origins) => {
  const problems = [];
  context.on('weberror', (thrown) => problems.push(thrown.error().stack));
  context.on('console', (message) => {
    // Chromium logs every refused or offline request, which the app is there to handle.
    const isNetworkLog = /^(Failed to load resource|WebSocket connection to)/.test(message.text());
    if (['error', 'warning'].includes(message.type()) && !isNetworkLog) {
      problems.push(message.text());
    }
  });
  context.on('request', (request) => {
    const { protocol, origin } = new URL(request.url());
    if (protocol.startsWith('http') && !origins.includes(origin)) {
      problems.push(`Request to another host: ${request.url()}`);
    }
  });
  return problems;
};

/** Declares a test that uses the app in Chromium. CONTRIBUTING.md lists the options. */
export const journey = (title, steps, { width = 'phone', expectedLogs = [], ...options } = {}) => {
  const wanted = process.env.WIDTH ?? width;
  for (const size of wanted === 'both' ? Object.keys(VIEWPORTS) : [wanted]) {
    test(`${title} (Chromium, ${size})`, async () => {
      const browser = await sharedBrowser();
      await withServer(load, options, async ({ origins, ...given }) => {
        const page = await openPage(browser, { width: size, ...options.browser });
        const problems = watchForProblems(page.context(), origins);
        const app = await driveApp(page, given.server.url);
        try {
          await withDeadline(steps({ app, ...given }));
        } catch (error) {
          await app.screenshot('failure');
          problems.forEach((problem) => process.stderr.write(`The app logged: ${problem}\n`));
          throw error;
        } finally {
          await page.context().close();
        }
        assert.deepEqual(
          problems.filter((problem) => !expectedLogs.some((pattern) => pattern.test(problem))),
          [],
        );
      });
    });
  }
};
