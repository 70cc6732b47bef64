import { answerQuery, type Outcome, type Query } from '@safi/core/insights';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AmountText, EmphasizedText, IconCircle, LinkButton, Notice, Text } from '@/components';
import { openRoute } from '@/features/home';
import { UnknownBalanceNotice } from '@/features/wallets';
import { useFormatter, useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useNow } from '@/session';
import { useAccountData } from '@/storage';
import { findAnswerLink } from '../findAnswerLink';
import { useQueryDescription } from '../hooks/useQueryDescription';
import { AnswerChart, AnswerPlanCards, AnswerRows } from './AnswerDetails';

const VERDICT_ICONS = {
  affordableToday: { icon: CircleCheck, tint: 'green' },
  affordableThisMonth: { icon: CircleCheck, tint: 'amber' },
  exceedsLimit: { icon: TriangleAlert, tint: 'amber' },
  unaffordable: { icon: CircleX, tint: 'red' },
  paydaySurplus: { icon: CircleCheck, tint: 'green' },
  paydayShortfall: { icon: TriangleAlert, tint: 'amber' },
} as const;

const WALLET_SUM_OUTCOMES: readonly Outcome[] = ['totalBalance', 'netWorth', 'totalOwed'];

function isVerdict(outcome: Outcome): outcome is keyof typeof VERDICT_ICONS {
  return outcome in VERDICT_ICONS;
}

export function AnswerCard({ query }: { query: Query }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const navigation = useAppNavigation();
  const data = useAccountData();
  const now = useNow();
  const reading = useQueryDescription(query);
  const answer = useMemo(() => answerQuery(data, query, now), [data, query, now]);
  const { outcome, amountMinor, currency = data.ledger.currency, detailMinor = 0, count = 0 } = answer;
  const date = answer.date && formatDate(answer.date);
  const detail = formatMoney(detailMinor, currency);
  const link = findAnswerLink(query, answer);

  return (
    <>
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
            <AmountText
              amountMinor={amountMinor}
              currency={currency}
              size="large"
              color={outcome === 'overLimit' ? 'danger' : undefined}
              hasCurrencyLabel
            />
          )}
          <EmphasizedText
            text={t(`ask.outcomes.${outcome}`, {
              amount: detail,
              count,
              date: date ?? '',
              name: query.unusedName ?? '',
            })}
            emphasis={date ?? detail}
          />
          {answer.isRateMissing && <Notice tint="amber" icon={TriangleAlert} message={t('ask.rateMissing')} />}
          {WALLET_SUM_OUTCOMES.includes(outcome) && <UnknownBalanceNotice />}
          <AnswerChart answer={answer} />
        </View>
        <AnswerRows answer={answer} />
        {link && (
          <View className="flex-row border-t border-border px-3.5">
            <LinkButton label={t(`ask.links.${link.name}`)} onPress={() => openRoute(navigation, link.route)} />
          </View>
        )}
      </View>
      <AnswerPlanCards answer={answer} />
    </>
  );
}
