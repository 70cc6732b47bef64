import { chooseCategoryId } from '@safi/core/capture';
import { memoizeByText } from '@safi/core/primitives';
import type { ParsedAlert } from '@safi/core/records';
import { cleanMerchantName } from '@safi/core/reference';
import { buildTestData } from '@safi/core/testing';
import { listSuggestedCategories } from '@safi/core/transactions';
import { z } from 'zod';

import { transformJsonLines } from './jsonLines';

const getNewAccount = memoizeByText((country) => buildTestData({}, { country }));

transformJsonLines(z.object({ name: z.string(), country: z.string().regex(/^[A-Z]{2}$/) }), ({ name, country }) => {
  const data = getNewAccount(country);
  const purchase: ParsedAlert = {
    type: 'expense',
    direction: 'debit',
    amountMinor: 1,
    currency: data.ledger.currency,
    merchant: cleanMerchantName(name) || undefined,
    spans: [],
  };
  return {
    merchant: purchase.merchant,
    category: chooseCategoryId(data, purchase),
    suggestions: listSuggestedCategories(data, purchase).map(({ id }) => id),
  };
});
