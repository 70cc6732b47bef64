import type { Transaction } from '@safi/core/records';
import type { ReactNode } from 'react';

import { RowGroup, SectionHeader } from '@/components';
import { TransactionRow } from '@/features/transactions';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';

const VISIBLE_PAYMENT_COUNT = 4;

/** Shows the newest of `payments`, with a link to all of them in a list titled `name`. */
export function PaymentHistory({ name, payments }: { name: string; payments: readonly Transaction[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const seeAllAction = {
    label: t('common.actions.seeAll'),
    onPress: () => navigation.push('TransactionList', { title: name, transactionIds: payments.map(({ id }) => id) }),
  };
  return (
    <>
      <SectionHeader
        title={t('recurring.history')}
        action={payments.length > VISIBLE_PAYMENT_COUNT ? seeAllAction : undefined}
      />
      <RowGroup>
        {payments.slice(0, VISIBLE_PAYMENT_COUNT).map((payment) => (
          <TransactionRow key={payment.id} transaction={payment} hasDate />
        ))}
      </RowGroup>
    </>
  );
}
