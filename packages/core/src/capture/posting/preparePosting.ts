import type { Draft, ParsedAlert, Transaction } from '@safi/core/records';

import type { Batch } from '../batch/batch';
import type { ParsedCapture } from '../captureFields';
import { UNSURE_CONFIDENCE } from '../confidence';
import { listMergedCaptures } from '../matching/findDuplicate';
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

/** Fills the gaps of `parsed` from another alert for the same payment. */
function combineFields(parsed: ParsedAlert, other: ParsedAlert): ParsedAlert {
  const statedFields = Object.fromEntries(Object.entries(parsed).filter(([, value]) => value !== undefined));
  return { ...other, ...statedFields, type: isGenericType(parsed.type) ? other.type : parsed.type };
}

export function preparePosting(batch: Batch, capture: ParsedCapture, edits: CaptureEdits = {}): Posting {
  const { data } = batch;
  const mergedCaptures = capture.channel === 'import' ? [] : listMergedCaptures(batch, capture);
  const statedFields = mergedCaptures.reduce((fields, merged) => combineFields(fields, merged.parsed), capture.parsed);
  const parsed = applyEdits(statedFields, edits) ?? statedFields;
  const combined = { ...capture, parsed, walletId: edits.walletId ?? capture.walletId };

  let route = routeCapture(data, combined);
  for (const { sender, channel } of mergedCaptures) {
    if (!route.wallet) route = routeCapture(data, { ...combined, sender, channel });
  }

  const { wallet } = route;
  const confidence = Math.max(capture.confidence, ...mergedCaptures.map((merged) => merged.confidence));
  return {
    capture,
    mergedCaptures,
    parsed,
    route,
    confidence: wallet ? confidence : Math.min(confidence, UNSURE_CONFIDENCE),
    transaction: wallet && buildCaptureTransaction(data, combined, { ...route, wallet }, edits),
  };
}
