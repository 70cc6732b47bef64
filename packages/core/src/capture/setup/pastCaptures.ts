import { addMonths, type DateRange, type Instant } from '@safi/core/calendar';
import type { AccountData, Capture, Draft } from '@safi/core/records';

import type { Alert, AlertContext } from '../alerts/alert';
import { createCapture } from '../intake/createCapture';
import { splitPastedText } from '../intake/splitPastedText';
import { listWaitingAlerts } from '../review/waitingCaptures';

const MIN_HISTORY_TEXT_COUNT = 8;

/** Returns the alerts that are about money, as captures that are not stored. */
export function listPastCaptures(alerts: readonly Alert[], context: AlertContext): Draft<Capture>[] {
  return alerts
    .map((alert) => createCapture(alert, context))
    .flatMap((result) => (result.isKept ? [result.capture] : []));
}

/** True for a paste that is worth a summary, as opposed to the last few payments. */
export function isHistoryPaste(text: string, now: Instant, context: AlertContext): boolean {
  return listPastCaptures(splitPastedText(text, now, context), context).length >= MIN_HISTORY_TEXT_COUNT;
}

/** True for a statement that is long enough to show a monthly payment three times. */
export function isHistoryStatement(rowCount: number, range: DateRange | undefined): boolean {
  return rowCount >= MIN_HISTORY_TEXT_COUNT && range !== undefined && addMonths(range.startDate, 2) <= range.endDate;
}

/** True when so many waiting texts have no wallet that one summary is quicker than their questions. */
export function hasUnassignedHistory(data: AccountData): boolean {
  const texts = listWaitingAlerts(data).filter(
    ({ parsed, walletId, sender, isSenderUnconfirmed }) =>
      parsed && !walletId && (sender === '' || !isSenderUnconfirmed),
  );
  return texts.length >= MIN_HISTORY_TEXT_COUNT;
}
