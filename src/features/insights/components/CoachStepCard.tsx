import type { CoachAction, CoachStep, CoachStepKind } from '@safi/core/insights';
import { getCategory } from '@safi/core/reference';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Coins from 'lucide-react-native/icons/coins';
import Gauge from 'lucide-react-native/icons/gauge';
import Inbox from 'lucide-react-native/icons/inbox';
import Percent from 'lucide-react-native/icons/percent';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Repeat from 'lucide-react-native/icons/repeat';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, GradientCard, Icon, IconCircle, Text, useIsStacked } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import type { Tint } from '@/theme';
import { FLAG_ICONS } from '../flagIcons';

const STEP_ICONS: Record<CoachStepKind, { icon: LucideIcon; tint: Tint }> = {
  ...FLAG_ICONS,
  overdueBills: { icon: CalendarDays, tint: 'orange' },
  waitingCaptures: { icon: Inbox, tint: 'blue' },
  missingRates: { icon: Coins, tint: 'amber' },
  missingTarget: { icon: Target, tint: 'blue' },
  overTarget: { icon: Target, tint: 'red' },
  overLimit: { icon: Gauge, tint: 'red' },
  nearLimit: { icon: Gauge, tint: 'amber' },
  missingLimit: { icon: SlidersHorizontal, tint: 'teal' },
  untrackedSubscription: { icon: Repeat, tint: 'purple' },
  surplus: { icon: PiggyBank, tint: 'green' },
  fees: { icon: Percent, tint: 'neutral' },
};

interface CoachStepCardProps {
  step: CoachStep;
  isFirst?: boolean;
  onAction: (action: CoachAction) => void | Promise<void>;
}

export function CoachStepCard({ step, isFirst, onAction }: CoachStepCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatName } = useFormatter();
  const data = useAccountData();
  const isStacked = useIsStacked();
  const { kind, amountMinor, merchant = '', categoryId, count = 0 } = step;
  const name = categoryId === undefined ? merchant : formatName(getCategory(data, categoryId));
  const title = t(`insights.coach.steps.${kind}.title`, { name });
  const message = t(`insights.coach.steps.${kind}.message`, {
    amount: formatMoney(amountMinor, data.ledger.currency),
    number: count,
    days: t('common.dates.dayCount', { count }),
  });
  const button = (
    <View className="flex-row pt-1.5">
      <Button
        size="small"
        variant="tonal"
        label={t(`insights.coach.steps.${kind}.action`)}
        onPress={() => onAction(step.action)}
      />
    </View>
  );

  if (isFirst) {
    return (
      <GradientCard>
        <View className="gap-1.5">
          <View className="flex-row items-center gap-2">
            <Icon icon={STEP_ICONS[kind].icon} size={16} color="onPrimary" />
            <Text variant="label" color="onPrimary">
              {t('insights.coach.first')}
            </Text>
          </View>
          <Text role="heading" variant="heading" color="onPrimary">
            {title}
          </Text>
          <Text variant="callout" color="onPrimary">
            {message}
          </Text>
          {button}
        </View>
      </GradientCard>
    );
  }
  return (
    <View className="flex-row gap-3 p-3.5">
      {!isStacked && <IconCircle {...STEP_ICONS[kind]} />}
      <View className="flex-1 gap-0.5">
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        <Text variant="callout" color="secondary">
          {message}
        </Text>
        {button}
      </View>
    </View>
  );
}
