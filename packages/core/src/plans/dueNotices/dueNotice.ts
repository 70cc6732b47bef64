import { getLocalDate, type LocalDate } from '@safi/core/calendar';
import type { Money } from '@safi/core/money';
import {
  deriveId,
  memoizeByPartition,
  type AccountData,
  type Capture,
  type MonthPartition,
  type MonthPartitions,
} from '@safi/core/records';
import { getInstitution } from '@safi/core/reference';

/** One payment that a lender announced, however many reminders it sent. */
export interface DueNotice extends Money {
  id: string;
  /** Empty for a text with no sender. */
  lender: string;
  /** The shop of a buy-now-pay-later order. */
  merchant?: string;
  dueDate: LocalDate;
  noticeDate: LocalDate;
  rawText: string;
}

const readMonthNotices = memoizeByPartition(({ records }: MonthPartition<Capture>, timeZone: string) =>
  records
    .filter(({ state, notice }) => state === 'informational' && notice?.kind === 'dueNotice')
    .flatMap(({ notice, sender, receivedAt, rawText, isSenderUnconfirmed }): DueNotice[] => {
      if (!notice?.total || !notice.dueDate || isSenderUnconfirmed) return [];
      const { total, dueDate, merchant, institutionId = '' } = notice;
      const id = deriveId('dueNotice', institutionId || sender, dueDate, total.currency, total.amountMinor);
      const lender = getInstitution(institutionId)?.shortName ?? sender;
      return [{ ...total, id, lender, merchant, dueDate, noticeDate: getLocalDate(receivedAt, timeZone), rawText }];
    }),
);

const readNotices = memoizeByPartition((captures: MonthPartitions<Capture>, timeZone: string) => {
  // Captures are newest first, so the earliest text of each id stays.
  const notices = captures.flatMap((partition) => readMonthNotices(partition, timeZone));
  return [...new Map(notices.map((notice) => [notice.id, notice])).values()].sort((first, second) =>
    first.dueDate < second.dueDate ? -1 : Number(first.dueDate > second.dueDate),
  );
});

/** Earliest due date first. A shared ledger has none, because captures are personal. */
export function listDueNotices({ captures, ledger }: AccountData): readonly DueNotice[] {
  return ledger.isShared ? [] : readNotices(captures, ledger.timeZone);
}
