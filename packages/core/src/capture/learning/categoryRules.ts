import { formatDecimal } from '@safi/core/money';
import { groupBy } from '@safi/core/primitives';
import {
  deriveId,
  memoizeByPartition,
  type AccountData,
  type MerchantRule,
  type RecordChange,
  type Transaction,
} from '@safi/core/records';
import { getShopIndexKey, isSameShop } from '@safi/core/reference';

import { findMerchantRule, getRuleKey, indexRules, planMerchantRule } from './merchantRules';

/** The fields that identify the other party, which a transaction and a parsed text share. */
export type PaymentParty = Pick<Transaction, 'type' | 'merchant' | 'isRefund' | 'amountMinor' | 'currency'>;

type RuleData = Pick<AccountData, 'merchantRules'>;

const groupByShop = memoizeByPartition((rules: readonly MerchantRule[]) =>
  groupBy(
    rules
      .filter(({ merchant, categoryId }) => merchant !== undefined && categoryId !== undefined)
      .sort((first, second) => second.updatedAt - first.updatedAt),
    ({ merchant = '' }) => getShopIndexKey(merchant),
  ),
);

/** False for a transfer, whose payee is a person: their name can contain a brand or a trade word. */
export function isShopPayment<Payment extends PaymentParty>(
  payment: Payment,
): payment is Payment & { merchant: string } {
  return payment.merchant !== undefined && (payment.type === 'expense' || payment.isRefund === true);
}

/** A transfer that names nobody is known by its amount. Returns '' for any other payment without a name. */
export function getPaymentRuleKey({ type, merchant, amountMinor, currency }: PaymentParty): string {
  if (merchant !== undefined || type !== 'transfer') return getRuleKey(merchant);
  return `${currency} ${formatDecimal(amountMinor, currency)}`;
}

/** Returns the payee's own rule, or else the latest rule for another branch or spelling of the shop. */
export function findCategoryRule(data: RuleData, payment: PaymentParty): MerchantRule | undefined {
  if (data.merchantRules.length === 0) return undefined;
  if (payment.merchant === undefined) return indexRules(data.merchantRules).get(getPaymentRuleKey(payment));
  const ownRule = findMerchantRule(data, payment.merchant);
  if (ownRule?.categoryId !== undefined || !isShopPayment(payment)) return ownRule;
  const shopRules = groupByShop(data.merchantRules).get(getShopIndexKey(payment.merchant));
  return shopRules?.find(({ merchant = '' }) => isSameShop(merchant, payment.merchant)) ?? ownRule;
}

export function planCategoryRule(data: RuleData, payment: PaymentParty, categoryId: string): RecordChange[] {
  if (payment.merchant !== undefined) return planMerchantRule(data, payment.merchant, { categoryId });
  const merchantKey = getPaymentRuleKey(payment);
  if (merchantKey === '') return [];
  return [{ collection: 'merchantRules', record: { id: deriveId(merchantKey), merchantKey, categoryId } }];
}
