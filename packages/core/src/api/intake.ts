import {
  countrySchema,
  instantSchema,
  languageSchema,
  ledgerSchema,
  MAX_ALERT_LENGTH,
  MAX_NAME_LENGTH,
} from '@safi/core/records';
import { z } from 'zod';

import type { CallableContracts } from './callableContract';

/** The intake records this text as `lastTestAt` and creates no capture from it. */
export const INTAKE_TEST_TEXT = 'Safi test message';

export const intakeLocaleSchema = z.object({
  language: languageSchema,
  country: countrySchema,
  timeZone: ledgerSchema.shape.timeZone,
});
export type IntakeLocale = z.infer<typeof intakeLocaleSchema>;

/** The JSON body of `POST /receiveAlert`. */
export const intakeRequestSchema = z.object({
  text: z.string().max(MAX_ALERT_LENGTH).regex(/\S/),
  sender: z.string().max(MAX_NAME_LENGTH).nullish(),
  channel: z.enum(['sms', 'notification']).nullish(),
  receivedAt: z
    .union([z.iso.datetime({ offset: true }).transform((dateTime) => Date.parse(dateTime)), z.number()])
    .pipe(instantSchema)
    .nullish(),
});
export type IntakeRequest = z.input<typeof intakeRequestSchema>;

export interface IntakeResponse {
  /** The HTTP status code. */
  status: number;
  /** A short sentence in the user's language. */
  message: string;
}

export const INTAKE_CALLABLES = {
  createIntakeToken: {
    /** The intake uses `locale` until the user's profile and ledger have synced. */
    request: z.object({ locale: intakeLocaleSchema.optional() }),
    response: z.object({ token: z.string() }),
    errorCodes: [],
  },
} as const satisfies CallableContracts;
