import type { Instant } from '@safi/core/calendar';
import type { AccountData } from '@safi/core/records';

import type { Formatter } from '@/i18n/formatter';
import type { Translator } from '@/i18n/translator';
import type { ScheduledNotification } from '@/services/pushService';

export interface MessageContext {
  t: Translator;
  formatter: Formatter;
  /** When true, a notification must state no amount. */
  areAmountsHidden: boolean;
}

export interface ReminderContext extends MessageContext {
  /** The active ledger. */
  data: AccountData;
  personalData: AccountData;
  now: Instant;
}

/** Returns dated notifications. The text is read on the day of `deliverAt`, so it must not be relative to `now`. */
export type ReminderSource = (context: ReminderContext) => ScheduledNotification[];
