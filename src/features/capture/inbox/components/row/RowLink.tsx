import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';

import { Icon, Text, Touchable, type SheetAction } from '@/components';

/** A link that opens a sheet from a compact row. Its touch target overlaps the lines above and below. */
export function RowLink({
  label,
  accessibilityLabel,
  onPress,
  sheet,
}: SheetAction & { accessibilityLabel?: string }): ReactNode {
  return (
    <>
      <Touchable
        accessibilityLabel={accessibilityLabel ?? label}
        className="-my-[13px] min-h-11 min-w-11 max-w-full flex-row items-center gap-0.5 py-[13px]"
        onPress={onPress}
      >
        <Text variant="caption" weight="semibold" color="link" className="shrink">
          {label}
        </Text>
        <Icon icon={ChevronDown} size={14} color="link" strokeWidth={2.4} />
      </Touchable>
      {sheet}
    </>
  );
}
