import type { ParsedAlert } from '../records';
import type { AlertAnalysis } from './analyzeAlert';
import { hasAccount, hasAccountDigits, hasNameAt, hasOwnAccount, isStatedFirst } from './evidence';
import { isCardRepayment } from './isCardRepayment';
import { isRefund } from './isRefund';
import { hasAnyCue } from './readSentences';
import { isPhoneNumber } from './token';
import type { Tag } from './vocabulary/tags';

export interface DirectionReading {
  direction: ParsedAlert['direction'];
  isCertain: boolean;
}

const DEBIT: DirectionReading = { direction: 'debit', isCertain: true };
const CREDIT: DirectionReading = { direction: 'credit', isCertain: true };
const LIKELY_DEBIT: DirectionReading = { direction: 'debit', isCertain: false };
const LIKELY_CREDIT: DirectionReading = { direction: 'credit', isCertain: false };

const INCOME_TAGS: readonly Tag[] = ['salary', 'earning', 'deposit'];
const INCOMING_TAGS: readonly Tag[] = ['credit', 'receive'];

function readRefund(analysis: AlertAnalysis): DirectionReading | undefined {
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
  const isPaidOut =
    (cues.has('debit') && hasOwnAccount(analysis, 'from')) || (cues.has('send') && hasNameAt(analysis, 'to'));
  if (!isPaidOut) return CREDIT;
  return isStatedFirst(analysis, ['debit', 'send'], ['refund', 'reversal']) ? LIKELY_DEBIT : LIKELY_CREDIT;
}

/** A repayment debits the account that pays and credits the card; the alert is about the account if it names one. */
function readCardRepayment(analysis: AlertAnalysis): DirectionReading | undefined {
  if (!isCardRepayment(analysis)) return undefined;
  const { cues, accounts } = analysis;
  const isReceived = hasAnyCue(cues, [...INCOMING_TAGS, 'receivedFromUser']);
  const hasPayingAccount = accounts.some(({ last4, isCard, side }) => last4 && !isCard && side !== 'to');
  if (cues.has('debit')) return DEBIT;
  if (hasAccount(analysis, 'from') || hasPayingAccount) return isReceived ? LIKELY_CREDIT : DEBIT;
  return cues.has('send') ? LIKELY_CREDIT : CREDIT;
}

/** Reads "Sam sent you", "Sam received your payment" and their variants. */
function readOtherPersonsAction(analysis: AlertAnalysis): DirectionReading | undefined {
  const { cues } = analysis;
  if (cues.has('sentToUser') || (cues.has('toUser') && hasAnyCue(cues, ['send', 'transfer']))) return CREDIT;
  if (cues.has('receivedFromUser')) {
    if (hasAnyCue(cues, INCOME_TAGS) || hasNameAt(analysis, 'from')) return CREDIT;
    if (hasNameAt(analysis, 'subject') || hasAccount(analysis, 'from')) return DEBIT;
    // A biller and a card issuer both write "we received your payment".
    return hasAccountDigits(analysis) && !cues.has('bill') ? LIKELY_CREDIT : LIKELY_DEBIT;
  }
  return undefined;
}

function readPostingVerb(analysis: AlertAnalysis): DirectionReading | undefined {
  const { cues, accounts } = analysis;
  const isFromOwn = hasOwnAccount(analysis, 'from');
  const isToOwn = hasOwnAccount(analysis, 'to');
  if (!hasAnyCue(cues, INCOMING_TAGS)) return cues.has('debit') ? DEBIT : undefined;
  if (isFromOwn && !isToOwn)
    return cues.has('debit') || isStatedFirst(analysis, ['transfer'], INCOMING_TAGS) ? DEBIT : LIKELY_DEBIT;
  if (cues.has('debit')) return isStatedFirst(analysis, ['debit'], INCOMING_TAGS) ? LIKELY_DEBIT : LIKELY_CREDIT;
  if (cues.has('purchase') && !cues.has('earning')) {
    if (isToOwn || cues.has('returned')) return LIKELY_CREDIT;
    // "Credit" after "purchase" is the type of the card.
    return isStatedFirst(analysis, ['purchase'], INCOMING_TAGS) && !cues.has('posted') ? DEBIT : LIKELY_DEBIT;
  }
  if (isToOwn || hasNameAt(analysis, 'from') || accounts.some(({ isOwn }) => isOwn)) return CREDIT;
  // "Your transfer to Sam has arrived" confirms money that the user sent.
  if (cues.has('otherParty') || (cues.has('own') && hasNameAt(analysis, 'to', 'by'))) return LIKELY_DEBIT;
  return hasNameAt(analysis, 'to', 'subject') ? LIKELY_CREDIT : CREDIT;
}

function readIncome(analysis: AlertAnalysis): DirectionReading | undefined {
  const { cues } = analysis;
  if (!hasAnyCue(cues, INCOME_TAGS) || hasAccount(analysis, 'from')) return undefined;
  if (cues.has('purchase')) return isStatedFirst(analysis, ['purchase'], INCOME_TAGS) ? LIKELY_DEBIT : LIKELY_CREDIT;
  // Interest on a loan is owed, not earned.
  if (cues.has('bill') || isStatedFirst(analysis, ['fee'], INCOME_TAGS)) return LIKELY_DEBIT;
  return hasNameAt(analysis, 'to', 'object') && hasAnyCue(cues, ['send', 'payment', 'transfer'])
    ? LIKELY_CREDIT
    : CREDIT;
}

function readSpending(analysis: AlertAnalysis): DirectionReading | undefined {
  const { cues, allCues } = analysis;
  if (hasAnyCue(cues, ['purchase', 'withdrawal'])) {
    const isToAccountOnly = hasAccount(analysis, 'to') && !allCues.has('card') && !hasNameAt(analysis, 'at');
    return isToAccountOnly ? LIKELY_DEBIT : DEBIT;
  }
  if (!cues.has('airtime')) return undefined;
  // شحن رصيد is airtime, or the loading of a wallet.
  return cues.has('wallet') && !hasOwnAccount(analysis, 'from') ? LIKELY_DEBIT : DEBIT;
}

function readTopUp(analysis: AlertAnalysis): DirectionReading | undefined {
  const { cues, tokens, accounts } = analysis;
  if (!cues.has('topup')) return undefined;
  if (hasOwnAccount(analysis, 'to')) return CREDIT;
  const isFromAccount = accounts[0]?.side === 'from';
  if (tokens.some(isPhoneNumber)) return isFromAccount ? DEBIT : LIKELY_DEBIT;
  if (isFromAccount || cues.has('bill') || hasNameAt(analysis, 'at')) return LIKELY_DEBIT;
  return cues.has('wallet') || accounts[0]?.isOwn || hasAccountDigits(analysis) ? CREDIT : LIKELY_CREDIT;
}

function readOwnAccountSide(analysis: AlertAnalysis): DirectionReading | undefined {
  const { cues } = analysis;
  const isToOwn = hasOwnAccount(analysis, 'to');
  if (hasOwnAccount(analysis, 'from')) return isToOwn ? LIKELY_DEBIT : DEBIT;
  if (!isToOwn) return undefined;
  // A fee or a plain "transaction" is also posted "to your account".
  if (hasNameAt(analysis, 'at') || cues.has('bill') || analysis.selection?.amount.role === 'fee') return LIKELY_DEBIT;
  if (!hasAnyCue(cues, ['transfer', 'send', 'amount'])) return LIKELY_CREDIT;
  // A source that is shown only by its digits can be another of the user's accounts.
  return hasAccount(analysis, 'from') && !hasNameAt(analysis, 'from') ? LIKELY_CREDIT : CREDIT;
}

function readSign({ selection }: AlertAnalysis): DirectionReading | undefined {
  if (!selection?.amount.sign) return undefined;
  return selection.amount.sign === '-' ? DEBIT : CREDIT;
}

function isSentByOtherPerson(analysis: AlertAnalysis): boolean {
  const isNamed = hasNameAt(analysis, 'subject', 'by') || analysis.cues.has('thirdPerson');
  return isNamed && !hasNameAt(analysis, 'at', 'to') && !hasAccount(analysis, 'from');
}

/** A bank shows the user by account digits and the other party by name. */
function readTransferParties(analysis: AlertAnalysis): DirectionReading | undefined {
  const { cues } = analysis;
  if (!cues.has('transfer')) return undefined;
  if (isSentByOtherPerson(analysis)) return LIKELY_CREDIT;
  const isFromName = hasNameAt(analysis, 'from');
  const isFromAccount = hasAccount(analysis, 'from');
  const isToAccount = hasAccount(analysis, 'to');
  if (hasNameAt(analysis, 'to', 'object')) return isFromName && !cues.has('send') ? LIKELY_DEBIT : DEBIT;
  if (isFromName) return isToAccount || !(isFromAccount || cues.has('posted')) ? CREDIT : LIKELY_CREDIT;
  if (isFromAccount) return isToAccount && !cues.has('completed') ? LIKELY_DEBIT : DEBIT;
  if (isToAccount) return cues.has('completed') ? LIKELY_DEBIT : LIKELY_CREDIT;
  return cues.has('send') ? DEBIT : LIKELY_DEBIT;
}

function readPaymentParties(analysis: AlertAnalysis): DirectionReading | undefined {
  const { cues } = analysis;
  if (!hasAnyCue(cues, ['payment', 'send'])) return undefined;
  if (isSentByOtherPerson(analysis)) return LIKELY_CREDIT;
  if (cues.has('bill') || hasAccount(analysis, 'from') || hasNameAt(analysis, 'at', 'nameLabel', 'to', 'object'))
    return DEBIT;
  if (hasNameAt(analysis, 'from')) {
    if (hasAnyCue(cues, ['send', 'card'])) return DEBIT;
    return hasAnyCue(cues, ['own', 'success']) ? LIKELY_DEBIT : LIKELY_CREDIT;
  }
  if (hasAccount(analysis, 'to')) return LIKELY_CREDIT;
  // "Your payment" with no payee can repay a card.
  return hasAnyCue(cues, ['own', 'card']) && !cues.has('send') ? LIKELY_DEBIT : DEBIT;
}

/** With no verb, a merchant, a card, a bill or a fee implies spending. */
function readContext(analysis: AlertAnalysis): DirectionReading | undefined {
  const { cues, allCues, selection } = analysis;
  const hasBareName = hasNameAt(analysis, 'line', 'afterAmount', 'afterCard');
  if (hasNameAt(analysis, 'at', 'nameLabel') || selection?.amount.role === 'fee') return DEBIT;
  if (cues.has('transaction') && (hasAnyCue(allCues, ['card', 'atm']) || hasNameAt(analysis, 'with'))) return DEBIT;
  if (allCues.has('card') && hasAccountDigits(analysis) && hasBareName) return DEBIT;
  if (hasNameAt(analysis, 'from') && !allCues.has('card')) return LIKELY_CREDIT;
  return hasAnyCue(allCues, ['card', 'bill', 'transaction', 'atm']) || hasBareName || hasNameAt(analysis, 'to')
    ? LIKELY_DEBIT
    : undefined;
}

/** Ordered from the strongest evidence to the weakest. */
const DIRECTION_RULES = [
  readRefund,
  readCardRepayment,
  readOtherPersonsAction,
  readPostingVerb,
  readIncome,
  readSpending,
  readTopUp,
  readOwnAccountSide,
  readSign,
  readTransferParties,
  readPaymentParties,
  readContext,
];

export function findDirection(analysis: AlertAnalysis): DirectionReading | undefined {
  const sign = readSign(analysis);
  for (const readDirection of DIRECTION_RULES) {
    const reading = readDirection(analysis);
    if (!reading) continue;
    if (!sign) return reading;
    // A sign settles uncertain wording, and puts contrary wording in doubt.
    return reading.isCertain ? { ...reading, isCertain: reading.direction === sign.direction } : sign;
  }
  return undefined;
}
