import { getMovementKind } from '@safi/core/ledger';
import { listDebtProgress } from '@safi/core/plans';
import { buildTestData, buildTestWallet, createTestAccount, TEST_NOW } from '@safi/core/testing';
import { toTransactionEntry } from '@safi/core/transactions';

import { editItem, EMPTY_DRAFT } from '../draft';
import { planQuickAdd } from '../planQuickAdd';
import { previewQuickAdd } from './previewQuickAdd';

const wallets = [buildTestWallet()];

function saveTexts(...texts: string[]) {
  const account = createTestAccount({ wallets });
  for (const [index, text] of texts.entries()) {
    const data = account.getData();
    const rows = previewQuickAdd(data, { ...EMPTY_DRAFT, text }, TEST_NOW);
    account.commitChanges(planQuickAdd(data, rows, `batch${index}`, TEST_NOW), TEST_NOW);
  }
  const data = account.getData();
  return {
    debts: listDebtProgress(data, '2027-01-15').map(({ debt, remainingMinor }) => [
      debt.name,
      debt.direction,
      remainingMinor,
    ]),
    kinds: data.transactions.flatMap(({ records }) => records.map(getMovementKind)).sort(),
  };
}

test.each([
  ['lent Omar 100', 'Omar', 'owedToMe'],
  ['lent 100 to omar for rent', 'Omar', 'owedToMe'],
  ['Omar borrowed 100 from me', 'Omar', 'owedToMe'],
  ['سلفت عمر ١٠٠', 'عمر', 'owedToMe'],
  ['عمر استلف مني ١٠٠', 'عمر', 'owedToMe'],
  ['borrowed 100 from Sara Adel yesterday', 'Sara Adel', 'iOwe'],
  ['Sara lent me 100', 'Sara', 'iOwe'],
  ['استلفت ١٠٠ من سارة', 'سارة', 'iOwe'],
  ['borrowed 100 from uncle Sami', 'Uncle Sami', 'iOwe'],
  ['borrowed 100', 'Loan', 'iOwe'],
])('%j starts a debt and is neither spending nor income', (text, name, direction) => {
  expect(saveTexts(text)).toEqual({ debts: [[name, direction, 10_000]], kinds: ['neutral'] });
});

test('loans to one person in one text share a debt', () => {
  expect(saveTexts('lent Omar 100, lent omar 50').debts).toEqual([['Omar', 'owedToMe', 15_000]]);
});

test('a later loan joins the debt of the same person', () => {
  expect(saveTexts('lent Omar 100', 'lent Omar 50').debts).toEqual([['Omar', 'owedToMe', 15_000]]);
});

test.each([
  ['lent Omar 100', 'Omar paid me back 40'],
  ['lent Omar 100', 'Omar repaid 40'],
  ['lent Omar 100', 'Omar paid me 40 back'],
  ['borrowed 100 from Omar', 'paid back Omar 40'],
  ['borrowed 100 from Omar', 'paid Omar back 40'],
  ['استلفت ١٠٠ من عمر', 'رجعت لعمر ٤٠'],
  ['سلفت عمر ١٠٠', 'عمر رجعلي ٤٠'],
])('after %j, %j reduces the debt', (loanText, repaymentText) => {
  expect(saveTexts(loanText, repaymentText).debts).toEqual([[expect.anything(), expect.anything(), 6000]]);
});

test.each([
  ['paid Ali back 200', 'neutral'],
  ['paid 200 back to Ali', 'neutral'],
  ['repaid Ali 200', 'neutral'],
  ['Omar paid me back 40', 'neutral'],
  ['رجعت لعمر ٤٠', 'neutral'],
  ['عمر ردلي ٤٠', 'neutral'],
  ['paid Ali back 200 for lunch', 'spending'],
  ['paid mom back 200', 'neutral'],
  ['paid 20 coming back', 'spending'],
  ['paid 300 back taxes', 'spending'],
  ['paid 50 for the way back', 'spending'],
  ['رجعت من الشغل ٥٠', 'spending'],
  ['mortgage repaid 900', 'spending'],
  ['noon refund 300', 'refund'],
])('with no debt, %j counts as %s', (text, kind) => {
  expect(saveTexts(text)).toEqual({ debts: [], kinds: [kind] });
});

test.each([
  ['paid Ali back 200', 'debit'],
  ['Ali paid back 200', 'credit'],
  ['loan repaid 900', 'debit'],
])('with no debt, %j is a %s', (text, direction) => {
  const [row] = previewQuickAdd(buildTestData({ wallets }), { ...EMPTY_DRAFT, text }, TEST_NOW);

  expect(row?.transaction?.direction).toBe(direction);
});

test("a member's loan is not spending", () => {
  const data = buildTestData({ wallets });
  const memberData = { ...data, ledger: { ...data.ledger, ownerId: 'otherUser' } };

  const [row] = previewQuickAdd(memberData, { ...EMPTY_DRAFT, text: 'lent Omar 100' }, TEST_NOW);

  expect(getMovementKind(row!.transaction!)).toBe('neutral');
});

test('a loan from a person does not make a later payment to them income', () => {
  expect(saveTexts('borrowed 100 from Omar', 'Omar 30').kinds).toEqual(['neutral', 'spending']);
});

test('a row whose kind was edited is no loan', () => {
  const data = buildTestData({ wallets });
  const draft = { ...EMPTY_DRAFT, text: 'lent Omar 100' };
  const [row] = previewQuickAdd(data, draft, TEST_NOW);
  const entry = toTransactionEntry(row!.transaction!, data.ledger.timeZone);

  const editedDraft = editItem(draft, row!.item, entry, { ...entry, kind: 'refund' });

  expect(previewQuickAdd(data, editedDraft, TEST_NOW)[0]?.transaction?.link).toBeUndefined();
});
