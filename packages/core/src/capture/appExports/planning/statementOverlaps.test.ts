import {
  buildTestAlert,
  buildTestRows,
  createTestInbox,
  importTestExport,
  importTestRows,
  TEST_WALLETS,
} from '@safi/core/testing';

function buildExport(category: string, amount: string, title: string) {
  return `date,account,category,amount,currency,converted amount,currency,description
13/01/2027,${TEST_WALLETS.find(({ id }) => id === 'bank')?.name},${category},-${amount},EGP,-${amount},EGP,${title}`;
}

describe.each([
  ['Groceries', '520', 'Weekly shop', '2027-01-15 -520 CARREFOUR'],
  ['Entertainment', '165', 'Netflix', '2027-01-14 -165 NETFLIX.COM'],
  ['Gifts', '640', 'For mum', '2027-01-13 -640 ZARA'],
  ['Gifts', '640.50', 'For mum', '2027-01-15 -640.50 ZARA'],
])('an exported entry (%s, %s, "%s") and the row "%s"', (category, amount, title, line) => {
  test('count once with the export first', async () => {
    const inbox = createTestInbox();
    await importTestExport(buildExport(category, amount, title), inbox);

    expect(importTestRows(inbox, buildTestRows(line)).rowStatuses).toEqual(['matched']);
  });

  test('count once with the statement first', async () => {
    const inbox = createTestInbox();
    importTestRows(inbox, buildTestRows(line));

    await importTestExport(buildExport(category, amount, title), inbox);

    expect(inbox.getTotals().spent).toBe(Number(amount));
  });
});

test('a whole amount of a later date and another purpose is a question', async () => {
  const inbox = createTestInbox();
  await importTestExport(buildExport('Taxi', '200', 'Airport'), inbox);

  expect(importTestRows(inbox, buildTestRows('2027-01-15 -200 CARREFOUR')).rowStatuses).toEqual(['possibleDuplicate']);
});

test('a text two days after an equal exported entry waits for an answer', async () => {
  const inbox = createTestInbox();
  await importTestExport(buildExport('Taxi', '60', 'Uber'), inbox);

  inbox.receiveAlerts([buildTestAlert('Your card 7713 was charged EGP 60.00 at UBER')]);

  expect(inbox.listReviews()).toMatchObject([{ isConfident: false }]);
});
