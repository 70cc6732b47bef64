import type { DateRange } from '@safi/core/calendar';
import type { AccountData } from '@safi/core/records';

import type { BillOccurrence } from '../bills/bill';
import { listNoticeBills, NOTICE_CATEGORY_ID } from './noticeBills';

export function listNoticeOccurrences(data: AccountData, range: DateRange): BillOccurrence[] {
  return listNoticeBills(data, range)
    .filter(({ payment }) => !payment)
    .map(({ id, name, dueDate, amountMinor, currency }) => ({
      kind: 'dueNotice',
      sourceId: id,
      name,
      categoryId: NOTICE_CATEGORY_ID,
      dueDate,
      amountMinor,
      currency,
    }));
}
