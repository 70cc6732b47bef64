import type { AlertResult } from '@safi/core/capture';
import { formatDecimal, type Money } from '@safi/core/money';

function formatAmount(money: Money | undefined): string | null {
  return money ? formatDecimal(money.amountMinor, money.currency) : null;
}

/** Returns `result` as one flat object, with amounts as decimal strings. */
export function formatAlertResult(result: AlertResult): object {
  if (!result.isTransaction) return result;
  const { amountMinor, billed, fee, balance, availableLimit, occurredAt, spans, ...fields } = result.parsed;
  return {
    isTransaction: true,
    ...fields,
    amount: formatAmount(result.parsed),
    billedAmount: formatAmount(billed),
    billedCurrency: billed?.currency,
    fee: formatAmount(fee),
    balance: formatAmount(balance ?? availableLimit),
    occurredAt: occurredAt === undefined ? null : new Date(occurredAt).toISOString(),
    confidence: result.confidence,
  };
}
