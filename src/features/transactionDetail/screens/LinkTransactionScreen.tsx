import { findLearnedSubject } from '@safi/core/capture';
import { isLedgerOwner } from '@safi/core/ledger';
import { canSettleOccurrence } from '@safi/core/plans';
import { findInPartitions, type Transaction } from '@safi/core/records';
import { listRecordLinkKinds, type RecordLinkKind } from '@safi/core/transactions';
import { useDeferredValue, useState, type ReactNode } from 'react';

import { Chip, ChipRow, RowGroup, Screen, SearchInput, Text } from '@/components';
import { MissingTransaction, TransactionRow, useFormatLearnedMessage } from '@/features/transactions';
import { useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useServices } from '@/services/services';
import { useUndoableCommit } from '@/shared';
import { useAccountData, useRecordStore } from '@/storage';
import type { CandidatesProps } from '../linking/CandidateList';
import { PaymentCandidates } from '../linking/PaymentCandidates';
import { TransactionCandidates } from '../linking/TransactionCandidates';

type LinkKind = RecordLinkKind | 'payment';

function LinkPicker({ transaction }: { transaction: Transaction }): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const navigation = useAppNavigation();
  const { state } = useRecordStore();
  const data = useAccountData();
  const commitWithUndo = useUndoableCommit();
  const formatLearnedMessage = useFormatLearnedMessage();
  const [selectedKind, setSelectedKind] = useState<LinkKind>('samePayment');
  const [query, setQuery] = useState('');
  const kinds: LinkKind[] = listRecordLinkKinds(transaction);
  if (isLedgerOwner(data) && canSettleOccurrence(transaction)) kinds.push('payment');

  const linkTransaction: CandidatesProps['onLink'] = async (planChanges, message, otherId = transaction.id) => {
    await commitWithUndo(
      (latestData) => planChanges(latestData, clock.getNow()),
      (changes) => formatLearnedMessage(message, findLearnedSubject(changes)),
    );
    const isKept = findInPartitions(state.getState().data?.transactions ?? [], transaction.id) !== undefined;
    navigation.popTo('TransactionDetail', { transactionId: isKept ? transaction.id : otherId });
  };
  const candidatesProps = { transaction, query: useDeferredValue(query), onLink: linkTransaction };

  return (
    <Screen title={t('transactions.linking.title')} isScrollable={false}>
      <RowGroup>
        <TransactionRow transaction={transaction} hasDate onPress={navigation.goBack} />
      </RowGroup>
      <ChipRow isScrollable>
        {kinds.map((kind) => (
          <Chip
            key={kind}
            label={t(`transactions.linking.kinds.${kind}`)}
            isSelected={kind === selectedKind}
            onPress={() => setSelectedKind(kind)}
          />
        ))}
      </ChipRow>
      <SearchInput value={query} onChangeText={setQuery} placeholder={t('transactions.linking.search')} />
      {query === '' && (
        <Text variant="callout" color="secondary">
          {t(`transactions.linking.hints.${selectedKind}`)}
        </Text>
      )}
      {selectedKind === 'payment' ? (
        <PaymentCandidates {...candidatesProps} />
      ) : (
        <TransactionCandidates key={selectedKind} {...candidatesProps} kind={selectedKind} />
      )}
    </Screen>
  );
}

export function LinkTransactionScreen({ route }: ScreenProps<'LinkTransaction'>): ReactNode {
  const { transactionId } = route.params;
  const { transactions } = useAccountData();
  // A link can delete the transaction, and the screen stays as it was while it closes.
  const [transaction] = useState(() => findInPartitions(transactions, transactionId));
  return transaction ? <LinkPicker transaction={transaction} /> : <MissingTransaction transactionId={transactionId} />;
}
