import { findWallet, isOwnMovement } from '@safi/core/ledger';
import {
  findInPartitions,
  type AccountData,
  type Draft,
  type RecordChange,
  type Transaction,
} from '@safi/core/records';

import { isApplePayTap } from '../alerts/applePay';
import { addChanges, type Batch } from '../batch/batch';
import { isParsedCapture, type ParsedCapture } from '../captureFields';
import type { CaptureEdits } from '../posting/captureEdits';
import { preparePosting } from '../posting/preparePosting';
import { routeCapture } from '../routing/routeCapture';
import { routeWallet } from '../routing/routeWallet';
import { getAccountLabel, planWalletAnswer } from '../routing/walletAnswers';
import { getRuleKey, planMerchantRule, type MerchantCorrection } from './merchantRules';

/** A rule that would change many later texts, so it is made only when the user agrees. */
export interface RuleOffer {
  kind: 'name' | 'wallet';
  /** The merchant or the account, as the bank states it. */
  subject: string;
  /** The name that the user gave, or the name of the wallet. */
  target: string;
}

export function findSourceCapture(data: AccountData, { captureId }: Draft<Transaction>): ParsedCapture | undefined {
  const capture = captureId === undefined ? undefined : findInPartitions(data.captures, captureId);
  return isParsedCapture(capture) ? capture : undefined;
}

/** Returns the fields of a captured transaction that an edit corrected, or undefined when there is nothing to learn. */
export function getMerchantCorrection(
  original: Draft<Transaction>,
  edited: Draft<Transaction>,
): MerchantCorrection | undefined {
  if (original.captureId === undefined || isOwnMovement(edited)) return undefined;
  const correction = {
    displayName: edited.merchant === original.merchant ? undefined : edited.merchant,
    categoryId: edited.categoryId === original.categoryId ? undefined : edited.categoryId,
    walletId: edited.walletId === original.walletId ? undefined : edited.walletId,
  };
  return Object.values(correction).some((value) => value !== undefined) ? correction : undefined;
}

/** Remembers a wallet only where the next such text will follow it: for an unknown card, or where nothing outranks it. */
function planRules(
  data: AccountData,
  capture: ParsedCapture,
  { categoryId, walletId }: MerchantCorrection,
): RecordChange[] {
  const { wallet, unknownLast4 } = routeWallet(data, { ...capture, walletId: undefined }, walletId);
  const correction = { categoryId, walletId: wallet?.id === walletId ? walletId : undefined };
  return [
    ...planMerchantRule(data, capture.parsed.merchant, correction, capture.id),
    ...(walletId !== undefined && (unknownLast4 !== undefined || isApplePayTap(capture))
      ? [planWalletAnswer(capture, walletId)]
      : []),
  ];
}

/** Makes later captures follow the category and the wallet of `edited`. A new name needs `planAcceptRuleOffers`. */
export function planLearnCorrection(
  data: AccountData,
  original: Draft<Transaction>,
  edited: Draft<Transaction>,
): RecordChange[] {
  const correction = getMerchantCorrection(original, edited);
  const capture = correction && findSourceCapture(data, original);
  return correction && capture ? planRules(data, capture, correction) : [];
}

/** `planLearnCorrection` for a capture that is being accepted with `edits`. */
export function learnFromEdits(batch: Batch, capture: ParsedCapture, { categoryId, walletId }: CaptureEdits): void {
  if (categoryId === undefined && walletId === undefined) return;
  const { route, parsed } = preparePosting(batch, capture);
  const correction = {
    categoryId: categoryId === route.categoryId ? undefined : categoryId,
    walletId: walletId === route.wallet?.id ? undefined : walletId,
  };
  addChanges(batch, planRules(batch.data, { ...capture, parsed }, correction));
}

/** Returns the counterparty or the account that a rule or an answer in `changes` is for, so that the screen can say so. */
export function findLearnedSubject(changes: readonly RecordChange[]): string | undefined {
  for (const { collection, record } of changes) {
    if (collection === 'matchAnswers' && record.label !== undefined) return record.label;
    if (collection === 'merchantRules') return record.merchant;
  }
  return undefined;
}

/** Returns the corrections in `edited` that the next such text would not follow. `data` has the edit. */
export function listRuleOffers(
  data: AccountData,
  original: Draft<Transaction>,
  edited: Draft<Transaction>,
): RuleOffer[] {
  const { displayName, walletId } = getMerchantCorrection(original, edited) ?? {};
  const capture = findSourceCapture(data, original);
  if (!capture) return [];
  const offers: RuleOffer[] = [];
  const { merchant = '' } = capture.parsed;
  if (displayName !== undefined && getRuleKey(merchant) !== '')
    offers.push({ kind: 'name', subject: merchant, target: displayName });

  const wallet = findWallet(data, walletId);
  const subject = getAccountLabel(capture);
  const isFollowed = routeCapture(data, { ...capture, walletId: undefined }).wallet?.id === walletId;
  if (wallet && wallet.type !== 'cash' && subject !== '' && !isFollowed)
    offers.push({ kind: 'wallet', subject, target: wallet.name });
  return offers;
}

export function planAcceptRuleOffers(
  data: AccountData,
  edited: Draft<Transaction>,
  offers: readonly RuleOffer[],
): RecordChange[] {
  const capture = findSourceCapture(data, edited);
  if (!capture) return [];
  const { walletId } = edited;
  return offers.flatMap(({ kind, target }): RecordChange[] =>
    kind === 'name'
      ? planMerchantRule(data, capture.parsed.merchant, { displayName: target }, capture.id)
      : [planWalletAnswer(capture, walletId), { collection: 'captures', record: { ...capture, walletId } }],
  );
}
