import Pin from 'lucide-react-native/icons/pin';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, IconCircle, joinClasses, Text, Touchable, useIsStacked } from '@/components';
import { useTranslation } from '@/i18n';
import type { Tool } from '../tools';

interface ToolTileProps {
  tool: Pick<Tool, 'icon' | 'tint' | 'label'>;
  hasPinBadge?: boolean;
  /** Takes the width of its name instead of a column of a `ToolGrid`. */
  isInRow?: boolean;
  onPress: () => void;
}

export function ToolTile({ tool, hasPinBadge, isInRow, onPress }: ToolTileProps): ReactNode {
  const { t } = useTranslation();
  const columnWidth = useIsStacked() ? '50%' : '25%';
  const isNarrow = useIsStacked(375);
  const name = t(tool.label);
  return (
    <Touchable
      accessibilityLabel={hasPinBadge ? t('home.tools.pinnedLabel', { name }) : name}
      onPress={onPress}
      className={joinClasses('items-center gap-1 py-1', isInRow && 'min-w-[66px] px-1')}
      style={isInRow ? undefined : { width: columnWidth }}
    >
      <View>
        <IconCircle icon={tool.icon} tint={tool.tint} size="tile" />
        {hasPinBadge && (
          <View className="absolute -end-1.5 -top-1.5 h-5 w-5 items-center justify-center rounded-full border-2 border-card bg-inverse">
            <Icon icon={Pin} size={10} color="onInverse" />
          </View>
        )}
      </View>
      <Text variant={isNarrow ? 'micro' : 'caption'} color="foreground" align="center" numberOfLines={2}>
        {name}
      </Text>
    </Touchable>
  );
}

export function ToolGrid({ children }: PropsWithChildren): ReactNode {
  return <View className="flex-row flex-wrap">{children}</View>;
}
