import { z } from 'zod';

/** Every secret must exist, so the operator sets an unused one to `{}`. */
export function isSecretEmpty(secretValue: unknown): boolean {
  return z.strictObject({}).safeParse(secretValue).success;
}
