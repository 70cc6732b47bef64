import type { CallableName } from '@safi/core/api';

import { claimDevice } from './account/claimDevice';
import { deleteAccount } from './account/deleteAccount';
import { getAccountToken } from './billing/getAccountToken';
import { verifyPurchase } from './billing/verifyPurchase';
import { createIntakeToken } from './intake/createIntakeToken';
import type { CallableHandler } from './shared/callableHandler';

/** One handler for each entry of `CALLABLES`. */
export const CALLABLE_HANDLERS: { [Name in CallableName]: CallableHandler<Name> } = {
  claimDevice,
  createIntakeToken,
  deleteAccount,
  getAccountToken,
  verifyPurchase,
};
