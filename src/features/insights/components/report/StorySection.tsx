import type { StoryFact } from '@safi/core/insights';
import { getCategory } from '@safi/core/reference';
import type { LucideIcon } from 'lucide-react-native';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Receipt from 'lucide-react-native/icons/receipt';
import Repeat from 'lucide-react-native/icons/repeat';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { ReactNode } from 'react';

import { EmphasizedText, IconCircle, RowGroup, SectionHeader, Touchable, useIsStacked } from '@/components';
import { useFormatTransactionTitle } from '@/features/transactions';
import { useFormatter, useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAccountData } from '@/storage';
import type { Tint } from '@/theme';

const FACT_ICONS: Record<StoryFact['kind'], { icon: LucideIcon; tint: Tint }> = {
  surplus: { icon: PiggyBank, tint: 'green' },
  deficit: { icon: TrendingDown, tint: 'amber' },
  topCategory: { icon: ChartPie, tint: 'blue' },
  frequentMerchant: { icon: Repeat, tint: 'purple' },
  largestExpense: { icon: Receipt, tint: 'orange' },
};

function FactRow({ fact }: { fact: StoryFact }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatName, formatPercent } = useFormatter();
  const navigation = useAppNavigation();
  const data = useAccountData();
  const formatTitle = useFormatTransactionTitle(data);
  const isStacked = useIsStacked();
  const { currency } = data.ledger;
  const amount = formatMoney(fact.amountMinor, currency);

  function describeFact(): string {
    switch (fact.kind) {
      case 'surplus':
      case 'deficit':
        return t(`insights.story.${fact.kind}`, {
          amount,
          income: formatMoney(fact.incomeMinor, currency),
          percent: formatPercent(fact.ratio),
        });
      case 'topCategory':
        return t('insights.story.topCategory', {
          amount,
          category: formatName(getCategory(data, fact.categoryId)),
          percent: formatPercent(fact.ratio),
        });
      case 'frequentMerchant':
        return t('insights.story.frequentMerchant', {
          amount,
          merchant: fact.name,
          payments: t('insights.merchants.paymentCount', { count: fact.paymentCount }),
        });
      case 'largestExpense': {
        const name = formatTitle(fact.transaction);
        return t('insights.story.largestExpense', { amount, name, date: formatDate(fact.transaction.localDate) });
      }
    }
  }

  return (
    <Touchable
      className="flex-row items-center gap-3 px-3.5 py-3"
      onPress={() => navigation.navigate('TransactionList', fact.filter)}
    >
      {!isStacked && <IconCircle {...FACT_ICONS[fact.kind]} />}
      <EmphasizedText className="flex-1" text={describeFact()} emphasis={amount} />
    </Touchable>
  );
}

export function StorySection({ facts }: { facts: readonly StoryFact[] }): ReactNode {
  const { t } = useTranslation();
  if (facts.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('insights.story.title')} />
      <RowGroup>
        {facts.map((fact) => (
          <FactRow key={fact.kind} fact={fact} />
        ))}
      </RowGroup>
    </>
  );
}
