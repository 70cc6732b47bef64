import { ApiError } from '@safi/core/api';
import { MAX_MEMBER_NAME_COUNT, type Ledger } from '@safi/core/records';

/** Server only: every ledger that `userId` ever joined, so that account deletion finds the name in those they left. */
export function getJoinedLedgersPath(userId: string): string {
  return `users/${userId}/joinedLedgers`;
}

export function removeMemberName(ledger: Ledger, userId: string): Ledger {
  return { ...ledger, memberNames: ledger.memberNames?.filter((member) => member.userId !== userId) };
}

/** A known name keeps its index. A new name in a full list evicts the earliest former member's. */
export function setMemberName(ledger: Ledger, userId: string, displayName: string): Ledger {
  const memberNames = [...(ledger.memberNames ?? [])];
  const index = memberNames.findIndex((member) => member.userId === userId);
  memberNames[index === -1 ? memberNames.length : index] = { userId, displayName };
  if (memberNames.length > MAX_MEMBER_NAME_COUNT) {
    const formerMemberIndex = memberNames.findIndex((member) => !ledger.memberIds.includes(member.userId));
    memberNames.splice(formerMemberIndex, 1);
  }
  return { ...ledger, memberNames };
}

export function addMember(ledger: Ledger, userId: string, displayName: string): Ledger {
  return setMemberName({ ...ledger, memberIds: [...ledger.memberIds, userId] }, userId, displayName);
}

/** The name stays, for the transactions that the member added. */
export function revokeMembership(ledger: Ledger, userId: string): Ledger {
  if (userId === ledger.ownerId) throw new ApiError('invalidRequest', 'the owner cannot leave or be removed');
  return { ...ledger, memberIds: ledger.memberIds.filter((memberId) => memberId !== userId) };
}
