import type { LocalDate } from '@safi/core/calendar';
import { memoizeByPartition, type AccountData, type Circle, type Transaction } from '@safi/core/records';

import { sumMovements, toTransactionMovement, type PlanMovement } from '../movements/movements';
import { getInstantOnDate } from '../movements/planMovements';
import { sortOldestFirst } from '../movements/planRecords';
import { listLinkedTransactions } from '../schedule/payments';
import { calculatePayout, listCircleDueDates } from './circleSchedule';

/** A contribution that the user pays (`circle`), or the payout that the user collects (`circlePayout`). */
export interface CircleTransfer {
  kind: 'circle' | 'circlePayout';
  /** From 1. */
  monthNumber: number;
  dueDate: LocalDate;
  /** The scheduled amount. */
  amountMinor: number;
  isSettled: boolean;
  /** Absent when it was settled before the circle was entered. */
  transaction?: Transaction;
}

export interface CircleProgress {
  circle: Circle;
  /** In date order. The payout follows the contribution of its month. */
  transfers: CircleTransfer[];
  payout: CircleTransfer;
  /** The earliest unpaid contribution. */
  nextContribution?: CircleTransfer;
  /** Linked transactions that settle no transfer, such as a second payment for one month. They count in the balance. */
  extraTransactions: Transaction[];
  movements: PlanMovement[];
  contributedMinor: number;
  remainingMinor: number;
  /** Contributions paid less the payout received: savings when positive, debt when negative. */
  balanceMinor: number;
  isCompleted: boolean;
}

const getDueDates = memoizeByPartition((circle: Circle) => listCircleDueDates(circle));

function listLiveTransactions(data: AccountData, circle: Circle): Transaction[] {
  return listLinkedTransactions(data, circle.id).filter(({ deleted }) => !deleted);
}

export function getCircleTransfers(data: AccountData, circle: Circle): Pick<CircleProgress, 'transfers' | 'payout'> {
  const dueDates = getDueDates(circle);
  const transactions = listLiveTransactions(data, circle);

  function buildTransfer(kind: CircleTransfer['kind'], monthNumber: number): CircleTransfer {
    const dueDate = dueDates[monthNumber - 1] ?? circle.startDate;
    const transaction = transactions.find(({ link }) => link?.kind === kind && link.dueDate === dueDate);
    const isPrior = kind === 'circle' ? monthNumber <= circle.priorPaymentCount : circle.hasPriorPayout;
    const amountMinor = kind === 'circle' ? circle.contributionMinor : calculatePayout(circle);
    return { kind, monthNumber, dueDate, amountMinor, transaction, isSettled: isPrior || transaction !== undefined };
  }

  const payout = buildTransfer('circlePayout', circle.payoutMonth);
  const transfers = dueDates.flatMap((_, index) => {
    const contribution = buildTransfer('circle', index + 1);
    if (contribution.monthNumber !== circle.payoutMonth) return contribution;
    return circle.skipsOwnContribution && !contribution.transaction ? payout : [contribution, payout];
  });
  return { transfers, payout };
}

/** A transfer with no transaction counts from its due date, or from the circle's creation if that is earlier. */
function listCircleMovements(data: AccountData, circle: Circle, transfers: readonly CircleTransfer[]): PlanMovement[] {
  const priorMovements = transfers
    .filter(({ isSettled, transaction }) => isSettled && !transaction)
    .map(({ kind, dueDate, amountMinor }) => ({
      id: `${kind}_${dueDate}`,
      occurredAt: Math.min(circle.createdAt, getInstantOnDate(data, dueDate, circle.createdAt)),
      isIncrease: kind === 'circle',
      amountMinor: kind === 'circle' ? amountMinor : -amountMinor,
    }));
  return listLiveTransactions(data, circle)
    .map((transaction) => toTransactionMovement(data, transaction, circle.currency, transaction.direction === 'debit'))
    .concat(priorMovements);
}

export function getCircleProgress(data: AccountData, circle: Circle): CircleProgress {
  const { transfers, payout } = getCircleTransfers(data, circle);
  const movements = listCircleMovements(data, circle, transfers);
  const unpaidContributions = transfers.filter(({ kind, isSettled }) => kind === 'circle' && !isSettled);
  const scheduledTransactions = new Set(transfers.map(({ transaction }) => transaction));
  return {
    circle,
    transfers,
    payout,
    nextContribution: unpaidContributions[0],
    extraTransactions: listLiveTransactions(data, circle).filter(
      (transaction) => !scheduledTransactions.has(transaction),
    ),
    movements,
    contributedMinor: sumMovements(movements.filter(({ isIncrease }) => isIncrease)),
    remainingMinor: unpaidContributions.length * circle.contributionMinor,
    balanceMinor: sumMovements(movements),
    isCompleted: transfers.every(({ isSettled }) => isSettled),
  };
}

export function listCircleProgress(data: AccountData): CircleProgress[] {
  return sortOldestFirst(data.circles).map((circle) => getCircleProgress(data, circle));
}
