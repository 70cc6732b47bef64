import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { hasArabicLetter } from '../../i18n/bidi';
import { FONT_FAMILIES, TEXT_SIZES, useTheme, type ColorRole, type FontWeight } from '../../theme';
import { joinClasses } from '../joinClasses';

export const MAX_FONT_SCALE = 2;
// A tighter line clips the dots and marks of IBM Plex Sans Arabic.
const ARABIC_LINE_HEIGHT_RATIO = 1.5;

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

// React Native has no `start` or `end` alignment: it swaps `left` and `right` in a right-to-left layout.
const ALIGNMENT_CLASSES = {
  start: 'text-start native:text-left',
  center: 'text-center',
  end: 'text-end native:text-right',
};

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  /** Default: `secondary` for a caption, otherwise `foreground`. A colour class has no effect. */
  color?: ColorRole;
  weight?: FontWeight;
  align?: keyof typeof ALIGNMENT_CLASSES;
}

function useFontScript(children: ReactNode): keyof typeof FONT_FAMILIES {
  const { isRtl } = useTheme();
  return isRtl || (typeof children === 'string' && hasArabicLetter(children)) ? 'arabic' : 'latin';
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
  const script = useFontScript(textProps.children);
  const [fontSize] = TEXT_SIZES[VARIANTS[variant].size];

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={joinClasses(VARIANTS[variant].className, ALIGNMENT_CLASSES[align], className)}
      style={[
        { color: colors[color], fontFamily: FONT_FAMILIES[script][weight], writingDirection: direction },
        script === 'arabic' && { lineHeight: Math.round(fontSize * ARABIC_LINE_HEIGHT_RATIO) },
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
  const script = useFontScript(textProps.children);
  return (
    <NativeText
      role={textProps.onPress && 'link'}
      style={{ color: colors[color], fontFamily: FONT_FAMILIES[script][weight] }}
      {...textProps}
    />
  );
}
