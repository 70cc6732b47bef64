import Pin from 'lucide-react-native/icons/pin';
import { Fragment, type ReactNode } from 'react';

import { Chip, RowGroup, Screen, SectionHeader } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { ToolGrid, ToolTile } from '../components/ToolGrid';
import { useTools } from '../hooks/useTools';
import { TOOL_GROUPS } from '../tools';

export function AllToolsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { tools, pinnedTools, openTool } = useTools();
  const sections = TOOL_GROUPS.map((group) => ({ group, groupTools: tools.filter((tool) => tool.group === group) }));

  return (
    <Screen
      title={t('home.tools.all')}
      actions={<Chip icon={Pin} label={t('home.tools.editPins')} onPress={() => navigation.navigate('PinnedTools')} />}
    >
      {sections
        .filter(({ groupTools }) => groupTools.length > 0)
        .map(({ group, groupTools }) => (
          <Fragment key={group}>
            <SectionHeader title={t(`home.tools.groups.${group}`)} />
            <RowGroup className="px-1 py-2.5">
              <ToolGrid>
                {groupTools.map((tool) => (
                  <ToolTile
                    key={tool.id}
                    tool={tool}
                    hasPinBadge={pinnedTools.includes(tool)}
                    onPress={() => openTool(tool)}
                  />
                ))}
              </ToolGrid>
            </RowGroup>
          </Fragment>
        ))}
    </Screen>
  );
}
