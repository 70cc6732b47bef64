import { hasRole, type Role, type Token } from './token';

const PARTICLE = 'back';
const REPAYMENT_ROLE_BY_VERB = new Map<string, Role>([
  ['paid', 'repayVerb'],
  ['pay', 'repayVerb'],
  ['gave', 'repayVerb'],
  ['paid me', 'repaidToMeVerb'],
  ['gave me', 'repaidToMeVerb'],
]);

/** Only a name and an amount can precede the particle, and no word follows it: "paid 300 back taxes" has none. */
function findParticle(tokensAfterVerb: readonly Token[]): Token | undefined {
  const index = tokensAfterVerb.findIndex(
    (token) => token.text === PARTICLE || !hasRole(token, 'word', 'number', 'filler'),
  );
  const [token, nextToken] = [tokensAfterVerb[index], tokensAfterVerb[index + 1]];
  return token?.text === PARTICLE && !hasRole(nextToken, 'word') ? token : undefined;
}

/** Reads "paid Ali back 200" as "paid back Ali 200". */
export function readSeparatedPayBack(tokens: readonly Token[]): Token[] {
  const roleByToken = new Map<Token, Role>();
  for (const [index, verb] of tokens.entries()) {
    const role = REPAYMENT_ROLE_BY_VERB.get(verb.text);
    const particle = role && findParticle(tokens.slice(index + 1));
    if (role && particle) roleByToken.set(verb, role).set(particle, 'filler');
  }
  return tokens.map((token) => ({ ...token, role: roleByToken.get(token) ?? token.role }));
}
