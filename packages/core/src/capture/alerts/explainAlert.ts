import { MAX_ALERT_LENGTH } from '@safi/core/records';

import type { Alert, AlertContext } from './alert';
import { analyzeAlert } from './analysis/analyzeAlert';
import { parseAlert } from './parseAlert';
import { CONFIDENCE_RULES } from './rules/confidenceRules';
import { CREDIT_CONFLICT_RULES, DIRECTION_RULES } from './rules/directionRules';
import { PERSONAL_MESSAGE_RULES } from './rules/personalMessageRules';
import { REJECTION_RULES } from './rules/rejectionRules';
import { REPAYMENT_RULES } from './rules/repaymentRules';
import { CREDIT_TYPE_RULES, DEBIT_TYPE_RULES } from './rules/typeRules';
import { getRangeSpan, type TokenRange } from './tokens/token';

interface AlertExplanation {
  /** Each token's text with its tags, or else its kind. */
  tokens: string[];
  /** Each amount with its role. */
  amounts: string[];
  /** Each account's digits with its side and flags. */
  accounts: string[];
  /** Each name with its position. */
  names: string[];
  /** The ids of the deciding rules, in the order in which they applied. */
  rules: string[];
}

export function listAlertRuleIds(): string[] {
  return [
    REJECTION_RULES,
    PERSONAL_MESSAGE_RULES,
    REPAYMENT_RULES,
    DIRECTION_RULES,
    CREDIT_CONFLICT_RULES,
    CREDIT_TYPE_RULES,
    DEBIT_TYPE_RULES,
    CONFIDENCE_RULES,
  ].flatMap(({ ruleIds }) => ruleIds);
}

/** Describes how `parseAlert` reads `alert`. */
export function explainAlert(alert: Alert, context: AlertContext): AlertExplanation {
  const ruleIds: string[] = [];
  parseAlert(alert, context, ruleIds);
  const { tokens, amounts, accounts, names } = analyzeAlert(alert.text.slice(0, MAX_ALERT_LENGTH));
  function readRange(range: TokenRange): string {
    const { start, end } = getRangeSpan(tokens, range);
    return alert.text.slice(start, end);
  }
  return {
    tokens: tokens.map(
      ({ start, end, tags, currencies = [], kind }) =>
        `${alert.text.slice(start, end)}: ${[...tags, ...currencies].join(' ') || kind}`,
    ),
    amounts: amounts.map((amount) => `${readRange(amount)}: ${amount.role}`),
    accounts: accounts.map(({ last4, side = 'noSide', ...flags }) => {
      const flagNames = Object.entries(flags).flatMap(([name, isSet]) => (isSet ? [name] : []));
      return `${last4?.digits ?? 'no digits'}: ${[side, ...flagNames].join(' ')}`;
    }),
    names: names.map((name) => `${readRange(name)}: ${name.position}`),
    rules: [...new Set(ruleIds)],
  };
}
