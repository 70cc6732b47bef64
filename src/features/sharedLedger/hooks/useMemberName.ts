import { getSpenderId, isMemberTransfer, JOINT_SPENDER_ID } from '@safi/core/ledger';
import type { AccountData, Transaction } from '@safi/core/records';

import { useTranslation } from '@/i18n';
import { getMemberName } from '../getMemberName';

type LedgerViewer = Pick<AccountData, 'ledger' | 'profile'>;

export function useMemberName(data: LedgerViewer, userId: string): string {
  return getMemberName(useTranslation().t, data, userId);
}

/** Returns "By Omar" for a transaction of a shared ledger, and undefined in the personal one. */
export function useAuthorLabel(data: LedgerViewer, transaction: Transaction): string | undefined {
  const { t } = useTranslation();
  const spenderId = getSpenderId(transaction);
  const name = useMemberName(data, spenderId);
  if (!data.ledger.isShared || isMemberTransfer(transaction)) return undefined;
  if (spenderId === JOINT_SPENDER_ID) return name;
  return spenderId === data.profile.id ? t('sharedLedger.member.byYou') : t('sharedLedger.member.byName', { name });
}
