import { chromium } from 'playwright-core';
import { buildWeb } from '../../../scripts/build-web.js';
import { findChromium } from '../../../scripts/find-chromium.js';

export const VIEWPORTS = {
  phone: { width: 360, height: 740 },
  desktop: { width: 1280, height: 800 },
};

// Chromium heeds only the last --disable-features, so this repeats what we need of Playwright's.
const FEATURES_OFF = [
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'ThirdPartyStoragePartitioning',
  // Each window would load these beside the app, at more cost than the app's own start.
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
];

/** Starts Chromium, after building the web app if it is stale. It can reach only this machine. */
export const launchChromium = async () => {
  await buildWeb();
  return chromium.launch({
    executablePath: findChromium(),
    headless: !process.env.HEADED,
    args: [
      `--disable-features=${FEATURES_OFF}`,
      '--disable-gpu',
      '--disable-quic',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
  });
};

/** Makes a page's processor `rate` times slower from now on. */
export const slowDown = async (page, rate) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate });
};

/** A page in a new, empty profile. Other options go to Playwright's `newContext`. */
export const openPage = async (browser, { width = 'phone', cpuSlowdown, ...options } = {}) => {
  const context = await browser.newContext({
    viewport: VIEWPORTS[width],
    locale: 'en-GB',
    reducedMotion: 'reduce',
    ...options,
  });
  const page = await context.newPage();
  if (cpuSlowdown) await slowDown(page, cpuSlowdown);
  return page;
};
