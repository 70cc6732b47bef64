import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useTools } from '../hooks/useTools';
import { ToolTile } from './ToolGrid';

const ALL_TOOLS_TILE = { icon: LayoutGrid, tint: 'neutral', label: 'home.tools.all' } as const;

export function PinnedToolBar(): ReactNode {
  const navigation = useAppNavigation();
  const { pinnedTools, isLoaded, openTool } = useTools();
  return (
    <View testID="pinnedTools" className="-mx-gutter" style={{ opacity: isLoaded ? 1 : 0 }}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="px-2.5">
        {pinnedTools.map((tool) => (
          <ToolTile key={tool.id} isInRow tool={tool} onPress={() => openTool(tool)} />
        ))}
        <ToolTile isInRow tool={ALL_TOOLS_TILE} onPress={() => navigation.navigate('AllTools')} />
      </ScrollView>
    </View>
  );
}
