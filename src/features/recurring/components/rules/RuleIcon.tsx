import { getCategory } from '@safi/core/ledger';
import type { RuleTemplate } from '@safi/core/records';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';

import { CategoryIcon, IconCircle } from '../../../../components';
import { useAccountData } from '../../../../storage';

export function RuleIcon({ template, size }: { template: RuleTemplate; size?: 'small' | 'large' }): ReactNode {
  const data = useAccountData();
  if (template.kind === 'transfer') return <IconCircle icon={ArrowLeftRight} tint="blue" size={size} />;
  return <CategoryIcon category={getCategory(data, template.categoryId)} size={size} />;
}
