import type { DebtProgress } from '@safi/core/plans';
import type { ReactNode } from 'react';

import { AmountText, ItemRow, ProgressBar, Span } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAccountData } from '@/storage';
import { useDebtStatus } from '../useDebtStatus';
import { DebtIcon } from './DebtIcon';

export function DebtRow({ progress }: { progress: DebtProgress }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDetails } = useFormatter();
  const navigation = useAppNavigation();
  const { ledger } = useAccountData();
  const { label, tint } = useDebtStatus(progress);
  const { debt, status, ratio, principalMinor, repaidMinor, remainingMinor } = progress;
  const isSettled = status === 'settled';
  const isPartlyRepaid = ratio > 0 && ratio < 1;
  const repaidLabel = t('debts.repaid', { amount: formatAmount(repaidMinor, debt.currency) });

  return (
    <ItemRow
      leading={<DebtIcon progress={progress} />}
      title={debt.name}
      subtitle={
        tint === 'amber' ? <Span color="warning">{label}</Span> : formatDetails(label, isPartlyRepaid && repaidLabel)
      }
      trailing={
        <AmountText
          amountMinor={isSettled ? principalMinor : remainingMinor}
          currency={debt.currency}
          color={isSettled ? 'secondary' : 'foreground'}
          hasCurrencyLabel={debt.currency !== ledger.currency}
        />
      }
      onPress={() => navigation.navigate('DebtDetail', { debtId: debt.id })}
    >
      {isPartlyRepaid && <ProgressBar ratio={ratio} tint="green" accessibilityLabel={repaidLabel} />}
    </ItemRow>
  );
}
