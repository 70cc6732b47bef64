import { DAY_MS } from '@safi/core/calendar';
import type { Draft, MatchAnswer, Transaction } from '@safi/core/records';

import { findAnswer, type AnswerKey } from '../answers/matchAnswers';
import type { Batch } from '../batch/batch';
import { includesName } from '../names/compareNames';
import { comparePersons } from '../names/comparePersons';
import { identifyParty, type Party } from './identifyParty';
import { getGapMs, hasSameReference, selectVerdict, type MatchRule, type Verdict } from './match';
import {
  CLEARING_WINDOW_MS,
  getStatedName,
  hasExactTime,
  INSTANT_WINDOW_MS,
  isStatedRepayment,
  namesOtherAccount,
  orderSides,
} from './transferSides';

export interface SideComparison {
  verdict: Verdict;
  /** Lower for stronger evidence, then for a shorter delay. It is the same from either side. */
  cost: number;
}

interface TransferEvidence {
  /** Counts the sides that name one of `parties`. */
  countParties: (...parties: Party[]) => number;
  namesAccount: boolean;
  namesOnePerson: boolean;
  hasSharedReference: boolean;
  isRepayment: boolean;
  isInstant: boolean;
  /** The credit does not precede the debit, as far as their times show. */
  isInSequence: boolean;
  gapMs: number;
  routeAnswer: MatchAnswer['verdict'] | undefined;
}

const LATE_WINDOW_MS = 3 * DAY_MS;

function namesNobodyElse({ countParties }: TransferEvidence): boolean {
  return countParties('namesake', 'other') === 0;
}

/** The first rule that applies decides. */
const TRANSFER_RULES: readonly MatchRule<TransferEvidence>[] = [
  {
    id: 'sharedReference',
    verdict: 'same',
    // Two people can both quote the number of a flat or an invoice.
    applies: (pair) => pair.hasSharedReference && (pair.namesOnePerson || pair.countParties('namesake', 'other') < 2),
  },
  { id: 'instant', verdict: 'same', applies: (pair) => pair.isInstant && namesNobodyElse(pair) },
  {
    id: 'instantNamesake',
    verdict: 'same',
    applies: (pair) =>
      pair.isInstant &&
      pair.countParties('other') === 0 &&
      (pair.namesOnePerson || pair.namesAccount || pair.isRepayment),
  },
  {
    id: 'namedAccount',
    verdict: 'same',
    applies: (pair) => pair.namesAccount && pair.isInSequence && (namesNobodyElse(pair) || pair.namesOnePerson),
  },
  { id: 'ownOnBothSides', verdict: 'same', applies: (pair) => pair.countParties('own') === 2 },
  {
    id: 'ownOnOneSide',
    verdict: 'same',
    applies: ({ countParties, isRepayment, isInSequence, gapMs }) =>
      countParties('own') === 1 &&
      countParties('unnamed') === 1 &&
      (isRepayment ? gapMs <= LATE_WINDOW_MS : isInSequence && gapMs <= DAY_MS),
  },
  {
    id: 'instantWithOneName',
    verdict: 'ask',
    applies: (pair) => pair.isInstant && pair.countParties('namesake', 'other') === 1,
  },
  { id: 'namedAccountOutOfSequence', verdict: 'ask', applies: (pair) => pair.namesAccount && namesNobodyElse(pair) },
  { id: 'possibleRepayment', verdict: 'ask', applies: (pair) => pair.isRepayment && namesNobodyElse(pair) },
  { id: 'tooLate', verdict: 'separate', applies: (pair) => !pair.isInSequence || pair.gapMs > LATE_WINDOW_MS },
  { id: 'onePerson', verdict: 'ask', applies: (pair) => pair.namesOnePerson && !namesNobodyElse(pair) },
  { id: 'rejectedRoute', verdict: 'separate', applies: (pair) => pair.routeAnswer === 'separate' },
  { id: 'acceptedRoute', verdict: 'same', applies: (pair) => pair.routeAnswer === 'same' && namesNobodyElse(pair) },
  { id: 'late', verdict: 'ask', applies: namesNobodyElse },
];

export function getRouteKey(debit: Draft<Transaction>, credit: Draft<Transaction>): AnswerKey {
  return { kind: 'transfer', subject: [debit.walletId, credit.walletId] };
}

/** A statement row has no time of day. */
export function isInstantPair(debit: Draft<Transaction>, credit: Draft<Transaction>): boolean {
  return debit.source !== 'import' && credit.source !== 'import' && getGapMs(debit, credit) <= INSTANT_WINDOW_MS;
}

function isOnePerson(first: string | undefined, second: string | undefined): boolean {
  if (first === undefined || second === undefined) return false;
  const relation = comparePersons(first, second);
  return (
    relation === 'same' || relation === 'compatible' || (includesName(first, second) && includesName(second, first))
  );
}

function collectEvidence(
  batch: Batch,
  debit: Draft<Transaction>,
  credit: Draft<Transaction>,
  sideParties: Party[],
): TransferEvidence {
  const hasExactTimes = hasExactTime(debit) && hasExactTime(credit);
  return {
    countParties: (...parties) => sideParties.filter((party) => parties.includes(party)).length,
    namesAccount: namesOtherAccount(debit, credit),
    namesOnePerson: isOnePerson(getStatedName(batch, debit), getStatedName(batch, credit)),
    hasSharedReference: debit.type === 'transfer' && hasSameReference(debit, credit),
    isRepayment: isStatedRepayment(batch, debit) || isStatedRepayment(batch, credit),
    isInstant: isInstantPair(debit, credit),
    isInSequence: !hasExactTimes || credit.occurredAt >= debit.occurredAt - INSTANT_WINDOW_MS,
    gapMs: getGapMs(debit, credit),
    routeAnswer: findAnswer(batch.data, getRouteKey(debit, credit))?.verdict,
  };
}

function calculateCost({ hasSharedReference, isInstant, countParties, gapMs }: TransferEvidence): number {
  const strength = (hasSharedReference ? 4 : 0) + (isInstant ? 2 : 0) + countParties('own');
  return gapMs / (CLEARING_WINDOW_MS + 1) - strength;
}

/** Decides whether a debit and a credit, whose wallets, amounts and times fit, are one transfer between own wallets. */
export function compareSides(batch: Batch, first: Draft<Transaction>, second: Draft<Transaction>): SideComparison {
  const [debit, credit] = orderSides(first, second);
  const parties = [identifyParty(batch, debit, credit), identifyParty(batch, credit, debit)];
  const isRejected = [debit, credit].some(({ captureId }) => batch.captures.findById(captureId)?.isMatchRejected);
  if (isRejected || parties.includes('excluded')) return { verdict: 'separate', cost: Infinity };

  const evidence = collectEvidence(batch, debit, credit, parties);
  const verdict = selectVerdict(TRANSFER_RULES, evidence);
  // A typed entry stays what the user meant it to be.
  const isTyped = debit.captureId === undefined || credit.captureId === undefined;
  return { verdict: isTyped && verdict === 'same' ? 'ask' : verdict, cost: calculateCost(evidence) };
}
