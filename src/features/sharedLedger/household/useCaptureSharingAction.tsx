import {
  canShareTransaction,
  hasSharingChoice,
  isCapturePrivate,
  isTransactionShared,
  planCapturePrivacy,
} from '@safi/core/account';
import type { Draft, Transaction } from '@safi/core/records';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import { Button, Sheet, type SheetAction } from '@/components';
import { useTranslation } from '@/i18n';
import { usePersonalAccountData, useRecordStore } from '@/storage';
import { useSharedLedgers } from '../hooks/useSharedLedgers';
import { TransactionSharing } from './TransactionSharing';

/** Answering a capture's question posts it at once, so it can be kept private before it has a preview. */
function usePrivacyAction(captureId: string): SheetAction | undefined {
  const { t } = useTranslation();
  const data = usePersonalAccountData();
  const { commitChanges } = useRecordStore();
  const ledgers = useSharedLedgers().filter(({ id }) => hasSharingChoice(data, id));
  if (ledgers.length === 0) return undefined;
  const isPrivate = ledgers.every(({ id }) => isCapturePrivate(data, id, captureId));
  return {
    label: t(isPrivate ? 'household.transaction.privateDone' : 'household.transaction.keepPrivate'),
    icon: Lock,
    onPress: () => commitChanges(ledgers.map(({ id }) => planCapturePrivacy(data, id, captureId, !isPrivate))),
  };
}

/** Says whether the transaction that a waiting capture would post will be shared, and changes that. */
export function useCaptureSharingAction(
  captureId: string,
  preview: Draft<Transaction> | undefined,
): SheetAction | undefined {
  const { t } = useTranslation();
  const data = usePersonalAccountData();
  const ledgers = useSharedLedgers();
  const [isOpen, setIsOpen] = useState(false);
  const privacyAction = usePrivacyAction(captureId);
  if (!preview) return privacyAction;
  if (!canShareTransaction(preview) || ledgers.length === 0) return undefined;

  const source = { ...preview, captureId };
  const isShared = ledgers.some(({ id }) => isTransactionShared(data, id, source));
  const closeSheet = (): void => setIsOpen(false);
  return {
    label: t(isShared ? 'household.transaction.shared' : 'household.transaction.private'),
    icon: isShared ? Users : Lock,
    onPress: () => setIsOpen(true),
    sheet: (
      <Sheet
        isOpen={isOpen}
        title={t('household.transaction.action')}
        onClose={closeSheet}
        footer={<Button label={t('common.actions.done')} onPress={closeSheet} />}
      >
        <TransactionSharing source={source} />
      </Sheet>
    ),
  };
}
