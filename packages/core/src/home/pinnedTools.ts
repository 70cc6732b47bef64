import { MAX_PINNED_TOOL_COUNT, type Profile } from '@safi/core/records';

/**
 * Returns the user's pins that are in `toolIds`. Until the user edits them, returns the most used tools in the order of
 * `toolIds`, so that a tile does not move each time its count passes another's. `priorityById` breaks ties.
 */
export function selectPinnedToolIds(
  { pinnedTools }: Pick<Profile, 'pinnedTools'>,
  toolIds: readonly string[],
  openCountById: Readonly<Record<string, number>>,
  priorityById: Readonly<Record<string, number>> = {},
): string[] {
  if (pinnedTools) return pinnedTools.filter((id) => toolIds.includes(id));
  const mostUsedIds = [...toolIds]
    .sort(
      (first, second) =>
        (openCountById[second] ?? 0) - (openCountById[first] ?? 0) ||
        (priorityById[second] ?? 0) - (priorityById[first] ?? 0),
    )
    .slice(0, MAX_PINNED_TOOL_COUNT);
  return toolIds.filter((id) => mostUsedIds.includes(id));
}

/** Removes a pinned `toolId`, and appends any other while fewer than `MAX_PINNED_TOOL_COUNT` are pinned. */
export function togglePinnedTool(pinnedIds: readonly string[], toolId: string): string[] {
  if (pinnedIds.includes(toolId)) return pinnedIds.filter((id) => id !== toolId);
  return [...pinnedIds, toolId].slice(0, MAX_PINNED_TOOL_COUNT);
}

export function movePinnedTool(pinnedIds: readonly string[], toolId: string, offset: -1 | 1): string[] {
  const otherIds = pinnedIds.filter((id) => id !== toolId);
  if (!pinnedIds.includes(toolId)) return otherIds;
  const targetIndex = Math.max(0, pinnedIds.indexOf(toolId) + offset);
  return [...otherIds.slice(0, targetIndex), toolId, ...otherIds.slice(targetIndex)];
}
