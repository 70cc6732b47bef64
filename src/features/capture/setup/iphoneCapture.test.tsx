import { DAY_MS } from '@safi/core/calendar';
import { getQuotaUsage } from '@safi/core/capture';
import { buildTestData, buildTestWallet, TEST_NOW } from '@safi/core/testing';
import { act, screen } from '@testing-library/react-native';

import { getPastTextQueueId } from '@/services/bankCapture';
import { renderApp } from '~/test/components/renderApp';
import { pressControl } from '~/test/components/userActions';

test('a test does not claim that the automation works', async () => {
  const { t } = await renderApp({ route: 'CaptureSetup', platform: 'ios' });

  await pressControl(t('captureSetup.test.send'));

  expect(screen.getByText(t('captureSetup.test.automationUntested'))).toBeOnTheScreen();
});

test('reports an automation that ran with no text', async () => {
  const { services, t } = await renderApp({ route: 'CaptureSetup', platform: 'ios' });

  act(() => services.bankCapture.receiveMessage({ sender: '', text: '' }));

  expect(await screen.findByText(t('captureSetup.hints.emptyRun.title'))).toBeOnTheScreen();
});

test('Review asks whether an Apple Pay tap went through', async () => {
  const { services, t } = await renderApp({
    route: 'ReviewInbox',
    platform: 'ios',
    records: { wallets: [buildTestWallet()] },
  });

  act(() =>
    services.bankCapture.receiveMessage({ channel: 'applePay', sender: 'Visa', text: 'Gourmet', amount: 'EGP 120.00' }),
  );

  expect(await screen.findByText(t('questions.applePay.prompt'))).toBeOnTheScreen();
});

describe("the shortcut's past texts", () => {
  /** Saves three purchases twice, as a repeated run does, and confirms the summary. */
  async function importPastTexts() {
    const { services, userId, getServerData, t } = await renderApp({
      route: 'PastTextShortcut',
      platform: 'ios',
      records: { users: [{ ...buildTestData().profile, createdAt: TEST_NOW }] },
    });
    for (const index of [1, 2, 3, 1, 2, 3]) {
      services.bankCapture.savePastText(
        `Your debit card 4417 was charged EGP ${index}0.00 at UBER`,
        TEST_NOW - index * DAY_MS,
      );
    }
    await pressControl(t('captureSetup.pastTexts.review'));
    await pressControl('Looks right');
    await screen.findByText(/You’re all set/, {}, { timeout: 30_000 });
    return {
      data: await getServerData(),
      entryIds: await services.bankCapture.queue.listEntryIds(getPastTextQueueId(userId)),
    };
  }

  test('become one transaction each', async () => {
    const { data } = await importPastTexts();

    expect(data.transactions.flatMap(({ records }) => records)).toHaveLength(3);
  });

  test('use no quota', async () => {
    const { data } = await importPastTexts();

    expect(getQuotaUsage(data, TEST_NOW).usedCount).toBe(0);
  });

  test('leave their queue', async () => {
    expect((await importPastTexts()).entryIds).toEqual([]);
  });
});
