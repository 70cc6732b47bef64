import { DAY_MS } from '@safi/core/calendar';
import type { Frequency } from '@safi/core/records';
import { buildTestRule, createTestInbox, DUE_AT, DUE_DATE, postDueOccurrences, saveText } from '@safi/core/testing';

import { suggestOccurrence } from './planPaymentAnswers';

function createPostedInbox(name: string, categoryId: string, frequency: Frequency = 'monthly') {
  const rule = buildTestRule({ name, frequency, startDate: DUE_DATE }, { amountMinor: 200_00, categoryId });
  const inbox = createTestInbox({ recurringRules: [rule] });
  postDueOccurrences(inbox);
  return inbox;
}

describe('with a monthly rule of 200', () => {
  test.each([
    ['uber', 300, 'Uber One', 'transport'],
    ['uber', 190, 'Uber One', 'transport'],
    ['amazon', 350, 'Amazon Prime', 'shopping'],
    ['gym', 120, 'Gym', 'health'],
    ['school', 120, 'School fees', 'education'],
    ['water', 60, 'Water', 'bills'],
    ['gas', 700, 'Gas', 'bills'],
    ['vodafone', 70, 'Vodafone', 'bills'],
    ['شحن موبايل', 100, 'Phone', 'bills'],
    ['plumber', 200, 'Doorman', 'housing'],
  ])('the purchase "%s %i" counts beside %s', (merchant, amount, name, categoryId) => {
    const inbox = createPostedInbox(name, categoryId);

    saveText(inbox, `${merchant} ${amount}`);

    expect(inbox.getTotals().spent).toBe(200 + amount);
  });

  test.each([
    ['uber', 200, 'Uber One', 'transport'],
    ['uber subscription', 260, 'Uber One', 'transport'],
    ['spotify', 201, 'Spotify Premium', 'entertainment'],
    ['اشتراك الجيم', 300, 'Gym', 'health'],
    ['water bill', 60, 'Water', 'bills'],
    ['vodafone', 320, 'Vodafone', 'bills'],
    ['النت', 190, 'WE Internet', 'bills'],
    ['rent', 200, 'Landlord', 'housing'],
  ])('the payment "%s %i" replaces %s', (merchant, amount, name, categoryId) => {
    const inbox = createPostedInbox(name, categoryId);

    saveText(inbox, `${merchant} ${amount}`);

    expect(inbox.getTotals().spent).toBe(amount);
  });
});

test('a smaller purchase counts beside a weekly rule of the same name', () => {
  const inbox = createPostedInbox('Groceries', 'groceries', 'weekly');

  saveText(inbox, 'groceries 120', DUE_AT + 2 * DAY_MS);

  expect(inbox.getTotals().spent).toBe(320);
});

test('a near amount counts beside the rule over a week after its date', () => {
  const inbox = createPostedInbox('Uber', 'transport');

  saveText(inbox, 'uber 190', DUE_AT + 11 * DAY_MS);

  expect(inbox.getTotals().spent).toBe(390);
});

test('an uncertain entry gets a suggestion', () => {
  const inbox = createPostedInbox('Gym', 'health');

  saveText(inbox, 'gym 300');

  const entry = inbox.listTransactions().find(({ id }) => id === 'typed_0')!;
  expect(suggestOccurrence(inbox.getData(), entry)).toMatchObject({ name: 'Gym' });
});
