import { getToolPriorities, selectPinnedToolIds } from '@safi/core/home';
import { isLedgerOwner } from '@safi/core/ledger';
import { z } from 'zod';

import { createErrorReporter } from '@/diagnostics';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { defineLocalValue, useLocalValue } from '@/preferences';
import { useAccountData, useRecordStore } from '@/storage';
import { openRoute } from '../stackRoute';
import { TOOLS, type Tool } from '../tools';

const TOOL_IDS = TOOLS.map(({ id }) => id);
const toolOpenCounts = defineLocalValue('toolOpenCounts', z.record(z.string(), z.number()), {});

interface Tools {
  tools: Tool[];
  pinnedTools: Tool[];
  /** False while automatic pins wait for the usage counts. */
  isLoaded: boolean;
  /** The pins follow usage, because the user has not edited them. */
  isAutomatic: boolean;
  openTool: (tool: Tool) => void;
  /** `getNextIds` returns undefined to make the pins automatic. */
  updatePins: (getNextIds: (pinnedIds: string[]) => string[] | undefined) => Promise<unknown>;
}

export function useTools(): Tools {
  const navigation = useAppNavigation();
  const { commitChanges } = useRecordStore();
  const data = useAccountData();
  const openCounts = useLocalValue(toolOpenCounts, data.profile.id);

  const tools = TOOLS.filter(({ isOwnerOnly }) => !isOwnerOnly || isLedgerOwner(data));
  const priorityById = getToolPriorities(data);
  const pinnedIds = selectPinnedToolIds(data.profile, TOOL_IDS, openCounts.value, priorityById);
  const isAutomatic = data.profile.pinnedTools === undefined;

  return {
    tools,
    pinnedTools: pinnedIds.flatMap((pinnedId) => tools.filter(({ id }) => id === pinnedId)),
    isLoaded: openCounts.isLoaded || !isAutomatic,
    isAutomatic,
    openTool: ({ id, route }) => {
      openRoute(navigation, route);
      // A count that fails to save must not report the opened tool as a failed action.
      openCounts
        .updateValue((counts) => ({ ...counts, [id]: (counts[id] ?? 0) + 1 }))
        .catch(createErrorReporter('saveToolOpenCount'));
    },
    updatePins: (getNextIds) =>
      commitChanges(({ profile }) => {
        const pinnedTools = getNextIds(selectPinnedToolIds(profile, TOOL_IDS, openCounts.value, priorityById));
        return [{ collection: 'users', record: { ...profile, pinnedTools } }];
      }),
  };
}
