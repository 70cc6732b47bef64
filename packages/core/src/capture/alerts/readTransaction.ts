import type { ParsedAlert } from '@safi/core/records';

import type { AlertAnalysis } from './analysis/analyzeAlert';
import type { AccountMention } from './analysis/findAccounts';
import { calculateConfidence } from './classification/calculateConfidence';
import { classifyTransaction } from './classification/classifyTransaction';
import { readSenderDirection } from './classification/directionFromSender';
import { findDirection } from './classification/findDirection';
import type { SenderIdentity } from './classification/identifySender';
import type { AlertFields } from './fields/buildParsedAlert';
import { readMoneyFields } from './fields/readMoneyFields';
import { selectAccounts } from './fields/selectAccounts';
import { selectCounterparty } from './fields/selectCounterparty';

interface TransactionReading extends AlertFields {
  confidence: number;
}

function isOnCreditCard(
  { cues }: AlertAnalysis,
  own: AccountMention | undefined,
  { direction, type }: Pick<ParsedAlert, 'direction' | 'type'>,
): boolean {
  if (own?.isCreditCard) return true;
  // The credit card of an outgoing transfer is its destination.
  if (direction === 'debit' && type === 'transfer') return false;
  return cues.has('creditCard') && (own === undefined || own.isCard === true);
}

/** Returns undefined when the amount or the direction cannot be read. */
export function readTransaction(
  text: string,
  analysis: AlertAnalysis,
  sender: SenderIdentity,
): TransactionReading | undefined {
  const money = readMoneyFields(analysis, sender.localCurrencies);
  const direction = readSenderDirection(analysis, sender) ?? findDirection(analysis);
  if (!money || !direction) return undefined;

  const { amount, billed, fee, balance, availableLimit } = money;
  const movement = {
    direction: direction.direction,
    ...classifyTransaction(analysis, direction.direction, sender.institutionKind),
  };
  const { own, counterpart } = selectAccounts(analysis.accounts, movement);
  const isCreditCard = isOnCreditCard(analysis, own, movement);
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
      isDebitCard: (!isCreditCard && analysis.allCues.has('debitCard')) || undefined,
      isHold: analysis.cues.has('hold') || undefined,
      ...movement,
    },
    spans: {
      amount: amount.span,
      billed: billed?.span,
      fee: fee?.span,
      balance: balance?.span,
      availableLimit: availableLimit?.span,
      last4: own?.last4,
      merchant: selectCounterparty(text, analysis, movement, sender.userCountry),
    },
    confidence: calculateConfidence({ analysis, money, direction, senderKind: sender.kind }),
  };
}
