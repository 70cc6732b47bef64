import { hasRole, isDescription, isNumber, isVerb, type Token } from '@safi/core/language';
import { findCategoryId } from '@safi/core/reference';

const ARABIZI_SPELLING = /\d[a-z]/;

function takeClause(tokens: readonly Token[]): readonly Token[] {
  const endIndex = tokens.findIndex((token) => hasRole(token, 'separator', 'conjunction'));
  return endIndex < 0 ? tokens : tokens.slice(0, endIndex);
}

/** Whether the words after the conjunction at `index` can be an item of their own. */
function separatesItems(tokens: readonly Token[], index: number): boolean {
  const previousClause = takeClause(tokens.slice(0, index).reverse());
  const nextClause = takeClause(tokens.slice(index + 1));
  if (nextClause.some(isVerb) || (previousClause.some(isNumber) && nextClause.some(isNumber))) return true;
  // The shop in "w Sam at Costa" does not make an item.
  const detailIndex = nextClause.findIndex((token) => hasRole(token, 'preposition', 'destination', 'purpose'));
  const description = (detailIndex > 0 ? nextClause.slice(0, detailIndex) : nextClause)
    .filter(isDescription)
    .map(({ text }) => text)
    .join(' ');
  return ARABIZI_SPELLING.test(description) || findCategoryId(description) !== undefined;
}

/** Turns "w" into a `preposition` where it is the English "with" and not the Arabizi "and": "dinner w friends 80". */
export function readAbbreviatedWith(source: string, tokens: readonly Token[]): Token[] {
  return tokens.map((token, index): Token => {
    const isPreposition = token.text === 'w' && (source[token.end] === '/' || !separatesItems(tokens, index));
    return isPreposition ? { ...token, role: 'preposition' } : token;
  });
}
