import { findPrice } from '@safi/core/ledger';
import type { AccountData, Transaction } from '@safi/core/records';
import { useWatch } from 'react-hook-form';

import { useTranslation } from '@/i18n';
import { useRateFormatter } from '../rates/hooks/useRateFormatter';
import type { TransactionForm } from './useTransactionForm';

/** Returns the rate at which a foreign amount will count, such as "1 USD = EGP 52.00". A typed billed amount replaces it. */
export function useRateHint(form: TransactionForm, data: AccountData, edited?: Transaction): string | undefined {
  const { t } = useTranslation();
  const { formatPrice, formatUnit } = useRateFormatter();
  const [currency, date, billedAmount] = useWatch({
    control: form.control,
    name: ['currency', 'date', 'billedAmount'],
  });
  const ledgerCurrency = data.ledger.currency;
  const isBilledTyped = billedAmount !== '' && billedAmount !== form.formState.defaultValues?.billedAmount;
  if (currency === ledgerCurrency || isBilledTyped) return undefined;

  const hasOwnRate = edited?.currency === currency && edited.fxCurrency === ledgerCurrency;
  const price = hasOwnRate ? edited.fxRate : findPrice(data, currency, ledgerCurrency, date)?.price;
  return price && t('rates.applied', { unit: formatUnit(currency), price: formatPrice(price, ledgerCurrency) });
}
