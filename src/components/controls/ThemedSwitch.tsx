import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { useTheme } from '@/theme';

/** Only draws `value`. Its parent takes the touch and has the `switch` role. */
export function ThemedSwitch({ value }: { value: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden pointerEvents="none">
      <Switch
        value={value}
        thumbColor={colors.onPrimary}
        trackColor={{ false: colors.outline, true: colors.primary }}
        ios_backgroundColor={colors.outline}
      />
    </View>
  );
}
