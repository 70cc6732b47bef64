import type { ExportEntry } from '@safi/core/backup';
import { SPLIT_SEPARATOR } from '@safi/core/capture';
import { findWallet, getMovementKind, isOwnMovement } from '@safi/core/ledger';
import type { AccountData, Language, Transaction } from '@safi/core/records';
import { getCategory } from '@safi/core/reference';

import { createFormatter, type Formatter } from '@/i18n/formatter';
import { createTranslator } from '@/i18n/translator';

export interface EntryText {
  description: string;
  category: string;
  kind: string;
}

/** A file never hides amounts. Its clock is at the epoch, so that every date states its year. */
export function createFileFormatter(data: AccountData, language: Language): Formatter {
  return createFormatter({ language, areAmountsHidden: false, timeZone: data.ledger.timeZone, getNow: () => 0 });
}

/** The returned texts have no direction marks, so they suit both a spreadsheet cell and HTML. */
export function createEntryDescriber(data: AccountData, language: Language): (entry: ExportEntry) => EntryText {
  const t = createTranslator(language);
  const { formatName } = createFileFormatter(data, language);
  const labels = {
    spending: t('transactions.kinds.expense'),
    income: t('transactions.kinds.income'),
    refund: t('transactions.kinds.refund'),
    neutral: t('transactions.kinds.transfer'),
    atm: t('transactions.movements.atm'),
    topup: t('transactions.movements.topup'),
    adjustment: t('transactions.movements.adjustment'),
    installments: t('dataExport.paidInInstallments'),
  };

  function getKindLabel(transaction: Transaction): string {
    const { type, installmentPlanId } = transaction;
    if (type === 'atm' || type === 'topup' || type === 'adjustment') return labels[type];
    return installmentPlanId === undefined ? labels[getMovementKind(transaction)] : labels.installments;
  }

  return ({ transaction, wallet }) => {
    const { merchant, note, walletId, counterpartWalletId } = transaction;
    const kind = getKindLabel(transaction);
    if (isOwnMovement(transaction) || transaction.type === 'adjustment') {
      const otherWallet = findWallet(data, wallet.id === walletId ? counterpartWalletId : walletId);
      return { description: otherWallet ? `${kind}: ${otherWallet.name}` : (merchant ?? kind), category: '', kind };
    }
    const parts = transaction.splits ?? [transaction];
    const category = parts.map(({ categoryId }) => formatName(getCategory(data, categoryId))).join(SPLIT_SEPARATOR);
    const fallback = transaction.type === 'transfer' ? t('transactions.kinds.transfer') : category;
    return { description: merchant ?? (note?.split('\n')[0] || fallback), category, kind };
  };
}
