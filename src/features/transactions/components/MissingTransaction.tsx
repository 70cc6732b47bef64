import { planRestoreTransactions } from '@safi/core/transactions';
import SearchX from 'lucide-react-native/icons/search-x';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';

import { EmptyMessage, Screen } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAccountData, useRecordStore } from '@/storage';

/** The screen for a `transactionId` that is deleted or unknown. */
export function MissingTransaction({ transactionId }: { transactionId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { commitChanges } = useRecordStore();
  const canRestore = planRestoreTransactions(useAccountData(), [transactionId]).length > 0;
  return (
    <Screen title={t('transactions.detail.title')}>
      {canRestore ? (
        <EmptyMessage
          icon={Trash2}
          tint="neutral"
          title={t('transactions.detail.deletedTitle')}
          message={t('transactions.detail.deletedMessage')}
          action={{
            label: t('transactions.detail.restore'),
            onPress: () => commitChanges((data) => planRestoreTransactions(data, [transactionId])),
          }}
        />
      ) : (
        <EmptyMessage
          icon={SearchX}
          tint="neutral"
          title={t('transactions.detail.unknownTitle')}
          message={t('transactions.detail.unknownMessage')}
          action={{ label: t('common.actions.back'), onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  );
}
