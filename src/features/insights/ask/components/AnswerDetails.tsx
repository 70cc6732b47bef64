import type { Answer } from '@safi/core/insights';
import Plane from 'lucide-react-native/icons/plane';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AmountText, ItemRow, ProgressBar } from '@/components';
import { BillRow } from '@/features/home';
import { CircleCard, DebtRow, GoalCard, InstallmentCard, SubscriptionRow } from '@/features/plans';
import { TransactionRow } from '@/features/transactions';
import { WalletRow } from '@/features/wallets';
import { useFormatter, useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { BUDGET_STATE_STYLES } from '@/shared';
import { useAccountData } from '@/storage';
import { MonthlyBars } from '../../components/MonthlyBars';
import { CategoryRankRow, MerchantRankRow } from '../../components/RankRows';
import { MemberAmountRow } from './MemberAmountRow';

const CHART_HEIGHT = 84;

export function AnswerChart({ answer: { trend, progress } }: { answer: Answer }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  if (progress) {
    return (
      <ProgressBar
        ratio={progress.spentRatio}
        tint={BUDGET_STATE_STYLES[progress.state].tint}
        accessibilityLabel={formatPercent(progress.spentRatio)}
      />
    );
  }
  return (
    trend && (
      <View className="pt-2">
        <MonthlyBars name={t('ask.trend')} months={trend} height={CHART_HEIGHT} />
      </View>
    )
  );
}

export function AnswerRows({ answer }: { answer: Answer }): ReactNode {
  const { formatDateRange } = useFormatter();
  const navigation = useAppNavigation();
  const { currency } = useAccountData().ledger;
  const { filter = {} } = answer;
  return (
    <>
      {answer.comparedRanges?.map(({ range, amountMinor, ratio }, index) => (
        <ItemRow
          key={index}
          title={formatDateRange(range)}
          trailing={<AmountText amountMinor={amountMinor} currency={currency} />}
          onPress={() => navigation.navigate('TransactionList', { ...filter, range })}
        >
          <ProgressBar
            ratio={ratio}
            tint={index === 0 ? 'blue' : 'neutral'}
            accessibilityLabel={formatDateRange(range)}
          />
        </ItemRow>
      ))}
      {answer.members?.map((member) => (
        <MemberAmountRow key={member.spenderId} {...member} filter={filter} />
      ))}
      {answer.transactions?.map((transaction) => (
        <TransactionRow key={transaction.id} transaction={transaction} categoryId={filter.categoryId} hasDate />
      ))}
      {answer.categories?.map((entry) => (
        <CategoryRankRow key={entry.categoryId} entry={entry} filter={filter} />
      ))}
      {answer.merchants?.map((entry) => (
        <MerchantRankRow key={entry.merchantKey} entry={entry} filter={filter} />
      ))}
      {answer.wallets?.map((wallet) => (
        <WalletRow key={wallet.id} wallet={wallet} />
      ))}
      {answer.trips?.map(({ trip, amountMinor }) => (
        <ItemRow
          key={trip.id}
          icon={Plane}
          tint="teal"
          title={trip.name}
          subtitle={formatDateRange(trip)}
          trailing={<AmountText amountMinor={amountMinor} currency={currency} />}
          onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
        />
      ))}
      {answer.bills?.map((bill) => (
        <BillRow key={`${bill.sourceId} ${bill.dueDate}`} bill={bill} />
      ))}
      {answer.subscriptions?.map((subscription) => (
        <SubscriptionRow key={subscription.id} subscription={subscription} />
      ))}
      {answer.debts?.map((progress) => (
        <DebtRow key={progress.debt.id} progress={progress} />
      ))}
    </>
  );
}

export function AnswerPlanCards({ answer }: { answer: Answer }): ReactNode {
  return (
    <>
      {answer.goals?.map((progress) => (
        <GoalCard key={progress.goal.id} progress={progress} />
      ))}
      {answer.installments?.map((progress) => (
        <InstallmentCard key={progress.plan.id} progress={progress} />
      ))}
      {answer.circles?.map((progress) => (
        <CircleCard key={progress.circle.id} progress={progress} />
      ))}
    </>
  );
}
