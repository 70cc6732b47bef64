import { groupBy } from '@safi/core/primitives';

import type { PriceQuote } from './schemas';

export interface PriceComparison {
  lowestQuote: PriceQuote;
  /** The highest price minus the lowest, in the currency of `lowestQuote`. */
  savingMinor: number;
  /** Lowest first. `ratio` is the share of the highest price, and is absent when there is nothing to compare with. */
  rows: { quote: PriceQuote; ratio?: number }[];
}

/** Compares the quotes in the area's most common currency, and lists the others after them. */
export function comparePrices(quotes: readonly PriceQuote[]): PriceComparison | undefined {
  const [mainQuotes = [], ...otherGroups] = [...groupBy(quotes, ({ currency }) => currency).values()]
    .map((group) => group.sort((first, second) => first.amountMinor - second.amountMinor))
    .sort((first, second) => second.length - first.length);
  const [lowestQuote] = mainQuotes;
  if (!lowestQuote) return undefined;

  const highestMinor = Math.max(...mainQuotes.map(({ amountMinor }) => amountMinor));
  const isComparable = mainQuotes.length > 1;
  return {
    lowestQuote,
    savingMinor: highestMinor - lowestQuote.amountMinor,
    rows: [
      ...mainQuotes.map((quote) => ({ quote, ratio: isComparable ? quote.amountMinor / highestMinor : undefined })),
      ...otherGroups.flat().map((quote) => ({ quote })),
    ],
  };
}
