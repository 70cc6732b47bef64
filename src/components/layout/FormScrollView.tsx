import { createContext, useCallback, useRef, type ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';

import { useFontScale } from '../text/fontScale';
import { useTabReselection } from './useTabReselection';

/** Room for an error of two lines under a field, at the default text size. */
const FIELD_CLEARANCE = 48;

/** A field passes its view when it gains focus, and null when it loses it. */
export const FocusedFieldContext = createContext<((field: View | null) => void) | undefined>(undefined);

interface FormScrollViewProps extends Pick<ScrollViewProps, 'children' | 'refreshControl' | 'alwaysBounceVertical'> {
  paddingBottom?: number;
}

/** A column with the screen margins that keeps the focused field visible when the keyboard shrinks it. */
export function FormScrollView({ paddingBottom, children, ...scrollProps }: FormScrollViewProps): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focusedField = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });
  const clearance = FIELD_CLEARANCE * useFontScale();
  useTabReselection(() => scrollView.current?.scrollTo({ y: 0 }));

  const revealField = useCallback(
    (field: View | null) => {
      focusedField.current = field;
      if (!field || !content.current) return;
      field.measureLayout(content.current, (_left, top, _width, height) => {
        const minimumOffset = Math.min(top, top + height + clearance - viewport.current.height);
        if (viewport.current.height > 0 && minimumOffset > viewport.current.offset) {
          scrollView.current?.scrollTo({ y: minimumOffset });
        }
      });
    },
    [clearance],
  );

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        viewport.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
        revealField(focusedField.current);
      }}
      {...scrollProps}
    >
      <View ref={content} collapsable={false} className="grow gap-3 px-gutter" style={{ paddingBottom }}>
        <FocusedFieldContext value={revealField}>{children}</FocusedFieldContext>
      </View>
    </ScrollView>
  );
}
