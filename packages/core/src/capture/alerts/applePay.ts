import type { Instant } from '@safi/core/calendar';
import { MAX_NAME_LENGTH, type Capture, type ParsedAlert } from '@safi/core/records';
import { getCountry } from '@safi/core/reference';

import { UNSURE_CONFIDENCE } from '../confidence';
import type { Alert, AlertContext, AlertResult } from './alert';
import { findCandidateAmounts } from './findCandidateAmounts';

/** What the Wallet trigger of Shortcuts passes. Any text can be empty. */
interface ApplePayTap {
  card: string;
  merchant: string;
  /** As the phone's locale writes it: "£4.20", "4,20 €". */
  amount: string;
  receivedAt: Instant;
}

const UNNAMED_CARD = 'Wallet';
const MINUS_SIGN = /[-−]/;

function getHeading(card: string): string {
  return `Apple Pay · ${card}`;
}

function toLine(text: string): string {
  return text.replace(/\s+/g, ' ').trim().slice(0, MAX_NAME_LENGTH).trim();
}

/** A tap is a notification from the card, with three lines: a heading, the amount and the merchant. */
export function buildApplePayAlert({ card, merchant, amount, receivedAt }: ApplePayTap): Alert {
  const sender = toLine(card) || UNNAMED_CARD;
  const text = [getHeading(sender), toLine(amount), toLine(merchant)].join('\n');
  return { channel: 'notification', sender, text, receivedAt };
}

export function isApplePayTap({ channel, sender, rawText }: Pick<Capture, 'channel' | 'sender' | 'rawText'>): boolean {
  return channel === 'notification' && sender !== '' && rawText.startsWith(getHeading(sender));
}

/** The trigger also fires for a declined payment, so a tap alone never looks right. */
export function parseApplePayTap({ text }: Alert, { country }: AlertContext): AlertResult {
  const [heading = '', amount = '', merchant] = text.split('\n');
  const [money] = findCandidateAmounts(amount, getCountry(country)?.currency ?? 'USD');
  if (!money || MINUS_SIGN.test(amount)) return { isTransaction: false, reason: 'unparseable' };

  const amountStart = heading.length + 1;
  const spans: ParsedAlert['spans'] = [{ field: 'amount', start: amountStart, end: amountStart + amount.length }];
  if (merchant) spans.push({ field: 'merchant', start: text.length - merchant.length, end: text.length });
  const { amountMinor, currency } = money;
  return {
    isTransaction: true,
    parsed: { direction: 'debit', type: 'expense', amountMinor, currency, merchant: merchant || undefined, spans },
    confidence: UNSURE_CONFIDENCE,
  };
}
