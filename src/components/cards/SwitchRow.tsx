import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { useServices } from '@/services/services';
import { useTheme } from '@/theme';
import { ItemRow, type ItemRowProps } from './ItemRow';

interface SwitchRowProps extends Pick<
  ItemRowProps,
  'title' | 'subtitle' | 'icon' | 'tint' | 'leading' | 'isFlush' | 'isDisabled' | 'testID'
> {
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** The whole row is the switch, for touch and for screen readers. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const { haptics } = useServices();
  const { colors } = useTheme();

  function toggleValue(): unknown {
    haptics.playFeedback('selection');
    return onChange(!value);
  }

  return (
    <ItemRow
      role="switch"
      aria-checked={value}
      onPress={toggleValue}
      accessory={
        <View aria-hidden pointerEvents="none">
          <Switch
            value={value}
            thumbColor={colors.onPrimary}
            trackColor={{ false: colors.outline, true: colors.primary }}
            ios_backgroundColor={colors.outline}
          />
        </View>
      }
      {...rowProps}
    />
  );
}
