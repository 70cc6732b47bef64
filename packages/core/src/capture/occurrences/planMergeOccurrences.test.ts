import { DAY_MS } from '@safi/core/calendar';
import { planCatchUp, planUnlinkPayment } from '@safi/core/plans';
import {
  buildCharge,
  buildTestTransaction,
  createTestInbox,
  DUE_AT,
  DUE_DATE,
  getLatestCaptureId,
  GYM_RULE,
  LINK,
  postDueOccurrences,
  TEST_NOW,
  type TestInbox,
} from '@safi/core/testing';

import { planAcceptCapture } from '../review/planAcceptCapture';
import { planSeparateCapture } from '../review/planMatchCorrections';
import { planDiscardCaptures, planUndoCaptures } from '../review/planUndoCaptures';
import { planMergeOccurrences } from './planMergeOccurrences';
import { suggestOccurrence } from './planPaymentAnswers';

test('a merge keeps the edit of the posted transaction', () => {
  const inbox = createTestInbox({ recurringRules: [GYM_RULE] });
  const [serverPosting] = planCatchUp(inbox.getData(), DUE_AT).filter((change) => change.collection === 'transactions');
  inbox.receiveAlerts([buildCharge('835.50')]);
  inbox.commitPlan(
    () => [{ collection: 'transactions', record: { ...serverPosting!.record, categoryId: 'personal' } }],
    DUE_AT,
  );

  postDueOccurrences(inbox);

  expect(inbox.listTransactions()).toMatchObject([{ amountMinor: 835_50, categoryId: 'personal' }]);
});

test('separating the text restores the scheduled amount', () => {
  const inbox = createTestInbox({ recurringRules: [GYM_RULE] });
  postDueOccurrences(inbox);
  inbox.receiveAlerts([buildCharge('835.50', 3)]);

  inbox.commitPlan((data, now) => planSeparateCapture(data, getLatestCaptureId(inbox), now));
  postDueOccurrences(inbox, DUE_AT + 2 * DAY_MS);

  expect(inbox.listTransactions().map(({ amountMinor }) => amountMinor)).toEqual([835_50, 800_00]);
});

describe('a text that is undone and discarded after the due date', () => {
  function discardText(inbox: TestInbox) {
    inbox.commitPlan((data, now) => planUndoCaptures(data, [getLatestCaptureId(inbox)], now), DUE_AT);
    inbox.commitPlan((data, now) => planDiscardCaptures(data, [getLatestCaptureId(inbox)], now), DUE_AT);
    postDueOccurrences(inbox);
  }

  test('leaves the occurrence posted', () => {
    const inbox = createTestInbox({ recurringRules: [GYM_RULE] });
    inbox.receiveAlerts([buildCharge('835.50')]);
    postDueOccurrences(inbox);

    discardText(inbox);

    expect(inbox.listTransactions()).toMatchObject([{ amountMinor: 800_00, link: LINK }]);
  });

  test('restores the posting of the server that it replaced', () => {
    const inbox = createTestInbox({ recurringRules: [GYM_RULE] });
    const serverChanges = planCatchUp(inbox.getData(), DUE_AT);
    inbox.receiveAlerts([buildCharge('835.50')]);
    inbox.commitPlan(() => serverChanges);
    postDueOccurrences(inbox);

    discardText(inbox);

    expect(inbox.listTransactions()).toMatchObject([{ amountMinor: 800_00, link: LINK }]);
  });

  test('does not restore a posting that the user deleted', () => {
    const inbox = createTestInbox({ recurringRules: [GYM_RULE] });
    postDueOccurrences(inbox);
    inbox.commitPlan(() => [
      { collection: 'transactions', record: { ...inbox.listTransactions()[0]!, deleted: true } },
    ]);
    inbox.receiveAlerts([buildCharge('835.50', 2)]);

    discardText(inbox);

    expect(inbox.listTransactions()).toEqual([]);
  });
});

test('a text that is undone after the due date and accepted again counts once', () => {
  const inbox = createTestInbox({ recurringRules: [GYM_RULE] });
  inbox.receiveAlerts([buildCharge('835.50')]);
  postDueOccurrences(inbox);

  inbox.commitPlan((data, now) => planUndoCaptures(data, [getLatestCaptureId(inbox)], now), DUE_AT);
  inbox.commitPlan((data, now) => planAcceptCapture(data, getLatestCaptureId(inbox), now), DUE_AT);

  expect(inbox.listTransactions()).toMatchObject([{ amountMinor: 835_50, link: LINK }]);
});

test('an unlinked text is not linked again', () => {
  const inbox = createTestInbox({ recurringRules: [GYM_RULE] });
  inbox.receiveAlerts([buildCharge('800.00')]);

  inbox.commitPlan((data) => planUnlinkPayment(data, inbox.listTransactions()[0]!.id));
  postDueOccurrences(inbox);

  expect(inbox.getTotals().spent).toBe(1600);
});

test('a typed entry that shares only the amount and category gets a suggestion and no automatic link', () => {
  const entry = buildTestTransaction({ amountMinor: 800_00, categoryId: 'health', merchant: 'Zorbex' });
  const data = createTestInbox({ recurringRules: [GYM_RULE], transactions: [entry] }).getData();

  expect(suggestOccurrence(data, entry)).toMatchObject({ sourceId: 'gym', dueDate: DUE_DATE });
  expect(planMergeOccurrences(data, TEST_NOW)).toEqual([]);
});
