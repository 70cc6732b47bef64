import type { AlertAnalysis } from '../analysis/analyzeAlert';
import { hasAccount, hasAccountDigits, hasNameAt, hasOwnAccount, isStatedFirst } from '../analysis/evidence';
import { hasAnyCue } from '../analysis/readSentences';
import { hasAnyTag, isCapitalized, isPhoneNumber, isProperNoun } from '../tokens/token';
import type { Tag } from '../vocabulary/tags';
import { CREDIT, DEBIT, LIKELY_CREDIT, LIKELY_DEBIT, type DirectionReading } from './directionReading';
import { isBankCharge } from './isBankCharge';
import { isCardRepayment } from './isCardRepayment';
import { isRefund } from './isRefund';

const INCOME_TAGS: readonly Tag[] = ['salary', 'earning', 'deposit'];
const INCOMING_TAGS: readonly Tag[] = ['credit', 'receive'];

/** Matches "Purchase $5 Rev Coffee", where the word that reads as a reversal stands among capitalized words. */
function isRefundWordInName(analysis: AlertAnalysis): boolean {
  const { tokens, selection } = analysis;
  const index = tokens.findIndex((token) => hasAnyTag(token, ['refund', 'reversal']));
  const isAfterAmount = index > (selection?.amount.lastIndex ?? 0);
  const isBesideName =
    (isCapitalized(tokens[index - 1]) && !tokens[index - 1]?.currencies) || isProperNoun(tokens[index + 1]);
  return isAfterAmount && isBesideName && isCapitalized(tokens[index]) && !hasAnyCue(analysis.cues, INCOMING_TAGS);
}

export function readRefund(analysis: AlertAnalysis): DirectionReading | undefined {
  if (!isRefund(analysis)) return undefined;
  const { cues, allCues } = analysis;
  // A cancelled purchase may never have been debited.
  if (!hasAnyCue(allCues, ['refund', 'reversal', 'credit'])) return LIKELY_CREDIT;
  // The reversal of a credit takes money out.
  if (cues.has('reversal') && !cues.has('purchase')) {
    if (hasAnyCue(cues, INCOME_TAGS)) return LIKELY_DEBIT;
    if (isStatedFirst(analysis, ['credit', 'receive'], ['debit', 'reversal'])) return LIKELY_CREDIT;
  }
  if (allCues.has('returned')) return CREDIT;
  if (isRefundWordInName(analysis)) return LIKELY_DEBIT;
  const isPaidOut =
    (cues.has('debit') && (cues.has('posted') || hasOwnAccount(analysis, 'from'))) ||
    (cues.has('send') && hasNameAt(analysis, 'to'));
  if (!isPaidOut) return CREDIT;
  return isStatedFirst(analysis, ['debit', 'send'], ['refund', 'reversal']) ? LIKELY_DEBIT : LIKELY_CREDIT;
}

/** A fee, or interest on a credit card, is added to what the user owes. */
export function readBankCharge(analysis: AlertAnalysis): DirectionReading | undefined {
  const { cues } = analysis;
  if (!isBankCharge(analysis) || cues.has('debit')) return undefined;
  if (hasAnyCue(cues, INCOMING_TAGS) && !cues.has('added')) return undefined;
  if (cues.has('creditCard')) return DEBIT;
  // An agent's commission is added to an account too.
  return cues.has('added') ? LIKELY_DEBIT : undefined;
}

/** A repayment debits the account that pays and credits the card; the alert is about the account if it names one. */
export function readCardRepayment(analysis: AlertAnalysis): DirectionReading | undefined {
  if (!isCardRepayment(analysis)) return undefined;
  const { cues, accounts } = analysis;
  const isReceived = hasAnyCue(cues, [...INCOMING_TAGS, 'receivedFromUser']);
  const hasPayingAccount = accounts.some(({ last4, isCard, side }) => last4 && !isCard && side !== 'to');
  if (hasAccount(analysis, 'from') || hasPayingAccount) return isReceived && !cues.has('debit') ? LIKELY_CREDIT : DEBIT;
  // Only the card's issuer states the limit after it collects a direct debit.
  if (cues.has('debit')) return cues.has('bill') && analysis.allCues.has('limit') ? CREDIT : DEBIT;
  // A text that names no card can come from a biller.
  return cues.has('send') || !hasAnyCue(analysis.allCues, ['card', 'limit']) ? LIKELY_CREDIT : CREDIT;
}

/** Reads "Sam sent you", "Sam received your payment" and their variants. */
export function readOtherPersonsAction(analysis: AlertAnalysis): DirectionReading | undefined {
  const { cues } = analysis;
  if (cues.has('sentToUser') || (cues.has('toUser') && hasAnyCue(cues, ['send', 'transfer']))) return CREDIT;
  if (cues.has('receivedFromUser')) {
    if (cues.has('order')) return LIKELY_DEBIT;
    if (hasAnyCue(cues, INCOME_TAGS) || hasNameAt(analysis, 'from')) return CREDIT;
    if (hasNameAt(analysis, 'subject') || hasAccount(analysis, 'from')) return DEBIT;
    // A biller and a card issuer both write "we received your payment".
    return hasAccountDigits(analysis) && !cues.has('bill') ? LIKELY_CREDIT : LIKELY_DEBIT;
  }
  return undefined;
}

export function readPostingVerb(analysis: AlertAnalysis): DirectionReading | undefined {
  const { cues, accounts } = analysis;
  const isFromOwn = hasOwnAccount(analysis, 'from');
  const isToOwn = hasOwnAccount(analysis, 'to');
  if (!hasAnyCue(cues, INCOMING_TAGS)) return cues.has('debit') ? DEBIT : undefined;
  if (isFromOwn && !isToOwn) {
    if (cues.has('debit')) return DEBIT;
    return cues.has('completed') && !cues.has('topup') ? LIKELY_DEBIT : LIKELY_CREDIT;
  }
  if (cues.has('debit')) return isStatedFirst(analysis, ['debit'], INCOMING_TAGS) ? LIKELY_DEBIT : LIKELY_CREDIT;
  if (cues.has('purchase') && !cues.has('earning')) {
    if (isToOwn || cues.has('returned')) return LIKELY_CREDIT;
    // "Credit" after "purchase" is the type of the card.
    return isStatedFirst(analysis, ['purchase'], INCOMING_TAGS) && !cues.has('posted') ? DEBIT : LIKELY_DEBIT;
  }
  // A biller receives what the user pays.
  if (cues.has('receive') && cues.has('bill') && !isToOwn) return LIKELY_DEBIT;
  if (hasNameAt(analysis, 'at') && !cues.has('posted') && !cues.has('deposit')) return LIKELY_CREDIT;
  if (isToOwn || hasNameAt(analysis, 'from') || accounts.some(({ isOwn }) => isOwn)) return CREDIT;
  // "Your transfer to Sam has arrived" confirms money that the user sent.
  if (cues.has('otherParty') || (cues.has('own') && hasNameAt(analysis, 'to', 'by'))) return LIKELY_DEBIT;
  return hasNameAt(analysis, 'to', 'subject') ? LIKELY_CREDIT : CREDIT;
}

export function readIncome(analysis: AlertAnalysis): DirectionReading | undefined {
  const { cues } = analysis;
  if (!hasAnyCue(cues, INCOME_TAGS) || hasAccount(analysis, 'from')) return undefined;
  if (cues.has('purchase')) return isStatedFirst(analysis, ['purchase'], INCOME_TAGS) ? LIKELY_DEBIT : LIKELY_CREDIT;
  // A deposit "at" a merchant is paid by the user.
  if (cues.has('deposit') && hasNameAt(analysis, 'at') && !hasAnyCue(cues, ['atm', 'branch', 'account']))
    return LIKELY_DEBIT;
  // A card's alert can name a merchant such as "Pension Roma".
  if (cues.has('salary') && cues.has('card') && !hasAccount(analysis, 'to')) return LIKELY_CREDIT;
  // Interest on a loan is owed, not earned.
  if (cues.has('bill') || isStatedFirst(analysis, ['fee'], INCOME_TAGS)) return LIKELY_DEBIT;
  return hasNameAt(analysis, 'to', 'object') && hasAnyCue(cues, ['send', 'payment', 'transfer'])
    ? LIKELY_CREDIT
    : CREDIT;
}

export function readSpending(analysis: AlertAnalysis): DirectionReading | undefined {
  const { cues, allCues } = analysis;
  if (hasAnyCue(cues, ['purchase', 'withdrawal'])) {
    const isToAccountOnly = hasAccount(analysis, 'to') && !allCues.has('card') && !hasNameAt(analysis, 'at');
    return isToAccountOnly ? LIKELY_DEBIT : DEBIT;
  }
  if (!cues.has('airtime')) return undefined;
  // "Recharge" and شحن رصيد also mean the loading of a wallet or a prepaid card.
  const isLoaded = hasAnyCue(cues, ['wallet', 'card']) && !hasAnyCue(cues, ['from', 'via', 'payment']);
  if (!isLoaded) return DEBIT;
  return cues.has('own') ? LIKELY_CREDIT : LIKELY_DEBIT;
}

export function readTopUp(analysis: AlertAnalysis): DirectionReading | undefined {
  const { cues, tokens, accounts } = analysis;
  if (!cues.has('topup')) return undefined;
  if (hasOwnAccount(analysis, 'to')) return CREDIT;
  const isFromAccount = accounts[0]?.side === 'from';
  if (tokens.some(isPhoneNumber)) return isFromAccount ? DEBIT : LIKELY_DEBIT;
  if (isFromAccount || cues.has('bill') || hasNameAt(analysis, 'at')) return LIKELY_DEBIT;
  return cues.has('wallet') || accounts[0]?.isOwn || hasAccountDigits(analysis) ? CREDIT : LIKELY_CREDIT;
}
