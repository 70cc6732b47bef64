import type { Alert } from '@safi/core/capture';
import { captureSchema, countrySchema } from '@safi/core/records';
import { join } from 'node:path';
import { z } from 'zod';

import { readJsonLines } from './jsonLines';

const SAMPLES_DIRECTORY = 'packages/core/src/capture/alerts/samples';
const RECEIVED_AT = Date.parse('2026-12-31T12:00:00Z');

const sampleSchema = z.object({
  country: countrySchema,
  sender: z.string().default(''),
  channel: captureSchema.shape.channel.default('sms'),
  text: z.string(),
  /** A subset of what `npm run parse:alerts` prints, with null for an absent field. */
  expected: z.record(z.string(), z.unknown()),
});

type AlertSample = z.infer<typeof sampleSchema> & Alert;

/** `institutions` holds real banks' formats with invented values; the others hold model-written texts. */
export function readAlertSamples(name: 'institutions' | 'wordings' | 'cards'): AlertSample[] {
  const samples = readJsonLines(join(SAMPLES_DIRECTORY, `${name}.jsonl`), sampleSchema);
  return samples.map((sample) => ({ ...sample, receivedAt: RECEIVED_AT }));
}

export function readAllAlertSamples(): AlertSample[] {
  return (['institutions', 'wordings', 'cards'] as const).flatMap(readAlertSamples);
}
