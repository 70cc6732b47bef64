import {
  deriveId,
  memoizeByPartition,
  type AccountData,
  type RecordChange,
  type SenderDecision,
  type Wallet,
} from '@safi/core/records';
import { getSenderKey } from '@safi/core/reference';

export interface DecisionData extends Pick<AccountData, 'senderDecisions'> {
  profile: Pick<AccountData['profile'], 'id' | 'country'>;
}

/** `userId` salts the hash, so that one sender has a different id in every account. */
export function deriveSenderDecisionId(userId: string, sender: string): string {
  return deriveId('sender', userId, getSenderKey(sender));
}

const findDecision = memoizeByPartition((decisions: readonly SenderDecision[], userId: string, sender: string) => {
  const decisionId = deriveSenderDecisionId(userId, sender);
  return decisions.find(({ id }) => id === decisionId);
});

export function findSenderDecision(data: DecisionData, sender: string): SenderDecision | undefined {
  return findDecision(data.senderDecisions, data.profile.id, sender);
}

/** Stores the answer alone. The empty sender represents many senders, so it takes no answer. */
export function planSenderDecision(
  data: Pick<AccountData, 'profile'>,
  sender: string,
  status: SenderDecision['status'],
): RecordChange[] {
  if (getSenderKey(sender) === '') return [];
  const id = deriveSenderDecisionId(data.profile.id, sender);
  return [{ collection: 'senderDecisions', record: status === 'muted' ? { id, status } : { id, status, sender } }];
}

/** Returns the senders that the user confirmed, by a wallet or by an answer. */
export function listConfirmedSenders(
  wallets: readonly Pick<Wallet, 'senderPatterns'>[],
  decisions: readonly SenderDecision[],
): string[] {
  return [
    ...wallets.flatMap(({ senderPatterns }) => senderPatterns),
    ...decisions.flatMap(({ sender }) => sender ?? []),
  ];
}
