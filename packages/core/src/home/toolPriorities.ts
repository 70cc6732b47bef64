import type { AccountData } from '@safi/core/records';

/** Where savings circles go by the name gam'eya. */
const CIRCLE_COUNTRIES = 'AE BH DZ EG IQ JO KW LB LY MA OM PS QA SA SD SY TN YE'.split(' ');

const PRIORITIES = { essential: 2, hasRecords: 1, default: 0, unfamiliar: -1 };

/** Ranks the tools that the user has opened equally often. A tool without an entry has priority 0. */
export function getToolPriorities(data: AccountData): Record<string, number> {
  const rankByRecords = (records: readonly unknown[], fallback = PRIORITIES.default): number =>
    records.length > 0 ? PRIORITIES.hasRecords : fallback;
  const knowsCircles = CIRCLE_COUNTRIES.includes(data.profile.country);
  return {
    insights: PRIORITIES.essential,
    ahead: PRIORITIES.essential,
    recurring: rankByRecords(data.recurringRules),
    circles: rankByRecords(data.circles, knowsCircles ? PRIORITIES.default : PRIORITIES.unfamiliar),
    goals: rankByRecords(data.goals),
    installments: rankByRecords(data.installmentPlans),
    debts: rankByRecords(data.debts),
    trips: rankByRecords(data.trips),
    zakat: rankByRecords(data.zakatWorksheets),
    sharing: rankByRecords(data.ledgers.filter(({ isShared }) => isShared)),
  };
}
