import type { MovementInput } from '@safi/core/plans';
import { idSchema, localDateSchema, noteSchema } from '@safi/core/records';
import { z } from 'zod';

import { createAmountSchema, toErrorMessage } from '@/components';
import { createOptionalSchema } from '@/shared';

export type MovementFormOutput = Omit<MovementInput, 'id' | 'isIncrease'>;
export type MovementFormValues = Record<keyof MovementFormOutput, string>;

interface MovementRules {
  currency: string;
  maxMinor?: number;
  /** A movement with a wallet is a transfer, which needs a second wallet. */
  needsDestination: boolean;
}

export function createMovementSchema({
  currency,
  maxMinor = Infinity,
  needsDestination,
}: MovementRules): z.ZodType<MovementFormOutput, MovementFormValues> {
  return z
    .object({
      amountMinor: createAmountSchema(currency).refine(
        (amountMinor) => amountMinor <= maxMinor,
        toErrorMessage('plans.errors.aboveBalance'),
      ),
      date: localDateSchema,
      note: createOptionalSchema(noteSchema),
      walletId: createOptionalSchema(idSchema),
      destinationWalletId: createOptionalSchema(idSchema),
    })
    .refine(
      ({ walletId, destinationWalletId = walletId }) =>
        !needsDestination || !walletId || destinationWalletId !== walletId,
      { path: ['destinationWalletId'], message: toErrorMessage('plans.errors.destination') },
    );
}
