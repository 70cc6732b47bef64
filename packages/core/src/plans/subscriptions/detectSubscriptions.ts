import { addDays, addMonths, countDaysBetween, type LocalDate } from '@safi/core/calendar';
import { getLedgerAmount, getMovementKind, getPartitionsInRange } from '@safi/core/ledger';
import type { Money } from '@safi/core/money';
import { groupBy } from '@safi/core/primitives';
import {
  deriveId,
  memoizeByPartition,
  type AccountData,
  type MonthPartition,
  type Transaction,
} from '@safi/core/records';
import { getMerchantKey } from '@safi/core/reference';

import { listRules } from '../recurring/ruleOccurrences';
import {
  INTERVAL_TOLERANCE_DAY_COUNT,
  isFrequentMerchant,
  listMonthlySeries,
  type ChargeSeries,
} from './monthlySeries';

const HISTORY_MONTH_COUNT = 36;

/** Amounts are in the original currency of the charges, so a moving exchange rate is no price rise. */
export interface Subscription extends Money {
  id: string;
  merchant: string;
  categoryId: string;
  /** `lapsed`: the next charge is more than five days late. */
  status: 'active' | 'lapsed' | 'dismissed';
  previousAmountMinor: number;
  hasPriceRise: boolean;
  yearlyCostMinor: number;
  /** In the ledger's currency; undefined when the exchange rate is missing. */
  yearlyLedgerMinor: number | undefined;
  nextChargeDate: LocalDate;
  charges: ChargeSeries;
  /** The recurring rule that covers it. */
  ruleId?: string;
}

function isCharge(transaction: Transaction): boolean {
  const { type, merchant, link } = transaction;
  return (
    type === 'expense' &&
    merchant !== undefined &&
    (!link || link.kind === 'rule') &&
    getMovementKind(transaction) === 'spending'
  );
}

/** A name that has no merchant key, such as a number, is its own key. */
function getNameKey(name = ''): string {
  return getMerchantKey(name) || name;
}

const groupByMerchant = memoizeByPartition(({ records }: MonthPartition<Transaction>) =>
  groupBy(records, ({ merchant }) => getNameKey(merchant)),
);

function findRuleId(data: AccountData, { merchant, currency, link }: Transaction): string | undefined {
  return listRules(data).find(
    ({ id, name, template }) =>
      id === link?.id ||
      (template.kind === 'expense' &&
        template.currency === currency &&
        getNameKey(template.merchant ?? name) === getNameKey(merchant)),
  )?.id;
}

function buildSubscription(data: AccountData, id: string, charges: ChargeSeries, today: LocalDate): Subscription {
  const [latest, previous] = charges;
  const { merchant = '', categoryId, amountMinor, currency } = latest;
  const nextChargeDate = addMonths(latest.localDate, 1);
  const ledgerMinor = getLedgerAmount(latest, data.ledger.currency);
  const detectedStatus = today > addDays(nextChargeDate, INTERVAL_TOLERANCE_DAY_COUNT) ? 'lapsed' : 'active';
  return {
    id,
    merchant,
    categoryId,
    amountMinor,
    currency,
    status: data.subscriptionDismissals.some((dismissal) => dismissal.id === id) ? 'dismissed' : detectedStatus,
    previousAmountMinor: previous.amountMinor,
    hasPriceRise: amountMinor > previous.amountMinor,
    yearlyCostMinor: amountMinor * 12,
    yearlyLedgerMinor: ledgerMinor === undefined ? undefined : ledgerMinor * 12,
    nextChargeDate,
    charges,
    ruleId: findRuleId(data, latest),
  };
}

/** Newest first. The list of a frequent merchant ends as soon as it shows that. */
function listChargesByMerchant(data: AccountData, today: LocalDate): Map<string, Transaction[]> {
  const chargesByMerchant = new Map<string, Transaction[]>();
  for (const partition of getPartitionsInRange(data, {
    startDate: addMonths(today, -HISTORY_MONTH_COUNT),
    endDate: today,
  })) {
    groupByMerchant(partition).forEach((transactions, merchantKey) => {
      const charges = chargesByMerchant.get(merchantKey) ?? [];
      if (isFrequentMerchant(charges)) return;
      for (const transaction of transactions) if (isCharge(transaction)) charges.push(transaction);
      chargesByMerchant.set(merchantKey, charges);
    });
  }
  return chargesByMerchant;
}

/**
 * Returns the subscriptions of the last three years, of every status, ordered by their next charge.
 * A series that consists only of a rule's payments, such as rent, is not one.
 */
export function detectSubscriptions(data: AccountData, today: LocalDate): Subscription[] {
  return [...listChargesByMerchant(data, today)]
    .filter(([, merchantCharges]) => !isFrequentMerchant(merchantCharges))
    .flatMap(([merchantKey, merchantCharges]) =>
      [...groupBy(merchantCharges, ({ currency }) => currency)].flatMap(([currency, charges]) =>
        listMonthlySeries(charges)
          .filter((series) => series.some(({ link }) => !link))
          .map((series, index) => buildSubscription(data, deriveId(merchantKey, currency, index), series, today)),
      ),
    )
    .sort((first, second) => countDaysBetween(second.nextChargeDate, first.nextChargeDate));
}
