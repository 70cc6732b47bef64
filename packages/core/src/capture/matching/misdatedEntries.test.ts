import { DAY_MS } from '@safi/core/calendar';
import { buildTestAlert, buildTestTransaction, replayTestAlerts, TEST_NOW } from '@safi/core/testing';

import { matchEntries } from '../occurrences/planTypedEntries';

const TEXT = buildTestAlert('Transfer of EGP 100.00 was sent from your account 2046 to HANY FAWZY');

function buildEntry(dayOffset: number) {
  const occurredAt = TEST_NOW + dayOffset * DAY_MS;
  return buildTestTransaction({ merchant: 'plumber', categoryId: 'housing', occurredAt });
}

function typeAfterText(dayOffset: number) {
  const inbox = replayTestAlerts([TEXT]);
  const changes = [{ collection: 'transactions', record: buildEntry(dayOffset) }] as const;
  return { inbox, changes, questions: matchEntries(inbox.getData(), changes, TEST_NOW).questions };
}

describe.each([-1, 1])('an entry dated %i day from its text', (dayOffset) => {
  test('is a question when the text arrives', () => {
    const inbox = replayTestAlerts([TEXT], { transactions: [buildEntry(dayOffset)] });

    expect(inbox.listReviews()).toMatchObject([{ question: { kind: 'possibleDuplicate' } }]);
  });

  test('is a question when it is saved', () => {
    expect(typeAfterText(dayOffset).questions).toMatchObject([{ kind: 'repeat' }]);
  });

  test('counts once after the answer "same"', () => {
    const { inbox, changes, questions } = typeAfterText(dayOffset);

    inbox.commitPlan((data, now) => matchEntries(data, changes, now, { [questions[0]!.id]: 'same' }).changes);

    expect(inbox.getTotals()).toEqual({ spent: 100, bank: -100 });
  });
});

test('an entry dated two days before an equal text is no question', () => {
  expect(typeAfterText(-2).questions).toEqual([]);
});
