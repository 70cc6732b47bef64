import { findLabel, hasTag, type AlertToken } from '../tokens/token';
import type { ClassifiedAmount } from './assignRoles';
import { hasAnyCue, isAdvertisement, type Sentence } from './readSentences';

/** The amount that the text is about. */
export interface AmountSelection {
  amount: ClassifiedAmount;
  sentence: Sentence;
  /** Other unlabelled amounts with as good a claim: a repetition, a conversion or a second transaction. */
  alternatives: ClassifiedAmount[];
}

interface Candidate {
  amount: ClassifiedAmount;
  sentence: Sentence;
}

/** Narrows `candidates` to those that pass `isPreferred`, unless none does. */
function preferCandidates(candidates: Candidate[], isPreferred: (candidate: Candidate) => boolean): Candidate[] {
  if (candidates.length < 2) return candidates;
  const preferred = candidates.filter(isPreferred);
  return preferred.length > 0 ? preferred : candidates;
}

/** When the text states no other amount, a fee or an amount due that "was debited" is the transaction itself. */
function canBeTransaction({ amount: { role, firstIndex }, sentence }: Candidate): boolean {
  if (firstIndex > sentence.disclaimerIndex) return false;
  return role === 'fee' || role === 'billed' || (role === 'due' && sentence.cues.has('completed'));
}

/** Matches "You've spent £20 today", but not "Your first payment of £20 was charged today". */
function isRunningTotal({ cues }: Sentence): boolean {
  return cues.has('period') || (cues.has('today') && !(cues.has('payment') && cues.has('posted')));
}

function listCandidates(amounts: readonly ClassifiedAmount[], sentences: readonly Sentence[]): Candidate[] {
  let sentenceIndex = 0;
  const candidates: Candidate[] = [];
  for (const amount of amounts) {
    while ((sentences[sentenceIndex]?.lastIndex ?? Infinity) < amount.lastIndex) sentenceIndex++;
    const sentence = sentences[sentenceIndex];
    if (sentence) candidates.push({ amount, sentence });
  }
  const unlabelled = candidates.filter(({ amount }) => amount.role === 'transaction');
  if (unlabelled.some(({ sentence }) => !isAdvertisement(sentence))) return unlabelled;
  return candidates.filter((candidate) => candidate.amount.role === 'transaction' || canBeTransaction(candidate));
}

export function selectAmount(
  tokens: readonly AlertToken[],
  amounts: readonly ClassifiedAmount[],
  sentences: readonly Sentence[],
): AmountSelection | undefined {
  let candidates = listCandidates(amounts, sentences);
  const firstCandidate = candidates[0];
  candidates = preferCandidates(candidates, ({ sentence }) => !isAdvertisement(sentence));
  candidates = preferCandidates(
    candidates,
    ({ amount }) => amount.currencies.length > 0 || hasTag(findLabel(tokens, amount.firstIndex), 'amount'),
  );
  candidates = preferCandidates(
    candidates,
    (candidate) => candidate === firstCandidate || !isRunningTotal(candidate.sentence),
  );
  // Cashback that follows a purchase is a remark on it.
  candidates = preferCandidates(
    candidates,
    (candidate) => candidate.sentence === candidates[0]?.sentence || !candidate.sentence.cues.has('earning'),
  );
  // A recharge states the net airtime and then the debit, which includes tax.
  if (sentences.some(({ cues }) => hasAnyCue(cues, ['airtime', 'topup']))) {
    candidates = preferCandidates(candidates, ({ amount }) => hasTag(findLabel(tokens, amount.firstIndex), 'debit'));
  }
  const [selected, ...others] = candidates;
  if (!selected) return undefined;
  const alternatives = others.filter(
    ({ sentence, amount }) =>
      sentence === selected.sentence ||
      hasAnyCue(sentence.cues, ['completed', 'amount']) ||
      amount.firstIndex === sentence.firstIndex,
  );
  return {
    amount: selected.amount,
    sentence: selected.sentence,
    alternatives: alternatives.map(({ amount }) => amount),
  };
}
