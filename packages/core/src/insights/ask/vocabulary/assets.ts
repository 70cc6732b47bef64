import type { TermList } from '@safi/core/language';
import type { Wallet } from '@safi/core/records';

const WEIGHT_WORDS = `gram, grams, جرام, غرام, جرامات`;
const INVESTMENT_WORDS = `investments, استثمارات, استثماراتي`;

/** The single words that name what a wallet of each type holds. */
export const ASSET_WORDS: Partial<Record<Wallet['type'], TermList>> = {
  gold: `gold, ذهب, دهب, ذهبي, دهبي, ${WEIGHT_WORDS}`,
  silver: `silver, فضة, ${WEIGHT_WORDS}`,
  shares: `shares, stocks, أسهم, أسهمي, ${INVESTMENT_WORDS}`,
  fund: `صناديق, ${INVESTMENT_WORDS}`,
};
