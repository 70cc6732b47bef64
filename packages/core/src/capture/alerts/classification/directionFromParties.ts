import type { AlertAnalysis } from '../analysis/analyzeAlert';
import { hasAccount, hasAccountDigits, hasFee, hasNameAt, hasOwnAccount } from '../analysis/evidence';
import { hasAnyCue } from '../analysis/readSentences';
import { isCapitalized } from '../tokens/token';
import { CREDIT, DEBIT, LIKELY_CREDIT, LIKELY_DEBIT, type DirectionReading } from './directionReading';

/** With the digits of both sides, a debit of the source describes the transfer whichever account the alert is for. */
function isTransferBetweenNumberedAccounts({ cues, accounts }: AlertAnalysis): boolean {
  const sides = accounts.filter(({ last4 }) => last4).map(({ side }) => side);
  return cues.has('transfer') && cues.has('completed') && sides.includes('from') && sides.includes('to');
}

export function readOwnAccountSide(analysis: AlertAnalysis): DirectionReading | undefined {
  const { cues } = analysis;
  const isToOwn = hasOwnAccount(analysis, 'to');
  if (hasOwnAccount(analysis, 'from'))
    return isToOwn && !isTransferBetweenNumberedAccounts(analysis) ? LIKELY_DEBIT : DEBIT;
  if (!isToOwn) return undefined;
  // A fee or a plain "transaction" is also posted "to your account".
  if (hasNameAt(analysis, 'at') || cues.has('bill') || analysis.selection?.amount.role === 'fee') return LIKELY_DEBIT;
  if (!hasAnyCue(cues, ['transfer', 'send', 'amount'])) return LIKELY_CREDIT;
  // A source that is shown only by its digits can be another of the user's accounts.
  return hasAccount(analysis, 'from') && !hasNameAt(analysis, 'from') ? LIKELY_CREDIT : CREDIT;
}

export function readSign({ selection }: AlertAnalysis): DirectionReading | undefined {
  if (!selection?.amount.sign) return undefined;
  return selection.amount.sign === '-' ? DEBIT : CREDIT;
}

function isSentByOtherPerson(analysis: AlertAnalysis): boolean {
  const isNamed = hasNameAt(analysis, 'subject', 'by') || analysis.cues.has('thirdPerson');
  return isNamed && !hasNameAt(analysis, 'at', 'to') && !hasOwnAccount(analysis, 'from');
}

/** A bank shows the user by account digits and the other party by name. */
export function readTransferParties(analysis: AlertAnalysis): DirectionReading | undefined {
  const { cues } = analysis;
  if (!cues.has('transfer')) return undefined;
  if (isSentByOtherPerson(analysis)) return LIKELY_CREDIT;
  const isFromName = hasNameAt(analysis, 'from');
  const isFromAccount = hasAccount(analysis, 'from');
  const isToAccount = hasAccount(analysis, 'to');
  if (hasNameAt(analysis, 'to', 'object')) return isFromName && !cues.has('send') ? LIKELY_DEBIT : DEBIT;
  if (isFromName)
    return isToAccount || (!isFromAccount && !cues.has('posted') && !cues.has('own')) ? CREDIT : LIKELY_CREDIT;
  if (isFromAccount) return isToAccount && !hasAnyCue(cues, ['completed', 'ownTransfer']) ? LIKELY_DEBIT : DEBIT;
  // The sender of a transfer pays its fee.
  if (cues.has('completed') && hasFee(analysis)) return DEBIT;
  if (isToAccount) return cues.has('completed') ? LIKELY_DEBIT : LIKELY_CREDIT;
  return cues.has('send') ? DEBIT : LIKELY_DEBIT;
}

export function readPaymentParties(analysis: AlertAnalysis): DirectionReading | undefined {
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
  // A payment with no payee can repay a card.
  if (cues.has('card') && hasAnyCue(cues, ['for', 'creditCard']) && !hasNameAt(analysis, 'for', 'afterAmount'))
    return LIKELY_CREDIT;
  return hasAnyCue(cues, ['own', 'card']) && !cues.has('send') ? LIKELY_DEBIT : DEBIT;
}

/** True when the amount's sentence opens with words that could be a verb that the vocabulary lacks. */
function hasUnknownLead({ tokens, selection }: AlertAnalysis): boolean {
  const lead = tokens.slice(selection?.sentence.firstIndex, selection?.amount.firstIndex);
  return lead.some((token) => token.kind === 'word' && token.tags.length === 0 && !isCapitalized(token));
}

/** With no verb, a merchant, a card, a bill or a fee implies spending. */
export function readContext(analysis: AlertAnalysis): DirectionReading | undefined {
  const { cues, allCues, selection } = analysis;
  const hasBareName = hasNameAt(analysis, 'line', 'afterAmount', 'afterCard');
  if (selection?.amount.role === 'fee') return DEBIT;
  if (hasNameAt(analysis, 'at', 'nameLabel'))
    return hasUnknownLead(analysis) && !cues.has('transaction') ? LIKELY_DEBIT : DEBIT;
  if (cues.has('transaction') && (hasAnyCue(allCues, ['card', 'atm']) || hasNameAt(analysis, 'with'))) return DEBIT;
  if ((allCues.has('card') || cues.has('with')) && hasAccountDigits(analysis) && hasBareName) return DEBIT;
  if (hasAccount(analysis, 'from')) return LIKELY_DEBIT;
  if (hasNameAt(analysis, 'from') && !allCues.has('card')) return LIKELY_CREDIT;
  return hasAnyCue(allCues, ['card', 'bill', 'transaction', 'atm']) || hasBareName || hasNameAt(analysis, 'to')
    ? LIKELY_DEBIT
    : undefined;
}
