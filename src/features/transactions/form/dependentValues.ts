import { findWallet } from '@safi/core/ledger';
import type { AccountData } from '@safi/core/records';
import { getCategory } from '@safi/core/reference';
import { getEntryCategoryKind, suggestCategoryId } from '@safi/core/transactions';

import type { TransactionFormValues } from './formValues';
import { getFieldCurrencies } from './transactionSchema';

export const DEPENDENT_FIELDS = ['currency', 'categoryId', 'billedAmount', 'counterpartAmount'] as const;

interface FormHistory {
  initial: TransactionFormValues;
  previous: TransactionFormValues;
  current: TransactionFormValues;
}

/** On a blank form, the currency follows the wallet until the user picks another. A stated currency never does. */
function getCurrency(data: AccountData, { initial, previous, current }: FormHistory): string {
  const followsWallet =
    initial.amount === '' &&
    current.walletId !== previous.walletId &&
    current.currency === findWallet(data, previous.walletId)?.currency;
  return followsWallet ? getFieldCurrencies(data, current).walletCurrency : current.currency;
}

/** The category always fits the kind. On a blank form, it follows the merchant until the user picks another. */
function getCategoryId(data: AccountData, { initial, previous, current }: FormHistory): string {
  const { kind, merchant, categoryId } = current;
  if (kind === 'transfer' || (kind === previous.kind && merchant === previous.merchant)) return categoryId;
  const isSuggested = initial.amount === '' && categoryId === suggestCategoryId(data, previous.kind, previous.merchant);
  const chosenId = [categoryId, initial.categoryId].find(
    (id) => !isSuggested && getCategory(data, id).kind === getEntryCategoryKind(kind),
  );
  return chosenId ?? suggestCategoryId(data, kind, merchant);
}

/** Returns the dependent fields after the one edit that turned `previous` into `current`. */
export function getDependentValues(
  data: AccountData,
  history: FormHistory,
): Pick<TransactionFormValues, (typeof DEPENDENT_FIELDS)[number]> {
  const { initial, previous, current } = history;
  const currency = getCurrency(data, history);
  const previousCurrencies = getFieldCurrencies(data, previous);
  const currencies = getFieldCurrencies(data, { ...current, currency });
  const isAmountChanged = current.amount !== previous.amount || currency !== previous.currency;

  /** A prefilled conversion is cleared with the amount that it converts, and a typed one only with its own currency. */
  function getConvertedAmount(
    name: 'billedAmount' | 'counterpartAmount',
    currencyName: keyof typeof currencies,
  ): string {
    const isStale = isAmountChanged && current[name] === initial[name];
    return isStale || currencies[currencyName] !== previousCurrencies[currencyName] ? '' : current[name];
  }

  return {
    currency,
    categoryId: getCategoryId(data, history),
    billedAmount: getConvertedAmount('billedAmount', 'billedCurrency'),
    counterpartAmount: getConvertedAmount('counterpartAmount', 'counterpartCurrency'),
  };
}
