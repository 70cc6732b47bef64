import { isTransactionShared, planTransactionSharing } from '@safi/core/account';
import type { Draft, Transaction } from '@safi/core/records';
import { canBeMemberTransfer, findSharedBillPayment, planSharedBillAnswer } from '@safi/core/transactions';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { RowGroup, SwitchRow } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useLedgerData, usePersonalAccountData, useRecordStore } from '@/storage';
import { useSharedLedgers } from '../hooks/useSharedLedgers';
import { MemberTransferRow } from './MemberTransferRow';
import { MerchantSharingRow } from './MerchantSharingRow';

function LedgerSharingRows({ ledgerId, source }: { ledgerId: string; source: Draft<Transaction> }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { commitPersonalChanges } = useRecordStore();
  const personal = usePersonalAccountData();
  const shared = useLedgerData(ledgerId);
  if (!shared) return null;
  const isShared = isTransactionShared(personal, ledgerId, source);
  const payment = findSharedBillPayment({ personal, shared }, source);

  return (
    <RowGroup>
      <SwitchRow
        icon={Users}
        tint="purple"
        title={t('household.transaction.share', { name: shared.ledger.name })}
        subtitle={t(isShared ? 'household.transaction.sharedHint' : 'household.transaction.privateHint')}
        value={isShared}
        onChange={(value) => commitPersonalChanges((data) => planTransactionSharing(data, ledgerId, [source], value))}
      />
      {payment && (
        <SwitchRow
          icon={CalendarCheck}
          tint="blue"
          title={t('household.bill.row', { name: payment.occurrence.name })}
          subtitle={t('household.bill.due', { date: formatDate(payment.occurrence.dueDate) })}
          value={payment.isSettled}
          onChange={(isSame) => commitPersonalChanges(planSharedBillAnswer(shared, payment, isSame))}
        />
      )}
      {isShared && !payment?.isSettled && canBeMemberTransfer(source) && (
        <MemberTransferRow data={shared} source={source} />
      )}
      {source.merchant !== undefined && (
        <MerchantSharingRow sharedLedgerId={ledgerId} merchant={source.merchant} startAt={source.occurredAt} />
      )}
    </RowGroup>
  );
}

/** The choices for one personal transaction, in a group for each shared ledger. */
export function TransactionSharing({ source }: { source: Draft<Transaction> }): ReactNode {
  return useSharedLedgers().map(({ id }) => <LedgerSharingRows key={id} ledgerId={id} source={source} />);
}
