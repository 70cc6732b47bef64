import { hasRole, isLinkingWord, isNumber, type Token } from '@safi/core/language';
import type { Wallet } from '@safi/core/records';

/** Whether the number after `previousTokens`, nearest first, identifies a card or account. */
function isLastDigits(digits: string, isKnown: boolean, [first, second]: readonly Token[]): boolean {
  if (hasRole(first, 'lastDigitsMarker')) return true;
  if (digits.length < 4) return isKnown && hasRole(first, 'wallet') && isNumber(second);
  return hasRole(first, 'wallet') ? isKnown || isNumber(second) : isKnown && isNumber(first);
}

/** Turns the digits of "card ending 4321" and "dinner 48 on 4417" into a `wallet` token. */
export function readLastDigits(clause: readonly Token[], wallets: readonly Wallet[]): Token[] {
  return clause.map((token, index): Token => {
    if (token.role === 'lastDigitsMarker') return { ...token, role: 'wallet' };
    if (!isNumber(token) || token.currencies || !/^\d{2,4}$/.test(token.text)) return token;
    const wallet = wallets.find(({ last4 }) => last4.includes(token.text));
    const previousTokens = clause
      .slice(0, index)
      .filter((previousToken) => !isLinkingWord(previousToken) && previousToken.role !== 'times')
      .reverse();
    if (!isLastDigits(token.text, wallet !== undefined, previousTokens)) return token;
    return { ...token, role: 'wallet', wallet: wallet && { id: wallet.id, type: wallet.type } };
  });
}
