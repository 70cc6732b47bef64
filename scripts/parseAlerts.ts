import { parseAlert, type AlertResult } from '@safi/core/alerts';
import { formatDecimal, type Money } from '@safi/core/money';
import { captureSchema, countrySchema } from '@safi/core/records';
import { z } from 'zod';

import { transformJsonLines } from './jsonLines';

const inputSchema = z.object({
  text: z.string(),
  sender: z.string().nullish(),
  channel: captureSchema.shape.channel.default('sms'),
  country: countrySchema,
  receivedAt: z.coerce.date().default(() => new Date()),
});

function formatAmount(money: Money | undefined): string | null {
  return money ? formatDecimal(money.amountMinor, money.currency) : null;
}

function formatResult(result: AlertResult): object {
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

transformJsonLines(inputSchema, ({ text, sender, channel, country, receivedAt }) =>
  formatResult(parseAlert({ text, sender: sender ?? '', channel, receivedAt: receivedAt.getTime() }, { country })),
);
