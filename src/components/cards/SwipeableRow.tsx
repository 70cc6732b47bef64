import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useTheme, type Tint } from '../../theme';
import type { Action } from '../controls/Button';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';

interface SwipeableRowProps extends PropsWithChildren {
  /** Each action also needs a visible alternative, because screen readers skip these. */
  actions: readonly (Required<Action> & { tint: Tint })[];
}

/** Reveals `actions` at the end edge. In a recycling list, give it the item's id as `key`. */
export function SwipeableRow({ actions, children }: SwipeableRowProps): ReactNode {
  const { tints, direction, isRtl } = useTheme();

  const renderActions = (_progress: unknown, _translation: unknown, swipeable: SwipeableMethods): ReactNode => (
    <View aria-hidden className="flex-row" style={{ direction }}>
      {actions.map(({ label, icon, tint, onPress }) => (
        <Touchable
          key={label}
          onPress={() => {
            swipeable.close();
            return onPress();
          }}
          className="w-20 items-center justify-center gap-1 px-1"
          style={{ backgroundColor: tints[tint].background }}
        >
          <Icon icon={icon} size={18} tint={tint} />
          <Text variant="micro" numberOfLines={1} style={{ color: tints[tint].foreground }}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );

  // Swipeable measures its sides in physical coordinates, so only its content follows the app direction.
  return (
    <View style={{ direction: 'ltr' }}>
      <Swipeable
        overshootLeft={false}
        overshootRight={false}
        renderLeftActions={isRtl ? renderActions : undefined}
        renderRightActions={isRtl ? undefined : renderActions}
      >
        <View className="bg-card" style={{ direction }}>
          {children}
        </View>
      </Swipeable>
    </View>
  );
}
