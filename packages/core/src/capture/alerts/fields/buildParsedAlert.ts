import { normalizeDigits, type TextSpan } from '@safi/core/language';
import { MAX_NAME_LENGTH, type AlertField, type ParsedAlert } from '@safi/core/records';
import { cleanMerchantName } from '@safi/core/reference';

import type { Alert } from '../alert';
import type { SenderIdentity } from '../classification/identifySender';
import type { AlertToken } from '../tokens/token';
import { findReference } from './findReference';
import { resolveTime } from './resolveTime';

export interface AlertFields {
  values: Omit<ParsedAlert, 'spans' | 'merchant' | 'reference'>;
  spans: Partial<Record<AlertField, TextSpan>>;
}

/** A card network pads the merchant's name with spaces before the city. */
const PADDING_AND_REST = /\s{3}[^]*/;
const PLAIN_WORDS = /^[!-~]+( [!-~]+)*$/;

function readText(text: string, { start, end }: TextSpan): string {
  const value = text.slice(start, end);
  if (PLAIN_WORDS.test(value)) return value.slice(0, MAX_NAME_LENGTH);
  return normalizeDigits(value)
    .replace(/\p{Cf}/gu, '')
    .replace(PADDING_AND_REST, '')
    .replace(/\s+/g, ' ')
    .slice(0, MAX_NAME_LENGTH);
}

export function readMerchant(text: string, span: TextSpan | undefined): string | undefined {
  return span && (cleanMerchantName(readText(text, span)) || undefined);
}

/** Firestore refuses `undefined` values. */
export function assignDefined(target: Record<string, unknown>, source: Record<string, unknown>): void {
  for (const key in source) {
    if (source[key] !== undefined) target[key] = source[key];
  }
}

function listSpans(spanByField: AlertFields['spans']): ParsedAlert['spans'] {
  const spans: ParsedAlert['spans'] = [];
  for (const field of Object.keys(spanByField) as AlertField[]) {
    const span = spanByField[field];
    if (span) spans.push({ field, start: span.start, end: span.end });
  }
  return spans;
}

/** Completes the fields that a pattern or the general parser found with the merchant's name, the reference and the time. */
export function buildParsedAlert(
  alert: Alert,
  tokens: readonly AlertToken[],
  sender: SenderIdentity,
  { values, spans }: AlertFields,
): ParsedAlert {
  const time = resolveTime(tokens, alert, sender);
  const reference = findReference(tokens);
  const { direction, type, amountMinor, currency } = values;
  const parsed: ParsedAlert = {
    direction,
    type,
    amountMinor,
    currency,
    spans: [...listSpans(spans), ...listSpans({ time, reference })],
  };
  assignDefined(parsed, values);
  assignDefined(parsed, {
    merchant: readMerchant(alert.text, spans.merchant),
    reference: reference && readText(alert.text, reference),
    occurredAt: time?.occurredAt,
    institutionId: sender.institutionId,
  } satisfies Partial<ParsedAlert>);
  return parsed;
}
