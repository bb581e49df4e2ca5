import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import { Builder, By } from 'selenium-webdriver';
import { findFreePort } from 'selenium-webdriver/net/portprober.js';
import { inProject } from '../../../scripts/project.js';
import { finishStoring, readPage, scrollPage } from '../browser/readPage.js';
import { eventually } from '../journey/eventually.js';
import { userActions } from '../journey/userActions.js';

/** Starts WebKitGTK's driver and its browser, for the length of a test. It needs a display. */
const startBrowser = async (t) => {
  const port = await findFreePort('127.0.0.1');
  const service = spawn('WebKitWebDriver', [`--port=${port}`, '--host=127.0.0.1'], {
    stdio: 'ignore',
    // A virtual display has no graphics card.
    env: { ...process.env, WEBKIT_DISABLE_COMPOSITING_MODE: '1' },
  });
  await once(service, 'spawn');
  let driver;
  t.after(() => Promise.resolve(driver?.quit()).finally(() => service.kill()));

  const url = `http://127.0.0.1:${port}`;
  await eventually(() => fetch(`${url}/status`));
  driver = await new Builder()
    .disableEnvironmentOverrides()
    .usingServer(url)
    .withCapabilities({ browserName: 'MiniBrowser' })
    .build();
  await driver.manage().window().setRect({ width: 450, height: 900 });
  return driver;
};

/**
 * Runs in the page. Under automation WebKit cancels each file dialog as it opens, which shows that
 * it did open. The app is kept from hearing that, so that its input can still be given a file.
 */
const holdFileDialog = () => {
  const hold = (event) => {
    event.stopImmediatePropagation();
    event.target.toggleAttribute('data-opened');
  };
  window.addEventListener('cancel', hold, { capture: true, once: true });
};

/** The journeys' steps, on Safari's engine. `url` is the server's address. */
export const openWebKit = async (t, url) => {
  const driver = await startBrowser(t);
  const inPage = (...call) => driver.executeScript(...call);
  const elementOf = ({ id }) => inPage((index) => window.journeyNodes[index], id);
  const actions = userActions({
    read: async () => JSON.parse(await inPage(readPage)),
    scroll: () => inPage(scrollPage),
    press: async (control) => (await elementOf(control)).click(),
    type: async (control, text) => (await elementOf(control)).sendKeys(text),
  });

  return {
    ...actions,
    open: (path) => driver.get(new URL(path, `${url}/app/`).href),
    restart: async () => {
      await inPage(finishStoring);
      await driver.navigate().refresh();
    },
    /** Presses a button that must open the camera, and takes `file` with it. */
    takePhoto: async (button, file) => {
      await inPage(holdFileDialog);
      await actions.press(button);
      const input = await eventually(async () => {
        const [opened] = await driver.findElements(By.css('input[type=file][data-opened]'));
        return opened ?? assert.fail('The file dialog did not open');
      });
      await input.sendKeys(file);
    },
    screenshot: async (name) => {
      if (!process.env.SCREENSHOTS) return;
      await mkdir(inProject('screenshots'), { recursive: true });
      await writeFile(
        inProject('screenshots', `${name}-webkit.png`),
        await driver.takeScreenshot(),
        'base64',
      );
    },
  };
};
