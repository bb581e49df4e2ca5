import { readdirSync } from 'node:fs';
import { signIn } from '../journey/signIn.js';
import { userActions } from '../journey/userActions.js';
import { finishStoring, readPage, scrollPage } from './readPage.js';

// Short, because the action is tried again on a fresh reading of the page.
const ONE_TRY = { timeout: 5000 };

const CONTROLS = new URL('controls/', import.meta.url);
const controls = await Promise.all(
  readdirSync(CONTROLS).map((file) => import(new URL(file, CONTROLS))),
);

const screenOf = (page) => {
  const handleOf = ({ id }) => page.evaluateHandle((index) => window.journeyNodes[index], id);
  return {
    read: async () => JSON.parse(await page.evaluate(readPage)),
    scroll: () => page.evaluate(scrollPage),
    press: async (control) => (await handleOf(control)).click(ONE_TRY),
    type: async (control, text) => (await handleOf(control)).fill(text, ONE_TRY),
    select: async (control, label) => (await handleOf(control)).selectOption({ label }, ONE_TRY),
  };
};

/** The journey's `app` on a Playwright page. `url` is the server's address. */
export const driveApp = async (page, url) => {
  const leave = async (go) => {
    if (page.url().startsWith(`${url}/app`)) await page.evaluate(finishStoring);
    return go();
  };
  const app = {
    ...userActions(screenOf(page)),
    platform: 'browser',
    page,
    isOpen: () => page.url() !== 'about:blank',
    open: (path = '') => leave(() => page.goto(new URL(path, `${url}/app/`).href)),
    restart: () => leave(() => page.reload()),
    back: () => page.goBack(),
    signIn: (person, path) => signIn(app, person, path),
  };
  for (const control of controls) Object.assign(app, await control.default({ app, page, url }));
  return app;
};
