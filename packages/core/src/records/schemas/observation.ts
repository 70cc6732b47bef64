import { z } from 'zod';

import { idSchema, instantSchema, ledgerRecordSchema, signedMinorSchema } from './fields';

/** A wallet's balance as the user or a statement gave it. A bank text's balance is read from its capture instead. */
export const observationSchema = ledgerRecordSchema.extend({
  walletId: idSchema,
  kind: z.enum(['user', 'statement']),
  /** In the wallet's currency. A debt is negative. */
  amountMinor: signedMinorSchema,
  /** The amount includes every movement up to and including this instant. */
  observedAt: instantSchema,
  /** The import of the statement. Undoing it deletes the observation. */
  importId: idSchema.optional(),
});
export type ObservationRecord = z.infer<typeof observationSchema>;
