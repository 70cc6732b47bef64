import { useCallback, useLayoutEffect, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useTheme, type Tint } from '@/theme';
import type { Action } from '../controls/Button';
import { useAsyncHandler } from '../controls/useAsyncHandler';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';

const ACTION_WIDTH = 80;
const MAX_LABEL_FONT_SCALE = 1.2;

type SwipeAction = Required<Action> & { tint: Tint };

/** The row that was swiped last. No other row is open. */
let activeSwipeable: SwipeableMethods | null = null;

function setActiveSwipeable(swipeable: SwipeableMethods | null): void {
  if (activeSwipeable !== swipeable) activeSwipeable?.close();
  activeSwipeable = swipeable;
}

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
          className="grow items-center justify-center gap-1 px-1"
          style={{ width: ACTION_WIDTH, backgroundColor: background, opacity: pressed ? 0.6 : 1 }}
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
  /** In a recycling list, the id of the item. The row closes when it changes. */
  recyclingKey?: string;
  isDisabled?: boolean;
}

/** Reveals `actions` at the end edge. Their buttons mount on the first swipe, which keeps a long list fast. */
export function SwipeableRow({ actions, recyclingKey, isDisabled, children }: SwipeableRowProps): ReactNode {
  const { direction, isRtl } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);

  // A new callback would make Swipeable rebuild its gesture on every render.
  const handleSwipeStart = useCallback(() => {
    setActiveSwipeable(swipeableRef.current);
    setIsSwiped(true);
  }, []);

  useLayoutEffect(() => {
    const swipeable = swipeableRef.current;
    return () => {
      setIsSwiped(false);
      if (swipeable !== activeSwipeable) return;
      // `reset` skips the animation, but only `close` stops Swipeable from intercepting taps.
      swipeable?.reset();
      setActiveSwipeable(null);
    };
  }, [recyclingKey, isDisabled]);

  const renderActions = (_progress: unknown, _translation: unknown, swipeable: SwipeableMethods): ReactNode => (
    <View aria-hidden className="flex-row" style={{ direction, width: actions.length * ACTION_WIDTH }}>
      {isSwiped &&
        actions.map(({ onPress, ...action }) => (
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
        ref={swipeableRef}
        enabled={!isDisabled}
        overshootLeft={false}
        overshootRight={false}
        renderLeftActions={isRtl ? renderActions : undefined}
        renderRightActions={isRtl ? undefined : renderActions}
        onSwipeableOpenStartDrag={handleSwipeStart}
      >
        <View className="bg-card" style={{ direction }}>
          {children}
        </View>
      </Swipeable>
    </View>
  );
}
