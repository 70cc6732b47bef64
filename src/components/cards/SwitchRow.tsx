import type { ReactNode } from 'react';

import { useServices } from '@/services/services';
import { ThemedSwitch } from '../controls/ThemedSwitch';
import { ItemRow, type ItemRowProps } from './ItemRow';

interface SwitchRowProps extends Pick<
  ItemRowProps,
  'title' | 'subtitle' | 'icon' | 'tint' | 'leading' | 'isFlush' | 'isDisabled' | 'testID'
> {
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** The whole row is the switch, for touch and for screen readers. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const { haptics } = useServices();

  function toggleValue(): unknown {
    haptics.playFeedback('selection');
    return onChange(!value);
  }

  return (
    <ItemRow
      role="switch"
      aria-checked={value}
      onPress={toggleValue}
      accessory={<ThemedSwitch value={value} />}
      {...rowProps}
    />
  );
}
