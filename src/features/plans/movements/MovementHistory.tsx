import { getLocalDate } from '@safi/core/calendar';
import { findWallet, isLedgerOwner } from '@safi/core/ledger';
import { getMaxWithdrawal, isDebt, type BalancePlan, type PlanMovement } from '@safi/core/plans';
import type { Transaction } from '@safi/core/records';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { AmountText, Card, ItemRow, SectionHeader, Text } from '@/components';
import { MissingRates } from '@/features/transactions';
import { useFormatter, useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { PagedRowGroup } from '@/shared';
import { useAccountData } from '@/storage';
import { getMovementLabel } from './movementLabel';
import { MovementSheet, type MovementRequest } from './MovementSheet';

/** A row opens its transaction, or edits its entry. */
export function MovementHistory({ plan, movements }: { plan: BalancePlan; movements: PlanMovement[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatDetails, formatTransfer } = useFormatter();
  const navigation = useAppNavigation();
  const data = useAccountData();
  const [request, setRequest] = useState<MovementRequest>();

  function describeWallets({ walletId, counterpartWalletId, direction }: Transaction): string | undefined {
    const name = findWallet(data, walletId)?.name;
    const counterpartName = findWallet(data, counterpartWalletId)?.name;
    if (name === undefined || counterpartName === undefined) return name;
    return direction === 'debit' ? formatTransfer(name, counterpartName) : formatTransfer(counterpartName, name);
  }

  function renderMovement({
    id,
    occurredAt,
    isIncrease,
    amountMinor,
    missingRate,
    transaction,
    entry,
    isShare,
  }: PlanMovement): ReactNode {
    const title = t(entry?.isWriteOff ? 'debts.writtenOff' : getMovementLabel(plan, isIncrease));
    const money = missingRate && transaction ? transaction : { amountMinor, currency: plan.currency };

    function openMovement(): void {
      const maxMinor = isIncrease || isDebt(plan) ? undefined : Math.max(-amountMinor, getMaxWithdrawal(movements, id));
      if (transaction) navigation.navigate('TransactionDetail', { transactionId: id });
      else setRequest({ title, isIncrease, entry, maxMinor, initialMinor: Math.abs(amountMinor) });
    }

    return (
      <ItemRow
        key={id}
        icon={isIncrease ? Plus : Minus}
        tint={isIncrease ? 'blue' : 'neutral'}
        title={isShare ? t(isIncrease ? 'shares.movement.purchase' : 'shares.movement.refund') : title}
        subtitle={formatDetails(
          formatDay(getLocalDate(occurredAt, data.ledger.timeZone), 'short'),
          isShare ? transaction?.merchant : transaction && describeWallets(transaction),
          (transaction ?? entry)?.note,
        )}
        trailing={
          <AmountText
            amountMinor={money.amountMinor}
            currency={money.currency}
            hasCurrencyLabel={missingRate !== undefined}
          />
        }
        onPress={transaction || isLedgerOwner(data) ? openMovement : undefined}
      />
    );
  }

  return (
    <>
      <MissingRates pairs={movements.flatMap(({ missingRate }) => missingRate ?? [])} />
      <SectionHeader title={t('plans.history')} />
      {movements.length === 0 ? (
        <Card>
          <Text variant="callout" color="secondary">
            {t(isLedgerOwner(data) ? 'plans.emptyHistory' : 'plans.emptyMemberHistory')}
          </Text>
        </Card>
      ) : (
        <PagedRowGroup items={movements} renderItem={renderMovement} />
      )}
      {request && <MovementSheet plan={plan} request={request} onClose={() => setRequest(undefined)} />}
    </>
  );
}
