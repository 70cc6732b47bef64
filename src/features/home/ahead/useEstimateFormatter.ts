import { roundEstimate } from '@safi/core/money';

import { useFormatter } from '@/i18n';
import { useAccountData } from '@/storage';

/** Enough to show the effect of a small bill on a running balance. */
const DETAIL_DIGIT_COUNT = 5;

interface EstimateFormatter {
  /** "EGP 31,900". */
  formatEstimate: (amountMinor: number) => string;
  /** "31,874", with no sign. */
  formatRoundedAmount: (amountMinor: number) => string;
}

/** Formats amounts in the ledger's currency. */
export function useEstimateFormatter(): EstimateFormatter {
  const { formatAmount, formatMoney } = useFormatter();
  const { currency } = useAccountData().ledger;
  return {
    formatEstimate: (amountMinor) => formatMoney(roundEstimate(amountMinor, currency), currency),
    formatRoundedAmount: (amountMinor) =>
      formatAmount(roundEstimate(amountMinor, currency, DETAIL_DIGIT_COUNT), currency, { sign: 'never' }),
  };
}
