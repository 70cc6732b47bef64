import type { StoredRecord } from '@safi/core/records';
import { buildTestTransaction, buildTestWallet } from '@safi/core/testing';
import { act, waitFor } from '@testing-library/react-native';

import { renderApp, type RenderedApp } from '~/test/components/renderApp';

const records = { wallets: [buildTestWallet()], transactions: [buildTestTransaction()] };

function findServerWallet({ backend }: RenderedApp) {
  return backend.server.getRecords().find(({ collection }) => collection === 'wallets')!.record;
}

function deleteWalletOnOtherPhone(app: RenderedApp) {
  const wallet = findServerWallet(app);
  const record = { ...wallet, deleted: true, deviceId: 'otherPhone', updatedAt: wallet.updatedAt + 1 };
  act(() => app.backend.server.writeRecords([{ collection: 'wallets', record } as StoredRecord]));
}

test('a wallet in use that a pull deletes is restored and uploaded', async () => {
  const app = await renderApp({ records });
  await app.setOnline(false);
  deleteWalletOnOtherPhone(app);

  await app.setOnline(true);

  expect((await app.getServerData()).wallets).toMatchObject([{ id: 'bank' }]);
});

test('a wallet in use that a listener deletes is restored and uploaded', async () => {
  const app = await renderApp({ records });

  deleteWalletOnOtherPhone(app);

  await waitFor(() => expect(findServerWallet(app).deleted).toBe(false), { timeout: 10_000 });
});
