import { hasRole, isDescription, isVerb, mergeTokens, type Token, type TokenMatch } from '@safi/core/language';

const GROUP_SEPARATOR = /^[\s'’]$/;
const SPACE_GROUPED_DIGITS = /^[1-9]\d{0,2}(?: \d{3})+(?:[.,]\d+)?$/;
const HEAD_COUNT = /^[2-9]$/;
const MAX_HOUR = 12;

/** Whether the digits at `index` complete the phrase before them: "iPhone 15", "d3", "Jan 5", "x 2", "dinner for 4". */
function completesPhrase(tokens: readonly Token[], index: number): boolean {
  const [previousToken, token] = [tokens[index - 1], tokens[index]];
  if (hasRole(previousToken, 'label', 'month', 'hourMarker', 'lastDigitsMarker')) return true;
  if (hasRole(previousToken, 'times')) return !hasRole(tokens[index - 2], 'digits');
  if (previousToken?.text === 'at') return Number(token?.text) <= MAX_HOUR;
  if (isDescription(previousToken)) return previousToken?.end === token?.start;
  const followsVerb = tokens.slice(0, index).some((other) => isVerb(other) || other.role === 'incomeWord');
  return hasRole(previousToken, 'purpose') && HEAD_COUNT.test(token?.text ?? '') && !followsVerb;
}

function matchDigitGroups(source: string, tokens: readonly Token[], index: number): TokenMatch | undefined {
  const firstToken = tokens[index];
  if (firstToken?.role !== 'digits') return undefined;
  let { text, end } = firstToken;
  let tokenCount = 1;
  for (const group of tokens.slice(index + 1)) {
    if (!GROUP_SEPARATOR.test(source.slice(end, group.start)) || !SPACE_GROUPED_DIGITS.test(`${text} ${group.text}`))
      break;
    text = `${text} ${group.text}`;
    end = group.end;
    tokenCount += 1;
  }
  if (tokenCount === 1 || completesPhrase(tokens, index)) return undefined;

  // The last group starts another item in "tea 15 250 g cheese 80" and "tea 15 120 taxi".
  const nextToken = tokens[index + tokenCount];
  const isBetweenDescriptions =
    firstToken.text.length > 1 && isDescription(tokens[index - 1]) && isDescription(nextToken);
  const startsItem = (hasRole(nextToken, 'unit') || isBetweenDescriptions) && !nextToken?.hasConjunction;
  return startsItem ? undefined : { text, tokenCount };
}

/** Joins the `digits` tokens of a number whose thousands separator is a space or an apostrophe: "1 250". */
export function joinDigitGroups(source: string, tokens: readonly Token[]): Token[] {
  return mergeTokens(tokens, (index) => matchDigitGroups(source, tokens, index));
}
