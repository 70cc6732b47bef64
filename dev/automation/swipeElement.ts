import type { Locator } from 'playwright-core';

const MOVE_EVENT_COUNT = 5;

/** Drags `element` by `offsetX` points with touch events. A mouse drag would also click it. */
export async function swipeElement(element: Locator, offsetX: number): Promise<void> {
  await element.hover();
  const box = await element.boundingBox();
  if (!box) throw new Error('element has no bounding box');
  const x = box.x + box.width / 2;
  const y = box.y + box.height / 2;

  const session = await element.page().context().newCDPSession(element.page());
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  for (let step = 1; step <= MOVE_EVENT_COUNT; step++) {
    const touchPoints = [{ x: x + (offsetX * step) / MOVE_EVENT_COUNT, y }];
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
