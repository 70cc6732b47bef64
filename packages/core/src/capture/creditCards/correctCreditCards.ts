import type { Instant } from '@safi/core/calendar';
import { findWallet } from '@safi/core/ledger';
import type { AccountData, RecordChange, Wallet } from '@safi/core/records';

import { addChanges, createBatch, listChanges, type Batch } from '../batch/batch';
import { hasLast4, isSameLast4 } from '../routing/walletIdentity';
import { areCreditCardDigits, indexDigitEvidence, type EvidenceIndex } from './digitEvidence';
import { convertToCreditCard, hasOwnFunds, listCardTexts, separateCreditCard } from './stageCreditCard';

/** True for a wallet whose stated balances count as the user's money. */
function holdsFunds({ type, cardKind, openingBalanceMinor = 0 }: Wallet): boolean {
  if (type !== 'card') return type === 'bank';
  return cardKind === undefined ? openingBalanceMinor > 0 : cardKind === 'prepaid';
}

/** Returns the digits that the wallet lists, and those of the texts that are assigned to it. */
function listWalletDigits(index: EvidenceIndex, wallet: Wallet): string[] {
  const textDigits = [...index].filter(([digits, { walletIds }]) => digits && walletIds.has(wallet.id));
  return [...new Set([...wallet.last4, ...textDigits.map(([digits]) => digits)])];
}

/** Once the user has said that a card spends their own money, only a later text can show otherwise. */
function isMisassigned(index: EvidenceIndex, wallet: Wallet, digits: string): boolean {
  const shownAt = index.get(digits)?.creditText?.receivedAt ?? -Infinity;
  return (wallet.cardKind !== 'prepaid' || shownAt > wallet.updatedAt) && areCreditCardDigits(index, digits);
}

function correctWallet(batch: Batch, index: EvidenceIndex, wallet: Wallet): void {
  const allDigits = listWalletDigits(index, wallet);
  const creditDigits = allDigits.filter((digits) => isMisassigned(index, wallet, digits));
  // `index` still has the stored versions of the texts that this batch has moved.
  const digits = creditDigits.find((each) => hasLast4(wallet, each) || listCardTexts(batch, wallet, each).length > 0);
  if (digits === undefined) return;

  const hasOnlyCreditDigits = allDigits.every((other) => creditDigits.some((each) => isSameLast4(each, other)));
  const unnumbered = index.get('');
  const hasAccountTexts = unnumbered?.hasAccountText === true && unnumbered.walletIds.has(wallet.id);
  const isAccount =
    wallet.type === 'bank' && (wallet.last4.length === 0 || hasAccountTexts || hasOwnFunds(batch, wallet, digits));
  if (hasOnlyCreditDigits && !isAccount) convertToCreditCard(batch, wallet);
  else separateCreditCard(batch, wallet, digits);
}

/**
 * Corrects each wallet that would count a credit card's available credit as money. A wallet with nothing else becomes
 * that card, and any other loses one card per call to a new wallet.
 */
export function correctCreditCards(batch: Batch): void {
  const index = indexDigitEvidence(batch.data, batch.changedCaptures.values());
  for (const wallet of batch.data.wallets.filter(holdsFunds)) correctWallet(batch, index, wallet);
}

/** Records the user's answer for a bank wallet whose texts fit either kind of card. */
export function planCardKind(
  data: AccountData,
  { id, cardKind }: Required<Pick<Wallet, 'id' | 'cardKind'>>,
  now: Instant,
): RecordChange[] {
  const wallet = findWallet(data, id);
  if (!wallet) throw new RangeError(`wallet id "${id}" is unknown`);
  const batch = createBatch(data, now);
  if (cardKind === 'credit') convertToCreditCard(batch, wallet);
  else addChanges(batch, [{ collection: 'wallets', record: { ...wallet, cardKind } }]);
  return listChanges(batch);
}
