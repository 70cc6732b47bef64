import { normalizeForSearch } from '@safi/core/language';
import { getSenderKey } from '@safi/core/reference';

import type { MessageFilter } from '@/services/bankCapture';

export type FilterResult = 'reject' | 'enqueue' | 'enqueueWithBanner';

function matchesBannerRule(rule: MessageFilter['bannerRule'], normalizedText: string): boolean {
  const text = normalizedText.replace(new RegExp(rule.ignoredPattern, 'gu'), ' ');
  const hasMatch = (pattern: string): boolean => new RegExp(pattern, 'u').test(text);
  return rule.requiredPatterns.every(hasMatch) && !hasMatch(rule.silentPattern);
}

/** Mirrors MessageFilter.kt and MessageFilter.swift. */
export function classifyMessage(filter: MessageFilter, sender: string, text: string): FilterResult {
  const normalizedSender = getSenderKey(sender);
  const isListedSender = filter.senders.includes(normalizedSender);
  const matchesPattern = filter.senderPatterns.some((pattern) => new RegExp(pattern, 'u').test(normalizedSender));
  if (!isListedSender && !matchesPattern) return 'reject';

  const normalizedText = normalizeForSearch(text);
  if (!filter.keywords.some((keyword) => normalizedText.includes(keyword))) return 'reject';
  return isListedSender && matchesBannerRule(filter.bannerRule, normalizedText) ? 'enqueueWithBanner' : 'enqueue';
}
