import { fitsEitherCardKind } from '@safi/core/ledger';
import {
  memoizeByPartition,
  type AccountData,
  type Capture,
  type Draft,
  type MonthPartition,
} from '@safi/core/records';

import { analyzeAlert } from '../alerts/analysis/analyzeAlert';
import { getAccountLast4 } from '../routing/routeWallet';
import { isRepaymentDebit } from '../setup/accountTexts';

/** What the trusted texts show about one card or account number. */
export interface DigitEvidence {
  /** The latest text that calls the digits a credit card's. */
  creditText?: Draft<Capture>;
  /** A text states a movement other than a card's purchase or refund. */
  hasAccountText: boolean;
  /** The digits are called a debit card's, receive a salary or repay a card. */
  holdsOwnMoney: boolean;
  /** The wallets that its texts are assigned to. */
  walletIds: Set<string | undefined>;
}

/** The texts that name no digits are under the empty string. */
export type EvidenceIndex = Map<string, DigitEvidence>;

function getEntry(index: EvidenceIndex, digits: string): DigitEvidence {
  const entry = index.get(digits) ?? { hasAccountText: false, holdsOwnMoney: false, walletIds: new Set() };
  index.set(digits, entry);
  return entry;
}

function addCreditText(entry: DigitEvidence, text: Draft<Capture> | undefined): void {
  if (text && text.receivedAt > (entry.creditText?.receivedAt ?? -Infinity)) entry.creditText = text;
}

function indexTexts(captures: Iterable<Draft<Capture>>): EvidenceIndex {
  const index: EvidenceIndex = new Map();
  for (const capture of captures) {
    const { parsed, notice, channel, state, isSenderUnconfirmed, walletId } = capture;
    const facts = parsed ?? notice;
    if (!facts || channel === 'import' || state === 'discarded' || isSenderUnconfirmed || notice?.kind === 'dueNotice')
      continue;
    const entry = getEntry(index, (parsed ? getAccountLast4(parsed) : facts.last4) ?? '');
    const repaysCard = parsed !== undefined && isRepaymentDebit(parsed);
    entry.walletIds.add(walletId);
    const isCreditText = !repaysCard && (facts.isCreditCard === true || parsed?.isCardRepayment === true);
    entry.hasAccountText ||= parsed !== undefined && !isCreditText && !fitsEitherCardKind(parsed);
    entry.holdsOwnMoney ||= repaysCard || parsed?.isDebitCard === true || parsed?.categoryId === 'salary';
    if (isCreditText) addCreditText(entry, capture);
    if (repaysCard && parsed.counterpartLast4) addCreditText(getEntry(index, parsed.counterpartLast4), capture);
  }
  return index;
}

const indexMonth = memoizeByPartition(({ records }: MonthPartition<Capture>) => indexTexts(records));

/** Covers the stored captures and `stagedCaptures`. */
export function indexDigitEvidence(data: AccountData, stagedCaptures: Iterable<Draft<Capture>> = []): EvidenceIndex {
  const index: EvidenceIndex = new Map();
  for (const part of [...data.captures.map((partition) => indexMonth(partition)), indexTexts(stagedCaptures)]) {
    for (const [digits, evidence] of part) {
      const entry = getEntry(index, digits);
      addCreditText(entry, evidence.creditText);
      entry.hasAccountText ||= evidence.hasAccountText;
      entry.holdsOwnMoney ||= evidence.holdsOwnMoney;
      for (const walletId of evidence.walletIds) entry.walletIds.add(walletId);
    }
  }
  return index;
}

/** True when the text gives `digits` as an account's: "Account 4417 was debited for your credit card's annual fee". */
export const namesAccount = memoizeByPartition(({ rawText }: Draft<Capture>, digits: string) => {
  const { accounts, allCues } = analyzeAlert(rawText);
  return allCues.has('account') && !accounts.some(({ isCard, last4 }) => isCard && last4?.digits === digits);
});

/** An available limit alone is no evidence, because some banks state one for a debit card. */
export function areCreditCardDigits(index: EvidenceIndex, digits: string): boolean {
  const { creditText, holdsOwnMoney } = index.get(digits) ?? {};
  return creditText !== undefined && !holdsOwnMoney && !namesAccount(creditText, digits);
}
