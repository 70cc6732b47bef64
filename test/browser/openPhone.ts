import type { Instant } from '@safi/core/calendar';
import type { Browser, Page } from 'playwright-core';

import { createAppDriver, type AppDriver } from '../../dev/automation/appDriver';
import { launchChromium, openPhonePage } from '../../dev/automation/chromium';
import type { AppRoute } from '../../dev/preview/appRoute';
import { formatPreviewOptions, type PreviewOptions } from '../../dev/preview/previewOptions';
import type { TestAccount } from './createAccount';

const STEP_TIMEOUT_MS = 20_000;

interface PhoneOptions extends Omit<PreviewOptions, 'now' | 'start'> {
  /** Where the phone's clock starts. The server keeps real time. */
  now?: Instant;
  route?: AppRoute;
}

export interface Phone extends AppDriver {
  /** Cuts or restores the network, and reports the change to the app. */
  setOnline: (isOnline: boolean) => Promise<void>;
  setNow: (now: Instant) => Promise<void>;
  /** Kills and starts the app. Storage, the session, the clock and the network state remain. */
  restartApp: () => Promise<void>;
}

let browser: Promise<Browser> | undefined;
const openPages: Page[] = [];
const pageErrors: Error[] = [];

afterEach(async () => {
  await Promise.all(openPages.splice(0).map((page) => page.close()));
  const [firstError] = pageErrors.splice(0);
  if (firstError) throw new Error(`Uncaught error in the page: ${firstError.stack || firstError.message}`);
});

afterAll(async () => (await browser)?.close());

function createPhone(driver: AppDriver, previewUrl: string): Phone {
  const { page } = driver;
  // A phone holds its bundle and fonts, so the preview's own origin stays reachable offline.
  const isServerUrl = (url: URL): boolean => url.origin !== previewUrl;
  return {
    ...driver,
    async setOnline(isOnline) {
      if (isOnline) await page.unroute(isServerUrl);
      else await page.route(isServerUrl, (route) => route.abort('internetdisconnected'));
      await page.evaluate((value) => window.safi.services.connectivity.setOnline(value), isOnline);
    },
    setNow: (now) => page.evaluate((value) => window.safi.services.clock.setNow(value), now),
    async restartApp() {
      const deviceState = await page.evaluate(() => {
        const { clock, connectivity } = window.safi.services;
        return { now: clock.getNow(), isOnline: connectivity.isOnline() };
      });
      await page.reload();
      await page.evaluate(({ now, isOnline }) => {
        window.safi.services.clock.setNow(now);
        window.safi.services.connectivity.setOnline(isOnline);
        return window.safi.startApp();
      }, deviceState);
    },
  };
}

/**
 * Opens the app on a phone with empty storage, signed in to `account` if one is given. Call it again for a second
 * device. The page closes after the test, and an uncaught error in it fails the test.
 */
export async function openPhone(account?: TestAccount, options: PhoneOptions = {}): Promise<Phone> {
  const previewUrl = process.env.PREVIEW_URL;
  if (!previewUrl) throw new Error('PREVIEW_URL is unset: use "npm run test:integration"');
  const { language = account?.language ?? 'en', route = account && 'Tabs' } = options;

  browser ??= launchChromium();
  const page = await openPhonePage(await browser);
  openPages.push(page);
  page.on('pageerror', (error) => pageErrors.push(error));
  page.setDefaultTimeout(STEP_TIMEOUT_MS);

  const now = options.now === undefined ? undefined : new Date(options.now).toISOString();
  await page.goto(`${previewUrl}/?${formatPreviewOptions({ ...options, language, now, start: 'manual' })}`);
  if (account) {
    const credential = { provider: 'password', email: account.email, password: account.password } as const;
    await page.evaluate((value) => window.safi.services.auth.signIn(value), credential);
  }
  await page.evaluate(() => window.safi.startApp());

  const phone = createPhone(createAppDriver(page, language), previewUrl);
  if (route) await phone.openRoute(route);
  return phone;
}
