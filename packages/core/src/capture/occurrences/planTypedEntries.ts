import type { Instant } from '@safi/core/calendar';
import { isLedgerOwner } from '@safi/core/ledger';
import type { Occurrence } from '@safi/core/plans';
import {
  findInPartitions,
  type AccountData,
  type Debt,
  type Draft,
  type MatchAnswer,
  type RecordChange,
  type Transaction,
} from '@safi/core/records';

import {
  addChanges,
  createBatch,
  findLiveTransaction,
  listChanges,
  listSourceCaptures,
  stageCapture,
  stageTransaction,
  type Batch,
} from '../batch/batch';
import { stageUserJoin } from '../linking/planJoinTransactions';
import { findCapturedDuplicate } from '../matching/findCapturedDuplicate';
import { joinTransactions } from '../posting/joinTransactions';
import { isTypedEntry } from './comparePayees';
import { listOccurrenceCandidates } from './findScheduledOccurrence';
import { planLinkAnswer, stageOccurrenceAnswer } from './planPaymentAnswers';
import { findOpenCandidate, stagePayment } from './stagePayment';
import { findStatedLoan, toEntryLoan, toTransactionLoan, type TypedLoan } from './typedLoans';

/** Asks whether a new record pays `occurrence`, or repeats what the bank `stated` already. */
export type EntryQuestion =
  | { kind: 'occurrence'; id: string; entry: Draft<Transaction>; occurrence: Occurrence }
  | { kind: 'repeat'; id: string; stated: Draft<Transaction> };

/** By the `id` of the question. */
export type EntryAnswers = Partial<Record<string, MatchAnswer['verdict']>>;

interface MatchedEntries {
  changes: RecordChange[];
  /** The near misses that have no answer. `changes` saves each as a payment of its own. */
  questions: EntryQuestion[];
}

/** Asks about an entry for a bill that a bank text has settled. `matchPayment` has asked about one within a day. */
function matchSettledPayment(
  batch: Batch,
  entry: Draft<Transaction>,
  answers: EntryAnswers,
): EntryQuestion | undefined {
  const stated = listOccurrenceCandidates(batch, entry).find(({ verdict }) => verdict === 'same')?.payment;
  if (!stated || listSourceCaptures(batch, stated).length === 0 || findCapturedDuplicate(batch.data, entry))
    return undefined;
  const answer = answers[entry.id];
  if (answer === 'same') joinTransactions(batch, stated, { ...entry, joinedToId: stated.id });
  return answer ? undefined : { kind: 'repeat', id: entry.id, stated };
}

function matchOccurrence(batch: Batch, entry: Draft<Transaction>, answers: EntryAnswers): EntryQuestion | undefined {
  const candidate = findOpenCandidate(batch, entry);
  if (!candidate) return matchSettledPayment(batch, entry, answers);
  const { occurrence } = candidate;
  const answer = answers[entry.id];
  const verdict = answer ?? candidate.verdict;
  if (verdict === 'ask') return { kind: 'occurrence', id: entry.id, entry, occurrence };
  // The `tripId` of a new entry comes from `assignTrip`, which does not apply to a bill.
  const isNewPayment = verdict === 'same' && !findInPartitions(batch.data.transactions, entry.id);
  const payment = isNewPayment ? { ...entry, tripId: undefined } : entry;
  if (answer) stageOccurrenceAnswer(batch, payment, occurrence, answer);
  else stagePayment(batch, payment, occurrence);
  return undefined;
}

/** The bank's record is already in the totals, so an entry joins it only when the user says that they are the same. */
function matchPayment(batch: Batch, entry: Draft<Transaction>, answers: EntryAnswers): EntryQuestion | undefined {
  const stated = findLiveTransaction(batch, findCapturedDuplicate(batch.data, entry)?.id);
  if (!stated) return matchOccurrence(batch, entry, answers);
  const id = `${entry.id}/${stated.id}`;
  if (answers[id] === undefined) return { kind: 'repeat', id, stated };
  if (answers[id] === 'separate') return matchOccurrence(batch, entry, answers);
  stageUserJoin(batch, stated, entry);
  return undefined;
}

function matchLoan(batch: Batch, entryId: string, loan: TypedLoan, answers: EntryAnswers): EntryQuestion | undefined {
  const match = findStatedLoan(batch, loan);
  if (!match) return undefined;
  const { stated } = match;
  const answer = answers[entryId];
  const verdict = answer ?? match.verdict;
  if (verdict === 'ask') return { kind: 'repeat', id: entryId, stated };
  if (answer) addChanges(batch, planLinkAnswer(batch, stated, loan.link, answer));
  if (verdict === 'separate') return undefined;
  if (loan.transaction) joinTransactions(batch, loan.transaction, stated);
  else stageTransaction(batch, { ...stated, link: loan.link });
  return undefined;
}

function matchEntry(
  batch: Batch,
  { collection, record }: RecordChange,
  debts: readonly Draft<Debt>[],
  answers: EntryAnswers,
): EntryQuestion | undefined {
  if (collection === 'planEntries' && !record.deleted && !record.isWriteOff) {
    const debt = debts.find(({ id }) => id === record.planId);
    return debt && matchLoan(batch, record.id, toEntryLoan(debt, record, batch.data.ledger.timeZone), answers);
  }
  // A later change can hold a newer version of `record`.
  if (collection !== 'transactions' || !isTypedEntry(record) || findLiveTransaction(batch, record.id) !== record)
    return undefined;
  const loan = toTransactionLoan(debts, record);
  return loan ? matchLoan(batch, record.id, loan, answers) : matchPayment(batch, record, answers);
}

function markKnownRepeat(batch: Batch, { collection, record }: RecordChange): void {
  const entry = collection === 'transactions' ? findLiveTransaction(batch, record.id) : undefined;
  if (entry && isTypedEntry(entry) && findCapturedDuplicate(batch.data, entry))
    stageTransaction(batch, { ...entry, isKnownRepeat: true });
}

/**
 * Completes the `changes` of a form: links each typed entry to the occurrence that it pays, and each typed loan or
 * repayment to its bank text, where the evidence or `answers` say that the two are the same.
 */
export function matchEntries(
  data: AccountData,
  changes: readonly RecordChange[],
  now: Instant,
  answers: EntryAnswers = {},
): MatchedEntries {
  if (!isLedgerOwner(data)) return { changes: [...changes], questions: [] };
  const batch = createBatch(data, now);
  const debts: Draft<Debt>[] = [...data.debts];
  for (const change of changes) {
    if (change.collection === 'debts') debts.unshift(change.record);
    if (change.collection === 'transactions') stageTransaction(batch, change.record);
    else if (change.collection === 'captures') stageCapture(batch, change.record);
    else addChanges(batch, [change]);
  }
  const questions = changes.flatMap((change) => matchEntry(batch, change, debts, answers) ?? []);
  for (const change of changes) markKnownRepeat(batch, change);
  return { changes: listChanges(batch), questions };
}

/** Saves new typed or spoken entries, with the links that need no question. */
export function planTypedEntries(
  data: AccountData,
  entries: readonly Draft<Transaction>[],
  now: Instant,
): RecordChange[] {
  const changes = entries.map((record): RecordChange => ({ collection: 'transactions', record }));
  return matchEntries(data, changes, now).changes;
}
