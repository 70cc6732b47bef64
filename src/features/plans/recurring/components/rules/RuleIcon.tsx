import type { RuleTemplate } from '@safi/core/records';
import { getCategory } from '@safi/core/reference';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';

import { CategoryAvatar, IconCircle } from '@/components';
import { useAccountData } from '@/storage';

interface RuleIconProps {
  template: Pick<RuleTemplate, 'kind' | 'categoryId'>;
  size?: 'small' | 'large';
}

export function RuleIcon({ template, size }: RuleIconProps): ReactNode {
  const data = useAccountData();
  if (template.kind === 'transfer') return <IconCircle icon={ArrowLeftRight} tint="blue" size={size} />;
  return <CategoryAvatar category={getCategory(data, template.categoryId)} size={size} />;
}
