import { getTransactionEffect } from '@safi/core/ledger';
import { groupBy, sumBy } from '@safi/core/primitives';
import { deriveId } from '@safi/core/records';
import {
  buildTestAlert,
  buildTestTransaction,
  createTestInbox,
  getPropertyParameters,
  replayTestAlerts,
  TEST_NOW,
  type TestInbox,
} from '@safi/core/testing';
import fc from 'fast-check';

import type { Alert } from './alerts/alert';
import { planAutoPost, planIngestAlerts } from './intake/planIngestAlerts';
import { getQuotaUsage } from './quota';
import { planAcceptAll, planAcceptCapture } from './review/planAcceptCapture';
import { listPostedCaptureIds, planUndoCaptures } from './review/planUndoCaptures';
import { reviewCapture } from './review/reviewCapture';

const SEEDS = fc.sample(fc.noBias(fc.nat()), getPropertyParameters(10));
const EVENT_COUNT = 14;
const EVENT_INTERVAL_MINUTES = 7 * 24 * 60;
const STEP_COUNT = 50;
const AMOUNTS = [100, 250, 400];

/** One real movement of money: the alerts that report it and what it does to the totals. */
type EventFactory = (amount: number, minute: number) => { alerts: Alert[]; effect: Record<string, number> };

const EVENT_FACTORIES: EventFactory[] = [
  (amount, minute) => ({
    alerts: [
      buildTestAlert(`Your card 7713 was charged EGP ${amount} at GOURMET`, minute),
      buildTestAlert(
        `Card payment\nYou spent EGP ${amount} at Gourmet`,
        minute + 0.1,
        'com.example.pay',
        'notification',
      ),
      buildTestAlert(`Your card 7713 was charged EGP ${amount} at GOURMET`, minute + 0.2, ''),
    ],
    effect: { spent: amount, bank: -amount },
  }),
  (amount, minute) => ({
    alerts: [
      buildTestAlert(`Transfer of EGP ${amount} was sent from your account 2046. Fee EGP 2`, minute),
      buildTestAlert(`Transfer sent\nYou sent EGP ${amount}`, minute + 0.5, 'CIB', 'notification'),
      buildTestAlert(`You received EGP ${amount} in your wallet`, minute + 1, 'VF-Cash'),
    ],
    effect: { spent: 2, bank: -amount - 2, mobile: amount },
  }),
  (amount, minute) => ({
    alerts: [
      buildTestAlert(`EGP ${amount} was debited from your account 2046 for your credit card payment`, minute),
      buildTestAlert(`We received your payment of EGP ${amount} to your credit card 5590`, minute + 900),
    ],
    effect: { bank: -amount, card: amount },
  }),
  (amount, minute) => ({
    alerts: [
      buildTestAlert(`Transfer of EGP ${amount} was sent from your account 2046 to account 3308`, minute),
      buildTestAlert(`Transfer sent\nYou sent EGP ${amount}`, minute + 0.5, 'CIB', 'notification'),
      buildTestAlert(`EGP ${amount} was credited to your account 3308`, minute + 200, 'NBE'),
    ],
    effect: { bank: -amount, savings: amount },
  }),
  (amount, minute) => ({
    alerts: [
      buildTestAlert(`Your credit card 5590 was charged EGP ${amount} at JUMIA`, minute),
      buildTestAlert('A refund of EGP 40 from JUMIA was credited to your credit card 5590', minute + 600),
    ],
    effect: { spent: amount - 40, card: 40 - amount },
  }),
  (amount, minute) => ({
    alerts: [buildTestAlert(`ATM withdrawal of EGP ${amount} with your card 7713`, minute)],
    effect: { bank: -amount, cash_EGP: amount },
  }),
  (amount, minute) => ({
    alerts: [
      buildTestAlert(`Your card 7713 was charged EGP ${amount + 75} at NOON`, minute),
      buildTestAlert(`A refund of EGP ${amount} from NOON was credited to your card 7713`, minute + 600),
    ],
    effect: { spent: 75, bank: -75 },
  }),
  (amount, minute) => ({
    alerts: [0, 180].map((delay) =>
      buildTestAlert(
        `Your salary of EGP ${amount} was credited to your account 2046. Ref FT7000${minute}`,
        minute + delay,
      ),
    ),
    effect: { income: amount, bank: amount },
  }),
  (amount, minute) => ({
    alerts: [
      buildTestAlert(`ATM withdrawal of EGP ${amount} with your card 7713`, minute),
      buildTestAlert(`ATM withdrawal of EGP ${amount} with your card 7713 has been reversed`, minute + 5),
    ],
    effect: {},
  }),
  (amount, minute) => ({
    alerts: [
      buildTestAlert(`Transfer of EGP ${amount} was sent from your account 2046 to account 3308`, minute),
      buildTestAlert(`Transfer of EGP ${amount} from your account 2046 has been reversed`, minute + 30),
    ],
    effect: {},
  }),
  (amount, minute) => ({
    alerts: [
      buildTestAlert(`Your card 7713 was charged EGP ${amount} at ZARA`, minute),
      buildTestAlert(`You received EGP ${amount} from ZARA in your account 2046`, minute + 600),
    ],
    effect: {},
  }),
];

function getSeededNumber(...seedParts: (string | number)[]) {
  return parseInt(deriveId(...seedParts).slice(0, 8), 16);
}

/** Returns the alerts of random events in a random order, with the true totals. */
function generateSequence(seed: number) {
  const events = Array.from({ length: EVENT_COUNT }, (_, index) => {
    const createEvent = EVENT_FACTORIES[getSeededNumber(seed, 'event', index) % EVENT_FACTORIES.length]!;
    return createEvent(
      AMOUNTS[getSeededNumber(seed, 'amount', index) % AMOUNTS.length]!,
      index * EVENT_INTERVAL_MINUTES,
    );
  });
  const totals: Record<string, number> = {};
  for (const [name, change] of events.flatMap(({ effect }) => Object.entries(effect)))
    totals[name] = (totals[name] ?? 0) + change;
  const alerts = events
    .flatMap((event) => event.alerts)
    .sort((first, second) => getSeededNumber(seed, first.receivedAt) - getSeededNumber(seed, second.receivedAt));
  return { alerts, expectedTotals: Object.fromEntries(Object.entries(totals).filter(([, total]) => total !== 0)) };
}

function listCaptures(inbox: TestInbox, state: 'pending' | 'posted') {
  const captures = inbox.getData().captures.flatMap(({ records }) => records);
  return captures.filter((capture) => capture.state === state);
}

/** Returns spending, income, the balances and the spending of each category. */
function getAllTotals(inbox: TestInbox) {
  const spending = inbox.listTransactions().flatMap((transaction) => getTransactionEffect(transaction, 'EGP').spending);
  const categoryTotals = [...groupBy(spending, ({ categoryId }) => categoryId)]
    .map(([categoryId, amounts]) => [categoryId, sumBy(amounts, ({ amountMinor }) => amountMinor)] as const)
    .filter(([, totalMinor]) => totalMinor !== 0);
  return { ...inbox.getTotals(), categories: Object.fromEntries(categoryTotals) };
}

/** Accepts a random pending capture unless its wallet is unsure, and returns the ids that Undo needs. */
function acceptRandomCapture(inbox: TestInbox, randomNumber: number) {
  const captures = listCaptures(inbox, 'pending');
  const capture = captures[randomNumber % captures.length];
  if (!capture || !reviewCapture(inbox.getData(), capture, TEST_NOW).wallet) return [];
  return listPostedCaptureIds(inbox.commitPlan((data, now) => planAcceptCapture(data, capture.id, now)));
}

/** Undoes a random posted capture in one step of three, and otherwise accepts a pending one. */
function runRandomStep(inbox: TestInbox, seed: number, step: number) {
  const randomNumber = getSeededNumber(seed, 'capture', step);
  const postedIds = listCaptures(inbox, 'posted').map(({ id }) => id);
  if (postedIds.length > 0 && getSeededNumber(seed, 'action', step) % 3 === 0)
    inbox.commitPlan((data, now) => planUndoCaptures(data, [postedIds[randomNumber % postedIds.length]!], now));
  else acceptRandomCapture(inbox, randomNumber);
}

describe.each(SEEDS)('seed %i', (seed) => {
  const { alerts, expectedTotals } = generateSequence(seed);

  test('alerts ingested one at a time in any order give the true totals', () => {
    const inbox = replayTestAlerts(alerts);

    expect(inbox.getTotals()).toEqual(expectedTotals);
    expect(inbox.listReviews().length).toBe(0);
  });

  test('"Add all" gives the true totals', () => {
    const inbox = replayTestAlerts(alerts, { autoPost: false });

    inbox.commitPlan(planAcceptAll);

    expect(inbox.getTotals()).toEqual(expectedTotals);
  });

  test('ingesting a batch twice changes nothing', () => {
    const inbox = createTestInbox({ autoPost: seed % 2 === 0 });
    inbox.commitPlan((data, now) => planIngestAlerts(data, alerts, now).changes);

    expect(planIngestAlerts(inbox.getData(), alerts, TEST_NOW).changes).toEqual([]);
    expect(planAutoPost(inbox.getData(), TEST_NOW)).toEqual([]);
  });

  test('posting then undoing restores every total and the quota', () => {
    const inbox = replayTestAlerts(alerts.slice(0, 12), { autoPost: false, transactions: [buildTestTransaction()] });
    inbox.commitPlan(planAcceptAll);
    inbox.receiveAlerts(alerts.slice(12));
    const getState = () => [inbox.getTotals(), getQuotaUsage(inbox.getData(), TEST_NOW)];
    const stateBefore = getState();

    const captureIds = listPostedCaptureIds(inbox.commitPlan(planAcceptAll));
    expect(getState()).not.toEqual(stateBefore);
    inbox.commitPlan((data, now) => planUndoCaptures(data, captureIds, now));

    expect(getState()).toEqual(stateBefore);
  });

  test('after any sequence of accepts and undos, undoing an accept restores every total', () => {
    const inbox = createTestInbox({ autoPost: false });
    for (let step = 0; step < STEP_COUNT; step += 1) {
      runRandomStep(inbox, seed, step);
      inbox.receiveAlerts(alerts.slice(step, step + 1));
      const totalsBefore = getAllTotals(inbox);

      const captureIds = acceptRandomCapture(inbox, getSeededNumber(seed, 'undone', step));
      inbox.commitPlan((data, now) => planUndoCaptures(data, captureIds, now));

      expect(getAllTotals(inbox)).toEqual(totalsBefore);
    }
  });

  test('after any sequence of accepts and undos, "Add all" gives the true totals', () => {
    const inbox = replayTestAlerts(alerts, { autoPost: false });
    for (let step = 0; step < STEP_COUNT; step += 1) runRandomStep(inbox, seed, step);

    inbox.commitPlan(planAcceptAll);

    expect(inbox.getTotals()).toEqual(expectedTotals);
  });
});
