import type { ParsedAlert } from '../records';
import { hasNameAt, type AlertAnalysis } from './analyzeAlert';
import { hasAnyCue } from './readSentences';
import { hasAnyTag, hasTag, isPhoneNumber } from './token';

export interface DirectionReading {
  direction: ParsedAlert['direction'];
  isCertain: boolean;
}

type DirectionRule = (analysis: AlertAnalysis) => DirectionReading | undefined;

const DEBIT: DirectionReading = { direction: 'debit', isCertain: true };
const CREDIT: DirectionReading = { direction: 'credit', isCertain: true };
const LIKELY_DEBIT: DirectionReading = { direction: 'debit', isCertain: false };
const LIKELY_CREDIT: DirectionReading = { direction: 'credit', isCertain: false };

function hasOwnAccount({ accounts }: AlertAnalysis, side: 'from' | 'to'): boolean {
  return accounts.some((account) => account.side === side && account.isOwn);
}

function hasAccount({ accounts }: AlertAnalysis, side: 'from' | 'to'): boolean {
  return accounts.some((account) => account.side === side && !account.isOtherParty && (account.isOwn || account.last4));
}

export function isRefund({ cues, allCues }: AlertAnalysis): boolean {
  const hasFailed = hasAnyCue(allCues, ['declined', 'negated', 'cancelled']);
  return hasAnyCue(hasFailed ? allCues : cues, ['refund', 'reversal']) || cues.has('cancelled');
}

export function isCardRepayment(analysis: AlertAnalysis): boolean {
  const { cues, accounts } = analysis;
  if (isRefund(analysis) || hasAnyCue(cues, ['earning', 'salary'])) return false;
  const isToCard = accounts.some(({ side, isCard }) => isCard && side === 'to');
  if (isToCard && cues.has('creditCard') && cues.has('deposit')) return true;
  if (hasNameAt(analysis, 'at', 'nameLabel', 'from', 'to') || hasAnyCue(cues, ['purchase', 'bill'])) return false;
  if (analysis.allCues.has('cardRepayment')) return true;
  if (cues.has('creditCard') && cues.has('credit')) return true;
  if (!cues.has('payment')) return false;
  if (cues.has('receivedFromUser')) return !hasNameAt(analysis, 'subject');
  const isFromCard = accounts.some(({ side, isCard }) => isCard && side === 'from');
  const startsWithCard = hasTag(analysis.tokens[0], 'card');
  return isToCard || (!isFromCard && (startsWithCard || (cues.has('card') && cues.has('receive'))));
}

const readRefund: DirectionRule = (analysis) => {
  if (!isRefund(analysis)) return undefined;
  const { cues, tokens } = analysis;
  const firstVerb = tokens.find((token) => hasAnyTag(token, ['debit', 'credit', 'deposit', 'refund', 'reversal']));
  // The reversal of a credit takes money out.
  if (cues.has('reversal') && cues.has('deposit') && !cues.has('purchase')) return LIKELY_DEBIT;
  if (cues.has('reversal') && hasTag(firstVerb, 'credit')) return LIKELY_CREDIT;
  const isOutgoing =
    (cues.has('debit') && hasOwnAccount(analysis, 'from')) || (cues.has('send') && hasNameAt(analysis, 'to'));
  const isUndone = tokens.some((token) => hasTag(token, 'past') && hasAnyTag(token, ['refund', 'reversal', 'credit']));
  return isOutgoing && !isUndone ? LIKELY_CREDIT : CREDIT;
};

const readCardRepayment: DirectionRule = (analysis) => {
  if (!isCardRepayment(analysis)) return undefined;
  const { cues, allCues } = analysis;
  if (cues.has('debit') || hasAccount(analysis, 'from')) return DEBIT;
  const [firstAccount, secondAccount] = analysis.accounts.filter(({ last4 }) => last4);
  if (secondAccount && !firstAccount?.isCard) return DEBIT;
  // A biller also writes "we received your payment", about money that the user spent.
  return allCues.has('card') && !cues.has('send') ? CREDIT : LIKELY_CREDIT;
};

const readPersonalVerb: DirectionRule = (analysis) => {
  const { cues } = analysis;
  if (cues.has('sentToUser')) return CREDIT;
  if (!cues.has('receivedFromUser')) return undefined;
  if (hasAnyCue(cues, ['salary', 'earning', 'deposit'])) return CREDIT;
  return hasNameAt(analysis, 'subject') ? DEBIT : LIKELY_CREDIT;
};

const readPostingVerb: DirectionRule = (analysis) => {
  const { cues, tokens, accounts } = analysis;
  const isDebit = cues.has('debit');
  const isCredit = cues.has('credit') || cues.has('receive');
  if (!isCredit) return isDebit ? DEBIT : undefined;
  const isFromOwn = hasOwnAccount(analysis, 'from');
  const isToOwn = hasOwnAccount(analysis, 'to');
  if (isFromOwn && !isToOwn) return isDebit ? DEBIT : LIKELY_DEBIT;
  if (isDebit) {
    const firstVerb = tokens.find((token) => hasAnyTag(token, ['debit', 'credit', 'receive']));
    return hasTag(firstVerb, 'debit') ? LIKELY_DEBIT : LIKELY_CREDIT;
  }
  if (isToOwn) return CREDIT;
  if (cues.has('otherParty') && accounts.every(({ isOwn }) => !isOwn) && !hasNameAt(analysis, 'from'))
    return LIKELY_DEBIT;
  return cues.has('purchase') && !cues.has('earning') ? LIKELY_DEBIT : CREDIT;
};

const readKind: DirectionRule = (analysis) => {
  const { cues } = analysis;
  const isFromOwn = hasOwnAccount(analysis, 'from');
  if (hasAnyCue(cues, ['salary', 'earning', 'deposit']) && !isFromOwn) {
    const isOutgoing =
      cues.has('purchase') || (hasAnyCue(cues, ['send', 'payment', 'transfer']) && hasNameAt(analysis, 'to', 'object'));
    return isOutgoing ? LIKELY_CREDIT : CREDIT;
  }
  if (hasAnyCue(cues, ['purchase', 'withdrawal'])) return DEBIT;
  if (cues.has('airtime')) return cues.has('wallet') && !isFromOwn ? LIKELY_DEBIT : DEBIT;
  if (!cues.has('topup')) return undefined;
  if (analysis.tokens.some(isPhoneNumber) && !hasOwnAccount(analysis, 'to'))
    return cues.has('from') ? DEBIT : LIKELY_DEBIT;
  if (isFromOwn && !hasOwnAccount(analysis, 'to')) return analysis.accounts[0]?.side === 'from' ? LIKELY_DEBIT : CREDIT;
  return hasAnyCue(cues, ['account', 'card']) ? CREDIT : LIKELY_CREDIT;
};

const readOwnAccountSide: DirectionRule = (analysis) => {
  const isToOwn = hasOwnAccount(analysis, 'to');
  if (hasOwnAccount(analysis, 'from')) return isToOwn ? LIKELY_DEBIT : DEBIT;
  if (!isToOwn) return undefined;
  return hasNameAt(analysis, 'at') || analysis.cues.has('bill') ? LIKELY_DEBIT : CREDIT;
};

const readSign: DirectionRule = ({ selection }) => {
  if (!selection?.amount.sign) return undefined;
  return selection.amount.sign === '-' ? DEBIT : CREDIT;
};

/** In a transfer, the bank shows the user by account digits and the other party by name. */
const readParties: DirectionRule = (analysis) => {
  const { cues } = analysis;
  if (!hasAnyCue(cues, ['transfer', 'send', 'payment'])) return undefined;
  const isToName = hasNameAt(analysis, 'to', 'object');
  const isFromName = hasNameAt(analysis, 'from');
  if (isToName && isFromName) return cues.has('send') ? DEBIT : LIKELY_DEBIT;
  if (isToName) return DEBIT;
  if (isFromName && cues.has('transfer'))
    return hasAccount(analysis, 'to') || (!hasAccount(analysis, 'from') && !cues.has('send')) ? CREDIT : LIKELY_CREDIT;
  if (isFromName && !cues.has('send') && !cues.has('card') && !cues.has('bill')) return LIKELY_CREDIT;
  if (!cues.has('transfer')) return DEBIT;
  if (hasAccount(analysis, 'from')) return hasAccount(analysis, 'to') && !cues.has('completed') ? LIKELY_DEBIT : DEBIT;
  if (hasAccount(analysis, 'to')) return cues.has('completed') ? LIKELY_DEBIT : LIKELY_CREDIT;
  return cues.has('send') ? DEBIT : LIKELY_DEBIT;
};

/** With no verb, a merchant, a card, a bill or a fee implies spending. */
const readSpendingContext: DirectionRule = (analysis) => {
  const { cues, allCues, selection } = analysis;
  if (hasNameAt(analysis, 'at', 'nameLabel') || selection?.amount.role === 'fee') return DEBIT;
  if (cues.has('transaction') && (hasAnyCue(allCues, ['card', 'atm']) || hasNameAt(analysis, 'with'))) return DEBIT;
  if (hasNameAt(analysis, 'from') && !allCues.has('card')) return LIKELY_CREDIT;
  return hasAnyCue(allCues, ['card', 'bill', 'transaction', 'atm']) || hasNameAt(analysis, 'to', 'line', 'afterAmount')
    ? LIKELY_DEBIT
    : undefined;
};

/** Ordered from the strongest evidence to the weakest. */
const DIRECTION_RULES = [
  readRefund,
  readCardRepayment,
  readPersonalVerb,
  readPostingVerb,
  readKind,
  readOwnAccountSide,
  readSign,
  readParties,
  readSpendingContext,
];

export function findDirection(analysis: AlertAnalysis): DirectionReading | undefined {
  for (const readDirection of DIRECTION_RULES) {
    const reading = readDirection(analysis);
    if (reading) return reading;
  }
  return undefined;
}
