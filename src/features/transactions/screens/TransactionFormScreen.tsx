import { isLedgerOwner, listPaymentWallets } from '@safi/core/ledger';
import { findInPartitions } from '@safi/core/records';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';

import { EmptyState, Screen } from '../../../components';
import { useTranslation } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/routes';
import { useAccountData } from '../../../storage';
import { EditTransactionForm } from '../components/form/EditTransactionForm';
import { NewTransactionForm } from '../components/form/NewTransactionForm';
import { MissingTransaction } from '../components/MissingTransaction';

export function TransactionFormScreen({ route, navigation }: ScreenProps<'TransactionForm'>): ReactNode {
  const { t } = useTranslation();
  const data = useAccountData();
  const { transactionId, type, ...defaults } = route.params ?? {};

  if (transactionId !== undefined) {
    const transaction = findInPartitions(data.transactions, transactionId);
    if (!transaction) return <MissingTransaction transactionId={transactionId} />;
    return <EditTransactionForm key={transactionId} transaction={transaction} />;
  }

  if (listPaymentWallets(data).length > 0) {
    return <NewTransactionForm kind={type} {...defaults} />;
  }

  const addWalletAction = { label: t('transactions.form.addWallet'), onPress: () => navigation.navigate('WalletForm') };
  return (
    <Screen title={t('transactions.form.newTitle')}>
      <EmptyState
        icon={Wallet}
        scene="card"
        title={t('transactions.form.noWalletTitle')}
        message={t('transactions.form.noWalletMessage')}
        action={isLedgerOwner(data) ? addWalletAction : undefined}
      />
    </Screen>
  );
}
