import type { DateRange } from '../calendar';
import { listCircleOccurrences } from '../circles';
import { listInstallmentOccurrences } from '../installments';
import type { AccountData } from '../records';
import { listRuleOccurrences } from '../recurring';
import type { Occurrence, OccurrenceSource } from '../schedule';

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
