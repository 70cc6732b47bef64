import type { CallableHandler } from '../shared/callableHandler';
import { requireMembership, requireOwnership, writeLedger } from './ledgerAccess';
import { revokeMembership, setMemberName } from './membership';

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
  await database.runTransaction(async (transaction) => {
    const ledger = await requireOwnership(transaction, request.ledgerId, userId);
    await writeLedger(transaction, revokeMembership(ledger, request.memberId), getNow());
  });
  return {};
};
