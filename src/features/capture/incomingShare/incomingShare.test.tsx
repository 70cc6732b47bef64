import { listWaitingCaptures, MAX_PASTE_LENGTH } from '@safi/core/capture';
import { buildTestData, TEST_NOW } from '@safi/core/testing';
import { act, screen } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/navigationRef';
import type { SharedItem } from '@/services/incomingShares';
import { TEST_LOGIN } from '~/dev/preview/previewAccounts';
import { flushUpdates } from '~/test/components/flushUpdates';
import { renderApp, type RenderedApp } from '~/test/components/renderApp';

const BANK_TEXT = { kind: 'text', text: 'Your card 4417 was charged EGP 140.00 at UBER' } as const;

function startWithShare(item: SharedItem, isSignedIn = true) {
  return renderApp({ isSignedIn, prepareFakes: ({ services }) => services.incomingShares.shareItems([item]) });
}

async function returnToApp({ services }: RenderedApp, items: SharedItem[] = []) {
  act(() => services.appLifecycle.setState('background'));
  services.incomingShares.shareItems(items);
  act(() => services.appLifecycle.setState('active'));
  await flushUpdates();
}

async function listWaitingTexts({ getServerData }: RenderedApp) {
  return listWaitingCaptures(await getServerData()).map(({ rawText }) => rawText);
}

test('opens the inbox with a text that starts the app', async () => {
  const app = await startWithShare(BANK_TEXT);

  expect(await listWaitingTexts(app)).toEqual([BANK_TEXT.text]);
  expect(navigationRef.getCurrentRoute()?.name).toBe('ReviewInbox');
});

test('ingests a text that is shared into the running app', async () => {
  const app = await renderApp();

  await returnToApp(app, [BANK_TEXT]);

  expect(await listWaitingTexts(app)).toEqual([BANK_TEXT.text]);
});

test('holds a text across a restart until sign-in', async () => {
  const app = await startWithShare(BANK_TEXT, false);
  await app.restartApp();

  await act(() => app.services.auth.signIn({ provider: 'password', ...TEST_LOGIN }));
  await flushUpdates();

  expect(await listWaitingTexts(app)).toEqual([BANK_TEXT.text]);
});

test('holds a text until the app is unlocked', async () => {
  const app = await renderApp({ records: { users: [{ ...buildTestData().profile, biometricLock: true }] } });
  await flushUpdates();
  app.services.biometrics.setOutcome('pending');
  await returnToApp(app, [BANK_TEXT]);
  expect(await listWaitingTexts(app)).toEqual([]);

  act(() => app.services.biometrics.completePrompt('success'));

  expect(await listWaitingTexts(app)).toEqual([BANK_TEXT.text]);
});

test('ingests a text once when the app restarts later', async () => {
  const app = await startWithShare(BANK_TEXT);
  app.services.clock.setNow(TEST_NOW + 60_000);

  await app.restartApp();

  expect(await listWaitingTexts(app)).toEqual([BANK_TEXT.text]);
});

test('retries a failed commit on the next return to the app', async () => {
  const app = await renderApp();
  const { storage } = app.services;
  const { setItem } = storage;
  const failingWrite = jest
    .spyOn(storage, 'setItem')
    .mockImplementation((key, value) =>
      key.endsWith('queuedShares') ? setItem(key, value) : Promise.reject(new Error('disk full')),
    );
  await returnToApp(app, [BANK_TEXT]);
  expect(screen.getByText(app.t('captureSetup.saveFailed'))).toBeOnTheScreen();
  failingWrite.mockRestore();

  await returnToApp(app);

  expect(await listWaitingTexts(app)).toEqual([BANK_TEXT.text]);
});

test('explains why a one-time code is not kept', async () => {
  const { t } = await startWithShare({ kind: 'text', text: 'Your OTP is 482913. Do not share it.' });

  expect(await screen.findByText(t('inbox.paste.reasons.otp'))).toBeOnTheScreen();
});

test('refuses a text over the length limit', async () => {
  const { t } = await startWithShare({ kind: 'text', text: 'x'.repeat(MAX_PASTE_LENGTH + 1) });

  expect(await screen.findByText(t('captureSetup.share.oversizedText'))).toBeOnTheScreen();
});

test('opens Import with a file that starts the app', async () => {
  const file = { uri: 'file:///cache/Shared/1', name: 'statement.csv', sizeBytes: 120 };

  await startWithShare({ kind: 'file', file });

  expect(await screen.findByText(file.name)).toBeOnTheScreen();
  expect(navigationRef.getCurrentRoute()?.name).toBe('Import');
});
