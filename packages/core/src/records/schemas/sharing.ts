import { z } from 'zod';

import { idSchema, instantSchema, ledgerRecordSchema, syncedRecordSchema } from './fields';

const MAX_SHARING_STEP_COUNT = 200;

/** What the user shares of the personal ledger with one shared ledger. No member can read it. */
export const sharingChoiceSchema = syncedRecordSchema.extend({
  sharedLedgerId: idSchema,
  /** `spending` and `income` are those of a wallet. */
  kind: z.enum(['spending', 'income', 'merchant', 'transaction']),
  /** A wallet's id, a merchant's name, or the id of a transaction or its capture. */
  targetId: z.string().min(1).max(200),
  /** Oldest first. Each decides the transactions from `startAt` to the next step; with no `isShared` it decides none. */
  steps: z.array(z.object({ startAt: instantSchema, isShared: z.boolean().optional() })).max(MAX_SHARING_STEP_COUNT),
  /** Another member gets the texts of the same account. */
  isJoint: z.boolean().optional(),
});
export type SharingChoice = z.infer<typeof sharingChoiceSchema>;

/** The owner's decision to leave the member's transaction with the same `id` out of a shared ledger. */
export const exclusionSchema = ledgerRecordSchema;
export type Exclusion = z.infer<typeof exclusionSchema>;
