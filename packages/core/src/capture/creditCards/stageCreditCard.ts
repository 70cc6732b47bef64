import { isMadeFromTexts, listRecordedObservations, readBankText } from '@safi/core/ledger';
import { deriveId, type Capture, type Draft, type RecordChange, type Wallet } from '@safi/core/records';

import { addChanges, type Batch } from '../batch/batch';
import { formatWalletName } from '../newWallets/buildWallet';
import { getAccountLast4 } from '../routing/routeWallet';
import { hasLast4, isSameLast4, listInstitutionIds } from '../routing/walletIdentity';
import { listWalletCaptures, moveCardRecords } from './moveCardRecords';

export function listCardTexts(batch: Batch, wallet: Wallet, digits: string): Draft<Capture>[] {
  return listWalletCaptures(batch, wallet.id).filter(({ channel, parsed, notice }) => {
    const last4 = parsed ? getAccountLast4(parsed) : notice?.last4;
    return channel !== 'import' && last4 !== undefined && isSameLast4(last4, digits);
  });
}

/** True when the user gave `wallet` a positive balance that is not the available credit of the card `digits`. */
export function hasOwnFunds(batch: Batch, wallet: Wallet, digits: string): boolean {
  const { data } = batch;
  const creditAmounts = new Set(
    listCardTexts(batch, wallet, digits).flatMap((capture) => {
      const { statedMinor, changeMinor = 0 } = readBankText(capture, { ...wallet, type: 'card' }, data.ledger.timeZone);
      return statedMinor === undefined ? [] : [statedMinor, statedMinor - changeMinor];
    }),
  );
  const amounts = listRecordedObservations(data, wallet).map(({ amountMinor }) => amountMinor);
  const isMadeFromCard = isMadeFromTexts(data, wallet) && wallet.last4[0] === digits;
  return (
    !isMadeFromCard && amounts.some((amount) => amount > 0) && !amounts.some((amount) => creditAmounts.has(amount))
  );
}

/** Stages `wallet` without its starting balance and its corrections, unless they state a debt. */
function stageWithoutFunds(batch: Batch, wallet: Draft<Wallet>): void {
  const { id, openingBalanceMinor = 0 } = wallet;
  const deletions = batch.data.observations
    .filter(({ walletId, amountMinor }) => walletId === id && amountMinor > 0)
    .map((observation): RecordChange => ({ collection: 'observations', record: { ...observation, deleted: true } }));
  const record = { ...wallet, openingBalanceMinor: openingBalanceMinor < 0 ? openingBalanceMinor : undefined };
  addChanges(batch, [{ collection: 'wallets', record }, ...deletions]);
}

/** Makes `wallet` a credit card. Its positive balances were available credit, and an overdraft is no limit. */
export function convertToCreditCard(batch: Batch, wallet: Wallet): void {
  const creditLimits = wallet.type === 'card' ? wallet.creditLimits : undefined;
  stageWithoutFunds(batch, { ...wallet, type: 'card', cardKind: 'credit', creditLimits });
}

function buildCard({ data }: Batch, source: Wallet, digits: string): Draft<Wallet> {
  const { ledgerId, currency, openingBalanceAt, senderPatterns, country, archived } = source;
  const [institutionId] = listInstitutionIds(source, data.profile.country);
  return {
    id: deriveId('creditCard', source.id, digits),
    name: formatWalletName(institutionId, senderPatterns[0] ?? '', digits),
    type: 'card',
    cardKind: 'credit',
    last4: [digits],
    ledgerId,
    currency,
    openingBalanceAt,
    senderPatterns,
    institutionId,
    country,
    archived,
  };
}

/** Moves the credit card `digits` out of `source` into a wallet of its own, with its records. */
export function separateCreditCard(batch: Batch, source: Wallet, digits: string): void {
  const existingCard = batch.data.wallets.find(
    (wallet) =>
      wallet.id !== source.id &&
      wallet.type === 'card' &&
      wallet.currency === source.currency &&
      hasLast4(wallet, digits),
  );
  const card = existingCard ?? buildCard(batch, source, digits);
  if (!existingCard) {
    // A merge deletes the card that an earlier separation made, and a generated change would not restore it.
    batch.restoredRecords.add(card);
    addChanges(batch, [{ collection: 'wallets', record: card }]);
  }
  const last4 = source.last4.filter((other) => !isSameLast4(other, digits));
  const isOpeningKept = (source.openingBalanceMinor ?? 0) <= 0 || hasOwnFunds(batch, source, digits);
  const openingBalanceMinor = isOpeningKept ? source.openingBalanceMinor : undefined;
  addChanges(batch, [{ collection: 'wallets', record: { ...source, last4, openingBalanceMinor } }]);
  moveCardRecords(batch, listCardTexts(batch, source, digits), { sourceId: source.id, cardId: card.id });
}
