import type { TextSpan } from '@safi/core/language';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { detectTextDirection } from '@/i18n/bidi';
import { HIDDEN_AMOUNT, NO_BREAK_SPACE } from '@/i18n/numberFormatter';
import { usePreferences } from '@/preferences';
import { getFontFamily } from '@/theme';
import { joinClasses } from '../joinClasses';
import { splitBySpans } from './splitBySpans';
import { Span, Text } from './Text';

const NUMBER = /\p{Nd}+(?:[.,٫٬]\p{Nd}+)*/gu;
const SURFACE_CLASSES = { background: 'bg-background', tonal: 'bg-tonal' };
/** A span of this length fits on one line of a small phone at 200% text. */
const MAX_NON_BREAKING_SPAN_LENGTH = 13;

/** Keeps a short span, such as "EGP 644.50", on one line. */
function preventLineBreaks(spanText: string): string {
  return spanText.length <= MAX_NON_BREAKING_SPAN_LENGTH ? spanText.replaceAll(' ', NO_BREAK_SPACE) : spanText;
}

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
                {preventLineBreaks(segmentText)}
              </Span>
            );
          })}
        </Text>
      </View>
    </View>
  );
}

/** Quotes the start of a bank text on one line, masked and directed like `HighlightedText`. */
export function QuotedLine({ text }: { text: string }): ReactNode {
  const areAmountsHidden = usePreferences((preferences) => preferences.areAmountsHidden);
  const direction = detectTextDirection(text);
  const line = text.replace(/\s+/g, ' ');
  return (
    <View style={{ direction }}>
      <Text
        variant="micro"
        color="secondary"
        numberOfLines={1}
        style={{ fontFamily: getFontFamily(direction, 'regular'), lineHeight: 18, writingDirection: direction }}
      >
        {areAmountsHidden ? line.replace(NUMBER, HIDDEN_AMOUNT) : line}
      </Text>
    </View>
  );
}
