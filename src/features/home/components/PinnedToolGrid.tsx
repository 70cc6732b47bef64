import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useTools } from '../hooks/useTools';
import { ToolGrid, ToolTile } from './ToolGrid';

const ALL_TOOLS_TILE = { icon: LayoutGrid, tint: 'neutral', label: 'home.tools.all' } as const;

export function PinnedToolGrid(): ReactNode {
  const navigation = useAppNavigation();
  const { pinnedTools, isLoaded, openTool } = useTools();
  return (
    <View testID="pinnedTools" style={{ opacity: isLoaded ? 1 : 0 }}>
      <ToolGrid>
        {pinnedTools.map((tool) => (
          <ToolTile key={tool.id} tool={tool} onPress={() => openTool(tool)} />
        ))}
        <ToolTile tool={ALL_TOOLS_TILE} onPress={() => navigation.navigate('AllTools')} />
      </ToolGrid>
    </View>
  );
}
