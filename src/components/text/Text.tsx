import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { getScriptDirection, type Direction } from '../../i18n/bidi';
import { getFontFamily, TEXT_SIZES, useTheme, type ColorRole, type FontWeight } from '../../theme';
import { joinClasses } from '../joinClasses';
import { useMaxFontScale } from './fontScale';

export { MAX_FONT_SCALE } from './fontScale';
// A tighter line clips the dots and marks of IBM Plex Sans Arabic.
export const ARABIC_LINE_HEIGHT_RATIO = 1.5;

const VARIANTS = {
  display: { size: 'display', className: 'text-display', weight: 'semibold' },
  title: { size: 'title', className: 'text-title', weight: 'semibold' },
  heading: { size: 'heading', className: 'text-heading', weight: 'semibold' },
  bodyStrong: { size: 'body', className: 'text-body', weight: 'semibold' },
  body: { size: 'body', className: 'text-body', weight: 'regular' },
  callout: { size: 'callout', className: 'text-callout', weight: 'regular' },
  label: { size: 'label', className: 'text-label', weight: 'semibold' },
  caption: { size: 'caption', className: 'text-caption', weight: 'regular' },
  micro: { size: 'micro', className: 'text-micro', weight: 'semibold' },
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
}

/** A string in one script, such as a merchant name, keeps its own direction and typeface in either language. */
function useWritingDirection(children: ReactNode): Direction {
  const { direction } = useTheme();
  return (typeof children === 'string' && getScriptDirection(children)) || direction;
}

export function Text({
  variant = 'body',
  color = variant === 'caption' ? 'secondary' : 'foreground',
  weight = VARIANTS[variant].weight,
  align = 'start',
  className,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors, direction } = useTheme();
  const writingDirection = useWritingDirection(textProps.children);
  const [fontSize] = TEXT_SIZES[VARIANTS[variant].size];
  const maxFontScale = useMaxFontScale(fontSize);
  const alignmentClasses = ALIGNMENT_CLASSES[align][writingDirection === direction ? 'withLayout' : 'againstLayout'];

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      className={joinClasses(VARIANTS[variant].className, alignmentClasses, className)}
      style={[
        { color: colors[color], fontFamily: getFontFamily(writingDirection, weight), writingDirection },
        writingDirection === 'rtl' && { lineHeight: Math.round(fontSize * ARABIC_LINE_HEIGHT_RATIO) },
        style,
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
