import { listPaymentWallets, type BankText } from '@safi/core/ledger';
import type { Capture, Draft, Wallet } from '@safi/core/records';

import { getStatedAt, type Batch } from '../batch/batch';
import { getWalletKey } from '../batch/indexKeys';
import { getRangeAround } from '../batch/recordIndex';
import { getStatedBalance, type ParsedCapture } from '../captureFields';
import { getAccountLast4, listSenderWallets, routeWallet } from '../routing/routeWallet';
import { listInstitutionIds } from '../routing/walletIdentity';
import { isBalanced, listBalanceSteps, MAX_STEP_MS } from './balanceSteps';

/** Returns the sender's wallets, else those that belong to no other institution. */
function listCandidateWallets({ data }: Batch, capture: ParsedCapture): Wallet[] {
  const { country } = data.profile;
  const wallets = listPaymentWallets(data).filter(
    ({ type }) => type !== 'cash' && (type === 'card' || !capture.parsed.isCreditCard),
  );
  const senderWallets = listSenderWallets(wallets, capture, country);
  if (senderWallets.length > 0) return senderWallets;
  return wallets.filter((wallet) => capture.sender === '' || listInstitutionIds(wallet, country).length === 0);
}

function continuesWallet(batch: Batch, wallet: Wallet, statedAt: number, captures: Draft<Capture>[]): boolean {
  const isAdded = (text: BankText | undefined): boolean => text !== undefined && captures.includes(text.capture);
  return listBalanceSteps(batch, wallet, statedAt, captures).some((step) => {
    const { startText, startMinor, texts } = step;
    const hasOwnObservation = !isAdded(startText) || !isAdded(texts.at(-1));
    // Every new account starts at 0, so that balance identifies none.
    return hasOwnObservation && [startText, ...texts].some(isAdded) && startMinor !== 0 && isBalanced(step);
  });
}

/** True when the other texts of `wallet` explain its balances around `capture`, and none of them can be its copy. */
function excludesCapture(batch: Batch, wallet: Wallet, capture: ParsedCapture): boolean {
  const statedAt = getStatedAt(batch, capture);
  const steps = listBalanceSteps(batch, wallet, statedAt);
  const hasEqualAmount = (text: BankText): boolean => text.capture.parsed?.amountMinor === capture.parsed.amountMinor;
  return (
    steps.some((step) => step.startAt < statedAt && step.endAt > statedAt && isBalanced(step)) &&
    !steps.some(({ texts }) => texts.some(hasEqualAmount))
  );
}

/** Returns the only wallet of its sender that the balances leave for a text with neither digits nor a balance. */
function findWalletByElimination(batch: Batch, capture: ParsedCapture): Wallet | undefined {
  const { walletOptions, unknownLast4 } = routeWallet(batch.data, capture);
  const { isCreditCard, isCardRepayment } = capture.parsed;
  if (unknownLast4 !== undefined || getStatedBalance(capture) || isCreditCard || isCardRepayment) return undefined;
  const senderWallets = listSenderWallets(walletOptions, capture, batch.data.profile.country);
  const wallets = senderWallets.filter((wallet) => !excludesCapture(batch, wallet, capture));
  return senderWallets.length > 1 && wallets.length === 1 ? wallets[0] : undefined;
}

/**
 * Returns the one wallet whose balances the texts with the sender and digits of `capture` continue or complete, else
 * the one that they do not exclude.
 */
export function findWalletByBalance(batch: Batch, capture: ParsedCapture): Wallet | undefined {
  const statedAt = getStatedAt(batch, capture);
  const last4 = getAccountLast4(capture.parsed);
  const isSameAccount = ({ id, sender, parsed }: Draft<Capture>): boolean =>
    id !== capture.id && last4 !== undefined && parsed?.last4 === last4 && sender === capture.sender;
  const unassigned = batch.texts.listNearest(
    [getWalletKey(undefined)],
    statedAt,
    getRangeAround(statedAt, MAX_STEP_MS),
  );
  const captures = [capture, ...unassigned.filter(isSameAccount)];
  const wallets = listCandidateWallets(batch, capture).filter((wallet) =>
    continuesWallet(batch, wallet, statedAt, captures),
  );
  return wallets.length === 1 ? wallets[0] : findWalletByElimination(batch, capture);
}
