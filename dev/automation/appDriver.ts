import type { Language } from '@safi/core/records';
import type { Locator, Page } from 'playwright-core';

import { createTranslator, type Translator } from '@/i18n/translator';
import type { AppRoute } from '../preview/appRoute';

/** A string matches the whole text; use a regular expression to match a part. */
type TextMatcher = string | RegExp;

/** Operates the browser preview. Screenshot scenarios and browser tests share it. */
export interface AppDriver {
  /** `page.evaluate(() => window.safi…)` reaches the fakes. */
  page: Page;
  t: Translator;
  /** Locates the visible elements with this text or accessibility label. */
  locateText: (text: TextMatcher) => Locator;
  pressText: (text: TextMatcher) => Promise<void>;
  fillField: (label: TextMatcher, value: string) => Promise<void>;
  waitForText: (text: TextMatcher) => Promise<void>;
  waitForNoText: (text: TextMatcher) => Promise<void>;
  openRoute: (route: AppRoute) => Promise<void>;
}

export function createAppDriver(page: Page, language: Language): AppDriver {
  function locateText(text: TextMatcher): Locator {
    return page
      .getByText(text, { exact: true })
      .or(page.getByLabel(text, { exact: true }))
      .filter({ visible: true });
  }

  // Sheets and dialogs come last in the document, so the last match is the topmost one.
  return {
    page,
    t: createTranslator(language),
    locateText,
    pressText: (text) => locateText(text).last().click(),
    fillField: (label, value) => locateText(label).and(page.locator('input, textarea')).last().fill(value),
    waitForText: (text) => locateText(text).last().waitFor(),
    waitForNoText: (text) => locateText(text).last().waitFor({ state: 'detached' }),
    openRoute: async (route) => {
      await page.waitForFunction((target) => window.safi.tryNavigate(target), route);
    },
  };
}
