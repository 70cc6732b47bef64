import { buildTestData } from '@safi/core/testing';
import { act, screen } from '@testing-library/react-native';

import { buildInboxRecords, buildQuotaCaptures, buildTestAlert, INBOX_WALLETS } from '~/dev/fixtures/inboxRecords';
import { flushUpdates } from '~/test/components/flushUpdates';
import { renderApp } from '~/test/components/renderApp';
import { renderInbox } from '~/test/components/renderInbox';
import { pressControl } from '~/test/components/userActions';

const PURCHASE = buildTestAlert('Your card 2046 was charged EGP 140.00 at UBER', -300);
const LATER_PURCHASE = buildTestAlert('Your card 2046 was charged EGP 95.00 at UBER', -10);
const REPEATED_PURCHASE = buildTestAlert(PURCHASE.text, -299);
const TRANSFER_OUT = buildTestAlert('Transfer of EGP 1,000 was sent from your account 2046', -200);
const TRANSFER_IN = buildTestAlert('You received EGP 1,000 in your wallet', -199, 'VF-Cash');
const UNROUTED_TRANSFER = buildTestAlert('Transfer of EGP 450 sent to KARIM A', -5, '');
const PERSONAL_CREDIT = buildTestAlert('You received EGP 5,000 from AHMED SAMIR', -2, '+201001234567');
const INTAKE_REQUEST = { sender: 'CIB', text: PURCHASE.text };

function buildOverLimitRecords() {
  const records = buildInboxRecords({ waiting: [PURCHASE] });
  return { ...records, captures: [...records.captures!, ...buildQuotaCaptures(25)] };
}

describe('a card', () => {
  test('Add posts its transaction', async () => {
    const { t, listTransactions } = await renderInbox(buildInboxRecords({ waiting: [PURCHASE] }));

    await pressControl(t('inbox.accept'));

    expect(await listTransactions()).toMatchObject([{ amountMinor: 140_00, walletId: 'bank' }]);
    expect(screen.getByText(t('inbox.empty.title'))).toBeOnTheScreen();
  });

  test.each(['inbox.accept', 'common.actions.discard'] as const)('Undo after %s returns it', async (labelKey) => {
    const { t, listTransactions, listWaiting } = await renderInbox(buildInboxRecords({ waiting: [PURCHASE] }));
    await pressControl(t(labelKey));

    await pressControl(t('common.actions.undo'));

    expect(await listWaiting()).toHaveLength(1);
    expect(await listTransactions()).toEqual([]);
  });

  test('the answer to the wallet question posts it to that wallet', async () => {
    const { listTransactions } = await renderInbox(buildInboxRecords({ waiting: [UNROUTED_TRANSFER] }));

    await pressControl('Savings');

    expect(await listTransactions()).toMatchObject([{ walletId: 'savings' }]);
  });

  test('adding the wallet of unknown digits routes the other captures too', async () => {
    const waiting = [PURCHASE, LATER_PURCHASE].map((alert) => ({ ...alert, text: alert.text.replace('2046', '4417') }));
    const { t } = await renderInbox(buildInboxRecords({ waiting }));

    await pressControl(t('inbox.wallet.add', { name: 'CIB ••4417' }));

    expect(screen.getByText(t('inbox.acceptAll', { total: 2 }))).toBeOnTheScreen();
  });

  test.each([
    ['confirm', 1],
    ['reject', 2],
  ] as const)('the answer %s to a possible duplicate leaves %i transactions', async (answer, expectedCount) => {
    const { t, listTransactions, listWaiting } = await renderInbox(
      buildInboxRecords({ posted: [PURCHASE], waiting: [REPEATED_PURCHASE] }),
    );

    await pressControl(t(`questions.duplicate.${answer}`));

    expect(await listTransactions()).toHaveLength(expectedCount);
    expect(await listWaiting()).toEqual([]);
  });

  test('a rejected counterpart posts as its own transaction', async () => {
    const { t, listTransactions } = await renderInbox(
      buildInboxRecords({ posted: [TRANSFER_OUT], waiting: [TRANSFER_IN] }),
    );

    await pressControl(t('inbox.match.reject'));

    expect(await listTransactions()).toHaveLength(2);
  });

  test('over the limit it has no Add button', async () => {
    const { t } = await renderInbox(buildOverLimitRecords());

    expect(await screen.findByText(t('inbox.status.overLimit'))).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: t('inbox.accept') })).toBeNull();
  });

  test.each([
    ['a confident text', buildInboxRecords({ waiting: [PURCHASE] })],
    ['an unsure wallet', buildInboxRecords({ waiting: [UNROUTED_TRANSFER] })],
    ['a possible duplicate', buildInboxRecords({ posted: [PURCHASE], waiting: [REPEATED_PURCHASE] })],
    ['a personal number', buildInboxRecords({ waiting: [PERSONAL_CREDIT] })],
    ['a text over the limit', buildOverLimitRecords()],
  ])('for %s shows its confidence', async (_name, records) => {
    await renderInbox(records);

    expect(await screen.findByText(/\d+%/)).toBeOnTheScreen();
  });
});

test('"Add all" leaves the unsure captures', async () => {
  const { t, listWaiting } = await renderInbox(
    buildInboxRecords({ waiting: [PURCHASE, LATER_PURCHASE, UNROUTED_TRANSFER] }),
  );

  await pressControl(t('inbox.acceptAll', { total: 2 }));

  expect(await listWaiting()).toMatchObject([{ rawText: UNROUTED_TRANSFER.text }]);
});

test('"Discard all" empties the inbox after a confirmation', async () => {
  const { t, listWaiting } = await renderInbox(buildInboxRecords({ waiting: [PURCHASE, LATER_PURCHASE] }));
  await pressControl(t('common.actions.more'));

  await pressControl(t('inbox.discardAll.label', { total: 2 }));
  await pressControl(t('common.actions.discard'));

  expect(await listWaiting()).toEqual([]);
});

test('an accepted late pair becomes one movement', async () => {
  const posted = [TRANSFER_OUT, buildTestAlert(TRANSFER_IN.text, -100, 'VF-Cash')];
  const { t, listTransactions } = await renderInbox(buildInboxRecords({ posted }));

  await pressControl(t('inbox.pair.accept'));

  expect(await listTransactions()).toMatchObject([{ walletId: 'bank', counterpartWalletId: 'mobile' }]);
});

test('a matched text can be separated from its transaction', async () => {
  const { t, openRoute, listTransactions } = await renderInbox(
    buildInboxRecords({ posted: [TRANSFER_OUT, TRANSFER_IN] }),
  );
  await openRoute(['TransactionDetail', { transactionId: (await listTransactions())[0]!.id }]);

  await pressControl(t('inbox.source.separate'));

  expect(await listTransactions()).toHaveLength(2);
});

test('the history returns an added text to the inbox', async () => {
  const { t, openRoute, listWaiting } = await renderInbox(buildInboxRecords({ posted: [PURCHASE] }));
  await openRoute('CaptureHistory');

  await pressControl(t('inbox.history.restore'));
  await pressControl(t('inbox.history.confirm'));

  expect(await listWaiting()).toHaveLength(1);
});

test('a paste keeps the payment and says why it skipped a one-time code', async () => {
  const { t, pasteText, listWaiting } = await renderInbox();

  await pasteText(`${PURCHASE.text}\n\nYour OTP is 482913. Do not share it with anyone.`);

  expect(screen.getByText(t('inbox.paste.reasons.otp'))).toBeOnTheScreen();
  expect(await listWaiting()).toMatchObject([{ rawText: PURCHASE.text }]);
});

describe('an arrival', () => {
  test('outside the inbox shows a banner that opens it', async () => {
    const { t, sendAlert } = await renderApp({ records: { wallets: INBOX_WALLETS }, route: 'LearnedRules' });

    await sendAlert(INTAKE_REQUEST);
    await pressControl(t('inbox.toast.review'));

    expect(await screen.findByTestId('captureCard')).toBeOnTheScreen();
  });

  test('is not announced for a restored capture', async () => {
    await renderApp({ records: buildInboxRecords({ waiting: [PURCHASE] }), route: 'LearnedRules' });
    await flushUpdates();

    expect(screen.queryByTestId('toast')).toBeNull();
  });

  test('is not auto-posted again after Undo', async () => {
    const { t, enableAutoPost, sendAlert, listTransactions } = await renderInbox();
    await enableAutoPost();
    await sendAlert(INTAKE_REQUEST);

    await pressControl(t('common.actions.undo'));

    expect(await listTransactions()).toEqual([]);
  });

  test('in the background offers Undo only when the app is active again', async () => {
    const { t, services, enableAutoPost, sendAlert } = await renderInbox();
    await enableAutoPost();
    act(() => services.appLifecycle.setState('background'));
    await sendAlert(INTAKE_REQUEST);
    expect(screen.queryByTestId('toast')).toBeNull();

    act(() => services.appLifecycle.setState('active'));
    await flushUpdates();

    expect(screen.getByRole('button', { name: t('common.actions.undo') })).toBeOnTheScreen();
  });

  test('behind the lock offers Undo only after the unlock', async () => {
    const { t, services, sendAlert } = await renderApp({
      records: { wallets: INBOX_WALLETS, users: [{ ...buildTestData().profile, autoPost: true, biometricLock: true }] },
      prepareFakes: (app) => app.services.biometrics.setOutcome('pending'),
    });
    await sendAlert(INTAKE_REQUEST);
    expect(screen.queryByTestId('toast', { includeHiddenElements: true })).toBeNull();

    act(() => services.biometrics.completePrompt('success'));
    await flushUpdates();

    expect(screen.getByRole('button', { name: t('common.actions.undo') })).toBeOnTheScreen();
  });

  test('does not replace an open Undo', async () => {
    const { t, enableAutoPost, sendAlert } = await renderInbox(buildInboxRecords({ waiting: [UNROUTED_TRANSFER] }));
    await enableAutoPost();
    await pressControl(t('common.actions.discard'));

    await sendAlert(INTAKE_REQUEST);

    expect(screen.getByText(t('inbox.toast.discarded', { count: 1 }))).toBeOnTheScreen();
  });
});

describe('statement rows', () => {
  const records = buildInboxRecords({ waiting: [PURCHASE, LATER_PURCHASE] });
  const captures = records.captures!.map((capture) => ({ ...capture, channel: 'import' as const }));

  test('Home counts them as transactions', async () => {
    await renderApp({ records: { ...records, captures } });

    expect(await screen.findByText('2 transactions to review')).toBeOnTheScreen();
  });

  test('the toast of Add all counts them as entries', async () => {
    await renderInbox({ ...records, captures });

    await pressControl(/^Add all that look right/);

    expect(await screen.findByText('Added 2 entries')).toBeOnTheScreen();
  });
});
