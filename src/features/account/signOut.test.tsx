import { TEST_NOW } from '@safi/core/testing';
import { act, screen } from '@testing-library/react-native';

import { createTranslator } from '@/i18n';
import { getIntakeTokenKey } from '@/session/intakeTokenKey';
import { renderApp, type RenderedApp } from '~/test/components/renderApp';
import { pressText } from '~/test/components/userActions';
import { reopenStore } from '~/test/sync/testPhone';

const t = createTranslator('en');

describe('sign-out on a phone that made an intake token', () => {
  async function createToken({ services }: RenderedApp) {
    return (await services.serverFunctions.callFunction('createIntakeToken', {})).token;
  }

  async function renderWithToken() {
    const app = await renderApp({ route: 'Settings' });
    const token = await act(() => createToken(app));
    await app.services.secureStorage.setItem(getIntakeTokenKey(app.userId), token);
    return { app, token };
  }

  async function signOut() {
    await pressText(t('account.signOut.action'));
    await pressText(t('account.signOut.action'));
  }

  async function forwardText({ services }: RenderedApp, token: string) {
    return (await services.serverFunctions.postToIntake(token, { text: 'Your card was charged EGP 75.00' })).status;
  }

  test('says to remove the automation', async () => {
    await renderWithToken();

    await pressText(t('account.signOut.action'));

    expect(screen.getByText(t('account.signOut.automation'), { exact: false })).toBeOnTheScreen();
  });

  test('revokes the token', async () => {
    const { app, token } = await renderWithToken();

    await signOut();

    expect(await forwardText(app, token)).toBe(401);
  });

  test('revokes it later when offline, also after a restart', async () => {
    const { app, token } = await renderWithToken();
    await app.setOnline(false);
    await signOut();
    await app.restartApp();

    await app.setOnline(true);

    expect(await forwardText(app, token)).toBe(401);
  });

  test("keeps another phone's newer token", async () => {
    const { app } = await renderWithToken();
    const newerToken = await act(() => createToken(app));

    await signOut();

    expect(await forwardText(app, newerToken)).toBe(200);
  });
});

test("sign-out warns before it erases an unconfirmed sender's text", async () => {
  const text = { id: 'text', channel: 'sms', rawText: 'I paid EGP 200', sender: 'MOM', receivedAt: TEST_NOW } as const;
  const record = {
    ...text,
    confidence: 0,
    state: 'failed',
    countsTowardQuota: false,
    isSenderUnconfirmed: true,
  } as const;
  await renderApp({
    route: 'Settings',
    async prepareFakes({ services }) {
      await (await reopenStore(services.storage)).commitChanges([{ collection: 'captures', record }]);
    },
  });

  await pressText(t('account.signOut.action'));

  expect(screen.getByText(t('account.signOut.unconfirmedTexts', { count: 1 }), { exact: false })).toBeOnTheScreen();
});
