import { isShopPayment, type PaymentParty } from '@safi/core/capture';
import { findPayeeKind } from '@safi/core/plans';
import type { AccountData } from '@safi/core/records';
import { categorizeMerchant, getCategory, type BuiltInCategoryId, type CategoryDefinition } from '@safi/core/reference';

import { listFrequentCategories } from '../editing/suggestCategory';

const SUGGESTION_COUNT = 3;
const TRANSFER_CATEGORY_IDS: readonly BuiltInCategoryId[] = ['housing', 'gifts', 'bills'];

function listLikelyCategoryIds(data: AccountData, payment: PaymentParty): readonly string[] {
  if (isShopPayment(payment)) return categorizeMerchant(payment.merchant, data.profile.country).rankedCategoryIds;
  return payment.type === 'transfer' ? TRANSFER_CATEGORY_IDS : [];
}

/** Returns the three categories to offer for `payment`. The user's frequent ones fill what its payee leaves open. */
export function listSuggestedCategories(data: AccountData, payment: PaymentParty): CategoryDefinition[] {
  const frequentIds = listFrequentCategories(data, 'expense').map(({ id }) => id);
  const payeeKind = findPayeeKind([payment.merchant ?? '']);
  const planIds = payeeKind === 'circle' || payeeKind === 'installment' ? ['paymentPlans'] : [];
  return [...new Set([...planIds, ...listLikelyCategoryIds(data, payment), ...frequentIds])]
    .map((id) => getCategory(data, id))
    .filter(({ id, kind, archived }) => id !== 'other' && kind === 'expense' && !archived)
    .slice(0, SUGGESTION_COUNT);
}
