import { MAX_ALERT_LENGTH } from '../records';
import type { Alert, AlertContext, AlertResult } from './alert';
import { analyzeAlert, type AlertAnalysis } from './analyzeAlert';
import { buildParsedAlert } from './buildParsedAlert';
import { classifyTransaction } from './classifyTransaction';
import { findDirection } from './findDirection';
import { findReference } from './findReference';
import { findRejection } from './findRejection';
import { identifySender, type SenderIdentity } from './identifySender';
import { readMoneyFields } from './readMoneyFields';
import { resolveTime } from './resolveTime';
import { scoreConfidence } from './scoreConfidence';
import { selectAccounts } from './selectAccounts';
import { selectCounterparty } from './selectCounterparty';

const UNPARSEABLE: AlertResult = { isTransaction: false, reason: 'unparseable' };

function readTransaction(alert: Alert, analysis: AlertAnalysis, sender: SenderIdentity): AlertResult {
  const money = readMoneyFields(analysis, sender.localCurrencies);
  const direction = findDirection(analysis);
  if (!money || !direction) return UNPARSEABLE;

  const movement = { direction: direction.direction, ...classifyTransaction(analysis, direction.direction) };
  const { own, counterpart } = selectAccounts(analysis.accounts, movement);
  const time = resolveTime(analysis.tokens, alert.receivedAt, sender.timeZone);
  const values = {
    ...movement,
    ...money.amount.money,
    billed: money.billed?.money,
    fee: money.fee?.money,
    balance: money.balance?.money,
    availableLimit: money.availableLimit?.money,
    last4: own?.last4?.digits,
    counterpartLast4: counterpart?.last4?.digits,
    isCreditCard: (own?.isCard && analysis.cues.has('creditCard') && !counterpart) || own?.isCreditCard,
    occurredAt: time?.occurredAt,
    institutionId: sender.institutionId,
  };
  const parsed = buildParsedAlert(alert.text, values, {
    amount: money.amount.span,
    billed: money.billed?.span,
    fee: money.fee?.span,
    balance: money.balance?.span,
    availableLimit: money.availableLimit?.span,
    last4: own?.last4,
    merchant: selectCounterparty(analysis, movement),
    reference: findReference(analysis.tokens),
    time,
  });
  return {
    isTransaction: true,
    parsed,
    confidence: scoreConfidence({ analysis, money, direction, senderKind: sender.kind }),
  };
}

/** Reads a bank's SMS or notification. Any text gives a result, in time linear in its length. */
export function parseAlert(alert: Alert, context: AlertContext): AlertResult {
  if (alert.text.length > MAX_ALERT_LENGTH) return UNPARSEABLE;
  const analysis = analyzeAlert(alert.text);
  const reason = findRejection(analysis);
  return reason
    ? { isTransaction: false, reason }
    : readTransaction(alert, analysis, identifySender(alert.sender, context));
}
