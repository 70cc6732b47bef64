import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTranslator } from '@/i18n';
import { TEST_LOGIN } from '~/dev/preview/previewAccounts';
import { flushUpdates } from '~/test/components/flushUpdates';
import { renderApp } from '~/test/components/renderApp';
import { pressText } from '~/test/components/userActions';

const t = createTranslator('en');

async function submitCredentials(email: string, password: string, buttonLabel = t('auth.signIn')) {
  fireEvent.changeText(screen.getByLabelText(t('auth.email')), email);
  fireEvent.changeText(screen.getByLabelText(/^(Password|Choose a password)$/), password);
  await pressText(buttonLabel);
}

async function signUp(email: string, password: string) {
  await pressText(t('auth.switchToSignUp'));
  await submitCredentials(email, password, t('auth.signUp'));
}

describe('sign-in', () => {
  test('opens Home for an onboarded account, ignoring spaces around the email', async () => {
    const { services } = await renderApp({ isSignedIn: false });

    await submitCredentials(` ${TEST_LOGIN.email} `, TEST_LOGIN.password);

    expect(services.analytics.screenViews.at(-1)).toBe('Home');
  });

  test.each([
    ['mona', TEST_LOGIN.password, t('auth.errors.invalidEmail')],
    [TEST_LOGIN.email, '', t('auth.errors.emptyPassword')],
    [TEST_LOGIN.email, 'wrong', t('auth.errors.wrongCredentials')],
  ])('with "%s" and "%s" shows "%s"', async (email, password, expectedError) => {
    await renderApp({ isSignedIn: false });

    await submitCredentials(email, password);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  test('shows a network error offline', async () => {
    await renderApp({ isSignedIn: false, isOnline: false });

    await submitCredentials(TEST_LOGIN.email, TEST_LOGIN.password);

    expect(screen.getByText(t('auth.errors.network'))).toBeOnTheScreen();
  });

  test.each([
    [TEST_LOGIN.email, 'long-enough', t('auth.errors.emailInUse')],
    ['omar@example.com', 'seven77', t('auth.errors.weakPassword')],
  ])('sign-up with "%s" and "%s" shows "%s"', async (email, password, expectedError) => {
    await renderApp({ isSignedIn: false });

    await signUp(email, password);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  test('sends a reset link to the typed email', async () => {
    const { services } = await renderApp({ isSignedIn: false });
    fireEvent.changeText(screen.getByLabelText(t('auth.email')), TEST_LOGIN.email);

    await pressText(t('auth.forgotPassword'));
    await pressText(t('auth.reset.send'));

    expect(services.auth.passwordResetEmails).toEqual([TEST_LOGIN.email]);
  });

  test('opens the privacy policy before an account exists', async () => {
    const { services } = await renderApp({ isSignedIn: false });

    await pressText(t('pro.privacy'));

    expect(services.links.openedUrls).toEqual([services.billing.privacyUrl]);
  });

  test('switches to Arabic', async () => {
    await renderApp({ isSignedIn: false });

    await pressText('العربية');

    expect(screen.getByText(createTranslator('ar')('auth.signIn'))).toBeOnTheScreen();
  });

  test.each([
    ['cancelled', 0],
    ['failed', 1],
  ] as const)('a %s Google prompt shows %i errors', async (outcome, errorCount) => {
    const { services } = await renderApp({ isSignedIn: false });
    services.socialSignIn.setOutcome(outcome);

    await pressText(t('auth.continueWithGoogle'));

    expect(screen.queryAllByText(t('auth.errors.unknown'))).toHaveLength(errorCount);
  });

  test('passes the name from Apple on to onboarding', async () => {
    const { services } = await renderApp({ isSignedIn: false, platform: 'ios' });

    act(services.socialSignIn.pressAppleButton);
    await flushUpdates();

    expect(screen.getByLabelText(t('onboarding.profile.name'))).toHaveDisplayValue('Mona Adel');
  });
});

describe('onboarding', () => {
  afterEach(() => {
    jest.useRealTimers();
  });

  async function fillSteps() {
    fireEvent.changeText(screen.getByLabelText(t('onboarding.profile.name')), 'Omar');
    await pressText(t('common.actions.continue'));
    await pressText(t('onboarding.start.type'));
    await pressText('27');
    await pressText(t('common.actions.continue'));
    fireEvent.changeText(screen.getByLabelText(t('wallets.form.name')), 'Salary');
    fireEvent.changeText(screen.getByLabelText(t('wallets.form.balance')), '250.5');
    await flushUpdates();
  }

  async function selectOption(currentLabel: string, optionLabel: string) {
    await pressText(currentLabel);
    fireEvent.changeText(screen.getByLabelText(t('common.actions.search')), optionLabel);
    await pressText(optionLabel);
  }

  async function pressBack() {
    fireEvent.press(screen.getByLabelText(t('common.actions.back')));
    await flushUpdates();
  }

  test('follows sign-up', async () => {
    await renderApp({ isSignedIn: false });

    await signUp('omar@example.com', 'long-enough');

    expect(screen.getByText(t('onboarding.profile.title'))).toBeOnTheScreen();
  });

  test('saves the answers with the country and currency of the phone', async () => {
    const { getServerData } = await renderApp({ account: 'new', region: 'KW', timeZone: 'Asia/Kuwait' });
    await fillSteps();

    await pressText(t('onboarding.wallet.finish'));

    expect(await getServerData()).toMatchObject({
      profile: { displayName: 'Omar', country: 'KW', language: 'en' },
      ledger: { currency: 'KWD', monthStartDay: 27, timeZone: 'Asia/Kuwait' },
      wallets: [{ name: 'Salary', currency: 'KWD', openingBalanceMinor: 250_500 }],
    });
  });

  test('another country changes the currency of the ledger and the wallet', async () => {
    const { getServerData } = await renderApp({ account: 'new' });
    await selectOption('Egypt', 'Saudi Arabia');
    await fillSteps();

    await pressText(t('onboarding.wallet.finish'));

    expect(await getServerData()).toMatchObject({ ledger: { currency: 'SAR' }, wallets: [{ currency: 'SAR' }] });
  });

  test('another country clears the bank that was chosen before', async () => {
    const { getServerData } = await renderApp({ account: 'new' });
    await fillSteps();
    await selectOption(t('common.fields.choose'), 'Banque Misr');
    await pressBack();
    await pressBack();
    await pressBack();

    await selectOption('Egypt', 'Saudi Arabia');
    await fillSteps();
    await pressText(t('onboarding.wallet.finish'));

    expect((await getServerData()).wallets.map(({ institutionId }) => institutionId)).toEqual([undefined]);
  });

  test('opens Capture Setup, which takes no touch until a double tap has ended', async () => {
    await renderApp({ account: 'new' });
    await fillSteps();
    jest.useFakeTimers();

    await pressText(t('onboarding.wallet.finish'));
    expect(screen.getByText(t('captureSetup.title'))).toBeOnTheScreen();
    expect(screen.getByTestId('doubleTapGuard')).toBeOnTheScreen();

    await act(() => jest.advanceTimersByTimeAsync(800));
    expect(screen.queryByTestId('doubleTapGuard')).toBeNull();
  });

  test('saves nothing before the last step is finished', async () => {
    const { backend } = await renderApp({ account: 'new' });

    await fillSteps();

    expect(backend.server.getRecords()).toEqual([]);
  });

  test('keeps the wallet after a step back', async () => {
    await renderApp({ account: 'new' });
    await fillSteps();

    await pressBack();
    await pressText(t('common.actions.continue'));

    expect(screen.getByLabelText(t('wallets.form.name'))).toHaveDisplayValue('Salary');
  });

  test('shows a failed save and keeps the answers', async () => {
    const { services } = await renderApp({ account: 'new' });
    await fillSteps();
    services.storage.setCapacityBytes(0);

    await pressText(t('onboarding.wallet.finish'));

    expect(screen.getByText(t('account.diskFull.message'))).toBeOnTheScreen();
    expect(screen.getByLabelText(t('wallets.form.name'))).toHaveDisplayValue('Salary');
  });
});
