import { findInPartitions } from '@safi/core/records';
import { canChangeTransaction } from '@safi/core/transactions';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';

import { IconButton, Screen } from '@/components';
import { CaptureSourceCard } from '@/features/capture';
import { InstallmentsSection, MakeRecurringSection, PaymentLinkSection, PlanLinkSection } from '@/features/plans';
import { ReceiptSection } from '@/features/receipts';
import { HouseholdSection } from '@/features/sharedLedger';
import { MissingTransaction, useTransactionActions } from '@/features/transactions';
import { TripSection } from '@/features/trips';
import { useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { useAccountData } from '@/storage';
import { AmountsSection } from '../components/AmountsSection';
import { DoubleChargeSection } from '../components/DoubleChargeSection';
import { FactsSection } from '../components/FactsSection';
import { MissingRateSection } from '../components/MissingRateSection';
import { NearbySection } from '../components/NearbySection';
import { OptionsSection } from '../components/OptionsSection';
import { PurchaseSection } from '../components/PurchaseSection';
import { RefundsSection } from '../components/RefundsSection';
import { SourceSection } from '../components/SourceSection';
import { SplitSection } from '../components/SplitSection';
import { SummarySection } from '../components/SummarySection';
import { LinkSection } from '../linking/LinkSection';
import { SharesSection } from '../shares/SharesSection';

/** Each section takes the transaction and returns null when it has nothing to show for it. */
export function TransactionDetailScreen({ route, navigation }: ScreenProps<'TransactionDetail'>): ReactNode {
  const { t } = useTranslation();
  const data = useAccountData();
  const { deleteTransactions } = useTransactionActions();
  const { transactionId } = route.params;
  const transaction = findInPartitions(data.transactions, transactionId);
  if (!transaction) return <MissingTransaction transactionId={transactionId} />;

  async function deleteTransaction(): Promise<void> {
    await deleteTransactions([transactionId]);
    navigation.goBack();
  }

  const actions = canChangeTransaction(data, transaction) && (
    <>
      <IconButton
        icon={Pencil}
        accessibilityLabel={t('common.actions.edit')}
        onPress={() => navigation.navigate('TransactionForm', { transactionId })}
      />
      <IconButton icon={Trash2} accessibilityLabel={t('common.actions.delete')} onPress={deleteTransaction} />
    </>
  );

  return (
    <Screen title={t('transactions.detail.title')} actions={actions}>
      <SummarySection transaction={transaction} />
      <MissingRateSection transaction={transaction} />
      <DoubleChargeSection transaction={transaction} />
      <PaymentLinkSection transaction={transaction} />
      <FactsSection transaction={transaction} />
      <HouseholdSection transaction={transaction} />
      <AmountsSection transaction={transaction} />
      <SharesSection transaction={transaction} />
      <SplitSection transaction={transaction} />
      <PurchaseSection transaction={transaction} />
      <RefundsSection transaction={transaction} />
      <CaptureSourceCard transaction={transaction} />
      <LinkSection transaction={transaction} />
      <OptionsSection transaction={transaction} />
      <ReceiptSection transaction={transaction} />
      <TripSection transaction={transaction} />
      <PlanLinkSection transaction={transaction} />
      <InstallmentsSection transaction={transaction} />
      <MakeRecurringSection transaction={transaction} />
      <NearbySection transaction={transaction} />
      <SourceSection transaction={transaction} />
    </Screen>
  );
}
