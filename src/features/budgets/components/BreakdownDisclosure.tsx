import type { SafeToSpend } from '@safi/core/budgets';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Divider, Icon, Text, Touchable } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { SafeToSpendBreakdown } from './SafeToSpendBreakdown';

/** The last line of the target's card, which opens to the terms of today's figure. */
export function BreakdownDisclosure({
  safeToSpend,
  currency,
}: {
  safeToSpend: SafeToSpend;
  currency: string;
}): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <View className={isOpen ? undefined : '-mb-3'}>
      <Divider />
      <Touchable
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        className="min-h-11 flex-row items-center justify-between gap-2"
      >
        <Text variant="label" color="link" className="shrink">
          {t('budgets.breakdown.toggle', { amount: formatAmount(safeToSpend.amountMinor, currency) })}
        </Text>
        <Icon icon={isOpen ? ChevronUp : ChevronDown} size={18} color="link" />
      </Touchable>
      {isOpen && <SafeToSpendBreakdown safeToSpend={safeToSpend} currency={currency} />}
    </View>
  );
}
