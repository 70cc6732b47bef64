import { ApiError } from '@safi/core/api';
import { aiReadingSchema, findCandidateAmounts, type AiReading } from '@safi/core/capture';
import { normalizeDigits, type TextSpan } from '@safi/core/language';
import { currencySchema, last4Schema, nameSchema } from '@safi/core/records';
import { z } from 'zod';

import { parseProviderJson } from './parseProviderJson';

/** Replaces an unstated currency while amounts are compared: its three decimals fit every amount. */
const COMPARISON_CURRENCY = 'KWD';
const REQUIRED_DIRECTIONS: Partial<Record<AiReading['type'], AiReading['direction']>> = {
  expense: 'debit',
  atm: 'debit',
  income: 'credit',
};

const replySchema = z.discriminatedUnion('isTransaction', [
  z.object({ isTransaction: z.literal(false) }),
  aiReadingSchema
    .pick({ type: true, direction: true })
    .extend({
      isTransaction: z.literal(true),
      amount: z.union([nameSchema, z.number()]).transform(String),
      currency: currencySchema.nullish(),
      merchant: nameSchema.optional().catch(undefined),
      last4: last4Schema.optional().catch(undefined),
    })
    .refine(({ type, direction }) => direction === (REQUIRED_DIRECTIONS[type] ?? direction)),
]);

function findAmountSpan(text: string, amountText: string, defaultCurrency: string): TextSpan | undefined {
  const matches = findCandidateAmounts(text, defaultCurrency).filter(
    ({ amountMinor, currency }) => findCandidateAmounts(amountText, currency)[0]?.amountMinor === amountMinor,
  );
  // Of equal numbers, the longest span is the one that includes a currency.
  const [match] = matches.sort((first, second) => second.end - second.start - (first.end - first.start));
  return match && { start: match.start, end: match.end };
}

function findTextSpan(text: string, substring: string): TextSpan | undefined {
  const start = text.indexOf(substring);
  return start === -1 ? undefined : { start, end: start + substring.length };
}

/** Refuses a reply whose amount is not in `text`, and drops a merchant or card number that is not. */
export function parseAiReply(replyText: string, text: string): AiReading {
  // Models often wrap the object in a code fence or a sentence.
  const reply = parseProviderJson(replySchema, replyText.slice(replyText.indexOf('{'), replyText.lastIndexOf('}') + 1));
  if (!reply.isTransaction) throw new ApiError('aiNoTransaction');

  const { type, direction, amount, currency, merchant, last4 } = reply;
  const amountSpan = findAmountSpan(text, amount, currency ?? COMPARISON_CURRENCY);
  if (!amountSpan) throw new ApiError('aiInvalidReply', 'the amount of the reply does not occur in the text');
  return {
    type,
    direction,
    amountSpan,
    currency: currency ?? undefined,
    merchantSpan: merchant ? findTextSpan(text, merchant) : undefined,
    last4: last4 && normalizeDigits(text).includes(last4) ? last4 : undefined,
  };
}
