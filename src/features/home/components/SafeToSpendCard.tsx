import type { HomeFigures } from '@safi/core/home';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AmountText, GradientCard, Icon, Text } from '@/components';
import { LimitSheet, SetTargetPrompt } from '@/features/budgets';
import { useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import { BreakdownSheet } from './BreakdownSheet';
import { DayProgressSummary } from './DayProgressSummary';

export function SafeToSpendCard({ figures }: { figures: HomeFigures }): ReactNode {
  const { t } = useTranslation();
  const data = useAccountData();
  const [openSheet, setOpenSheet] = useState<'breakdown' | 'target'>();
  const { hasTarget, amountMinor } = figures.safeToSpend;
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <>
      <GradientCard onPress={() => setOpenSheet(hasTarget ? 'breakdown' : 'target')}>
        <View className="flex-row items-center justify-between gap-2">
          <Text color="onPrimary" className="shrink">
            {t('budgets.safeToSpend')}
          </Text>
          {hasTarget && <Icon icon={Info} size={18} color="onPrimary" />}
        </View>
        <AmountText
          testID="safeToSpend"
          amountMinor={amountMinor}
          currency={data.ledger.currency}
          size="hero"
          color="onPrimary"
          hasCurrencyLabel
          isAnimated
        />
        <DayProgressSummary figures={figures} />
        {!hasTarget && <SetTargetPrompt />}
      </GradientCard>
      {openSheet === 'breakdown' && (
        <BreakdownSheet figures={figures} onEditTarget={() => setOpenSheet('target')} onClose={closeSheet} />
      )}
      {openSheet === 'target' && <LimitSheet onClose={closeSheet} />}
    </>
  );
}
