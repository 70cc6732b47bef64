import type { ParsedAlert } from '@safi/core/records';

import type { AlertAnalysis } from './analysis/analyzeAlert';
import type { AccountMention } from './analysis/findAccounts';
import { calculateConfidence } from './classification/calculateConfidence';
import { findDirection } from './classification/findDirection';
import type { SenderIdentity } from './classification/identifySender';
import type { AlertFields } from './fields/buildParsedAlert';
import { readMoneyFields } from './fields/readMoneyFields';
import { selectAccounts } from './fields/selectAccounts';
import { selectCounterparty } from './fields/selectCounterparty';
import type { Evidence } from './rules/ruleTable';
import { CREDIT_TYPE_RULES, DEBIT_TYPE_RULES } from './rules/typeRules';
import { hasTag } from './tokens/token';

interface TransactionReading extends AlertFields {
  confidence: number;
}

function isOnCreditCard(
  { cues }: AlertAnalysis,
  own: AccountMention | undefined,
  { direction, type, isCardRepayment }: Pick<ParsedAlert, 'direction' | 'type' | 'isCardRepayment'>,
): boolean {
  if (own?.isCreditCard) return true;
  // The credit card of an outgoing transfer is its destination.
  if (direction === 'debit' && type === 'transfer') return false;
  const canBeCard = own === undefined || own.isCard === true || (own.isInstrument === true && !cues.has('account'));
  return cues.has('creditCard') && (canBeCard || isCardRepayment === true);
}

function hasDebitCard({ allCues, tokens, remarkIndexes }: AlertAnalysis): boolean {
  return (
    allCues.has('debitCard') && tokens.some((token, index) => hasTag(token, 'debitCard') && !remarkIndexes.has(index))
  );
}

/** Returns undefined when the amount or the direction cannot be read. */
export function readTransaction(
  text: string,
  evidence: Evidence,
  sender: SenderIdentity,
): TransactionReading | undefined {
  const money = readMoneyFields(evidence, sender.localCurrencies);
  const direction = findDirection(evidence);
  const typeRules = direction?.direction === 'credit' ? CREDIT_TYPE_RULES : DEBIT_TYPE_RULES;
  const classification = direction && typeRules.findResult(evidence);
  if (!money || !classification) return undefined;

  const { amount, billed, fee, balance, availableLimit } = money;
  const { confidence, isDirectionUnsure } = calculateConfidence(evidence, money, direction);
  const movement = { direction: direction.direction, ...classification };
  const { own, counterpart } = selectAccounts(evidence.accounts, movement);
  const isCreditCard = isOnCreditCard(evidence, own, movement);
  return {
    values: {
      amountMinor: amount.money.amountMinor,
      currency: amount.money.currency,
      billed: billed?.money,
      fee: fee?.money,
      balance: balance?.money,
      availableLimit: availableLimit?.money,
      last4: own?.last4?.digits,
      counterpartLast4: counterpart?.last4?.digits,
      creditLimit: money.creditLimit?.money,
      isCreditCard: isCreditCard || undefined,
      isDebitCard:
        (!isCreditCard && !counterpart?.isCard && !movement.isCardRepayment && hasDebitCard(evidence)) || undefined,
      isHold: evidence.cues.has('hold') || undefined,
      isDirectionUnsure: isDirectionUnsure || undefined,
      ...movement,
    },
    spans: {
      amount: amount.span,
      billed: billed?.span,
      fee: fee?.span,
      balance: balance?.span,
      availableLimit: availableLimit?.span,
      last4: own?.last4,
      merchant: selectCounterparty(text, evidence, movement, sender.userCountry),
    },
    confidence,
  };
}
