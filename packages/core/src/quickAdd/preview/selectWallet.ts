import { isLedgerOwner, listPaymentWallets, planCashWallet } from '../../ledger';
import { GENERATED_UPDATED_AT, memoizeByPartition, type AccountData, type Direction, type Wallet } from '../../records';
import type { WalletHint } from '../vocabulary/meaning';
import { isTypedBy, listHabitualWalletIds, listPastEntries } from './pastChoices';

interface WalletQuery {
  hint?: WalletHint;
  currency: string;
  direction: Direction;
  description: string;
}

/** Returns `data` with the Cash wallet that saving would create. A member of a shared ledger cannot create one. */
export const includeCashWallet = memoizeByPartition((data: AccountData): AccountData => {
  const { wallet, changes } = planCashWallet(data, data.ledger.currency);
  if (changes.length === 0 || !isLedgerOwner(data)) return data;
  const { createdBy, deviceId } = data.ledger;
  const cashWallet = { ...wallet, createdBy, deviceId, updatedAt: GENERATED_UPDATED_AT, deleted: false };
  return { ...data, wallets: [...data.wallets.filter(({ id }) => id !== wallet.id), cashWallet] };
});

/** A debit card is a bank wallet, so "card" falls back to one. */
export function listHintedWallets(data: AccountData, hint: WalletHint | undefined): Wallet[] {
  if (!hint) return [];
  const wallets = listPaymentWallets(includeCashWallet(data));
  const matches = wallets.filter(({ id, type }) => (hint.id === undefined ? type === hint.type : id === hint.id));
  return matches.length === 0 && hint.type === 'card' ? listHintedWallets(data, { type: 'bank' }) : matches;
}

/** Card payments arrive as bank texts, so a typed expense follows only typed ones, and is otherwise cash. */
function listPreferredIds(data: AccountData, { direction, description }: WalletQuery): string[] {
  const pastEntry = listPastEntries(data, description).find(
    (entry) => direction === 'credit' || isTypedBy(entry, data.profile.id),
  );
  const defaultType = direction === 'debit' ? 'cash' : 'bank';
  return [
    ...(pastEntry ? [pastEntry.walletId] : []),
    ...listHabitualWalletIds(data, direction),
    ...data.wallets.filter(({ type }) => type === defaultType).map(({ id }) => id),
  ];
}

function findNonEmpty(...lists: Wallet[][]): Wallet[] {
  return lists.find((list) => list.length > 0) ?? [];
}

/** Narrows by the hint, then by currency, then by habit. Undefined only for a member of a ledger with no wallet. */
export function selectWallet(data: AccountData, query: WalletQuery): Wallet | undefined {
  const wallets = findNonEmpty(
    listHintedWallets(data, query.hint),
    listPaymentWallets(data),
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
