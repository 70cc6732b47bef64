import { findWallet, listPaymentWallets } from '@safi/core/ledger';
import {
  MAX_WALLET_IDENTIFIER_COUNT,
  memoizeByPartition,
  type AccountData,
  type Capture,
  type Draft,
  type MonthPartition,
  type Wallet,
} from '@safi/core/records';

import { addChanges, findPendingCapture, stageCapture, type Batch } from '../batch/batch';
import { getStatedBalance, isParsedCapture, type ParsedCapture } from '../captureFields';
import { routeMergedCapture } from '../posting/preparePosting';
import { findWalletByBalance } from '../reconciliation/findWalletByBalance';
import { isSenderInQuestion } from '../trust/isTrustedCapture';
import { findArchivedWallet } from './findArchivedWallet';
import { findPurchaseWallet } from './findPurchaseWallet';
import { getAccountLast4, listSenderWallets, routeWallet } from './routeWallet';
import { findAnsweredWallet } from './walletAnswers';
import { contradictsLast4, hasLast4 } from './walletIdentity';

/** A notice routes like a purchase with its digits. A lender's due notice belongs to no wallet. */
function routeNotice(data: AccountData, capture: Draft<Capture>): string | undefined {
  const { notice } = capture;
  if (!notice || notice.kind === 'dueNotice') return undefined;
  const { last4, institutionId, balance, availableLimit, total, minimum } = notice;
  const isCreditCard = notice.isCreditCard ?? notice.kind === 'cardStatement';
  const currency = (balance ?? availableLimit ?? total ?? minimum ?? data.ledger).currency;
  const fields = { last4, institutionId, isCreditCard, currency, amountMinor: 0, spans: [] };
  const type = isCreditCard || availableLimit ? 'expense' : 'transfer';
  return routeWallet(data, { ...capture, parsed: { ...fields, type, direction: 'debit' } }).wallet?.id;
}

function findCertainWalletId(batch: Batch, capture: Draft<Capture>): string | undefined {
  const unassigned = { ...capture, walletId: undefined };
  if (isSenderInQuestion(batch.data, unassigned)) return undefined;
  if (!isParsedCapture(unassigned)) return routeNotice(batch.data, unassigned);
  const purchaseWallet = findPurchaseWallet(batch, unassigned);
  if (purchaseWallet && !findAnsweredWallet(batch.data, unassigned)) return purchaseWallet.id;
  const { wallet, walletOptions } = routeMergedCapture(batch, unassigned).route;
  // Where the wording leaves a choice, the wallet that a balance selected stays.
  const isOpenChoice = (option: Wallet): boolean =>
    option.id === capture.walletId && !contradictsLast4(option, getAccountLast4(unassigned.parsed));
  return (wallet ?? walletOptions.find(isOpenChoice))?.id;
}

/** Keeps `walletId` of a waiting or informational text right, since it makes the text an observation of that wallet. */
export function assignWallet(batch: Batch, captureId: string): void {
  const capture = batch.captures.findById(captureId);
  if (!capture || capture.deleted || capture.channel === 'import') return;
  if (capture.state !== 'pending' && capture.state !== 'informational') return;
  // An undone capture keeps the wallet that the user may have chosen.
  if (capture.isAutoPostBlocked && findWallet(batch.data, capture.walletId)) return;
  const walletId = findCertainWalletId(batch, capture);
  if (walletId !== capture.walletId) stageCapture(batch, { ...capture, walletId });
}

/** Assigns a text that its wording leaves unassigned to the wallet whose balances it continues, with its digits. */
export function assignWalletByBalance(batch: Batch, captureId: string): void {
  const capture = findPendingCapture(batch, captureId);
  if (!capture || capture.walletId !== undefined || isSenderInQuestion(batch.data, capture)) return;
  const wallet = findWalletByBalance(batch, capture);
  if (!wallet || findArchivedWallet(batch.data, capture)) return;
  stageCapture(batch, { ...capture, walletId: wallet.id });
  const last4 = getAccountLast4(capture.parsed);
  if (last4 === undefined || hasLast4(wallet, last4) || wallet.last4.length >= MAX_WALLET_IDENTIFIER_COUNT) return;
  addChanges(batch, [{ collection: 'wallets', record: { ...wallet, last4: [...wallet.last4, last4] } }]);
}

/** Returns the account to propose for an unknown debit card that no balance places: its bank's only one. */
export function findOnlyAccount(data: AccountData, capture: ParsedCapture): Wallet | undefined {
  const { type, isDebitCard, isCreditCard } = capture.parsed;
  const canBeDebitCard = (type === 'expense' || type === 'atm') && !isCreditCard;
  if (!isDebitCard && (!canBeDebitCard || getStatedBalance(capture))) return undefined;
  const senderWallets = listSenderWallets(listPaymentWallets(data), capture, data.profile.country);
  const accounts = senderWallets.filter((wallet) => wallet.type === 'bank');
  return accounts.length === 1 ? accounts[0] : undefined;
}

const listNotices = memoizeByPartition(({ records }: MonthPartition<Capture>) =>
  records.filter(({ state, notice }) => state === 'informational' && notice?.kind !== 'dueNotice'),
);

/** Returns the informational texts whose wallet can change: they have none, or it does not list their digits. */
export function listUnassignedNotices(data: AccountData): Capture[] {
  return data.captures
    .flatMap((partition) => listNotices(partition))
    .filter(({ walletId, notice }) => {
      const wallet = findWallet(data, walletId);
      return !wallet || (notice?.last4 !== undefined && !hasLast4(wallet, notice.last4));
    });
}
