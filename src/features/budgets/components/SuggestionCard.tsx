import type { LimitSuggestion } from '@safi/core/budgets';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Chip, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { PeriodSpendingBars } from '@/shared';

interface SuggestionCardProps {
  suggestion: LimitSuggestion;
  currency: string;
  onApply: () => void;
}

/** The suggested limit, with the periods that it is the average of. */
export function SuggestionCard({ suggestion, currency, onApply }: SuggestionCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { limitMinor } = suggestion;

  return (
    <Card className="gap-2">
      <View className="-mt-1.5 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="label" className="py-1.5">
          {t('budgets.editor.history')}
        </Text>
        <Chip
          icon={Sparkles}
          label={t('budgets.editor.applySuggestion', { amount: formatMoney(limitMinor, currency) })}
          onPress={onApply}
        />
      </View>
      <PeriodSpendingBars suggestion={suggestion} currency={currency} />
    </Card>
  );
}
