import type { CallableName } from '@safi/core/api';

import { claimDevice } from './account/claimDevice';
import { deleteAccount } from './account/deleteAccount';
import { releaseDevice } from './account/releaseDevice';
import { getAiStatus, parseAlertWithAi } from './ai/parseAlertWithAi';
import { getAccountToken } from './billing/getAccountToken';
import { verifyPurchase } from './billing/verifyPurchase';
import { createIntakeToken } from './intake/createIntakeToken';
import { createLedger } from './ledgers/createLedger';
import { deleteLedger } from './ledgers/deleteLedger';
import { createInvite, listInvites, revokeInvite } from './ledgers/manageInvites';
import { leaveLedger, removeMember, renameMember } from './ledgers/manageMembers';
import { acceptInvite, previewInvite } from './ledgers/redeemInvite';
import { findAtms } from './places/findAtms';
import { findPrices } from './places/findPrices';
import { flagPrice } from './places/flagPrice';
import { reportPrice } from './places/reportPrice';
import type { CallableHandler } from './shared/callableHandler';

/** One handler for each entry of `CALLABLES`. */
export const CALLABLE_HANDLERS: { [Name in CallableName]: CallableHandler<Name> } = {
  acceptInvite,
  claimDevice,
  releaseDevice,
  createIntakeToken,
  createInvite,
  createLedger,
  deleteAccount,
  deleteLedger,
  findAtms,
  findPrices,
  flagPrice,
  getAccountToken,
  getAiStatus,
  leaveLedger,
  listInvites,
  parseAlertWithAi,
  previewInvite,
  removeMember,
  renameMember,
  reportPrice,
  revokeInvite,
  verifyPurchase,
};
