import type { WalletHint } from '@safi/core/language';
import { listPaymentWallets } from '@safi/core/ledger';
import type { AccountData, Direction, Wallet } from '@safi/core/records';
import { listHintedWallets } from '@safi/core/wallets';

import { isTypedBy, listFrequentWalletIds, listPastEntries } from './pastChoices';

interface WalletQuery {
  hint?: WalletHint;
  currency: string;
  direction: Direction;
  description: string;
  /** The wallet that a transfer credits, which cannot be its source. */
  destinationId?: string;
}

/** Card payments arrive as bank texts, so a typed expense follows only typed ones, and is otherwise cash. */
function listPreferredIds(data: AccountData, { direction, description }: WalletQuery): string[] {
  const pastEntry = listPastEntries(data, description).find(
    (entry) => direction === 'credit' || isTypedBy(entry, data.profile.id),
  );
  const defaultType = direction === 'debit' ? 'cash' : 'bank';
  return [
    ...(pastEntry ? [pastEntry.walletId] : []),
    ...listFrequentWalletIds(data, direction),
    ...data.wallets.filter(({ type }) => type === defaultType).map(({ id }) => id),
  ];
}

function findNonEmpty(...lists: Wallet[][]): Wallet[] {
  return lists.find((list) => list.length > 0) ?? [];
}

/** Narrows by the hint, then by currency, then by habit. Undefined only for a member of a ledger with no wallet. */
export function selectWallet(data: AccountData, query: WalletQuery): Wallet | undefined {
  const isSource = ({ id }: Wallet): boolean => id !== query.destinationId;
  const wallets = findNonEmpty(
    listHintedWallets(data, query.hint).filter(isSource),
    listPaymentWallets(data).filter(isSource),
    listHintedWallets(data, { type: 'cash' }),
  );
  const candidates = findNonEmpty(
    wallets.filter(({ currency }) => currency === query.currency),
    wallets.filter(({ currency }) => currency === data.ledger.currency),
    wallets,
  );
  const preferred = listPreferredIds(data, query).flatMap((id) => candidates.filter((wallet) => wallet.id === id));
  return preferred[0] ?? candidates[0];
}
