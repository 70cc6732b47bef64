import type { ReactNode, Ref } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { getScriptDirection, type Direction } from '@/i18n/bidi';
import { getFontFamily, TEXT_SIZES, useTheme, type ColorRole, type FontWeight } from '@/theme';
import { joinClasses } from '../joinClasses';
import { useFixedFontScale, useMaxFontScale } from './fontScale';

// A tighter line clips the dots and marks of IBM Plex Sans Arabic.
export const ARABIC_LINE_HEIGHT_RATIO = 1.5;

const VARIANTS = {
  display: { size: 'display', weight: 'semibold' },
  title: { size: 'title', weight: 'semibold' },
  heading: { size: 'heading', weight: 'semibold' },
  bodyStrong: { size: 'body', weight: 'semibold' },
  body: { size: 'body', weight: 'regular' },
  callout: { size: 'callout', weight: 'regular' },
  label: { size: 'label', weight: 'semibold' },
  caption: { size: 'caption', weight: 'regular' },
  micro: { size: 'micro', weight: 'semibold' },
} as const;

// `text-start` follows the direction of the text, so text written against the layout takes the opposite class.
// React Native has no such value: its `left` and `right` follow the direction of the layout.
const ALIGNMENT_CLASSES = {
  start: { withLayout: 'text-start native:text-left', againstLayout: 'text-end native:text-left' },
  center: { withLayout: 'text-center', againstLayout: 'text-center' },
  end: { withLayout: 'text-end native:text-right', againstLayout: 'text-start native:text-right' },
};

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  /** Default: `secondary` for a caption, otherwise `foreground`. A colour class has no effect. */
  color?: ColorRole;
  weight?: FontWeight;
  align?: keyof typeof ALIGNMENT_CLASSES;
  ref?: Ref<NativeText>;
}

/** A string in one script, such as a merchant name, keeps its own direction and typeface in either language. */
function useWritingDirection(children: ReactNode): Direction {
  const { direction } = useTheme();
  return (typeof children === 'string' && getScriptDirection(children)) || direction;
}

function getTextMetrics(
  variant: keyof typeof VARIANTS,
  direction: Direction,
): { fontSize: number; lineHeight: number } {
  const [fontSize, lineHeight] = TEXT_SIZES[VARIANTS[variant].size];
  return { fontSize, lineHeight: direction === 'rtl' ? Math.round(fontSize * ARABIC_LINE_HEIGHT_RATIO) : lineHeight };
}

export function Text({
  variant = 'body',
  color = variant === 'caption' ? 'secondary' : 'foreground',
  weight = VARIANTS[variant].weight,
  align = 'start',
  allowFontScaling = true,
  maxFontSizeMultiplier,
  className,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors, direction } = useTheme();
  const writingDirection = useWritingDirection(textProps.children);
  const { fontSize, lineHeight } = { ...getTextMetrics(variant, writingDirection), ...StyleSheet.flatten(style) };
  const maxFontScale = Math.min(useMaxFontScale(fontSize), maxFontSizeMultiplier ?? Infinity);
  const fixedScale = useFixedFontScale(allowFontScaling ? maxFontScale : 1);
  const alignmentClasses = ALIGNMENT_CLASSES[align][writingDirection === direction ? 'withLayout' : 'againstLayout'];

  return (
    <NativeText
      allowFontScaling={allowFontScaling && fixedScale === undefined}
      maxFontSizeMultiplier={maxFontScale}
      className={joinClasses(alignmentClasses, className)}
      style={[
        { color: colors[color], fontFamily: getFontFamily(writingDirection, weight), writingDirection },
        style,
        { fontSize: fontSize * (fixedScale ?? 1), lineHeight: lineHeight * (fixedScale ?? 1) },
      ]}
      {...textProps}
    />
  );
}

type SpanProps = Pick<TextProps, 'children' | 'className' | 'color' | 'weight' | 'onPress'>;

/** A run inside `Text` that keeps its size. */
export function Span({ color = 'foreground', weight = 'semibold', ...textProps }: SpanProps): ReactNode {
  const { colors } = useTheme();
  const writingDirection = useWritingDirection(textProps.children);
  return (
    <NativeText
      role={textProps.onPress && 'link'}
      style={{ color: colors[color], fontFamily: getFontFamily(writingDirection, weight) }}
      {...textProps}
    />
  );
}
