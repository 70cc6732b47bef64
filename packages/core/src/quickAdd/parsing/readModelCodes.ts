import { hasRole, mergeTokens, type Token, type TokenMatch } from '@safi/core/language';

/** An attached "a" needs no hyphen, since it would otherwise be the article. */
const MODEL_CODE = /^(?:[a-z]{1,2}-|a)\d+$/i;

function matchModelCode(source: string, tokens: readonly Token[], index: number): TokenMatch | undefined {
  const [prefix, digits] = [tokens[index], tokens[index + 1]];
  if (!prefix || digits?.role !== 'digits' || !hasRole(prefix, 'word', 'filler')) return undefined;
  if (!MODEL_CODE.test(source.slice(prefix.start, digits.end))) return undefined;
  // In "tv-400", the digits are the only price.
  const hasPrice = tokens.slice(index + 2).find(({ role }) => role !== 'word')?.role === 'digits';
  return hasPrice ? { role: 'word', text: prefix.text + digits.text, tokenCount: 2 } : undefined;
}

/** Turns a code before a price into one `word`: "WD-40 8", "A55 case 10". */
export function readModelCodes(source: string, tokens: readonly Token[]): Token[] {
  return mergeTokens(tokens, (index) => matchModelCode(source, tokens, index));
}
