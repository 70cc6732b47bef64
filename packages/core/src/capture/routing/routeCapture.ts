import type { AccountData, MerchantRule, ParsedAlert } from '@safi/core/records';
import { findCategoryId, getCategory } from '@safi/core/reference';

import type { ParsedCapture } from '../captureFields';
import { findMerchantRule } from '../learning/merchantRules';
import { routeWallet, type WalletRoute } from './routeWallet';

export interface CaptureRoute extends WalletRoute {
  categoryId: string;
  /** The name that the user gave the merchant, else the parsed one. */
  merchant?: string;
}

function chooseCategoryId(data: AccountData, parsed: ParsedAlert, rule: MerchantRule | undefined): string {
  const kind = parsed.direction === 'debit' || parsed.isRefund ? 'expense' : 'income';
  // A person's name can contain a brand or a trade word.
  const isPurchase = parsed.type === 'expense' || parsed.isRefund;
  const merchantCategoryId = isPurchase && parsed.merchant ? findCategoryId(parsed.merchant) : undefined;
  const categoryId = [rule?.categoryId, parsed.categoryId, merchantCategoryId].find(
    (candidateId) => candidateId !== undefined && getCategory(data, candidateId).kind === kind,
  );
  return categoryId ?? (kind === 'expense' ? 'other' : 'otherIncome');
}

/** The route is derived and never stored, so waiting captures follow a new wallet or rule at once. */
export function routeCapture(data: AccountData, capture: ParsedCapture): CaptureRoute {
  const rule = findMerchantRule(data, capture.parsed.merchant);
  return {
    ...routeWallet(data, capture, rule?.walletId),
    categoryId: chooseCategoryId(data, capture.parsed, rule),
    merchant: rule?.displayName ?? capture.parsed.merchant,
  };
}
