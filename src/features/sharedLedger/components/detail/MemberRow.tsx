import { findMemberName, type MemberSpending } from '@safi/core/account';
import { isLedgerOwner } from '@safi/core/ledger';
import type { AccountData } from '@safi/core/records';
import Pencil from 'lucide-react-native/icons/pencil';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactNode } from 'react';

import { ActionMenu, AmountText, ItemRow, ProgressBar } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useMemberActions } from '../../hooks/useMemberActions';
import { useMemberName } from '../../hooks/useMemberName';
import { getMemberTint, MemberAvatar } from '../MemberAvatar';
import { MemberPreview } from './MemberPreview';
import { RenameSheet } from './RenameSheet';

export function MemberRow({ data, member }: { data: AccountData; member: MemberSpending }): ReactNode {
  const { t } = useTranslation();
  const { formatDetails, formatPercent } = useFormatter();
  const { ledger } = data;
  const { userId, spentMinor, ratio, transactionIds } = member;
  const name = useMemberName(data, userId);
  const { showTransactions, renameSelf, removeMember } = useMemberActions(ledger, member, name);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isRenaming, setIsRenaming] = useState(false);
  const storedName = findMemberName(ledger, userId);
  const isSelf = userId === data.profile.id;
  const isMember = ledger.memberIds.includes(userId);
  const canRemove = isLedgerOwner(data) && isMember && !isSelf;

  const actions = [
    transactionIds.length > 0 && {
      label: t('sharedLedger.member.seeTransactions'),
      icon: ReceiptText,
      onPress: showTransactions,
    },
    isSelf && { label: t('sharedLedger.member.rename'), icon: Pencil, onPress: () => setIsRenaming(true) },
    canRemove && {
      label: t('sharedLedger.member.remove'),
      icon: UserMinus,
      isDestructive: true,
      onPress: removeMember,
    },
  ].filter((action) => action !== false);

  return (
    <>
      <ItemRow
        leading={<MemberAvatar ledger={ledger} userId={userId} />}
        title={name}
        subtitle={formatDetails(
          userId === ledger.ownerId && t('sharedLedger.member.owner'),
          !isMember && storedName !== undefined && t('sharedLedger.member.former'),
          t('sharedLedger.detail.transactionCount', { count: transactionIds.length }),
        )}
        trailing={<AmountText amountMinor={spentMinor} currency={ledger.currency} />}
        hasChevron={actions.length > 0}
        onPress={actions.length > 0 ? () => setIsMenuOpen(true) : undefined}
      >
        <ProgressBar ratio={ratio} tint={getMemberTint(ledger, userId)} accessibilityLabel={formatPercent(ratio)} />
      </ItemRow>
      <ActionMenu isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} title={name} actions={actions} />
      {isRenaming && (
        <RenameSheet
          title={t('sharedLedger.member.rename')}
          label={t('sharedLedger.fields.displayName')}
          name={storedName ?? ''}
          renderPreview={(displayName) => <MemberPreview ledger={ledger} userId={userId} displayName={displayName} />}
          onSave={renameSelf}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
