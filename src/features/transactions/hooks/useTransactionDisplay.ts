import { findWallet, getMovementKind, isOwnMovement } from '@safi/core/ledger';
import type { AccountData, Draft, Tint, Transaction } from '@safi/core/records';
import { getCategory } from '@safi/core/reference';
import { countSourceCaptures } from '@safi/core/transactions';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Banknote from 'lucide-react-native/icons/banknote';
import Handshake from 'lucide-react-native/icons/handshake';
import Scale from 'lucide-react-native/icons/scale';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { resolveCategoryIcon } from '@/components';
import { useFormatter, useTranslation, type PlainTranslationKey } from '@/i18n';
import { useFormatTransactionTitle } from './useFormatTransactionTitle';

export interface TransactionDisplay {
  title: string;
  icon: LucideIcon;
  tint: Tint;
  /** What it is: "Food", "Refund · Shopping", "Top-up · matched from 2 texts". Empty when `title` says it all. */
  description: string;
  /** Undefined when `title` or `description` leaves no need or room for it. */
  walletName?: string;
}

/** Names the plan that keeps `transaction` out of spending and income. */
function getPlanTitleKey({ installmentPlanId, link }: Draft<Transaction>): PlainTranslationKey {
  if (installmentPlanId !== undefined) return 'installments.title';
  return link?.kind === 'goal' ? 'goals.title' : 'circles.title';
}

export function useTransactionDisplay(
  data: Pick<AccountData, 'wallets' | 'categories'>,
  transaction: Draft<Transaction>,
): TransactionDisplay {
  const { t } = useTranslation();
  const { formatDetails, formatName, formatTransfer } = useFormatter();
  const formatTitle = useFormatTransactionTitle(data);
  const { type, direction, merchant, splits } = transaction;
  const walletName = findWallet(data, transaction.walletId)?.name ?? t('transactions.row.otherAccount');
  const neutralLabel = t(direction === 'debit' ? 'transactions.row.notSpending' : 'transactions.row.notIncome');

  if (isOwnMovement(transaction)) {
    const fallbackName = t(type === 'atm' ? 'common.walletTypes.cash' : 'transactions.row.otherAccount');
    const otherName = findWallet(data, transaction.counterpartWalletId)?.name ?? fallbackName;
    const sourceCount = countSourceCaptures(transaction);
    const route = direction === 'debit' ? formatTransfer(walletName, otherName) : formatTransfer(otherName, walletName);
    return {
      title: transaction.walletId === transaction.counterpartWalletId ? walletName : route,
      icon: type === 'atm' ? Banknote : ArrowLeftRight,
      tint: 'neutral',
      description: formatDetails(
        t(`transactions.movements.${type === 'atm' || type === 'topup' ? type : 'transfer'}`),
        sourceCount > 1 ? t('transactions.row.matched', { count: sourceCount }) : neutralLabel,
      ),
    };
  }

  if (type === 'adjustment') {
    const title = t('transactions.movements.adjustment');
    return { title, icon: Scale, tint: 'neutral', description: neutralLabel, walletName };
  }

  if (transaction.link?.kind === 'debt') {
    const loanLabel = t('transactions.movements.loan');
    const description = formatDetails(merchant !== undefined && loanLabel, neutralLabel);
    return { title: merchant ?? loanLabel, icon: Handshake, tint: 'neutral', description, walletName };
  }

  const category = getCategory(data, transaction.categoryId);
  const categoryLabel = splits ? t('transactions.row.split', { count: splits.length }) : formatName(category);
  const title = formatTitle(transaction);
  const kind = getMovementKind(transaction);
  if (kind === 'refund') {
    const description = formatDetails(t('transactions.kinds.refund'), categoryLabel !== title && categoryLabel);
    return { title, icon: Undo2, tint: 'green', description };
  }

  const description = kind === 'neutral' ? formatDetails(t(getPlanTitleKey(transaction)), neutralLabel) : categoryLabel;
  const icon = resolveCategoryIcon(category.icon);
  return { title, icon, tint: category.tint, description: description === title ? '' : description, walletName };
}
