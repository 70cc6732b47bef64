import {
  hasRole,
  isNamePart,
  isNumber,
  PAY_BACK_PARTICLE,
  PAY_BACK_ROLES,
  type Role,
  type Token,
} from '@safi/core/language';

/**
 * Only a name and then an amount can precede the particle, and no word follows it.
 * "paid 300 back taxes" and "paid 20 coming back" have none.
 */
function findParticle(tokensAfterVerb: readonly Token[]): Token | undefined {
  const index = tokensAfterVerb.findIndex(({ text }) => text === PAY_BACK_PARTICLE);
  if (index < 0 || hasRole(tokensAfterVerb[index + 1], 'word')) return undefined;
  const objects = tokensAfterVerb.slice(0, index).filter(({ role }) => role !== 'filler');
  const nameTokens = isNumber(objects.at(-1)) ? objects.slice(0, -1) : objects;
  return nameTokens.every(isNamePart) ? tokensAfterVerb[index] : undefined;
}

/** Reads "paid Ali back 200" as "paid back Ali 200". */
export function readSeparatedPayBack(tokens: readonly Token[]): Token[] {
  const roleByToken = new Map<Token, Role>();
  for (const [index, verb] of tokens.entries()) {
    const role = PAY_BACK_ROLES.get(verb.text);
    const particle = role && findParticle(tokens.slice(index + 1));
    if (role && particle) roleByToken.set(verb, role).set(particle, 'filler');
  }
  return tokens.map((token) => {
    const role = roleByToken.get(token);
    return role ? { ...token, role } : token;
  });
}
