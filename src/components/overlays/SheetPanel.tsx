import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/i18n';
import { IconButton } from '../controls/IconButton';
import { joinClasses } from '../joinClasses';
import { FormScrollView } from '../layout/FormScrollView';
import { useBottomPadding } from '../layout/useBottomPadding';
import { useInitialKeyboardOverlap } from '../layout/useInitialKeyboardOverlap';
import { FontScaleLimit } from '../text/fontScale';
import { Text } from '../text/Text';
import { LayerTitle } from './LayerTitle';

const DISMISS_DISTANCE = 90;
const TOP_GAP = 12;
/** The header does not scroll, so it leaves the height to the content. */
const MAX_HEADER_FONT_SCALE = 1.5;

export interface SheetPanelProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Stays visible under the content and above the keyboard. */
  footer?: ReactNode;
  /** When false, the sheet takes the full height and `children` bring their own list. */
  isScrollable?: boolean;
}

export function SheetPanel({
  title,
  subtitle,
  onClose,
  footer,
  isScrollable = true,
  children,
}: SheetPanelProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding() + useInitialKeyboardOverlap();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      dragOffset.set(withTiming(0));
      if (translationY > DISMISS_DISTANCE) onClose();
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      pointerEvents="box-none"
      style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + TOP_GAP }}
    >
      <Animated.View style={[isScrollable ? { flexShrink: 1 } : { flex: 1 }, dragStyle]}>
        <View
          role="dialog"
          accessibilityLabel={title}
          className={joinClasses('rounded-t-sheet bg-background', isScrollable ? 'shrink' : 'flex-1')}
          style={{ paddingBottom }}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} className="gap-2 px-gutter pb-3 pt-2">
              <View className="h-1 w-9 self-center rounded-full bg-outline" />
              <View className="flex-row items-center gap-3">
                <View className="flex-1">
                  <FontScaleLimit maxScale={MAX_HEADER_FONT_SCALE}>
                    <LayerTitle title={title} />
                    {subtitle !== undefined && <Text variant="caption">{subtitle}</Text>}
                  </FontScaleLimit>
                </View>
                <IconButton icon={X} accessibilityLabel={t('common.actions.close')} onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          {isScrollable ? (
            <FormScrollView alwaysBounceVertical={false}>{children}</FormScrollView>
          ) : (
            <View className="flex-1 gap-3 px-gutter">{children}</View>
          )}
          {Boolean(footer) && <View className="gap-2 px-gutter pt-3.5">{footer}</View>}
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}
