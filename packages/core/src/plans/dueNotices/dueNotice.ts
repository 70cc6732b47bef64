import { getLocalDate, type LocalDate } from '@safi/core/calendar';
import type { Money } from '@safi/core/money';
import { groupBy } from '@safi/core/primitives';
import {
  deriveId,
  memoizeByPartition,
  type AccountData,
  type Capture,
  type MonthPartition,
  type MonthPartitions,
} from '@safi/core/records';
import { getInstitution, getMerchantKey, isSameShop } from '@safi/core/reference';

/** One payment that a lender announced, however many reminders it sent. */
export interface DueNotice extends Money {
  id: string;
  /** Empty for a text with no sender. */
  lender: string;
  /** The shop of a buy-now-pay-later order. */
  merchant?: string;
  /** The shops of all orders with this lender, amount and due date, in the order of their notices. */
  shops?: readonly string[];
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

/** Returns the first notice for each shop in `reminders`, which are oldest first and have one id. */
function splitByShop(reminders: readonly DueNotice[]): DueNotice[] {
  const noticesByShop = new Map<string, DueNotice>();
  for (const notice of reminders) {
    const { merchant } = notice;
    if (merchant && ![...noticesByShop.keys()].some((shop) => shop === merchant || isSameShop(shop, merchant)))
      noticesByShop.set(merchant, notice);
  }
  if (noticesByShop.size < 2) return reminders.slice(0, 1);
  const shops = [...noticesByShop.keys()];
  // The first keeps its id, because the user may have answered it before another shop's notice arrived.
  return [...noticesByShop].map(([shop, notice], index) => ({
    ...notice,
    shops,
    id: index === 0 ? notice.id : deriveId(notice.id, getMerchantKey(shop)),
  }));
}

const readNotices = memoizeByPartition((captures: MonthPartitions<Capture>, timeZone: string) => {
  // Captures are newest first.
  const notices = captures.flatMap((partition) => readMonthNotices(partition, timeZone)).reverse();
  return [...groupBy(notices, ({ id }) => id).values()]
    .flatMap(splitByShop)
    .sort((first, second) => (first.dueDate < second.dueDate ? -1 : Number(first.dueDate > second.dueDate)));
});

/** Earliest due date first. A shared ledger has none, because captures are personal. */
export function listDueNotices({ captures, ledger }: AccountData): readonly DueNotice[] {
  return ledger.isShared ? [] : readNotices(captures, ledger.timeZone);
}
