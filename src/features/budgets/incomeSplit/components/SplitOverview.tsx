import { allocateIncome, getSplitSettings } from '@safi/core/budgets';
import Percent from 'lucide-react-native/icons/percent';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AmountText, Card, ItemRow, RowGroup, SectionHeader, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import { AssumptionsSheet } from './AssumptionsSheet';
import { ComparisonSection } from './ComparisonSection';
import { Projection } from './Projection';
import { ShareBar } from './ShareBar';

export function SplitOverview({ incomeMinor, canEdit }: { incomeMinor: number; canEdit: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const data = useAccountData();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const settings = getSplitSettings(data);
  const { currency } = data.ledger;
  const formatRate = (percent: string): string => formatPercent(Number(percent) / 100, 2);

  return (
    <>
      <Card className="gap-3">
        <View>
          <Text variant="caption">
            {t(settings.monthlyIncome ? 'incomeSplit.income' : 'incomeSplit.estimatedIncome')}
          </Text>
          <AmountText
            amountMinor={incomeMinor}
            currency={currency}
            size="large"
            align="start"
            fraction="auto"
            hasCurrencyLabel
          />
        </View>
        <ShareBar percents={settings.percents} />
      </Card>
      <ComparisonSection incomeMinor={incomeMinor} />
      <SectionHeader title={t('incomeSplit.projection.title')} />
      <Card className="gap-3">
        <Projection
          monthlyMinor={allocateIncome(incomeMinor, settings.percents).savings}
          currency={currency}
          settings={settings}
        />
      </Card>
      <RowGroup>
        <ItemRow
          icon={Percent}
          tint="teal"
          title={t('incomeSplit.assumptions.title')}
          subtitle={t('incomeSplit.assumptions.summary', {
            returnRate: formatRate(settings.returnPercent),
            inflationRate: formatRate(settings.inflationPercent),
          })}
          hasChevron={canEdit}
          onPress={canEdit ? () => setIsSheetOpen(true) : undefined}
        />
      </RowGroup>
      <Text variant="caption">{t('incomeSplit.projection.disclaimer')}</Text>
      {isSheetOpen && <AssumptionsSheet settings={settings} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
