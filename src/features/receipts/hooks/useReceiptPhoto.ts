import type { Transaction } from '@safi/core/records';
import { useEffect, useState } from 'react';

import { useLocalValue } from '@/preferences';
import { useServices } from '@/services/services';
import { useRecordStore } from '@/storage';
import { pendingReceipts } from '../services/receiptFiles';

/** `absent`: the transaction has a receipt, and its file is not on this device. */
export type ReceiptPhoto =
  | { status: 'none' | 'loading' | 'absent' }
  | { status: 'stored'; uri: string }
  | { status: 'pending'; uri: string; photoId: string };

export function useReceiptPhoto({ id, receiptPath }: Transaction): ReceiptPhoto {
  const { mediaStore, photos } = useServices();
  const { value: receipts } = useLocalValue(pendingReceipts, useRecordStore().userId);
  const [file, setFile] = useState<{ path: string; uri: string | undefined }>();

  useEffect(() => {
    if (receiptPath === undefined) return undefined;
    let isCurrent = true;
    const applyUri = (uri?: string): void => {
      if (isCurrent) setFile({ path: receiptPath, uri });
    };
    mediaStore.getDisplayUri(receiptPath).then(applyUri, () => applyUri());
    return () => {
      isCurrent = false;
    };
  }, [mediaStore, receiptPath]);

  const photoId = receipts.find((receipt) => receipt.id === id)?.photoId;
  if (photoId) return { status: 'pending', uri: photos.getPhotoUri(photoId), photoId };
  if (receiptPath === undefined) return { status: 'none' };
  if (file?.path !== receiptPath) return { status: 'loading' };
  return file.uri === undefined ? { status: 'absent' } : { status: 'stored', uri: file.uri };
}
