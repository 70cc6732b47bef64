import type { DebtProgress } from '@safi/core/plans';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AmountText, Card, StatusPill, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { ProgressFooter } from '@/shared';
import { useDebtStatus } from '../useDebtStatus';
import { DebtIcon } from './DebtIcon';

export function DebtSummary({ progress }: { progress: DebtProgress }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const statusProps = useDebtStatus(progress);
  const { debt, status, direction, movements, ratio, principalMinor, repaidMinor, remainingMinor } = progress;
  const { currency, note } = debt;
  const hasWriteOff = movements.some(({ entry }) => entry?.isWriteOff);

  return (
    <Card className="gap-4">
      <View className="items-center gap-1.5 pt-1">
        <DebtIcon progress={progress} size="large" />
        <Text variant="caption">{t(status === 'settled' ? 'debts.nothingOwed' : `debts.${direction}.total`)}</Text>
        <AmountText
          amountMinor={remainingMinor}
          currency={currency}
          size="large"
          align="center"
          hasCurrencyLabel
          isAnimated
        />
        <StatusPill {...statusProps} />
        {note !== undefined && (
          <Text variant="callout" color="secondary" align="center">
            {note}
          </Text>
        )}
      </View>
      {principalMinor > 0 && (
        <ProgressFooter ratio={ratio} tint="green" totalMinor={principalMinor} currency={currency}>
          <Text variant="label">
            {t(hasWriteOff ? 'debts.cleared' : 'debts.repaid', { amount: formatAmount(repaidMinor, currency) })}
          </Text>
        </ProgressFooter>
      )}
    </Card>
  );
}
