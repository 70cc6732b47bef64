import type { Money } from '@safi/core/money';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AmountText, GradientCard, Icon, ProgressBar, Text } from '@/components';
import type { Tint } from '@/theme';

interface PlanPreviewCardProps extends Money {
  icon: LucideIcon;
  tint: Tint;
  /** Describes `amountMinor`. */
  label: string;
  /** Adds a progress bar. */
  ratio?: number;
  caption: string;
}

/** The summary at the top of a plan's form, which follows what the user types. */
export function PlanPreviewCard({ icon, tint, label, ratio, caption, ...money }: PlanPreviewCardProps): ReactNode {
  return (
    <GradientCard tint={tint} className="gap-2" testID="planPreview">
      <View className="flex-row items-center gap-3">
        <Text variant="label" color="onPrimary" className="flex-1">
          {label}
        </Text>
        <Icon icon={icon} size={22} color="onPrimary" />
      </View>
      <AmountText {...money} size="large" color="onPrimary" align="start" fraction="auto" hasCurrencyLabel />
      {ratio !== undefined && <ProgressBar ratio={ratio} tint="onPrimary" accessibilityLabel={caption} />}
      <Text variant="caption" color="onPrimary">
        {caption}
      </Text>
    </GradientCard>
  );
}
