import { openPhone, type Phone } from '../browser/openPhone';

function getRootStyle({ page }: Phone, property: string) {
  return page
    .locator('.bg-background')
    .first()
    .evaluate((element, name) => getComputedStyle(element).getPropertyValue(name), property);
}

// An export that misses the Tailwind configuration succeeds, with no styles.
test('a Tailwind class sets an opaque background', async () => {
  const phone = await openPhone(undefined, { account: 'new' });

  expect(await getRootStyle(phone, 'background-color')).toMatch(/^rgb\(/);
});

test('Arabic puts the first tab on the right', async () => {
  const { page } = await openPhone(undefined, { account: 'free', language: 'ar' });

  const firstTab = await page.getByRole('tab').first().boundingBox();
  const lastTab = await page.getByRole('tab').last().boundingBox();

  expect(firstTab!.x).toBeGreaterThan(lastTab!.x);
});
