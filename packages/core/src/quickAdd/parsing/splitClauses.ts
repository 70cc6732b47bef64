import {
  hasRole,
  isDescription,
  isLinkingWord,
  isModifier,
  isNumber,
  isVerb,
  readCount,
  type Token,
} from '@safi/core/language';

const MAX_ORDER_COUNT = 5;

/** Splits at commas, line breaks and a free-standing "and" or "و". */
export function splitClauses(tokens: readonly Token[]): Token[][] {
  const clauses: Token[][] = [[]];
  for (const token of tokens) {
    if (hasRole(token, 'separator', 'conjunction')) clauses.push([]);
    else clauses.at(-1)?.push(token);
  }
  return clauses.filter((clause) => clause.length > 0);
}

function hasOnlyModifiers(clause: readonly Token[]): boolean {
  return clause.every((token) => isModifier(token) || isLinkingWord(token) || token.role === 'expenseVerb');
}

function isContinuation(previousClause: readonly Token[], clause: readonly Token[]): boolean {
  if (hasOnlyModifiers(previousClause) || hasOnlyModifiers(clause)) return true;
  return !previousClause.some(isNumber) && hasOnlyModifiers(clause.filter((token) => !isNumber(token)));
}

function startsWithCount(clause: readonly Token[]): boolean {
  const [count, noun] = clause.filter((token) => !isVerb(token));
  return readCount(count, MAX_ORDER_COUNT) !== undefined && isDescription(noun);
}

/** "2 teas and 1 cake 14" is one order, and its 2 is no price. */
function completesOrder(previousClause: readonly Token[], clause: readonly Token[]): boolean {
  if (!startsWithCount(previousClause) || !startsWithCount(clause)) return false;
  return previousClause.filter(isNumber).length === 1 && clause.filter(isNumber).length === 2;
}

/** Joins a clause that is no item by itself to its neighbour: "yesterday, tea, 15, by card". */
export function joinFragments(clauses: readonly Token[][]): Token[][] {
  const joinedClauses: Token[][] = [];
  for (const clause of clauses) {
    const previousClause = joinedClauses.at(-1);
    if (previousClause && isContinuation(previousClause, clause)) previousClause.push(...clause);
    else if (previousClause && completesOrder(previousClause, clause))
      previousClause.push(...clause.map((token, index) => (index === 0 ? { ...token, hasConjunction: true } : token)));
    else joinedClauses.push([...clause]);
  }
  return joinedClauses;
}
