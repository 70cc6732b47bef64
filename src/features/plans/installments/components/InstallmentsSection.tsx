import { isLedgerOwner } from '@safi/core/ledger';
import {
  canConvertToInstallments,
  findInstallmentProgress,
  planSaveInstallmentPlan,
  proposeInstallmentPlan,
} from '@safi/core/plans';
import type { Transaction } from '@safi/core/records';
import { canChangeTransaction } from '@safi/core/transactions';
import type { ReactNode } from 'react';

import { Card, Chip, ItemRow, SectionHeader, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { PLAN_ICONS, useUndoableCommit } from '@/shared';
import { useAccountData } from '@/storage';
import { ConversionNote } from './ConversionNote';
import { InstallmentCard } from './InstallmentCard';
import { PaymentCountChips } from './PaymentCountChips';

/** Shows the plan of a converted purchase, or converts a purchase in one tap. */
export function InstallmentsSection({ transaction }: { transaction: Transaction }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const data = useAccountData();
  const commitWithUndo = useUndoableCommit();

  const progress = findInstallmentProgress(data, transaction.installmentPlanId);
  if (progress) {
    return (
      <>
        <SectionHeader title={t('installments.title')} />
        <InstallmentCard progress={progress} />
        <Text variant="caption">{t('installments.convert.purchaseNote')}</Text>
      </>
    );
  }
  if (!isLedgerOwner(data) || !canChangeTransaction(data, transaction) || !canConvertToInstallments(transaction))
    return null;

  function convertPurchase(count: number): Promise<void> {
    return commitWithUndo(
      (latestData) => planSaveInstallmentPlan(latestData, proposeInstallmentPlan(latestData, transaction, count)),
      t('installments.convert.done', { count }),
    );
  }

  return (
    <Card className="gap-1.5 pb-2.5">
      <ItemRow
        isFlush
        {...PLAN_ICONS.installment}
        title={t('installments.convert.title')}
        subtitle={t('installments.convert.hint')}
      />
      <PaymentCountChips onSelect={convertPurchase}>
        <Chip
          label={t('installments.convert.other')}
          onPress={() => navigation.navigate('InstallmentForm', { purchaseId: transaction.id })}
        />
      </PaymentCountChips>
      <ConversionNote purchase={transaction} />
    </Card>
  );
}
