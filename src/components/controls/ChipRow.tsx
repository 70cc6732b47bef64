import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
  type RefObject,
} from 'react';
import { ScrollView, View, type LayoutRectangle, type ViewProps } from 'react-native';

import { SCREEN_MARGIN, useTheme, useWindowMetrics } from '@/theme';

const ScrollViewContext = createContext<RefObject<ScrollView | null> | undefined>(undefined);

/** Scrolls a scrollable `ChipRow` just far enough from its start to show a selected chip. Returns the chip's `onLayout`. */
export function useScrollIntoView(isSelected = false): ViewProps['onLayout'] {
  const scrollView = useContext(ScrollViewContext);
  const { direction } = useTheme();
  const windowWidth = useWindowMetrics().width;
  const [layout, setLayout] = useState<LayoutRectangle>();

  useEffect(() => {
    if (!isSelected || !layout) return;
    // In both directions, `layout.x` and the offset are measured from the left edge of the content.
    const offset =
      direction === 'rtl' ? layout.x - SCREEN_MARGIN : layout.x + layout.width + SCREEN_MARGIN - windowWidth;
    scrollView?.current?.scrollTo({ x: Math.max(0, offset), animated: false });
  }, [isSelected, layout, direction, windowWidth, scrollView]);

  return scrollView && (({ nativeEvent }) => setLayout(nativeEvent.layout));
}

/** Wraps its chips, or with `isScrollable` keeps them on one line that runs to the screen edges. */
export function ChipRow({ isScrollable, children }: PropsWithChildren<{ isScrollable?: boolean }>): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  if (!isScrollable) return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
  return (
    <View className="-mx-gutter">
      <ScrollView
        ref={scrollView}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-gutter"
      >
        <ScrollViewContext value={scrollView}>{children}</ScrollViewContext>
      </ScrollView>
    </View>
  );
}
