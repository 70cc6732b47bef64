import { TEST_TIME_ZONE } from '@safi/core/testing';
import { chromium, type Browser, type Page } from 'playwright-core';

import { requireExecutable } from '../cli/prerequisites';
import { LOOPBACK_HOST } from '../emulators/emulatorConfig';
import { PHONE_VIEWPORT } from '../preview/phoneMetrics';

export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: requireExecutable('chromium'),
    args: [
      // Software compositing takes less CPU than an emulated GPU.
      '--disable-gpu',
      '--disable-software-rasterizer',
      // Phones do not hint glyphs, and hinting changes the width of text.
      '--font-render-hinting=none',
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`,
    ],
  });
}

/** Opens a phone-sized page that shares no storage with any other page. */
export async function openPhonePage(browser: Browser, deviceScaleFactor = 1): Promise<Page> {
  const page = await browser.newPage({
    viewport: PHONE_VIEWPORT,
    deviceScaleFactor,
    reducedMotion: 'reduce',
    locale: 'en-EG',
    timezoneId: TEST_TIME_ZONE,
  });
  // tsx wraps nested functions in `__name`, which a function passed to `page.evaluate` then calls in the page.
  await page.addInitScript('window.__name = (target) => target');
  // On a machine with only a loopback interface `onLine` is false, and Firebase Auth then times out after 5 s.
  await page.addInitScript("Object.defineProperty(navigator, 'onLine', { value: true })");
  return page;
}
