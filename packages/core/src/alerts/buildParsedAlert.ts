import { cleanMerchantName } from '../merchants';
import { MAX_NAME_LENGTH, type AlertField, type ParsedAlert } from '../records';
import { normalizeDigits, type TextSpan } from '../text';

type FieldValues = Omit<ParsedAlert, 'spans' | 'merchant' | 'reference'>;
type FieldSpans = Partial<Record<AlertField, TextSpan>>;

/** A card network pads the merchant's name with spaces before the city. */
const PADDING_AND_REST = /\s{3}[^]*/;

function readText(text: string, span: TextSpan): string {
  return normalizeDigits(text.slice(span.start, span.end))
    .replace(/\p{Cf}/gu, '')
    .replace(PADDING_AND_REST, '')
    .replace(/\s+/g, ' ')
    .slice(0, MAX_NAME_LENGTH);
}

/** Reads the merchant and the reference from `text`, and omits absent fields, since Firestore refuses `undefined`. */
export function buildParsedAlert(text: string, values: FieldValues, spanByField: FieldSpans): ParsedAlert {
  const parsed: ParsedAlert = {
    ...values,
    merchant: spanByField.merchant && (cleanMerchantName(readText(text, spanByField.merchant)) || undefined),
    reference: spanByField.reference && readText(text, spanByField.reference),
    spans: (Object.keys(spanByField) as AlertField[]).flatMap((field) => {
      const span = spanByField[field];
      return span ? { field, start: span.start, end: span.end } : [];
    }),
  };
  return Object.fromEntries(Object.entries(parsed).filter((entry) => entry[1] !== undefined)) as ParsedAlert;
}
