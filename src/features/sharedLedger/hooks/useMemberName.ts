import { findMemberName } from '@safi/core/account';
import type { AccountData } from '@safi/core/records';

import { useTranslation } from '@/i18n';

type LedgerViewer = Pick<AccountData, 'ledger' | 'profile'>;

export function useMemberName({ ledger, profile }: LedgerViewer, userId: string): string {
  const { t } = useTranslation();
  if (userId === profile.id) return t('sharedLedger.member.you');
  return findMemberName(ledger, userId) ?? t('sharedLedger.member.former');
}

/** Returns "By Omar" for a transaction of a shared ledger, and undefined in the personal one. */
export function useAuthorLabel(data: LedgerViewer, createdBy: string): string | undefined {
  const { t } = useTranslation();
  const name = useMemberName(data, createdBy);
  if (!data.ledger.isShared) return undefined;
  return createdBy === data.profile.id ? t('sharedLedger.member.byYou') : t('sharedLedger.member.byName', { name });
}
