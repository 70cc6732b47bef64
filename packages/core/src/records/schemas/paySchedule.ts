import { LAST_DAY_OF_MONTH, PAY_WEEK_COUNTS, type PaySchedule } from '@safi/core/calendar';
import { z } from 'zod';

import { localDateSchema } from './fields';

const daySchema = z.int().min(1).max(LAST_DAY_OF_MONTH);
const FIELDS_BY_KIND = {
  monthly: ['day'],
  lastWorkingDay: ['weekendDays'],
  twiceMonthly: ['day', 'secondDay'],
  weekly: ['weekCount', 'anchorDate'],
} as const;

/** One object and not a union, because the Firestore rules are generated from it. */
export const payScheduleSchema = z
  .object({
    kind: z.enum(['monthly', 'lastWorkingDay', 'twiceMonthly', 'weekly']),
    day: daySchema.optional(),
    secondDay: daySchema.optional(),
    weekendDays: z.array(z.int().min(0).max(6)).max(3).optional(),
    weekCount: z.literal(PAY_WEEK_COUNTS).optional(),
    anchorDate: localDateSchema.optional(),
    followsSalary: z.boolean().optional(),
  })
  .refine(
    (schedule) => FIELDS_BY_KIND[schedule.kind].every((field) => schedule[field] !== undefined),
    'schedule lacks a field of its kind',
  )
  // February would otherwise give both paydays the same date.
  .refine(
    ({ kind, day = 0, secondDay = 0 }) => kind !== 'twiceMonthly' || day < Math.min(secondDay, 28),
    'day must be less than both secondDay and 28',
  ) as z.ZodType<PaySchedule, PaySchedule>;

export const datedScheduleSchema = z.object({
  schedule: payScheduleSchema,
  /** The first day of its first period. Absent when it has always applied. */
  startDate: localDateSchema.optional(),
  /** The day on which the user chose it. Another choice on that day replaces it. */
  changeDate: localDateSchema.optional(),
});
export type DatedSchedule = z.infer<typeof datedScheduleSchema>;
