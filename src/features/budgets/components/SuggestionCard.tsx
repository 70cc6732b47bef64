import type { LimitSuggestion } from '@safi/core/budgets';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AmountText, Card, Chip, KeyValueRow, ProgressBar, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useFormatPeriod } from '../hooks/useFormatPeriod';

interface SuggestionCardProps {
  suggestion: LimitSuggestion;
  currency: string;
  onApply: () => void;
}

/** The suggested limit, with the periods that it is the average of. */
export function SuggestionCard({ suggestion, currency, onApply }: SuggestionCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const formatPeriod = useFormatPeriod();
  const { limitMinor, history } = suggestion;
  const scaleMinor = Math.max(limitMinor, ...history.map(({ spentMinor }) => spentMinor));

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
      {history.map(({ period, spentMinor }) => (
        <View key={period.startDate} className="gap-0.5">
          <KeyValueRow
            label={formatPeriod(period)}
            value={<AmountText amountMinor={spentMinor} currency={currency} size="small" />}
          />
          <ProgressBar ratio={spentMinor / scaleMinor} accessibilityLabel={formatPeriod(period)} />
        </View>
      ))}
    </Card>
  );
}
