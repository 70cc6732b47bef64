import { addDays, addMonths, getInstant, type Instant, type LocalDate } from '@safi/core/calendar';
import {
  buildOccurrenceTransaction,
  listCircleOccurrences,
  planAddMovement,
  planSaveCircle,
  planSaveDebt,
  planSaveGoal,
} from '@safi/core/plans';
import type { RecordChange } from '@safi/core/records';

import { WALLET_IDS } from '../data/wallets';
import { SEED_TIME_ZONE, type SeedContext } from '../seedContext';
import { translateText, type SeedText } from '../seedText';

export const PLAN_IDS = { circle: 'familyCircle', goal: 'summerTrip', lent: 'loanToKarim', borrowed: 'loanFromSara' };

const ELAPSED_MONTH_COUNT = 3;
const MEMBER_NAMES = {
  en: 'Aunt Hoda,Tarek,Nadia,Youssef,Salma,Hassan,Mona,Dina,Amr,Laila',
  ar: 'خالتي هدى,طارق,نادية,يوسف,سلمى,حسن,منى,دينا,عمرو,ليلى',
};

function getNoon(date: LocalDate): Instant {
  return getInstant(date, '12:00', SEED_TIME_ZONE);
}

export function seedPlans({ data, today }: SeedContext): RecordChange[] {
  const translateName = (text: SeedText): string => translateText(text, data.profile.language);
  const { currency } = data.ledger;
  const startDate = addMonths(addDays(today, 5), -ELAPSED_MONTH_COUNT);
  const createdAt = getNoon(startDate);

  const circle = {
    id: PLAN_IDS.circle,
    name: translateName({ en: 'Family gam’eya', ar: 'جمعية العائلة' }),
    currency,
    contributionMinor: 1_500_00,
    memberCount: 10,
    memberNames: translateName(MEMBER_NAMES).split(','),
    startDate,
    payoutMonth: 7,
    skipsOwnContribution: false,
    priorPaymentCount: 0,
    hasPriorPayout: false,
    walletId: WALLET_IDS.bank,
  };
  const goal = {
    id: PLAN_IDS.goal,
    name: translateName({ en: 'Summer trip', ar: 'رحلة الصيف' }),
    currency,
    targetMinor: 40_000_00,
    openingMinor: 19_000_00,
    dueDate: addMonths(today, 5),
    icon: 'plane',
    tint: 'teal',
  } as const;
  const lent = {
    id: PLAN_IDS.lent,
    name: translateName({ en: 'Karim', ar: 'كريم' }),
    note: translateName({ en: 'For the car repair', ar: 'لإصلاح السيارة' }),
    currency,
    direction: 'owedToMe',
    dueDate: addDays(today, 20),
    loan: { amountMinor: 2_000_00, date: addDays(today, -50), walletId: WALLET_IDS.bank },
  } as const;
  const borrowed = {
    id: PLAN_IDS.borrowed,
    name: translateName({ en: 'Sara', ar: 'سارة' }),
    currency,
    direction: 'iOwe',
    loan: { amountMinor: 350_00, date: addDays(today, -9) },
  } as const;

  return [
    ...planSaveCircle(data, circle, createdAt),
    ...planSaveGoal(data, goal, createdAt),
    ...planSaveDebt(data, lent, createdAt),
    ...planSaveDebt(data, borrowed, createdAt),
  ];
}

export function seedPlanPayments({ data, today }: SeedContext): RecordChange[] {
  const walletId = WALLET_IDS.bank;
  const elapsedRange = { startDate: addMonths(today, -ELAPSED_MONTH_COUNT), endDate: today };
  const circlePayments = listCircleOccurrences(data, elapsedRange).map((occurrence): RecordChange => {
    const fields = { source: 'manual', occurredAt: getNoon(occurrence.dueDate) } as const;
    return {
      collection: 'transactions',
      record: buildOccurrenceTransaction(data, { ...occurrence, walletId }, fields),
    };
  });
  const contributions = data.goals.flatMap((goal) =>
    [addMonths(today, -2), addMonths(today, -1)].flatMap((date) =>
      planAddMovement(
        data,
        goal,
        { id: `${goal.id}-${date}`, isIncrease: true, amountMinor: 3_000_00, date },
        getNoon(date),
      ),
    ),
  );
  const repayment = {
    id: 'karimRepayment',
    isIncrease: false,
    amountMinor: 800_00,
    date: addDays(today, -35),
    walletId,
  };
  const repayments = data.debts
    .filter(({ id }) => id === PLAN_IDS.lent)
    .flatMap((debt) => planAddMovement(data, debt, repayment, getNoon(repayment.date)));
  return [...circlePayments, ...contributions, ...repayments];
}
