import { isOwnMovement } from '@safi/core/ledger';
import type { Draft, Transaction } from '@safi/core/records';
import type { ReactNode } from 'react';

import { ItemRow } from '@/components';
import { TransactionAmount, useTransactionDisplay } from '@/features/transactions';
import { useFormatter, useTranslation } from '@/i18n';
import { useToday } from '@/session';
import { usePersonalAccountData } from '@/storage';
import { CaptureRow } from '../CaptureRow';
import type { CardSectionProps } from './cardProps';

function TransactionPreview({ transaction }: { transaction: Draft<Transaction> }): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatDetails, formatMoney } = useFormatter();
  const data = usePersonalAccountData();
  const today = useToday();
  const { title, icon, tint, description, walletName } = useTransactionDisplay(data, transaction);
  const { type, localDate, feeMinor, currency, billedCurrency = currency } = transaction;

  const labels = isOwnMovement(transaction)
    ? {
        title: t(`transactions.movements.${type === 'atm' || type === 'topup' ? type : 'transfer'}`),
        details: [title, !feeMinor && t('transactions.row.notSpending')],
      }
    : { title, details: [description, walletName] };
  const feeLabel = feeMinor ? t('transactions.row.fee', { amount: formatMoney(feeMinor, billedCurrency) }) : undefined;

  return (
    <ItemRow
      isFlush
      icon={icon}
      tint={tint}
      title={labels.title}
      subtitle={formatDetails(...labels.details, feeLabel, localDate !== today && formatDay(localDate))}
      trailing={
        <TransactionAmount
          transaction={transaction}
          size="medium"
          hasCurrencyLabel={currency !== data.ledger.currency}
        />
      }
    />
  );
}

export function CardHeader({ capture, review: { transaction, question } }: CardSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatLast4 } = useFormatter();
  if (transaction) return <TransactionPreview transaction={transaction} />;

  function formatQuestion(): string {
    if (!capture.parsed) return t('inbox.card.unreadable');
    if (question?.kind === 'unknownLast4')
      return t('inbox.wallet.unknownLast4', { digits: formatLast4(question.last4) });
    return t(capture.parsed.direction === 'debit' ? 'inbox.wallet.askDebit' : 'inbox.wallet.askCredit');
  }

  return <CaptureRow capture={capture} subtitle={formatQuestion()} tint="amber" />;
}
