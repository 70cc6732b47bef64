import { normalizeForSearch } from '@safi/core/language';
import { memoizeByText } from '@safi/core/primitives';
import { getSenderKey } from '@safi/core/reference';

import { isApplePayTap } from '../alerts/applePay';
import type { ParsedCapture } from '../captureFields';

const normalizeText = memoizeByText((text) => normalizeForSearch(text).replace(/\s+/g, ''));

/** A bank's app often repeats its text under a title. */
function repeatsText(notification: ParsedCapture, text: ParsedCapture): boolean {
  const { channel, rawText } = notification;
  return (
    channel === 'notification' &&
    normalizeText(rawText.slice(rawText.indexOf('\n') + 1)) === normalizeText(text.rawText)
  );
}

export function hasSameText(first: ParsedCapture, second: ParsedCapture): boolean {
  return (
    normalizeText(first.rawText) === normalizeText(second.rawText) ||
    repeatsText(first, second) ||
    repeatsText(second, first)
  );
}

/** An empty sender can be any. */
export function canHaveSameSender({ sender }: ParsedCapture, { sender: otherSender }: ParsedCapture): boolean {
  return (
    sender === otherSender || sender === '' || otherSender === '' || getSenderKey(sender) === getSenderKey(otherSender)
  );
}

/** One source sends one alert per payment. The intake URL and the phone are two sources only for the same text. */
export function hasSameSource(first: ParsedCapture, second: ParsedCapture): boolean {
  if (first.channel !== second.channel || !canHaveSameSender(first, second)) return false;
  if (isApplePayTap(first) !== isApplePayTap(second)) return false;
  const isSameRoute = first.deviceSource === second.deviceSource && (first.sender === '') === (second.sender === '');
  return isSameRoute || !hasSameText(first, second);
}
