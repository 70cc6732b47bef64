import { addDays, addMonths, type LocalDate } from '@safi/core/calendar';
import { convertOnDate, getDebitedPrincipal, getWalletBalance, USUAL_GRACE_DAY_COUNT } from '@safi/core/ledger';
import {
  findCardBill,
  getCardCycle,
  getNextCardBill,
  getNextDateOnDay,
  isCarriedOver,
  listInstallmentProgress,
  type CardBill,
  type CardCycle,
} from '@safi/core/plans';
import { groupBy, sumBy } from '@safi/core/primitives';
import type { AccountData, Wallet } from '@safi/core/records';

import { MAX_OVERDUE_DAY_COUNT, type CashFlow } from './cashFlow';

/** With the usual grace period, this closes the statement at the end of the month. */
const DEFAULT_DUE_DAY = 25;
/** Two due dates that are closer than this belong to one bill. */
const MIN_CYCLE_DAY_COUNT = 20;

/** In the ledger's currency. */
export interface CardCharge {
  date: LocalDate;
  amountMinor: number;
}

/** Returns the due date of the statement that a charge on `date` appears on. */
function getChargeDueDate({ statementDay, dueDay }: CardCycle, date: LocalDate): LocalDate {
  if (statementDay === undefined)
    return getNextDateOnDay(addDays(date, USUAL_GRACE_DAY_COUNT - 1), dueDay ?? DEFAULT_DUE_DAY);
  const statementDate = getNextDateOnDay(addDays(date, -1), statementDay);
  return dueDay === undefined ? addDays(statementDate, USUAL_GRACE_DAY_COUNT) : getNextDateOnDay(statementDate, dueDay);
}

function findCurrentBill(
  data: AccountData,
  card: Wallet,
  today: LocalDate,
): (CardBill & { dueDate: LocalDate }) | undefined {
  const bill = findCardBill(data, card, today);
  if (bill && isCarriedOver(bill, today)) return undefined;
  return bill?.dueDate && addDays(bill.dueDate, MAX_OVERDUE_DAY_COUNT) >= today
    ? { ...bill, dueDate: bill.dueDate }
    : undefined;
}

/** Returns the debt that neither `bill` nor a later installment covers, in the card's currency. */
function getUnbilledDebt(data: AccountData, card: Wallet, bill: CardBill | undefined): number {
  const balanceMinor = getWalletBalance(data, card);
  if (balanceMinor === undefined) return bill ? getNextCardBill(data, bill).totalMinor : 0;
  const convertedMinor = sumBy(listInstallmentProgress(data), ({ purchase }) =>
    purchase?.walletId === card.id ? getDebitedPrincipal(data, card, purchase, Infinity) : 0,
  );
  return -balanceMinor - convertedMinor - (bill?.remainingMinor ?? 0);
}

/** Returns the card's open bill, and an estimate of each later one from its debt and `charges`. Each is paid in full. */
export function listCardFlows(
  data: AccountData,
  card: Wallet,
  charges: readonly CardCharge[],
  today: LocalDate,
): CashFlow[] {
  const cycle = getCardCycle(data, card);
  const bill = findCurrentBill(data, card, today);
  const convertToLedger = (amountMinor: number): number =>
    convertOnDate(data, { amountMinor, currency: card.currency }, data.ledger.currency, today) ?? 0;
  const earliestDueDate = bill ? addDays(bill.dueDate, MIN_CYCLE_DAY_COUNT) : today;

  function getDueDate({ date }: Pick<CardCharge, 'date'>): LocalDate {
    const dueDate = getChargeDueDate(cycle, date);
    return dueDate >= earliestDueDate && dueDate >= today
      ? dueDate
      : getDueDate({ date: addDays(date, MIN_CYCLE_DAY_COUNT) });
  }

  function buildFlow(dueDate: LocalDate, amountMinor: number, isEstimate: boolean): CashFlow {
    const date = dueDate < today ? today : dueDate;
    return {
      kind: 'card',
      sourceId: card.id,
      name: card.name,
      categoryId: 'bills',
      dueDate,
      date,
      changeMinor: -amountMinor,
      isEstimate,
    };
  }

  // The past date puts the present debt on the first bill that is still to come.
  const debtCharge = { date: addMonths(today, -2), amountMinor: convertToLedger(getUnbilledDebt(data, card, bill)) };
  const chargesByDueDate = [...groupBy([debtCharge, ...charges], getDueDate)].sort(([first], [second]) =>
    first < second ? -1 : 1,
  );
  const flows = bill?.remainingMinor
    ? [buildFlow(bill.dueDate, convertToLedger(bill.remainingMinor), bill.isEstimate)]
    : [];
  let creditMinor = 0;
  for (const [dueDate, dueCharges] of chargesByDueDate) {
    const dueMinor = sumBy(dueCharges, ({ amountMinor }) => amountMinor) - creditMinor;
    creditMinor = Math.max(0, -dueMinor);
    if (dueMinor > 0) flows.push(buildFlow(dueDate, dueMinor, true));
  }
  return flows;
}
