import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { Icon } from '../icons/Icon';

/** Decorative: the row that holds it carries the role and `aria-checked`. */
export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactNode {
  return <Icon icon={isSelected ? CircleCheck : Circle} size={22} color={isSelected ? 'link' : 'secondary'} />;
}
