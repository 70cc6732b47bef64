import type { AccountData, ParsedAlert } from '@safi/core/records';
import { categorizeMerchant, getCategory } from '@safi/core/reference';

import type { ParsedCapture } from '../captureFields';
import { findCategoryRule, isShopPayment } from '../learning/categoryRules';
import { findMerchantRule } from '../learning/merchantRules';
import { routeWallet, type WalletRoute } from './routeWallet';

export interface CaptureRoute extends WalletRoute {
  categoryId: string;
  /** The name that the user gave the merchant, else the parsed one. */
  merchant?: string;
}

export function chooseCategoryId(data: AccountData, parsed: ParsedAlert): string {
  const kind = parsed.direction === 'debit' || parsed.isRefund ? 'expense' : 'income';
  const shop = isShopPayment(parsed) ? categorizeMerchant(parsed.merchant, data.profile.country) : undefined;
  const categoryId = [findCategoryRule(data, parsed)?.categoryId, parsed.categoryId, shop?.categoryId].find(
    (candidateId) => candidateId !== undefined && getCategory(data, candidateId).kind === kind,
  );
  return categoryId ?? (kind === 'expense' ? 'other' : 'otherIncome');
}

/** The route is derived and never stored, so waiting captures follow a new wallet or rule at once. */
export function routeCapture(data: AccountData, capture: ParsedCapture): CaptureRoute {
  const rule = findMerchantRule(data, capture.parsed.merchant);
  return {
    ...routeWallet(data, capture, rule?.walletId),
    categoryId: chooseCategoryId(data, capture.parsed),
    merchant: rule?.displayName ?? capture.parsed.merchant,
  };
}
