import { findWallet, getPairKey, type RatePair } from '@safi/core/ledger';
import { isCurrencyCode } from '@safi/core/money';
import type { AccountData, Wallet } from '@safi/core/records';

export type RateKind = 'currency' | Extract<Wallet['type'], 'gold' | 'silver' | 'shares' | 'fund'>;

/** Returns undefined for the price of a wallet that was deleted. */
export function getRateKind(data: Pick<AccountData, 'wallets'>, asset: string): RateKind | undefined {
  if (isCurrencyCode(asset)) return 'currency';
  if (asset === 'gold' || asset === 'silver') return asset;
  const type = findWallet(data, asset)?.type;
  return type === 'shares' || type === 'fund' ? type : undefined;
}

export function invertPair({ asset, currency }: RatePair): RatePair {
  return { asset: currency, currency: asset };
}

/** Quotes a foreign currency in the ledger's currency, never the reverse. */
export function orientPair({ ledger }: Pick<AccountData, 'ledger'>, { asset, currency }: RatePair): RatePair {
  return asset === ledger.currency ? invertPair({ asset, currency }) : { asset, currency };
}

/** Lists each pair that has a price once, whichever way its rates were entered. */
export function listRatePairs(data: AccountData): RatePair[] {
  const rates = data.rates.filter(({ asset }) => getRateKind(data, asset) !== undefined);
  return [...new Map(rates.map((rate) => [getPairKey(rate.asset, rate.currency), orientPair(data, rate)])).values()];
}
