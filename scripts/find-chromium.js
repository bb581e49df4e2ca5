import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** The browser named by CHROMIUM, else one on the PATH, else the one that Playwright installed. */
export const findChromium = () =>
  process.env.CHROMIUM ??
  [
    ...COMMANDS.flatMap((command) =>
      process.env.PATH.split(path.delimiter).map((folder) => path.join(folder, command)),
    ),
    chromium.executablePath(),
  ].find((file) => existsSync(file));
