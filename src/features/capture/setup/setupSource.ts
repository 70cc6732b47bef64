import { z } from 'zod';

import { defineLocalValue } from '@/preferences';

/** An `inbox` with no `monthCount` is read whole. `stored` adds nothing to what the account holds. */
const setupSourceSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('inbox'), monthCount: z.number().optional() }),
  z.object({ kind: z.literal('paste'), text: z.string() }),
  z.object({ kind: z.literal('shortcut') }),
  z.object({ kind: z.literal('stored') }),
]);
export type SetupSource = z.infer<typeof setupSourceSchema>;

/** Stored from "Looks right" until the last commit, so that it remains when the process is killed in between. */
export const unfinishedSetupSource = defineLocalValue('unfinishedSetupSource', setupSourceSchema.nullable(), null);
