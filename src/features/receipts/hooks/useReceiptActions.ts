import { BYTES_PER_MEGABYTE } from '@safi/core/backup';
import type { Transaction } from '@safi/core/records';

import { requestConfirmation, showToast } from '@/components';
import { useTranslation } from '@/i18n';
import type { PhotoSource } from '@/services/photos';
import { useServices } from '@/services/services';
import { useRecordStore } from '@/storage';
import { removeReceipt, saveReceipt } from '../services/receiptFiles';

const MAX_RECEIPT_MEGABYTES = 15;

interface ReceiptActions {
  pickPhoto: (source: PhotoSource) => Promise<void>;
  savePhoto: (photoId: string) => Promise<void>;
  /** Resolves to false when the user cancels. */
  removePhoto: () => Promise<boolean>;
}

export function useReceiptActions({ id, ledgerId }: Transaction): ReceiptActions {
  const { t } = useTranslation();
  const services = useServices();
  const store = useRecordStore();

  async function savePhoto(photoId: string): Promise<void> {
    const outcome = await saveReceipt(services, store, { id, ledgerId, photoId });
    showToast({ message: t(`receipts.outcomes.${outcome}`), kind: outcome === 'saved' ? 'success' : 'error' });
  }

  async function offerCameraSettings(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('receipts.cameraDeniedTitle'),
      message: t('receipts.cameraDeniedMessage'),
      confirmLabel: t('common.actions.openSettings'),
    });
    if (isConfirmed) await services.links.openAppSettings();
  }

  async function pickPhoto(source: PhotoSource): Promise<void> {
    const result = await services.photos.pickPhoto(source);
    if (result.status === 'cancelled') return;
    if (result.status === 'denied') return offerCameraSettings();
    if (result.sizeBytes <= MAX_RECEIPT_MEGABYTES * BYTES_PER_MEGABYTE) return savePhoto(result.photoId);
    services.photos.deletePhoto(result.photoId);
    showToast({ kind: 'error', message: t('receipts.tooLarge', { limit: MAX_RECEIPT_MEGABYTES }) });
  }

  async function removePhoto(): Promise<boolean> {
    const isConfirmed = await requestConfirmation({
      title: t('receipts.removeTitle'),
      message: t('receipts.removeMessage'),
      confirmLabel: t('common.actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await removeReceipt(services, store, { id, ledgerId });
    return isConfirmed;
  }

  return { pickPhoto, savePhoto, removePhoto };
}
