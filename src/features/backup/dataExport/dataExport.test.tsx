import { buildTestTransaction, buildTestWallet, TEST_PRO_ENTITLEMENT } from '@safi/core/testing';
import { screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '~/test/components/renderApp';
import { pressText } from '~/test/components/userActions';

const proRecords = {
  entitlements: [TEST_PRO_ENTITLEMENT],
  wallets: [buildTestWallet(), buildTestWallet({ id: 'cash' }), buildTestWallet({ id: 'gold', type: 'gold' })],
  transactions: [
    buildTestTransaction({ merchant: 'Zooba' }),
    buildTestTransaction({ merchant: 'Kiosk', walletId: 'cash' }),
  ],
};

test('offers Pro on the free plan', async () => {
  const { t } = await renderApp({ route: 'Export' });

  expect(screen.getByText(t('common.actions.seePro'))).toBeOnTheScreen();
});

test('shares a CSV of the selected wallet', async () => {
  const { t, services } = await renderApp({ records: proRecords, route: ['Export', { walletId: 'cash' }] });

  await pressText(t('dataExport.formats.csv.name'));
  await pressText(t('dataExport.formats.csv.share'));

  await waitFor(() => expect(services.files.sharedFiles[0]?.content).toContain('Kiosk'));
  expect(services.files.sharedFiles[0]?.content).not.toContain('Zooba');
});

test('shares a PDF of the selected dates', async () => {
  const { t, services } = await renderApp({ records: proRecords, route: 'Export' });

  await pressText(t('transactions.filters.presets.lastMonth'));
  await pressText(t('dataExport.formats.pdf.share'));

  await waitFor(() => expect(services.files.sharedPdfs[0]?.name).toBe('Safi-2026-12-01-2026-12-31.pdf'));
});

test('selects every wallet when it opens for a wallet that cannot be exported', async () => {
  const { t } = await renderApp({ records: proRecords, route: ['Export', { walletId: 'gold' }] });

  expect(screen.getByText(t('transactions.list.count', { count: 2 }))).toBeOnTheScreen();
});
