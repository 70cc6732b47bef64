import type { z } from 'zod';

import { ACCOUNT_CALLABLES } from './account';
import { AI_CALLABLES } from './aiParsing';
import { BILLING_CALLABLES } from './billing';
import { INTAKE_CALLABLES } from './intake';
import { LEDGER_CALLABLES } from './ledgers';
import { PLACE_CALLABLES } from './places';

export const FUNCTIONS_REGION = 'us-central1';

/** Every callable function. The app, the server and the fakes are all typed and validated by this table. */
export const CALLABLES = {
  ...ACCOUNT_CALLABLES,
  ...AI_CALLABLES,
  ...BILLING_CALLABLES,
  ...INTAKE_CALLABLES,
  ...LEDGER_CALLABLES,
  ...PLACE_CALLABLES,
};

export type CallableName = keyof typeof CALLABLES;
export type RequestOf<Name extends CallableName> = z.infer<(typeof CALLABLES)[Name]['request']>;
export type ResponseOf<Name extends CallableName> = z.infer<(typeof CALLABLES)[Name]['response']>;

export const CALLABLE_NAMES = Object.keys(CALLABLES) as CallableName[];
