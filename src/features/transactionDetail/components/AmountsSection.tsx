import { findWallet, getBalanceChange, getLedgerAmount, getWalletAmount } from '@safi/core/ledger';
import { getCurrencyLabel } from '@safi/core/reference';
import type { ReactNode } from 'react';

import { Card, Divider, KeyValueRow } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { isolateNumber } from '@/i18n/bidi';
import { useAccountData } from '@/storage';
import type { SectionProps } from './sectionProps';

const RATE_SIGNIFICANT_DIGITS = 6;

/** The conversion, the fee and the received amount. A transaction with one plain amount has no such section. */
export function AmountsSection({ transaction }: SectionProps): ReactNode {
  const { t, language } = useTranslation();
  const { formatMoney } = useFormatter();
  const data = useAccountData();
  const { amountMinor, currency, billedMinor, feeMinor, fxRate, fxCurrency, counterpartAmountMinor } = transaction;
  const walletCurrency = transaction.billedCurrency ?? currency;
  const counterpartCurrency = findWallet(data, transaction.counterpartWalletId)?.currency ?? currency;
  const hasCounterpartAmount =
    counterpartAmountMinor !== undefined &&
    (counterpartCurrency !== currency || counterpartAmountMinor !== amountMinor);
  if (billedMinor === undefined && !feeMinor && !fxRate && !hasCounterpartAmount) return null;

  function renderAmount(label: string, rowMinor: number | undefined, rowCurrency: string, isTotal = false): ReactNode {
    if (rowMinor === undefined) return null;
    const value = formatMoney(rowMinor, rowCurrency, { fraction: 'always', sign: 'never' });
    return <KeyValueRow label={label} value={value} isTotal={isTotal} />;
  }

  function renderConversion(convertedMinor: number | undefined, targetCurrency: string): ReactNode {
    const label = t('transactions.form.billedAmount', { currency: getCurrencyLabel(targetCurrency, language) });
    return renderAmount(label, convertedMinor, targetCurrency);
  }

  const changeMinor = getBalanceChange(transaction, transaction.walletId);
  const hasTotal =
    feeMinor !== undefined && getWalletAmount(transaction) !== undefined && !transaction.installmentPlanId;
  const totalLabel = t(changeMinor > 0 ? 'transactions.detail.totalReceived' : 'transactions.detail.totalPaid');
  const counterpartLabel = t(
    `transactions.form.${transaction.direction === 'debit' ? 'receivedAmount' : 'sentAmount'}`,
  );
  const price = Number(Number(fxRate).toPrecision(RATE_SIGNIFICANT_DIGITS));

  return (
    <Card className="gap-0.5">
      {renderAmount(t('transactions.form.amount'), amountMinor, currency)}
      {renderConversion(billedMinor, walletCurrency)}
      {fxCurrency &&
        fxCurrency !== walletCurrency &&
        renderConversion(getLedgerAmount(transaction, fxCurrency), fxCurrency)}
      {fxRate && (
        <KeyValueRow
          label={t('transactions.detail.rate')}
          value={isolateNumber(`1 ${currency} = ${price} ${fxCurrency}`, language)}
        />
      )}
      {hasCounterpartAmount && renderAmount(counterpartLabel, counterpartAmountMinor, counterpartCurrency)}
      {renderAmount(t('transactions.form.fee'), feeMinor, walletCurrency)}
      {hasTotal && <Divider className="my-1.5" />}
      {hasTotal && renderAmount(totalLabel, changeMinor, walletCurrency, true)}
    </Card>
  );
}
