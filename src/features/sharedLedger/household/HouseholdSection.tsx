import { canShareTransaction, planExclusion, planTransactionSharing } from '@safi/core/account';
import { isLedgerOwner, isProjection } from '@safi/core/ledger';
import type { Transaction } from '@safi/core/records';
import { findProjectionSource } from '@safi/core/transactions';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import { ItemRow, RowGroup } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useUndoableCommit } from '@/shared';
import { useAccountData, usePersonalAccountData, useRecordStore } from '@/storage';
import { TransactionSharing } from './TransactionSharing';

function SourceRows({ projection }: { projection: Transaction }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { setActiveLedger } = useRecordStore();
  const commitWithUndo = useUndoableCommit('personal');
  const source = findProjectionSource(usePersonalAccountData(), projection);
  if (!source) return null;

  const openSource = async (): Promise<void> => {
    navigation.popTo('Tabs', { screen: 'Activity' });
    await setActiveLedger(source.ledgerId);
    navigation.navigate('TransactionDetail', { transactionId: source.id });
  };

  const keepPrivate = async (): Promise<void> => {
    await commitWithUndo(
      (data) => planTransactionSharing(data, projection.ledgerId, [source], false),
      t('household.transaction.privateDone'),
    );
    navigation.goBack();
  };

  return (
    <RowGroup>
      <ItemRow
        icon={Pencil}
        tint="blue"
        title={t('household.transaction.openSource')}
        subtitle={t('household.transaction.openSourceHint')}
        hasChevron
        onPress={openSource}
      />
      <ItemRow icon={Lock} tint="green" title={t('household.transaction.keepPrivate')} onPress={keepPrivate} />
    </RowGroup>
  );
}

function ExclusionRow({ transaction: { id, ledgerId } }: { transaction: Transaction }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const commitWithUndo = useUndoableCommit();

  async function excludeTransaction(): Promise<void> {
    await commitWithUndo(() => planExclusion(ledgerId, id, true), t('household.exclusion.done'));
    navigation.goBack();
  }

  return (
    <RowGroup>
      <ItemRow
        icon={EyeOff}
        tint="amber"
        title={t('household.exclusion.action')}
        subtitle={t('household.exclusion.hint')}
        onPress={excludeTransaction}
      />
    </RowGroup>
  );
}

/** For Details: shares a personal transaction, leads from a projection to its source, or excludes a member's entry. */
export function HouseholdSection({ transaction }: { transaction: Transaction }): ReactNode {
  const data = useAccountData();
  if (!data.ledger.isShared) return canShareTransaction(transaction) && <TransactionSharing source={transaction} />;
  if (transaction.createdBy !== data.profile.id)
    return isLedgerOwner(data) && <ExclusionRow transaction={transaction} />;
  return isProjection(transaction) && <SourceRows projection={transaction} />;
}
