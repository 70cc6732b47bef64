import type { ReactNode } from 'react';

import type { ColorRole } from '@/theme';
import { Span, Text, type TextProps } from './Text';

interface EmphasizedTextProps extends Omit<TextProps, 'children'> {
  text: string;
  /** The substring of `text` to emphasize, wherever the translation puts it. */
  emphasis: string;
  emphasisColor?: ColorRole;
}

export function EmphasizedText({ text, emphasis, emphasisColor, ...textProps }: EmphasizedTextProps): ReactNode {
  const startIndex = text.indexOf(emphasis);
  if (startIndex < 0) return <Text {...textProps}>{text}</Text>;
  return (
    <Text {...textProps}>
      {text.slice(0, startIndex)}
      <Span color={emphasisColor}>{emphasis}</Span>
      {text.slice(startIndex + emphasis.length)}
    </Text>
  );
}
