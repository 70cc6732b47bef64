import { isLocalOnlyRecord, planUndoChanges } from '@safi/core/records';
import { buildTestAlert, buildTestWallet, replayTestAlerts, TEST_WALLETS, type TestInbox } from '@safi/core/testing';

import { planAutoPost } from '../intake/planIngestAlerts';
import { previewWaitingTexts } from '../preview/previewWaitingTexts';
import { listUnlistedSenders } from './listUnlistedSenders';
import { planConfirmSender, planMuteSender, planUnmuteSender } from './planSenderAnswers';
import { planSenderDecision } from './senderDecisions';

const SENDER = 'DeltaCare';
const ALERT = buildTestAlert('Your card 2046 was charged EGP 380.00 at THERAPY ROOM', 0, SENDER);
const PRIVATE_WORDS = /DeltaCare|therapy/i;
const WALLET_WITH_SENDER = { ...TEST_WALLETS[0]!, senderPatterns: ['CIB', SENDER] };

function getSyncedJson(inbox: TestInbox) {
  return JSON.stringify(inbox.getRecords().filter((stored) => !isLocalOnlyRecord(stored)));
}

function muteSender(inbox: TestInbox, sender = SENDER) {
  return inbox.commitPlan((data, now) => planMuteSender(data, sender, now));
}

describe('before an answer', () => {
  test('nothing of the text syncs', () => {
    expect(getSyncedJson(replayTestAlerts([ALERT]))).not.toMatch(PRIVATE_WORDS);
  });

  test('its amount is not waiting spending', () => {
    expect(previewWaitingTexts(replayTestAlerts([ALERT]).getData(), '2027-01-15').transactions).toEqual([]);
  });

  test('a wallet that gains the sender lets the text sync', () => {
    const inbox = replayTestAlerts([ALERT], { autoPost: false });

    inbox.commitPlan(() => [{ collection: 'wallets', record: WALLET_WITH_SENDER }]);
    inbox.commitPlan(planAutoPost);

    expect(getSyncedJson(inbox)).toContain(ALERT.text);
  });

  test('processing again changes nothing', () => {
    expect(replayTestAlerts([ALERT]).commitPlan(planAutoPost)).toEqual([]);
  });
});

describe('Yes', () => {
  test('lets the text sync', () => {
    const inbox = replayTestAlerts([ALERT], { autoPost: false });

    inbox.commitPlan((data, now) => planConfirmSender(data, SENDER, now));

    expect(getSyncedJson(inbox)).toContain(ALERT.text);
  });

  test('auto-posts the waiting text', () => {
    const inbox = replayTestAlerts([ALERT]);

    inbox.commitPlan((data, now) => planConfirmSender(data, SENDER, now));

    expect(inbox.getTotals().spent).toBe(380);
  });
});

describe('No', () => {
  test.each([
    ['a waiting text', TEST_WALLETS],
    ['a posted text', [WALLET_WITH_SENDER]],
    ['a wallet made from it', [buildTestWallet({ name: `${SENDER} ••2046`, senderPatterns: [SENDER] })]],
  ])('leaves no record that names the sender or quotes %s', (_name, wallets) => {
    const inbox = replayTestAlerts([ALERT], { wallets });

    muteSender(inbox);

    expect(JSON.stringify(inbox.getRecords())).not.toMatch(PRIVATE_WORDS);
  });

  test('erases a deleted capture', () => {
    const inbox = replayTestAlerts([ALERT]);
    inbox.commitPlan(({ captures }) => [
      { collection: 'captures', record: { ...captures[0]!.records[0]!, deleted: true } },
    ]);

    muteSender(inbox);

    expect(JSON.stringify(inbox.getRecords())).not.toMatch(PRIVATE_WORDS);
  });

  test('removes the spending of a posted text', () => {
    const inbox = replayTestAlerts([ALERT], { wallets: [WALLET_WITH_SENDER] });

    muteSender(inbox);

    expect(inbox.listTransactions()).toEqual([]);
  });

  test('syncs the erasure of a text that the server has', () => {
    const inbox = replayTestAlerts([ALERT], { wallets: [WALLET_WITH_SENDER] });

    muteSender(inbox);

    expect(inbox.getRecords().filter(isLocalOnlyRecord)).toEqual([]);
  });

  test("keeps the bank's own notification for the same payment", () => {
    const notification = buildTestAlert(ALERT.text, 1, 'CIB', 'notification');
    const inbox = replayTestAlerts([ALERT, notification], { wallets: [WALLET_WITH_SENDER] });

    muteSender(inbox);

    expect(inbox.getTotals().spent).toBe(380);
  });

  test("ignores the sender's next text", () => {
    const inbox = replayTestAlerts([ALERT]);

    muteSender(inbox);

    expect(inbox.receiveAlerts([buildTestAlert(ALERT.text, 900, 'DELTA-CARE')])).toEqual(['ignored']);
  });

  test("spares the texts of a muted operator's wallet", () => {
    const inbox = replayTestAlerts([buildTestAlert('You received EGP 500.00 in your wallet', 0, 'Vodafone')]);

    muteSender(inbox, 'Vodafone');

    expect(inbox.listTransactions()).toHaveLength(1);
  });

  test('from another phone erases the texts that only this phone has', () => {
    const inbox = replayTestAlerts([ALERT]);

    inbox.commitPlan((data) => planSenderDecision(data, SENDER, 'muted'));
    inbox.commitPlan(planAutoPost);

    expect(JSON.stringify(inbox.getRecords())).not.toMatch(PRIVATE_WORDS);
  });

  test('is refused for the empty sender', () => {
    expect(() => muteSender(replayTestAlerts([]), '')).toThrow(RangeError);
  });

  test('uploads nothing when it is undone', () => {
    const inbox = replayTestAlerts([ALERT]);
    const previousData = inbox.getData();
    const changes = muteSender(inbox);

    inbox.commitPlan(() => planUndoChanges(previousData, changes));

    expect(getSyncedJson(inbox)).not.toMatch(PRIVATE_WORDS);
  });
});

describe('a mute ends', () => {
  test('by Unmute, after which an erased text can be read again', () => {
    const inbox = replayTestAlerts([ALERT]);
    muteSender(inbox);

    inbox.commitPlan((data) => planUnmuteSender(data, data.senderDecisions[0]!.id));

    expect(inbox.receiveAlerts([ALERT, ALERT])).toEqual(['pending', 'duplicate']);
  });

  test('when a wallet gains the sender', () => {
    const inbox = replayTestAlerts([ALERT]);
    muteSender(inbox);

    inbox.commitPlan(() => [{ collection: 'wallets', record: WALLET_WITH_SENDER }]);
    inbox.commitPlan(planAutoPost);

    expect(inbox.getData().senderDecisions).toEqual([]);
  });
});

test('the unlisted senders include one that a wallet has, and no listed bank', () => {
  const alerts = [ALERT, buildTestAlert('Your card 2046 was charged EGP 140.00 at UBER', 60)];

  const inbox = replayTestAlerts(alerts, { wallets: [WALLET_WITH_SENDER] });

  expect(listUnlistedSenders(inbox.getData())).toMatchObject([{ sender: SENDER, status: 'confirmed' }]);
});
