import { addDays, countDaysBetween, getInstant, getLocalDate, type Instant, type LocalDate } from '@safi/core/calendar';
import {
  memoizeByPartition,
  type AccountData,
  type Capture,
  type Draft,
  type MonthPartition,
  type MonthPartitions,
  type Wallet,
} from '@safi/core/records';

import { getAmountIn, getOccurredAt } from './bankText';

/** One statement of a credit card, combined from its text, the reminders for it and an imported file. */
export interface CardStatement {
  /** The first capture that states the total, else the first one. */
  capture: Capture;
  /** The total includes every movement up to this instant. */
  issuedAt: Instant;
  issueDate: LocalDate;
  /** False for an undated paste, whose `issuedAt` is inferred from its due date. */
  isDated: boolean;
  /** In the card's currency. Negative when it is in the user's favour. */
  totalMinor?: number;
  minimumMinor?: number;
  dueDate?: LocalDate;
}

/** The usual number of days from a statement to its due date. */
export const USUAL_GRACE_DAY_COUNT = 25;
const MIN_CYCLE_DAY_COUNT = 27;
/** A bank can move a due date past a weekend or a holiday. */
const MAX_DUE_SHIFT_DAY_COUNT = 5;

const listStatementCaptures = memoizeByPartition(({ records }: MonthPartition<Capture>) =>
  records.filter(
    ({ state, notice, isSenderUnconfirmed }) =>
      state === 'informational' && notice?.kind === 'cardStatement' && !isSenderUnconfirmed,
  ),
);

function readStatement(capture: Capture, currency: string, timeZone: string): CardStatement {
  const { total, minimum, dueDate, occurredAt } = capture.notice ?? {};
  const isDated = capture.channel !== 'share' || occurredAt !== undefined;
  const inferredAt =
    !isDated && dueDate ? getInstant(addDays(dueDate, -USUAL_GRACE_DAY_COUNT), '00:00', timeZone) : Infinity;
  const issuedAt = Math.min(getOccurredAt(capture, timeZone), inferredAt);
  return {
    capture,
    issuedAt,
    issueDate: getLocalDate(issuedAt, timeZone),
    isDated,
    totalMinor: getAmountIn({ currency }, total),
    minimumMinor: getAmountIn({ currency }, minimum),
    dueDate,
  };
}

function isSameStatement(earlier: CardStatement, later: CardStatement): boolean {
  if (earlier.dueDate && later.dueDate)
    return Math.abs(countDaysBetween(earlier.dueDate, later.dueDate)) <= MAX_DUE_SHIFT_DAY_COUNT;
  const cycleStartDate = earlier.dueDate ? addDays(earlier.dueDate, -USUAL_GRACE_DAY_COUNT) : earlier.issueDate;
  return countDaysBetween(cycleStartDate, later.issueDate) < MIN_CYCLE_DAY_COUNT;
}

/** A reminder only adds what the statement lacks: its amount can be the minimum, or what is left to pay. */
function combineStatements(earlier: CardStatement, later: CardStatement): CardStatement {
  const isLaterPreferred = later.totalMinor !== undefined && earlier.totalMinor === undefined;
  const isDatedCopy = !earlier.isDated && later.totalMinor === earlier.totalMinor;
  return {
    ...(isLaterPreferred || isDatedCopy ? later : earlier),
    minimumMinor: earlier.minimumMinor ?? later.minimumMinor,
    dueDate: later.dueDate ?? earlier.dueDate,
  };
}

const readStatements = memoizeByPartition(
  (captures: MonthPartitions<Capture>, walletId: string, currency: string, timeZone: string) => {
    const readings = captures
      .flatMap((partition) => listStatementCaptures(partition))
      .filter((capture) => capture.walletId === walletId)
      .map((capture) => readStatement(capture, currency, timeZone))
      .sort((first, second) => first.issuedAt - second.issuedAt);
    const statements: CardStatement[] = [];
    for (const reading of readings) {
      const previous = statements.at(-1);
      if (previous && isSameStatement(previous, reading))
        statements.splice(-1, 1, combineStatements(previous, reading));
      else statements.push(reading);
    }
    return statements;
  },
);

/** Oldest first. A wallet of a shared ledger has none, because captures are personal. */
export function listCardStatements(
  { captures, ledger }: Pick<AccountData, 'captures' | 'ledger'>,
  wallet: Draft<Wallet>,
): readonly CardStatement[] {
  return ledger.isShared ? [] : readStatements(captures, wallet.id, wallet.currency, ledger.timeZone);
}
