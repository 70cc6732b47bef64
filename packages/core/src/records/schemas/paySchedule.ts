import { LAST_DAY_OF_MONTH, PAY_WEEK_COUNTS, type PaySchedule } from '@safi/core/calendar';
import { z } from 'zod';

import { localDateSchema } from './fields';

const daySchema = z.int().min(1).max(LAST_DAY_OF_MONTH);
const baseSchema = z.object({ followsSalary: z.boolean().optional() });

export const payScheduleSchema = z.discriminatedUnion('kind', [
  baseSchema.extend({ kind: z.literal('monthly'), day: daySchema }),
  baseSchema.extend({ kind: z.literal('lastWorkingDay'), weekendDays: z.array(z.int().min(0).max(6)).max(3) }),
  baseSchema.extend({ kind: z.literal('twiceMonthly'), day: daySchema.max(15), secondDay: daySchema.min(15) }),
  baseSchema.extend({ kind: z.literal('weekly'), weekCount: z.literal(PAY_WEEK_COUNTS), anchorDate: localDateSchema }),
]) satisfies z.ZodType<PaySchedule>;

export const datedScheduleSchema = z.object({
  schedule: payScheduleSchema,
  /** The first day of its first period. Absent when it has always applied. */
  startDate: localDateSchema.optional(),
  /** The day on which the user chose it. Another choice on that day replaces it. */
  changeDate: localDateSchema.optional(),
});
export type DatedSchedule = z.infer<typeof datedScheduleSchema>;
