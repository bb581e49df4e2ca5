import { format } from 'node:util';
import { withDeadline } from '../journey/withDeadline';
import { withServer } from '../journey/withServer';
import { driveApp } from './app';
import { phone } from './phone';

export { eventually } from '../journey/eventually';

// The drag list and the stack navigator use older interfaces, which warn in development builds.
const LIBRARY_LOGS = [
  /^\[Reanimated\] Dependencies should only be used on the web/,
  /^InteractionManager has been deprecated/,
];

/** Declares a test that uses the app's Android files. CONTRIBUTING.md lists the options. */
export const journey = (title, steps, { expectedLogs = [], ...options } = {}) => {
  test(`${title} (Android files)`, () =>
    withServer(globalThis.importInNode, options, async ({ origins, ...given }) => {
      const { problems } = phone;
      Object.assign(phone, { origins, config: { SERVER_URL: given.server.url } });
      const spies = ['error', 'warn'].map((level) =>
        jest.spyOn(console, level).mockImplementation((...args) => problems.push(format(...args))),
      );
      const app = driveApp();
      try {
        await withDeadline(steps({ app, ...given }));
      } catch (error) {
        new Set(problems).forEach((text) => process.stderr.write(`The app logged: ${text}\n`));
        throw error;
      } finally {
        await app.close();
        spies.forEach((spy) => spy.mockRestore());
      }
      expect(
        [...new Set(problems)].filter(
          (text) => ![...LIBRARY_LOGS, ...expectedLogs].some((pattern) => pattern.test(text)),
        ),
      ).toEqual([]);
    }));
};
