import { hasRole, isLinkingWord, isModifier, isVerb, type Token } from '@safi/core/language';
import { MAX_NAME_LENGTH } from '@safi/core/records';

import type { ItemTokens } from './splitItems';

function isContent(token: Token): boolean {
  return !isLinkingWord(token) && !hasRole(token, 'times');
}

/** Returns the runs of neighbouring tokens that are left without the amount, verbs, dates and wallets. */
function listRuns({ tokens, amount }: ItemTokens): Token[][] {
  const runs: Token[][] = [[]];
  for (const token of tokens) {
    if (token === amount || isModifier(token) || isVerb(token)) runs.push([]);
    else runs.at(-1)?.push(token);
  }
  return runs.filter((run) => run.some(isContent));
}

/** Returns what the item is, in the user's own spelling: "I spent 45 on coffee yesterday" gives "Coffee". */
export function readDescription(text: string, item: ItemTokens): string {
  const description = listRuns(item)
    .map((run, index) => {
      const content = run.filter(isContent);
      return text.slice((index === 0 ? content : run)[0]?.start, content.at(-1)?.end);
    })
    .join(' ')
    .replace(/\s+/g, ' ')
    .replace(/^لل/, 'ال');
  // A name such as "iPhone" keeps its own capitals.
  return description.replace(/^\p{Ll}(?!\p{Lu})/u, (letter) => letter.toUpperCase()).slice(0, MAX_NAME_LENGTH);
}
