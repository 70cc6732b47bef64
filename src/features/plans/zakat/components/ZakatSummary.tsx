import type { ZakatCalculation } from '@safi/core/wallets';
import type { ReactNode } from 'react';

import { AmountText, GradientCard, ProgressBar, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';

export function ZakatSummary({
  calculation: { assessment, eligibleMinor, missingRates },
}: {
  calculation: ZakatCalculation;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { currency } = useAccountData().ledger;

  if (!assessment) {
    return (
      <GradientCard tint="green" className="gap-1.5">
        <Text variant="heading" color="onPrimary">
          {t('zakat.summary.noPriceTitle')}
        </Text>
        <Text variant="callout" color="onPrimary">
          {t('zakat.summary.noPrice')}
        </Text>
      </GradientCard>
    );
  }

  const { dueMinor, thresholdMinor, thresholdRatio, isThresholdReached } = assessment;
  const explanation = t(isThresholdReached ? 'zakat.summary.reached' : 'zakat.summary.below', {
    eligible: formatMoney(eligibleMinor, currency),
    threshold: formatMoney(thresholdMinor, currency),
  });
  return (
    <GradientCard tint="green" className="gap-2" testID="zakatDue">
      <Text variant="label" color="onPrimary">
        {t(missingRates.length > 0 ? 'zakat.summary.incomplete' : 'zakat.summary.due')}
      </Text>
      <AmountText
        amountMinor={dueMinor}
        currency={currency}
        size="hero"
        color="onPrimary"
        align="start"
        hasCurrencyLabel
        isAnimated
      />
      {!isThresholdReached && (
        <ProgressBar ratio={thresholdRatio} tint="onPrimary" accessibilityLabel={t('zakat.breakdown.threshold')} />
      )}
      <Text variant="caption" color="onPrimary">
        {explanation}
      </Text>
    </GradientCard>
  );
}
