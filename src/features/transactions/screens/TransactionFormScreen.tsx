import { listPaymentWallets } from '@safi/core/ledger';
import { findInPartitions } from '@safi/core/records';
import type { ReactNode } from 'react';

import { useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { NoWalletScreen } from '@/shared';
import { useAccountData } from '@/storage';
import { EditTransactionForm } from '../components/form/EditTransactionForm';
import { NewTransactionForm } from '../components/form/NewTransactionForm';
import { MissingTransaction } from '../components/MissingTransaction';

export function TransactionFormScreen({ route }: ScreenProps<'TransactionForm'>): ReactNode {
  const { t } = useTranslation();
  const data = useAccountData();
  const { transactionId, type, ...defaults } = route.params ?? {};

  if (transactionId !== undefined) {
    const transaction = findInPartitions(data.transactions, transactionId);
    if (!transaction) return <MissingTransaction transactionId={transactionId} />;
    return <EditTransactionForm key={transactionId} transaction={transaction} />;
  }

  if (listPaymentWallets(data).length === 0) return <NoWalletScreen title={t('transactions.form.newTitle')} />;
  return <NewTransactionForm kind={type} {...defaults} />;
}
