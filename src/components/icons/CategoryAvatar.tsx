import type { CategoryDefinition } from '@safi/core/reference';
import type { ReactNode } from 'react';

import { resolveCategoryIcon } from './categoryIcons';
import { IconCircle, type IconCircleProps } from './IconCircle';

interface CategoryAvatarProps extends Pick<IconCircleProps, 'size' | 'hasCaptureBadge'> {
  category: Pick<CategoryDefinition, 'icon' | 'tint'>;
}

export function CategoryAvatar({ category, ...circleProps }: CategoryAvatarProps): ReactNode {
  return <IconCircle icon={resolveCategoryIcon(category.icon)} tint={category.tint} {...circleProps} />;
}
