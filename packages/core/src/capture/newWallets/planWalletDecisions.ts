import { findWallet } from '@safi/core/ledger';
import { groupBy } from '@safi/core/primitives';
import type { AccountData, Draft, RecordChange, Wallet } from '@safi/core/records';

import { mergeIdentifiers } from './buildWallet';

export interface WalletDecision {
  wallet: Draft<Wallet>;
  /** The id of `wallet` to create it, or of the existing wallet that receives its digits and senders. */
  targetWalletId: string;
}

/** An existing wallet keeps its name and its balance. */
export function planWalletDecisions(data: AccountData, decisions: readonly WalletDecision[]): RecordChange[] {
  const groups = groupBy(decisions, ({ targetWalletId }) => targetWalletId);
  return [...groups].flatMap(([targetWalletId, group]): RecordChange[] => {
    const wallets = group.map(({ wallet }) => wallet);
    const target = findWallet(data, targetWalletId) ?? wallets.find(({ id }) => id === targetWalletId);
    return target ? [{ collection: 'wallets', record: wallets.reduce(mergeIdentifiers, target) }] : [];
  });
}
