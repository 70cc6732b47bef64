export { QuickAddHost } from './components/QuickAddHost';
export { useAddButtonHandlers } from './hooks/useAddButtonHandlers';
export { openQuickAdd } from './quickAddStore';
export { DeepLinkListener } from './shortcuts/components/DeepLinkListener';
export { ShortcutTasks } from './shortcuts/components/ShortcutTasks';
export { listQuickActions } from './shortcuts/listQuickActions';
export { receiveLinkUrl } from './shortcuts/pendingLink';
