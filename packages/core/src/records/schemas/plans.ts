import { z } from 'zod';

import { tintSchema } from './category';
import {
  currencySchema,
  idSchema,
  instantSchema,
  ledgerRecordSchema,
  localDateSchema,
  MAX_NAME_LENGTH,
  nameSchema,
  noteSchema,
  positiveMinorSchema,
  signedMinorSchema,
} from './fields';

export const MIN_CIRCLE_MEMBER_COUNT = 2;
export const MAX_CIRCLE_MEMBER_COUNT = 60;

const planSchema = ledgerRecordSchema.extend({ name: nameSchema, currency: currencySchema, createdAt: instantSchema });
export type PlanRecord = z.infer<typeof planSchema>;

/** The saved amount is derived from the goal's entries and linked transactions. */
export const goalSchema = planSchema.extend({
  targetMinor: positiveMinorSchema,
  dueDate: localDateSchema.optional(),
  /** A lucide icon name. */
  icon: idSchema,
  tint: tintSchema,
  /** The user closed the reached goal, so taking its money out does not reopen it. */
  isDone: z.boolean().optional(),
});
export type Goal = z.infer<typeof goalSchema>;

/** `name` is the other person. The amount is derived from the debt's entries and linked transactions. */
export const debtSchema = planSchema.extend({
  direction: z.enum(['owedToMe', 'iOwe']),
  dueDate: localDateSchema.optional(),
  note: noteSchema.optional(),
});
export type Debt = z.infer<typeof debtSchema>;

/** A change of a goal's or a debt's balance that moves no money between wallets. */
export const planEntrySchema = ledgerRecordSchema.extend({
  planId: idSchema,
  /** In the plan's currency. Positive for a contribution or a loan, negative for a withdrawal or a repayment. */
  amountMinor: signedMinorSchema,
  occurredAt: instantSchema,
  note: noteSchema.optional(),
  /** The amount was forgiven and not repaid. */
  isWriteOff: z.boolean().optional(),
});
export type PlanEntry = z.infer<typeof planEntrySchema>;

/** A rotating savings circle. It runs for `memberCount` months, and one member collects in each. */
export const circleSchema = planSchema.extend({
  memberCount: z.int().min(MIN_CIRCLE_MEMBER_COUNT).max(MAX_CIRCLE_MEMBER_COUNT),
  contributionMinor: positiveMinorSchema,
  /** The due date of month 1. */
  startDate: localDateSchema,
  /** The month in which the user collects, from 1. */
  payoutMonth: z.int().min(1).max(MAX_CIRCLE_MEMBER_COUNT),
  /** The user pays nothing in `payoutMonth` and collects one contribution less. */
  skipsOwnContribution: z.boolean(),
  /** The first months, which were paid before the circle was entered and have no transaction. */
  priorPaymentCount: z.int().min(0).max(MAX_CIRCLE_MEMBER_COUNT),
  /** The payout was collected before the circle was entered and has no transaction. */
  hasPriorPayout: z.boolean(),
  /** The wallet that "Mark as paid" uses. */
  walletId: idSchema,
  organizerName: nameSchema.optional(),
  /** By month. An empty string is an unnamed member. */
  memberNames: z.array(z.string().max(MAX_NAME_LENGTH)).max(MAX_CIRCLE_MEMBER_COUNT),
});
export type Circle = z.infer<typeof circleSchema>;
