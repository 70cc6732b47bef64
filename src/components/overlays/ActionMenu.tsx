import type { ReactNode } from 'react';

import { ItemRow, type ItemRowProps } from '../cards/ItemRow';
import { RowGroup } from '../cards/RowGroup';
import type { Action } from '../controls/Button';
import { Sheet, type SheetProps } from './Sheet';

export interface MenuAction extends Action, Pick<ItemRowProps, 'subtitle' | 'tint' | 'trailing' | 'isDisabled'> {
  isDestructive?: boolean;
}

interface ActionMenuProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title' | 'subtitle'> {
  actions: readonly MenuAction[];
}

/** Closes itself, then runs the chosen action. */
export function ActionMenu({ actions, ...sheetProps }: ActionMenuProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {actions.map(({ label, onPress, isDestructive, tint, ...rowProps }) => (
          <ItemRow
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
      </RowGroup>
    </Sheet>
  );
}
