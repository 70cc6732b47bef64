import { listWaitingCaptures, planAcceptCapture } from '@safi/core/capture';
import { buildTestAlert, replayTestAlerts, TEST_NOW } from '@safi/core/testing';

import { UNTRACKED_WALLET_ID, type TransactionFormValues } from '@/features/transactions/form/formValues';
import { createTransactionSchema } from '@/features/transactions/form/transactionSchema';
import { addImpliedCashWallet, getCaptureEdits, getCaptureFormValues } from './captureForm';

const WITHDRAWAL_TEXT = 'ATM withdrawal of EGP 2,000.00 with your card 2046';
const OWN_TRANSFER_TEXT = 'Transfer of EGP 500 from your account 2046 to account 3308';

function submitForm(text: string, changes: Partial<TransactionFormValues> = {}, sender?: string) {
  const inbox = replayTestAlerts([buildTestAlert(text, 0, sender)], { autoPost: false });
  const capture = listWaitingCaptures(inbox.getData())[0]!;
  const formData = addImpliedCashWallet(inbox.getData(), capture);
  const initialValues = getCaptureFormValues(formData, capture);
  const values = { ...initialValues, ...changes };
  const entry = createTransactionSchema(formData, values).parse(values);
  const edits = getCaptureEdits(initialValues, entry, formData.ledger.timeZone, TEST_NOW);
  inbox.commitPlan((data, now) => planAcceptCapture(data, capture.id, now, edits));
  return inbox;
}

test('an unchanged withdrawal still moves to a new Cash wallet', () => {
  const inbox = submitForm(WITHDRAWAL_TEXT);

  expect(inbox.getTotals()).toEqual(replayTestAlerts([buildTestAlert(WITHDRAWAL_TEXT)]).getTotals());
  expect(inbox.listTransactions()).toMatchObject([{ type: 'atm' }]);
});

test('a withdrawal changed to an expense counts as spending', () => {
  expect(submitForm(WITHDRAWAL_TEXT, { kind: 'expense', categoryId: 'food' }).getTotals()).toEqual({
    spent: 2000,
    bank: -2000,
  });
});

test('an unchanged own transfer keeps the account that the text names', () => {
  expect(submitForm(OWN_TRANSFER_TEXT).getTotals()).toEqual({ bank: -500, savings: 500 });
});

test('an untracked counterpart overrides the account that the text names', () => {
  expect(submitForm(OWN_TRANSFER_TEXT, { counterpartWalletId: UNTRACKED_WALLET_ID }).getTotals()).toEqual({
    bank: -500,
  });
});

test('an unsure wallet must be chosen', () => {
  expect(() => submitForm('Transfer of EGP 450 sent to KARIM A', {}, '')).toThrow(/walletId/);
});

test.each([
  ['an unchanged fee counts', {}, 455],
  ['an edited fee replaces the stated one', { fee: '7' }, 457],
  ['a cleared fee does not count', { fee: '' }, 450],
])('%s', (_name, changes, spent) => {
  const inbox = submitForm('Transfer of EGP 450 sent to KARIM A. Fee EGP 5.00', { walletId: 'bank', ...changes }, '');

  expect(inbox.getTotals()).toEqual({ spent, bank: -spent });
});
