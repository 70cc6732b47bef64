import { listWaitingCaptures } from '@safi/core/capture';
import { buildTestData } from '@safi/core/testing';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTranslator } from '@/i18n';
import { getIntakeTokenKey } from '@/session/intakeTokenKey';
import { flushUpdates } from '~/test/components/flushUpdates';
import { renderApp } from '~/test/components/renderApp';
import { pressControl } from '~/test/components/userActions';

const t = createTranslator('en');
const BANK_TEXT = {
  sender: 'CIB',
  text: 'Your card 4417 was charged EGP 140.00 at UBER. Available balance EGP 860.00',
};

async function openUrlMethod() {
  const app = await renderApp({ route: 'CaptureSetup' });
  fireEvent.press(screen.getByRole('radio', { name: t('captureSetup.methods.url') }));
  await flushUpdates();
  return { ...app, readToken: () => app.services.secureStorage.getItem(getIntakeTokenKey(app.userId)) };
}

async function agreeToSmsCapture() {
  await pressControl(t('captureSetup.sms.allow'));
  await pressControl(t('captureSetup.disclosure.agree'));
}

test("Android recommends bank apps' notifications where banks rarely text", async () => {
  const users = [{ ...buildTestData().profile, country: 'GB' }];

  await renderApp({ route: 'CaptureSetup', platform: 'android', records: { users } });

  expect(screen.getByText(t('captureSetup.notifications.recommended'))).toBeOnTheScreen();
});

describe('intake URL', () => {
  test('copies the token that it keeps in secure storage', async () => {
    const { services, readToken } = await openUrlMethod();
    await pressControl(t('captureSetup.intake.create'));

    await pressControl('Copy Token');

    expect(await services.clipboard.readText()).toBe(await readToken());
  });

  test('replaces the token only after a confirmation', async () => {
    const { readToken } = await openUrlMethod();
    await pressControl(t('captureSetup.intake.create'));
    const firstToken = await readToken();

    await pressControl(t('captureSetup.intake.replaceToken'));
    expect(await readToken()).toBe(firstToken);

    await pressControl(t('captureSetup.intake.replace'));
    expect(await readToken()).not.toBe(firstToken);
  });

  test('shows a passed test apart from real arrivals', async () => {
    await openUrlMethod();
    await pressControl(t('captureSetup.intake.create'));

    await pressControl(t('captureSetup.test.send'));

    expect(screen.getByText(/^Test arrived/)).toBeOnTheScreen();
    expect(screen.getByText(t('captureSetup.status.none'))).toBeOnTheScreen();
  });

  test('explains a test whose token another phone replaced', async () => {
    const { services } = await openUrlMethod();
    await pressControl(t('captureSetup.intake.create'));
    await act(() => services.serverFunctions.callFunction('createIntakeToken', {}));

    await pressControl(t('captureSetup.test.send'));

    expect(screen.getByText(t('captureSetup.test.failures.revokedToken'))).toBeOnTheScreen();
  });

  test('cannot create a token offline', async () => {
    const { setOnline } = await openUrlMethod();

    await setOnline(false);

    expect(screen.getByRole('button', { name: t('captureSetup.intake.create') })).toBeDisabled();
  });

  test('shows the arrival of a real text', async () => {
    const { sendAlert } = await openUrlMethod();

    await sendAlert(BANK_TEXT);

    expect(screen.getByText(t('captureSetup.status.last'))).toBeOnTheScreen();
  });
});

describe('iPhone', () => {
  test.each([
    ['26.2', 0],
    ['27.0', 1],
  ])('offers the notification step from iOS 27: %s', async (osVersion, expectedCount) => {
    await renderApp({ route: 'CaptureSetup', platform: 'ios', osVersion });

    expect(screen.queryAllByText(t('captureSetup.notifications.title'))).toHaveLength(expectedCount);
  });

  test('sends a test through the queue, with a banner and no arrival', async () => {
    const { services } = await renderApp({ route: 'CaptureSetup', platform: 'ios' });

    await pressControl(t('captureSetup.test.send'));

    expect(screen.getByText(/^Test arrived/)).toBeOnTheScreen();
    expect(screen.getByText(t('captureSetup.status.none'))).toBeOnTheScreen();
    expect(services.bankCapture.shownBannerTitles).toEqual([t('captureSetup.test.bannerTitle')]);
  });
});

describe('Android', () => {
  test('shows no permission prompt when the disclosure is declined', async () => {
    const { services } = await renderApp({ route: 'CaptureSetup', platform: 'android' });
    await pressControl(t('captureSetup.sms.allow'));

    await pressControl(t('common.actions.notNow'));

    expect(await services.bankCapture.smsPermission.getPermission()).toBe('undetermined');
  });

  test('ingests a text that arrives after the user agrees', async () => {
    const { services, getServerData } = await renderApp({ route: 'CaptureSetup', platform: 'android' });
    await agreeToSmsCapture();

    services.bankCapture.receiveMessage(BANK_TEXT);

    expect(listWaitingCaptures(await getServerData())).toMatchObject([{ rawText: BANK_TEXT.text }]);
  });

  test("leads to the phone's settings after a denied prompt", async () => {
    const { services } = await renderApp({ route: 'CaptureSetup', platform: 'android' });
    services.bankCapture.smsPermission.setPromptAnswer('denied');
    await agreeToSmsCapture();

    await pressControl(t('common.actions.openSettings'));

    expect(services.links.settingsOpenCount).toBe(1);
  });

  test('starts on the intake URL in a build without the SMS permissions', async () => {
    await renderApp({
      route: 'CaptureSetup',
      platform: 'android',
      prepareFakes: ({ services }) => void delete services.bankCapture.sms,
    });

    expect(screen.getByTestId('intake-address')).toBeOnTheScreen();
  });

  test('ingests the notifications of a chosen bank app', async () => {
    const packageName = 'com.cibeg.ddc1.digitalbanking.live';
    const { services, getServerData } = await renderApp({
      route: 'NotificationCapture',
      platform: 'android',
      prepareFakes: (fakes) => void fakes.services.bankCapture.installedApps.push({ packageName, label: 'CIB Mobile' }),
    });
    fireEvent.press(await screen.findByRole('switch', { name: 'CIB Mobile' }));
    await flushUpdates();

    services.bankCapture.receiveMessage({ ...BANK_TEXT, channel: 'notification', sender: packageName });

    expect(listWaitingCaptures(await getServerData())).toMatchObject([{ channel: 'notification' }]);
  });
});

test('Home shows the setup hint until a text arrives', async () => {
  const { sendAlert } = await renderApp({ platform: 'ios' });
  expect(await screen.findByText(t('captureSetup.hints.notSetUp.title'))).toBeOnTheScreen();

  await sendAlert(BANK_TEXT);

  expect(screen.queryByText(t('captureSetup.hints.notSetUp.title'))).toBeNull();
});
