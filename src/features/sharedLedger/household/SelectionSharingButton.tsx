import { canShareTransaction, planTransactionSharing } from '@safi/core/account';
import type { Ledger, Transaction } from '@safi/core/records';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';

import { ActionMenu, Button, type MenuAction } from '@/components';
import { useTranslation } from '@/i18n';
import { useUndoableCommit } from '@/shared';
import { useAccountData } from '@/storage';
import { useSharedLedgers } from '../hooks/useSharedLedgers';

interface SelectionSharingButtonProps {
  transactions: readonly Transaction[];
  onDone: () => void;
}

export function SelectionSharingButton({ transactions, onDone }: SelectionSharingButtonProps): ReactNode {
  const { t } = useTranslation();
  const { isShared: isSharedLedgerActive } = useAccountData().ledger;
  const sharedLedgers = useSharedLedgers();
  const commitWithUndo = useUndoableCommit('personal');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  if (isSharedLedgerActive || sharedLedgers.length === 0) return null;

  async function setShared(ledgers: Ledger[], isShared: boolean, message: string): Promise<void> {
    await commitWithUndo(
      (data) => ledgers.flatMap(({ id }) => planTransactionSharing(data, id, transactions, isShared)),
      message,
    );
    onDone();
  }

  const shareActions = sharedLedgers.map((ledger): MenuAction => ({
    label: t('household.transaction.share', { name: ledger.name }),
    subtitle: t('household.transaction.sharedHint'),
    icon: Users,
    tint: 'purple',
    onPress: () => setShared([ledger], true, t('household.transaction.sharedDone', { name: ledger.name })),
  }));
  const privateAction: MenuAction = {
    label: t('household.transaction.keepPrivate'),
    subtitle: t('household.transaction.privateHint'),
    icon: Lock,
    tint: 'green',
    onPress: () => setShared(sharedLedgers, false, t('household.transaction.privateDone')),
  };

  return (
    <>
      <Button
        variant="tonal"
        icon={Users}
        label={t('household.transaction.selectionAction')}
        isDisabled={!transactions.some(canShareTransaction)}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionMenu
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={t('household.transaction.action')}
        actions={[...shareActions, privateAction]}
      />
    </>
  );
}
