import type { ReactNode } from 'react';

import { Text } from '../text/Text';
import { Card, type CardProps } from './Card';

interface StatTileProps extends Pick<CardProps, 'onPress' | 'testID'> {
  label: string;
  /** A string, or a `MoneyText` of size `medium`. */
  value: ReactNode;
  caption?: string;
}

/** Shares the width of a `flex-row` parent with its siblings. */
export function StatTile({ label, value, caption, ...cardProps }: StatTileProps): ReactNode {
  return (
    <Card className="flex-1" {...cardProps}>
      <Text variant="caption">{label}</Text>
      {typeof value === 'string' || typeof value === 'number' ? <Text variant="heading">{value}</Text> : value}
      {caption !== undefined && <Text variant="caption">{caption}</Text>}
    </Card>
  );
}
