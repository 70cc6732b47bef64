import { z } from 'zod';

import {
  currencySchema,
  decimalSchema,
  fieldEditsSchema,
  idSchema,
  localDateSchema,
  MAX_NAME_LENGTH,
  nameSchema,
  syncedRecordSchema,
} from './fields';
import { datedScheduleSchema } from './paySchedule';

export const MAX_MONTH_START_DAY = 28;
export const MAX_PAY_SCHEDULE_COUNT = 50;
export const MAX_MEMBER_COUNT = 10;
export const MAX_MEMBER_NAME_COUNT = 50;
export const MAX_PREVIOUS_CURRENCY_COUNT = 50;

export const ledgerSchema = syncedRecordSchema.extend({
  ownerId: idSchema,
  /** Includes the owner. */
  memberIds: z.array(idSchema).min(1).max(MAX_MEMBER_COUNT),
  /** Shared ledgers only, in order of joining. Includes former members, whose transactions stay. */
  memberNames: z
    .array(z.object({ userId: idSchema, displayName: nameSchema }))
    .max(MAX_MEMBER_NAME_COUNT)
    .optional(),
  isShared: z.boolean(),
  /** Empty for the personal ledger, whose name is translated. */
  name: z.string().max(MAX_NAME_LENGTH),
  currency: currencySchema,
  /** Oldest first. On `date`, one unit of `currency` cost `price` in the currency that replaced it. */
  previousCurrencies: z
    .array(z.object({ currency: currencySchema, price: decimalSchema, date: localDateSchema }))
    .max(MAX_PREVIOUS_CURRENCY_COUNT)
    .optional(),
  timeZone: z.string().min(1).max(64),
  /** Applies before the first of `paySchedules`. Read periods through `getPayPeriod`. */
  monthStartDay: z.int().min(1).max(MAX_MONTH_START_DAY),
  /** Oldest first. */
  paySchedules: z.array(datedScheduleSchema).max(MAX_PAY_SCHEDULE_COUNT).optional(),
  fieldEdits: fieldEditsSchema,
});
export type Ledger = z.infer<typeof ledgerSchema>;
