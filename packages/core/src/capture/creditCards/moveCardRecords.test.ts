import { getLocalDate } from '@safi/core/calendar';
import { planObservation } from '@safi/core/ledger';
import { getMerchantKey } from '@safi/core/reference';
import {
  buildTestAlert,
  buildTestInstallmentPlan,
  buildTestRule,
  buildTestWallet,
  replayTestAlerts,
  type TestInbox,
} from '@safi/core/testing';

import { planAcceptAll } from '../review/planAcceptCapture';
import { planImportRows } from '../statementRows/planImportRows';

const ACCOUNT = buildTestWallet({ id: 'bank', last4: ['2046', '9185'], senderPatterns: ['CIB'] });
const ACCOUNT_PURCHASE = buildTestAlert('Your account 2046 was debited EGP 70.00 at COSTA', -60);
const CARD_PURCHASE = buildTestAlert('Your card 9185 was charged EGP 259.00 at NETFLIX');
const CARD_STATEMENT = buildTestAlert(
  'Your card 9185 statement: total due EGP 2,759.00, minimum due EGP 140.00, due 09/02/2027',
  60,
);

const createInbox = () => replayTestAlerts([ACCOUNT_PURCHASE, CARD_PURCHASE], { wallets: [ACCOUNT] });
const findPayment = (inbox: TestInbox, amountMinor: number) =>
  inbox
    .getData()
    .transactions.flatMap(({ records }) => records)
    .find((record) => record.amountMinor === amountMinor);

/** Returns the card's id. */
function separateCard(inbox: TestInbox) {
  inbox.receiveAlerts([CARD_STATEMENT]);
  return inbox.getData().wallets.find(({ type }) => type === 'card')!.id;
}

/** Imports a file with `amountsByShop` and a purchase of 500 that no text reports. Returns the import's id. */
function importRows(inbox: TestInbox, amountsByShop: Record<string, number>) {
  const { receivedAt } = CARD_PURCHASE;
  const date = getLocalDate(receivedAt, inbox.getData().ledger.timeZone);
  const rows = Object.entries({ ...amountsByShop, ZARA: 500_00 }).map(
    ([description, amountMinor]) => ({ date, direction: 'debit', amountMinor, description }) as const,
  );
  const { changes, importId } = planImportRows(inbox.getData(), 'bank', rows, receivedAt);
  inbox.commitPlan(() => changes);
  inbox.commitPlan(planAcceptAll);
  return importId;
}

describe('a statement that was imported before the separation', () => {
  test("moves when it lists the card's purchase", () => {
    const inbox = createInbox();
    importRows(inbox, { NETFLIX: 259_00 });

    const cardId = separateCard(inbox);

    expect(findPayment(inbox, 500_00)?.walletId).toBe(cardId);
  });

  test.each([
    ["the account's purchase too", { NETFLIX: 259_00, COSTA: 70_00 }],
    ['no purchase of a text', {}],
  ])('stays when it lists %s', (_name, amountsByShop) => {
    const inbox = createInbox();
    importRows(inbox, amountsByShop);

    separateCard(inbox);

    expect(findPayment(inbox, 500_00)?.walletId).toBe('bank');
  });

  test('takes its closing debt to the card', () => {
    const inbox = createInbox();
    const importId = importRows(inbox, { NETFLIX: 259_00 });
    inbox.commitPlan((data, observedAt) => [
      planObservation(data, { walletId: 'bank', kind: 'statement', amountMinor: -759_00, observedAt, importId }),
    ]);

    const walletId = separateCard(inbox);

    expect(inbox.getData().observations).toMatchObject([{ walletId, amountMinor: -759_00 }]);
  });
});

test.each([
  ['Netflix', true],
  ['Costa', false],
  ['Rent', false],
])('the recurring rule "%s" moves to the card: %s', (name, isMoveExpected) => {
  const inbox = createInbox();
  const rule = buildTestRule({ name });
  const record = { ...rule, template: { ...rule.template, walletId: 'bank' } };
  inbox.commitPlan(() => [{ collection: 'recurringRules', record }]);

  const cardId = separateCard(inbox);

  expect(inbox.getData().recurringRules[0]?.template.walletId).toBe(isMoveExpected ? cardId : 'bank');
});

test("the installment plan of the card's purchase moves to the card", () => {
  const inbox = createInbox();
  const record = buildTestInstallmentPlan({ walletId: 'bank', purchaseId: findPayment(inbox, 259_00)!.id });
  inbox.commitPlan(() => [{ collection: 'installmentPlans', record }]);

  const cardId = separateCard(inbox);

  expect(inbox.getData().installmentPlans[0]?.walletId).toBe(cardId);
});

test("the remembered wallet of the card's merchant becomes the card", () => {
  const inbox = createInbox();
  const record = { id: 'netflix', merchantKey: getMerchantKey('Netflix'), walletId: 'bank' };
  inbox.commitPlan(() => [{ collection: 'merchantRules', record }]);

  const cardId = separateCard(inbox);

  expect(inbox.getData().merchantRules[0]?.walletId).toBe(cardId);
});
