import type { CategoryAmount } from '@safi/core/ledger';
import type { Transaction } from '@safi/core/records';
import type { TransactionFilter } from '@safi/core/transactions';

import type { Expense, MerchantSpending } from './rankings';
import type { CashFlow } from './trends';

const MIN_HABIT_PAYMENT_COUNT = 3;

/** One sentence of the money story. `filter` selects the transactions behind `amountMinor`. */
export type StoryFact = { amountMinor: number; filter: TransactionFilter } & (
  | { kind: 'surplus' | 'deficit'; incomeMinor: number; ratio: number }
  | { kind: 'topCategory'; categoryId: string; ratio: number }
  | { kind: 'frequentMerchant'; name: string; paymentCount: number }
  | { kind: 'largestExpense'; transaction: Transaction }
);

interface StoryInput {
  cashFlow: CashFlow;
  /** Largest first. */
  categories: readonly CategoryAmount[];
  merchants: readonly MerchantSpending[];
  largestExpense: Expense | undefined;
}

export function buildStory({ cashFlow, categories, merchants, largestExpense }: StoryInput): StoryFact[] {
  const { range, incomeMinor, spentMinor, netMinor } = cashFlow;
  const [merchant] = [...merchants].sort((first, second) => second.paymentCount - first.paymentCount);
  // Other tells the user nothing, and while it leads, no category is known to be the largest.
  const topCategory = categories[0]?.categoryId === 'other' ? undefined : categories[0];
  const facts: StoryFact[] = [];

  if (incomeMinor > 0 && netMinor !== 0) {
    const amountMinor = Math.abs(netMinor);
    const kind = netMinor < 0 ? 'deficit' : 'surplus';
    facts.push({ kind, amountMinor, incomeMinor, ratio: amountMinor / incomeMinor, filter: { range } });
  }
  // Refunds in other categories can make the total smaller than its largest part.
  if (topCategory && topCategory.amountMinor > 0 && topCategory.amountMinor <= spentMinor) {
    const { categoryId, amountMinor } = topCategory;
    facts.push({
      kind: 'topCategory',
      categoryId,
      amountMinor,
      ratio: amountMinor / spentMinor,
      filter: { range, categoryId },
    });
  }
  if (merchant && merchant.paymentCount >= MIN_HABIT_PAYMENT_COUNT) {
    const { merchantKeys, name, paymentCount, amountMinor } = merchant;
    facts.push({
      kind: 'frequentMerchant',
      name,
      paymentCount,
      amountMinor,
      filter: { range, merchantKeys },
    });
  }
  if (largestExpense) {
    facts.push({
      kind: 'largestExpense',
      ...largestExpense,
      filter: { transactionIds: [largestExpense.transaction.id] },
    });
  }
  return facts;
}
