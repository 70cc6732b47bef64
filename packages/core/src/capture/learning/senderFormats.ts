import { parseAmount, type TextSpan } from '@safi/core/language';
import {
  deriveId,
  MAX_NAME_LENGTH,
  type Capture,
  type Draft,
  type ParsedAlert,
  type SenderFormat,
} from '@safi/core/records';
import { cleanMerchantName, getSenderKey } from '@safi/core/reference';

import type { AlertToken } from '../alerts/tokens/token';
import { tokenizeAlert } from '../alerts/tokens/tokenizeAlert';
import { isParsedCapture, type ParsedCapture } from '../captureFields';
import { UNSURE_CONFIDENCE } from '../confidence';

/** What the user tapped and picked for a text that could not be read. */
export interface FormatSample extends Pick<SenderFormat, 'type' | 'direction' | 'currency'> {
  amountSpan: TextSpan;
  merchantSpan?: TextSpan;
}

const NAME_TOKEN_KINDS: readonly AlertToken['kind'][] = ['word', 'code', 'url', 'symbol'];
const WORDING_WORD_COUNT = 8;
const TAUGHT_CONFIDENCE = 0.9;

/** Returns the nearest word before `start`, or '' at the start of the text. */
function getPrefix(tokens: AlertToken[], start: number): string {
  const word = tokens.findLast((token) => token.kind === 'word' && token.end <= start);
  return word?.text.slice(0, MAX_NAME_LENGTH) ?? '';
}

function hashWording(tokens: AlertToken[], merchantSpan: TextSpan | undefined): string {
  const fixedWords = tokens.filter(
    ({ kind, start, end }) =>
      kind === 'word' && !(merchantSpan && start >= merchantSpan.start && end <= merchantSpan.end),
  );
  return deriveId(...fixedWords.slice(0, WORDING_WORD_COUNT).map(({ text }) => text));
}

/** Returns the tokens that can start a field whose prefix is `prefix`. */
function listFieldStarts(tokens: AlertToken[], prefix: string): AlertToken[] {
  return tokens.filter(
    ({ kind, start }) => kind !== 'break' && kind !== 'symbol' && getPrefix(tokens, start) === prefix,
  );
}

function getOccurrenceIndex(tokens: AlertToken[], { start }: TextSpan): number {
  return listFieldStarts(tokens, getPrefix(tokens, start)).filter(({ end }) => end <= start).length;
}

/** A tapped amount can include its currency. */
function findNumberInSpan(tokens: AlertToken[], span: TextSpan): AlertToken | undefined {
  return tokens.find(({ kind, start }) => kind === 'number' && start >= span.start && start < span.end);
}

export function buildSenderFormat(capture: Draft<Capture>, sample: FormatSample): Draft<SenderFormat> {
  const { merchantSpan, type, direction, currency } = sample;
  const tokens = tokenizeAlert(capture.rawText);
  const amountSpan = findNumberInSpan(tokens, sample.amountSpan) ?? sample.amountSpan;
  const wordingHash = hashWording(tokens, merchantSpan);
  const suffixToken = merchantSpan && tokens.find(({ start }) => start >= merchantSpan.end);
  return {
    id: deriveId(getSenderKey(capture.sender), wordingHash),
    sender: capture.sender,
    amountPrefix: getPrefix(tokens, amountSpan.start),
    amountIndex: getOccurrenceIndex(tokens, amountSpan),
    merchantPrefix: merchantSpan && getPrefix(tokens, merchantSpan.start),
    merchantIndex: merchantSpan && getOccurrenceIndex(tokens, merchantSpan),
    merchantSuffix: suffixToken?.kind === 'word' ? suffixToken.text.slice(0, MAX_NAME_LENGTH) : undefined,
    wordingHash,
    currency,
    type,
    direction,
  };
}

function findMerchantSpan(tokens: AlertToken[], format: Draft<SenderFormat>): TextSpan | undefined {
  const { merchantPrefix, merchantIndex = 0, merchantSuffix } = format;
  const firstToken = merchantPrefix === undefined ? undefined : listFieldStarts(tokens, merchantPrefix)[merchantIndex];
  if (!firstToken) return undefined;
  let { end } = firstToken;
  for (const token of tokens.slice(tokens.indexOf(firstToken) + 1)) {
    const isSuffix =
      merchantSuffix === undefined ? !NAME_TOKEN_KINDS.includes(token.kind) : token.text === merchantSuffix;
    if (isSuffix || token.kind === 'break') break;
    if (token.kind !== 'symbol') end = token.end;
  }
  return { start: firstToken.start, end };
}

function applyFormat(capture: Draft<Capture>, format: Draft<SenderFormat>): ParsedCapture | undefined {
  const { type, direction, currency } = format;
  const tokens = tokenizeAlert(capture.rawText);
  const amountToken = listFieldStarts(tokens, format.amountPrefix)[format.amountIndex];
  const amount = amountToken && parseAmount(amountToken.text, currency);
  if (!amountToken || !amount?.isValid || amount.amountMinor === 0) return undefined;

  const merchantSpan = findMerchantSpan(tokens, format);
  const spans: ParsedAlert['spans'] = [{ field: 'amount', start: amountToken.start, end: amountToken.end }];
  if (merchantSpan) spans.push({ field: 'merchant', ...merchantSpan });
  const merchantText = merchantSpan ? capture.rawText.slice(merchantSpan.start, merchantSpan.end) : '';
  const merchant = cleanMerchantName(merchantText).slice(0, MAX_NAME_LENGTH) || undefined;
  return {
    ...capture,
    state: 'pending',
    parsed: { type, direction, currency, amountMinor: amount.amountMinor, merchant, spans },
    // Other wording around the same prefix can mean the opposite direction.
    confidence: hashWording(tokens, merchantSpan) === format.wordingHash ? TAUGHT_CONFIDENCE : UNSURE_CONFIDENCE,
  };
}

/** Returns `capture` as a pending one, read with the taught format of its sender that fits best. */
export function applySenderFormats(
  capture: Draft<Capture>,
  formats: readonly Draft<SenderFormat>[],
): ParsedCapture | undefined {
  return formats
    .filter(({ sender }) => getSenderKey(sender) === getSenderKey(capture.sender))
    .map((format) => applyFormat(capture, format))
    .filter(isParsedCapture)
    .sort((first, second) => second.confidence - first.confidence)[0];
}

/** Returns `capture` as the format of `sample` reads it, or undefined when `sample.amountSpan` is not an amount. */
export function previewFormat(capture: Draft<Capture>, sample: FormatSample): ParsedCapture | undefined {
  return applyFormat(capture, buildSenderFormat(capture, sample));
}
