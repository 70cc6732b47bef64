import { fireEvent, screen } from '@testing-library/react-native';

import { buildInboxRecords, buildTestAlert, INBOX_WALLETS, UNREADABLE_CAPTURE } from '~/dev/fixtures/inboxRecords';
import { renderApp } from '~/test/components/renderApp';
import { renderInbox } from '~/test/components/renderInbox';
import { pressControl } from '~/test/components/userActions';

const PURCHASE = buildTestAlert('Your card 2046 was charged EGP 140.00 at UBER', -300);
const LATER_PURCHASE = buildTestAlert('Your card 2046 was charged EGP 95.00 at UBER', -10);

describe('learning', () => {
  const UNREADABLE_RECORDS = { wallets: INBOX_WALLETS, captures: [UNREADABLE_CAPTURE] };

  test('a corrected merchant can be applied to earlier transactions', async () => {
    const { t, listTransactions } = await renderInbox(
      buildInboxRecords({ posted: [PURCHASE], waiting: [LATER_PURCHASE] }),
    );
    await pressControl(t('common.actions.edit'));

    fireEvent.changeText(screen.getByLabelText(t('transactions.form.merchant')), 'Rides');
    await pressControl(t('inbox.accept'));
    await pressControl(t('transactions.learning.always'));
    await pressControl(t('transactions.learning.confirm'));

    expect(await listTransactions()).toMatchObject([{ merchant: 'Rides' }, { merchant: 'Rides' }]);
  });

  test('tapping the amount and the merchant parses an unreadable text', async () => {
    const { t, listWaiting } = await renderInbox(UNREADABLE_RECORDS);

    for (const name of [t('inbox.card.teach'), '75.50', 'CORNER', 'SHOP', t('inbox.teach.save')])
      await pressControl(name);

    expect(await listWaiting()).toMatchObject([{ parsed: { amountMinor: 75_50, merchant: 'Corner Shop' } }]);
  });

  test('an unreadable text can be entered manually', async () => {
    const { t, listTransactions } = await renderInbox(UNREADABLE_RECORDS);
    await pressControl(t('inbox.card.enterManually'));

    fireEvent.changeText(screen.getByLabelText(t('transactions.form.amount')), '75.50');
    await pressControl(new RegExp(`^${t('transactions.form.wallet')}`));
    fireEvent.press(screen.getByRole('radio', { name: /Savings/ }));
    await pressControl(t('inbox.accept'));

    expect(await listTransactions()).toMatchObject([{ amountMinor: 75_50, type: 'expense', walletId: 'savings' }]);
  });

  test('a merchant rule can be removed', async () => {
    const merchantRules = [{ id: 'rule', merchantKey: 'uber', merchant: 'Uber', categoryId: 'food' }];
    const { t, getServerData } = await renderApp({ records: { merchantRules }, route: 'LearnedRules' });

    await pressControl(t('inbox.rules.remove', { name: 'Uber' }));

    expect((await getServerData()).merchantRules).toEqual([]);
  });
});
