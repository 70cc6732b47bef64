import { isPhoneNumber } from '@safi/core/language';
import { groupBy } from '@safi/core/primitives';
import type { AccountData, Capture, Draft } from '@safi/core/records';
import { findCategoryId, getSenderKey } from '@safi/core/reference';

import { isSameLast4 } from '../routing/walletIdentity';
import { hasBankWording } from '../trust/bankWording';
import { isIgnoredCapture, isTrustedCapture } from '../trust/isTrustedCapture';
import { readAccountText } from './accountTexts';
import { listChainLinks } from './balanceChain';

const MIN_DIGIT_TEXT_COUNT = 3;
const MIN_CHAIN_LINK_COUNT = 2;
/** A mobile operator's airtime has a balance, and a clinic's receipts name a card. */
const NON_BANK_CATEGORY_IDS: readonly (string | undefined)[] = ['bills', 'health'];

export interface SelectedTexts {
  bankTexts: Draft<Capture>[];
  /** From senders that nothing shows to be a bank. They are neither stored nor uploaded. */
  otherTexts: Draft<Capture>[];
}

/** `knownDigits` belong to other banks, so a sender that names them is a shop. */
function isUnlistedBank(data: AccountData, captures: Draft<Capture>[], knownDigits: readonly string[]): boolean {
  const sender = captures[0]?.sender ?? '';
  if (isPhoneNumber(sender) || NON_BANK_CATEGORY_IDS.includes(findCategoryId(sender))) return false;
  const texts = captures.flatMap((capture) => readAccountText(data, capture) ?? []);
  const hasOwnDigits = [...groupBy(texts, ({ last4 }) => last4)].some(
    ([last4, { length }]) =>
      last4 !== undefined &&
      length >= MIN_DIGIT_TEXT_COUNT &&
      !knownDigits.some((digits) => isSameLast4(digits, last4)),
  );
  return hasOwnDigits || listChainLinks(texts, data.ledger.timeZone).length >= MIN_CHAIN_LINK_COUNT;
}

/** Splits past texts by whether a bank sent them. The user vouches for `confirmedSenders`. */
export function selectBankTexts(
  data: AccountData,
  allCaptures: readonly Draft<Capture>[],
  confirmedSenders: readonly string[] = [],
): SelectedTexts {
  const captures = allCaptures.filter((capture) => !isIgnoredCapture(data, capture));
  const trustedTexts = new Set(
    captures.filter((capture) => isTrustedCapture(data, capture) || (capture.sender === '' && hasBankWording(capture))),
  );
  const knownDigits = new Set([
    ...[...trustedTexts].flatMap(({ parsed }) => parsed?.last4 ?? []),
    ...data.wallets.flatMap(({ last4 }) => last4),
  ]);
  const bankSenderKeys = new Set(confirmedSenders.map(getSenderKey));
  const unlistedTexts = captures.filter((capture) => !trustedTexts.has(capture) && capture.sender !== '');
  groupBy(unlistedTexts, ({ sender }) => getSenderKey(sender)).forEach((senderTexts, senderKey) => {
    if (isUnlistedBank(data, senderTexts, [...knownDigits])) bankSenderKeys.add(senderKey);
  });
  const groups = groupBy(
    captures,
    (capture) => trustedTexts.has(capture) || bankSenderKeys.has(getSenderKey(capture.sender)),
  );
  return { bankTexts: groups.get(true) ?? [], otherTexts: groups.get(false) ?? [] };
}
