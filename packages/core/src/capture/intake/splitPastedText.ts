import type { Instant } from '@safi/core/calendar';
import { MAX_ALERT_LENGTH } from '@safi/core/records';

import type { Alert, AlertContext } from '../alerts/alert';
import { inferDateOrders } from '../alerts/fields/inferDateOrders';
import { parseAlert } from '../alerts/parseAlert';
import { AUTO_POST_CONFIDENCE } from '../confidence';
import { inferPastedTimes } from './inferPastedTimes';

export const MAX_PASTE_LENGTH = 100_000;

const BLANK_LINES = /\n\s*\n/;
/** A line of a multi-line alert, such as "Amount: SAR 50". */
const FIELD_LINE = /^[^:\p{Nd}]{1,30}:(?:\s*\S+){0,4}$/u;
const MIN_MESSAGE_WORD_COUNT = 4;

/** `detail` is a part that is no message on its own, such as a title, a balance or an advertisement. */
type PartKind = 'transaction' | 'otherMessage' | 'detail';
type Classifier = (text: string) => PartKind;

function classifyPart(text: string, receivedAt: Instant, context: AlertContext, isLine: boolean): PartKind {
  if (text.length > MAX_ALERT_LENGTH) return 'otherMessage';
  const result = parseAlert({ text, sender: '', channel: 'share', receivedAt }, context);
  if (result.isTransaction) return !isLine || result.confidence >= AUTO_POST_CONFIDENCE ? 'transaction' : 'detail';
  // A line that states a balance or a due date belongs to the receipt above it.
  if (result.notice && !isLine) return 'otherMessage';
  return result.reason === 'otp' || result.reason === 'declined' || result.reason === 'unparseable'
    ? 'otherMessage'
    : 'detail';
}

/** Starts a message at each part that is one. A detail joins the message before it, or else the first message. */
function joinParts(parts: string[], separator: string, classify: Classifier): string[] {
  const messages: string[][] = [[]];
  let hasMessage = false;
  for (const part of parts.map((text) => text.trim()).filter(Boolean)) {
    const isMessage = classify(part) !== 'detail';
    if (isMessage && hasMessage) messages.push([]);
    hasMessage ||= isMessage;
    messages.at(-1)?.push(part);
  }
  return messages.map((message) => message.join(separator)).filter(Boolean);
}

function isSentence(line: string): boolean {
  return line.split(/\s+/).length >= MIN_MESSAGE_WORD_COUNT && !FIELD_LINE.test(line);
}

function findStatedTime(alert: Alert, context: AlertContext): Instant | undefined {
  if (alert.text.length > MAX_ALERT_LENGTH) return undefined;
  const result = parseAlert(alert, context);
  return (result.isTransaction ? result.parsed : result.notice)?.occurredAt;
}

/**
 * Returns the one or many messages of a paste, separated by blank lines or one on each line.
 * `receivedAt` is `now`, except for an undated message that its neighbours date.
 * Throws a `RangeError` for a text longer than `MAX_PASTE_LENGTH`.
 */
export function splitPastedText(text: string, now: Instant, context: AlertContext): Alert[] {
  if (text.length > MAX_PASTE_LENGTH) throw new RangeError(`text.length must be at most ${MAX_PASTE_LENGTH}`);
  const classifyParagraph: Classifier = (paragraph) => classifyPart(paragraph, now, context, false);
  const classifyLine: Classifier = (line) => (isSentence(line) ? classifyPart(line, now, context, true) : 'detail');
  const messages = joinParts(text.replace(/\r\n?/g, '\n').split(BLANK_LINES), '\n\n', classifyParagraph).flatMap(
    (message) => {
      const lineMessages = joinParts(message.split('\n'), '\n', classifyLine);
      return lineMessages.length > 1 ? lineMessages : [message];
    },
  );
  const dateOrders = inferDateOrders(messages);
  // Distinct times keep the order, and give two equal messages distinct capture ids.
  const alerts = messages.map((message, index): Alert => ({
    text: message,
    sender: '',
    channel: 'share',
    receivedAt: now - (messages.length - 1 - index),
    dateOrder: dateOrders[index],
  }));
  const inferredTimes = inferPastedTimes(alerts.map((alert) => findStatedTime(alert, context)));
  return alerts.map((alert, index) => ({
    ...alert,
    receivedAt: Math.min(alert.receivedAt, inferredTimes[index] ?? now),
  }));
}
