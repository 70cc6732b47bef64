import { isMemberTransfer } from '@safi/core/ledger';
import type { AccountData, Transaction } from '@safi/core/records';

import { useTranslation } from '@/i18n';
import { useMemberName } from '../hooks/useMemberName';

/** Returns undefined unless `transaction` is a transfer between two members. */
export function useMemberTransferLabels(
  data: AccountData,
  transaction: Transaction,
): { title: string; description: string } | undefined {
  const { t } = useTranslation();
  const { createdBy, otherMemberId = createdBy, direction } = transaction;
  const [senderId, recipientId] = direction === 'debit' ? [createdBy, otherMemberId] : [otherMemberId, createdBy];
  const sender = useMemberName(data, senderId);
  const recipient = useMemberName(data, recipientId);
  if (!isMemberTransfer(transaction)) return undefined;

  function getTitle(): string {
    if (senderId === data.profile.id) return t('household.transfer.sent', { name: recipient });
    if (recipientId === data.profile.id) return t('household.transfer.received', { name: sender });
    return t('household.transfer.others', { sender, recipient });
  }

  return { title: getTitle(), description: t('household.transfer.description') };
}
