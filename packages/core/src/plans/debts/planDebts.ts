import type { Instant } from '@safi/core/calendar';
import { listPaymentWallets } from '@safi/core/ledger';
import { deriveId, type AccountData, type Debt, type RecordChange } from '@safi/core/records';

import { listMovements, sumMovements } from '../movements/movements';
import { planLinkTransaction } from '../movements/planLinks';
import { planAddMovement, type MovementInput } from '../movements/planMovements';
import { getImmutableFields, type PlanInput } from '../movements/planRecords';

export interface DebtInput extends PlanInput<Debt> {
  /** The first loan of a new debt: an existing transaction, or a movement to create. */
  loan?: { transactionId: string } | Pick<MovementInput, 'amountMinor' | 'date' | 'walletId'>;
}

export function planSaveDebt(data: AccountData, { loan, ...input }: DebtInput, now: Instant): RecordChange[] {
  const debt = { ...input, ...getImmutableFields(data, 'debts', input, now) };
  const change: RecordChange = { collection: 'debts', record: debt };
  if (!loan) return [change];
  if ('transactionId' in loan)
    return [change, ...planLinkTransaction(data, loan.transactionId, { kind: 'debt', id: debt.id })];
  return [change, ...planAddMovement(data, debt, { ...loan, id: deriveId(debt.id, 'loan'), isIncrease: true }, now)];
}

/** Settles `debt` with no payment. The id derives from its movements, so two phones write the balance off once. */
export function planWriteOffDebt(data: AccountData, debt: Debt, now: Instant): RecordChange[] {
  const movements = listMovements(data, debt);
  const amountMinor = -sumMovements(movements);
  if (amountMinor === 0) return [];
  const id = deriveId(debt.id, 'writeOff', ...movements.map((movement) => movement.id).sort());
  // A write-off covers only the movements before it.
  const occurredAt = Math.max(now, movements[0]?.occurredAt ?? now);
  const record = { id, ledgerId: debt.ledgerId, planId: debt.id, amountMinor, occurredAt, isWriteOff: true };
  return [{ collection: 'planEntries', record }];
}

/**
 * Returns the wallet to preselect for a new movement: that of the latest transaction, if the user typed it.
 * A captured one suggests none, because a bank text will record the next transfer too.
 */
export function suggestDebtWalletId(data: AccountData, debt: Debt): string | undefined {
  const latest = listMovements(data, debt).find(({ transaction }) => transaction)?.transaction;
  if (!latest || latest.captureId !== undefined || latest.matchedCaptureIds !== undefined) return undefined;
  return listPaymentWallets(data).find(({ id }) => id === latest.walletId)?.id;
}
