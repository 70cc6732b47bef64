import { buildTestTransaction, buildTestWallet } from '@safi/core/testing';
import { screen } from '@testing-library/react-native';

import { renderApp } from '~/test/components/renderApp';
import { pressControl } from '~/test/components/userActions';

test('an empty filter offers all time and keeps its other choices', async () => {
  const transfer = buildTestTransaction({ type: 'transfer', isOwnTransfer: true, localDate: '2026-10-05' });
  const { t } = await renderApp({
    records: { wallets: [buildTestWallet()], transactions: [transfer] },
    route: ['TransactionList', { kind: 'neutral', range: { startDate: '2027-01-01', endDate: '2027-01-31' } }],
  });

  await pressControl(t('transactions.list.showAllTime'));

  expect(screen.getByTestId('movedTile')).toHaveTextContent(/100/);
});
