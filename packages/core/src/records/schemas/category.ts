import { z } from 'zod';

import { idSchema, ledgerRecordSchema, nameSchema } from './fields';

export const tintSchema = z.enum(['blue', 'green', 'amber', 'orange', 'purple', 'teal', 'rose', 'neutral']);
export type Tint = z.infer<typeof tintSchema>;

/** A category of the user's own, or an edit of the built-in category with the same `id`. */
export const categorySchema = ledgerRecordSchema.extend({
  name: nameSchema,
  nameAr: nameSchema,
  /** A lucide icon name. */
  icon: idSchema,
  tint: tintSchema,
  kind: z.enum(['expense', 'income']),
  /** An archived category keeps its transactions and is not offered for new ones. */
  archived: z.boolean().optional(),
});
export type Category = z.infer<typeof categorySchema>;
