import { calculateTotals } from '@safi/core/ledger';

import { WITHDRAWAL_RECORDS } from '~/dev/fixtures/aheadRecords';
import { renderApp } from '~/test/components/renderApp';
import { fillField, pressControl } from '~/test/components/userActions';

test.each([
  ['common.actions.save', 5_800_00],
  ['cashCount.correctOnly', 0],
] as const)('a cash count from Home that ends with %s spends %i', async (buttonKey, expectedMinor) => {
  const { t, getServerData } = await renderApp({ records: WITHDRAWAL_RECORDS });

  await pressControl(t('cashCount.action'));
  await fillField(/Cash left before/, '200');
  await pressControl(t(buttonKey));

  const transactions = (await getServerData()).transactions.flatMap(({ records }) => records);
  expect(calculateTotals(transactions, 'EGP').spentMinor).toBe(expectedMinor);
});
