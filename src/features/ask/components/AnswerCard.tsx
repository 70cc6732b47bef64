import { answerQuery, type Answer, type Measure, type Outcome, type Query } from '@safi/core/ask';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { EmphasizedText, IconCircle, LinkButton, MoneyText, Notice, Text } from '../../../components';
import { useFormatter, useTranslation } from '../../../i18n';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useNow } from '../../../session';
import { useAccountData } from '../../../storage';
import { openRoute, type StackRoute } from '../../home/stackRoute';
import { useQueryDescription } from '../hooks/useQueryDescription';
import { AnswerChart, AnswerRows } from './AnswerDetails';

const VERDICT_ICONS = {
  affordableToday: { icon: CircleCheck, tint: 'green' },
  affordableThisMonth: { icon: CircleCheck, tint: 'amber' },
  exceedsLimit: { icon: TriangleAlert, tint: 'amber' },
  unaffordable: { icon: CircleX, tint: 'red' },
} as const;

interface AnswerLink {
  name: 'transactions' | 'limits' | 'wallets' | 'bills' | 'subscriptions';
  route: StackRoute;
}

const WALLETS_LINK: AnswerLink = { name: 'wallets', route: ['Tabs', { screen: 'Wallets' }] };
const BILLS_LINK: AnswerLink = { name: 'bills', route: ['Bills'] };
const LINK_BY_MEASURE: Partial<Record<Measure, AnswerLink>> = {
  balance: WALLETS_LINK,
  netWorth: WALLETS_LINK,
  bills: BILLS_LINK,
  nextPayment: BILLS_LINK,
  subscriptions: { name: 'subscriptions', route: ['Recurring', { tab: 'subscriptions' }] },
};

function isVerdict(outcome: Outcome): outcome is keyof typeof VERDICT_ICONS {
  return outcome in VERDICT_ICONS;
}

function findLink({ measure, merchants }: Query, { outcome, filter }: Answer): AnswerLink | undefined {
  if (outcome === 'noTarget' || outcome === 'noLimit') return { name: 'limits', route: ['BudgetLimits'] };
  if (!filter || outcome === 'noTransactions') return LINK_BY_MEASURE[measure];
  const title = merchants?.length === 1 ? merchants[0]?.name : undefined;
  return { name: 'transactions', route: ['TransactionList', { ...filter, title }] };
}

export function AnswerCard({ query }: { query: Query }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const navigation = useAppNavigation();
  const data = useAccountData();
  const now = useNow();
  const reading = useQueryDescription(query);
  const answer = useMemo(() => answerQuery(data, query, now), [data, query, now]);
  const { outcome, amountMinor, currency = data.ledger.currency, detailMinor = 0, count = 0 } = answer;
  const detail = formatMoney(detailMinor, currency);
  const link = findLink(query, answer);

  return (
    <View testID="answer" className="overflow-hidden rounded-card border border-border bg-card">
      <View className="gap-1.5 p-3.5">
        <Text variant="caption">{t('ask.reading.label', { reading })}</Text>
        {isVerdict(outcome) && (
          <View className="flex-row items-center gap-2.5">
            <IconCircle {...VERDICT_ICONS[outcome]} />
            <Text variant="title" className="flex-1">
              {t(`ask.verdicts.${outcome}`)}
            </Text>
          </View>
        )}
        {amountMinor !== undefined && (
          <MoneyText
            amountMinor={amountMinor}
            currency={currency}
            size="large"
            color={outcome === 'overLimit' ? 'danger' : undefined}
            hasCurrencyLabel
          />
        )}
        <EmphasizedText text={t(`ask.outcomes.${outcome}`, { amount: detail, count })} emphasis={detail} />
        {answer.isRateMissing && <Notice tint="amber" icon={TriangleAlert} message={t('ask.rateMissing')} />}
        <AnswerChart answer={answer} />
      </View>
      <AnswerRows answer={answer} />
      {link && (
        <View className="flex-row border-t border-border px-3.5">
          <LinkButton label={t(`ask.links.${link.name}`)} onPress={() => openRoute(navigation, link.route)} />
        </View>
      )}
    </View>
  );
}
