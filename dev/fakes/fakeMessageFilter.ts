import { normalizeForSearch } from '@safi/core/language';
import { getSenderKey } from '@safi/core/reference';

import type { MessageFilter } from '@/services/bankCapture';

export type FilterResult = 'reject' | 'enqueue' | 'enqueueWithBanner';

/** Mirrors MessageFilter.kt and MessageFilter.swift. */
export function classifyMessage(filter: MessageFilter, sender: string, text: string): FilterResult {
  const normalizedSender = getSenderKey(sender);
  const isListedSender = filter.senders.includes(normalizedSender);
  const matchesPattern = filter.senderPatterns.some((pattern) => new RegExp(pattern, 'u').test(normalizedSender));
  if (!isListedSender && !matchesPattern) return 'reject';

  const normalizedText = normalizeForSearch(text);
  const containsAny = (keywords: string[]): boolean => keywords.some((keyword) => normalizedText.includes(keyword));
  if (!containsAny(filter.keywords)) return 'reject';
  const isNotice = filter.noticeRules.some(
    ({ keywords, exceptions }) => containsAny(keywords) && !containsAny(exceptions),
  );
  return isListedSender && !isNotice && !containsAny(filter.silentKeywords) ? 'enqueueWithBanner' : 'enqueue';
}
