import type { TextSpan } from '@safi/core/text';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { detectTextDirection } from '../../i18n/bidi';
import { HIDDEN_AMOUNT } from '../../i18n/numberFormatter';
import { usePreferences } from '../../preferences';
import { getFontFamily } from '../../theme';
import { joinClasses } from '../joinClasses';
import { splitBySpans } from './splitBySpans';
import { Span, Text } from './Text';

const NUMBER = /\p{Nd}+(?:[.,٫٬]\p{Nd}+)*/gu;
const SURFACE_CLASSES = { background: 'bg-background', tonal: 'bg-tonal' };

interface HighlightedTextProps {
  text: string;
  spans?: readonly TextSpan[];
  /** Use `background` inside a card and `tonal` directly on a screen. */
  surface?: keyof typeof SURFACE_CLASSES;
  numberOfLines?: number;
  className?: string;
}

/** Quotes a bank text in its own direction. Its numbers are masked while amounts are hidden. */
export function HighlightedText({
  text,
  spans = [],
  surface = 'background',
  numberOfLines,
  className,
}: HighlightedTextProps): ReactNode {
  const areAmountsHidden = usePreferences((preferences) => preferences.areAmountsHidden);
  const direction = detectTextDirection(text);
  const fontFamily = getFontFamily(direction, 'regular');

  return (
    <View className={joinClasses('rounded-inset px-3 py-2.5', SURFACE_CLASSES[surface], className)}>
      <View style={{ direction }}>
        <Text
          variant="label"
          color="secondary"
          numberOfLines={numberOfLines}
          style={{ fontFamily, lineHeight: 21, writingDirection: direction }}
        >
          {splitBySpans(text, spans).map((segment, index) => {
            const segmentText = areAmountsHidden ? segment.text.replace(NUMBER, HIDDEN_AMOUNT) : segment.text;
            if (!segment.isInSpan) return segmentText;
            return (
              <Span key={index} color="onPrimarySoft" className="rounded-md bg-primarySoft px-1">
                {segmentText}
              </Span>
            );
          })}
        </Text>
      </View>
    </View>
  );
}
