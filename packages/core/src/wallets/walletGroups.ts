import { getLocalDate, type Instant } from '@safi/core/calendar';
import { findObservation, isCreditWallet } from '@safi/core/ledger';
import { sumBy } from '@safi/core/primitives';
import { walletSchema, type AccountData, type Wallet } from '@safi/core/records';

import { getCountedValuation } from './netWorth/countedValuation';
import { countsProHoldings } from './netWorth/netWorth';
import { isProWallet } from './netWorth/walletParts';
import { getCurrentCutoff } from './valuation';

export interface WalletGroups {
  /** Bank accounts, cards and mobile wallets. */
  accounts: Wallet[];
  cashAndAssets: Wallet[];
  archived: Wallet[];
}

/** True for the types that a bank or provider sends texts about. */
export function hasInstitution(type: Wallet['type']): boolean {
  return type === 'bank' || type === 'card' || type === 'mobile';
}

/** Each group is sorted by type, then oldest first. */
export function groupWallets(data: Pick<AccountData, 'wallets'>): WalletGroups {
  const types = walletSchema.shape.type.options;
  const wallets = [...data.wallets].sort(
    (first, second) =>
      types.indexOf(first.type) - types.indexOf(second.type) || first.openingBalanceAt - second.openingBalanceAt,
  );
  return {
    accounts: wallets.filter(({ archived, type }) => !archived && hasInstitution(type)),
    cashAndAssets: wallets.filter(({ archived, type }) => !archived && !hasInstitution(type)),
    archived: wallets.filter(({ archived }) => archived),
  };
}

export interface WalletSection {
  name: 'held' | 'owed';
  wallets: Wallet[];
  /** What net worth counts of them, in the ledger's currency. Not negative. */
  totalMinor: number;
}

/** Divides the unarchived wallets by the sign of their balance. A credit card is `owed` unless it is overpaid. */
export function listWalletSections(data: AccountData, now: Instant): WalletSection[] {
  const { accounts, cashAndAssets } = groupWallets(data);
  const cutoff = getCurrentCutoff(getLocalDate(now, data.ledger.timeZone));
  const entries = [...accounts, ...cashAndAssets].map((wallet) => {
    const { amountMinor = 0, ledgerMinor = 0 } = getCountedValuation(data, wallet, cutoff);
    const isOwed = amountMinor < 0 || (amountMinor === 0 && isCreditWallet(data, wallet));
    const isCounted = !isProWallet(data, wallet) || countsProHoldings(data, now);
    return { wallet, sectionName: isOwed ? 'owed' : 'held', countedMinor: isCounted ? Math.abs(ledgerMinor) : 0 };
  });
  return (['held', 'owed'] as const).flatMap((name) => {
    const members = entries.filter(({ sectionName }) => sectionName === name);
    const totalMinor = sumBy(members, ({ countedMinor }) => countedMinor);
    return members.length === 0 ? [] : { name, wallets: members.map(({ wallet }) => wallet), totalMinor };
  });
}

/** Returns the unarchived wallets that every total leaves out because nothing has stated their balance. */
export function listUnknownWallets(data: AccountData): Wallet[] {
  return groupWallets(data).accounts.filter((wallet) => !findObservation(data, wallet));
}
