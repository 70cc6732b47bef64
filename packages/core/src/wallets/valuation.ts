import { addDays, getInstant, type Instant, type LocalDate } from '@safi/core/calendar';
import { findPrice, getWalletBalance, isAssetWallet, type DatedPrice, type RatePair } from '@safi/core/ledger';
import { convertAmount, getCurrencyExponent, MAX_AMOUNT_MINOR, type Money } from '@safi/core/money';
import type { AccountData, Draft, Wallet } from '@safi/core/records';
import Big from 'big.js';

export const PURE_GOLD_KARAT = 24;

/** Balances include everything up to and including `instant`; prices are those of `date`. */
export interface Cutoff {
  date: LocalDate;
  instant: Instant;
}

export interface Valuation {
  /** In the holding's own currency. Undefined for an asset without a price, and for an unknown balance. */
  amountMinor?: number;
  /** In the ledger's currency. Undefined without `amountMinor`, and when `missingRate` is set. */
  ledgerMinor?: number;
  missingRate?: RatePair;
  isBalanceUnknown?: boolean;
  exchangeRate?: DatedPrice;
  unitPrice?: DatedPrice;
}

type AssetQuantity = Pick<Wallet, 'units' | 'karat'>;

/** Includes every recorded transaction, as `getWalletBalance` does by default. */
export function getCurrentCutoff(today: LocalDate): Cutoff {
  return { date: today, instant: Infinity };
}

export function getEndOfDayCutoff(date: LocalDate, timeZone: string): Cutoff {
  return { date, instant: getInstant(addDays(date, 1), '00:00', timeZone) - 1 };
}

/** Wallets of one metal share a price. Shares and funds each have their own. */
export function getAssetPair({ id, type, currency }: Pick<Wallet, 'id' | 'type' | 'currency'>): RatePair {
  return { asset: type === 'gold' || type === 'silver' ? type : id, currency };
}

/** Returns the quantity that the asset's price applies to: for gold, the equivalent grams of 24 karat. */
export function getPricedUnits({ units = '0', karat = PURE_GOLD_KARAT }: AssetQuantity): string {
  return new Big(units).times(karat).div(PURE_GOLD_KARAT).toFixed();
}

/** Returns minor units of `asset.currency`, or undefined when the value exceeds `MAX_AMOUNT_MINOR`. */
export function calculateAssetValue(
  asset: AssetQuantity & Pick<Wallet, 'currency'>,
  price: string,
): number | undefined {
  const value = new Big(getPricedUnits(asset)).times(`${price}e${getCurrencyExponent(asset.currency)}`);
  return value.gt(MAX_AMOUNT_MINOR) ? undefined : value.round(0, Big.roundHalfUp).toNumber();
}

/** Zero needs no rate. A rate that gives more than `MAX_AMOUNT_MINOR` is treated as missing. */
export function getMoneyValuation(
  data: Pick<AccountData, 'ledger' | 'rates'>,
  money: Money,
  date: LocalDate,
): Valuation {
  const { amountMinor } = money;
  const { currency } = data.ledger;
  if (money.currency === currency || amountMinor === 0) return { amountMinor, ledgerMinor: amountMinor };
  const exchangeRate = findPrice(data, money.currency, currency, date);
  const ledgerMinor = exchangeRate && convertAmount(money, currency, exchangeRate.price);
  if (ledgerMinor === undefined || Math.abs(ledgerMinor) > MAX_AMOUNT_MINOR)
    return { amountMinor, missingRate: { asset: money.currency, currency } };
  return { amountMinor, ledgerMinor, exchangeRate };
}

function getAssetValuation(data: AccountData, wallet: Draft<Wallet>, { date, instant }: Cutoff): Valuation {
  const { units = '0' } = wallet.unitHistory?.find(({ endedAt }) => instant < endedAt) ?? wallet;
  const pair = getAssetPair(wallet);
  const unitPrice = findPrice(data, pair.asset, pair.currency, date);
  const amountMinor = Number(units) === 0 ? 0 : unitPrice && calculateAssetValue({ ...wallet, units }, unitPrice.price);
  if (amountMinor === undefined) return { missingRate: pair };
  return { ...getMoneyValuation(data, { amountMinor, currency: wallet.currency }, date), unitPrice };
}

export function getWalletValuation(data: AccountData, wallet: Draft<Wallet>, cutoff: Cutoff): Valuation {
  if (isAssetWallet(wallet)) return getAssetValuation(data, wallet, cutoff);
  const amountMinor = getWalletBalance(data, wallet, cutoff.instant);
  if (amountMinor === undefined) return { isBalanceUnknown: true };
  return getMoneyValuation(data, { amountMinor, currency: wallet.currency }, cutoff.date);
}
