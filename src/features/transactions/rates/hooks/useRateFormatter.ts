import { findWallet, type DatedPrice } from '@safi/core/ledger';
import { getCurrencyLabel, getLocalizedCurrencyName } from '@safi/core/reference';
import { getRateKind } from '@safi/core/wallets';

import { useFormatter, useTranslation } from '@/i18n';
import { isolateNumber } from '@/i18n/bidi';
import { NO_BREAK_SPACE } from '@/i18n/numberFormatter';
import { useAccountData } from '@/storage';

const RATE_FORMAT = new Intl.NumberFormat('en-US', { minimumFractionDigits: 2, maximumFractionDigits: 4 });
const SMALL_RATE_FORMAT = new Intl.NumberFormat('en-US', { maximumSignificantDigits: 4 });

interface RateFormatter {
  /** "5,320.00", "0.02041". */
  formatRate: (decimal: string) => string;
  /** "EGP 49.55". A price is public, so it shows while amounts are hidden. */
  formatPrice: (price: string, currency: string) => string;
  /** "Latest: EGP 49.55 on 6 January". */
  formatLatestPrice: (latest: DatedPrice, currency: string) => string;
  /** "US Dollar", "Gold", or the name of a shares or fund wallet. */
  formatAssetName: (asset: string) => string;
  /** What one price buys: "1 USD", "1 share". */
  formatUnit: (asset: string) => string;
}

export function useRateFormatter(): RateFormatter {
  const { t, language } = useTranslation();
  const { formatDate } = useFormatter();
  const data = useAccountData();

  function formatRate(decimal: string): string {
    const value = Number(decimal);
    return isolateNumber((value < 1 ? SMALL_RATE_FORMAT : RATE_FORMAT).format(value), language);
  }

  function formatPrice(price: string, currency: string): string {
    const parts = [getCurrencyLabel(currency, language), formatRate(price)];
    return (language === 'ar' ? parts.reverse() : parts).join(NO_BREAK_SPACE);
  }

  return {
    formatRate,
    formatPrice,
    formatLatestPrice: ({ price, date }, currency) =>
      t('rates.latest', { price: formatPrice(price, currency), date: formatDate(date) }),
    formatAssetName: (asset) => {
      const kind = getRateKind(data, asset) ?? 'fund';
      if (kind === 'currency') return getLocalizedCurrencyName(asset, language);
      return kind === 'gold' || kind === 'silver'
        ? t(`common.walletTypes.${kind}`)
        : (findWallet(data, asset)?.name ?? '');
    },
    formatUnit: (asset) => {
      const kind = getRateKind(data, asset) ?? 'fund';
      return kind === 'currency'
        ? `1${NO_BREAK_SPACE}${getCurrencyLabel(asset, language)}`
        : t(`rates.unitNames.${kind}`);
    },
  };
}
