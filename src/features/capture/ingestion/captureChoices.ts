import { z } from 'zod';

import { defineLocalValue } from '@/preferences/localValue';

const captureChoicesSchema = z.object({
  /** When this account agreed to SMS capture. The system permission alone may be a previous user's. */
  smsEnabledAt: z.int().optional(),
  /** The Android apps whose notifications are read. */
  packageNames: z.array(z.string()),
  hasReadPastTexts: z.boolean().optional(),
  /** When an iPhone automation last ran without a text. */
  emptyRunAt: z.int().optional(),
  dismissedHint: z.object({ health: z.string(), expiresAt: z.int() }).optional(),
});
export type CaptureChoices = z.infer<typeof captureChoicesSchema>;

export const captureChoices = defineLocalValue('captureChoices', captureChoicesSchema, { packageNames: [] });
