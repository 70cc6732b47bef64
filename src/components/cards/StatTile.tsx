import type { ReactNode } from 'react';

import { Text } from '../text/Text';
import { Card, type CardProps } from './Card';

interface StatTileProps extends Pick<CardProps, 'onPress' | 'testID'> {
  label: string;
  /** A string, or a `AmountText` of size `medium`. */
  value: ReactNode;
  caption?: string;
}

/** Put sibling tiles in `Columns`. */
export function StatTile({ label, value, caption, ...cardProps }: StatTileProps): ReactNode {
  return (
    <Card className="w-full shrink grow" {...cardProps}>
      <Text variant="caption">{label}</Text>
      {typeof value === 'string' || typeof value === 'number' ? <Text variant="heading">{value}</Text> : value}
      {caption !== undefined && <Text variant="caption">{caption}</Text>}
    </Card>
  );
}
