import { findInPartitions, type AccountData, type ParsedAlert, type RecordChange } from '@safi/core/records';
import { cleanMerchantName, findInstitution } from '@safi/core/reference';

import { findCandidateAmounts } from '../alerts/findCandidateAmounts';
import { UNSURE_CONFIDENCE } from '../confidence';
import { CaptureError } from '../posting/captureError';
import type { AiReading } from './aiReading';

/**
 * Turns an unreadable capture into a pending one that only the user can post.
 * Throws a `CaptureError` when `reading.amountSpan` is not an amount in the currency.
 */
export function planAiReading(data: AccountData, captureId: string, reading: AiReading): RecordChange[] {
  const capture = findInPartitions(data.captures, captureId);
  if (capture?.state !== 'failed') return [];

  const { amountSpan, merchantSpan, currency = data.ledger.currency, ...fields } = reading;
  const amount = findCandidateAmounts(capture.rawText, currency).find(({ start }) => start === amountSpan.start);
  if (!amount) throw new CaptureError('missingAmount', captureId);

  const merchant = merchantSpan && cleanMerchantName(capture.rawText.slice(merchantSpan.start, merchantSpan.end));
  const spans: ParsedAlert['spans'] = [{ field: 'amount', ...amountSpan }];
  if (merchantSpan) spans.push({ field: 'merchant', ...merchantSpan });

  const parsed: ParsedAlert = {
    ...fields,
    amountMinor: amount.amountMinor,
    currency: amount.currency,
    merchant: merchant || undefined,
    institutionId: findInstitution(capture.sender, data.profile.country)?.id,
    spans,
  };
  const review = { state: 'pending', confidence: UNSURE_CONFIDENCE, isAutoPostBlocked: true } as const;
  return [{ collection: 'captures', record: { ...capture, ...review, parsed } }];
}
