import { buildTestRows, buildTestWallet, createTestInbox, importTestRows } from '@safi/core/testing';

import { planAcceptCaptures } from '../review/planAcceptCapture';
import { listWaitingCaptures } from '../review/waitingCaptures';

describe('a transfer to savings', () => {
  const debitRows = buildTestRows('2026-12-14 -200 TRANSFER TO SAVINGS');

  test('is no spending without a savings wallet', () => {
    const inbox = createTestInbox();

    importTestRows(inbox, debitRows);

    expect(inbox.getTotals()).toEqual({ bank: -200 });
  });

  test("is one movement with the savings account's row", () => {
    const inbox = createTestInbox({
      wallets: [buildTestWallet(), buildTestWallet({ id: 'reserve', name: 'Reserve' })],
    });
    importTestRows(inbox, debitRows);

    importTestRows(inbox, buildTestRows('2026-12-14 +200 TRANSFER FROM CURRENT'), { walletId: 'reserve' });
    const captureIds = listWaitingCaptures(inbox.getData()).map(({ id }) => id);
    inbox.commitPlan((data, now) => planAcceptCaptures(data, captureIds, now, { matchDecision: 'confirm' }));

    expect(inbox.getTotals()).toEqual({ bank: -200, reserve: 200 });
  });
});
