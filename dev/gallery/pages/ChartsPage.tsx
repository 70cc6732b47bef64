import Check from 'lucide-react-native/icons/check';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';

import {
  AmountText,
  ArcGauge,
  BarChart,
  Card,
  Divider,
  EmphasizedText,
  ItemRow,
  KeyValueRow,
  LineChart,
  ProgressBar,
  RowGroup,
  Screen,
  StatusPill,
  StepProgressBar,
  Text,
  WALLET_ICONS,
} from '@/components';
import { useFormatter } from '@/i18n';
import { useSampleText } from '../useSampleText';

const MONTHLY_TOTALS = Object.entries({
  '2026-08': 120_000,
  '2026-09': 150_000,
  '2026-10': 140_000,
  '2026-11': 210_000,
  '2026-12': 240_000,
  '2027-01': 290_000,
});

export function ChartsPage(): ReactNode {
  const { formatMoney, formatMonth } = useFormatter();
  const selectText = useSampleText();
  const spent = selectText('Spent', 'المصروف');
  const saving = formatMoney(113_000, 'EGP');
  const points = MONTHLY_TOTALS.map(([month, value]) => ({
    label: formatMonth(month, 'short'),
    value,
    valueLabel: formatMoney(value, 'EGP'),
  }));

  return (
    <Screen title={selectText('Charts', 'الرسوم')}>
      <ArcGauge ratio={0.41} reservedRatio={0.59} accessibilityLabel={spent}>
        <Text variant="caption">{spent}</Text>
        <AmountText amountMinor={742_050} currency="EGP" size="large" />
        <Text variant="caption">{`${selectText('of', 'من')} ${formatMoney(1_800_000, 'EGP')}`}</Text>
        <StatusPill label={selectText('On track', 'ضمن الخطة')} tint="green" icon={Check} className="mt-3" />
      </ArcGauge>
      <Card className="gap-1">
        <KeyValueRow
          label={selectText('Bills still to pay', 'فواتير لم تُدفع')}
          value={<AmountText amountMinor={-214_900} currency="EGP" size="small" />}
        />
        <KeyValueRow label={selectText('Days left', 'الأيام المتبقية')} value="17" />
        <Divider />
        <KeyValueRow
          isTotal
          label={selectText('Safe to spend today', 'المتاح للصرف اليوم')}
          value={<AmountText amountMinor={49_591} currency="EGP" hasCurrencyLabel />}
        />
      </Card>
      <RowGroup>
        <ItemRow
          icon={Utensils}
          tint="amber"
          title={selectText('Food', 'طعام')}
          trailing={
            <Text variant="label" color="warning">
              {selectText('Only 240 left', 'بقي 240 فقط')}
            </Text>
          }
        >
          <ProgressBar ratio={0.84} paceRatio={0.48} tint="amber" accessibilityLabel={spent} />
        </ItemRow>
        <ItemRow {...WALLET_ICONS.mobile} title={selectText('Phone', 'الهاتف')}>
          <StepProgressBar stepCount={12} completedCount={5} tint="orange" accessibilityLabel={spent} />
        </ItemRow>
      </RowGroup>
      <LineChart points={points} hasArea accessibilityLabel={spent} />
      <EmphasizedText
        variant="heading"
        text={selectText(`You’ve spent ${saving} less.`, `أنفقت أقل بمقدار ${saving}.`)}
        emphasis={saving}
        emphasisColor="income"
      />
      <LineChart
        points={points}
        comparison={{
          name: selectText('Last month', 'الشهر الماضي'),
          values: Array.from({ length: 11 }, (_, index) => 120_000 + index * 42_000),
        }}
        hasEndLabel
        accessibilityLabel={spent}
      />
      <Card testID="barChart">
        <BarChart
          groups={points.map((point) => ({ ...point, values: [300_000, point.value] }))}
          series={[
            { name: selectText('Money in', 'الوارد'), tint: 'green' },
            { name: spent, tint: 'neutral' },
          ]}
          accessibilityLabel={spent}
        />
      </Card>
    </Screen>
  );
}
