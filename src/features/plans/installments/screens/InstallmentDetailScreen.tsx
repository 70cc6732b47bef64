import { isLedgerOwner } from '@safi/core/ledger';
import { findInstallmentProgress, getInstallmentOccurrence, type Installment } from '@safi/core/plans';
import { useState, type ReactNode } from 'react';

import { Button, RowGroup, Screen, SectionHeader } from '@/components';
import { TransactionRow } from '@/features/transactions';
import { useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { PagedRowGroup } from '@/shared';
import { useAccountData } from '@/storage';
import { MissingSource } from '../../occurrences/components/MissingSource';
import { PaymentSheet } from '../../occurrences/components/PaymentSheet';
import { InstallmentMenu } from '../components/detail/InstallmentMenu';
import { InstallmentRow } from '../components/detail/InstallmentRow';
import { InstallmentSummary } from '../components/detail/InstallmentSummary';

export function InstallmentDetailScreen({ route }: ScreenProps<'InstallmentDetail'>): ReactNode {
  const { t } = useTranslation();
  const data = useAccountData();
  const [selectedInstallment, setSelectedInstallment] = useState<Installment>();
  const progress = findInstallmentProgress(data, route.params.planId);
  if (!progress) return <MissingSource title={t('installments.title')} />;

  const { plan, purchase, installments, nextInstallment } = progress;
  const isOwner = isLedgerOwner(data);
  const payButton = isOwner && nextInstallment && (
    <Button
      label={t('installments.detail.payNext', { number: nextInstallment.number })}
      onPress={() => setSelectedInstallment(nextInstallment)}
    />
  );

  return (
    <Screen title={plan.name} actions={isOwner && <InstallmentMenu progress={progress} />} footer={payButton}>
      <InstallmentSummary progress={progress} />
      {installments.length > 0 && (
        <>
          <SectionHeader title={t('installments.detail.schedule')} />
          <PagedRowGroup
            items={installments}
            renderItem={(installment) => (
              <InstallmentRow
                key={installment.number}
                progress={progress}
                installment={installment}
                onPay={isOwner ? () => setSelectedInstallment(installment) : undefined}
              />
            )}
          />
        </>
      )}
      {purchase && (
        <>
          <SectionHeader title={t('installments.detail.purchase')} />
          <RowGroup>
            <TransactionRow transaction={purchase} hasDate />
          </RowGroup>
        </>
      )}
      {selectedInstallment && (
        <PaymentSheet
          occurrence={getInstallmentOccurrence(progress, selectedInstallment)}
          title={t('installments.detail.payment', { number: selectedInstallment.number, total: plan.paymentCount })}
          onClose={() => setSelectedInstallment(undefined)}
        />
      )}
    </Screen>
  );
}
