import type { Wallet } from '@safi/core/records';

import { useFormatter, useTranslation } from '../../../i18n';
import { HIDDEN_AMOUNT } from '../../../i18n/numberFormatter';
import { usePreferences } from '../../../preferences';
import { useRateFormatter } from '../../rates/hooks/useRateFormatter';

/** Returns a function that formats an asset's quantity, "20 g · 21 karat". Hidden amounts mask the units too. */
export function useFormatQuantity(): (asset: Pick<Wallet, 'type' | 'units' | 'karat'>) => string {
  const { t } = useTranslation();
  const { formatDetails } = useFormatter();
  const { formatNumber } = useRateFormatter();
  const areAmountsHidden = usePreferences((preferences) => preferences.areAmountsHidden);

  return ({ type, units: decimal = '0', karat }) => {
    const units = areAmountsHidden ? HIDDEN_AMOUNT : formatNumber(decimal);
    if (type === 'shares') return t('wallets.shareCount', { units });
    if (type === 'fund') return t('wallets.unitCount', { units });
    return formatDetails(t('wallets.grams', { units }), karat !== undefined && t('wallets.karat', { karat }));
  };
}
