import { assignRoles, type RoledAmount } from './assignRoles';
import { findAccounts, type AccountMention } from './findAccounts';
import { findAmounts } from './findAmounts';
import { findNames, untagNames, type NameMention, type NamePosition } from './findNames';
import { isAdvertisement, mergeCues, readSentences, type Cue, type Sentence } from './readSentences';
import { selectAmount, type AmountSelection } from './selectAmount';
import { tagPhrases } from './tagPhrases';
import type { AlertToken } from './token';
import { tokenizeAlert } from './tokenizeAlert';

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

/** True for a name in a disclaimer or an advertisement, which is not the counterparty. */
function isInRemark(
  name: NameMention,
  sentences: readonly Sentence[],
  selection: AmountSelection | undefined,
): boolean {
  const sentence = sentences.find(({ lastIndex }) => name.firstIndex <= lastIndex);
  if (!sentence || name.position === 'line') return false;
  return name.firstIndex > sentence.disclaimerIndex || (sentence !== selection?.sentence && isAdvertisement(sentence));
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
  return {
    tokens,
    amounts,
    selection,
    accounts: findAccounts(tokens, amounts),
    names: names.filter((name) => !isInRemark(name, sentences, selection)),
    allCues,
    cues: selection ? mergeCues(selectMainSentences(sentences, selection)) : allCues,
  };
}

export function hasNameAt({ names }: AlertAnalysis, ...positions: NamePosition[]): boolean {
  return names.some(({ position }) => positions.includes(position));
}

export function hasBalance({ amounts }: AlertAnalysis): boolean {
  return amounts.some(({ role }) => role === 'balance' || role === 'limit');
}

export function hasAccountDigits({ accounts }: AlertAnalysis): boolean {
  return accounts.some(({ last4 }) => last4 !== undefined);
}
