import { findActiveShares, findWallet, getBalanceChange, getLedgerAmount, getMovementKind } from '@safi/core/ledger';
import type { Transaction } from '@safi/core/records';
import { calculateFilteredTotals, findMissingRate, type TransactionFilter } from '@safi/core/transactions';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { Text, useIsStacked } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import { TransactionAmount } from './TransactionAmount';

export interface TransactionRowAmountProps extends Pick<TransactionFilter, 'walletId' | 'categoryId'> {
  transaction: Transaction;
}

interface RowFigure extends Omit<ComponentProps<typeof TransactionAmount>, 'transaction'> {
  caption?: string;
  feeCaption?: string;
}

/** Under a category or wallet, the figure is the part that counts there, so that the rows sum to its total. */
function useRowFigure({ transaction, walletId, categoryId }: TransactionRowAmountProps): RowFigure {
  const { t } = useTranslation();
  const { formatAmount, formatMoney } = useFormatter();
  const data = useAccountData();
  const ledgerCurrency = data.ledger.currency;
  const { amountMinor, currency, billedCurrency = currency, feeMinor, splits } = transaction;
  const kind = getMovementKind(transaction);
  const formatFigure = (figureMinor: number, figureCurrency: string): string =>
    (figureCurrency === ledgerCurrency ? formatAmount : formatMoney)(figureMinor, figureCurrency);

  if (findMissingRate(data, transaction)) return { color: 'secondary' };

  const isFeeOnly = categoryId === 'fees' && !splits && (transaction.categoryId !== 'fees' || kind === 'neutral');
  if (isFeeOnly || (categoryId !== undefined && splits) || findActiveShares(transaction)) {
    const { spentMinor } = calculateFilteredTotals([transaction], { categoryId }, ledgerCurrency);
    const amount = formatFigure(amountMinor, currency);
    return {
      ...(spentMinor > 0 && { color: 'foreground', sign: 'negative' }),
      amountMinor: Math.abs(spentMinor),
      currency: ledgerCurrency,
      caption: t(isFeeOnly ? 'transactions.row.feeOn' : 'transactions.row.partOf', { amount }),
    };
  }

  const wallet = findWallet(data, transaction.type === 'adjustment' ? transaction.walletId : walletId);
  if (wallet && kind === 'neutral' && transaction.installmentPlanId === undefined) {
    return { amountMinor: getBalanceChange(transaction, wallet.id), currency: wallet.currency, sign: 'always' };
  }

  const ledgerMinor = currency === ledgerCurrency ? undefined : getLedgerAmount(transaction, ledgerCurrency);
  return {
    caption: ledgerMinor === undefined ? undefined : formatMoney(ledgerMinor, ledgerCurrency),
    feeCaption: feeMinor ? t('transactions.row.fee', { amount: formatFigure(feeMinor, billedCurrency) }) : undefined,
  };
}

export function TransactionRowAmount(props: TransactionRowAmountProps): ReactNode {
  const { ledger } = useAccountData();
  const isStacked = useIsStacked();
  const { transaction } = props;
  const { caption, feeCaption, ...figure } = useRowFigure(props);
  const isForeign = (figure.currency ?? transaction.currency) !== ledger.currency;
  return (
    <View className={isStacked ? 'items-start' : 'items-end'}>
      <TransactionAmount transaction={transaction} hasCurrencyLabel={isForeign} {...figure} />
      {caption !== undefined && <Text variant="caption">{caption}</Text>}
      {feeCaption !== undefined && <Text variant="caption">{feeCaption}</Text>}
    </View>
  );
}
