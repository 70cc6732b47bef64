import { isOwnMovement } from '@safi/core/ledger';
import type { Draft, Transaction } from '@safi/core/records';

import { useTransactionDisplay, type TransactionDisplay } from '@/features/transactions';
import { useFormatter, useTranslation } from '@/i18n';
import { usePersonalAccountData } from '@/storage';

/** Returns a waiting transaction's labels. An own movement is titled by its kind, since its wallets can be long. */
export function usePreviewLabels(transaction: Draft<Transaction>): TransactionDisplay {
  const { t } = useTranslation();
  const { formatDetails } = useFormatter();
  const display = useTransactionDisplay(usePersonalAccountData(), transaction);
  if (!isOwnMovement(transaction)) return display;
  const { type, feeMinor } = transaction;
  return {
    ...display,
    title: t(`transactions.movements.${type === 'atm' || type === 'topup' ? type : 'transfer'}`),
    description: formatDetails(display.title, !feeMinor && t('transactions.row.notSpending')),
  };
}
