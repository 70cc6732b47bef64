import { findReceiptPath } from '@safi/core/account';
import type { Transaction } from '@safi/core/records';
import { useEffect, useState } from 'react';

import { createErrorReporter } from '@/diagnostics';
import { useLocalValue } from '@/preferences';
import { useServices } from '@/services/services';
import { useRecordStore } from '@/storage';
import { createAccountMediaStore, remoteCopyStates } from '../services/accountMediaStore';
import { pendingReceipts } from '../services/receiptFiles';

export type ReceiptPhoto =
  | { status: 'none' | 'loading' }
  /** The transaction has a receipt, and neither this phone nor the user's account has its file. */
  | { status: 'absent' }
  | { status: 'unreachable'; retryDownload: () => void }
  | { status: 'stored'; uri: string; isBackedUp: boolean }
  | { status: 'pending'; uri: string; photoId: string };

export function useReceiptPhoto(transaction: Transaction): ReceiptPhoto {
  const services = useServices();
  const { userId } = useRecordStore();
  const { value: receipts } = useLocalValue(pendingReceipts, userId);
  const { value: copyStates } = useLocalValue(remoteCopyStates, userId);
  const [file, setFile] = useState<{ path: string; uri?: string; hasFailed?: boolean }>();
  const path = findReceiptPath(transaction);
  const isLoaded = file !== undefined && file.path === path;

  useEffect(() => {
    if (path === undefined || isLoaded) return undefined;
    let isCurrent = true;
    void createAccountMediaStore(services, userId)
      .getDisplayUri(path)
      .then((uri) => ({ uri }), createErrorReporter('loadReceiptPhoto', { hasFailed: true }))
      .then((result) => isCurrent && setFile({ path, ...result }));
    return () => {
      isCurrent = false;
    };
  }, [services, userId, path, isLoaded]);

  const photoId = receipts.find(({ id }) => id === transaction.id)?.photoId;
  if (photoId) return { status: 'pending', uri: services.photos.getPhotoUri(photoId), photoId };
  if (path === undefined) return { status: 'none' };
  if (!isLoaded) return { status: 'loading' };
  if (file.hasFailed) return { status: 'unreachable', retryDownload: () => setFile(undefined) };
  if (file.uri === undefined) return { status: 'absent' };
  return { status: 'stored', uri: file.uri, isBackedUp: copyStates[path] === 'uploaded' };
}
