import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useTheme, type Tint } from '../../theme';
import type { Action } from '../controls/Button';
import { useAsyncHandler } from '../controls/useAsyncHandler';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';

const MAX_LABEL_FONT_SCALE = 1.2;

type SwipeAction = Required<Action> & { tint: Tint };

/**
 * Swipeable's invisible right panel overlaps its left one. On Android, only Gesture Handler's hit test skips
 * invisible views, so a `Touchable` in the left panel would receive no touch.
 */
function SwipeActionButton({ label, icon, tint, onPress }: SwipeAction): ReactNode {
  const { foreground, background } = useTheme().tints[tint];
  const { runHandler } = useAsyncHandler(onPress);
  return (
    <Pressable onPress={runHandler}>
      {({ pressed }) => (
        <View
          className="w-20 grow items-center justify-center gap-1 px-1"
          style={{ backgroundColor: background, opacity: pressed ? 0.6 : 1 }}
        >
          <Icon icon={icon} size={18} tint={tint} />
          <Text
            variant="micro"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            style={{ color: foreground }}
          >
            {label}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

interface SwipeableRowProps extends PropsWithChildren {
  /** Each action also needs a visible alternative, because screen readers skip these. */
  actions: readonly SwipeAction[];
}

/** Reveals `actions` at the end edge. In a recycling list, give it the item's id as `key`. */
export function SwipeableRow({ actions, children }: SwipeableRowProps): ReactNode {
  const { direction, isRtl } = useTheme();

  const renderActions = (_progress: unknown, _translation: unknown, swipeable: SwipeableMethods): ReactNode => (
    <View aria-hidden className="flex-row" style={{ direction }}>
      {actions.map(({ onPress, ...action }) => (
        <SwipeActionButton
          key={action.label}
          {...action}
          onPress={() => {
            swipeable.close();
            return onPress();
          }}
        />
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
