import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Action } from '../controls/Button';
import { LinkButton } from '../controls/LinkButton';
import { joinClasses } from '../joinClasses';
import { useIsStacked } from '../layout/useIsStacked';
import { Text } from '../text/Text';

interface SectionHeaderProps {
  title: string;
  action?: Action;
  /** Static content at the end, such as a day's total. */
  trailing?: ReactNode;
  /** Set it in a virtualized list, which has no gap between items for the header to overlap. */
  isListItem?: boolean;
}

export function SectionHeader({ title, action, trailing, isListItem }: SectionHeaderProps): ReactNode {
  const isStacked = useIsStacked();
  return (
    <View
      className={joinClasses(
        'min-h-12 flex-row items-center gap-x-3 px-0.5',
        isStacked ? 'flex-wrap py-2' : 'pt-1',
        !isListItem && '-my-3',
      )}
    >
      <Text role="heading" variant="bodyStrong" className={isStacked ? 'shrink grow' : 'flex-1'}>
        {title}
      </Text>
      {trailing}
      {action && <LinkButton {...action} className="justify-end" />}
    </View>
  );
}
