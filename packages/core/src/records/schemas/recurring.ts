import { z } from 'zod';

import {
  currencySchema,
  idSchema,
  instantSchema,
  ledgerRecordSchema,
  localDateSchema,
  nameSchema,
  positiveMinorSchema,
} from './fields';

export const MAX_RULE_INTERVAL = 12;
export const MAX_SKIPPED_DATE_COUNT = 12;

export const frequencySchema = z.enum(['weekly', 'monthly', 'yearly']);
export type Frequency = z.infer<typeof frequencySchema>;

const ruleTemplateSchema = z.object({
  /** `transfer` is a movement between own accounts. */
  kind: z.enum(['expense', 'income', 'transfer']),
  amountMinor: positiveMinorSchema,
  currency: currencySchema,
  categoryId: idSchema,
  walletId: idSchema,
  /** The credited wallet of a `transfer`. Absent for an untracked account. */
  counterpartWalletId: idSchema.optional(),
  /** The name in bank texts, where it differs from the rule's name. */
  merchant: nameSchema.optional(),
  isExcludedFromBudget: z.boolean().optional(),
});
export type RuleTemplate = z.infer<typeof ruleTemplateSchema>;

export const recurringRuleSchema = ledgerRecordSchema.extend({
  name: nameSchema,
  template: ruleTemplateSchema,
  frequency: frequencySchema,
  interval: z.int().min(1).max(MAX_RULE_INTERVAL),
  startDate: localDateSchema,
  anchorDay: z.int().min(1).max(31),
  /** The earliest due date that is not yet processed. The scheduled function queries it. */
  nextDate: localDateSchema,
  skippedDates: z.array(localDateSchema).max(MAX_SKIPPED_DATE_COUNT),
  /** The rule posts nothing. Each occurrence stays open until a bank text, an entry or the user settles it. */
  waitsForBank: z.boolean().optional(),
  /** `template.amountMinor` is an estimate, so another amount is no evidence against a match. */
  hasVaryingAmount: z.boolean().optional(),
  /** A `removed` rule is hidden. It is kept to retract what was posted before the removal synced. */
  status: z.enum(['active', 'paused', 'removed']),
  /** The instant of the user's last change. Unlike `updatedAt`, advancing `nextDate` leaves it unchanged. */
  editedAt: instantSchema,
});
export type RecurringRule = z.infer<typeof recurringRuleSchema>;

/** Hides the detected subscription that has the same id. */
export const subscriptionDismissalSchema = ledgerRecordSchema.extend({ dismissedAt: instantSchema });
