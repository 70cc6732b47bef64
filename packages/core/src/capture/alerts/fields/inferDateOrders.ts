import { groupBy } from '@safi/core/primitives';
import { MAX_ALERT_LENGTH } from '@safi/core/records';

import type { DayMonthOrder } from '../alert';
import { tagPhrases } from '../tokens/tagPhrases';
import { tokenizeAlert } from '../tokens/tokenizeAlert';
import { listDateCandidates } from './dateCandidates';
import { isDateToken } from './resolveTime';

const LEAP_YEAR = 2028;

/** One bank can write both 03-08 and 08/03 for 8 March, so only dates with the same separators are compared. */
function getSeparators(dateText: string): string {
  return dateText.replace(/\d/g, '');
}

function findCommonOrder(dateTexts: readonly string[]): DayMonthOrder | undefined {
  const orders = (['dayFirst', 'monthFirst'] as const).filter((order) =>
    dateTexts.every((text) => listDateCandidates(text, [LEAP_YEAR]).some((candidate) => candidate.order === order)),
  );
  return orders.length === 1 ? orders[0] : undefined;
}

/** Returns, for each of `texts`, the only order of day and month that fits every date of the same format. */
export function inferDateOrders(texts: readonly string[]): (DayMonthOrder | undefined)[] {
  const dateTexts = texts.map(
    (text) => tagPhrases(tokenizeAlert(text.slice(0, MAX_ALERT_LENGTH))).find(isDateToken)?.text ?? '',
  );
  const orderBySeparators = new Map(
    [...groupBy(dateTexts, getSeparators)].map(([separators, group]) => [separators, findCommonOrder(group)]),
  );
  return dateTexts.map((text) => orderBySeparators.get(getSeparators(text)));
}
