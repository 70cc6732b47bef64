import { AUTO_POST_CONFIDENCE, type AlertResult } from '@safi/core/capture';
import { formatDecimal, type Money } from '@safi/core/money';
import type { AlertNotice } from '@safi/core/records';

function formatAmount(money: Money | undefined): string | null {
  return money ? formatDecimal(money.amountMinor, money.currency) : null;
}

function formatInstant(instant: number | undefined): string | null {
  return instant === undefined ? null : new Date(instant).toISOString();
}

function formatNotice({ balance, availableLimit, creditLimit, occurredAt, ...fields }: AlertNotice): object {
  const bill = {
    total: formatAmount(fields.total),
    minimum: formatAmount(fields.minimum),
    dueDate: fields.dueDate ?? null,
  };
  return {
    notice: {
      ...fields,
      ...bill,
      balance: formatAmount(balance ?? availableLimit),
      creditLimit: formatAmount(creditLimit),
      occurredAt: formatInstant(occurredAt),
    },
    cardStatement: fields.kind === 'cardStatement' ? bill : undefined,
  };
}

/** Returns `result` as one flat object, with amounts as decimal strings. */
export function formatAlertResult(result: AlertResult): object {
  if (!result.isTransaction)
    return { ...result, isConfident: false, ...(result.notice && formatNotice(result.notice)) };
  const { amountMinor, billed, fee, balance, availableLimit, creditLimit, occurredAt, spans, ...fields } =
    result.parsed;
  return {
    isTransaction: true,
    ...fields,
    amount: formatAmount(result.parsed),
    billedAmount: formatAmount(billed),
    billedCurrency: billed?.currency,
    fee: formatAmount(fee),
    balance: formatAmount(balance ?? availableLimit),
    creditLimit: formatAmount(creditLimit),
    occurredAt: formatInstant(occurredAt),
    confidence: result.confidence,
    isConfident: result.confidence >= AUTO_POST_CONFIDENCE,
  };
}
