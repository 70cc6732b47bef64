import { findMemberName, listOtherMembers } from '@safi/core/account';
import type { AccountData, Draft, Transaction } from '@safi/core/records';
import { matchMember, planMemberAnswer } from '@safi/core/transactions';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState, type ReactNode } from 'react';

import { ItemRow, PickerSheet } from '@/components';
import { useTranslation } from '@/i18n';
import { useRecordStore } from '@/storage';

const NO_MEMBER = '';

export function MemberTransferRow({ data, source }: { data: AccountData; source: Draft<Transaction> }): ReactNode {
  const { t } = useTranslation();
  const { commitChanges } = useRecordStore();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const match = matchMember(data, source);
  const memberId = match.verdict === 'same' ? match.memberId : NO_MEMBER;
  const options = [
    ...listOtherMembers(data).map(({ userId, displayName }) => ({ value: userId, label: displayName })),
    { value: NO_MEMBER, label: t('household.member.nobody') },
  ];

  return (
    <>
      <ItemRow
        icon={ArrowLeftRight}
        title={t('household.member.row')}
        subtitle={findMemberName(data.ledger, memberId) ?? t('household.member.unset')}
        hasChevron
        onPress={() => setIsPickerOpen(true)}
      />
      <PickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('household.member.row')}
        subtitle={t('household.member.hint')}
        options={options}
        value={memberId}
        onSelect={(value) => commitChanges(planMemberAnswer(data, source, value === NO_MEMBER ? undefined : value))}
      />
    </>
  );
}
