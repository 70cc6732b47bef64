import type { Instant } from '@safi/core/calendar';
import { planLinkTransaction } from '@safi/core/plans';
import type { AccountData, RecordChange } from '@safi/core/records';

import { createBatch, findLiveTransaction, listChanges, stageTransaction } from '../batch/batch';
import { findTypedLoan } from '../occurrences/typedLoans';
import { joinTransactions } from '../posting/joinTransactions';

/** Makes a transaction a loan or repayment of `debtId`. One that the user also typed for that debt counts once. */
export function planLinkDebt(data: AccountData, transactionId: string, debtId: string, now: Instant): RecordChange[] {
  const link = { kind: 'debt', id: debtId } as const;
  const changes = planLinkTransaction(data, transactionId, link);
  const batch = createBatch(data, now);
  const stated = findLiveTransaction(batch, transactionId);
  const match = stated?.captureId === undefined ? undefined : findTypedLoan(batch, { ...stated, link });
  if (!stated || !match) return changes;
  if (match.kind === 'scheduled') stageTransaction(batch, match.transaction);
  else joinTransactions(batch, match.transaction, stated);
  return listChanges(batch);
}
