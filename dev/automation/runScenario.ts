import type { Language } from '@safi/core/records';
import { TEST_NOW } from '@safi/core/testing';
import type { Page } from 'playwright-core';

import { buildPreviewAccount } from '../preview/previewAccounts';
import { formatPreviewOptions, type PreviewOptions } from '../preview/previewOptions';
import { createAppDriver } from './appDriver';
import type { Scenario, ScenarioContext } from './scenario';
import { buildStoredRecords, loadAccount } from './testRecords';

const LOAD_TIMEOUT_MS = 60_000;

export interface Appearance {
  language: Language;
  theme: NonNullable<PreviewOptions['theme']>;
  fontScale?: PreviewOptions['fontScale'];
}

/** Runs in the page. Resolves when the fonts have loaded and the document has stopped changing. */
async function waitUntilSettled(): Promise<void> {
  const IDLE_PERIOD_MS = 150;
  const deadline = performance.now() + 3000;
  let hasChanged = true;
  const observer = new MutationObserver(() => (hasChanged = true));
  observer.observe(document, { subtree: true, childList: true, attributes: true, characterData: true });
  while (hasChanged && performance.now() < deadline) {
    hasChanged = false;
    await document.fonts.ready;
    await new Promise((resolve) => setTimeout(resolve, IDLE_PERIOD_MS));
    await new Promise(requestAnimationFrame);
  }
  observer.disconnect();
}

/** Loads the preview in `page` and brings it to the state that `scenario` describes. */
export async function runScenario(
  page: Page,
  previewUrl: string,
  scenario: Scenario,
  appearance: Appearance,
): Promise<void> {
  const { account = scenario.gallery ? 'new' : 'pro', records = {}, prepareFakes, route, runSteps } = scenario;
  const { language } = appearance;
  const now = scenario.now ? Date.parse(scenario.now) : TEST_NOW;
  const seed = buildPreviewAccount(account === 'signedOut' ? 'new' : account, now, language);
  const context: ScenarioContext = {
    language,
    now,
    get data() {
      return loadAccount(seed.userId, seed.records, now).getData();
    },
  };

  const options = { ...scenario, ...appearance, account, now: new Date(now).toISOString(), start: 'manual' } as const;
  await page.goto(`${previewUrl}/?${formatPreviewOptions(options)}`, { timeout: LOAD_TIMEOUT_MS });
  await page.evaluate(
    (storedRecords) => window.safi.writeServerRecords(storedRecords),
    buildStoredRecords(typeof records === 'function' ? records(context) : records, seed.userId, now),
  );
  if (prepareFakes) await page.evaluate(prepareFakes);
  await page.evaluate(() => window.safi.startApp());
  await page.waitForFunction(() => document.body.innerText.trim() !== '');

  const driver = createAppDriver(page, language);
  if (route) await driver.openRoute(typeof route === 'function' ? route(context) : route);
  await page.evaluate(waitUntilSettled);
  if (!runSteps) return;
  await runSteps(driver, context);
  await page.evaluate(waitUntilSettled);
}
