import { MINUTE_MS } from '@safi/core/calendar';
import { orderBankTexts, type BankText, type TextWallet } from '@safi/core/ledger';
import { memoizeByPartition } from '@safi/core/records';

import type { AccountText } from './accountTexts';

const MAX_COPY_DELAY_MS = 10 * MINUTE_MS;

/** Returns `texts` in order, read as those of one wallet in `currency`. */
export function orderAsOneAccount(texts: readonly AccountText[], currency: string, timeZone: string): BankText[] {
  const wallet: TextWallet = { type: texts.some(({ role }) => role === 'creditCard') ? 'card' : 'bank', currency };
  return orderBankTexts(
    texts.map(({ capture }) => capture),
    wallet,
    timeZone,
  );
}

/** Past texts are not matched yet, so a push beside its text, or a card's text beside its account's, is still there. */
function isCopy(text: BankText, previous: BankText | undefined): boolean {
  if (!previous || previous.changeMinor !== text.changeMinor) return false;
  if (previous.statedMinor !== undefined && text.statedMinor !== undefined)
    return previous.statedMinor === text.statedMinor;
  return text.occurredAt - previous.occurredAt <= MAX_COPY_DELAY_MS;
}

/** Returns each two texts whose stated balances differ by exactly the amounts in between. */
export const listChainLinks = memoizeByPartition((texts: readonly AccountText[], timeZone: string): BankText[][] => {
  const currency = texts.find(({ statedBalance }) => statedBalance)?.statedBalance?.currency;
  const links: BankText[][] = [];
  let changeMinor = 0;
  let start: BankText | undefined;
  let previous: BankText | undefined;
  for (const text of currency ? orderAsOneAccount(texts, currency, timeZone) : []) {
    if (!isCopy(text, previous)) changeMinor += text.changeMinor ?? NaN;
    previous = text;
    if (text.statedMinor === undefined) continue;
    if (changeMinor !== 0 && text.statedMinor - changeMinor === start?.statedMinor) links.push([start, text]);
    start = text;
    changeMinor = 0;
  }
  return links;
});

/** Positive when two sets of texts fill each other's gaps, negative when they break each other's chain. */
export function getChainGain(first: readonly AccountText[], second: readonly AccountText[], timeZone: string): number {
  return (
    listChainLinks([...first, ...second], timeZone).length -
    listChainLinks(first, timeZone).length -
    listChainLinks(second, timeZone).length
  );
}
