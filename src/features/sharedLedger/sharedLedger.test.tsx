import { createInviteUrl, parseInviteCode } from '@safi/core/account';
import type { RecordChange } from '@safi/core/records';
import { buildTestBudget, buildTestRate, buildTestWallet, TEST_USER_ID } from '@safi/core/testing';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTranslator } from '@/i18n';
import { createSharedLedger } from '~/dev/fixtures/sharedLedger';
import { flushUpdates } from '~/test/components/flushUpdates';
import { renderApp } from '~/test/components/renderApp';
import { pressText } from '~/test/components/userActions';
import { buildServerRecord, buildTransactionChange, findStorageKeys } from '~/test/sync/testPhone';

const t = createTranslator('en');
const LEDGER_NAME = 'Flat 12';
const REMOVAL_TITLE = t('sharedLedger.removal.title', { name: LEDGER_NAME });

async function runAndFlush(update: () => unknown) {
  await act(async () => void (await update()));
  await flushUpdates();
}

/** Shows the ledger's detail, unless the user is only an invitee. */
async function renderLedger(role: 'owner' | 'member' | 'invitee') {
  const app = await renderApp({
    records: { wallets: [buildTestWallet()], budgets: [buildTestBudget()] },
    prepareFakes: ({ services }) => services.push.setPermission('granted'),
  });
  const ledger = await act(() => createSharedLedger(app.backend, role === 'owner' ? TEST_USER_ID : 'salma'));
  if (role !== 'invitee') {
    await runAndFlush(() => ledger.addMember(role === 'owner' ? 'omar' : TEST_USER_ID));
    await app.openRoute(['SharedLedgerDetail', { ledgerId: ledger.ledgerId }]);
  }
  const writeOnServer = (change: RecordChange) =>
    runAndFlush(() => app.backend.server.writeRecords([buildServerRecord(change)]));
  return { ...app, ...ledger, writeOnServer };
}

async function renderActiveLedger(role: 'owner' | 'member') {
  const app = await renderLedger(role);
  await pressText(t('sharedLedger.detail.open'));
  return app;
}

function getSwitcher(name: string) {
  return screen.getByLabelText(t('sharedLedger.switcher.label', { name }));
}

async function saveQuickAdd(text: string) {
  await runAndFlush(() => fireEvent.press(screen.getByLabelText(t('common.tabs.add'))));
  await runAndFlush(() => fireEvent.changeText(screen.getByLabelText(t('quickAdd.field')), text));
  await runAndFlush(() => fireEvent.press(screen.getByText(/^Save 1 entry/)));
}

test('offers the free plan joining but not creating', async () => {
  await renderApp({ route: 'SharedLedgers' });

  expect(screen.getByText(t('sharedLedger.list.join'))).toBeOnTheScreen();
  expect(screen.queryByText(t('sharedLedger.list.create'))).toBeNull();
});

describe('an invitee', () => {
  test('joins from a link, which activates the ledger', async () => {
    const { services, createCode } = await renderLedger('invitee');
    await runAndFlush(async () => services.links.receiveUrl(createInviteUrl(await createCode())));

    await pressText(t('sharedLedger.join.submit'));

    expect(getSwitcher(LEDGER_NAME)).toBeOnTheScreen();
  });

  test.each([
    ['inviteInvalid', true],
    ['network', false],
  ] as const)('sees the %s error', async (errorCode, isOnline) => {
    const { openRoute, setOnline } = await renderLedger('invitee');
    await setOnline(isOnline);

    await openRoute(['JoinLedger', { code: 'AAAABBBBCCCC' }]);

    expect(await screen.findByText(t(`sharedLedger.errors.${errorCode}`))).toBeOnTheScreen();
  });

  test('is told to sign in again after an expiry', async () => {
    const { openRoute, services } = await renderLedger('invitee');
    await runAndFlush(() => services.auth.signOut());

    await openRoute(['JoinLedger', { code: 'AAAABBBBCCCC' }]);

    expect(await screen.findByText(t('account.signInAgain.required'))).toBeOnTheScreen();
  });
});

describe('the owner', () => {
  test('shares a valid code', async () => {
    const { services, callAs } = await renderLedger('owner');
    await pressText(t('sharedLedger.invite.action'));
    await pressText(t('sharedLedger.invite.createCode'));

    await pressText(t('common.actions.share'));

    const code = parseInviteCode(services.links.sharedTexts[0]!)!;
    expect(await callAs('nour', 'previewInvite', { code })).toMatchObject({ name: LEDGER_NAME });
  });

  test('revokes an invite', async () => {
    const { callAs, ledgerId, createCode, addMember } = await renderLedger('owner');
    await runAndFlush(() => createCode().then(() => addMember('nour')));

    await pressText(t('sharedLedger.invite.revoke'));
    await pressText(t('sharedLedger.invite.revokeConfirm'));

    expect(await callAs(TEST_USER_ID, 'listInvites', { ledgerId })).toEqual({ invites: [] });
  });

  test('deletes the active ledger, which activates the personal one', async () => {
    const { openRoute, getServerData, ledgerId } = await renderActiveLedger('owner');
    await openRoute(['SharedLedgerDetail', { ledgerId }]);

    await pressText(t('sharedLedger.delete.action'));
    await pressText(t('sharedLedger.delete.confirm'));

    expect((await getServerData()).ledgers).toHaveLength(1);
    expect(screen.queryByText(LEDGER_NAME)).toBeNull();
  });

  test('renames a ledger that is not active', async () => {
    const { getServerData, ledgerId } = await renderLedger('owner');
    await pressText(t('sharedLedger.fields.name'));
    fireEvent.changeText(screen.getByDisplayValue(LEDGER_NAME), 'Flat 14');

    await pressText(t('common.actions.save'));

    expect((await getServerData(ledgerId)).ledger.name).toBe('Flat 14');
  });

  test('changes the month start of a ledger that is not active', async () => {
    const { getServerData, ledgerId } = await renderLedger('owner');
    await pressText(t('budgets.payPeriod.title'));
    await pressText('5');

    await pressText(t('common.actions.save'));

    expect((await getServerData(ledgerId)).ledger.monthStartDay).toBe(5);
  });

  test('still reads the ledger after Pro has ended', async () => {
    const { expirePro } = await renderLedger('owner');

    await runAndFlush(expirePro);

    expect(screen.getByText(t('sharedLedger.detail.lapsedTitle'))).toBeOnTheScreen();
    // One is in the spending card, and one in the member list.
    expect(screen.getAllByRole('button', { name: /Omar/ })).toHaveLength(2);
  });
});

describe('a member', () => {
  test('adds to the shared ledger with Quick Add', async () => {
    const { getServerData, ledgerId } = await renderActiveLedger('member');

    await saveQuickAdd('plumber 450');

    expect((await getServerData(ledgerId)).transactions).toMatchObject([{ records: [{ amountMinor: 450_00 }] }]);
  });

  test('loses the Undo of the previous ledger on a switch', async () => {
    await renderActiveLedger('member');
    await saveQuickAdd('plumber 450');

    await pressText(LEDGER_NAME);
    await pressText(t('sharedLedger.personal'));

    expect(screen.queryByText(t('common.actions.undo'))).toBeNull();
  });

  test("receives another's transaction, with its author, on the free plan", async () => {
    const { writeOnServer, ledgerId } = await renderActiveLedger('member');

    await writeOnServer(buildTransactionChange({ ledgerId, createdBy: 'salma' }));

    expect(screen.getByText(/By Salma/)).toBeOnTheScreen();
  });

  test("applies the owner's new rate to their own transaction", async () => {
    const { writeOnServer, getServerData, ledgerId } = await renderLedger('member');
    await writeOnServer(buildTransactionChange({ ledgerId, currency: 'USD' }));

    await writeOnServer({ collection: 'rates', record: buildTestRate({ ledgerId, createdBy: 'salma' }) });

    await waitFor(async () =>
      expect((await getServerData(ledgerId)).transactions).toMatchObject([{ records: [{ fxRate: '50' }] }]),
    );
  });

  test('is taken from an open form to a notice on removal', async () => {
    const { openRoute, callAs, ledgerId } = await renderActiveLedger('member');
    await openRoute('TransactionForm');

    await runAndFlush(() => callAs('salma', 'removeMember', { ledgerId, memberId: TEST_USER_ID }));

    expect(screen.getByText(REMOVAL_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText(t('transactions.form.newTitle'))).toBeNull();
  });

  test('leaves with no local copy and no removal notice', async () => {
    const { openRoute, services, ledgerId } = await renderActiveLedger('member');
    await openRoute(['SharedLedgerDetail', { ledgerId }]);

    await pressText(t('sharedLedger.leave.action'));
    await pressText(t('sharedLedger.leave.confirm'));

    expect(findStorageKeys(services.storage, ledgerId)).toEqual([]);
    expect(screen.queryByText(REMOVAL_TITLE)).toBeNull();
  });

  test('gets briefs that name the shared ledger', async () => {
    const { services } = await renderActiveLedger('member');

    await waitFor(() => expect(services.push.getScheduledNotifications()[0]?.title).toContain(LEDGER_NAME));
  });

  test('opens the personal ledger from its budget alert', async () => {
    const { services, writeOnServer } = await renderActiveLedger('member');
    await writeOnServer(buildTransactionChange({ amountMinor: 4_000_00 }));
    await waitFor(() => expect(services.push.shownNotifications).toHaveLength(1));

    await runAndFlush(() => services.links.receiveUrl(services.push.shownNotifications[0]!.url));

    expect(getSwitcher(t('sharedLedger.personal'))).toBeOnTheScreen();
  });
});
