import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton, ItemRow, useIsStacked } from '@/components';
import { useTranslation } from '@/i18n';
import type { Tool } from '../tools';

interface PinnedToolRowProps {
  tool: Tool;
  isFirst: boolean;
  isLast: boolean;
  onMove: (offset: -1 | 1) => Promise<unknown>;
  onUnpin: () => Promise<unknown>;
}

export function PinnedToolRow({ tool, isFirst, isLast, onMove, onUnpin }: PinnedToolRowProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsStacked(360);
  const name = t(tool.label);
  return (
    <ItemRow
      icon={isNarrow ? undefined : tool.icon}
      tint={tool.tint}
      title={name}
      control={
        <View className="-mx-2.5 flex-row">
          <IconButton
            icon={ChevronUp}
            variant="plain"
            color="foreground"
            accessibilityLabel={t('home.tools.moveUp', { name })}
            isDisabled={isFirst}
            onPress={() => onMove(-1)}
          />
          <IconButton
            icon={ChevronDown}
            variant="plain"
            color="foreground"
            accessibilityLabel={t('home.tools.moveDown', { name })}
            isDisabled={isLast}
            onPress={() => onMove(1)}
          />
          <IconButton
            icon={CircleMinus}
            variant="plain"
            color="secondary"
            accessibilityLabel={t('home.tools.unpin', { name })}
            onPress={onUnpin}
          />
        </View>
      }
    />
  );
}
