import { buildTestRule, buildTestTransaction, buildTestWallet, TEST_PRO_ENTITLEMENT } from '@safi/core/testing';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '~/test/components/renderApp';

test('a month before the first record is not judged', async () => {
  const records = {
    entitlements: [TEST_PRO_ENTITLEMENT],
    wallets: [buildTestWallet()],
    recurringRules: [buildTestRule({}, { kind: 'income', categoryId: 'salary' })],
    transactions: [buildTestTransaction({ type: 'income', direction: 'credit', categoryId: 'salary' })],
  };
  const { t } = await renderApp({ records, route: 'IncomeSplit' });

  fireEvent.press(screen.getByText(t('incomeSplit.comparison.previousPeriod')));

  expect(screen.getByText(t('incomeSplit.comparison.unrecorded'))).toBeOnTheScreen();
});
