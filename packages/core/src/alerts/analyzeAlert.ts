import { assignRoles, type RoledAmount } from './assignRoles';
import { findAccounts, type AccountMention } from './findAccounts';
import { findAmounts } from './findAmounts';
import { findNames, type NameMention } from './findNames';
import { isAdvertisement, mergeCues, readSentences, type Cue, type Sentence } from './readSentences';
import { selectAmount, type AmountSelection } from './selectAmount';
import { tagPhrases } from './tagPhrases';
import type { AlertToken } from './token';
import { tokenizeAlert } from './tokenizeAlert';
import { untagNames } from './untagNames';

/** What a text states, before any decision about it. It depends on neither the sender nor the user. */
export interface AlertAnalysis {
  tokens: readonly AlertToken[];
  amounts: readonly RoledAmount[];
  selection: AmountSelection | undefined;
  accounts: readonly AccountMention[];
  names: readonly NameMention[];
  /** The cues of the whole text. */
  allCues: ReadonlySet<Cue>;
  /** The cues of the sentences that describe the selected amount, without advertisements and closing remarks. */
  cues: ReadonlySet<Cue>;
}

/** Returns the sentences up to the selected amount or, if that is later, up to the first that names a movement. */
function selectMainSentences(sentences: readonly Sentence[], selection: AmountSelection): Sentence[] {
  const relevant = sentences.filter((sentence) => sentence === selection.sentence || !isAdvertisement(sentence));
  const movementIndex = relevant.findIndex(({ cues }) => cues.has('movement') || cues.has('planned'));
  return relevant.slice(0, Math.max(movementIndex, relevant.indexOf(selection.sentence)) + 1);
}

/** Returns the token indexes of disclaimers and advertisements, whose names and fees are not the transaction's. */
function findRemarkIndexes(sentences: readonly Sentence[], selection: AmountSelection | undefined): Set<number> {
  const indexes = new Set<number>();
  for (const sentence of sentences) {
    const isRemark = sentence !== selection?.sentence && isAdvertisement(sentence);
    for (let index = isRemark ? sentence.firstIndex : sentence.disclaimerIndex; index <= sentence.lastIndex; index++)
      indexes.add(index);
  }
  return indexes;
}

export function analyzeAlert(text: string): AlertAnalysis {
  const taggedTokens = tagPhrases(tokenizeAlert(text));
  const mentions = findAmounts(taggedTokens);
  const names = findNames(taggedTokens, mentions);
  const tokens = untagNames(taggedTokens, names);
  const amounts = assignRoles(tokens, mentions);
  const sentences = readSentences(tokens);
  const selection = selectAmount(tokens, amounts, sentences);
  const allCues = mergeCues(sentences);
  const remarkIndexes = findRemarkIndexes(sentences, selection);
  return {
    tokens,
    amounts: amounts.filter(({ role, firstIndex }) => role !== 'fee' || !remarkIndexes.has(firstIndex)),
    selection,
    accounts: findAccounts(tokens, amounts),
    names: names.filter((name) => name.position === 'line' || !remarkIndexes.has(name.firstIndex)),
    allCues,
    cues: selection ? mergeCues(selectMainSentences(sentences, selection)) : allCues,
  };
}
