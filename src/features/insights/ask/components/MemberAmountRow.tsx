import type { MemberAmount } from '@safi/core/insights';
import type { TransactionFilter } from '@safi/core/transactions';
import type { ReactNode } from 'react';

import { AmountText, ItemRow } from '@/components';
import { MemberAvatar, useMemberName } from '@/features/sharedLedger';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAccountData } from '@/storage';

interface MemberAmountRowProps extends MemberAmount {
  filter: TransactionFilter;
}

export function MemberAmountRow({ spenderId, amountMinor, filter }: MemberAmountRowProps): ReactNode {
  const navigation = useAppNavigation();
  const data = useAccountData();
  const name = useMemberName(data, spenderId);
  return (
    <ItemRow
      leading={<MemberAvatar ledger={data.ledger} userId={spenderId} />}
      title={name}
      trailing={<AmountText amountMinor={amountMinor} currency={data.ledger.currency} />}
      onPress={() => navigation.navigate('TransactionList', { ...filter, spenderId, title: name })}
    />
  );
}
