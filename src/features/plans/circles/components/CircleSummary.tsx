import type { CircleProgress } from '@safi/core/plans';
import type { ReactNode } from 'react';

import { AmountText, Card, Columns, GradientCard, Text } from '@/components';
import { MissingRates } from '@/features/transactions';
import { useTranslation } from '@/i18n';
import { MoneyTile } from '@/shared';
import { CircleTrack } from './CircleTrack';

export function CircleSummary({ progress }: { progress: CircleProgress }): ReactNode {
  const { t } = useTranslation();
  const { circle, movements, balanceMinor, contributedMinor, remainingMinor, isCompleted } = progress;
  const { currency } = circle;
  const activeState = balanceMinor < 0 ? 'debt' : 'savings';
  const state = isCompleted && balanceMinor === 0 ? 'completed' : activeState;
  return (
    <>
      <GradientCard tint="purple" className="gap-1">
        <Text variant="label" color="onPrimary">
          {t(`circles.balance.${state}.label`)}
        </Text>
        <AmountText
          amountMinor={balanceMinor}
          currency={currency}
          size="large"
          color="onPrimary"
          sign="never"
          align="start"
          fraction="auto"
          hasCurrencyLabel
          isAnimated
        />
        <Text variant="caption" color="onPrimary">
          {t(`circles.balance.${state}.hint`)}
        </Text>
      </GradientCard>
      <MissingRates pairs={movements.flatMap(({ missingRate }) => missingRate ?? [])} />
      <Card className="gap-2.5">
        <CircleTrack progress={progress} />
      </Card>
      <Columns>
        <MoneyTile label={t('circles.contributed')} amountMinor={contributedMinor} currency={currency} />
        <MoneyTile label={t('circles.remaining')} amountMinor={remainingMinor} currency={currency} />
      </Columns>
    </>
  );
}
