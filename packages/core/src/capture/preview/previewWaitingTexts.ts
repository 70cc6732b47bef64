import { planPriorSpending } from '@safi/core/account';
import { addDays, addMonths, getInstant, getMonth, type Instant, type LocalDate } from '@safi/core/calendar';
import { getPayPeriod } from '@safi/core/ledger';
import {
  getPartitionMonth,
  previewChanges,
  type AccountData,
  type Capture,
  type Ledger,
  type RecordChange,
  type Transaction,
} from '@safi/core/records';

import { createBatch } from '../batch/batch';
import { compareArrival } from '../captureFields';
import { listWaitingCaptures } from '../review/waitingCaptures';
import { listValidSteps, simulatePosting, type PostingStep } from './postingSteps';

/** A text from this long before a period can pay one of its bills, or be the first side of one of its transfers. */
const LOOKBACK_DAY_COUNT = 10;

interface Simulation {
  data: AccountData;
  today: LocalDate;
  steps: PostingStep[];
  preview: AccountData;
}

/** The latest result for each ledger, from which the next one takes the steps that no change has affected. */
const simulationByLedger = new WeakMap<Ledger, Simulation>();

/** Equals `previewChanges`, without visiting old months. Posting moves a record by less than a month. */
function applyChanges(data: AccountData, changes: RecordChange[], now: Instant): AccountData {
  const [earliestMonth] = [
    ...new Set(
      changes.flatMap(({ collection, record }) =>
        collection === 'transactions' || collection === 'captures'
          ? getPartitionMonth(record as Transaction | Capture)
          : [],
      ),
    ),
  ].sort();
  if (earliestMonth === undefined) return data;
  const firstMonth = getMonth(addMonths(`${earliestMonth}-01`, -1));
  const isRecent = ({ month }: { month: string }): boolean => month >= firstMonth;
  const transactions = data.transactions.filter(isRecent);
  const captures = data.captures.filter(isRecent);
  const preview = previewChanges({ ...data, transactions, captures }, changes, now);
  return {
    ...preview,
    transactions: [...preview.transactions, ...data.transactions.slice(transactions.length)],
    captures: [...preview.captures, ...data.captures.slice(captures.length)],
  };
}

function listStepChanges(steps: readonly PostingStep[]): RecordChange[] {
  return steps.flatMap(({ changes }) => changes);
}

/** Applies `steps`, a subset of those of `previous`. Unchanged captures keep their identity, and so their caches. */
function reapplySteps(data: AccountData, steps: PostingStep[], previous: Simulation, now: Instant): AccountData {
  const changes = listStepChanges(steps);
  if (steps.length < previous.steps.length || data.captures !== previous.data.captures)
    return applyChanges(data, changes, now);
  const otherChanges = changes.filter(({ collection }) => collection !== 'captures');
  return { ...applyChanges(data, otherChanges, now), captures: previous.preview.captures };
}

function simulateAll(data: AccountData, today: LocalDate, captures: Capture[], previous?: Simulation): Simulation {
  const now = getInstant(today, '23:59:59', data.ledger.timeZone);
  const validSteps = previous ? listValidSteps(previous.steps, previous.data, data) : [];
  const base = previous ? reapplySteps(data, validSteps, previous, now) : data;
  const simulatedIds = new Set(validSteps.map(({ capture }) => capture.id));

  const batch = { ...createBatch(base, now), quotaUsageDelta: -Infinity };
  const newSteps = captures
    .filter(({ id }) => !simulatedIds.has(id))
    .sort(compareArrival)
    .map((capture) => simulatePosting(batch, capture));
  const postedData = applyChanges(base, listStepChanges(newSteps), now);
  const preview = applyChanges(postedData, planPriorSpending(postedData), now);
  return { data, today, steps: [...validSteps, ...newSteps], preview };
}

/**
 * Returns the snapshot as it would be had the current period's waiting texts that look right posted, whatever the
 * quota. It is for reading figures only: its extra records are stored nowhere.
 */
export function previewWaitingTexts(data: AccountData, today: LocalDate): AccountData {
  const { ledger } = data;
  if (ledger.isShared) return data;
  const cached = simulationByLedger.get(ledger);
  const previous = cached?.today === today ? cached : undefined;
  if (previous && (previous.data === data || previous.preview === data)) return previous.preview;

  const startDate = addDays(getPayPeriod(data, today).startDate, -LOOKBACK_DAY_COUNT);
  const startAt = getInstant(startDate, '00:00', ledger.timeZone);
  const captures = listWaitingCaptures(data).filter(({ receivedAt }) => receivedAt >= startAt);
  if (captures.length === 0) return data;

  const simulation = simulateAll(data, today, captures, previous);
  simulationByLedger.set(ledger, simulation);
  return simulation.preview;
}
