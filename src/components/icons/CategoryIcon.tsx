import type { CategoryDefinition } from '@safi/core/ledger';
import type { ReactNode } from 'react';

import { getCategoryIcon } from './categoryIcons';
import { IconCircle, type IconCircleProps } from './IconCircle';

interface CategoryIconProps extends Pick<IconCircleProps, 'size' | 'hasCaptureBadge'> {
  category: Pick<CategoryDefinition, 'icon' | 'tint'>;
}

export function CategoryIcon({ category, ...circleProps }: CategoryIconProps): ReactNode {
  return <IconCircle icon={getCategoryIcon(category.icon)} tint={category.tint} {...circleProps} />;
}
