import type { CallableHandler } from '../shared/callableHandler';
import { requireMembership, requireOwnership, writeLedger } from './ledgerAccess';
import { revokeMembership, setMemberName } from './membership';
import { withdrawInvites } from './withdrawInvites';

export const renameMember: CallableHandler<'renameMember'> = async (request, { userId }, { database, getNow }) => {
  await database.runTransaction(async (transaction) => {
    const ledger = await requireMembership(transaction, request.ledgerId, userId);
    await writeLedger(transaction, setMemberName(ledger, userId, request.displayName), getNow());
  });
  return {};
};

export const leaveLedger: CallableHandler<'leaveLedger'> = async ({ ledgerId }, { userId }, { database, getNow }) => {
  await database.runTransaction(async (transaction) => {
    const ledger = await requireMembership(transaction, ledgerId, userId);
    await writeLedger(transaction, revokeMembership(ledger, userId), getNow());
  });
  return {};
};

export const removeMember: CallableHandler<'removeMember'> = async (request, { userId }, { database, getNow }) => {
  const { memberIds } = await requireOwnership(database, request.ledgerId, userId);
  // Invites go first: after a failure the member is still listed, and the owner can remove them again.
  if (request.memberId !== userId && memberIds.includes(request.memberId))
    await withdrawInvites(database, request.ledgerId, request.memberId);
  await database.runTransaction(async (transaction) => {
    const ledger = await requireOwnership(transaction, request.ledgerId, userId);
    await writeLedger(transaction, revokeMembership(ledger, request.memberId), getNow());
  });
  return {};
};
