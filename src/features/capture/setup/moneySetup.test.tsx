import { DAY_MS } from '@safi/core/calendar';
import { listPastCaptures } from '@safi/core/capture';
import { getWalletBalance } from '@safi/core/ledger';
import { TEST_NOW } from '@safi/core/testing';
import { screen } from '@testing-library/react-native';

import { buildBankHistory } from '~/dev/fixtures/bankHistory';
import { renderApp, type RenderAppOptions } from '~/test/components/renderApp';
import { fillField, pressControl, pressText } from '~/test/components/userActions';

const HISTORY = buildBankHistory(TEST_NOW, 100);
const MESSAGES = HISTORY.alerts.map(({ sender, text, receivedAt }) => ({ sender, text, receivedAt }));
const JOB_TIMEOUT = { timeout: 20_000 };

async function openStartStep(messages = MESSAGES, options: RenderAppOptions = {}) {
  const app = await renderApp({ account: 'new', platform: 'android', ...options });
  app.services.bankCapture.addInboxMessages(messages);
  await fillField('Your name', 'Mona');
  await pressControl('Continue');
  return app;
}

async function searchInbox(messages = MESSAGES) {
  const app = await openStartStep(messages);
  await pressControl('Find it in my bank texts');
  await pressControl(app.t('captureSetup.disclosure.agree'));
  return app;
}

async function openSummary(messages = MESSAGES) {
  const app = await searchInbox(messages);
  await screen.findByText('Here’s your money', {}, JOB_TIMEOUT);
  return app;
}

async function confirmSummary() {
  await pressControl('Looks right');
  await screen.findByText(/You’re all set/, {}, JOB_TIMEOUT);
}

describe('a new user', () => {
  test('has no record on the server before "Looks right"', async () => {
    const { backend } = await openSummary();

    expect(backend.server.getRecords()).toEqual([]);
  });

  test('gets the debt of a card from its limit', async () => {
    const { getServerData } = await openSummary();

    await pressText('Add limit');
    await fillField('Credit limit', '50000');
    await pressControl('Save');
    await confirmSummary();

    const data = await getServerData();
    expect(
      getWalletBalance(
        data,
        data.wallets.find(({ type }) => type === 'card')!,
      ),
    ).toBe(HISTORY.balances.card);
  });

  test('gets no rule for a line that is unchecked', async () => {
    const { getServerData } = await openSummary();

    await pressControl('Include Rent', 'checkbox');
    await confirmSummary();

    expect((await getServerData()).recurringRules.map(({ name }) => name).sort()).toEqual([
      'Home Internet',
      'Iron Gym',
      'Office Gameya',
      'Salary',
      'Shahid',
    ]);
  });

  test('opens the texts behind a line', async () => {
    await openSummary();

    await pressControl(/^Salary/);
    await pressText('See the texts');

    expect(screen.getAllByText(/Your salary of/)).toHaveLength(3);
  });

  test('is asked about a card of unknown kind before anything is saved', async () => {
    await openSummary([
      {
        sender: 'CIB',
        text: 'Card 6120 was charged EGP 340.00 at UBER. Balance EGP 8,400.00',
        receivedAt: TEST_NOW - DAY_MS,
      },
    ]);

    await pressControl('Looks right');

    expect(screen.getByText('What is it?')).toBeOnTheScreen();
  });

  test('can name an unlisted sender as a bank', async () => {
    await searchInbox([
      {
        sender: 'NileTrust',
        text: 'Your debit card 6120 was charged EGP 340.00 at UBER',
        receivedAt: TEST_NOW - DAY_MS,
      },
    ]);

    await pressText('1 text from another sender stays on this phone.');
    await pressText('It’s my bank');

    expect(await screen.findByText('NileTrust ••6120')).toBeOnTheScreen();
  });

  test('with no bank texts continues on the typed path', async () => {
    await searchInbox([]);
    await screen.findByText('No bank texts found');

    await pressControl('I’ll type it in');

    expect(screen.getByText('When is your payday?')).toBeOnTheScreen();
  });

  test('on an iPhone pastes texts and goes on to Capture Setup', async () => {
    const { t } = await openStartStep([], { platform: 'ios' });

    await pressControl('Find it in my bank texts');
    await fillField(t('inbox.paste.label'), 'Your debit card 4417 was charged EGP 140.00 at UBER on 12/01/2027');
    await pressControl(t('inbox.paste.submit'));
    await confirmSummary();

    expect(screen.getByText(t('captureSetup.title'))).toBeOnTheScreen();
  });

  test('on the typed path enters what was spent so far', async () => {
    const { t, getServerData } = await openStartStep([]);

    await pressControl('I’ll type it in');
    await fillField('Spent so far this month?', '3200');
    await pressControl('Continue');
    await fillField(t('wallets.form.name'), 'Main');
    await pressControl('Finish setup');

    expect((await getServerData()).transactions[0]?.records).toMatchObject([
      { amountMinor: 3_200_00, localDate: '2027-01-01' },
    ]);
  });
});

describe('an existing user', () => {
  test('is told how many texts of a second reading are new', async () => {
    const { services, openRoute } = await openSummary(MESSAGES.slice(-10));
    await confirmSummary();
    services.bankCapture.addInboxMessages(MESSAGES.slice(0, 2));

    await openRoute('PastTexts');
    await pressControl('Find it in my bank texts');

    expect(await screen.findByText('2 texts are new. The rest are already in Safi.')).toBeOnTheScreen();
  });

  test('completes a set-up whose save failed by trying again', async () => {
    const captures = listPastCaptures(HISTORY.alerts.slice(0, 2), { country: 'EG' });
    const { services, getServerData } = await renderApp({ route: 'MoneySetup', records: { captures } });
    await screen.findByText('Here’s your money');
    services.storage.failAfterWrites(1);
    await pressControl('Looks right');

    await pressControl('Try again');
    await screen.findByText(/You’re all set/, {}, JOB_TIMEOUT);

    expect((await getServerData()).transactions[0]?.records).toHaveLength(2);
  });

  test('finishes from Home a set-up that a restart interrupted', async () => {
    const source = {
      kind: 'paste',
      text: 'Your debit card 4417 was charged EGP 140.00 at UBER on 12/01/2027',
    } as const;
    const { services, restartApp, getServerData } = await renderApp({ route: ['MoneySetup', { source }] });
    await screen.findByText('Here’s your money');
    services.storage.failAfterWrites(1);
    await pressControl('Looks right');
    await restartApp();

    await pressText('Finish setting up');
    await confirmSummary();

    expect((await getServerData()).transactions[0]?.records).toMatchObject([{ amountMinor: 140_00 }]);
    expect(screen.queryByText('Finish setting up')).toBeNull();
  });

  test('reaches the summary from Review when texts with no sender wait there', async () => {
    const alerts = HISTORY.alerts.slice(0, 10).map((alert) => ({ ...alert, sender: '' }));
    await renderApp({ route: 'ReviewInbox', records: { captures: listPastCaptures(alerts, { country: 'EG' }) } });

    await pressText('Find my accounts and bills');

    expect(await screen.findByText('Credit card ••9032')).toBeOnTheScreen();
  });

  test('reaches the summary from a long paste in Review', async () => {
    const { t } = await renderApp({ route: 'ReviewInbox' });

    await pressControl(t('inbox.paste.title'));
    await fillField(
      t('inbox.paste.label'),
      MESSAGES.slice(0, 10)
        .map(({ text }) => text)
        .join('\n\n'),
    );
    await pressControl(t('inbox.paste.submit'));

    expect(await screen.findByText('Here’s your money')).toBeOnTheScreen();
  });
});
