import { planAcceptPair, planDismissPair, type PairSuggestion } from '@safi/core/capture';
import { findWallet } from '@safi/core/ledger';
import type { Draft, Transaction } from '@safi/core/records';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, ItemRow, Text, WALLET_ICONS } from '@/components';
import { TransactionAmount } from '@/features/transactions';
import { useFormatter, useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { useUndoableCommit } from '@/shared';
import { usePersonalAccountData } from '@/storage';
import { AnswerButtons } from './question/AnswerButtons';

function PairSide({ transaction }: { transaction: Draft<Transaction> }): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatDetails, formatTime } = useFormatter();
  const data = usePersonalAccountData();
  const wallet = findWallet(data, transaction.walletId);
  return (
    <ItemRow
      isFlush
      {...WALLET_ICONS[wallet?.type ?? 'bank']}
      title={wallet?.name ?? t('transactions.row.otherAccount')}
      subtitle={formatDetails(
        transaction.merchant,
        formatDay(transaction.localDate),
        formatTime(transaction.occurredAt),
      )}
      trailing={
        <TransactionAmount transaction={transaction} hasCurrencyLabel={transaction.currency !== data.ledger.currency} />
      }
    />
  );
}

/** Two posted transactions that may be the sides of one own transfer. */
export function PairCard({ suggestion }: { suggestion: PairSuggestion }): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const commitWithUndo = useUndoableCommit('personal');
  const acceptPair = (): Promise<void> =>
    commitWithUndo((data) => planAcceptPair(data, suggestion, clock.getNow()), t('inbox.pair.accepted'));
  const dismissPair = (): Promise<void> =>
    commitWithUndo((data) => planDismissPair(data, suggestion), t('inbox.pair.dismissed'));

  return (
    <Card className="mb-2.5 gap-2.5">
      <View>
        <PairSide transaction={suggestion.debit} />
        <View className="my-1 ms-[18px] h-3 w-0.5 rounded-full bg-outline" />
        <PairSide transaction={suggestion.credit} />
      </View>
      <View>
        <Text variant="bodyStrong">{t('inbox.pair.title')}</Text>
        <Text variant="caption">{t('inbox.pair.message')}</Text>
      </View>
      <AnswerButtons
        answers={[
          { label: t('inbox.pair.accept'), isPrimary: true, onPress: acceptPair },
          { label: t('inbox.pair.dismiss'), onPress: dismissPair },
        ]}
      />
    </Card>
  );
}
