import { buildTestAlert, replayTestAlerts } from '@safi/core/testing';

import { deriveCaptureId } from '../intake/createCapture';
import { planAcceptCapture } from '../review/planAcceptCapture';
import { getMerchantCorrection, planApplyToEarlier, planLearnMerchant } from './planLearnMerchant';

const CORRECTION = { displayName: 'Barber', categoryId: 'personal' };
const CORRECTED = { merchant: 'Barber', categoryId: 'personal' };

function buildPurchase(minute: number, merchant = 'QX TRADING') {
  return buildTestAlert(`Your card 7713 was charged EGP 80.00 at ${merchant}`, minute);
}

test('later captures follow the edits of an accepted one', () => {
  const inbox = replayTestAlerts([buildPurchase(0), buildPurchase(60)], { autoPost: false });

  inbox.commitPlan((data, now) => planAcceptCapture(data, deriveCaptureId(buildPurchase(0)), now, CORRECTED));

  expect(inbox.listReviews()).toMatchObject([CORRECTED]);
});

test("a second correction of a renamed transaction extends the rule of the bank's name", () => {
  const inbox = replayTestAlerts([buildPurchase(0)]);
  inbox.commitPlan((data) => planLearnMerchant(data, inbox.listTransactions()[0]!, { displayName: 'Barber' }));
  inbox.receiveAlerts([buildPurchase(60)]);

  inbox.commitPlan((data) => planLearnMerchant(data, inbox.listTransactions()[0]!, { categoryId: 'personal' }));

  expect(inbox.getData().merchantRules).toMatchObject([CORRECTION]);
});

test.each([
  ['a text with no digits', buildTestAlert('Purchase of EGP 30.00 at QX TRADING', 60), 'card'],
  ['no text that states its card', buildPurchase(60), 'bank'],
])('a corrected wallet routes %s', (_name, alert, expectedWalletId) => {
  const inbox = replayTestAlerts([buildPurchase(0)]);
  inbox.commitPlan((data) => planLearnMerchant(data, inbox.listTransactions()[0]!, { walletId: 'card' }));

  inbox.receiveAlerts([alert]);

  expect(inbox.listTransactions().map(({ walletId }) => walletId)).toEqual([expectedWalletId, 'bank']);
});

test("applies a correction to the merchant's other transactions only", () => {
  const inbox = replayTestAlerts([buildPurchase(0), buildPurchase(60, 'UBER'), buildPurchase(120)]);
  const [latest, , earliest] = inbox.listTransactions();

  const changes = inbox.commitPlan((data, now) => planApplyToEarlier(data, latest!, CORRECTION, now));

  expect(changes).toMatchObject([{ record: { id: earliest?.id, ...CORRECTED } }]);
});

test('an edit of the note teaches nothing', () => {
  const transaction = replayTestAlerts([buildPurchase(0)]).listTransactions()[0]!;

  expect(getMerchantCorrection(transaction, { ...transaction, note: 'haircut' })).toBeUndefined();
});
