import { findMemberName, hasPro } from '@safi/core/account';
import { ApiError, hashSecret } from '@safi/core/api';
import { HOUR_MS, type Instant } from '@safi/core/calendar';
import { MAX_MEMBER_COUNT, type Ledger } from '@safi/core/records';

import type { CallableHandler } from '../shared/callableHandler';
import type { DocumentReader } from '../shared/database';
import { enforceRateLimit, type RateLimit } from '../shared/rateLimit';
import { getRecord } from '../shared/serverRecords';
import { buildInviteDocument, getInvitePath, inviteSchema, type Invite } from './inviteDocuments';
import { writeLedger } from './ledgerAccess';
import { addMember, getJoinedLedgersPath } from './membership';
import { hashEmail } from './withdrawInvites';

/** Previewing and accepting share one counter, because either reveals whether a code exists. */
export const CODE_ATTEMPT_LIMIT: RateLimit = { name: 'inviteCode', maxRequestCount: 20, windowMs: HOUR_MS };

interface ResolvedInvite {
  invite: Invite;
  ledger: Ledger;
  isMember: boolean;
}

/** Throws unless `userId` can join with `code`, or already belongs to its ledger. */
async function resolveInvite(
  reader: DocumentReader,
  code: string,
  userId: string,
  now: Instant,
): Promise<ResolvedInvite> {
  const invite = inviteSchema.optional().parse(await reader.getDocument(getInvitePath(hashSecret(code))));
  const ledger = invite && (await getRecord(reader, 'ledgers', { id: invite.ledgerId }, userId));
  if (!invite || !ledger) throw new ApiError('inviteInvalid');
  if (ledger.memberIds.includes(userId)) return { invite, ledger, isMember: true };

  if (invite.acceptedBy !== undefined || invite.refusedUserIds?.includes(userId)) throw new ApiError('inviteInvalid');
  if (invite.expiresAt <= now) throw new ApiError('inviteExpired');
  if (ledger.memberIds.length >= MAX_MEMBER_COUNT) throw new ApiError('ledgerFull');
  const entitlement = await getRecord(reader, 'entitlements', { id: ledger.ownerId }, ledger.ownerId);
  if (!hasPro({ entitlement }, now)) throw new ApiError('ownerProRequired');
  return { invite, ledger, isMember: false };
}

export const previewInvite: CallableHandler<'previewInvite'> = async ({ code }, { userId }, services) => {
  await enforceRateLimit(services, CODE_ATTEMPT_LIMIT, userId);
  const { ledger, isMember } = await resolveInvite(services.database, code, userId, services.getNow());
  const ownerName = findMemberName(ledger, ledger.ownerId) ?? '';
  return { ledgerId: ledger.id, name: ledger.name, ownerName, memberCount: ledger.memberIds.length, isMember };
};

export const acceptInvite: CallableHandler<'acceptInvite'> = async ({ code, displayName }, { userId }, services) => {
  await enforceRateLimit(services, CODE_ATTEMPT_LIMIT, userId);
  // One transaction reads and uses the invite, so of two simultaneous callers only one joins.
  return services.database.runTransaction(async (transaction) => {
    const now = services.getNow();
    const { invite, ledger, isMember } = await resolveInvite(transaction, code, userId, now);
    if (!isMember) {
      await writeLedger(transaction, addMember(ledger, userId, displayName), now);
      const usedInvite = { ...invite, email: undefined, acceptedBy: userId };
      transaction.setDocument(getInvitePath(invite.id), buildInviteDocument(usedInvite));
      transaction.setDocument(`${getJoinedLedgersPath(userId)}/${ledger.id}`, {
        joinedAt: now,
        invitedEmailHash: invite.email && hashEmail(invite.email),
      });
    }
    return { ledgerId: ledger.id };
  });
};
