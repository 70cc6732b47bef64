import {
  comparePersons,
  findAnswer,
  getPayeeKey,
  hasKnownCategory,
  planAnswer,
  type AnswerKey,
} from '@safi/core/capture';
import { getMovementKind } from '@safi/core/ledger';
import type { AccountData, Draft, RecordChange, Transaction } from '@safi/core/records';

import { redactMerchant } from './redactMerchant';

/** `unknown`: the bank names nobody, so only the other member's own text can tell. */
export type MemberMatch = { verdict: 'same' | 'ask'; memberId: string } | { verdict: 'separate' | 'unknown' };

function getAnswerKey({ ledger }: AccountData, { id, merchant }: Draft<Transaction>): AnswerKey {
  return { kind: 'member', subject: [ledger.id, merchant === undefined ? id : getPayeeKey(merchant)] };
}

export function canBeMemberTransfer(source: Draft<Transaction>): boolean {
  if (source.isRefund || getMovementKind(source) === 'neutral') return false;
  return source.type === 'transfer' || !hasKnownCategory(source);
}

/** Compares the counterparty of a personal transaction with the other members. A first name alone only asks. */
export function matchMember(shared: AccountData, source: Draft<Transaction>): MemberMatch {
  if (!canBeMemberTransfer(source)) return { verdict: 'separate' };
  const answer = findAnswer(shared, getAnswerKey(shared, source));
  if (answer) return answer.targetId ? { verdict: 'same', memberId: answer.targetId } : { verdict: 'separate' };
  if (source.type === 'expense') return { verdict: 'separate' };

  const relations = (shared.ledger.memberNames ?? [])
    .filter(({ userId }) => userId !== shared.profile.id)
    .map(({ userId, displayName }) => ({ userId, relation: comparePersons(source.merchant, displayName) }));
  const named = relations.find(({ relation }) => relation === 'same');
  if (named) return { verdict: 'same', memberId: named.userId };
  const similar = relations.find(({ relation }) => relation !== 'different');
  if (similar) return { verdict: 'ask', memberId: similar.userId };
  return { verdict: redactMerchant(source.merchant) === undefined ? 'unknown' : 'separate' };
}

/** Decides every transfer with the counterparty of `source`. An undefined `memberId` means somebody else. */
export function planMemberAnswer(
  shared: AccountData,
  source: Draft<Transaction>,
  memberId: string | undefined,
): RecordChange[] {
  const verdict = memberId === undefined ? 'separate' : 'same';
  return [planAnswer(getAnswerKey(shared, source), { verdict, targetId: memberId, label: source.merchant })];
}
