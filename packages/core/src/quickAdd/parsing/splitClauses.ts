import { hasRole, isLinkingWord, isModifier, type Token } from './token';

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

/** Joins a clause such as "yesterday" or "paid by card" to the one before it, or at the start to the one after it. */
export function attachModifierClauses(clauses: readonly Token[][]): Token[][] {
  const joinedClauses: Token[][] = [];
  for (const clause of clauses) {
    const previousClause = joinedClauses.at(-1);
    if (previousClause && (hasOnlyModifiers(clause) || hasOnlyModifiers(previousClause)))
      previousClause.push(...clause);
    else joinedClauses.push([...clause]);
  }
  return joinedClauses;
}
