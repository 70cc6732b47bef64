import type { Draft, ParsedAlert, Transaction } from '@safi/core/records';

import { getStatedAt, listMergedCaptures, type Batch } from '../batch/batch';
import type { ParsedCapture } from '../captureFields';
import { UNSURE_CONFIDENCE } from '../confidence';
import { omitMisreadFields } from '../reconciliation/directions';
import { findBilledAmount } from '../reconciliation/findBilledAmount';
import { routeCapture, type CaptureRoute } from '../routing/routeCapture';
import { buildCaptureTransaction } from './buildCaptureTransaction';
import { applyEdits, type CaptureEdits } from './captureEdits';

/** A capture with everything that is derived from it before matching. */
export interface Posting {
  capture: ParsedCapture;
  mergedCaptures: ParsedCapture[];
  /** The fields of the capture and of those merged into it, with the user's edits. */
  parsed: ParsedAlert;
  route: CaptureRoute;
  confidence: number;
  /** Absent while the wallet is unsure. */
  transaction?: Draft<Transaction>;
}

export function isGenericType(type: Transaction['type']): boolean {
  return type === 'expense' || type === 'income';
}

/** Fills the gaps of `parsed` from another alert for the same payment. A sure direction outranks an unsure one. */
function combineFields(parsed: ParsedAlert, other: ParsedAlert): ParsedAlert {
  if (parsed.direction !== other.direction)
    return parsed.isDirectionUnsure && !other.isDirectionUnsure ? other : parsed;
  const statedFields = Object.fromEntries(Object.entries(parsed).filter(([, value]) => value !== undefined));
  return { ...other, ...statedFields, type: isGenericType(parsed.type) ? other.type : parsed.type };
}

/** Routes a capture by its own fields and sender, and by those of the captures merged into it. */
export function routeMergedCapture(
  batch: Batch,
  capture: ParsedCapture,
  edits: CaptureEdits = {},
): Pick<Posting, 'mergedCaptures' | 'parsed' | 'route'> {
  const mergedCaptures = capture.channel === 'import' ? [] : listMergedCaptures(batch, capture);
  const statedFields = [capture, ...mergedCaptures]
    .map(({ parsed }) => omitMisreadFields(parsed))
    .reduce(combineFields);
  const parsed = applyEdits(statedFields, edits) ?? statedFields;
  const combined = { ...capture, parsed, walletId: edits.walletId ?? capture.walletId };

  let route = routeCapture(batch.data, combined);
  for (const { sender, channel } of mergedCaptures) {
    if (!route.wallet) route = routeCapture(batch.data, { ...combined, sender, channel });
  }
  return { mergedCaptures, parsed, route };
}

export function preparePosting(batch: Batch, capture: ParsedCapture, edits: CaptureEdits = {}): Posting {
  const { mergedCaptures, parsed: statedFields, route } = routeMergedCapture(batch, capture, edits);
  const confidence = Math.max(capture.confidence, ...mergedCaptures.map((merged) => merged.confidence));
  const { wallet } = route;
  if (!wallet)
    return {
      capture,
      mergedCaptures,
      parsed: statedFields,
      route,
      confidence: Math.min(confidence, UNSURE_CONFIDENCE),
    };

  const billedMinor = findBilledAmount(batch, wallet, { ...capture, parsed: statedFields });
  const parsed = billedMinor
    ? { ...statedFields, billed: { amountMinor: billedMinor, currency: wallet.currency } }
    : statedFields;
  const firstReport = mergedCaptures.find(({ receivedAt }) => receivedAt < capture.receivedAt);
  const occurredAt = edits.occurredAt ?? (firstReport && getStatedAt(batch, firstReport));
  const transaction = buildCaptureTransaction(
    batch.data,
    { ...capture, parsed },
    { ...route, wallet },
    { ...edits, occurredAt },
  );
  return { capture, mergedCaptures, parsed, route, confidence, transaction };
}
