import { screen } from '@testing-library/react-native';

import { buildQuestionRecords } from '~/dev/fixtures/questionRecords';
import { renderInbox } from '~/test/components/renderInbox';
import { pressControl } from '~/test/components/userActions';

test('choosing the account that repaid a card adds one transfer', async () => {
  const { listTransactions } = await renderInbox(buildQuestionRecords('repayment'));

  await pressControl('Savings');

  expect(await listTransactions()).toMatchObject([{ walletId: 'card', counterpartWalletId: 'savings' }]);
});

test('a foreign payment with no rate asks for its amount', async () => {
  const { t } = await renderInbox(buildQuestionRecords('billedAmount'));

  expect(await screen.findByText(t('questions.billedAmount.prompt'))).toBeOnTheScreen();
});

test('the release of an unknown hold can be skipped', async () => {
  const { t, listWaiting } = await renderInbox(buildQuestionRecords('release'));

  await pressControl(t('questions.release.discard'));

  expect(await listWaiting()).toEqual([]);
});

test("an unknown debit card is proposed under its bank's only account", async () => {
  await renderInbox(buildQuestionRecords('debitCard'));

  expect(await screen.findByText(/6204.* the debit card of .*Main/)).toBeOnTheScreen();
});

test("confirming a name as the user's adds an own transfer", async () => {
  const { t, listTransactions } = await renderInbox(buildQuestionRecords('ownName'));

  await pressControl(t('questions.ownName.confirm'));

  expect(await listTransactions()).toMatchObject([{ isOwnTransfer: true }]);
});

test("confirming a debtor's transfer links it to the debt", async () => {
  const { t, listTransactions } = await renderInbox(buildQuestionRecords('loanRepayment'));

  await pressControl(t('questions.loanRepayment.confirm'));

  expect(await listTransactions()).toMatchObject([{ link: { kind: 'debt' } }]);
});
