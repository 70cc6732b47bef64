import { isLedgerOwner } from '@safi/core/ledger';
import { canMakeRecurring } from '@safi/core/plans';
import type { Transaction } from '@safi/core/records';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';

import { ItemRow, RowGroup } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAccountData } from '@/storage';

export function MakeRecurringSection({ transaction }: { transaction: Transaction }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const data = useAccountData();
  if (!isLedgerOwner(data) || !canMakeRecurring(data, transaction)) return null;
  return (
    <RowGroup>
      <ItemRow
        icon={Repeat}
        tint="purple"
        title={t('recurring.makeRecurring')}
        subtitle={t('recurring.makeRecurringHint')}
        hasChevron
        onPress={() => navigation.navigate('RuleForm', { transactionId: transaction.id })}
      />
    </RowGroup>
  );
}
