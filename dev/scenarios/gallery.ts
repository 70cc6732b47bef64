import type { Locator } from 'playwright-core';

import type { Scenario } from '../automation/scenario';

const GESTURE_PAUSE_MS = 600;

/** Presses the centre of `target` for `holdMs`, slides by `offsetX` and releases. */
async function dragHorizontally(target: Locator, offsetX: number, holdMs = 0): Promise<void> {
  const page = target.page();
  await target.hover();
  const box = await target.boundingBox();
  if (!box) throw new Error('target is not visible');
  await page.mouse.down();
  await page.waitForTimeout(holdMs);
  await page.mouse.move(box.x + box.width / 2 + offsetX, box.y + box.height / 2, { steps: 8 });
  await page.mouse.up();
  await page.waitForTimeout(GESTURE_PAUSE_MS);
}

export const scenarios: Scenario[] = [
  { name: 'home', gallery: 'home' },
  {
    name: 'hold-cancelled',
    gallery: 'home',
    runSteps: async ({ locateText, t, waitForText }, { language }) => {
      await dragHorizontally(locateText(t('common.tabs.add')), language === 'ar' ? 140 : -140, GESTURE_PAUSE_MS);
      await waitForText(t('common.actions.cancel'));
    },
  },
  { name: 'review', gallery: 'review', runSteps: ({ page }) => page.getByTestId('showToast').click() },
  {
    name: 'list',
    gallery: 'list',
    runSteps: ({ page }, { language }) =>
      dragHorizontally(page.getByTestId('groceries'), language === 'ar' ? 100 : -100),
  },
  { name: 'charts', gallery: 'charts', height: 1240, runSteps: ({ page }) => page.getByTestId('barChart').click() },
  { name: 'controls', gallery: 'controls', height: 1240 },
  { name: 'menu', gallery: 'controls', runSteps: ({ page }) => page.getByTestId('openMenu').click() },
  {
    name: 'dialog',
    gallery: 'controls',
    runSteps: async ({ page, pressText, t }) => {
      await page.getByTestId('openMenu').click();
      await pressText(t('common.actions.delete'));
    },
  },
  { name: 'form', gallery: 'form', height: 1240, runSteps: ({ page }) => page.getByTestId('submit').click() },
  { name: 'picker', gallery: 'form', runSteps: ({ pressText, t }) => pressText(t('common.fields.choose')) },
  {
    name: 'states',
    gallery: 'states',
    height: 1800,
    prepareFakes: () => window.safi.services.connectivity.setOnline(false),
  },
];
