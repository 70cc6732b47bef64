import { MAX_QUICK_ADD_LENGTH } from '@safi/core/quickAdd';
import { buildTestRule, buildTestTransaction, buildTestWallet } from '@safi/core/testing';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTranslator } from '@/i18n';
import { flushUpdates } from '~/test/components/flushUpdates';
import { renderApp } from '~/test/components/renderApp';
import { pressControl } from '~/test/components/userActions';
import { openQuickAdd } from './quickAddStore';

const t = createTranslator('en');
const wallets = [buildTestWallet()];

type App = Awaited<ReturnType<typeof renderApp>>;

function getField() {
  return screen.getByLabelText(t('quickAdd.field'));
}

async function typeLine(text: string, options: Parameters<typeof renderApp>[0] = { records: { wallets } }) {
  const app = await renderApp(options);
  await pressControl(t('common.tabs.add'));
  fireEvent.changeText(getField(), text);
  return app;
}

async function listTransactions({ getServerData }: App) {
  return (await getServerData()).transactions.flatMap(({ records }) => records);
}

describe('typing', () => {
  test('Save posts every row', async () => {
    const app = await typeLine('tea 15, bus 9');

    await pressControl(/^Save 2 entries · EGP\s24$/);

    expect(await listTransactions(app)).toMatchObject([
      { merchant: 'Tea', amountMinor: 15_00, categoryId: 'food', source: 'manual' },
      { merchant: 'Bus', amountMinor: 9_00, categoryId: 'transport' },
    ]);
  });

  test('Undo takes back the day of the streak', async () => {
    const app = await typeLine('tea 15');
    await pressControl(/^Save 1 entry/);

    await pressControl(t('common.actions.undo'));

    expect((await app.getServerData()).activeDays).toEqual([]);
  });

  test('a card repayment is saved from the source that the user picks', async () => {
    const card = buildTestWallet({ id: 'card', name: 'Platinum', type: 'card' });
    const savings = buildTestWallet({ id: 'savings', name: 'Savings' });
    const app = await typeLine('paid my credit card 500', { records: { wallets: [...wallets, savings, card] } });

    await pressControl('Savings');
    await pressControl(/^Save 1 entry/);

    expect(await listTransactions(app)).toMatchObject([{ walletId: 'savings', counterpartWalletId: 'card' }]);
  });

  test('a pasted bank text becomes a capture', async () => {
    const app = await typeLine('Your card ending 2046 was charged EGP 412.50 at SPINNEYS');

    await pressControl(t('quickAdd.bankText.submit'));

    expect((await app.getServerData()).captures[0]?.records).toMatchObject([
      { parsed: { amountMinor: 412_50, merchant: 'Spinneys' } },
    ]);
  });

  test('Save leaves a row without an amount in the sheet', async () => {
    await typeLine('tea 15, pharmacy');

    await pressControl(/^Save 1 entry/);

    expect(getField()).toHaveDisplayValue('pharmacy');
  });

  test('a row that is fixed after a save is added beside the saved one', async () => {
    const app = await typeLine('tea 15, pharmacy');
    await pressControl(/^Save 1 entry/);

    await pressControl(t('quickAdd.fixes.missingAmount'));
    fireEvent.changeText(screen.getByLabelText(t('quickAdd.amount')), '١٢٠');
    await pressControl(t('common.actions.done'));
    await pressControl(/^Save 1 entry/);

    expect((await listTransactions(app)).map(({ merchant }) => merchant).sort()).toEqual(['Pharmacy', 'Tea']);
  });

  test.each([
    [new RegExp(t('quickAdd.join')), 'salt & pepper 30'],
    [t('common.actions.remove'), 'pepper 30'],
  ])('%s on an error row rewrites the text', async (action, expected) => {
    await typeLine('salt and pepper 30');

    await pressControl(t('quickAdd.fixes.missingAmount'));
    await pressControl(action);

    expect(getField()).toHaveDisplayValue(expected);
  });

  test("a row's edit survives further typing", async () => {
    const app = await typeLine('tea 15');
    await pressControl(/^Tea/);
    fireEvent.changeText(screen.getByLabelText(t('transactions.form.note')), 'With Sara');
    await pressControl(t('common.actions.done'));

    fireEvent.changeText(getField(), 'bus 9, tea 15');
    await pressControl(/^Save 2 entries/);

    expect((await listTransactions(app)).map(({ note }) => note)).toEqual([undefined, 'With Sara']);
  });

  test('Undo deletes the saved rows', async () => {
    const app = await typeLine('tea 15, bus 9');
    await pressControl(/^Save 2 entries/);

    await pressControl(t('common.actions.undo'));

    expect(await listTransactions(app)).toEqual([]);
  });

  test('names the recurring bill that an entry pays', async () => {
    const recurringRules = [buildTestRule({ startDate: '2027-01-15' })];
    await typeLine('rent 4500', { records: { wallets, recurringRules } });

    await pressControl(/^Save 1 entry/);

    expect(screen.getByText('Added 1 entry · Linked to Rent')).toBeOnTheScreen();
  });

  test('Undo restores the posted bill that an entry replaced', async () => {
    const recurringRules = [buildTestRule({ startDate: '2027-01-15' })];
    const app = await typeLine('rent 4500', { records: { wallets, recurringRules } });
    await pressControl(/^Save 1 entry/);
    expect(await listTransactions(app)).toMatchObject([{ source: 'manual' }]);

    await pressControl(t('common.actions.undo'));

    expect(await listTransactions(app)).toMatchObject([{ source: 'recurring' }]);
  });

  test('Undo deletes the debt that a loan started', async () => {
    const app = await typeLine('lent Omar 100');
    expect(await screen.findByText(t('quickAdd.newDebt.owedToMe'))).toBeOnTheScreen();
    await pressControl(/^Save 1 entry/);

    await pressControl(t('common.actions.undo'));

    expect((await app.getServerData()).debts).toEqual([]);
  });

  test('warns when a bank text already added the amount', async () => {
    const transactions = [
      buildTestTransaction({ merchant: 'Uber', amountMinor: 140_00, source: 'sms', captureId: 'text' }),
    ];

    await typeLine('uber 140', { records: { wallets, transactions } });

    expect(await screen.findByText(t('quickAdd.warnings.duplicate'))).toBeOnTheScreen();
  });

  test('a text above the limit is refused with a message', async () => {
    await typeLine('tea 15, '.repeat(MAX_QUICK_ADD_LENGTH));

    expect(await screen.findByText(t('quickAdd.tooLong'))).toBeOnTheScreen();
  });

  test('closing asks before it discards the text', async () => {
    await typeLine('tea 15');

    await pressControl(t('common.actions.close'));

    expect(screen.getByText(t('common.discardChanges.title'))).toBeOnTheScreen();
  });

  test('links to the full form', async () => {
    await typeLine('');

    await pressControl(t('quickAdd.fullForm'));

    expect(await screen.findByText(t('transactions.form.newTitle'))).toBeOnTheScreen();
  });

  test('openQuickAdd previews its text and posts nothing', async () => {
    const app = await renderApp({ records: { wallets } });

    act(() => openQuickAdd({ text: 'tea 15' }));

    expect(await screen.findByRole('button', { name: /^Save 1 entry/ })).toBeOnTheScreen();
    expect(await listTransactions(app)).toEqual([]);
  });
});

describe('voice', () => {
  async function fireAddButtonEvent(eventName: string, pageX = 0) {
    fireEvent(screen.getByRole('button', { name: t('common.tabs.add') }), eventName, {
      nativeEvent: { pageX, pageY: 0 },
    });
    await flushUpdates();
  }

  async function holdAndSpeak(transcript: string) {
    const app = await renderApp({ records: { wallets } });
    await fireAddButtonEvent('longPress');
    act(() => app.services.speech.speakText(transcript));
    return app;
  }

  test('shows the transcript while the button is held', async () => {
    await holdAndSpeak('tea fifteen');

    expect(screen.getByText('tea fifteen')).toBeOnTheScreen();
  });

  test('releasing opens a preview that saves as voice', async () => {
    const app = await holdAndSpeak('tea fifteen');

    await fireAddButtonEvent('pressOut');
    await pressControl(/^Save 1 entry/);

    expect(await listTransactions(app)).toMatchObject([{ amountMinor: 15_00, source: 'voice' }]);
  });

  test('sliding away discards the words', async () => {
    const { services } = await holdAndSpeak('tea fifteen');

    await fireAddButtonEvent('pressMove', 200);
    await fireAddButtonEvent('pressOut');

    expect(services.speech.getActiveRequest()).toBeUndefined();
    expect(screen.queryByLabelText(t('quickAdd.field'))).toBeNull();
  });

  test('a failure keeps the words that were heard', async () => {
    const { services } = await holdAndSpeak('tea fifteen');

    await act(async () => services.speech.failSession('network'));

    expect(getField()).toHaveDisplayValue('tea fifteen');
    expect(screen.getByText(t('quickAdd.voice.failures.network'))).toBeOnTheScreen();
  });

  test('leaving the app turns the microphone off', async () => {
    const { services } = await holdAndSpeak('tea fifteen');

    act(() => services.appLifecycle.setState('background'));
    await flushUpdates();

    expect(services.speech.getActiveRequest()).toBeUndefined();
  });

  test('a denied microphone shows a toast', async () => {
    await renderApp({ prepareFakes: ({ services }) => services.speech.setPermission('denied') });

    await fireAddButtonEvent('longPress');

    expect(screen.getByText(t('quickAdd.voice.failures.permissionDenied'))).toBeOnTheScreen();
  });

  test("the sheet's microphone adds to the typed text", async () => {
    const { services } = await typeLine('tea 15');
    await pressControl(t('quickAdd.voice.speak'));

    act(() => services.speech.speakText('bus nine'));
    await pressControl(t('common.actions.done'));

    expect(getField()).toHaveDisplayValue('tea 15, bus nine');
  });

  test('listens in Arabic while the app is in English', async () => {
    const { services } = await typeLine('');
    await pressControl(t('quickAdd.voice.speak'));

    fireEvent.press(screen.getByText('العربية'));
    await flushUpdates();

    expect(services.speech.getActiveRequest()).toMatchObject({ language: 'ar', country: 'EG' });
  });
});
