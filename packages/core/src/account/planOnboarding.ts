import type { Instant } from '@safi/core/calendar';
import { planNewAccount, type NewAccount } from '@safi/core/ledger';
import { deriveId, type Draft, type RecordChange, type Wallet } from '@safi/core/records';

/**
 * Returns the one commit that ends onboarding. Two phones can onboard one account, so every change is generated and
 * undoes no edit, and the same wallet gets the same id on both, so that its balance counts once.
 */
export function planOnboarding(account: NewAccount, wallet: Omit<Draft<Wallet>, 'id'>, now: Instant): RecordChange[] {
  const id = deriveId('firstWallet', wallet.type, wallet.currency, wallet.name, ...wallet.last4);
  const changes: RecordChange[] = [
    ...planNewAccount(account, now),
    { collection: 'wallets', record: { ...wallet, id } },
  ];
  return changes.map((change) => ({ ...change, isGenerated: true }));
}
