import type { Wallet } from '@safi/core/records';

import { useFormatter, useTranslation } from '@/i18n';
import { isolateNumber } from '@/i18n/bidi';
import { HIDDEN_AMOUNT } from '@/i18n/numberFormatter';
import { usePreferences } from '@/preferences';

const UNITS_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 4 });

/** Returns a function that formats an asset's quantity, "20 g · 21 karat". Hidden amounts mask the units too. */
export function useFormatQuantity(): (asset: Pick<Wallet, 'type' | 'units' | 'karat'>) => string {
  const { t, language } = useTranslation();
  const { formatDetails } = useFormatter();
  const areAmountsHidden = usePreferences((preferences) => preferences.areAmountsHidden);

  return ({ type, units: decimal = '0', karat }) => {
    const units = areAmountsHidden ? HIDDEN_AMOUNT : isolateNumber(UNITS_FORMAT.format(Number(decimal)), language);
    if (type === 'shares') return t('wallets.shareCount', { units });
    if (type === 'fund') return t('wallets.unitCount', { units });
    return formatDetails(t('wallets.grams', { units }), karat !== undefined && t('wallets.karat', { karat }));
  };
}
