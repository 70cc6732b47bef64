import { tagPhrases } from '../tokens/tagPhrases';
import { collectIndexes, type AlertToken } from '../tokens/token';
import { tokenizeAlert } from '../tokens/tokenizeAlert';
import { assignRoles, type ClassifiedAmount } from './assignRoles';
import { findAccounts, type AccountMention } from './findAccounts';
import { findAmounts } from './findAmounts';
import { findNames } from './findNames';
import type { NameMention } from './nameMention';
import { readBalanceSides } from './readBalanceSides';
import { hasAnyCue, isAdvertisement, mergeCues, readSentences, type Cue, type Sentence } from './readSentences';
import { selectAmount, type AmountSelection } from './selectAmount';
import { splitToPrefixes } from './splitToPrefixes';
import { untagDescriptors } from './untagDescriptors';
import { untagMemo } from './untagMemo';
import { untagNames } from './untagNames';
import { untagReferences } from './untagReferences';

/** What a text states, before any decision about it. It depends on neither the sender nor the user. */
export interface AlertAnalysis {
  tokens: readonly AlertToken[];
  amounts: readonly ClassifiedAmount[];
  selection: AmountSelection | undefined;
  accounts: readonly AccountMention[];
  names: readonly NameMention[];
  /** The token indexes of disclaimers and advertisements. */
  remarkIndexes: ReadonlySet<number>;
  /** The cues of the whole text. */
  allCues: ReadonlySet<Cue>;
  /** The cues of the sentences that describe the selected amount, without advertisements and closing remarks. */
  cues: ReadonlySet<Cue>;
}

const MAX_STATUS_LINE_TOKEN_COUNT = 4;

/** Matches a short line such as "Type: Refund". */
function isStatusLine({ firstIndex, lastIndex, cues }: Sentence): boolean {
  const isShort = lastIndex - firstIndex < MAX_STATUS_LINE_TOKEN_COUNT;
  return isShort && !cues.has('card') && hasAnyCue(cues, ['credit', 'debit', 'refund', 'reversal', 'cancelled']);
}

/** Matches "Cashback £0.23" after a purchase: a reward that has an amount of its own. */
function isRewardRemark(sentence: Sentence, selection: AmountSelection, amounts: readonly ClassifiedAmount[]): boolean {
  if (!sentence.cues.has('earning') || sentence.firstIndex <= selection.sentence.lastIndex) return false;
  return amounts.some(
    ({ role, firstIndex, digits }) =>
      role === 'transaction' &&
      digits !== selection.amount.digits &&
      firstIndex >= sentence.firstIndex &&
      firstIndex <= sentence.lastIndex,
  );
}

/** Returns the sentences up to the selected amount and the first movement, and any later status line. */
function selectMainSentences(
  sentences: readonly Sentence[],
  selection: AmountSelection,
  amounts: readonly ClassifiedAmount[],
): Sentence[] {
  const relevant = sentences.filter(
    (sentence) =>
      sentence === selection.sentence || !(isAdvertisement(sentence) || isRewardRemark(sentence, selection, amounts)),
  );
  const lastIndex = Math.max(
    relevant.findIndex(({ cues }) => cues.has('movement')),
    relevant.indexOf(selection.sentence),
  );
  return relevant.filter((sentence, index) => index <= lastIndex || isStatusLine(sentence));
}

/** Returns the token indexes of disclaimers and advertisements, whose names and fees are not the transaction's. */
function findRemarkIndexes(sentences: readonly Sentence[], selection: AmountSelection | undefined): Set<number> {
  const remarks = sentences.map((sentence) => {
    const isRemark = sentence !== selection?.sentence && isAdvertisement(sentence);
    return { firstIndex: isRemark ? sentence.firstIndex : sentence.disclaimerIndex, lastIndex: sentence.lastIndex };
  });
  return collectIndexes(remarks);
}

export function analyzeAlert(text: string): AlertAnalysis {
  const taggedTokens = untagReferences(splitToPrefixes(text, tagPhrases(tokenizeAlert(text))));
  const mentions = findAmounts(taggedTokens);
  const descriptorTokens = untagDescriptors(untagMemo(taggedTokens, mentions), mentions);
  const names = findNames(descriptorTokens, mentions);
  const nameTokens = untagNames(descriptorTokens, names);
  const { tokens, amounts } = readBalanceSides(nameTokens, assignRoles(nameTokens, mentions));
  const sentences = readSentences(tokens);
  const selection = selectAmount(tokens, amounts, sentences);
  const allCues = mergeCues(sentences);
  const mainSentences = selection ? selectMainSentences(sentences, selection, amounts) : sentences;
  const remarkIndexes = findRemarkIndexes(sentences, selection);
  return {
    tokens,
    amounts: amounts.filter(({ role, firstIndex }) => role !== 'fee' || !remarkIndexes.has(firstIndex)),
    selection,
    accounts: findAccounts(tokens, amounts),
    names: names.filter((name) => name.position === 'line' || !remarkIndexes.has(name.firstIndex)),
    remarkIndexes,
    allCues,
    cues: mainSentences.length < sentences.length ? mergeCues(mainSentences) : allCues,
  };
}
