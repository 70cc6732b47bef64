import type { Capture, Draft, ParsedAlert } from '@safi/core/records';

import type { AlertContext } from '../alerts/alert';
import { parseAlert } from '../alerts/parseAlert';
import { listSenderPatterns } from '../alerts/patterns/matchBankPatterns';
import { listMergedCaptures, stageCapture, type Batch } from '../batch/batch';
import { isParsedCapture } from '../captureFields';
import { UNSURE_CONFIDENCE } from '../confidence';
import { applySenderFormats } from '../learning/senderFormats';
import { PENDING_FIELDS } from '../posting/detachCapture';
import { listWaitingAlerts } from '../review/waitingCaptures';
import { eraseCapture } from '../trust/eraseCapture';
import { buildAlertContext, getCaptureAlert, getParserFields, getParserVersions } from './createCapture';

/** Bounds the time for which one commit blocks the JavaScript thread. */
export const MAX_REPARSE_COUNT = 200;

/** A device with an older parser or older patterns never replaces a newer reading. */
function isOutdated(capture: Draft<Capture>, context: AlertContext): boolean {
  const { parserVersion = 0, patternsVersion = 0, parsed, sender } = capture;
  const current = getParserVersions(context);
  if (parserVersion > current.parserVersion || patternsVersion > current.patternsVersion) return false;
  if (parserVersion < current.parserVersion) return true;
  if (patternsVersion === current.patternsVersion) return false;
  return parsed?.patternId !== undefined || listSenderPatterns(sender, context.bankPatterns).length > 0;
}

/** False for a reading that the user undid or taught, that AI made, or that the balances corrected. */
function hasParserReading(batch: Batch, capture: Draft<Capture>): boolean {
  const { parsed, isAutoPostBlocked } = capture;
  if (!parsed) return true;
  if (isAutoPostBlocked || parsed.isReversed) return false;
  const taught = applySenderFormats(capture, batch.data.senderFormats);
  return taught?.confidence !== capture.confidence || taught.parsed.amountMinor !== parsed.amountMinor;
}

/** Keeps the category that the user may have chosen, and a date that the other texts of a paste settled. */
function mergeReadings({ parsed: previous, channel, parserVersion }: Draft<Capture>, parsed: ParsedAlert): ParsedAlert {
  const isSameKind = previous?.direction === parsed.direction && previous.type === parsed.type;
  return {
    ...parsed,
    categoryId: (isSameKind ? previous.categoryId : undefined) ?? parsed.categoryId,
    occurredAt: (channel === 'share' && parserVersion ? previous?.occurredAt : undefined) ?? parsed.occurredAt,
  };
}

function reparseCapture(batch: Batch, capture: Draft<Capture>, context: AlertContext): void {
  const result = parseAlert(getCaptureAlert(capture), context);
  const stamped = { ...capture, ...getParserVersions(context) };
  if (result.isTransaction) {
    stageCapture(batch, { ...stamped, ...getParserFields(result), parsed: mergeReadings(capture, result.parsed) });
  } else if (result.notice) {
    stageCapture(batch, { ...stamped, ...getParserFields(result), parsed: undefined });
  } else if (result.reason === 'otp') {
    eraseCapture(batch, capture);
  } else {
    // The user may have seen it waiting, so only the user discards it.
    stageCapture(batch, { ...stamped, confidence: Math.min(capture.confidence, UNSURE_CONFIDENCE) });
  }
}

/**
 * Parses again up to `MAX_REPARSE_COUNT` waiting texts that an earlier parser or earlier patterns read.
 * Returns true when more remain.
 */
export function reparseCaptures(batch: Batch, bankPatterns: AlertContext['bankPatterns']): boolean {
  const context = buildAlertContext(batch.data, bankPatterns);
  let reparsedCount = 0;
  for (const { id } of listWaitingAlerts(batch.data).filter((capture) => isOutdated(capture, context))) {
    const capture = batch.captures.findById(id);
    if (!capture || capture.deleted || !hasParserReading(batch, capture)) continue;
    if (reparsedCount++ === MAX_REPARSE_COUNT) return true;
    // The new readings decide again whether the texts are copies.
    const copies = isParsedCapture(capture) ? listMergedCaptures(batch, capture) : [];
    for (const copy of copies) reparseCapture(batch, { ...copy, ...PENDING_FIELDS }, context);
    reparseCapture(batch, capture, context);
  }
  return false;
}
