import type { DateRange } from '@safi/core/calendar';
import type { AccountData } from '@safi/core/records';

import { listCircleOccurrences } from '../circles/circleOccurrences';
import { listInstallmentOccurrences } from '../installments/installmentProgress';
import { listRuleOccurrences } from '../recurring/ruleOccurrences';
import type { Occurrence, OccurrenceSource } from '../schedule/occurrence';

/** Bills and the matching of bank texts both follow from this list. A source imports only types from this directory. */
const OCCURRENCE_SOURCES: readonly OccurrenceSource[] = [
  listRuleOccurrences,
  listInstallmentOccurrences,
  listCircleOccurrences,
];

/** Returns the occurrences of every rule and plan with a `dueDate` in `range`, paid ones included. */
export function listOccurrences(data: AccountData, range: DateRange): Occurrence[] {
  return OCCURRENCE_SOURCES.flatMap((listSourceOccurrences) => listSourceOccurrences(data, range));
}
