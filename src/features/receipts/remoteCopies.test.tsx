import { buildTestTransaction, buildTestWallet, TEST_PRO_ENTITLEMENT, TEST_USER_ID } from '@safi/core/testing';
import { act, screen } from '@testing-library/react-native';

import { createTranslator } from '@/i18n';
import { REMOTE_FILE_LIMIT_BYTES } from '@/services/remoteMediaStore';
import { RemoteStoreError } from '@/services/remoteStore';
import { createDeletionJob, runDeletionPass } from '~/functions/src/account/deletionJob';
import { flushUpdates } from '~/test/components/flushUpdates';
import { renderApp, type RenderAppOptions } from '~/test/components/renderApp';
import type { TestServices } from '~/test/components/testServices';
import { pressControl, pressText } from '~/test/components/userActions';
import { RETRY_DELAY_MS } from './hooks/useRemoteCopySync';

const t = createTranslator('en');
const PATH = 'user1/receipts/kettle.jpg';
const PHOTO = Uint8Array.of(1, 2, 3);

function storeOnPhone({ services }: TestServices, bytes = PHOTO) {
  return services.mediaStore.putFile(PATH, bytes);
}

function storeOnServer({ backend }: TestServices) {
  backend.server.otherDocuments.set(`users/${PATH}`, { content: PHOTO });
}

async function renderAccount(prepareFakes?: RenderAppOptions['prepareFakes'], isPro = true) {
  const app = await renderApp({
    prepareFakes,
    records: {
      wallets: [buildTestWallet()],
      transactions: [buildTestTransaction({ id: 'kettle', receiptPath: PATH }), buildTestTransaction({ id: 'lamp' })],
      entitlements: isPro ? [TEST_PRO_ENTITLEMENT] : [],
    },
  });
  return {
    ...app,
    openPurchase: (transactionId = 'kettle') => app.openRoute(['TransactionDetail', { transactionId }]),
    listServerPhotos: () =>
      [...app.backend.server.otherDocuments].flatMap(([path, { content }]) =>
        path.includes('/receipts/') ? [content as Uint8Array] : [],
      ),
  };
}

beforeAll(() => jest.useFakeTimers());

test('a photo that the phone already has is uploaded', async () => {
  const { listServerPhotos } = await renderAccount(storeOnPhone);

  expect(listServerPhotos()).toEqual([PHOTO]);
});

test('a large photo is uploaded as a smaller copy', async () => {
  const { listServerPhotos } = await renderAccount((app) => storeOnPhone(app, new Uint8Array(2_000_000)));

  expect(listServerPhotos()[0]?.length).toBeLessThan(REMOTE_FILE_LIMIT_BYTES);
});

test('without Pro, a photo is shown as only on this phone', async () => {
  const { openPurchase } = await renderAccount(storeOnPhone, false);

  await openPurchase();

  expect(screen.getByText(t('receipts.storedHint'))).toBeOnTheScreen();
});

test('a photo taken offline is uploaded on reconnection', async () => {
  const { openPurchase, services, setOnline, listServerPhotos } = await renderAccount();
  await setOnline(false);
  await openPurchase('lamp');
  services.photos.queuePhoto(PHOTO);
  await pressText(t('receipts.add'));
  await pressText(t('receipts.sources.camera'));

  await setOnline(true);

  expect(listServerPhotos()).toEqual([PHOTO]);
});

test('a failed upload is retried', async () => {
  const { listServerPhotos } = await renderAccount((app) => {
    jest.spyOn(app.services.remoteMediaStore, 'createFile').mockRejectedValueOnce(new RemoteStoreError('unavailable'));
    return storeOnPhone(app);
  });

  await act(() => jest.advanceTimersByTimeAsync(RETRY_DELAY_MS));
  await flushUpdates();

  expect(listServerPhotos()).toEqual([PHOTO]);
});

describe('on a new phone', () => {
  test('no photo is downloaded until it is opened', async () => {
    const { services } = await renderAccount(storeOnServer);

    expect(services.mediaStore.getStoredPaths()).toEqual([]);
  });

  test('opening the purchase downloads its photo, also without Pro', async () => {
    const { openPurchase, services } = await renderAccount(storeOnServer, false);

    await openPurchase();

    expect(await services.mediaStore.getFile(PATH)).toEqual(PHOTO);
  });

  test('a download that failed offline can be retried', async () => {
    const { openPurchase, setOnline } = await renderAccount(storeOnServer);
    await setOnline(false);
    await openPurchase();
    await setOnline(true);

    await pressText(t('common.actions.retry'));

    expect(screen.getByText(t('receipts.backedUpHint'))).toBeOnTheScreen();
  });
});

test('a photo removed offline is deleted from the account after a restart', async () => {
  const { openRoute, setOnline, restartApp, listServerPhotos } = await renderAccount(storeOnPhone);
  await setOnline(false);
  await openRoute(['Receipt', { transactionId: 'kettle' }]);
  await pressControl(t('receipts.change'));
  await pressText(t('receipts.remove'));
  await pressText(t('common.actions.remove'));
  await restartApp();

  await setOnline(true);

  expect(listServerPhotos()).toEqual([]);
});

test('account deletion removes the photos', async () => {
  const { backend, listServerPhotos } = await renderAccount(storeOnPhone);
  await createDeletionJob(backend.serverServices, TEST_USER_ID);

  await act(() => runDeletionPass(backend.serverServices, TEST_USER_ID));
  await flushUpdates();

  expect(listServerPhotos()).toEqual([]);
});
