import { isUnambiguousBillName, MAX_TOLERANCE_DAY_COUNT } from '@safi/core/plans';

import type { Verdict } from '../matching/match';
import { isTypedEntry } from './comparePayees';
import { CLOSE_DEVIATION, isNearAmount, type OccurrenceEvidence as Evidence } from './occurrenceEvidence';

/** The deviation of a rounded price, such as 70 for 69.99. */
const ROUNDING_DEVIATION = 0.005;
/** A weekend or a holiday moves a payment by up to this many days. */
const DUE_DAY_TOLERANCE_COUNT = 3;

interface MatchRule {
  id: string;
  verdict: Verdict;
  applies: (evidence: Evidence) => boolean;
}

function isOnTime({ gapDayCount }: Evidence): boolean {
  return gapDayCount <= MAX_TOLERANCE_DAY_COUNT;
}

function isOnDueDay({ gapDayCount }: Evidence): boolean {
  return gapDayCount <= DUE_DAY_TOLERANCE_COUNT;
}

function isAsScheduled(evidence: Evidence): boolean {
  return isOnTime(evidence) && evidence.isSameWallet;
}

function canVary({ occurrence }: Evidence): boolean {
  const { kind, hasVaryingAmount, categoryId, direction } = occurrence;
  return kind === 'rule' && (hasVaryingAmount === true || categoryId === 'bills' || direction === 'credit');
}

/** The payee identifies the source, or wording that fits one payment a month: "salary", "rent". */
function isIdentified({ stated, payee, category }: Evidence): boolean {
  if (payee === 'same') return true;
  if (category !== 'same' || payee === 'other') return false;
  const { categoryId, merchant } = stated;
  return categoryId === 'salary' || (categoryId === 'housing' && (!merchant || isUnambiguousBillName(merchant)));
}

/** With nothing posted, a wrong match changes no total, so a waiting rule also takes a bonus or a new price. */
function fitsStatedAmount(evidence: Evidence): boolean {
  const { stated, occurrence } = evidence;
  if (occurrence.hasVaryingAmount || isNearAmount(evidence)) return true;
  return (
    occurrence.waitsForBank === true &&
    (stated.direction === 'credit' || (stated.type === 'expense' && isOnDueDay(evidence)))
  );
}

/** Counts which of amount, date and wallet differ from the schedule. A typed entry often keeps the default wallet. */
function countDifferences(evidence: Evidence): number {
  const { stated, deviation, isSameWallet } = evidence;
  const isTyped = isTypedEntry(stated);
  const fitsAmount = isTyped ? deviation === 0 : fitsStatedAmount(evidence);
  const fitsWallet = isSameWallet || isTyped || deviation === 0;
  return [fitsAmount, isOnTime(evidence), fitsWallet].filter((fits) => !fits).length;
}

/** "Water bill" is the bill at any amount. "Water" for much less can be a bottle, and for much more a purchase. */
function isTypedBill(evidence: Evidence): boolean {
  const { stated, occurrence, namesRule, category, deviation, answer } = evidence;
  if (!namesRule || category === 'other') return false;
  if (isUnambiguousBillName(stated.merchant ?? '') || deviation <= ROUNDING_DEVIATION) return true;
  const isHigherBill = stated.amountMinor > occurrence.amountMinor && deviation <= 1;
  return answer !== 'separate' && canVary(evidence) && (isHigherBill || isNearAmount(evidence));
}

/** A bank can reword a payee, and a circle or a lender can have several. */
function canBeNewPayee(evidence: Evidence): boolean {
  const { occurrence, category, deviation, isRepeatedPayee } = evidence;
  if (category === 'other' || !isAsScheduled(evidence)) return false;
  if (isRepeatedPayee || (deviation === 0 && (category === 'same' || occurrence.kind !== 'rule'))) return true;
  if (category !== 'same') return false;
  return (
    occurrence.categoryId === 'salary' || (canVary(evidence) && isNearAmount(evidence) && !occurrence.waitsForBank)
  );
}

function isUsualUnnamedPayment(evidence: Evidence): boolean {
  const { occurrence, payee, isUsuallyUnnamed, deviation } = evidence;
  if (payee !== 'unnamed' || !isUsuallyUnnamed || !isAsScheduled(evidence)) return false;
  if (!occurrence.hasVaryingAmount) return deviation === 0;
  return isNearAmount(evidence) || (occurrence.direction === 'credit' && isOnDueDay(evidence));
}

/** Before a payee is known, the scheduled amount suffices for a transfer of rent or to a circle, or with no name. */
function isFirstPayment(evidence: Evidence): boolean {
  const { stated, occurrence, payee, hasKnownPayee, deviation } = evidence;
  if (hasKnownPayee || deviation !== 0 || !isAsScheduled(evidence)) return false;
  if (stated.type === 'transfer' && stated.direction === 'debit')
    return occurrence.kind === 'circle' || occurrence.categoryId === 'housing';
  return payee === 'unnamed' && isOnDueDay(evidence);
}

function isPlausibleText(evidence: Evidence): boolean {
  const { stated, occurrence, payee, hasKnownPayee, category } = evidence;
  if (isTypedEntry(stated) || !isAsScheduled(evidence) || (occurrence.waitsForBank && hasKnownPayee)) return false;
  if (isNearAmount(evidence)) return payee === 'unnamed' || stated.type === 'transfer' || canVary(evidence);
  return canVary(evidence) && (category === 'same' || (stated.direction === 'credit' && isOnDueDay(evidence)));
}

/** The first rule that applies decides. With none, the two are separate. */
const MATCH_RULES: readonly MatchRule[] = [
  { id: 'typedBill', verdict: 'same', applies: isTypedBill },
  {
    id: 'knownPayee',
    verdict: 'same',
    applies: (evidence) => evidence.payee === 'same' && countDifferences(evidence) === 0,
  },
  { id: 'answeredSeparate', verdict: 'separate', applies: ({ answer }) => answer === 'separate' },
  {
    id: 'answeredSame',
    verdict: 'same',
    applies: (evidence) =>
      evidence.answer === 'same' && (isNearAmount(evidence) || (canVary(evidence) && isOnTime(evidence))),
  },
  {
    id: 'identified',
    verdict: 'same',
    applies: (evidence) => isIdentified(evidence) && countDifferences(evidence) === 0,
  },
  {
    id: 'identifiedNearMiss',
    verdict: 'ask',
    applies: (evidence) => isIdentified(evidence) && isNearAmount(evidence),
  },
  {
    id: 'identifiedOtherAmount',
    verdict: 'ask',
    applies: (evidence) =>
      isIdentified(evidence) &&
      evidence.occurrence.kind === 'rule' &&
      (!evidence.occurrence.waitsForBank || countDifferences(evidence) === 1),
  },
  { id: 'similarPayee', verdict: 'ask', applies: (evidence) => evidence.payee === 'similar' && isNearAmount(evidence) },
  {
    // A lender's name and category say nothing about what was bought.
    id: 'lender',
    verdict: 'ask',
    applies: (evidence) =>
      evidence.occurrence.kind === 'installment' &&
      evidence.category === 'other' &&
      evidence.deviation === 0 &&
      isAsScheduled(evidence),
  },
  { id: 'newPayee', verdict: 'ask', applies: (evidence) => evidence.payee === 'other' && canBeNewPayee(evidence) },
  {
    id: 'contradicted',
    verdict: 'separate',
    applies: ({ payee, category }) => payee === 'other' || category === 'other',
  },
  { id: 'usualUnnamedPayment', verdict: 'same', applies: isUsualUnnamedPayment },
  { id: 'firstPayment', verdict: 'same', applies: isFirstPayment },
  {
    id: 'closeAmount',
    verdict: 'ask',
    applies: (evidence) => evidence.deviation <= CLOSE_DEVIATION && (isOnTime(evidence) || evidence.isSameWallet),
  },
  { id: 'plausibleText', verdict: 'ask', applies: isPlausibleText },
];

/** The text of either wallet can settle a transfer between them. */
function compareOwnTransfer(evidence: Evidence): Verdict {
  const { stated, occurrence, payee, deviation, answer } = evidence;
  const walletIds = [occurrence.walletId, occurrence.counterpartWalletId];
  const isSameSide = stated.direction === occurrence.direction;
  const [walletId, otherWalletId] = isSameSide ? walletIds : walletIds.reverse();
  const { counterpartWalletId = otherWalletId, type } = stated;
  if (stated.walletId !== walletId || counterpartWalletId !== otherWalletId) return 'separate';
  if (deviation !== 0 && !(isSameSide && isNearAmount(evidence) && isOnTime(evidence))) return 'separate';
  const timelyVerdict = isOnTime(evidence) ? 'same' : 'ask';
  if (stated.counterpartWalletId !== undefined || payee === 'same') return timelyVerdict;
  if ((type === 'expense' && payee !== 'unnamed') || stated.categoryId === 'salary') return 'separate';
  if (payee === 'unnamed') return deviation === 0 ? timelyVerdict : 'ask';
  return deviation === 0 && isOnTime(evidence) ? (answer ?? 'ask') : 'separate';
}

export function compareOccurrence(evidence: Evidence): Verdict {
  if (evidence.occurrence.isOwnTransfer) return compareOwnTransfer(evidence);
  return MATCH_RULES.find(({ applies }) => applies(evidence))?.verdict ?? 'separate';
}
