import { findInstitution } from '../institutions';
import type { ParsedAlert } from '../records';
import type { TextSpan } from '../text';
import type { AlertAnalysis } from './analyzeAlert';
import type { AlertFields } from './buildParsedAlert';
import { classifyTransaction } from './classifyTransaction';
import type { AccountMention } from './findAccounts';
import { findDirection } from './findDirection';
import type { SenderIdentity } from './identifySender';
import { readMoneyFields } from './readMoneyFields';
import { scoreConfidence } from './scoreConfidence';
import { selectAccounts } from './selectAccounts';
import { selectCounterparty } from './selectCounterparty';

export interface TransactionReading extends AlertFields {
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
  const direction = findDirection(analysis);
  if (!money || !direction) return undefined;

  const { amount, billed, fee, balance, availableLimit } = money;
  const movement = { direction: direction.direction, ...classifyTransaction(analysis, direction.direction) };
  const { own, counterpart } = selectAccounts(analysis.accounts, movement);
  const isBankName = ({ start, end }: TextSpan): boolean =>
    findInstitution(text.slice(start, end), sender.userCountry) !== undefined;
  return {
    values: {
      ...movement,
      ...amount.money,
      billed: billed?.money,
      fee: fee?.money,
      balance: balance?.money,
      availableLimit: availableLimit?.money,
      last4: own?.last4?.digits,
      counterpartLast4: counterpart?.last4?.digits,
      isCreditCard: isOnCreditCard(analysis, own, movement) || undefined,
    },
    spans: {
      amount: amount.span,
      billed: billed?.span,
      fee: fee?.span,
      balance: balance?.span,
      availableLimit: availableLimit?.span,
      last4: own?.last4,
      merchant: selectCounterparty(analysis, movement, isBankName),
    },
    confidence: scoreConfidence({ analysis, money, direction, senderKind: sender.kind }),
  };
}
