import { cleanMerchantName } from '../merchants';
import { MAX_NAME_LENGTH, type AlertField, type ParsedAlert } from '../records';
import { normalizeDigits, type TextSpan } from '../text';

export interface AlertFields {
  values: Omit<ParsedAlert, 'spans' | 'merchant' | 'reference'>;
  spans: Partial<Record<AlertField, TextSpan>>;
}

/** A card network pads the merchant's name with spaces before the city. */
const PADDING_AND_REST = /\s{3}[^]*/;

function readText(text: string, { start, end }: TextSpan): string {
  return normalizeDigits(text.slice(start, end))
    .replace(/\p{Cf}/gu, '')
    .replace(PADDING_AND_REST, '')
    .replace(/\s+/g, ' ')
    .slice(0, MAX_NAME_LENGTH);
}

/** Reads the merchant and the reference from `text`, and omits absent fields, since Firestore refuses `undefined`. */
export function buildParsedAlert(text: string, { values, spans }: AlertFields): ParsedAlert {
  const parsed: ParsedAlert = {
    ...values,
    merchant: spans.merchant && (cleanMerchantName(readText(text, spans.merchant)) || undefined),
    reference: spans.reference && readText(text, spans.reference),
    spans: (Object.keys(spans) as AlertField[]).flatMap((field) => {
      const span = spans[field];
      return span ? { field, start: span.start, end: span.end } : [];
    }),
  };
  return Object.fromEntries(Object.entries(parsed).filter((entry) => entry[1] !== undefined)) as ParsedAlert;
}
