import { buildTestRule } from '@safi/core/testing';
import { screen } from '@testing-library/react-native';

import { buildInboxRecords, buildTestAlert } from '~/dev/fixtures/inboxRecords';
import { PLAN_QUESTION_RECORDS } from '~/dev/fixtures/planQuestionRecords';
import { renderInbox } from '~/test/components/renderInbox';
import { pressControl } from '~/test/components/userActions';

const RIDE = buildTestAlert('Your card 2046 was charged EGP 140.00 at UBER', -20);
const ORDER = buildTestAlert('Your card 2046 was charged EGP 60.50 at TALABAT', -10);
const REPEATS = buildInboxRecords({
  posted: [-3000, -1500].map((minutes) => buildTestAlert(RIDE.text, minutes)),
  waiting: [-2999, -1499].map((minutes) => buildTestAlert(RIDE.text, minutes)),
});

test('an older question comes before what looks right', async () => {
  const question = buildTestAlert('Your card 4417 was charged EGP 75.00 at ZARA', -900);

  await renderInbox(buildInboxRecords({ waiting: [question, RIDE] }));

  expect((await screen.findAllByTestId('captureCard'))[0]).toHaveTextContent(/Zara/);
});

test.each([
  ['a bill', /Is this your .*Rent.* of .*4,500/],
  ['a loan', /Is this the loan or repayment of .*700.* with .*Karim/],
])('the question about %s names it', async (_name, expectedPrompt) => {
  await renderInbox(PLAN_QUESTION_RECORDS);

  expect(await screen.findByText(expectedPrompt)).toBeOnTheScreen();
});

test('the question about a bill that its rule has posted names it', async () => {
  await renderInbox({ ...PLAN_QUESTION_RECORDS, recurringRules: [buildTestRule({ startDate: '2027-01-14' })] });

  expect(await screen.findByText(/Is this your .*Rent.* of .*4,500/)).toBeOnTheScreen();
});

test('a remembered answer about a bill names the bill', async () => {
  const { t } = await renderInbox({ ...PLAN_QUESTION_RECORDS, debts: [], planEntries: [] });
  await pressControl(t('questions.scheduled.confirm'));

  await pressControl(t('common.actions.more'));
  await pressControl(t('inbox.rules.title'));

  expect(await screen.findByText(/Counts towards .*Rent/)).toBeOnTheScreen();
});

test('the banner for a salary with no payer calls it a salary', async () => {
  const waiting = [buildTestAlert('Salary of EGP 28,000.00 was credited to your account 2046')];
  await renderInbox(buildInboxRecords({ waiting }));

  await pressControl('Add');

  expect(await screen.findByText(/Added .*Salary.*28,000/)).toBeOnTheScreen();
});

test('a wallet beyond the buttons is among the further choices', async () => {
  const waiting = [buildTestAlert('Your card 4417 was charged EGP 75.00 at ZARA')];
  const { t } = await renderInbox(buildInboxRecords({ waiting }));

  await pressControl(t('questions.moreAnswers'));
  await pressControl(t('inbox.wallet.link', { name: 'Savings' }), 'radio');

  expect(screen.getByText(t('inbox.acceptAll', { total: 1 }))).toBeOnTheScreen();
});

describe('what looks right', () => {
  test('is headed by its count and total', async () => {
    await renderInbox(buildInboxRecords({ waiting: [RIDE, ORDER] }));

    expect(await screen.findByText(/2.* · .*200\.50/)).toBeOnTheScreen();
  });

  test('opens to a card that adds it', async () => {
    const { t, listTransactions } = await renderInbox(buildInboxRecords({ waiting: [RIDE, ORDER] }));

    await pressControl(/Uber/);
    await pressControl(t('inbox.accept'));

    expect(await listTransactions()).toMatchObject([{ amountMinor: 140_00 }]);
  });

  test('posts with the category that was changed in its row', async () => {
    const { t, listTransactions } = await renderInbox(buildInboxRecords({ waiting: [RIDE, ORDER] }));

    await pressControl(t('inbox.category.change', { category: 'Food' }));
    await pressControl('Groceries', 'radio');
    await pressControl(t('inbox.acceptAll', { total: 2 }));

    expect(await listTransactions()).toMatchObject([{ categoryId: 'groceries' }, { categoryId: 'transport' }]);
  });

  test('shows the billed amount of a foreign payment', async () => {
    const payment = buildTestAlert('Your card 2046 was charged USD 20.00 (EGP 1,030.00) at NETFLIX', -5);

    await renderInbox(buildInboxRecords({ waiting: [RIDE, payment] }));

    expect(await screen.findByRole('button', { name: /Netflix.*EGP.*1,030.*USD.*20/ })).toBeOnTheScreen();
  });

  test('marks a text that its balance confirms', async () => {
    const waiting = [
      { ...RIDE, text: `${RIDE.text}. Available balance EGP 900.00` },
      { ...ORDER, text: `${ORDER.text}. Available balance EGP 839.50` },
    ];

    await renderInbox(buildInboxRecords({ waiting }));

    expect(await screen.findByRole('button', { name: /Talabat.*Balance agrees/ })).toBeOnTheScreen();
  });

  test('offers nearby ATMs in the row of a withdrawal', async () => {
    const withdrawal = buildTestAlert('ATM withdrawal of EGP 2,000.00 with your card 2046', -5);

    const { t } = await renderInbox(buildInboxRecords({ waiting: [RIDE, withdrawal] }));

    expect(await screen.findByRole('button', { name: t('atms.title') })).toBeOnTheScreen();
  });

  test('gets its total when a long list has been reviewed', async () => {
    const waiting = Array.from({ length: 100 }, (_, index) => buildTestAlert(RIDE.text, -1500 * index));

    await renderInbox(buildInboxRecords({ waiting }));

    expect(await screen.findByText(/14,000/)).toBeOnTheScreen();
  });
});

describe('like questions', () => {
  test('share one card', async () => {
    await renderInbox(REPEATS);

    expect(await screen.findAllByTestId('captureCard')).toHaveLength(1);
  });

  test('can all be shown', async () => {
    const { t } = await renderInbox(REPEATS);

    await pressControl(t('questions.like.show'));

    expect(screen.getAllByTestId('captureCard')).toHaveLength(2);
  });

  test('can be answered at once', async () => {
    const { t, listTransactions } = await renderInbox(REPEATS);

    await pressControl(t('questions.like.answerAll', { count: 1 }), 'checkbox');
    await pressControl(t('questions.duplicate.reject'));

    expect(await listTransactions()).toHaveLength(4);
  });
});
