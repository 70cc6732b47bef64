import { selectVerdict, type MatchRule, type Verdict } from '../matching/match';

/** Two rows of one wallet, direction and amount, from different files. */
interface RowEvidence {
  isSameDate: boolean;
  hasOtherName: boolean;
  /** One file spans the date of the other file's row, so it must list that payment under some date. */
  isCovered: boolean;
  /** One of the files lists that amount again within days, as with a daily fare. */
  isFrequent: boolean;
  /** Most rows of the common period have an equal amount in the other file. */
  doFilesAgree: boolean;
}

/** The first rule that applies decides. */
const ROW_RULES: readonly MatchRule<RowEvidence>[] = [
  // Two formats can describe one payment in two languages.
  { id: 'sameDate', verdict: 'same', applies: (pair) => pair.isSameDate && (!pair.hasOtherName || pair.doFilesAgree) },
  { id: 'sameDateOtherName', verdict: 'ask', applies: (pair) => pair.isSameDate },
  {
    id: 'consecutiveFiles',
    verdict: 'separate',
    applies: (pair) => !pair.isCovered && (pair.isFrequent || pair.hasOtherName),
  },
  // One file can end with a purchase, and the next begin with its posting.
  { id: 'postingInNextFile', verdict: 'ask', applies: (pair) => !pair.isCovered },
  { id: 'postingDate', verdict: 'same', applies: (pair) => pair.doFilesAgree && !pair.hasOtherName },
  { id: 'possiblePostingDate', verdict: 'ask', applies: (pair) => pair.doFilesAgree || !pair.hasOtherName },
];

/** Decides whether the rows of two files state one payment. */
export function compareRows(evidence: RowEvidence): Verdict {
  return selectVerdict(ROW_RULES, evidence);
}
