import type { LocalDate } from '@safi/core/calendar';
import { findPrice, isLedgerOwner, listPrices, planRate } from '@safi/core/ledger';
import { isCurrencyCode, multiplyRates } from '@safi/core/money';
import { MAX_PREVIOUS_CURRENCY_COUNT, type AccountData, type RecordChange } from '@safi/core/records';

import { applyRateChanges } from './planSaveRate';
import { listRatePairs } from './ratePairs';

export interface LedgerCurrencyChange {
  currency: string;
  /** Today's price of one unit of the ledger's present currency in `currency`. */
  price: string;
}

/** Quotes every third currency in the new one, for the dates after its latest direct rate. */
function planCrossRates(data: AccountData, change: LedgerCurrencyChange, today: LocalDate): RecordChange[] {
  const { currency } = change;
  const pairs = listRatePairs(data).filter(
    (pair) => pair.currency === data.ledger.currency && pair.asset !== currency && isCurrencyCode(pair.asset),
  );
  return pairs.flatMap((pair) => {
    const latestDirectDate = findPrice(data, pair.asset, currency, today)?.date ?? '';
    return listPrices(data, pair)
      .filter(({ date }, index, prices) => date > latestDirectDate && date !== prices[index - 1]?.date)
      .map(({ date, price }) =>
        planRate(data.ledger.id, {
          asset: pair.asset,
          currency,
          date,
          price: multiplyRates(price, (findPrice(data, pair.currency, currency, date) ?? change).price),
          source: 'user',
        }),
      );
  });
}

/** Stores the new currency and its rates. `applyCurrencyChanges` converts transactions and budgets on reading. */
export function planChangeLedgerCurrency(
  data: AccountData,
  change: LedgerCurrencyChange,
  today: LocalDate,
): RecordChange[] {
  const { ledger } = data;
  const { currency, price } = change;
  if (currency === ledger.currency) return [];
  if (!(Number(price) > 0)) throw new RangeError('change.price must be a positive decimal');
  if (!isLedgerOwner(data)) throw new RangeError(`ledger "${ledger.id}" belongs to another user`);

  const rateChange = planRate(ledger.id, { asset: ledger.currency, currency, price, date: today, source: 'user' });
  const previousCurrencies = [
    ...(ledger.previousCurrencies ?? []),
    { currency: ledger.currency, price, date: today },
  ].slice(-MAX_PREVIOUS_CURRENCY_COUNT);
  return [
    rateChange,
    ...planCrossRates(applyRateChanges(data, [rateChange]), change, today),
    { collection: 'ledgers', record: { ...ledger, currency, previousCurrencies } },
  ];
}
