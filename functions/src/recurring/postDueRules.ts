import { getLocalDate, HOUR_MS } from '@safi/core/calendar';
import { recurringRuleSchema } from '@safi/core/records';

import type { ServerServices } from '../serverServices';
import type { GroupDocument, GroupQuery } from '../shared/database';
import { postRule } from './postRule';

export const RULE_PAGE_SIZE = 50;
/** No time zone is further ahead of UTC. */
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

/** `firestore.indexes.json` declares the index that this query needs. */
export const DUE_RULES_QUERY = {
  collectionId: 'recurringRules',
  filters: [
    { field: 'status', operator: '==', value: 'active' },
    { field: 'deleted', operator: '==', value: false },
  ],
  orderField: 'nextDate',
  limit: RULE_PAGE_SIZE,
} as const satisfies Partial<GroupQuery>;

/** One failing rule does not stop the others. It stays due, so the next run tries it again. */
async function postRuleDocument(services: ServerServices, { data }: GroupDocument): Promise<void> {
  try {
    await postRule(services.database, recurringRuleSchema.parse(data), services.getNow());
  } catch (error) {
    services.logFailure('postRecurringRules', error);
  }
}

/** Pages through the active rules that are due in any time zone, and posts those that are due in their ledger's. */
export async function postDueRules(services: ServerServices): Promise<void> {
  const maxValue = getLocalDate(services.getNow() + MAX_UTC_OFFSET_MS, 'UTC');
  let page: GroupDocument[] = [];
  do {
    page = await services.database.listGroupPage({ ...DUE_RULES_QUERY, maxValue, startAfter: page.at(-1) });
    await Promise.all(page.map((document) => postRuleDocument(services, document)));
  } while (page.length === RULE_PAGE_SIZE);
}
