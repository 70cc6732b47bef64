import { countDaysBetween, getLocalDate } from '@safi/core/calendar';
import { formatDecimal } from '@safi/core/money';
import { EMPTY_DRAFT, MAX_QUICK_ADD_LENGTH, previewQuickAdd } from '@safi/core/quickAdd';
import { currencySchema } from '@safi/core/records';
import { buildTestData } from '@safi/core/testing';
import { z } from 'zod';

import { transformJsonLines } from './jsonLines';

const inputSchema = z.object({ text: z.string().max(MAX_QUICK_ADD_LENGTH), mainCurrency: currencySchema });

transformJsonLines(inputSchema, ({ text, mainCurrency }) => {
  // An ISO 4217 code starts with the code of its country.
  const data = buildTestData({}, { currency: mainCurrency, country: mainCurrency.slice(0, 2) });
  const now = Date.now();
  const rows = previewQuickAdd(data, { ...EMPTY_DRAFT, text }, now).map(({ item, transaction, error }) => {
    if (!transaction) return { description: item.description, error };
    return {
      description: item.description,
      amount: formatDecimal(transaction.amountMinor, transaction.currency),
      currency: transaction.currency,
      type: transaction.type,
      category: transaction.categoryId,
      dayOffset: countDaysBetween(getLocalDate(now, data.ledger.timeZone), transaction.localDate),
    };
  });
  return { rows };
});
