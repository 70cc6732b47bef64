import { findMemberName } from '@safi/core/account';
import { JOINT_SPENDER_ID } from '@safi/core/ledger';
import type { AccountData } from '@safi/core/records';

import type { Translator } from '@/i18n/translator';

export function getMemberName(
  t: Translator,
  { ledger, profile }: Pick<AccountData, 'ledger' | 'profile'>,
  userId: string,
): string {
  if (userId === profile.id) return t('sharedLedger.member.you');
  if (userId === JOINT_SPENDER_ID) return t('household.joint');
  return findMemberName(ledger, userId) ?? t('sharedLedger.member.former');
}
