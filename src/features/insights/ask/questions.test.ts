import { getBudgetOverview } from '@safi/core/budgets';
import type { DateRange } from '@safi/core/calendar';
import { getHomeFigures } from '@safi/core/home';
import { answerQuery, getReport, getSummary, readQuestion, type ReportPeriod } from '@safi/core/insights';
import { findWallet, getWalletBalance } from '@safi/core/ledger';
import {
  detectSubscriptions,
  getInstallmentCommitment,
  listCircleProgress,
  listGoalProgress,
  listInstallmentProgress,
  listUnpaidBills,
  sumBills,
  sumSubscriptions,
} from '@safi/core/plans';
import type { AccountData } from '@safi/core/records';
import { buildTestData, TEST_NOW } from '@safi/core/testing';
import { createTransactionSelector, type TransactionFilter } from '@safi/core/transactions';
import { getDebtTotals, getNetWorth } from '@safi/core/wallets';

import { ask as arabicMessages } from '@/i18n/ar/ask';
import { ask as englishMessages } from '@/i18n/en/ask';
import { buildSeedAccount } from '~/dev/seed';
import { WALLET_IDS } from '~/dev/seed/data/wallets';

// A Friday. The account's month starts on the 25th.
const TODAY = '2027-01-15';
const data = buildSeedAccount('pro', TEST_NOW).getData();

const createRange = (startDate: string, endDate = startDate) => ({ startDate, endDate });
const THIS_MONTH = createRange('2026-12-25', '2027-01-24');
const LAST_MONTH = createRange('2026-11-25', '2026-12-24');

function answerQuestion(question: string, account: AccountData = data) {
  const reading = readQuestion(account, question, TODAY);
  return reading.isRead ? answerQuery(account, reading.query, TEST_NOW) : undefined;
}

function getActivityTotals(range: DateRange | undefined, filter: TransactionFilter = {}) {
  return createTransactionSelector(data, { ...filter, range })(data.transactions).getTotals();
}

const getSpent = (range?: DateRange, filter?: TransactionFilter) => getActivityTotals(range, filter).spentMinor;
const getInsights = (period: ReportPeriod) => getReport(data, getSummary(data, period, TODAY), TODAY);
const getBalance = (walletId: string) => getWalletBalance(data, findWallet(data, walletId)!);
const getMerchantSpent = (period: ReportPeriod, merchant: string) =>
  getInsights(period).merchants.find(({ name }) => name === merchant)!.amountMinor;

const budgets = getBudgetOverview(data, TODAY);
const { safeToSpend } = getHomeFigures(data, TODAY);
const debts = getDebtTotals(data, TODAY);
const [goal] = listGoalProgress(data, TODAY);
const [circle] = listCircleProgress(data);
const subscriptions = sumSubscriptions(detectSubscriptions(data, TODAY));

/** The figure that a screen shows, then the question for it in English and in Arabic. */
const FIGURES: [number, string, string][] = [
  [getSpent(createRange(TODAY)), 'how much have i spent today', 'صرفت كام النهارده'],
  [getSpent(createRange('2027-01-14')), 'What did I spend yesterday?', 'قديش صرفت مبارح'],
  [getSpent(createRange('2027-01-08')), 'how much did I spend last friday', 'صرفت كام الجمعة اللي فاتت'],
  [getSpent(createRange('2027-01-09', TODAY)), 'spending this week', 'كم صرفت هالأسبوع'],
  [getSpent(createRange('2027-01-06', TODAY)), 'expenses over the last ten days', 'مصاريفي آخر عشرة أيام'],
  [getSpent(createRange('2027-01-05', TODAY)), 'spending since 5 Jan', 'كم أنفقت منذ ٥ يناير؟'],
  [
    getSpent(createRange('2027-01-01', '2027-01-10')),
    'what did i spend from 1 to 10 january',
    'كم صرفت من 1 إلى 10 يناير',
  ],
  [getSpent(createRange('2026-12-01', '2026-12-31')), 'How much did I spend in December?', 'كم أنفقت في شهر ديسمبر'],
  [getSpent(createRange('2026-11-01', '2026-11-30')), 'spending in november last year', 'قديش صرفت بتشرين الثاني'],
  [getSpent(createRange('2026-01-01', '2026-12-31')), 'total spent in 2026', 'كم أنفقت في عام 2026'],
  [getSpent(THIS_MONTH, { categoryId: 'food' }), 'how much did I blow on eating out', 'صرفت كام على الأكل الشهر ده'],
  [getSpent(LAST_MONTH, { categoryId: 'transport' }), 'transport last month', 'قديش صرفت عالمواصلات الشهر الماضي'],
  [getSpent(LAST_MONTH, { categoryId: 'bills' }), 'bills last month', 'كم دفعت فواتير الشهر اللي طاف'],
  [
    getSpent(createRange('2026-10-25', '2027-01-24'), { categoryId: 'groceries' }),
    'How much on groceries in the last 3 months',
    'كم صرفت على المقاضي آخر ثلاث شهور',
  ],
  [getSpent(THIS_MONTH, { walletId: WALLET_IDS.card }), 'what did I spend with my credit card', 'دفعت كام بالفيزا'],
  [getSpent(undefined, { query: 'netflix' }), 'how much have I ever paid Netflix', 'كم دفعت لنتفليكس من البداية'],
  [getMerchantSpent('lastMonth', 'Uber'), 'uber last month', 'دفعت كام لأوبر الشهر اللي فات'],
  [
    getMerchantSpent('quarter', 'Talabat'),
    'spent at Talabat in the past three months',
    'صرفت قد ايه في طلبات آخر 3 شهور',
  ],
  [getActivityTotals(LAST_MONTH).incomeMinor, 'how much did I earn last month', 'قبضت كام الشهر اللي فات'],
  [getActivityTotals(THIS_MONTH, { categoryId: 'salary' }).incomeMinor, 'did I get my salary', 'كم راتبي هالشهر'],
  [-getSpent(THIS_MONTH, { kind: 'refund' }), 'how much did I get back in refunds', 'كم استرددت هذا الشهر'],
  [getInsights('lastMonth').cashFlow.netMinor, 'how much did I save last month', 'كم وفرت الشهر الماضي'],
  [getInsights('thisMonth').story.at(-1)!.amountMinor, 'my biggest purchase', 'وش أكبر مصروف عندي'],
  [getSpent(LAST_MONTH), 'where did my money go last month', 'وين راحت فلوسي الشهر اللي طاف'],
  [Math.round(getSpent(LAST_MONTH) / 30), 'how much did i spend per day last month', 'متوسط صرفي اليومي الشهر الماضي'],
  [Math.round(getSpent(createRange('2026-09-25', '2026-12-24')) / 3), 'average monthly spend', 'بصرف كام في الشهر'],
  [Math.abs(budgets.target!.remainingMinor), 'am I over budget', 'فاضل كام من الميزانية'],
  [
    budgets.categories.find(({ categoryId }) => categoryId === 'groceries')!.remainingMinor,
    'how much is left for groceries',
    'كم باقي لي من ميزانية البقالة',
  ],
  [getSpent(createRange('2026-10-25', '2026-11-24')), 'how much did i spend two months ago', 'كم صرفت قبل شهرين'],
  [getSpent(LAST_MONTH), 'show my expenses from last month', 'شكد صرفت الشهر الماضي'],
  [getSpent(THIS_MONTH), 'can i get my spending this month', 'ممكن اعرف صرفت كام الشهر ده'],
  [getActivityTotals(THIS_MONTH).incomeMinor, 'how much was I paid', 'المرتب نزل ولا لسه'],
  [safeToSpend.amountMinor, 'how much can I spend today', 'كم يمكنني أن أنفق اليوم'],
  [sumBills(listUnpaidBills(data, THIS_MONTH, TODAY)), 'what bills are due this month', 'عليا فواتير ايه الشهر ده'],
  [getBalance(WALLET_IDS.cash)!, 'how much cash do i have', 'معايا كام كاش'],
  [getBalance(WALLET_IDS.mobile)!, "what's in vodafone cash", 'رصيدي كام في فودافون كاش'],
  [getNetWorth(data, TEST_NOW).totalMinor, 'What’s my net worth?', 'كم صافي ثروتي'],
  [subscriptions.monthlyMinor, 'what am I subscribed to', 'شو الاشتراكات اللي عندي'],
  [subscriptions.yearlyMinor, 'subscriptions per year', 'كم تكلفني الاشتراكات سنويًا'],
  [
    getSpent(createRange('2027-01-08', '2027-01-09')),
    'how much did I spend last weekend',
    'صرفت كام الويك اند اللي فات',
  ],
  [getSpent(createRange('2026-01-01', '2026-12-31')), 'how much did i spnd last year', 'عطني ملخص السنة اللي راحت'],
  [
    getSpent(THIS_MONTH, { categoryId: 'food' }) + getSpent(THIS_MONTH, { categoryId: 'bills' }),
    'how much on food and on bills',
    'صرفت قد ايه على الاكل والفواتير',
  ],
  [
    getSpent(THIS_MONTH, { merchantKeys: ['talabat', 'uber'] }),
    'how much did talabat and uber cost me',
    'دفعت كام في طلبات واوبر',
  ],
  [
    getSpent(THIS_MONTH) - getMerchantSpent('thisMonth', 'Rent'),
    'how much did I spend except rent',
    'صرفت كام من غير الإيجار',
  ],
  [
    getSpent(LAST_MONTH) - getSpent(LAST_MONTH, { categoryId: 'bills' }),
    'spending last month excluding bills',
    'كم صرفت الشهر الماضي بدون الفواتير',
  ],
  [debts.owedToMe, 'who owes me money', 'مين عليه فلوس ليا'],
  [debts.owedToMe, 'how much does karim owe me', 'كريم عليه كام'],
  [debts.iOwe, 'how much do i owe sara', 'كم علي ديون للناس'],
  [goal!.savedMinor, 'how close am I to my summer trip goal', 'كم جمعت للهدف'],
  [getInstallmentCommitment(data, TODAY).remainingMinor, 'how many installments do I have left', 'عليا كام اقساط'],
  [listInstallmentProgress(data)[0]!.nextInstallment!.amountMinor, 'when is my next installment', 'القسط الجاي امتى'],
  [circle!.remainingMinor, 'how much is left on my gameya', 'فاضل كام في الجمعية'],
  [circle!.payout.amountMinor, 'when is my turn in the gameya', 'هقبض الجمعية امتى'],
];

test.each(FIGURES.flatMap(([figure, ...questions]) => questions.map((question) => [question, figure] as const)))(
  '"%s" gives the figure of the screens',
  (question, expectedMinor) => {
    expect(expectedMinor).not.toBe(0);
    expect(answerQuestion(question)?.amountMinor).toBe(expectedMinor);
  },
);

test.each([
  'this month vs last month',
  'how did my spending change',
  'Am I spending more than last month?',
  'صرفت اكتر الشهر ده ولا الشهر اللي فات',
])('"%s" gives the change in the Insights headline', (question) => {
  expect(answerQuestion(question)?.detailMinor).toBe(Math.abs(getInsights('thisMonth').comparison!.changeMinor));
});

test.each([
  ['ما أكثر فئة أنفقت عليها', { measure: 'categories' }],
  ['مين اكتر محل بدفعله', { measure: 'merchants' }],
  ['كم مرة طلبت من طلبات', { measure: 'paymentCount' }],
  ['when did I last pay netflix', { measure: 'lastPayment' }],
  ['how much did uber pay me', { measure: 'income' }],
  ['how much do I owe on my credit card', { measure: 'balance', walletId: WALLET_IDS.card }],
  ['عليا كام في الكريدت كارد', { measure: 'balance', walletId: WALLET_IDS.card }],
  ['مين مديون ليا', { measure: 'owedToMe' }],
  ['الديون اللي ليا', { measure: 'debts' }],
  ['كم القسط', { measure: 'nextInstallment' }],
  ['when did my salary come in', { measure: 'lastIncome' }],
  ['كم باقي لي لين الراتب', { measure: 'budget' }],
  ['شلون ميزانيتي', { measure: 'budget' }],
  ['when did I pay netflix', { measure: 'lastPayment' }],
  ['when do I pay netflix', { measure: 'nextPayment' }],
  ['متى موعد نتفليكس', { measure: 'nextPayment' }],
  ['what payments did I make', { measure: 'spending' }],
  ['do I make more than my expenses', { measure: 'net' }],
  ['how much do I have to spend today', { measure: 'safeToSpend' }],
  ['where was my biggest purchase', { measure: 'largest' }],
  ['في فواتير بكرة', { measure: 'bills', range: createRange('2027-01-16') }],
  ['how much did I spend on the 5th', { range: createRange('2027-01-05') }],
  ['صرفت كام جنيه امبارح', { range: createRange('2027-01-14') }],
  ['مصاريف شهر 12', { range: createRange('2026-12-01', '2026-12-31') }],
  ['كم أنفقت خلال الأشهر الثلاثة الماضية', { range: createRange('2026-10-25', '2027-01-24') }],
])('"%s" is read as %j', (question, query) => {
  expect(readQuestion(data, question, TODAY)).toMatchObject({ query });
});

test.each([
  ['do I have enough for a phone for 900', 900_00],
  ['can I afford two thousand', 2_000_00],
  ['can i afford a new phone for 15k', 15_000_00],
  ['اقدر اشتري موبايل بخمس تلاف', 5_000_00],
  ['ينفع اصرف ٥٠٠ جنيه النهارده', 500_00],
  ['فيني اصرف 2026', 2_026_00],
])('"%s" is read with its price', (question, amountMinor) => {
  expect(readQuestion(data, question, TODAY)).toMatchObject({ query: { measure: 'affordability', amountMinor } });
});

test.each([
  ['affordableToday', safeToSpend.amountMinor],
  ['affordableThisMonth', safeToSpend.remainingMinor - safeToSpend.unpaidBillsMinor],
  ['unaffordable', safeToSpend.remainingMinor - safeToSpend.unpaidBillsMinor + 1],
])('a price at the boundary is %s', (outcome, amountMinor) => {
  expect(answerQuestion(`can I afford ${(amountMinor / 100).toFixed(2)}`)?.outcome).toBe(outcome);
});

test('"when is rent due" looks past the end of this month', () => {
  expect(answerQuestion('when is rent due')?.bills).toMatchObject([{ name: 'Rent', dueDate: '2027-02-01' }]);
});

test.each([englishMessages, arabicMessages].flatMap(({ suggestions }) => Object.values(suggestions)))(
  'the suggestion "%s" is answered on an empty account',
  (question) => {
    expect(answerQuestion(question, buildTestData())).toBeDefined();
  },
);
