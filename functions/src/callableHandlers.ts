import type { CallableName } from '@safi/core/api';

import { claimDevice } from './account/claimDevice';
import { deleteAccount } from './account/deleteAccount';
import { getAccountToken } from './billing/getAccountToken';
import { verifyPurchase } from './billing/verifyPurchase';
import { createIntakeToken } from './intake/createIntakeToken';
import { createLedger } from './ledgers/createLedger';
import { deleteLedger } from './ledgers/deleteLedger';
import { createInvite, listInvites, revokeInvite } from './ledgers/manageInvites';
import { leaveLedger, removeMember, renameMember } from './ledgers/manageMembers';
import { acceptInvite, previewInvite } from './ledgers/redeemInvite';
import type { CallableHandler } from './shared/callableHandler';

/** One handler for each entry of `CALLABLES`. */
export const CALLABLE_HANDLERS: { [Name in CallableName]: CallableHandler<Name> } = {
  acceptInvite,
  claimDevice,
  createIntakeToken,
  createInvite,
  createLedger,
  deleteAccount,
  deleteLedger,
  getAccountToken,
  leaveLedger,
  listInvites,
  previewInvite,
  removeMember,
  renameMember,
  revokeInvite,
  verifyPurchase,
};
