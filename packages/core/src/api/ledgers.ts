import { INVITE_CODE_PATTERN } from '@safi/core/account';
import { idSchema, instantSchema, languageSchema, ledgerSchema, nameSchema } from '@safi/core/records';
import { z } from 'zod';

import type { CallableContracts } from './callableContract';

export const MAX_OWNED_LEDGER_COUNT = 5;
const MAX_EMAIL_LENGTH = 254;

export const trimmedNameSchema = z.string().trim().pipe(nameSchema);
export const inviteEmailSchema = z.string().max(MAX_EMAIL_LENGTH).pipe(z.email());

const codeSchema = z.string().regex(INVITE_CODE_PATTERN);
const ledgerKeySchema = z.object({ ledgerId: idSchema });
const emptySchema = z.object({});

const OWNER_ERROR_CODES = ['ledgerNotFound', 'notLedgerOwner'] as const;
const INVITE_ERROR_CODES = ['inviteInvalid', 'inviteExpired', 'ledgerFull', 'ownerProRequired'] as const;

export const LEDGER_CALLABLES = {
  /** Repeating a `requestId` returns the ledger that it first created. */
  createLedger: {
    request: ledgerSchema.pick({ currency: true, timeZone: true, monthStartDay: true, paySchedules: true }).extend({
      requestId: idSchema,
      name: trimmedNameSchema,
      displayName: trimmedNameSchema,
      walletName: trimmedNameSchema,
    }),
    response: ledgerKeySchema,
    errorCodes: ['tooManyLedgers'],
  },
  deleteLedger: { request: ledgerKeySchema, response: emptySchema, errorCodes: OWNER_ERROR_CODES },
  /** The code is valid even when the mail to `email` could not be sent. It cannot be read again. */
  createInvite: {
    request: ledgerKeySchema.extend({ email: inviteEmailSchema.optional(), language: languageSchema }),
    response: z.object({ code: codeSchema, expiresAt: instantSchema, isMailSent: z.boolean() }),
    errorCodes: [...OWNER_ERROR_CODES, 'ledgerFull'],
  },
  listInvites: {
    request: ledgerKeySchema,
    response: z.object({
      invites: z.array(
        z.object({ id: idSchema, email: z.string().optional(), createdAt: instantSchema, expiresAt: instantSchema }),
      ),
    }),
    errorCodes: OWNER_ERROR_CODES,
  },
  revokeInvite: {
    request: ledgerKeySchema.extend({ inviteId: idSchema }),
    response: emptySchema,
    errorCodes: OWNER_ERROR_CODES,
  },
  previewInvite: {
    request: z.object({ code: codeSchema }),
    response: ledgerKeySchema.extend({
      name: z.string(),
      ownerName: z.string(),
      memberCount: z.int(),
      isMember: z.boolean(),
    }),
    errorCodes: INVITE_ERROR_CODES,
  },
  /** For a caller who is already a member it changes nothing, so a retry is harmless. */
  acceptInvite: {
    request: z.object({ code: codeSchema, displayName: trimmedNameSchema }),
    response: ledgerKeySchema,
    errorCodes: INVITE_ERROR_CODES,
  },
  /** Changes the caller's own name in one ledger. */
  renameMember: {
    request: ledgerKeySchema.extend({ displayName: trimmedNameSchema }),
    response: emptySchema,
    errorCodes: ['ledgerNotFound'],
  },
  leaveLedger: { request: ledgerKeySchema, response: emptySchema, errorCodes: ['ledgerNotFound'] },
  removeMember: {
    request: ledgerKeySchema.extend({ memberId: idSchema }),
    response: emptySchema,
    errorCodes: OWNER_ERROR_CODES,
  },
} as const satisfies CallableContracts;
