import { movePinnedTool, togglePinnedTool } from '@safi/core/home';
import { MAX_PINNED_TOOL_COUNT } from '@safi/core/records';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { Icon, ItemRow, Notice, RowGroup, Screen, SectionHeader, SwitchRow, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { PinnedToolRow } from '../components/PinnedToolRow';
import { useTools } from '../hooks/useTools';

export function PinnedToolsScreen(): ReactNode {
  const { t } = useTranslation();
  const { tools, pinnedTools, isAutomatic, updatePins } = useTools();
  const unpinnedTools = tools.filter((tool) => !pinnedTools.includes(tool));
  const isFull = pinnedTools.length === MAX_PINNED_TOOL_COUNT;
  const pinCount = t('home.tools.pinCount', { number: pinnedTools.length, total: MAX_PINNED_TOOL_COUNT });
  const togglePin = (toolId: string): Promise<unknown> => updatePins((ids) => togglePinnedTool(ids, toolId));

  return (
    <Screen title={t('home.tools.pinned')}>
      <RowGroup>
        <SwitchRow
          icon={Sparkles}
          tint="blue"
          title={t('home.tools.automatic')}
          subtitle={t('home.tools.automaticHint')}
          value={isAutomatic}
          onChange={(isEnabled) => updatePins((ids) => (isEnabled ? undefined : ids))}
        />
      </RowGroup>

      <SectionHeader title={t('home.tools.onHome')} trailing={<Text variant="caption">{pinCount}</Text>} />
      {pinnedTools.length === 0 ? (
        <Notice message={t('home.tools.empty')} />
      ) : (
        <RowGroup>
          {pinnedTools.map((tool, index) => (
            <PinnedToolRow
              key={tool.id}
              tool={tool}
              isFirst={index === 0}
              isLast={index === pinnedTools.length - 1}
              onMove={(offset) => updatePins((ids) => movePinnedTool(ids, tool.id, offset))}
              onUnpin={() => togglePin(tool.id)}
            />
          ))}
        </RowGroup>
      )}

      <SectionHeader title={t('home.tools.more')} />
      {isFull && <Notice message={t('home.tools.full')} />}
      <RowGroup>
        {unpinnedTools.map(({ id, icon, tint, label }) => (
          <ItemRow
            key={id}
            icon={icon}
            tint={tint}
            title={t(label)}
            accessibilityLabel={t('home.tools.pin', { name: t(label) })}
            trailing={<Icon icon={CirclePlus} color="link" />}
            isDisabled={isFull}
            onPress={() => togglePin(id)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
