import type { ReactNode } from 'react';

import { ListCard } from '../cards/ListCard';
import { ListRow, type ListRowProps } from '../cards/ListRow';
import type { Action } from '../controls/Button';
import { Sheet, type SheetProps } from './Sheet';

export interface MenuAction extends Action, Pick<ListRowProps, 'subtitle' | 'tint' | 'trailing' | 'isDisabled'> {
  isDestructive?: boolean;
}

interface ActionMenuProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title' | 'subtitle'> {
  actions: readonly MenuAction[];
}

/** Closes itself, then runs the chosen action. */
export function ActionMenu({ actions, ...sheetProps }: ActionMenuProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <ListCard>
        {actions.map(({ label, onPress, isDestructive, tint, ...rowProps }) => (
          <ListRow
            key={label}
            title={label}
            titleColor={isDestructive ? 'danger' : undefined}
            tint={isDestructive ? 'red' : tint}
            onPress={() => {
              sheetProps.onClose();
              return onPress();
            }}
            {...rowProps}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
